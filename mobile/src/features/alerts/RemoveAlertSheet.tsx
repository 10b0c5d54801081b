import type { Alert } from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { useRemoveAlert } from './queries';
import { describeAlert } from './descriptions';

export function RemoveAlertSheet({ alert, onClose }: { alert: Alert; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const removal = useRemoveAlert();
  const { title, body } = describeAlert(alert);
  return (
    <ConfirmSheet
      title={t('alerts.removeTitle')}
      consequence={`${title}\n${body}`}
      confirmLabel={t('alerts.remove')}
      busy={removal.isPending}
      onConfirm={() => removal.mutate(alert.id)}
      onClose={onClose}
    >
      {removal.isError && <FailureNotice error={removal.error} />}
    </ConfirmSheet>
  );
}
