import { MAX_ALERTS, seriesQuerySchema, tickerOf } from '@echoes/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { QueryBoundary } from '@/components/screens/QueryBoundary';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { AppIcon, type AppIconName } from '@/components/ui/AppIcon';
import { Label } from '@/components/ui/Label';
import { MainButton } from '@/components/ui/MainButton';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import type { PaywallParams, PaywallReason } from '@/constants/routes';
import { DURATION_MS, SIZE, SPACE } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { showToast } from '@/services/toast';
import { billing } from './billing';
import { RestoreButton } from './RestoreButton';
import { adoptEntitlement, useSubscription } from './subscription';
import { takeBlockedAction } from './useGate';

const BENEFITS: [PaywallReason, AppIconName][] = [
  ['timeframes', 'clock-o'],
  ['workspaces', 'bookmark'],
  ['alerts', 'bell'],
  ['exports', 'share-square-o'],
  ['shapes', 'pencil'],
];

export function PremiumOffer(asked: PaywallParams): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const plans = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
  const purchase = useMutation({
    mutationFn: async (productId: string) => adoptEntitlement(await billing.purchase(productId)),
  });
  // No gate leads here with Premium, but an address or the browser's history can.
  const [cameWithPremium] = useState(useSubscription.getState().tier === 'premium');
  const reason = BENEFITS.find(([benefit]) => benefit === asked.reason)?.[0];
  const unpriced = seriesQuerySchema.safeParse(asked).data;

  // Leaving without Premium abandons what the user was doing.
  useEffect(() => () => void takeBlockedAction(), []);

  const resume = (): void => {
    const action = takeBlockedAction();
    navigation.goBack();
    // The action may open a sheet. iOS tries to present one only once, and can refuse while a screen slides away.
    if (action && Platform.OS === 'ios') setTimeout(action, 2 * DURATION_MS.slow);
    else action?.();
  };
  const buy = (productId: string): void =>
    purchase.mutate(productId, {
      onSuccess() {
        showToast(t('paywall.active'));
        resume();
      },
    });

  return (
    <>
      {reason && <Label variant="title">{t(`paywall.reason.${reason}`)}</Label>}
      {unpriced && (
        <Notice
          title={t('paywall.unpriced', {
            ticker: tickerOf(unpriced.symbolId),
            timeframe: unpriced.timeframe,
          })}
          hint={t('paywall.unpricedHint')}
        />
      )}
      <Panel>
        {BENEFITS.map(([benefit, icon]) => (
          <View key={benefit} style={styles.benefit}>
            <View style={styles.icon}>
              <AppIcon name={icon} tone="accentText" />
            </View>
            <Label strong={benefit === reason} style={styles.words}>
              {t(`paywall.benefit.${benefit}`, { max: MAX_ALERTS })}
            </Label>
          </View>
        ))}
      </Panel>
      <Label tone="mutedText">{t('paywall.noCharge')}</Label>
      {purchase.isError && <Notice title={t('paywall.refused')} />}
      {cameWithPremium ? (
        <Label strong>{t('paywall.active')}</Label>
      ) : (
        <>
          <QueryBoundary query={plans} skeleton={<LoadingPlaceholder heights={[SIZE.button, SIZE.button]} />}>
            {(offered) =>
              offered.map(({ productId, period }, index) => (
                <MainButton
                  key={productId}
                  look={index === 0 ? 'filled' : 'outlined'}
                  label={t(`paywall.plan.${period}`)}
                  disabled={purchase.isPending}
                  onPress={() => buy(productId)}
                />
              ))
            }
          </QueryBoundary>
          <RestoreButton onRestored={resume} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xs },
  icon: { width: SPACE.lg },
  words: { flex: 1 },
});
