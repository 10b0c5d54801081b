import type { Match, ShapeQuery, ShapeResponse } from '@echoes/core';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '@/components/screens/QueryBoundary';
import { Page } from '@/components/screens/Page';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import type { SearchParams } from '@/constants/routes';
import { useMatches } from '@/hooks/queries/matches';
import { useWindowCandles } from '@/hooks/queries/windowCandles';
import { findingsOf, type Findings, type FramedSubject } from '@/lib/findings';
import { NoEchoes } from '@/src/features/matches';
import { EchoView } from './EchoView';

const SKELETON = [40, 560, 64];

interface SearchedEchoProps {
  search: SearchParams;
  recordLink: ReactNode;
  matchId?: string;
  actions: (findings: Findings<FramedSubject>, match: Match) => ReactNode;
}

/** Runs a search and shows its echoes. Give it a key for each search. */
export function SearchedEcho({ search, matchId, recordLink, actions }: SearchedEchoProps): ReactElement {
  const { t } = useTranslation();
  const matches = useMatches(search);
  const candles = useWindowCandles(search);
  // The address, and `search` with it, changes with each echo in view. The findings must not.
  const [asked] = useState(search);
  const findings = useMemo(
    () => matches.data && candles.data && findingsOf(asked, matches.data, candles.data),
    [asked, matches.data, candles.data],
  );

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
          {({ searched }) => <NoEchoes search={search} searched={searched} />}
        </QueryBoundary>
      </Page>
    );
  }

  return (
    <EchoView
      findings={findings}
      initialMatchId={matchId}
      sort={search.sort}
      recordLink={recordLink}
      addressed
      actions={(match) => actions(findings, match)}
    />
  );
}

interface ShapeEchoProps {
  query: ShapeQuery;
  response: ShapeResponse;
  matchId?: string;
  /** Shown when the search has no echoes with outcomes. */
  empty: ReactElement;
  actions: (findings: Findings, match: Match) => ReactNode;
}

/** Shows the echoes that a shape search found in history. */
export function ShapeEcho({ query, response, matchId, empty, actions }: ShapeEchoProps): ReactElement {
  const findings = useMemo((): Findings | null => {
    if (response.mode !== 'history' || !response.stats) return null;
    const { matches, stats, baseline } = response;
    return {
      subject: { kind: 'shape', points: query.points, presetId: query.presetId },
      matches,
      stats,
      baseline,
    };
  }, [query, response]);
  if (!findings) return empty;
  return (
    <EchoView
      findings={findings}
      initialMatchId={matchId}
      addressed
      actions={(match) => actions(findings, match)}
    />
  );
}
