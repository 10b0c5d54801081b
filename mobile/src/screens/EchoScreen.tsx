import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackRoutes } from '@/constants/routes';
import { OutcomeAlertButton } from '@/src/features/alerts';
import { SearchedEcho } from '@/src/features/echo';
import { ExportButton } from '@/src/features/export';
import { SearchGate } from '@/src/features/matches';
import { RecordLink } from '@/src/features/record';
import { SaveButton } from '@/src/features/workspaces';

export function EchoScreen({ route }: NativeStackScreenProps<StackRoutes, 'Echo'>): ReactElement {
  const { t } = useTranslation();
  return (
    <SearchGate title={t('echo.untitled')} params={route.params}>
      {(search) => (
        <SearchedEcho
          key={JSON.stringify(search)}
          search={search}
          matchId={route.params.matchId}
          recordLink={<RecordLink search={search} />}
          actions={(findings, match) => (
            <>
              <SaveButton findings={findings} matchId={match.id} />
              <ExportButton findings={findings} match={match} />
              <OutcomeAlertButton subject={findings.subject} matchId={match.id} />
            </>
          )}
        />
      )}
    </SearchGate>
  );
}
