// The fake server's alerts, events and deletion, for one device.
// server/__tests__/alerts/contract.test.ts holds it to what the real server does.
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

const idOf = ({ path }) => path.split('/')[2].toLowerCase();

const pastTime = (instant) => new Date(Math.min(Date.now(), Date.parse(instant))).toISOString();

const isPaused = ({ pauseAt }) => Date.parse(pauseAt) <= Date.now();

function revised(stored: Alert | undefined, sent): Alert {
  const { state = 'watching', lastFiredAt = null, createdAt = new Date().toISOString() } = stored ?? sent;
  const past = { lastFiredAt: lastFiredAt && pastTime(lastFiredAt), createdAt: pastTime(createdAt) };
  if (sent.type === 'outcome' && state === 'triggered')
    return { ...(stored ?? sent), ...past, workspaceId: sent.workspaceId, active: false };
  const active = sent.active && !isPaused(sent);
  return { ...sent, ...past, active, state: state === 'expired' && active ? 'watching' : state };
}

export function createFakeAlerts() {
  const held = new Map<string, Alert>();
  const inbox = new Map<string, AlertEvent>();
  const removed = new Set<string>();
  /** Expired alerts that were on. */
  const waitingIds = new Set<string>();
  const watching = (type) => listed().filter((alert) => alert.active && alert.type === type);

  function listed() {
    for (const alert of held.values()) if (isPaused(alert)) held.set(alert.id, { ...alert, active: false });
    return [...held.values()].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  }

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

    /** A symbol leaves the archive. */
    removeSeries(symbolId: string) {
      removed.add(symbolId);
      for (const alert of held.values()) {
        const finished = alert.type === 'outcome' && alert.state === 'triggered';
        if (alert.symbolId !== symbolId || finished) continue;
        if (alert.active) waitingIds.add(alert.id);
        held.set(alert.id, { ...alert, state: 'expired', active: false });
      }
    },

    restoreSeries(symbolId: string) {
      removed.delete(symbolId);
      for (const alert of held.values()) {
        if (alert.symbolId === symbolId && alert.state === 'expired')
          held.set(alert.id, { ...alert, state: 'watching', active: waitingIds.delete(alert.id) });
      }
    },

    forget() {
      held.clear();
      inbox.clear();
      fake.pushToken = null;
    },

    routes: {
      'GET /alerts': () => ({ alerts: listed() }),
      'PUT /alerts': (request) => {
        const id = idOf(request);
        if (!held.has(id) && held.size >= MAX_ALERTS) throw new Refusal('alert_limit', 'Too many alerts.');
        const alert = revised(held.get(id), { ...alertBodySchema.parse(request.body), id });
        if (alert.active && removed.has(alert.symbolId))
          throw new Refusal('unknown_symbol', 'No such symbol.');
        held.set(id, alert);
        return alert;
      },
      'DELETE /alerts': (request) => {
        held.delete(idOf(request));
        for (const { id, alert } of inbox.values()) if (!held.has(alert.id)) inbox.delete(id);
      },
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
