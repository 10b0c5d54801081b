import type { Alert, AlertEvent } from '@echoes/core';
import { describeEvent } from '@/lib/alertWords';
import { tray } from '@/services/push/tray';
import { queryCache } from '@/services/queryCache';
import { settleFromEvent } from '@/services/workspaces/settling';
import { hasAlerts, useAlertLedger, withLedger, writeLedger } from './ledger';

const EVENTS_KEPT = 50;
/** Twice as many as the server's inbox hands over at once. */
const IDS_KEPT = 1000;

function afterFiring(alert: Alert, { alert: fired }: AlertEvent): Alert {
  if (alert.id !== fired.id) return alert;
  const { state, lastFiredAt } = fired;
  return { ...alert, state, lastFiredAt, active: alert.active && fired.active };
}

/**
 * Shows an event once, however often it is delivered. It is stored, then shown, then marked as shown, so a
 * crash at any point is made good by the next delivery, and the tray drops what it already shows.
 */
export function receiveEvent(event: AlertEvent): Promise<void> {
  return withLedger(async () => {
    const ledger = useAlertLedger.getState();
    const { alerts, events, notifiedIds } = ledger;
    // With no alerts, this event was on its way while the user deleted them.
    if (!hasAlerts(ledger) || notifiedIds.includes(event.id)) return;
    if (!events.some(({ id }) => id === event.id)) {
      await writeLedger({
        events: [event, ...events].slice(0, EVENTS_KEPT),
        alerts: alerts.map((alert) => afterFiring(alert, event)),
      });
    }
    if (event.type === 'outcome') {
      // A cached search of this window would open its Echo with no outcome.
      void queryCache.invalidateQueries({ queryKey: ['matches', event.window] });
      // A workspace that cannot be written now settles when it is opened.
      await settleFromEvent(event).catch(() => undefined);
    }
    if ((await tray.permission()) === 'granted') {
      await tray.show({ id: event.id, window: event.window, ...describeEvent(event) });
    }
    await writeLedger({ notifiedIds: [event.id, ...notifiedIds].slice(0, IDS_KEPT) });
  });
}
