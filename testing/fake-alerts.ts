// The fake server's alerts, events and deletion, for one device. Projections are judged by the real rule.
import { randomUUID } from 'node:crypto';
import {
  alertBodySchema,
  deviceBodySchema,
  MAX_ALERTS,
  projectionOf,
  Refusal,
  shouldFire,
  type Alert,
  type AlertEvent,
  type PatternWindow,
} from '@echoes/core';

const idOf = ({ path }) => path.split('/')[2];

export function createFakeAlerts() {
  const held = new Map<string, Alert>();
  const inbox = new Map<string, AlertEvent>();
  const watching = (type) => [...held.values()].filter((alert) => alert.active && alert.type === type);

  function fire(alert: Alert, now: number, details) {
    const [id, firedAt] = [randomUUID(), new Date(now).toISOString()];
    const fired: Alert = {
      ...alert,
      state: 'triggered',
      lastFiredAt: firedAt,
      active: alert.type === 'projection',
    };
    held.set(alert.id, fired);
    inbox.set(id, { id, firedAt, type: alert.type, alert: fired, ...details });
  }

  const fake = {
    held,
    inbox,
    pushToken: null,

    /** A candle closes, and the 20 best echoes of `window` have this share of risers and this mean similarity. */
    project(window: PatternWindow, { upPct = 70, strength = 80, now = Date.now() } = {}) {
      const projection = projectionOf({
        matches: Array(20).fill({ similarity: strength }),
        stats: { count: 20, upPct, downPct: 100 - upPct, medianMovePct: 0, p25: -2, p75: 2 },
        baseline: { upPct: 57 },
      });
      for (const alert of watching('projection')) {
        if (projection && alert.symbolId === window.symbolId && shouldFire(alert, projection, now))
          fire(alert, now, { window, ...projection });
      }
    },

    /** The horizon of every outcome alert passes. */
    playOut(realisedMovePct: number) {
      for (const alert of watching('outcome'))
        fire(alert, Date.now(), { window: alert.window, realisedMovePct });
    },

    forget() {
      held.clear();
      inbox.clear();
      fake.pushToken = null;
    },

    routes: {
      'GET /alerts': () => ({ alerts: [...held.values()] }),
      'PUT /alerts': (request) => {
        const sent = alertBodySchema.parse(request.body) as Alert;
        const stored = held.get(idOf(request));
        if (!stored && held.size >= MAX_ALERTS) throw new Refusal('alert_limit', 'Too many alerts.');
        const { state, lastFiredAt, createdAt } = stored ?? sent;
        held.set(idOf(request), { ...sent, state, lastFiredAt, createdAt });
        return held.get(idOf(request));
      },
      'DELETE /alerts': (request) => void held.delete(idOf(request)),
      'GET /events': () => ({ events: [...inbox.values()] }),
      'DELETE /events': (request) => void inbox.delete(idOf(request)),
      'POST /device': ({ body }) => void (fake.pushToken = deviceBodySchema.parse(body).pushToken),
      'POST /deletion': () => {
        fake.forget();
        return { deleted: true };
      },
    },
  };
  return fake;
}
