import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/ui/Group';
import { Label } from '@/components/ui/Label';
import { MainButton } from '@/components/ui/MainButton';
import { Panel } from '@/components/ui/Panel';
import { RestoreButton } from '@/components/ui/RestoreButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatLocalDay } from '@/lib/format';
import { billing, useSubscription } from '@/services/billing/subscription';
import { announce } from '@/services/toast';

export function SubscriptionGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { tier, entitlement } = useSubscription();
  const manage = (): void => void billing.openManage().catch(() => announce(t('settings.manageFailed')));
  return (
    <Group title={t('settings.subscription')}>
      <Panel>
        <Label variant="title">{t(`settings.tier.${tier}`)}</Label>
        {tier !== 'free' && entitlement.expiresAt !== null && (
          <Label strong>{t(`settings.expiry.${tier}`, { day: formatLocalDay(entitlement.expiresAt) })}</Label>
        )}
        <Label tone="softInk">{t(`settings.tierHint.${tier}`)}</Label>
        {tier !== 'premium' && (
          <MainButton label={t('settings.upgrade')} onPress={() => navigation.navigate('Paywall')} />
        )}
        <MainButton look="outlined" glyph="external-link" label={t('settings.manage')} onPress={manage} />
        <RestoreButton />
      </Panel>
    </Group>
  );
}
