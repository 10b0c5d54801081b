import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/screens/Page';
import { QueryBoundary } from '@/components/screens/QueryBoundary';
import { EmptyView } from '@/components/ui/EmptyView';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAlertStore } from '@/src/features/alerts';
import { useAccess } from '@/src/features/premium';
import { SavedList, useWorkspaces } from '@/src/features/workspaces';

export function SavedTab(): ReactElement {
  const { t } = useTranslation();
  const list = useWorkspaces();
  const alerts = useAlertStore((store) => store.alerts);
  const alertWindows = alerts.flatMap(({ active, window }) => (active && window ? [window] : []));
  const any = !!list.data && list.data.workspaces.length + list.data.unreadableIds.length > 0;
  return (
    <Page fixed={any} title={t('tabs.Saved')}>
      <QueryBoundary query={list} skeleton={null}>
        {(stored) => (any ? <SavedList {...stored} alertWindows={alertWindows} /> : <NothingSaved />)}
      </QueryBoundary>
    </Page>
  );
}

function NothingSaved(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return useAccess().workspaces === 'write' ? (
    <EmptyView
      icon="bookmark"
      title={t('saved.empty')}
      hint={t('saved.emptyHint')}
      action={{
        label: t('saved.findEchoes'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Market' }),
      }}
    />
  ) : (
    <EmptyView
      icon="lock"
      title={t('saved.locked')}
      hint={t('saved.lockedHint')}
      action={{
        label: t('saved.upgrade'),
        onPress: () => navigation.navigate('Paywall', { reason: 'workspaces' }),
      }}
    />
  );
}
