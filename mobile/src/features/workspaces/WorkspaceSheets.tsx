import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useDeleteWorkspace, useRenameWorkspace } from './queries';
import { NameSheet } from './NameSheet';

interface SheetProps {
  id: string;
  name: string;
  onClose: () => void;
}

export function RenameSheet({ id, name, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const rename = useRenameWorkspace(id);
  return (
    <NameSheet
      title={t('saved.renameTitle')}
      name={name}
      write={rename}
      onWritten={onClose}
      onClose={onClose}
    />
  );
}

export function DeleteSheet({ id, name, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const removal = useDeleteWorkspace(id);
  return (
    <ConfirmSheet
      title={t('saved.deleteTitle')}
      consequence={t('saved.deleteConsequence', { name })}
      confirmLabel={t('saved.delete')}
      busy={removal.isPending}
      onConfirm={() => removal.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    >
      {removal.isError && <Notice title={t('saved.deleteFailed')} />}
    </ConfirmSheet>
  );
}
