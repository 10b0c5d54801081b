import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Label } from '@/components/ui/Label';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useAlertStore, withAlertStore } from './alertStore';
import { askPermissionOnce, permissionQuery } from './permission';
import { systemNotifications } from './systemNotifications';

export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const [explaining, setExplaining] = useState(false);
  const permission = useQuery(permissionQuery).data;
  // Alerts that came back after a reinstall find the permission not yet asked for.
  const unasked = useAlertStore(({ alerts, permissionAsked }) => alerts.length > 0 && !permissionAsked);
  const canAsk = permission === 'askable' && unasked;
  if (permission !== 'denied' && !canAsk) return null;
  const ask = (): void => void withAlertStore(askPermissionOnce);
  const open = (): void =>
    systemNotifications.openSettings ? void systemNotifications.openSettings() : setExplaining(true);
  return (
    <>
      <Notice
        title={t('alerts.permission.off')}
        hint={t('alerts.permission.hint')}
        action={
          canAsk
            ? { label: t('alerts.permission.ask'), onPress: ask }
            : { label: t('alerts.permission.open'), onPress: open }
        }
      />
      {explaining && (
        <Sheet title={t('alerts.permission.browserTitle')} onClose={() => setExplaining(false)}>
          <Label>{t('alerts.permission.browserSteps')}</Label>
        </Sheet>
      )}
    </>
  );
}
