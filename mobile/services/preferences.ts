import { marketSymbolSchema, type MarketSymbol } from '@echoes/core';
import { z } from 'zod';
import { createStoredState } from './storedState';

const MAX_RECENTS = 8;

export const usePreferences = createStoredState('preferences', {
  version: 1,
  schema: z.object({
    scheme: z.enum(['dark', 'light']),
    disclaimerAcceptedAt: z.string().nullable(),
    recents: z.array(marketSymbolSchema),
  }),
  initial: { scheme: 'dark', disclaimerAcceptedAt: null, recents: [] },
});

export function rememberSymbol(symbol: MarketSymbol): void {
  usePreferences.setState(({ recents }) => ({
    recents: [symbol, ...recents.filter(({ id }) => id !== symbol.id)].slice(0, MAX_RECENTS),
  }));
}
