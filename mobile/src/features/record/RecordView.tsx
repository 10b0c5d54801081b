import {
  CALL_PCT,
  tickerOf,
  TOP_MATCHES,
  type RecordProgress,
  type RecordResponse,
  type Trial,
} from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Page } from '@/components/screens/Page';
import { QueryBoundary } from '@/components/screens/QueryBoundary';
import { EmptyView } from '@/components/ui/EmptyView';
import { Group } from '@/components/ui/Group';
import { Label } from '@/components/ui/Label';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { Panel } from '@/components/ui/Panel';
import { ProgressLine } from '@/components/ui/ProgressLine';
import type { SearchParams } from '@/constants/routes';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { themedStyles } from '@/hooks/usePalette';
import { formatCandleCount } from '@/lib/format';
import { filtersText } from '@/src/features/echo';
import { useRecord } from './queries';
import { TrialChart } from './TrialChart';
import { TrialList } from './TrialList';

/** With fewer trials, a share of a half is uncertain by more than 17 points either way. */
const FEW_TRIALS = 30;

/** How searches like this one fared on the same symbol's past. */
export function RecordView({ search }: { search: SearchParams }): ReactElement {
  const { t } = useTranslation();
  const { query, progress } = useRecord(search);
  const { symbolId, length, timeframe, horizon } = search;
  const ticker = tickerOf(symbolId);
  const filters = filtersText(search, ticker);
  return (
    <Page
      title={t('record.title', { ticker })}
      subtitle={t('record.settings', { candles: formatCandleCount(length, timeframe), horizon })}
    >
      {filters !== null && (
        <Label variant="caption" tone="accentText">
          {filters}
        </Label>
      )}
      <QueryBoundary query={query} skeleton={<Replaying progress={progress} />}>
        {(record) =>
          record.trials.length > 0 ? (
            <RecordFigures search={search} {...record} />
          ) : (
            <EmptyView
              icon="history"
              title={t('record.none')}
              hint={t(filters ? 'record.noneFilteredHint' : 'record.noneHint', { ticker, top: TOP_MATCHES })}
            />
          )
        }
      </QueryBoundary>
    </Page>
  );
}

function Replaying({ progress }: { progress: RecordProgress | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Label figures>{progress ? t('record.progress', progress) : t('record.replaying')}</Label>
      <ProgressLine
        label={t('record.replaying')}
        done={progress?.total ? progress.done / progress.total : 0}
      />
      <LoadingPlaceholder heights={[300, 120, 120]} />
    </>
  );
}

function RecordFigures({ search, trials, summary }: RecordResponse & { search: SearchParams }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { count, middleHeldPct, outerHeldPct, calls, callsRightPct, alwaysUpPct, beatsChance } = summary;
  const ticker = tickerOf(search.symbolId);
  const direction = t(`record.direction.${calls === 0 ? 'none' : beatsChance ? 'better' : 'chance'}`);
  const shown = {
    trials,
    timeframe: search.timeframe,
    onOpen: ({ startT, endT }: Trial) =>
      navigation.navigate('Matches', { ...search, startT, endT, earlierOnly: true }),
  };
  return (
    <>
      <View>
        <Label variant="heading">
          {t('record.summary', { count, held: Math.round(middleHeldPct!), direction })}
        </Label>
        {(count < FEW_TRIALS || beatsChance) && (
          <Label variant="caption" tone="cautionText">
            {t(count < FEW_TRIALS ? 'record.few' : 'record.luck')}
          </Label>
        )}
      </View>
      <TrialChart ticker={ticker} {...shown} />
      <Group title={t('record.held')}>
        <Panel>
          <ShareBar label={t('echo.legend.middle')} sharePct={middleHeldPct!} fairPct={50} />
          <ShareBar label={t('echo.legend.outer')} sharePct={outerHeldPct!} fairPct={80} />
        </Panel>
      </Group>
      <Group title={t('record.right')}>
        <Panel>
          {calls > 0 && (
            <>
              <ShareBar label={t('record.echoes')} sharePct={callsRightPct!} />
              <ShareBar muted label={t('record.alwaysUp')} sharePct={alwaysUpPct!} />
            </>
          )}
          <Label variant="caption" tone="mutedText">
            {t('record.calls', { count: calls, share: CALL_PCT })}
          </Label>
        </Panel>
      </Group>
      <Label variant="caption" tone="mutedText">
        {t('record.overall')}
      </Label>
      <Group title={t('record.each')}>
        <Label variant="caption" tone="mutedText">
          {t('record.method', { ticker, horizon: search.horizon })}
        </Label>
        <TrialList {...shown} />
      </Group>
    </>
  );
}

interface ShareBarProps {
  label: string;
  sharePct: number;
  /** The share that an accurate range would hold, marked on the bar. */
  fairPct?: number;
  muted?: boolean;
}

function ShareBar({ label, sharePct, fairPct, muted }: ShareBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const share = `${Math.round(sharePct)}%`;
  const fair = fairPct === undefined ? '' : t('record.fair', { share: fairPct });
  return (
    <View accessible role="group" aria-label={`${label}: ${share} ${fair}`.trim()} style={styles.share}>
      <View style={styles.words}>
        <Label style={styles.label}>
          {label}{' '}
          <Label variant="caption" tone="mutedText">
            {fair}
          </Label>
        </Label>
        <Label variant="heading" figures>
          {share}
        </Label>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, muted && styles.muted, { width: `${sharePct}%` }]} />
        {fairPct !== undefined && <View style={[styles.tick, { left: `${fairPct}%` }]} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    share: { gap: SPACE.xs, paddingBottom: SPACE.xs },
    words: { flexDirection: 'row', gap: SPACE.sm },
    label: { flex: 1 },
    track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: palette.mutedFill },
    fill: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: palette.echo },
    muted: { backgroundColor: palette.mutedText },
    tick: { position: 'absolute', top: -3, bottom: -3, width: 2, backgroundColor: palette.mainText },
  }),
);
