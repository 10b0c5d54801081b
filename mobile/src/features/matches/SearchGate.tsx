import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/screens/Page';
import { EmptyView } from '@/components/ui/EmptyView';
import type { SearchParams } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAccess } from '@/src/features/premium';
import { readSearch } from './searchParams';

interface SearchGateProps {
  title: string;
  params: unknown;
  children: (search: SearchParams) => ReactNode;
}

/** An address can hold anything, so this lets through only a valid search that the user may run. */
export function SearchGate({ title, params, children }: SearchGateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeframes } = useAccess();
  const search = useMemo(() => readSearch(params), [params]);
  if (search && timeframes.includes(search.timeframe)) return children(search);
  return (
    <Page title={title}>
      {search ? (
        <EmptyView
          icon="lock"
          title={t('matches.locked', { timeframe: search.timeframe })}
          hint={t('matches.lockedHint')}
          action={{
            label: t('matches.unlock'),
            onPress: () => navigation.navigate('Paywall', { reason: 'timeframes' }),
          }}
        />
      ) : (
        <EmptyView
          icon="chain-broken"
          title={t('matches.badAddress')}
          hint={t('matches.badAddressHint')}
          action={{
            label: t('matches.toMarket'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Market' }),
          }}
        />
      )}
    </Page>
  );
}
