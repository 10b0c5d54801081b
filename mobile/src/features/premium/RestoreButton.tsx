import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRestore } from './queries';
import { showToast } from '@/services/toast';
import { MainButton } from '@/components/ui/MainButton';

export function RestoreButton({ onRestored }: { onRestored?: () => void }): ReactElement {
  const { t } = useTranslation();
  const restore = useRestore();
  const onPress = (): void =>
    restore.mutate(undefined, {
      onSuccess(tier) {
        showToast(t(tier === 'premium' ? 'paywall.restored' : 'paywall.nothingToRestore'));
        if (tier === 'premium') onRestored?.();
      },
      onError: () => showToast(t('paywall.restoreFailed')),
    });
  return <MainButton look="plain" label={t('paywall.restore')} busy={restore.isPending} onPress={onPress} />;
}
