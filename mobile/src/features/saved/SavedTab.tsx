import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaited } from '@/components/screens/Awaited';
import { Page } from '@/components/screens/Page';
import { Vacancy } from '@/components/ui/Vacancy';
import { useWorkspaces } from '@/hooks/queries/workspaces';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAccess } from '@/services/billing/subscription';
import { SavedList } from './SavedList';

export function SavedTab(): ReactElement {
  const { t } = useTranslation();
  const list = useWorkspaces();
  const any = !!list.data && list.data.workspaces.length + list.data.unreadableIds.length > 0;
  return (
    <Page fixed={any} title={t('tabs.Saved')}>
      <Awaited query={list} skeleton={null}>
        {(stored) => (any ? <SavedList {...stored} /> : <NothingSaved />)}
      </Awaited>
    </Page>
  );
}

function NothingSaved(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return useAccess().workspaces === 'write' ? (
    <Vacancy
      glyph="bookmark"
      title={t('saved.empty')}
      hint={t('saved.emptyHint')}
      action={{
        label: t('saved.findEchoes'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Market' }),
      }}
    />
  ) : (
    <Vacancy
      glyph="lock"
      title={t('saved.locked')}
      hint={t('saved.lockedHint')}
      action={{
        label: t('saved.upgrade'),
        onPress: () => navigation.navigate('Paywall', { reason: 'workspaces' }),
      }}
    />
  );
}
