import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRestore } from '@/hooks/queries/billing';
import { announce } from '@/services/toast';
import { MainButton } from './MainButton';

export function RestoreButton({ onRestored }: { onRestored?: () => void }): ReactElement {
  const { t } = useTranslation();
  const restore = useRestore();
  const onPress = (): void =>
    restore.mutate(undefined, {
      onSuccess(tier) {
        announce(t(tier === 'premium' ? 'paywall.restored' : 'paywall.nothingToRestore'));
        if (tier === 'premium') onRestored?.();
      },
      onError: () => announce(t('paywall.restoreFailed')),
    });
  return <MainButton look="plain" label={t('paywall.restore')} busy={restore.isPending} onPress={onPress} />;
}
