import {
  DEFAULT_HORIZON,
  PRESET_IDS,
  type Match,
  type ShapeQuery,
  type ShapeResponse,
  type TodayMatch,
} from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Page } from '@/components/screens/Page';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatCandleDate } from '@/lib/format';
import { priceAge } from '@/lib/priceAge';
import { sharesOf } from '@/src/features/echo';
import { MatchList, OutcomeSummary } from '@/src/features/matches';

export function ShapeResults({
  query,
  response,
}: {
  query: ShapeQuery;
  response: ShapeResponse;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const presetId = PRESET_IDS.find((id) => id === query.presetId);
  const { mode, matches, searched } = response;

  const open = ({ id, symbolId, startT, endT, length }: Match | TodayMatch): void => {
    if (mode === 'history') return navigation.navigate('ShapeEcho', { matchId: id });
    navigation.navigate('Echo', {
      symbolId,
      timeframe: '1d',
      startT,
      endT,
      length,
      horizon: DEFAULT_HORIZON,
    });
  };

  return (
    <Page
      fixed
      title={t(presetId ? `shapes.preset.${presetId}` : 'shapes.drawn')}
      subtitle={t(`shapes.found.${mode}`, { count: matches.length })}
    >
      <MatchList<Match | TodayMatch>
        matches={matches}
        shape={query.points}
        timeframe="1d"
        onOpen={open}
        header={
          <View style={styles.header}>
            {response.stats ? (
              <OutcomeSummary
                stats={response.stats}
                baseline={response.baseline}
                horizon={DEFAULT_HORIZON}
                searched={searched}
                figure={{ label: t('shapes.direction'), value: t('shapes.shares', sharesOf(response.stats)) }}
              />
            ) : (
              <TodayDates matches={matches} symbols={searched.symbols} />
            )}
          </View>
        }
      />
    </Page>
  );
}

/** Each symbol's prices end on a day of its own, which may be long past. */
function TodayDates({
  matches,
  symbols,
}: {
  matches: readonly { endT: number }[];
  symbols: number;
}): ReactElement {
  const { t } = useTranslation();
  const times = matches.map(({ endT }) => endT);
  const [first, last] = [Math.min(...times), Math.max(...times)].map((time) => formatCandleDate(time, '1d'));
  const ends = first === last ? t('shapes.endOn', { day: last }) : t('shapes.endBetween', { first, last });
  const age = priceAge(Math.max(...times));
  return (
    <Label variant="caption" tone="mutedText">
      {t('shapes.searchedToday', { count: symbols, ends })}
      {age && t('shapes.newestAge', { age })}
    </Label>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.sm, padding: SPACE.md } });
