import type { MarketSymbol } from '@echoes/core';
import type { ColourScheme } from '@/constants/palette';
import { createStoredState } from './storedState';

const MAX_RECENTS = 8;

interface Preferences {
  scheme: ColourScheme;
  disclaimerAcceptedAt: string | null;
  recents: MarketSymbol[];
}

export const usePreferences = createStoredState<Preferences>('preferences', {
  scheme: 'dark',
  disclaimerAcceptedAt: null,
  recents: [],
});

export function rememberSymbol(symbol: MarketSymbol): void {
  usePreferences.setState(({ recents }) => ({
    recents: [symbol, ...recents.filter(({ id }) => id !== symbol.id)].slice(0, MAX_RECENTS),
  }));
}
