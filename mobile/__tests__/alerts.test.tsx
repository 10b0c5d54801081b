import { DAY_MS, MAX_ALERTS, Refusal } from '@echoes/core';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { openSettings } from 'expo-linking';
import { useAlertStore } from '@/src/features/alerts';
import { grantPremium, lapsePremium } from '@/src/features/premium/billing';
import { listWorkspaces } from '@/src/features/workspaces/workspaceStore';
import { FAKE_CANDLES } from '../../testing/fake-server';
import { poll, serverWith } from './support/alerts';
import { launchApp, press, setOnline } from './support/app';
import { phone } from './support/notifications';
import { echoOf, LATEST_WINDOW, saveEndingAt } from './support/workspaces';

afterEach(() => jest.setSystemTime(jest.getRealSystemTime()));

const at = 'app/alerts';
const held = (server) => [...server.alerts.held.values()];
const setStrength = (text) => fireEvent.changeText(screen.getByLabelText(/Minimum strength/), text);
const reinstall = () => useAlertStore.setState(useAlertStore.getInitialState(), true);
const timeOut = () => {
  throw new AxiosError('Timed out', AxiosError.ECONNABORTED);
};
const returnToApp = () => act(async () => focusManager.onFocus());

async function createAlert(symbol = /Bitcoin/) {
  await press('New alert');
  await press(symbol);
  await press('Create alert');
}

it('asks the server once, and the user nothing, until the first alert', async () => {
  await reinstall();
  const server = await launchApp({ at, tier: 'premium' });
  await poll();
  expect(server.requests.map(({ path }) => path)).toEqual(['/events', '/alerts']);
  expect([phone.prompts, phone.registeredTasks.size]).toEqual([0, 0]);
  expect(screen.queryByText('Notifications are off')).toBeNull();

  await createAlert();
  expect(await screen.findByText('Projection · either way, strength 90+')).toBeOnTheScreen();
  await waitFor(() => expect(server.alerts.pushToken).toBe('local-push-token'));
  expect([phone.prompts, phone.registeredTasks.size]).toEqual([1, 1]);

  await press(/^Delete BTC/);
  await press('Delete alert');
  await screen.findByText('No alerts yet');
  server.requests.length = 0;
  await poll();
  expect([held(server), server.requests, phone.registeredTasks.size]).toEqual([[], [], 0]);
});

it('check 8: a free user with an active alert gets the upgrade prompt, and no second alert', async () => {
  const server = await launchApp({ at });
  await createAlert();
  await screen.findByText('Watching');
  await press('New alert');
  expect(await screen.findByText(/The free plan has one active alert/)).toBeOnTheScreen();
  expect(held(server)).toHaveLength(1);
});

it('holds the free limit in the form too, and makes the alert after a purchase', async () => {
  const server = await launchApp({ server: await serverWith({}), at: 'app/new-alert' });
  await press(/Apple/);
  await press('Create alert');
  await screen.findByText(/The free plan has one active alert/);
  expect(held(server)).toHaveLength(1);
  await press('Get Premium for a month');
  expect(await screen.findByText('AAPL 1d')).toBeOnTheScreen();
  expect(held(server)).toHaveLength(2);
});

it('lets two quick taps turn on only one free alert', async () => {
  const server = await launchApp({ server: await serverWith({ active: false }, { active: false }), at });
  const switches = await screen.findAllByRole('switch');
  await act(async () => switches.forEach((target) => fireEvent.press(target)));
  await screen.findByText(/Alert not changed/);
  expect(held(server).filter(({ active }) => active)).toHaveLength(1);
});

it('check 10: a denied permission still makes the alert, and shows a banner that opens settings', async () => {
  phone.answer = 'denied';
  const server = await launchApp({ at, tier: 'premium' });
  await createAlert();
  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  await createAlert(/Apple/);
  await screen.findByText('AAPL 1d');
  expect([held(server).length, phone.prompts]).toEqual([2, 1]);

  phone.permission = 'granted';
  await returnToApp();
  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
});

it('names what is wrong with the form, and sends nothing', async () => {
  const server = await launchApp({ at: 'app/new-alert', tier: 'premium' });
  await press('Create alert');
  await screen.findByText('Pick a symbol.');
  await press(/Bitcoin/);
  for (const text of ['59', '96', '75.5', '', 'high']) {
    setStrength(text);
    await press('Create alert');
    expect(screen.getByText('Enter a whole number from 60 to 95.')).toBeOnTheScreen();
  }
  setStrength('95');
  await press('4h', 'radio');
  await press('Create alert');
  expect(await screen.findByText('This symbol has no prices in this timeframe.')).toBeOnTheScreen();
  expect(held(server)).toEqual([]);
});

it('keeps other timeframes for Premium', async () => {
  await launchApp({ at: 'app/new-alert' });
  await press('4h, Premium', 'radio');
  await screen.findByText(/timeframes are part of Premium/);
  await press('Back');
  expect(screen.getByRole('radio', { name: '1d' })).toBeChecked();
});

it('tells a Premium user of the cap until the form changes, and offers no upgrade', async () => {
  const server = await serverWith(...Array(MAX_ALERTS).fill({}));
  await launchApp({ server, at: 'app/new-alert', tier: 'premium' });
  await press(/Apple/);
  await press('Create alert');
  expect(await screen.findByText('Too many alerts')).toBeOnTheScreen();
  expect(held(server)).toHaveLength(MAX_ALERTS);
  await press('Change');
  await waitFor(() => expect(screen.queryByText('Too many alerts')).toBeNull());
});

it('keeps only the oldest active daily alert on after a lapse', async () => {
  const server = await serverWith({ timeframe: '1h' }, { active: false }, {}, {});
  await launchApp({ server, at, tier: 'premium' });
  const actives = () => held(server).map(({ active }) => active);
  await poll();
  expect(actives()).toEqual([true, false, true, true]);
  await lapsePremium();
  await returnToApp();
  await waitFor(() => expect(screen.getAllByText('Paused until you have Premium')).toHaveLength(2));
  expect(actives()).toEqual([false, false, true, false]);

  await press(/BTC 1h/, 'switch');
  expect(await screen.findByText(/timeframes are part of Premium/)).toBeOnTheScreen();
});

it('lists alerts offline, and shows a change as not made', async () => {
  const server = await launchApp({ server: await serverWith({}), at });
  await setOnline(false);
  await press(/BTC/, 'switch');
  expect(await screen.findByText("Alert not changed. You're offline.")).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeChecked();
  await press(/^Delete BTC/);
  await press('Delete alert');
  expect(await screen.findByText('Reconnect, then try again.')).toBeOnTheScreen();
  await press('Cancel');

  await setOnline(true);
  await poll();
  expect(held(server)).toMatchObject([{ active: true }]);
  await press(/BTC/, 'switch');
  await screen.findByText('Paused');
  expect(held(server)).toMatchObject([{ active: false }]);
});

it('finds out that an alert was added when the answer is lost', async () => {
  const server = await launchApp({ at, tier: 'premium' });
  const save = server.routes['PUT /alerts'];
  server.routes['PUT /alerts'] = (request) => {
    server.routes['PUT /alerts'] = save;
    save(request);
    timeOut();
  };
  await createAlert();
  await screen.findByText('Alert added.');
  expect(held(server)).toHaveLength(1);
});

it('sends the server the alerts that it has lost, and expires one that it refuses', async () => {
  const lastFiredAt = new Date().toISOString();
  const server = await serverWith({ symbolId: 'stock:GONE' }, { state: 'triggered', lastFiredAt });
  await launchApp({ server, at, tier: 'premium' });
  await poll();
  server.alerts.forget();
  const save = server.routes['PUT /alerts'];
  server.routes['PUT /alerts'] = (request) => {
    if (request.body.symbolId === 'stock:GONE' && request.body.active)
      throw new Refusal('unknown_symbol', '');
    return save(request);
  };
  await poll();
  expect(held(server)).toMatchObject([
    { active: true, lastFiredAt },
    { active: false, state: 'expired' },
  ]);
  expect(server.alerts.pushToken).not.toBeNull();
  expect(screen.getByText(/Expired/)).toBeOnTheScreen();
});

it('follows a window from Echo, reports its move once, settles its workspace and frees the slot', async () => {
  await saveEndingAt(FAKE_CANDLES.length - 1, 'Latest');
  const server = await launchApp({ at: echoOf(LATEST_WINDOW) });
  await press('Add alert');
  await press('Alert on');
  expect(held(server)).toMatchObject([{ type: 'outcome', window: LATEST_WINDOW }]);

  server.alerts.playOut(-4.06);
  await poll();
  expect(phone.shown).toMatchObject([{ content: { title: 'BTC 1d played out: ▼\u00a04.1%' } }]);
  expect((await listWorkspaces()).workspaces).toMatchObject([
    { status: 'played_out', realisedMovePct: -4.06 },
  ]);
  expect(screen.queryByRole('switch')).toBeNull();
  await createAlert();
  await screen.findByText('Watching');
});

it('ties an alert to the workspace that it was added from, and says when both are due', async () => {
  jest.setSystemTime(LATEST_WINDOW.endT + DAY_MS);
  await saveEndingAt(FAKE_CANDLES.length - 1, 'Latest');
  const [{ id }] = (await listWorkspaces()).workspaces;
  const server = await launchApp({ at: `app/workspace?id=${id}`, tier: 'premium' });
  await screen.findByText(/^Due about 11 Sep 2024\./);
  await press('Add alert');
  await press('Alert on');
  expect(await screen.findByText('Watching · Due about 11 Sep 2024')).toBeOnTheScreen();
  expect(held(server)).toMatchObject([{ workspaceId: id }]);
});

it('check 8: the same prompt appears on Echo', async () => {
  const server = await launchApp({ server: await serverWith({}), at: echoOf(LATEST_WINDOW) });
  await press('Add alert');
  expect(await screen.findByText(/The free plan has one active alert/)).toBeOnTheScreen();
  expect(held(server)).toHaveLength(1);
});

it('offers no alert for a window whose horizon has passed', async () => {
  const [startT, endT] = [LATEST_WINDOW.startT, LATEST_WINDOW.endT].map((t) => t - 20 * DAY_MS);
  await launchApp({ at: echoOf({ ...LATEST_WINDOW, startT, endT }) });
  await screen.findByRole('heading', { name: /^Echo 1/ });
  expect(screen.queryByRole('button', { name: 'Add alert' })).toBeNull();
});

it.each(['GET /alerts', 'GET /events'])(
  'keeps its alerts when a proxy answers %s with a web page',
  async (route) => {
    const server = await serverWith({});
    server.routes[route] = () => '<html>Sign in</html>';
    await launchApp({ server, at });
    await screen.findByText("Can't reach the server");
    expect(screen.getByText('Watching')).toBeOnTheScreen();
  },
);

it('has the server pause all but one alert when Premium ends with the app closed, and wakes them on renewal', async () => {
  const server = await serverWith({}, { active: false }, {}, {}, {}, {});
  const actives = () => held(server).map(({ active }) => active);
  await launchApp({ server, at, tier: 'premium' });
  await createAlert();
  await screen.findByText('Alert added.');
  screen.unmount();

  jest.setSystemTime(Date.now() + 32 * DAY_MS);
  server.alerts.project(LATEST_WINDOW, { strength: 95 });
  expect([...server.alerts.inbox.values()]).toMatchObject([{ alert: { id: held(server)[0].id } }]);
  await launchApp({ server, at });
  await waitFor(() => expect(screen.getAllByText('Paused until you have Premium')).toHaveLength(5));

  await grantPremium();
  await returnToApp();
  await waitFor(() => expect(actives()).toEqual([true, false, true, true, true, true, true]));
});

it('keeps a free user’s new alert on when an expired one comes back', async () => {
  const server = await serverWith({ symbolId: 'stock:GONE' });
  server.alerts.removeSeries('stock:GONE');
  await launchApp({ server, at });
  await screen.findByText(/^Expired/);
  await createAlert();
  await screen.findByText('Alert added.');
  server.alerts.restoreSeries('stock:GONE');
  await poll();
  expect(held(server)).toMatchObject([{ state: 'watching', active: false }, { active: true }]);
});

it('lists the alerts of an installId that the keychain kept through a reinstall, and offers notifications', async () => {
  const server = await serverWith({});
  await reinstall();
  await launchApp({ server, at });
  await screen.findByText('Watching');
  await press('Turn on');
  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
  await press('New alert');
  await screen.findByText(/The free plan has one active alert/);
  expect([held(server).length, phone.prompts, phone.registeredTasks.size]).toEqual([1, 1, 1]);
});

it('says whether an alert is new, was there already, or is back on', async () => {
  const server = await launchApp({ at: 'app/new-alert', tier: 'premium' });
  await press(/Bitcoin/);
  const create = screen.getByRole('button', { name: 'Create alert' });
  await act(async () => [create, create].forEach((target) => fireEvent.press(target)));
  await screen.findByText('Alert added.');
  await createAlert();
  await screen.findByText('You already have this alert.');
  await press(/BTC/, 'switch');
  await createAlert();
  await screen.findByText('Your alert is back on.');
  expect(held(server)).toMatchObject([{ active: true }]);
});

it('does not say that an alert was not added while that is unknown', async () => {
  const server = await launchApp({ at: echoOf(LATEST_WINDOW) });
  const routes = { ...server.routes };
  server.routes['PUT /alerts'] = (request) => {
    routes['PUT /alerts'](request);
    server.routes['GET /alerts'] = timeOut;
    timeOut();
  };
  await press('Add alert');
  await screen.findByText(/This may have gone through/);
  Object.assign(server.routes, routes);
  await poll();
  expect(screen.getByRole('button', { name: 'Alert on' })).toBeOnTheScreen();
});

it('describes the strength and direction that are chosen, and advises only what the form can change', async () => {
  const server = await launchApp({ at: 'app/new-alert' });
  await screen.findByText(/^At strength 90, .* 1 day in 4\./);
  setStrength('75');
  await screen.findByText(/^At strength 75, .* 1 day in 3\./);
  await press('Bearish', 'radio');
  await screen.findByText(/^At strength 75, .* 1 day in 25\./);
  server.routes['PUT /alerts'] = () => {
    throw new Refusal('not_enough_history', '');
  };
  await press(/Bitcoin/);
  await press('Create alert');
  expect(await screen.findByText('Pick a shorter timeframe or another symbol.')).toBeOnTheScreen();
});

it('says that prices have stopped, in a workspace and on its alert, and gives no date in the past', async () => {
  await saveEndingAt(FAKE_CANDLES.length - 1, 'Latest');
  await launchApp({ at: 'app/saved', tier: 'premium' });
  await screen.findByText(/^Prices have stopped/);
  await press(/^Latest/);
  await screen.findByText(/^Prices have stopped \(last on 22 Aug 2024\)\. Echoes/);
  await press('Add alert');
  await press('Alert on');
  await screen.findByText(/^Watching · Prices have stopped/);
  expect(screen.queryByText(/due about/i)).toBeNull();
});

it('opens the workspace of an event, and its echo once that is deleted', async () => {
  const server = await launchApp({ at: echoOf({ ...LATEST_WINDOW, earlierOnly: true }), tier: 'premium' });
  for (const name of ['Next echo', 'Save', 'Save workspace']) await press(name);
  await screen.findByText(/^Workspace saved/);
  screen.unmount();
  await launchApp({ server, at: 'app/saved' });
  for (const name of [/^BTC to/, 'Add alert', 'Back', /^Delete BTC to/]) await press(name);
  await screen.findByText('Its alert stays on');
  await press('Cancel');

  server.alerts.playOut(3);
  await poll();
  await press(/^Alerts/, 'tab');
  await press(/played out/);
  await screen.findByRole('heading', { name: 'BTC to 22 Aug 2024' });
  await press('Back');
  await press('Saved', 'tab');
  await press(/^Delete BTC to/);
  expect(screen.queryByText('Its alert stays on')).toBeNull();
  await press('Delete');
  await press('Alerts', 'tab');
  await press(/played out/);
  await screen.findByRole('heading', { name: /^Echo 2/ });
  expect(screen.getByText(/Earlier only/)).toBeOnTheScreen();
});

it('badges the tab until the events are seen, with notifications refused, and clears them', async () => {
  phone.permission = 'denied';
  const server = await launchApp({ server: await serverWith({}) });
  server.alerts.project(LATEST_WINDOW);
  await poll();
  await press('Alerts, 1 new', 'tab');
  await waitFor(() => expect(screen.queryByLabelText(/1 new/)).toBeNull());
  await press('Clear events');
  await poll();
  expect(screen.queryByText(/bullish pattern/)).toBeNull();
});
