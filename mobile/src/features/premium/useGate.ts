import type { SeriesQuery } from '@echoes/core';
import { useCallback } from 'react';
import type { PaywallReason } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/useAppNavigation';

type Gate = (allowed: boolean, reason: PaywallReason, action: () => void, unpriced?: SeriesQuery) => void;

let blockedAction: (() => void) | null = null;

/** Runs the action if it is allowed. Otherwise opens the Paywall, which runs it after a purchase. */
export function useGate(): Gate {
  const navigation = useAppNavigation();
  return useCallback(
    (allowed, reason, action, unpriced) => {
      if (allowed) return action();
      blockedAction = action;
      navigation.navigate('Paywall', { reason, ...unpriced });
    },
    [navigation],
  );
}

export function takeBlockedAction(): (() => void) | null {
  const action = blockedAction;
  blockedAction = null;
  return action;
}
