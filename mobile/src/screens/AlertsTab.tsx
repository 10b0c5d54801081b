import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/screens/Page';
import { EmptyView } from '@/components/ui/EmptyView';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { MainButton } from '@/components/ui/MainButton';
import { Notice } from '@/components/ui/Notice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  AlertList,
  PermissionNotice,
  RecentEvents,
  useAlertGate,
  useAlertStore,
  useAlertSync,
} from '@/src/features/alerts';
import { useSubscription } from '@/src/features/premium';

export function AlertsTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const online = useIsOnline();
  const lapsed = useSubscription(({ tier }) => tier === 'lapsed');
  const alerts = useAlertStore((store) => store.alerts);
  const gate = useAlertGate();

  const { error, refetch } = useAlertSync();
  const check = useCallback(() => void refetch({ cancelRefetch: false }), [refetch]);
  useFocusEffect(check);

  const create = {
    label: t('alerts.create'),
    onPress: () => gate({ timeframe: '1d' }, () => navigation.navigate('NewAlert')),
  };
  const any = alerts.length > 0;
  return (
    <Page title={t('tabs.Alerts')} footer={any ? <MainButton icon="plus" {...create} /> : undefined}>
      <PermissionNotice />
      {!online && <Notice title={t('common.offline')} hint={any ? t('alerts.offlineHint') : undefined} />}
      {online && any && error && <FailureNotice error={error} onRetry={check} />}
      {lapsed && any && <Notice calm title={t('alerts.lapsed')} hint={t('alerts.lapsedHint')} />}
      <RecentEvents />
      {any ? (
        <AlertList alerts={alerts} />
      ) : (
        <EmptyView icon="bell-o" title={t('alerts.none')} hint={t('alerts.noneHint')} action={create} />
      )}
    </Page>
  );
}
