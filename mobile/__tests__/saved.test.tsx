import { DAY_MS, outcomeStats } from '@echoes/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { formatMove, formatSignedPct } from '@/lib/format';
import { eraseEverything } from '@/src/features/settings/erasure';
import { transport } from '@/services/api/client';
import { queryCache } from '@/services/queryCache';
import { settleFromEvent, settleFromPrices } from '@/src/features/workspaces/settling';
import {
  changeWorkspaces,
  deleteWorkspace,
  eraseWorkspaces,
  listWorkspaces,
  readFindings,
} from '@/src/features/workspaces/workspaceStore';
import { createFakeServer, FAKE_CANDLES, fakeMatches } from '../../testing/fake-server';
import { launchApp, press, setOnline } from './support/app';
import { ECHO_ADDRESS, saveEndingAt, windowTo } from './support/workspaces';

const SAVED = { at: 'app/saved', tier: 'premium' };
const BTC = { symbolId: 'crypto:BTC', timeframe: '1d' };
const LAST = FAKE_CANDLES.length - 1;

const moveAfter = (end) => (FAKE_CANDLES[end + 20].c / FAKE_CANDLES[end].c - 1) * 100;
const stored = async () => (await listWorkspaces()).workspaces;
const storedKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => /^echoes\.(workspace|findings)\./.test(key));
const candleRequests = (server) => server.requests.filter(({ path }) => path === '/candles');
const typeName = (name) => fireEvent.changeText(screen.getByLabelText('Name'), name);

function serverWith(change) {
  const server = createFakeServer();
  const candles = server.routes['GET /candles'];
  server.routes['GET /candles'] = (request) => {
    const answer = candles(request);
    return { ...answer, candles: change(answer.candles) };
  };
  return server;
}

describe('saving', () => {
  it('check 7: a workspace opens with its statistics after an offline relaunch', async () => {
    await launchApp({ at: ECHO_ADDRESS, tier: 'premium' });
    await press('Next echo');
    await press('Save');
    typeName('  My <b>idea ');
    await press('Save workspace');
    await screen.findByText('Workspace saved. Find it in Saved.');

    screen.unmount();
    queryCache.clear();
    onlineManager.setOnline(false);
    // Offline, a request fails before the fake server could record it.
    const request = jest.spyOn(transport, 'request');
    await launchApp(SAVED);
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    await press(/^My <b>idea/);
    const { upPct, medianMovePct } = outcomeStats(fakeMatches(40, 20));
    expect(await screen.findByText(/^Echo 2 of 8/)).toBeOnTheScreen();
    for (const figure of [`Up${upPct}%`, `Median${formatSignedPct(medianMovePct)}`])
      expect(screen.getByTestId('statistics')).toHaveTextContent(figure, { exact: false });
    expect(request).not.toHaveBeenCalled();
    await setOnline(true);
    await waitFor(() => expect(request).toHaveBeenCalled());
  });

  it('makes one workspace of a double tap', async () => {
    await launchApp({ at: ECHO_ADDRESS, tier: 'premium' });
    await press('Save');
    const save = screen.getByRole('button', { name: 'Save workspace' });
    await act(async () => [save, save].forEach((target) => fireEvent.press(target)));
    await screen.findByText(/^Workspace saved/);
    expect(await stored()).toHaveLength(1);
  });

  it('gives a workspace of version 1 the scales and range that the server gives its search', async () => {
    const server = Object.assign(createFakeServer(), { matchCount: 20 });
    const window = windowTo(LAST);
    const { matches, range, stats, baseline, source } = server.routes['POST /match']({ body: window });
    const subject = { kind: 'window', window, candles: FAKE_CANDLES.slice(-40), source };
    const record = { version: 1, value: { subject, matches, stats, baseline } };
    const omitNewFields = (key, value) => (['scale', 'outcomeBreak'].includes(key) ? undefined : value);
    await AsyncStorage.setItem('echoes.findings.old', JSON.stringify(record, omitNewFields));
    expect(range).not.toBeNull();
    expect(await readFindings('old')).toMatchObject({ matches, range });
  });

  it('asks a free user to upgrade, and carries on after the purchase', async () => {
    await launchApp({ at: ECHO_ADDRESS });
    await press('Save, Premium');
    await screen.findByText('Saving workspaces is part of Premium.');
    await press('Get Premium for a month');
    await press('Save workspace');
    await waitFor(async () => expect(await stored()).toMatchObject([{ name: 'BTC to 22 Aug 2024' }]));
  });

  it.each([1, 2])('shows a failure of write %i, keeps the name and leaves no half', async (failing) => {
    await launchApp({ at: ECHO_ADDRESS, tier: 'premium' });
    await press('Save');
    typeName('Kept');
    if (failing === 2)
      AsyncStorage.multiSet.mockImplementationOnce(AsyncStorage.multiSet.getMockImplementation());
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
    await press('Save workspace');
    expect(await screen.findByText('That could not be stored')).toBeOnTheScreen();
    expect(await storedKeys()).toEqual([]);
    await press('Save workspace');
    await waitFor(async () => expect(await stored()).toMatchObject([{ name: 'Kept' }]));
  });
});

describe('the list', () => {
  it.each([
    ['premium', 'Save a workspace from any echo'],
    ['free', 'Saved workspaces are part of Premium'],
  ])('tells a %s user what to do while it is empty', async (tier, words) => {
    await launchApp({ ...SAVED, tier });
    expect(await screen.findByText(words)).toBeOnTheScreen();
  });

  it('is not read at launch', async () => {
    await saveEndingAt(LAST, 'Waiting');
    AsyncStorage.multiGet.mockClear();
    await launchApp({ tier: 'premium' });
    await screen.findByText('Bitcoin');
    const read = () => JSON.stringify(AsyncStorage.multiGet.mock.calls);
    expect(read()).not.toContain('echoes.workspace');
    await press('Saved', 'tab');
    await screen.findByText('Waiting');
    expect(read()).toContain('echoes.workspace');
  });

  it('renames within 1 to 40 characters, and deletes after asking', async () => {
    await saveEndingAt(LAST, 'First');
    await launchApp(SAVED);
    await press('Rename First');
    for (const name of ['   ', 'x'.repeat(41)]) {
      typeName(name);
      await press('Rename workspace');
      expect(await screen.findByText('Use 1 to 40 characters.')).toBeOnTheScreen();
      expect(await stored()).toMatchObject([{ name: 'First' }]);
    }
    typeName('x'.repeat(40));
    await press('Rename workspace');
    await press(`Delete ${'x'.repeat(40)}`);
    expect(await stored()).toHaveLength(1);
    await press('Delete');
    await screen.findByText('Save a workspace from any echo');
    expect(await storedKeys()).toEqual([]);
  });

  it('after a lapse still settles, opens and deletes, but does not rename or export', async () => {
    await saveEndingAt(300, 'Old');
    await launchApp({ ...SAVED, tier: 'lapsed' });
    await screen.findByText(`Played out ${formatMove(moveAfter(300))}`);
    await press('Rename Old, Premium');
    await screen.findByText('Saving workspaces is part of Premium.');
    await press('Back');
    await press(/^Old/);
    await screen.findByRole('button', { name: 'Export, Premium' });
    await press('Back');
    await press('Delete Old');
    await press('Delete');
    await screen.findByText('Saved workspaces are part of Premium');
  });

  it.each([
    ['cut short', (record) => record.slice(0, 80)],
    ['of a newer version', (record) => record.replace('"version":2', '"version":3')],
    ['missing a field', (record) => record.replace('"window"', '"door"')],
  ])('leaves a record that is %s as it is, and shows the others', async (_, damage) => {
    await saveEndingAt(300, 'Damaged');
    const [{ id }] = await stored();
    const key = `echoes.workspace.${id}`;
    const record = damage(await AsyncStorage.getItem(key));
    await AsyncStorage.setItem(key, record);
    await saveEndingAt(300, 'Sound');
    await launchApp(SAVED);
    await screen.findByText(/^Played out/);
    await act(() => changeWorkspaces([id], (workspace) => ({ ...workspace, name: 'Overwritten' })));
    expect(screen.getByText('Unreadable workspace')).toBeOnTheScreen();
    expect(await AsyncStorage.getItem(key)).toBe(record);
  });

  it('says so when the findings are damaged, or the address names no workspace', async () => {
    await saveEndingAt(LAST, 'Hollow');
    await AsyncStorage.setItem(`echoes.findings.${(await stored())[0].id}`, '{');
    await launchApp(SAVED);
    await press(/^Hollow/);
    await screen.findByText('Unreadable workspace');
    screen.unmount();
    await launchApp({ at: 'app/workspace' });
    expect(await screen.findByText('This workspace is not on this device')).toBeOnTheScreen();
  });

  it('erases every workspace, the unreadable too, and nothing else', async () => {
    await saveEndingAt(LAST, 'Gone');
    await AsyncStorage.setItem('echoes.workspace.broken', '{');
    await launchApp(SAVED);
    await screen.findByText('Gone');
    await act(eraseWorkspaces);
    await screen.findByText('Save a workspace from any echo');
    expect(await storedKeys()).toEqual([]);
    expect(await AsyncStorage.getItem('echoes.billing')).not.toBeNull();
  });

  it.each(['Before', 'Save a workspace from any echo'])(
    'shows what is saved after a deletion of data, when it read “%s”',
    async (shown) => {
      if (shown === 'Before') await saveEndingAt(LAST, shown);
      await launchApp(SAVED);
      await screen.findByText(shown);
      await act(eraseEverything);
      await press('I understand');
      await screen.findByText('Save a workspace from any echo');
      await act(() => saveEndingAt(LAST, 'After'));
      expect(await screen.findByText('After')).toBeOnTheScreen();
    },
  );
});

describe('settling', () => {
  it('plays out on the horizon’s last candle and not before, with one request for a series', async () => {
    for (const ago of [19, 20, 200]) await saveEndingAt(LAST - ago, `${ago} ago`);
    const server = await launchApp(SAVED);
    await screen.findByText('Pending · 19 of 20 candles');
    for (const ago of [20, 200])
      expect(screen.getByText(`Played out ${formatMove(moveAfter(LAST - ago))}`)).toBeOnTheScreen();
    expect(candleRequests(server).filter(({ query }) => query.from && !query.to)).toHaveLength(1);
  });

  it('takes both closes from today’s series after a split, when opened', async () => {
    await saveEndingAt(300, 'Split');
    const [{ id }] = await stored();
    const server = serverWith((candles) =>
      candles.map(({ o, h, l, c, ...rest }) => ({ ...rest, o: o / 4, h: h / 4, l: l / 4, c: c / 4 })),
    );
    await launchApp({ server, tier: 'premium', at: `app/workspace?id=${id}` });
    await screen.findByText('What BTC really did next');
    expect((await stored())[0].realisedMovePct).toBeCloseTo(moveAfter(300), 9);
  });

  it('gives no outcome across a break, and finds one once the gap is filled', async () => {
    await saveEndingAt(300, 'Gap');
    const { endT } = windowTo(300);
    const server = serverWith((candles) => candles.filter(({ t }) => t <= endT || t > endT + 30 * DAY_MS));
    await launchApp({ ...SAVED, server });
    await screen.findByText('No outcome · a long gap in the prices');
    server.routes['GET /candles'] = createFakeServer().routes['GET /candles'];
    await press(/^Gap/);
    await screen.findByText('What BTC really did next');
    expect((await stored())[0].realisedMovePct).toBeCloseTo(moveAfter(300), 9);
  });

  it('gives no figure across a suspected split, even before the horizon has passed', async () => {
    await saveEndingAt(LAST - 10, 'Halved');
    const server = createFakeServer();
    const candles = server.routes['GET /candles'];
    server.routes['GET /candles'] = (request) => ({
      ...candles(request),
      splitTimes: [FAKE_CANDLES[LAST - 5].t],
    });
    await launchApp({ ...SAVED, server });
    await screen.findByText('No outcome · a suspected split');
    await press(/^Halved/);
    await screen.findByText(/^No figure for what BTC did next/);
    expect(screen.queryByText(/so far/)).toBeNull();
    expect((await stored())[0].followed).toHaveLength(4);
  });

  it('follows a corrected close, and keeps its move when the archive becomes shorter', async () => {
    await saveEndingAt(300, 'Corrected');
    const { t } = FAKE_CANDLES[320];
    for (const [change, move] of [
      [(candles) => candles, moveAfter(300)],
      [
        (candles) => candles.map((one) => (one.t === t ? { ...one, c: FAKE_CANDLES[300].c * 1.25 } : one)),
        25,
      ],
      [(candles) => candles.filter((one) => one.t < t), 25],
    ]) {
      queryCache.clear();
      const server = await launchApp({ ...SAVED, server: serverWith(change) });
      await waitFor(() =>
        expect([candleRequests(server).length > 0, queryCache.isFetching()]).toEqual([true, 0]),
      );
      await screen.findByText(`Played out ${formatMove(move)}`);
      screen.unmount();
    }
  });

  it('shows one outcome offline after an alert has settled it', async () => {
    await saveEndingAt(LAST - 5, 'Alerted');
    await launchApp(SAVED);
    await screen.findByText('Pending · 5 of 20 candles');
    await setOnline(false);
    const event = { window: windowTo(LAST - 5), realisedMovePct: 22.2 };
    await act(() => expect(settleFromEvent(event)).rejects.toMatchObject({ code: 'offline' }));
    await press(/^Alerted/);
    expect(await screen.findByTestId('realised')).toHaveTextContent(/really did next.*22\.2%/);
    expect(screen.queryByText(/so far/)).toBeNull();
  });

  it('says when it could not check, and tries again', async () => {
    await saveEndingAt(300, 'Limited');
    const server = Object.assign(createFakeServer(), { rateLimited: true });
    await launchApp({ ...SAVED, server });
    await screen.findByText('Pending · could not be checked');
    await press(/^Limited/);
    await screen.findByText('Too many requests');
    server.rateLimited = false;
    await press('Try again');
    expect(await screen.findByText('What BTC really did next')).toBeOnTheScreen();
  });

  it('takes the move of an outcome event for its own window alone', async () => {
    await saveEndingAt(LAST, 'Named');
    await saveEndingAt(LAST - 1, 'Other day');
    await saveEndingAt(LAST, 'Other symbol', 'stock:AAPL');
    await launchApp(SAVED);
    await screen.findByText('Pending · 1 of 20 candles');
    await act(() => settleFromEvent({ window: windowTo(LAST), realisedMovePct: -4.2 }));
    await screen.findByText(`Played out ${formatMove(-4.2)}`);
    expect((await stored()).filter(({ status }) => status === 'played_out')).toMatchObject([
      { name: 'Named' },
    ]);
  });

  it('neither undoes a rename nor brings back a deletion made while prices were on their way', async () => {
    await saveEndingAt(300, 'A');
    await saveEndingAt(300, 'B');
    const [renamed, deleted] = await stored();
    const server = await launchApp();
    const candles = server.routes['GET /candles'];
    server.routes['GET /candles'] = async (request) => {
      await changeWorkspaces([renamed.id], (workspace) => ({ ...workspace, name: 'Renamed' }));
      await deleteWorkspace(deleted.id);
      return candles(request);
    };
    await act(() => settleFromPrices(BTC, () => true));
    expect(await stored()).toMatchObject([{ name: 'Renamed', status: 'played_out' }]);
  });
});
