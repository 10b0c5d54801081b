import { FLAG_FILTERS, outcomeStats } from '@echoes/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { t } from 'i18next';
import { filterNames, searchLink } from '@/src/features/matches';
import { createFakeServer, FAKE_CANDLES, fakeMatches } from '../../testing/fake-server';
import { launchApp, press } from './support/app';

const WINDOW = {
  symbolId: 'crypto:BTC',
  timeframe: '1d',
  startT: FAKE_CANDLES[560].t,
  endT: FAKE_CANDLES[599].t,
  length: 40,
  horizon: 20,
};
const YEARS = { fromT: Date.parse('1998-01-01'), toT: Date.parse('2002-12-31T23:59:59.999Z') };
const NOTHING = { matches: [], stats: null, range: null };

/** Opens Matches by its link. `alter` changes the fake server's answer. */
function openMatches(params = {}, alter = () => ({})) {
  const server = createFakeServer();
  const search = server.routes['POST /match'];
  server.routes['POST /match'] = async (request) => {
    const answer = search(request);
    return { ...answer, ...(await alter(answer, request.body.filters)) };
  };
  const link = searchLink({ ...WINDOW, ...params });
  return launchApp({ server, at: link.slice(link.indexOf('app/')) });
}

const ranksShown = () =>
  screen.getAllByRole('button', { name: / similar/ }).map(({ props }) => parseInt(props.accessibilityLabel));
const filtersSent = (server) =>
  server.requests.filter(({ path }) => path === '/match').map(({ body }) => body.filters);
const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const stored = async () => JSON.parse(await AsyncStorage.getItem('echoes.search'))?.state;

describe('the summary', () => {
  it.each([
    [55, '55% rose (11 of 20). Normal is 57%: no different.'],
    [85, '85% rose (17 of 20). Normal is 57%: more than normal.'],
    [25, '25% rose (5 of 20). Normal is 57%: fewer than normal.'],
  ])('follows a skeleton, with the verdict on %d%% of rises', async (upPct, verdict) => {
    let answer;
    await openMatches({}, () => new Promise((resolve) => (answer = resolve)));
    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
    await act(async () => answer({ stats: { ...outcomeStats(fakeMatches(40, 20, 20)), upPct } }));
    expect(await screen.findByText(verdict)).toBeOnTheScreen();
  });

  it('gives the range, the frequency and what was searched', async () => {
    await openMatches({}, () => ({ range: { p10: -30, p25: -12, median: 2, p75: 28, p90: 50 } }));
    expect(await screen.findByText('−12.0% to +28.0%')).toBeOnTheScreen();
    expect(screen.getByText(/About 1 chart in 340 looks like this/)).toBeOnTheScreen();
    expect(screen.getByText(/Searched 2 symbols · 1,200 candles · 2023–2024/)).toBeOnTheScreen();
  });

  it.each([
    ['a steady fall', (i) => 100 - i, 1],
    ['a V', (i) => 100 + Math.abs(i - 20), 0],
  ])('says whether %s is mostly a trend', async (_, closeAt, notes) => {
    const path = Array.from({ length: 40 }, (_, i) => closeAt(i));
    await openMatches({}, ({ source }) => ({ source: { ...source, path } }));
    await screen.findByText('8 echoes');
    expect(screen.queryAllByText(/mostly a trend/)).toHaveLength(notes);
  });
});

describe('the list', () => {
  it('ranks its rows, and marks those far calmer or wilder than the window', async () => {
    const scales = [6.7, 0.3, 1.9, 0.6];
    await openMatches({}, ({ matches }) => ({
      matches: scales.map((scale, i) => ({ ...matches[i], scale })),
    }));
    await screen.findByLabelText(/^1\. AAPL, 2 Mar – 10 Apr 2023, 97\.0% similar, then [+−].*, 7× calmer/);
    await screen.findByLabelText(/^4\. /);
    expect(screen.getByLabelText(/^2\. .*3× wilder/)).toBeOnTheScreen();
    expect(screen.getAllByText(/calmer|wilder/)).toHaveLength(2);
    expect(ranksShown()).toEqual([1, 2, 3, 4]);
  });

  it('holds all 50, and marks where the statistics stop', async () => {
    await openMatches({}, ({ matches }) => ({
      matches: Array.from({ length: 50 }, (_, i) => ({ ...matches[i % 8], id: `${i}` })),
    }));
    await screen.findByLabelText(/^50\. /);
    expect(ranksShown()).toHaveLength(50);
    expect(screen.getByText('The statistics count only the 20 above')).toBeOnTheScreen();
  });

  it('sorts by date without searching again, remembers that, and Echo follows the order', async () => {
    const server = await openMatches();
    await press('Date', 'radio');
    await screen.findByLabelText(/^1\. /);
    expect(ranksShown()).toEqual([6, 3, 8, 5, 2, 7, 4, 1]);
    expect((await stored()).sort).toBe('date');
    await press(/^3\. /);
    await screen.findByRole('heading', { name: 'Echo 2 of 8' });
    expect(filtersSent(server)).toHaveLength(1);
  });
});

describe('filters', () => {
  const ALL = {
    symbolIds: ['stock:AAPL', 'crypto:BTC'],
    ...YEARS,
    ...Object.fromEntries(FLAG_FILTERS.map((flag) => [flag, true])),
  };

  it('are set in one sheet, searched once, remembered, and removed one by one', async () => {
    const server = await openMatches();
    await press('Filters');
    await press('Coins', 'radio');
    for (const name of ['Apple', 'Bitcoin']) {
      await type('Search by ticker or name', name);
      await press(new RegExp(`^${name}$`));
    }
    await type('From year', '1998');
    await type('To year', '2002');
    for (const flag of FLAG_FILTERS)
      await press(new RegExp(`^${t(`matches.filters.${flag}.name`)}`), 'checkbox');
    await press('Show echoes');
    await screen.findByText('8 echoes');
    expect(filtersSent(server)).toEqual([{}, ALL]);
    expect((await stored()).filters).toEqual(ALL);

    await press('Remove AAPL');
    expect(filtersSent(server).at(-1)).toEqual({ ...ALL, symbolIds: ['crypto:BTC'] });
    await press('Remove BTC');
    await press('Remove 1998–2002');
    expect(Object.keys(filtersSent(server).at(-1))).toEqual(FLAG_FILTERS);
    await press('Clear all');
    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
    expect((await stored()).filters).toEqual({});
  });

  it('all travel in a link, which changes nothing that was remembered', async () => {
    const server = await openMatches({ ...ALL, scope: 'stock', sort: 'date' });
    await screen.findByText('8 echoes');
    expect(filtersSent(server)).toEqual([{ ...ALL, scope: 'stock' }]);
    expect(screen.getByRole('radio', { name: 'Date' })).toBeChecked();
    expect((await stored())?.filters ?? {}).toEqual({});
  });

  it("keep a link's exact dates while their years are left alone", async () => {
    const fromT = Date.parse('2020-03-23');
    const server = await openMatches({ fromT });
    await screen.findByText('Since 23 Mar 2020');
    await press(/^Filters/);
    await press('BTC only', 'radio');
    await press('Show echoes');
    expect(filtersSent(server).at(-1)).toEqual({ scope: 'symbol', fromT });
  });

  it.each([
    ['98', '', 'Type a year, such as 1998.'],
    ['', 'soon', 'Type a year, such as 1998.'],
    ['abcd', '2002', 'Type a year, such as 1998.'],
    ['2002', '1998', 'This is before the first year.'],
  ])('refuse the years "%s" to "%s"', async (from, to, error) => {
    const server = await openMatches();
    await press('Filters');
    await type('From year', from);
    await type('To year', to);
    await press('Show echoes');
    expect(screen.getByRole('alert')).toHaveTextContent(error);
    expect(filtersSent(server)).toEqual([{}]);
  });

  it.each([
    [{ scope: 'all', earlierOnly: false }, []],
    [{ toT: YEARS.toT }, ['Up to 2002']],
    [{ fromT: 0 }, ['Since 1970']],
    [{ fromT: Date.parse('2002-01-01'), toT: YEARS.toT }, ['2002']],
    [{ symbolIds: [...'ABCDE'].map((ticker) => `stock:${ticker}`) }, ['5 symbols']],
  ])('of %j are named %j', (filters, names) => {
    expect(filterNames(filters, 'BTC')).toEqual(names);
  });
});

describe('with no echoes', () => {
  it.each([
    ['No close echoes', {}],
    ['No prices lie within these filters', { symbols: 0, candles: 0, firstT: null, lastT: null }],
  ])('says "%s" and offers to clear the filters', async (title, searched) => {
    await openMatches(
      { scope: 'crypto' },
      (answer, { scope }) => scope && { ...NOTHING, searched: { ...answer.searched, ...searched } },
    );
    expect(await screen.findByText(title)).toBeOnTheScreen();
    await press('Clear filters');
    expect(await screen.findByText('8 echoes')).toBeOnTheScreen();
  });

  it('suggests another window', async () => {
    await openMatches({}, () => NOTHING);
    expect(await screen.findByText(/Try a different window/)).toBeOnTheScreen();
    await press('Change the window');
    expect(await screen.findByRole('button', { name: 'Find echoes' })).toBeOnTheScreen();
  });
});
