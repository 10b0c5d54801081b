import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaited } from '@/components/screens/Awaited';
import { Page } from '@/components/screens/Page';
import { Bones } from '@/components/ui/Bones';
import { Notice } from '@/components/ui/Notice';
import type { SearchParams, StackRoutes } from '@/constants/routes';
import { matchesQuery } from '@/hooks/queries/matches';
import { windowCandlesQuery } from '@/hooks/queries/windowCandles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSettled } from '@/hooks/useSettled';
import type { Findings, FramedSubject } from '@/lib/findings';
import { OutcomeAlertButton } from '@/src/features/alerts/OutcomeAlertButton';
import { ExportButton } from '@/src/features/export/ExportButton';
import { NoEchoes } from '@/src/features/matches/NoEchoes';
import { SearchGate } from '@/src/features/matches/SearchGate';
import { SaveButton } from '@/src/features/saved/SaveButton';
import { EchoView } from '@/src/features/echo/EchoView';

const SKELETON = [360, 64, 110, 64];
/** Rewriting the address renders the navigator, so it waits until swiping has stopped. */
const ADDRESS_PAUSE_MS = 500;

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
  const matches = useQuery(matchesQuery(search));
  const candles = useQuery(windowCandlesQuery(search));

  const [viewedId, setViewedId] = useState(matchId);
  const settledId = useSettled(viewedId, ADDRESS_PAUSE_MS);
  useEffect(() => {
    if (settledId !== matchId) navigation.setParams({ matchId: settledId });
  }, [navigation, settledId, matchId]);

  const { symbolId, timeframe, startT, endT, length, horizon } = search;
  const findings = useMemo((): Findings<FramedSubject> | undefined => {
    if (!matches.data?.stats || !candles.data) return undefined;
    const { stats, baseline, source } = matches.data;
    const window = { symbolId, timeframe, startT, endT, length, horizon };
    const subject = { kind: 'window' as const, window, candles: candles.data, source };
    return { subject, matches: matches.data.matches, stats, baseline };
  }, [matches.data, candles.data, symbolId, timeframe, startT, endT, length, horizon]);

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
        <Awaited query={both} skeleton={<Bones heights={SKELETON} />}>
          {() => <NoEchoes search={search} />}
        </Awaited>
      </Page>
    );
  }

  const missing = viewedId !== undefined && !findings.matches.some(({ id }) => id === viewedId);
  return (
    <EchoView
      findings={findings}
      initialMatchId={matchId}
      sort={search.sort}
      onMatchChange={({ id }) => setViewedId(id)}
      notice={missing && <Notice calm title={t('echo.missing')} hint={t('echo.missingHint')} />}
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
