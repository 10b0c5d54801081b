import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/screens/Page';
import { MarketView } from '@/src/features/market';

export function MarketTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('tabs.Market')}>
      <MarketView />
    </Page>
  );
}
