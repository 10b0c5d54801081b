import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@echoes/core';
import { act } from '@testing-library/react-native';
import { useAlertStore } from '@/src/features/alerts/alertStore';
import { createFakeServer } from '../../../testing/fake-server';

/** A fake server and a device that agree on these alerts, which were made in this order. */
export async function serverWith(...changes) {
  const server = createFakeServer();
  const alerts = changes.map((change, index) => ({
    id: randomUUID(),
    type: 'projection',
    symbolId: 'crypto:BTC',
    timeframe: '1d',
    workspaceId: null,
    direction: 'bullish',
    minStrength: 75,
    active: true,
    state: 'watching',
    lastFiredAt: null,
    createdAt: new Date(Date.UTC(2024, 0, 1) + index * DAY_MS).toISOString(),
    window: null,
    pauseAt: null,
    ...change,
  }));
  for (const alert of alerts) server.alerts.held.set(alert.id, alert);
  await useAlertStore.setState({ alerts, permissionAsked: true });
  return server;
}

/** Lets the open app ask the server a few times. */
export const poll = () => act(() => jest.advanceTimersByTimeAsync(61_000));
