import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { failureCode, isTransient } from '@/services/api/failure';
import { Notice } from './Notice';

/** A failed call in plain words, with a retry where one could help. */
export function FailureNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactElement {
  const { t } = useTranslation();
  const code = failureCode(error);
  return (
    <Notice
      title={t(`failure.${code}.title`)}
      hint={t(`failure.${code}.hint`)}
      action={onRetry && isTransient(error) ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
