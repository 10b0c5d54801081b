import { MAX_ALERTS, type Access, type Alert, type PatternWindow } from '@echoes/core';

/** What the user chooses of an alert. */
export type AlertDraft = Pick<Alert, 'symbolId' | 'timeframe'> &
  (
    | ({ type: 'outcome'; window: PatternWindow } & Pick<Alert, 'workspaceId'>)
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

/** The active alerts to pause after a lapse. The oldest that the tier allows stay on. */
export function beyondAllowance(alerts: Alert[], { timeframes, activeAlerts }: Access): Alert[] {
  const active = oldestFirst(alerts).filter((alert) => alert.active);
  const kept = active.filter(({ timeframe }) => timeframes.includes(timeframe)).slice(0, activeAlerts);
  return active.filter((alert) => !kept.includes(alert));
}
