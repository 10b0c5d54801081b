import { DAY_MS } from '@echoes/core';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { refusePurchases } from '@/src/features/premium/billing';
import { useSubscription } from '@/src/features/premium/subscription';
import { launchApp, press } from './support/app';

const tier = () => useSubscription.getState().tier;

it('changes nothing when a purchase is refused', async () => {
  await refusePurchases(true);
  await launchApp({ at: 'app/premium' });
  await press('Get Premium for a month');
  expect(await screen.findByText(/did not go through/)).toBeOnTheScreen();
  expect(tier()).toBe('free');
});

it('sells nothing to a user who has Premium', async () => {
  await launchApp({ at: 'app/premium', tier: 'premium' });
  await screen.findByText('Premium is active.');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.queryByText(/Get Premium/)).toBeNull();
});

it('lapses when the period ends while the app is open', async () => {
  await launchApp({ at: 'app/premium' });
  await press('Get Premium for a month');
  await screen.findByText('Premium is active.');
  expect(tier()).toBe('premium');
  jest.setSystemTime(Date.parse(useSubscription.getState().entitlement.expiresAt) - DAY_MS);
  await act(async () => jest.runOnlyPendingTimers());
  expect(tier()).toBe('lapsed');
});

it('restores nothing for a lapsed user, and says so for a few seconds, also to VoiceOver', async () => {
  const words = 'There is no active purchase to restore.';
  await launchApp({ at: 'app/premium', tier: 'lapsed' });
  await press('Restore purchases');
  await screen.findByText(words);
  if (Platform.OS === 'ios') expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(words);
  await act(() => jest.advanceTimersByTimeAsync(4000));
  expect(screen.queryByText(words)).toBeNull();
});

it('says before the purchase that a symbol has no prices in the timeframe', async () => {
  await launchApp({ at: 'app/premium?reason=timeframes&symbolId=stock:JPM&timeframe=4h' });
  expect(screen.getByText('JPM has no 4h prices here')).toBeOnTheScreen();
});
