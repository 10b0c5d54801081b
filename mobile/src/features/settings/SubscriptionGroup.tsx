import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/ui/Group';
import { Label } from '@/components/ui/Label';
import { MainButton } from '@/components/ui/MainButton';
import { Panel } from '@/components/ui/Panel';
import { billing, RestoreButton, useSubscription } from '@/src/features/premium';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatLocalDay } from '@/lib/format';
import { showToast } from '@/services/toast';

export function SubscriptionGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { tier, entitlement } = useSubscription();
  const manage = (): void => void billing.openManage().catch(() => showToast(t('settings.manageFailed')));
  return (
    <Group title={t('settings.subscription')}>
      <Panel>
        <Label variant="title">{t(`settings.tier.${tier}`)}</Label>
        {tier !== 'free' && entitlement.expiresAt !== null && (
          <Label strong>{t(`settings.expiry.${tier}`, { day: formatLocalDay(entitlement.expiresAt) })}</Label>
        )}
        <Label tone="mutedText">{t(`settings.tierHint.${tier}`)}</Label>
        {tier !== 'premium' && (
          <MainButton label={t('settings.upgrade')} onPress={() => navigation.navigate('Paywall')} />
        )}
        <MainButton look="outlined" icon="external-link" label={t('settings.manage')} onPress={manage} />
        <RestoreButton />
      </Panel>
    </Group>
  );
}
