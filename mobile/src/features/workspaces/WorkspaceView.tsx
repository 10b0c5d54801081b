import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/screens/Page';
import { QueryBoundary } from '@/components/screens/QueryBoundary';
import { EmptyView } from '@/components/ui/EmptyView';
import { Notice } from '@/components/ui/Notice';
import type { Findings, FramedSubject } from '@/lib/findings';
import { formatLocalDay } from '@/lib/format';
import { ApiFailure, describeFailure } from '@/services/api/failure';
import { EchoView } from '@/src/features/echo';
import { ExportButton } from '@/src/features/export';
import { RecordLink } from '@/src/features/record';
import { useDueText } from './horizonDate';
import { useSavedFindings, useSettling, useWorkspaces } from './queries';
import { describeStatus, withRealPath, type Workspace } from './workspace';

/** Offered while the workspace is pending. */
type AlertButton = (subject: FramedSubject, matchId: string) => ReactElement;

export function WorkspaceView({ id, alertButton }: { id: string; alertButton: AlertButton }): ReactElement {
  const { t } = useTranslation();
  const list = useWorkspaces();
  const findings = useSavedFindings(id);
  const workspace = list.data?.workspaces.find((candidate) => candidate.id === id);
  if (workspace && findings.data)
    return <OpenWorkspace key={id} workspace={workspace} saved={findings.data} alertButton={alertButton} />;
  return (
    <Page title={workspace?.name ?? t('saved.workspace')}>
      <QueryBoundary query={list} skeleton={null}>
        {({ unreadableIds }) => (
          <QueryBoundary query={findings} skeleton={null}>
            {() =>
              workspace || unreadableIds.includes(id) ? (
                <EmptyView
                  icon="exclamation"
                  title={t('saved.unreadable')}
                  hint={t('saved.unreadableHint')}
                />
              ) : (
                <EmptyView icon="bookmark" title={t('saved.gone')} hint={t('saved.goneHint')} />
              )
            }
          </QueryBoundary>
        )}
      </QueryBoundary>
    </Page>
  );
}

function OpenWorkspace({
  workspace,
  saved,
  alertButton,
}: {
  workspace: Workspace;
  saved: Findings<FramedSubject>;
  alertButton: AlertButton;
}): ReactElement {
  const { t } = useTranslation();
  const { error, refetch } = useSettling(workspace, 'screen');
  const findings = useMemo(() => withRealPath(saved, workspace), [saved, workspace]);
  const pending = workspace.status === 'pending';
  const due = useDueText(workspace.window, pending);
  const asSaved = t('saved.asSaved', { date: formatLocalDay(workspace.savedAt) });
  const failure = describeFailure(error, () => void refetch());
  return (
    <EchoView
      findings={findings}
      title={workspace.name}
      initialMatchId={workspace.matchId}
      recordLink={<RecordLink search={{ ...workspace.window, ...saved.subject.filters }} />}
      notice={
        <>
          <Notice calm title={describeStatus(workspace)} hint={due ? `${due}. ${asSaved}` : asSaved} />
          {error && (
            <Notice
              title={t('saved.uncheckedTitle')}
              hint={error instanceof ApiFailure ? failure.title : t('saved.writeFailedHint')}
              action={failure.action}
            />
          )}
        </>
      }
      actions={(match) => (
        <>
          <ExportButton findings={findings} match={match} />
          {pending && alertButton(findings.subject, match.id)}
        </>
      )}
    />
  );
}
