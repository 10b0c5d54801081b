import { MAX_ALERTS, TIMEFRAMES } from './limits';
import type { Timeframe } from './market';

export interface Entitlement {
  premium: boolean;
  productId: string | null;
  expiresAt: string | null;
}

export type Tier = 'free' | 'premium' | 'lapsed';

export interface Access {
  timeframes: readonly Timeframe[];
  workspaces: 'none' | 'read' | 'write';
  exports: boolean;
  activeAlerts: number;
  shapeSearchesPerDay: number;
}

/** What each tier may do. Every gate in the app reads this table. */
export const ACCESS: Record<Tier, Access> = {
  free: { timeframes: ['1d'], workspaces: 'none', exports: false, activeAlerts: 1, shapeSearchesPerDay: 1 },
  lapsed: { timeframes: ['1d'], workspaces: 'read', exports: false, activeAlerts: 1, shapeSearchesPerDay: 1 },
  premium: {
    timeframes: TIMEFRAMES,
    workspaces: 'write',
    exports: true,
    activeAlerts: MAX_ALERTS,
    shapeSearchesPerDay: Infinity,
  },
};

export function tierOf({ premium, productId, expiresAt }: Entitlement, now: number): Tier {
  if (premium && (expiresAt === null || Date.parse(expiresAt) > now)) return 'premium';
  return productId === null ? 'free' : 'lapsed';
}
