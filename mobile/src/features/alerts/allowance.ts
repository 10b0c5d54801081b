import {
  ACCESS,
  MAX_ALERTS,
  tierOf,
  type Access,
  type Alert,
  type Entitlement,
  type PatternWindow,
} from '@echoes/core';

/** What the user chooses of an alert. */
export type AlertDraft = Pick<Alert, 'symbolId' | 'timeframe'> &
  (
    | ({ type: 'outcome'; window: PatternWindow } & Pick<Alert, 'workspaceId' | 'filters' | 'matchId'>)
    | ({ type: 'projection' } & Pick<Alert, 'direction' | 'minStrength'>)
  );

export function findDuplicate(draft: AlertDraft, alerts: Alert[]): Alert | undefined {
  return alerts.find(
    ({ type, symbolId, timeframe, window, direction, minStrength }) =>
      type === draft.type &&
      symbolId === draft.symbolId &&
      timeframe === draft.timeframe &&
      (draft.type === 'outcome'
        ? window?.startT === draft.window.startT &&
          window.endT === draft.window.endT &&
          window.horizon === draft.window.horizon
        : direction === draft.direction && minStrength === draft.minStrength),
  );
}

/** Why turning this alert on takes Premium, or null. The cap on Premium itself is the server's to hold. */
export function upgradeNeeded(
  { id, timeframe }: Pick<Alert, 'timeframe'> & { id?: string },
  alerts: Alert[],
  { timeframes, activeAlerts }: Access,
): 'timeframes' | 'alerts' | null {
  if (!timeframes.includes(timeframe)) return 'timeframes';
  const others = alerts.filter((other) => other.active && other.id !== id).length;
  return others >= activeAlerts && activeAlerts < MAX_ALERTS ? 'alerts' : null;
}

export function oldestFirst(alerts: Alert[]): Alert[] {
  return [...alerts].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

/** An outcome alert fires only once. */
export function isFinished({ type, state }: Alert): boolean {
  return type === 'outcome' && state === 'triggered';
}

/** One that the user switched off has no `pauseAt`. */
export function isPausedByLapse({ active, pauseAt }: Alert): boolean {
  return !active && pauseAt !== null && Date.parse(pauseAt) <= Date.now();
}

/**
 * The alerts that must change to fit the user's plan, as changed. Each that needs Premium carries the time when
 * that ends, so the server pauses it even while the app is closed. Renewing wakes those again.
 */
export function changesForPlan(alerts: Alert[], entitlement: Entitlement): Alert[] {
  const premium = tierOf(entitlement, Date.now()) === 'premium';
  const premiumEnd = premium ? entitlement.expiresAt : Date.now();
  const unfinished = oldestFirst(alerts).filter((alert) => !isFinished(alert));
  const wanted = unfinished.filter(
    (alert) => alert.state !== 'expired' && (alert.active || (premium && isPausedByLapse(alert))),
  );
  // An expired alert may come back by itself, and must not then take the place of one added since.
  const expired = unfinished.filter((alert) => alert.state === 'expired' && !isPausedByLapse(alert));
  const inLine = [...wanted, ...expired];
  const { timeframes, activeAlerts } = ACCESS.lapsed;
  const free = inLine.filter(({ timeframe }) => timeframes.includes(timeframe)).slice(0, activeAlerts);
  return inLine.flatMap((alert) => {
    const pauseAt = free.includes(alert) || premiumEnd === null ? null : new Date(premiumEnd).toISOString();
    const active = alert.state !== 'expired' && (premium || free.includes(alert));
    return alert.active === active && alert.pauseAt === pauseAt ? [] : { ...alert, active, pauseAt };
  });
}
