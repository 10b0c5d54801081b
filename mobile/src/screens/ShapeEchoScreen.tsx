import type { ShapeQuery, ShapeResponse } from '@echoes/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import type { StackRoutes } from '@/constants/routes';
import type { Findings } from '@/lib/findings';
import { EchoView } from '@/src/features/echo';
import { ExportButton } from '@/src/features/export';
import { LastSearch, NoSearch } from '@/src/features/shapes';

type ScreenProps = NativeStackScreenProps<StackRoutes, 'ShapeEcho'>;

/** Echo for a History result. A drawn shape has nothing to follow, so it cannot be saved or alerted on. */
export function ShapeEchoScreen(screen: ScreenProps): ReactElement {
  return (
    <LastSearch>
      {(query, response) => <ShapeEcho {...screen} query={query} response={response} />}
    </LastSearch>
  );
}

function ShapeEcho({
  navigation,
  route,
  query,
  response,
}: ScreenProps & { query: ShapeQuery; response: ShapeResponse }): ReactElement {
  const findings = useMemo((): Findings | null => {
    if (response.mode !== 'history' || !response.stats) return null;
    const { matches, stats, baseline } = response;
    return { subject: { kind: 'shape', points: query.points }, matches, stats, baseline };
  }, [query, response]);
  if (!findings) return <NoSearch />;
  return (
    <EchoView
      findings={findings}
      initialMatchId={route.params?.matchId}
      onMatchChange={({ id }) => navigation.setParams({ matchId: id })}
      actions={(match) => <ExportButton findings={findings} match={match} />}
    />
  );
}
