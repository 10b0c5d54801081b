import type { Alert, AlertEvent } from '@echoes/core';
import { queryCache } from '@/services/queryCache';
import { settleFromEvent } from '@/src/features/workspaces';
import { mayHaveAlerts, useAlertStore, withAlertStore, writeAlertStore } from './alertStore';
import { describeEvent } from './descriptions';
import { systemNotifications } from './systemNotifications';

const EVENTS_KEPT = 50;
/** Twice as many as the server's inbox hands over at once. */
const IDS_KEPT = 1000;

function afterFiring(alert: Alert, { alert: fired }: AlertEvent): Alert {
  if (alert.id !== fired.id) return alert;
  const { state, lastFiredAt } = fired;
  return { ...alert, state, lastFiredAt, active: alert.active && fired.active };
}

/**
 * Lists an event and notifies of it once, however often it is delivered. It is marked before it is shown, since
 * no system tells what the user has dismissed: a crash in between costs the banner, and never repeats it.
 */
export function receiveEvent(event: AlertEvent): Promise<void> {
  return withAlertStore(async () => {
    const store = useAlertStore.getState();
    const { alerts, events, notifiedIds, unseenIds } = store;
    // With no alerts, this event was on its way while the user deleted them.
    if (!mayHaveAlerts(store) || notifiedIds.includes(event.id)) return;
    if (event.type === 'outcome') {
      // A cached search of this window would open its Echo with no outcome.
      void queryCache.invalidateQueries({ queryKey: ['matches', event.window] });
      // A workspace that cannot be written now settles when it is opened.
      await settleFromEvent(event).catch(() => undefined);
    }
    const allowed = (await systemNotifications.permission()) === 'granted';
    await writeAlertStore({
      alerts: alerts.map((alert) => afterFiring(alert, event)),
      events: [event, ...events.filter(({ id }) => id !== event.id)].slice(0, EVENTS_KEPT),
      notifiedIds: [event.id, ...notifiedIds].slice(0, IDS_KEPT),
      unseenIds: [...new Set([event.id, ...unseenIds])].slice(0, EVENTS_KEPT),
    });
    try {
      if (allowed)
        await systemNotifications.show(describeEvent(event), {
          id: event.id,
          alertId: event.alert.id,
          window: event.window,
        });
    } catch (error) {
      // It was not shown, so the next delivery may try again.
      await writeAlertStore({ notifiedIds });
      throw error;
    }
  });
}
