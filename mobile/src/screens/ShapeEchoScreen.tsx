import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { StackRoutes } from '@/constants/routes';
import { ShapeEcho } from '@/src/features/echo';
import { ExportButton } from '@/src/features/export';
import { LastSearch, NoSearch } from '@/src/features/shapes';

/** Echo for a History result. A drawn shape has nothing to follow, so it cannot be saved or alerted on. */
export function ShapeEchoScreen({ route }: NativeStackScreenProps<StackRoutes, 'ShapeEcho'>): ReactElement {
  return (
    <LastSearch>
      {(query, response) => (
        <ShapeEcho
          query={query}
          response={response}
          matchId={route.params?.matchId}
          empty={<NoSearch />}
          actions={(findings, match) => <ExportButton findings={findings} match={match} />}
        />
      )}
    </LastSearch>
  );
}
