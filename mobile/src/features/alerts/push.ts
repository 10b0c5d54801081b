import type { AlertEvent } from '@echoes/core';
import { acknowledgeEvent, fetchEvents } from '@/services/api/alerts';
import { systemNotifications } from './systemNotifications';

/** An event whose handler rejects is delivered again, and any event may be. */
type EventHandler = (event: AlertEvent) => Promise<void>;

/** How alert events reach the device. A push vendor would implement this. */
interface Push {
  requestPermission(): Promise<void>;
  getToken(): Promise<string>;
  /** Returns a function that unsubscribes. */
  onReceive(handler: EventHandler): () => void;
}

const handlers = new Set<EventHandler>();

/** Needs no vendor: its token reaches nothing, and its events come from the server's inbox. */
export const push: Push = {
  requestPermission: () => systemNotifications.requestPermission(),
  getToken: () => Promise.resolve('local-push-token'),
  onReceive(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
};

export async function emitAlertEvent(event: AlertEvent): Promise<void> {
  for (const handler of handlers) await handler(event);
}

/** Hands on the events that wait at the server. Only those that were handled are acknowledged. */
export async function drainInbox(): Promise<void> {
  const { events } = await fetchEvents();
  // One that cannot be handled must not hold up those behind it, and neither must an acknowledgement.
  const results = await Promise.allSettled(events.map(emitAlertEvent));
  for (const [index, { id }] of events.entries()) {
    if (results[index].status === 'fulfilled') await acknowledgeEvent(id);
  }
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
