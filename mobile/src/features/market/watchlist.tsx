import { marketSymbolSchema, MAX_SUMMARIES, type MarketSymbol } from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppIcon } from '@/components/ui/AppIcon';
import { Tappable } from '@/components/ui/Tappable';
import { createStoredState } from '@/services/storedState';
import { showToast } from '@/services/toast';

/** In the order that they were starred, so that nothing reads as a ranking. */
export const useStarredSymbols = createStoredState('watchlist', {
  version: 1,
  schema: z.object({ symbols: z.array(marketSymbolSchema) }),
  initial: { symbols: [] },
});

/** Adds a symbol to the watchlist, or takes it off. */
export function StarButton({ symbol }: { symbol: MarketSymbol }): ReactElement {
  const { t } = useTranslation();
  const { symbols } = useStarredSymbols();
  const others = symbols.filter(({ id }) => id !== symbol.id);
  const starred = others.length < symbols.length;
  const toggle = async (): Promise<void> => {
    if (others.length >= MAX_SUMMARIES) return showToast(t('market.full', { max: MAX_SUMMARIES }));
    try {
      await useStarredSymbols.setState({ symbols: starred ? others : [...others, symbol] });
    } catch {
      showToast(t('market.notSaved'));
    }
  };
  return (
    <Tappable
      role="checkbox"
      aria-checked={starred}
      aria-label={t('market.star', { ticker: symbol.ticker })}
      onPress={() => void toggle()}
      style={{ alignItems: 'center' }}
    >
      <AppIcon name={starred ? 'star' : 'star-o'} size={20} tone={starred ? 'accentText' : 'mutedText'} />
    </Tappable>
  );
}
