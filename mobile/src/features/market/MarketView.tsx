import type { MarketSymbol } from '@echoes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SymbolSearchBox } from '@/components/form/SymbolSearchBox';
import { QueryBoundary } from '@/components/screens/QueryBoundary';
import { Group } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import { SymbolRows } from '@/components/ui/SymbolRows';
import { EmptyView } from '@/components/ui/EmptyView';
import { useSymbolSearch } from '@/hooks/queries/symbols';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { rememberSymbol, usePreferences } from '@/services/preferences';

export function MarketView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const online = useIsOnline();
  const recents = usePreferences((preferences) => preferences.recents);
  const [text, setText] = useState('');
  const search = useSymbolSearch(text);

  const open = (symbol: MarketSymbol): void => {
    navigation.navigate('Frame', { symbolId: symbol.id });
    rememberSymbol(symbol);
  };
  const group = (title: string, symbols: MarketSymbol[]): ReactElement | false =>
    symbols.length > 0 && (
      <Group key={title} title={title}>
        <SymbolRows symbols={symbols} onPick={open} />
      </Group>
    );

  return (
    <>
      <SymbolSearchBox text={text} onChange={setText} />
      {!online && <Notice title={t('common.offline')} hint={t('market.offlineHint')} />}
      {online && search.data?.starter && (
        <Notice calm title={t('market.starter')} hint={t('market.starterHint')} />
      )}
      {(!online || !search.data?.query) && group(t('market.recent'), recents)}
      {!online && recents.length === 0 && (
        <EmptyView icon="history" title={t('market.noRecents')} hint={t('market.noRecentsHint')} />
      )}
      {online && (
        <QueryBoundary query={search}>
          {({ query, symbols }) => {
            if (symbols.length === 0)
              return <EmptyView icon="search" title={t('market.none')} hint={t('market.noneHint')} />;
            if (query !== '') return <SymbolRows symbols={symbols} onPick={open} />;
            return (['crypto', 'stock'] as const).map((kind) =>
              group(
                t(`market.popular.${kind}`),
                symbols.filter((symbol) => symbol.kind === kind),
              ),
            );
          }}
        </QueryBoundary>
      )}
    </>
  );
}
