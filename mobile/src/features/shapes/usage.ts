import { shapeRequestSchema, type ShapeQuery } from '@echoes/core';
import { focusManager } from '@tanstack/react-query';
import { formatISO } from 'date-fns/formatISO';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { z } from 'zod';
import { useAccess } from '@/src/features/premium';
import { createStoredState } from '@/services/storedState';

const usageCounterSchema = z.object({ date: z.iso.date(), shapeSearches: z.number().int() });
type UsageCounter = z.infer<typeof usageCounterSchema>;

export const useShapeHistory = createStoredState('shapes', {
  version: 1,
  schema: z.object({
    usage: usageCounterSchema.nullable(),
    /** The search that was last paid for, kept so that its results outlive a restart. */
    lastQuery: shapeRequestSchema
      .extend({ id: z.string(), presetId: z.string().nullable(), createdAt: z.string() })
      .nullable(),
  }),
  initial: { usage: null, lastQuery: null },
  // Or deleting one's data would give another free search.
  kept: ({ usage }) => ({ usage }),
});

function localDay(): string {
  return formatISO(Date.now(), { representation: 'date' });
}

function searchesOn(date: string, usage: UsageCounter | null): number {
  return usage?.date === date ? usage.shapeSearches : 0;
}

export function spendSearch(query: ShapeQuery): void {
  const date = localDay();
  useShapeHistory.setState(({ usage }) => ({
    usage: { date, shapeSearches: searchesOn(date, usage) + 1 },
    lastQuery: query,
  }));
}

/** Timers stand still while a phone sleeps, so coming to the front counts as a possible midnight too. */
function onMidnight(notify: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const check = (): void => {
    notify();
    clearTimeout(timer);
    timer = setTimeout(check, startOfTomorrow().getTime() - Date.now());
  };
  check();
  const unsubscribe = focusManager.subscribe(check);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Infinity for Premium. */
export function useSearchesLeft(): number {
  const today = useSyncExternalStore(onMidnight, localDay);
  const used = useShapeHistory(({ usage }) => searchesOn(today, usage));
  return Math.max(0, useAccess().shapeSearchesPerDay - used);
}
