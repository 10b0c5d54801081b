import {
  DEFAULT_HORIZON,
  matchFiltersSchema,
  patternWindowSchema,
  WINDOW_LENGTH,
  type PatternWindow,
} from '@echoes/core';
import { hashKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { z } from 'zod';
import type { SearchParams } from '@/constants/routes';
import { createStoredState } from '@/services/storedState';
import { SORTS } from './searchParams';

const { length, horizon } = patternWindowSchema.shape;
const schema = z.object({ length, horizon, sort: z.enum(SORTS), filters: matchFiltersSchema });
type SearchSettings = z.infer<typeof schema>;

const DEFAULTS: SearchSettings = {
  length: WINDOW_LENGTH.default,
  horizon: DEFAULT_HORIZON,
  sort: 'similarity',
  filters: {},
};

/** What the user last chose, which the next search starts from. */
export const useSearchSettings = createStoredState('search', { version: 1, schema, initial: DEFAULTS });

export function rememberSearch(change: Partial<SearchSettings>): void {
  void useSearchSettings.setState(change);
}

export function resetSearchSettings(): void {
  rememberSearch(DEFAULTS);
}

export function useHasCustomSettings(): boolean {
  return useSearchSettings((settings) => hashKey([settings]) !== hashKey([DEFAULTS]));
}

/** The search for a window, with the remembered filters and order. */
export function useRememberedSearch(window: PatternWindow | null): SearchParams | null {
  const filters = useSearchSettings((settings) => settings.filters);
  const sort = useSearchSettings((settings) => settings.sort);
  return useMemo(
    () => window && { ...window, ...filters, ...(sort !== DEFAULTS.sort && { sort }) },
    [window, filters, sort],
  );
}
