import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '@/components/screens/QueryBoundary';
import { Page } from '@/components/screens/Page';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import type { SearchParams, StackRoutes } from '@/constants/routes';
import { useMatches } from '@/hooks/queries/matches';
import { useWindowCandles } from '@/hooks/queries/windowCandles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { windowOf, type Findings, type FramedSubject } from '@/lib/findings';
import { OutcomeAlertButton } from '@/src/features/alerts';
import { EchoView } from '@/src/features/echo';
import { ExportButton } from '@/src/features/export';
import { NoEchoes, SearchGate } from '@/src/features/matches';
import { SaveButton } from '@/src/features/workspaces';

const SKELETON = [360, 64, 110, 64];

export function EchoScreen({ route }: NativeStackScreenProps<StackRoutes, 'Echo'>): ReactElement {
  const { t } = useTranslation();
  return (
    <SearchGate title={t('echo.untitled')} params={route.params}>
      {(search) => (
        <SearchedEcho key={JSON.stringify(search)} search={search} matchId={route.params.matchId} />
      )}
    </SearchGate>
  );
}

function SearchedEcho({ search, matchId }: { search: SearchParams; matchId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const matches = useMatches(search);
  const candles = useWindowCandles(search);
  // Any other search mounts this anew.
  const [window] = useState(() => windowOf(search));
  const findings = useMemo((): Findings<FramedSubject> | undefined => {
    if (!matches.data?.stats || !candles.data) return undefined;
    const { stats, baseline, source } = matches.data;
    const subject = { kind: 'window' as const, window, candles: candles.data, source };
    return { subject, matches: matches.data.matches, stats, baseline };
  }, [matches.data, candles.data, window]);

  if (!findings) {
    const queries = [matches, candles];
    const both = {
      data: matches.data?.stats === null ? matches.data : undefined,
      // The search names the cause more exactly than the candles do.
      error: matches.error ?? candles.error,
      isFetching: queries.some(({ isFetching }) => isFetching),
      refetch: () => Promise.all(queries.filter(({ data }) => !data).map(({ refetch }) => refetch())),
    };
    return (
      <Page title={t('echo.untitled')}>
        <QueryBoundary query={both} skeleton={<LoadingPlaceholder heights={SKELETON} />}>
          {() => <NoEchoes search={search} />}
        </QueryBoundary>
      </Page>
    );
  }

  return (
    <EchoView
      findings={findings}
      initialMatchId={matchId}
      sort={search.sort}
      onMatchChange={({ id }) => navigation.setParams({ matchId: id })}
      actions={(match) => (
        <>
          <SaveButton findings={findings} matchId={match.id} />
          <ExportButton findings={findings} match={match} />
          <OutcomeAlertButton subject={findings.subject} />
        </>
      )}
    />
  );
}
