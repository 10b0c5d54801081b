import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Group } from '@/components/ui/Group';
import { Label } from '@/components/ui/Label';
import { MainButton } from '@/components/ui/MainButton';
import { Notice } from '@/components/ui/Notice';
import { describeFailure } from '@/services/api/failure';
import { eraseEverything, PartialErasure } from './erasure';

export function ErasureGroup(): ReactElement {
  const { t } = useTranslation();
  const erasure = useMutation({ mutationFn: eraseEverything });
  const [confirming, setConfirming] = useState(false);
  const close = (): void => setConfirming(false);
  const failure = erasure.isError && <ErasureFailure error={erasure.error} />;
  return (
    <Group title={t('settings.data')}>
      <Label tone="mutedText">{t('settings.dataHint')}</Label>
      {erasure.isSuccess && <Notice calm title={t('settings.erase.done')} />}
      {!confirming && failure}
      <MainButton
        look="danger"
        label={t('settings.erase.request')}
        busy={erasure.isPending}
        onPress={() => {
          erasure.reset();
          setConfirming(true);
        }}
      />
      {confirming && (
        <ConfirmSheet
          title={t('settings.erase.title')}
          consequence={t('settings.erase.consequence')}
          confirmLabel={t('settings.erase.confirm')}
          busy={erasure.isPending}
          onConfirm={() => erasure.mutate(undefined, { onSuccess: close })}
          onClose={close}
        >
          {failure}
        </ConfirmSheet>
      )}
    </Group>
  );
}

function ErasureFailure({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  if (error instanceof PartialErasure) {
    return <Notice title={t('settings.erase.partial')} hint={t('settings.erase.partialHint')} />;
  }
  const reason = describeFailure(error).title;
  return (
    <Notice title={t('settings.erase.unconfirmed')} hint={t('settings.erase.unconfirmedHint', { reason })} />
  );
}
