import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Label } from '@/components/ui/Label';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useNotificationsOff } from './hooks';
import { systemNotifications } from './systemNotifications';

export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const [explaining, setExplaining] = useState(false);
  if (!useNotificationsOff()) return null;
  const open = (): void =>
    systemNotifications.openSettings ? void systemNotifications.openSettings() : setExplaining(true);
  return (
    <>
      <Notice
        title={t('alerts.permission.off')}
        hint={t('alerts.permission.hint')}
        action={{ label: t('alerts.permission.open'), onPress: open }}
      />
      {explaining && (
        <Sheet title={t('alerts.permission.browserTitle')} onClose={() => setExplaining(false)}>
          <Label>{t('alerts.permission.browserSteps')}</Label>
        </Sheet>
      )}
    </>
  );
}
