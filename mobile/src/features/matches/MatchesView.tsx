import { isMostlyTrend, rangeByStep, tickerOf, type Match, type MatchResponse } from '@echoes/core';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillSwitch } from '@/components/form/PillSwitch';
import { Page } from '@/components/screens/Page';
import { QueryBoundary } from '@/components/screens/QueryBoundary';
import { Label } from '@/components/ui/Label';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import type { SearchParams } from '@/constants/routes';
import { SPACE } from '@/constants/tokens';
import { useMatches } from '@/hooks/queries/matches';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatCandleCount, formatDateRange, formatSignedPct } from '@/lib/format';
import { FilterChips, FiltersButton } from './FilterChips';
import { useSetFilters } from './filters';
import { MatchList } from './MatchList';
import { NoEchoes } from './NoEchoes';
import { OutcomeSummary, SearchedLine } from './OutcomeSummary';
import { RangeSparkline } from './RangeSparkline';
import { SORTS, type Sort } from './searchParams';
import { rememberSearch } from './searchSettings';
import { frequencyText } from './RiseVerdict';

const SKELETON = [230, 56, 56, 56, 56, 56, 56, 56];
const NONE: Match[] = [];

interface MatchesViewProps {
  search: SearchParams;
  /** For the page's header. */
  shareButton: (answer: MatchResponse | undefined) => ReactNode;
  /** For the foot of the summary. */
  recordLink: ReactNode;
}

export function MatchesView({ search, shareButton, recordLink }: MatchesViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const setFilters = useSetFilters();
  const query = useMatches(search);
  const answer = query.data;
  const { startT, endT, timeframe, length, sort = 'similarity' } = search;
  const closes = useMemo(() => answer?.source.path.slice(0, length) ?? [], [answer, length]);
  const setSort = (value: Sort): void => {
    navigation.setParams({ sort: value });
    rememberSearch({ sort: value });
  };

  return (
    <Page
      fixed
      title={t('matches.title', { ticker: tickerOf(search.symbolId) })}
      subtitle={`${formatCandleCount(length, timeframe)} · ${formatDateRange(startT, endT, timeframe)}`}
      aside={shareButton(answer)}
    >
      <View style={styles.toolbar}>
        <FiltersButton search={search} onChange={setFilters} />
        <PillSwitch
          label={t('matches.sort.label')}
          options={SORTS.map((value) => ({ value, label: t(`matches.sort.${value}`) }))}
          value={sort}
          onChange={setSort}
        />
      </View>
      <MatchList
        // Another filter or order makes another list, which starts at its top.
        key={JSON.stringify(search)}
        matches={answer?.matches ?? NONE}
        sort={sort}
        shape={closes}
        timeframe={timeframe}
        onOpen={({ id }) => navigation.navigate('Echo', { ...search, matchId: id })}
        header={
          <View style={styles.header}>
            <FilterChips search={search} onChange={setFilters} />
            {answer && <SearchSummary {...{ search, answer, closes, recordLink }} />}
          </View>
        }
        empty={
          <QueryBoundary
            query={query}
            skeleton={
              <View style={styles.header}>
                <LoadingPlaceholder heights={SKELETON} />
              </View>
            }
          >
            {({ searched }) => <NoEchoes search={search} searched={searched} />}
          </QueryBoundary>
        }
      />
    </Page>
  );
}

interface SearchSummaryProps extends Pick<MatchesViewProps, 'search' | 'recordLink'> {
  answer: MatchResponse;
  closes: number[];
}

function SearchSummary({ search, answer, closes, recordLink }: SearchSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { matches, stats, baseline, range, frequency, searched } = answer;
  const { horizon, symbolId } = search;
  const steps = useMemo(() => rangeByStep(matches), [matches]);
  if (!stats) return <SearchedLine searched={searched} />;
  const middleHalf = range && {
    label: t('matches.range', { ticker: tickerOf(symbolId) }),
    value: t('matches.rangeValue', { low: formatSignedPct(range.p25), high: formatSignedPct(range.p75) }),
  };
  const notes = [frequencyText(frequency), isMostlyTrend(closes) && t('matches.mostlyTrend')];
  return (
    <>
      <OutcomeSummary
        {...{ stats, baseline, searched, horizon }}
        picture={<RangeSparkline {...{ closes, steps, horizon }} height={60} />}
        figure={middleHalf}
        note={notes.flatMap((note) => (note ? `${note}.` : [])).join(' ')}
        footer={recordLink}
      />
      <View style={styles.columns}>
        <Label variant="caption" strong>
          {t('matches.listed', { count: matches.length })}
        </Label>
        <Label variant="caption" tone="mutedText">
          {t('matches.listedHint')}
        </Label>
      </View>
    </>
  );
}

const spread = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  justifyContent: 'space-between',
  gap: SPACE.xs,
} as const;

const styles = StyleSheet.create({
  toolbar: { ...spread, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  header: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
  columns: { ...spread, paddingVertical: SPACE.sm },
});
