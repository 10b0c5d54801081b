import { alertEventSchema, alertSchema, type Alert } from '@echoes/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { z } from 'zod';
import { oneAtATime } from '@/lib/oneAtATime';
import { createStoredState } from '@/services/storedState';

/** What the device knows of its alerts. */
const storeSchema = z.object({
  /** As the server last confirmed them. */
  alerts: z.array(alertSchema),
  /** The latest that arrived, newest first. */
  events: z.array(alertEventSchema),
  /** Events whose notification must never be shown again. */
  notifiedIds: z.array(z.string()),
  /** Events that the tab's badge counts. */
  unseenIds: z.array(z.string()).default([]),
  /** A request went unanswered, so the server may hold an alert that is not listed here. */
  inDoubt: z.boolean(),
  /** False after a reinstall too, when the keychain may have kept an installId whose alerts the server holds. */
  everSynced: z.boolean().default(false),
  permissionAsked: z.boolean(),
  registeredToken: z.string().nullable(),
});
type AlertStore = z.infer<typeof storeSchema>;

export const useAlertStore = createStoredState('alerts', {
  version: 1,
  schema: storeSchema,
  initial: {
    alerts: [],
    events: [],
    notifiedIds: [],
    unseenIds: [],
    inDoubt: false,
    // A browser keeps or loses the installId together with this store.
    everSynced: Platform.OS === 'web',
    permissionAsked: false,
    registeredToken: null,
  },
  // A deletion makes a new installId, of which the server holds nothing.
  kept: () => ({ everSynced: true }),
});

/** While this is false, the server is asked nothing about alerts. */
export function mayHaveAlerts({ alerts, inDoubt, everSynced }: AlertStore): boolean {
  return !everSynced || inDoubt || alerts.length > 0;
}

const queued = oneAtATime();

/**
 * Runs one piece of work on the store at a time, on what is stored right now: a background launch has loaded
 * nothing, and another browser tab may have written since. The work must not call this again.
 */
export function withAlertStore<Result>(work: () => Promise<Result>): Promise<Result> {
  const run = async (): Promise<Result> => {
    await useAlertStore.persist.rehydrate();
    return work();
  };
  // Only browsers have locks, and only they run several copies of the app.
  const locks = (globalThis.navigator as Navigator | undefined)?.locks;
  return queued(async () => (locks ? await locks.request('echoes.alerts', run) : run()));
}

/** Resolves once the change is stored. Call it within `withAlertStore`. */
export async function writeAlertStore(change: Partial<AlertStore>): Promise<void> {
  const before = useAlertStore.getState();
  const after = replaceEqualDeep(before, { ...before, ...change });
  if (after !== before) await useAlertStore.setState(after, true);
}

/** Adds the alert, or replaces the one of its id. */
export function withAlert(alerts: Alert[], alert: Alert): Alert[] {
  const known = alerts.some(({ id }) => id === alert.id);
  return known ? alerts.map((other) => (other.id === alert.id ? alert : other)) : [...alerts, alert];
}

export function writeAlert(alert: Alert): Promise<void> {
  return writeAlertStore({ alerts: withAlert(useAlertStore.getState().alerts, alert) });
}

/** Takes one event, or all, off the tab's badge. If that cannot be stored, the badge only shows again. */
export function markSeen(eventId?: string): void {
  withAlertStore(() => {
    const { unseenIds } = useAlertStore.getState();
    return writeAlertStore({ unseenIds: eventId ? unseenIds.filter((id) => id !== eventId) : [] });
  }).catch(() => undefined);
}

export function clearEvents(): Promise<void> {
  return withAlertStore(() => writeAlertStore({ events: [], unseenIds: [] }));
}
