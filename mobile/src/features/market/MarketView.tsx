import type { MarketSymbol, SymbolSummary } from '@echoes/core';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SymbolSearchBox } from '@/components/form/SymbolSearchBox';
import { QueryBoundary } from '@/components/screens/QueryBoundary';
import { EmptyView } from '@/components/ui/EmptyView';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { noSymbolsHint, SymbolRows } from '@/components/ui/SymbolRows';
import { useSymbolSearch } from '@/hooks/queries/symbols';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { rememberSymbol } from '@/services/preferences';
import { frameOf } from '@/src/features/matches';
import { MarketLists } from './MarketLists';
import { StarButton } from './watchlist';

export function MarketView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const search = useSymbolSearch(text);
  // The lists stay until typing pauses.
  const searching = useIsOnline() && text.trim() !== '' && search.data?.query !== '';

  const open = useCallback(
    (symbol: MarketSymbol, summary?: SymbolSummary): void => {
      navigation.navigate(
        'Frame',
        summary && 'window' in summary ? frameOf(summary.window) : { symbolId: symbol.id },
      );
      rememberSymbol(summary?.symbol ?? symbol);
    },
    [navigation],
  );

  return (
    <>
      <SymbolSearchBox text={text} onChange={setText} />
      {!searching ? (
        <MarketLists onOpen={open} />
      ) : search.isLoadingError ? (
        <FailureNotice error={search.error} onRetry={() => void search.refetch()} />
      ) : (
        <QueryBoundary query={search}>
          {(found) =>
            found.symbols.length > 0 ? (
              <SymbolRows symbols={found.symbols} onPick={open} Accessory={StarButton} />
            ) : (
              <EmptyView icon="search" title={t('market.none')} hint={noSymbolsHint(found)} />
            )
          }
        </QueryBoundary>
      )}
    </>
  );
}
