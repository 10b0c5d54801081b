import { Refusal } from '@echoes/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { Appearance, Platform } from 'react-native';
import { useAlertStore } from '@/src/features/alerts/alertStore';
import { cacheStorage } from '@/services/cacheStorage';
import { currentInstallId } from '@/services/installId';
import { rememberSymbol, usePreferences } from '@/services/preferences';
import { shareTargets } from '@/src/features/export';
import { FAKE_SYMBOLS } from '../../testing/fake-server';
import { poll, serverWith } from './support/alerts';
import { launchApp, press } from './support/app';
import { files } from './support/memoryFiles';
import { phone } from './support/notifications';
import { LATEST_WINDOW } from './support/workspaces';

const at = 'app/settings';
const WORKSPACE_KEY = 'echoes.workspace.1';

async function launchWithData() {
  phone.permission = 'granted';
  const server = await launchApp({ server: await serverWith({}), at, tier: 'premium' });
  await AsyncStorage.setItem(WORKSPACE_KEY, '{"name":"BTC"}');
  server.alerts.project(LATEST_WINDOW);
  rememberSymbol(FAKE_SYMBOLS[0]);
  await poll();
  return server;
}

async function requestDeletion() {
  await press('Request data deletion');
  await press('Delete my data');
}

it.each([
  ['free', 'Free plan'],
  ['premium', /^Active until \d/],
  ['lapsed', 'Premium has ended'],
])('shows the subscription of a %s user', async (tier, status) => {
  await launchApp({ at, tier });
  expect(screen.getByText(status)).toBeOnTheScreen();
});

it("opens this phone's store only on a tap", async () => {
  await launchApp({ at });
  expect(openURL).not.toHaveBeenCalled();
  await press('Manage subscription');
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining(Platform.OS === 'ios' ? 'apple' : 'google'));
});

it('switches the theme, the system’s sheets too, and shows the disclaimer again', async () => {
  const setSystemScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchApp({ at });
  await press('Light', 'radio');
  expect(usePreferences.getState().scheme).toBe('light');
  expect(setSystemScheme.mock.calls).toEqual([['dark'], ['light']]);
  await press('Read the disclaimer');
  expect(screen.getByText(/Similarity is not a prediction/)).toBeOnTheScreen();
});

it('erases the server and the device, takes a new id, and keeps Premium', async () => {
  const server = await launchWithData();
  const installId = currentInstallId();
  await requestDeletion();
  await screen.findByText('Your data has been deleted');
  await poll();
  await press('I understand');

  expect([server.alerts.held.size, phone.systemNotifications, phone.registeredTasks.size]).toEqual([
    0,
    [],
    0,
  ]);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify([stored, cacheStorage.getItem('echoes.cache')])).not.toContain('BTC');
  expect(currentInstallId()).not.toBe(installId);
  expect(screen.getByText(/^Active until/)).toBeOnTheScreen();
});

it.each([
  ['refuses', () => Promise.reject(new Refusal('database_unavailable', ''))],
  ['is not who answered', () => '<html>Sign in to this Wi-Fi</html>'],
])('erases nothing when the server %s', async (_, answer) => {
  const server = await launchWithData();
  const installId = currentInstallId();
  server.routes['POST /deletion'] = answer;
  await requestDeletion();
  expect(await screen.findByText('The server did not confirm the deletion')).toBeOnTheScreen();
  expect(useAlertStore.getState().alerts).toHaveLength(1);
  expect(await AsyncStorage.getItem(WORKSPACE_KEY)).not.toBeNull();
  expect(currentInstallId()).toBe(installId);
});

it('says so when the device could not be erased, and sends no alert back', async () => {
  const server = await launchWithData();
  jest.mocked(AsyncStorage.multiRemove).mockRejectedValueOnce(new Error('Disk error'));
  await requestDeletion();
  await screen.findByText('Some data is still on this device');
  await poll();
  expect(server.alerts.held.size).toBe(0);
  await press('Delete my data');
  await screen.findByText('Your data has been deleted');
  expect(await AsyncStorage.getItem(WORKSPACE_KEY)).toBeNull();
});

it('leaves nothing in the keychain, the cache, the exports or the search box', async () => {
  await launchApp({ tier: 'premium' });
  fireEvent.changeText(await screen.findByRole('searchbox'), 'bitcoin');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await press(/^BTC/);
  await act(() => jest.advanceTimersByTimeAsync(5000));
  await press('Back');
  await shareTargets.share({ fileName: 'BTC.png', format: 'png', bytes: new Uint8Array(8) });
  const installId = currentInstallId();
  const held = () => ({
    keychain: SecureStore.getItem('echoes.installId') === installId,
    cache: /"series"/.test(cacheStorage.getItem('echoes.cache')),
    exports: files.size > 0,
  });
  expect(held()).toEqual({ keychain: true, cache: true, exports: true });

  await press('Settings', 'tab');
  await requestDeletion();
  await press('I understand');
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(held()).toEqual({ keychain: false, cache: false, exports: false });
  await press('Market', 'tab');
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

it('cannot be cancelled once the deletion is under way', async () => {
  const server = await launchApp({ at });
  server.routes['POST /deletion'] = () =>
    new Promise((resolve) => setTimeout(resolve, 9000, { deleted: true }));
  await requestDeletion();
  await act(() => jest.advanceTimersByTimeAsync(100));
  await press('Cancel');
  expect(screen.getByText('Delete all your data?')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.queryByText('Delete all your data?')).toBeNull();
});
