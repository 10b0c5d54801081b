import { DAY_MS, HOUR_MS, Refusal } from '@echoes/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useAlertStore } from '@/src/features/alerts/alertStore';
import { lapsePremium } from '@/src/features/premium/billing';
import { emitAlertEvent } from '@/src/features/alerts/push';
import { poll, serverWith } from './support/alerts';
import { launchApp, press } from './support/app';
import { phone } from './support/notifications';
import { LATEST_WINDOW } from './support/workspaces';

const bodies = () => phone.shown.map(({ content }) => content.body);
const searched = (server) => server.requests.filter(({ path }) => path === '/match').map(({ body }) => body);
const SUCCESS = 1;

async function launchWith(...alerts) {
  phone.permission = 'granted';
  const server = await launchApp({ server: await serverWith(...alerts), at: 'app/alerts', tier: 'premium' });
  await poll();
  return server;
}

/** Ends the app, so that only what it stored is left. */
async function closeApp() {
  screen.unmount();
  const stored = await AsyncStorage.getItem('echoes.alerts');
  await useAlertStore.setState(useAlertStore.getInitialState(), true);
  await AsyncStorage.setItem('echoes.alerts', stored);
  phone.inFront = false;
}

it('check 9: a bullish projection notifies once, and a second within 24 hours sends nothing', async () => {
  const server = await launchApp({ at: 'app/new-alert' });
  await press(/Bitcoin/);
  await press('Bullish', 'radio');
  fireEvent.changeText(screen.getByLabelText(/Minimum strength/), '75');
  await press('Create alert');
  await screen.findByText('Watching');

  server.alerts.project(LATEST_WINDOW, { upPct: 70, strength: 80 });
  await poll();
  expect(phone.shown).toMatchObject([
    { content: { title: 'BTC 1d: bullish pattern', body: '14 of 20 similar setups rose; usually 57%' } },
  ]);
  expect(screen.getByText(/^Triggered/)).toBeOnTheScreen();

  server.alerts.project(LATEST_WINDOW, { upPct: 70, strength: 80, now: Date.now() + 23 * HOUR_MS });
  await poll();
  expect(phone.shown).toHaveLength(1);

  server.alerts.project(LATEST_WINDOW, { upPct: 75, strength: 80, now: Date.now() + DAY_MS });
  await poll();
  expect(bodies()[1]).toBe('15 of 20 similar setups rose; usually 57%');
  expect(server.alerts.inbox.size).toBe(0);
});

it('sets a bearish count against how often prices usually fall', async () => {
  const server = await launchWith({ direction: 'bearish' });
  server.alerts.project(LATEST_WINDOW, { upPct: 35 });
  await poll();
  expect(bodies()).toEqual(['13 of 20 similar setups fell; usually 43%']);
});

it('lists events without notifying while the permission is denied', async () => {
  const server = await launchWith({});
  phone.permission = 'denied';
  server.alerts.project(LATEST_WINDOW);
  await poll();
  expect([phone.shown, server.alerts.inbox.size]).toEqual([[], 0]);
  await press(/14 of 20 similar setups rose/);
  await waitFor(() => expect(searched(server)).toMatchObject([LATEST_WINDOW]));
});

it('shows an event once while its acknowledgement keeps failing, also after a relaunch', async () => {
  const server = await launchWith({}, {});
  const acknowledge = server.routes['DELETE /events'];
  server.routes['DELETE /events'] = () => {
    throw new Refusal('busy', '');
  };
  server.alerts.project(LATEST_WINDOW);
  await poll();
  expect(phone.shown).toHaveLength(2);
  phone.systemNotifications = [];
  await closeApp();
  await phone.runBackgroundTasks();
  server.routes['DELETE /events'] = acknowledge;
  expect(await phone.runBackgroundTasks()).toEqual([SUCCESS]);
  expect([phone.shown.length, server.alerts.inbox.size]).toEqual([2, 0]);
});

it('shows an event on its next delivery if it could not be stored', async () => {
  const server = await launchWith({});
  await closeApp();
  server.alerts.project(LATEST_WINDOW);
  const setItem = jest.mocked(AsyncStorage.setItem);
  const write = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error('Disk error'));
  await phone.runBackgroundTasks().finally(() => setItem.mockImplementation(write));
  expect([phone.shown.length, server.alerts.inbox.size]).toEqual([0, 1]);

  await phone.runBackgroundTasks();
  expect([phone.shown.length, server.alerts.inbox.size]).toEqual([1, 0]);
});

it('shows an event on its next delivery if the system refused it, and lists it once', async () => {
  const server = await launchWith({});
  await closeApp();
  server.alerts.project(LATEST_WINDOW);
  phone.onShow = jest.fn().mockImplementationOnce(() => {
    throw new Error('Refused');
  });
  await phone.runBackgroundTasks();
  await phone.runBackgroundTasks();
  expect([phone.shown.length, server.alerts.inbox.size]).toEqual([1, 0]);
  expect(useAlertStore.getState().events).toHaveLength(1);
});

it('does not repeat a dismissed event after the app died as it was shown', async () => {
  const server = await launchWith({});
  await closeApp();
  server.alerts.project(LATEST_WINDOW);
  const [event] = server.alerts.inbox.values();
  let storedAtDeath;
  phone.onShow = () => (storedAtDeath ??= AsyncStorage.__INTERNAL_MOCK_STORAGE__['echoes.alerts']);
  await phone.runBackgroundTasks();

  await AsyncStorage.setItem('echoes.alerts', storedAtDeath);
  server.alerts.inbox.set(event.id, event);
  phone.systemNotifications = [];
  await phone.runBackgroundTasks();
  expect([phone.shown.length, server.alerts.inbox.size]).toEqual([1, 0]);
});

it('shows an event once when a push and two background runs bring it together', async () => {
  const server = await launchWith({});
  server.alerts.project(LATEST_WINDOW);
  const [event] = server.alerts.inbox.values();
  await act(() =>
    Promise.all([phone.runBackgroundTasks(), emitAlertEvent(event), phone.runBackgroundTasks()]),
  );
  expect([phone.shown.length, useAlertStore.getState().events.length]).toEqual([1, 1]);
});

it('pauses alerts from the background only after a lapse', async () => {
  const server = await launchWith({}, {});
  const actives = () => [...server.alerts.held.values()].map(({ active }) => active);
  await closeApp();
  await phone.runBackgroundTasks();
  expect(actives()).toEqual([true, true]);
  await lapsePremium();
  await phone.runBackgroundTasks();
  expect(actives()).toEqual([true, false]);
});

it('opens the Echo of a notification that is tapped', async () => {
  const server = await launchWith({});
  server.alerts.project(LATEST_WINDOW);
  await poll();
  await act(async () => phone.tap(phone.systemNotifications[0]));
  expect(await screen.findByRole('heading', { name: /^Echo 1/ })).toBeOnTheScreen();
  expect(searched(server)).toMatchObject([LATEST_WINDOW]);
});

it('opens the Echo of the notification that launched the app, once', async () => {
  const server = await launchWith({});
  await closeApp();
  server.alerts.project(LATEST_WINDOW);
  await phone.runBackgroundTasks();
  phone.tap(phone.systemNotifications[0]);
  await launchApp({ server });
  expect(await screen.findByRole('heading', { name: /^Echo 1/ })).toBeOnTheScreen();
  expect(searched(server)).toMatchObject([LATEST_WINDOW]);
  expect(phone.lastResponse).toBeNull();
});
