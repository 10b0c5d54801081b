import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/screens/Page';
import type { StackRoutes } from '@/constants/routes';
import { PremiumOffer } from '@/src/features/premium';

export function PaywallScreen({ route }: NativeStackScreenProps<StackRoutes, 'Paywall'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('paywall.title')}>
      <PremiumOffer {...route.params} />
    </Page>
  );
}
