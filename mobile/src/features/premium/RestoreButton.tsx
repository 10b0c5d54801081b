import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/services/toast';
import { MainButton } from '@/components/ui/MainButton';
import { billing } from './billing';
import { adoptEntitlement } from './subscription';

export function RestoreButton({ onRestored }: { onRestored?: () => void }): ReactElement {
  const { t } = useTranslation();
  const restore = useMutation({ mutationFn: async () => adoptEntitlement(await billing.restore()) });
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
