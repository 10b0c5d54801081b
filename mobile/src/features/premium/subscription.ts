import { ACCESS, DAY_MS, tierOf, type Access, type Entitlement, type Tier } from '@echoes/core';
import { create } from 'zustand';
import { billing, NO_ENTITLEMENT } from './billing';

export const useSubscription = create<{ entitlement: Entitlement; tier: Tier }>(() => ({
  entitlement: NO_ENTITLEMENT,
  tier: 'free',
}));

let expiryTimer: ReturnType<typeof setTimeout> | undefined;

/** Makes every gate follow this entitlement, also past its expiry while the app stays open. */
export function adoptEntitlement(entitlement: Entitlement): Tier {
  const tier = tierOf(entitlement, Date.now());
  useSubscription.setState({ entitlement, tier });
  clearTimeout(expiryTimer);
  if (tier === 'premium' && entitlement.expiresAt !== null) {
    // Timers overflow after 24 days.
    const wait = Math.min(Date.parse(entitlement.expiresAt) - Date.now(), DAY_MS);
    expiryTimer = setTimeout(() => void refreshSubscription(), wait);
  }
  return tier;
}

export async function refreshSubscription(): Promise<void> {
  adoptEntitlement(await billing.getEntitlement());
}

/** From the store itself, for work that may run before any screen has loaded the subscription. */
export async function currentAccess(): Promise<Access> {
  return ACCESS[tierOf(await billing.getEntitlement(), Date.now())];
}

export function useAccess(): Access {
  return ACCESS[useSubscription(({ tier }) => tier)];
}
