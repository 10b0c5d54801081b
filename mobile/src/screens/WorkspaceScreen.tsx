import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { StackRoutes } from '@/constants/routes';
import { OutcomeAlertButton } from '@/src/features/alerts';
import { WorkspaceView } from '@/src/features/workspaces';

export function WorkspaceScreen({ route }: NativeStackScreenProps<StackRoutes, 'Workspace'>): ReactElement {
  const id = route.params?.id ?? '';
  return (
    <WorkspaceView
      id={id}
      alertButton={(subject, matchId) => (
        <OutcomeAlertButton subject={subject} matchId={matchId} workspaceId={id} />
      )}
    />
  );
}
