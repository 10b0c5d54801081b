import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LabelledInput } from '@/components/form/LabelledInput';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MainButton } from '@/components/ui/MainButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useDeleteWorkspace, useRenameWorkspace } from './queries';
import { MAX_NAME_LENGTH, workspaceNameSchema } from './workspace';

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

export function DeleteSheet({
  id,
  name,
  hasAlert,
  onClose,
}: SheetProps & { hasAlert: boolean }): ReactElement {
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
      {hasAlert && <Notice calm title={t('saved.alertStays')} hint={t('saved.alertStaysHint')} />}
      {removal.isError && <Notice title={t('saved.deleteFailed')} />}
    </ConfirmSheet>
  );
}

const resolver = zodResolver(z.object({ name: workspaceNameSchema }));

interface NameSheetProps {
  title: string;
  name: string;
  write: UseMutationResult<void, Error, string>;
  onWritten: () => void;
  onClose: () => void;
}

/** Asks for a workspace's name. After a failed write it stays open, with what was typed. */
export function NameSheet({ title, name, write, onWritten, onClose }: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name } });
  const { field, fieldState } = useController({ control, name: 'name' });
  const submit = (): void => void handleSubmit((form) => write.mutate(form.name, { onSuccess: onWritten }))();
  return (
    <Sheet holdsInput title={title} onClose={onClose}>
      <LabelledInput
        label={t('saved.name')}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSubmitEditing={submit}
        returnKeyType="done"
        selectTextOnFocus
        error={fieldState.invalid ? t('saved.nameRule', { max: MAX_NAME_LENGTH }) : undefined}
      />
      {write.isError && <Notice title={t('saved.writeFailed')} hint={t('saved.writeFailedHint')} />}
      <MainButton label={title} busy={write.isPending} onPress={submit} />
    </Sheet>
  );
}
