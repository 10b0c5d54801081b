import { tickerOf, type Match } from '@echoes/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillSwitch } from '@/components/form/PillSwitch';
import { QueryBoundary } from '@/components/screens/QueryBoundary';
import { Page } from '@/components/screens/Page';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { Label } from '@/components/ui/Label';
import type { SearchParams } from '@/constants/routes';
import { SPACE } from '@/constants/tokens';
import { useMatches } from '@/hooks/queries/matches';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatDateRange } from '@/lib/format';
import { FilterChips } from './FilterChips';
import { MatchList } from './MatchList';
import { NoEchoes } from './NoEchoes';
import { OutcomeSummary, SearchedLine } from './OutcomeSummary';
import { SORTS } from './searchParams';
import { ShapeWithFan } from './ShapeWithFan';

const SKELETON = [110, 46, 56, 56, 56, 56, 56, 56, 56];
const NONE: Match[] = [];

export function MatchesView({ search }: { search: SearchParams }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useMatches(search);
  const { data } = query;
  const { startT, endT, timeframe, length, horizon, sort = 'similarity' } = search;
  const ticker = tickerOf(search.symbolId);
  const closes = useMemo(() => data?.source.path.slice(0, length) ?? [], [data, length]);

  const header = data && (
    <View style={styles.header}>
      {data.stats ? (
        <>
          <OutcomeSummary
            stats={data.stats}
            baseline={data.baseline}
            searched={data.searched}
            horizon={horizon}
            picture={<ShapeWithFan closes={closes} matches={data.matches} />}
          />
          <View style={styles.sorting}>
            <View>
              <Label strong>{t('matches.listed', { count: data.matches.length })}</Label>
              <Label variant="caption" tone="mutedText">
                {t('matches.listedHint')}
              </Label>
            </View>
            <PillSwitch
              label={t('matches.sort.label')}
              options={SORTS.map((value) => ({ value, label: t(`matches.sort.${value}`) }))}
              value={sort}
              onChange={(value) => navigation.setParams({ sort: value })}
            />
          </View>
        </>
      ) : (
        <SearchedLine searched={data.searched} />
      )}
    </View>
  );
  const skeleton = (
    <View style={styles.header}>
      <LoadingPlaceholder heights={SKELETON} />
    </View>
  );

  return (
    <Page
      fixed
      title={t('matches.title', { ticker })}
      subtitle={t('matches.window', { length, timeframe, dates: formatDateRange(startT, endT, timeframe) })}
    >
      <View style={styles.filters}>
        <FilterChips ticker={ticker} filters={search} onChange={(change) => navigation.setParams(change)} />
      </View>
      <MatchList
        matches={data?.matches ?? NONE}
        sort={sort}
        shape={closes}
        timeframe={timeframe}
        onOpen={({ id }) => navigation.navigate('Echo', { ...search, matchId: id })}
        header={header}
        empty={
          <QueryBoundary query={query} skeleton={skeleton}>
            {() => <NoEchoes search={search} />}
          </QueryBoundary>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  filters: { paddingVertical: SPACE.xs },
  header: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  sorting: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
});
