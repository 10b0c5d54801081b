// Checking over a real database, with a stub in place of the search.
import { randomUUID } from 'node:crypto';
import { alertBodySchema, alertEventSchema, DAY_MS, outcomeStats, Refusal } from '@echoes/core';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { CheckLoop } from '../../src/alerts/checkLoop';
import { AlertChecker } from '../../src/alerts/checker';
import { watchFrom } from '../../src/alerts/prices';
import { DeviceStore } from '../../src/alerts/store';
import { Database } from '../../src/db/database';
import { devices } from '../../src/db/schema';
import { Market } from '../../src/market/market';
import { dayT, eventually, freshSettings, locationOf, RISE, windowEnding } from './support';

const OTHER = { symbolId: 'crypto:OTHER', timeframe: '1d' } as const;

function echoes(risen: number, similarity: number) {
  const matches = Array.from({ length: 20 }, (_, i) => ({
    similarity,
    forwardReturnPct: i < risen ? 2 : -2,
  }));
  return { matches, stats: outcomeStats(matches), baseline: { upPct: 57 } };
}

const match = vi.fn();
const warn = vi.fn();
let database: Database;
let market: Market;
let checker: AlertChecker;
let device: DeviceStore;
let latest: string;

/** Publishes prices whose close on day d is `scale` × (100 + d). */
function publish(
  lastDay: number,
  { ids = [RISE.symbolId, OTHER.symbolId] as string[], scale = 1, step = 1 } = {},
) {
  const days = Array.from({ length: lastDay / step + 1 }, (_, i) => i * step);
  const t = Float64Array.from(days, dayT);
  const c = Float64Array.from(days, (day) => scale * (100 + day));
  const coverage = { '1d': { firstT: t[0], lastT: t.at(-1), count: t.length } };
  latest = randomUUID();
  const archive = {
    generation: latest,
    origin: { manifest: { listings: [] } },
    symbols: ids.map((id) => ({ id, kind: 'crypto', ticker: id, name: id, rank: null, coverage })),
    readSeries: async () => ({ t, o: c, h: c, l: c, c, v: c, splitTimes: [] }),
  };
  const search = async ({ symbolId }) => {
    const window = windowEnding(lastDay, { symbolId, horizon: 20 });
    return { ...(await match(window)), window };
  };
  return { archive, engine: { match: search, threads: 1, close: async () => {} } } as never;
}

const checkerOver = (prices: Market) =>
  new AlertChecker(database, prices, async ({ generation }) => generation === latest);

async function checkAll(by = checker) {
  for (const group of await by.dueGroups()) await by.check(group);
}

async function advance(...prices: Parameters<typeof publish>) {
  await market.switchTo(publish(...prices));
  await checkAll();
}

async function save(change = {}, id: string = randomUUID(), store = device) {
  const sent = alertBodySchema.parse({
    type: 'projection',
    ...RISE,
    direction: 'bullish',
    minStrength: 75,
    ...change,
  });
  const start = await watchFrom(market, sent);
  return (await store.save(id, sent, () => start)).id;
}

const passTime = (ms: number) => vi.setSystemTime(Date.now() + ms);

beforeAll(async () => {
  database = new Database(locationOf(await freshSettings()), warn);
  await database.execute('select');
});
afterAll(() => database.close());

beforeEach(async () => {
  await database.use((tables) => tables.delete(devices));
  match.mockReset().mockResolvedValue(echoes(14, 80));
  warn.mockReset();
  market = new Market(publish(200));
  checker = checkerOver(market);
  device = new DeviceStore(database, randomUUID());
});
afterEach(() => vi.useRealTimers());

describe('a projection alert', () => {
  it('fires at 70% up and strength 80, then not again until 24 hours have passed', async () => {
    vi.setSystemTime(Date.now());
    const id = await save();
    await advance(201);
    const [event] = await device.events();
    expect(alertEventSchema.parse(event)).toMatchObject({
      type: 'projection',
      direction: 'bullish',
      strength: 80,
      stats: { upPct: 70, count: 20 },
      baseline: { upPct: 57 },
      window: windowEnding(201, { horizon: 20 }),
      alert: { id, active: true, state: 'triggered', lastFiredAt: event.firedAt },
    });

    passTime(DAY_MS - 1);
    await advance(202);
    expect(await device.events()).toEqual([event]);

    passTime(1);
    await checkAll();
    expect(await device.alerts()).toMatchObject([{ state: 'watching', active: true }]);
    expect(await device.events()).toEqual([event]);
    await advance(203);
    expect((await device.events()).map(({ window }) => window.endT)).toEqual([dayT(201), dayT(203)]);
  });

  it('shares one background search of the newest candle with every alert on its series', async () => {
    const crowd = [device, new DeviceStore(database, randomUUID())];
    for (const store of crowd) for (let i = 0; i < 130; i++) await save({}, randomUUID(), store);
    const silent = [{ direction: 'bearish' }, { minStrength: 81 }, { active: false }];
    for (const change of silent) await save(change);
    const queued = vi.spyOn(market, 'match');
    await advance(205);
    expect(queued.mock.calls).toMatchObject([[{ ...RISE, length: 40, horizon: 20 }, { background: true }]]);
    for (const store of crowd) expect(await store.events()).toHaveLength(130);
    expect(await checker.dueGroups()).toEqual([]);
  });

  it('waits for a candle that closes after it was made or switched on', async () => {
    await save();
    const paused = await save({ ...OTHER, active: false });
    await checkAll();
    expect(match).not.toHaveBeenCalled();
    await market.switchTo(publish(201));
    await save(OTHER, paused);
    await checkAll();
    expect(await device.events()).toMatchObject([{ window: RISE }]);
  });

  it('is still checked when it is sent again between a candle and its check', async () => {
    const id = await save();
    await market.switchTo(publish(201));
    await save({}, id);
    await checkAll();
    expect(await device.events()).toHaveLength(1);
  });

  it('is not checked again on a corrected candle', async () => {
    await save();
    match.mockResolvedValueOnce(echoes(10, 80));
    await advance(201);
    await advance(201, { scale: 2 });
    expect(match).toHaveBeenCalledOnce();
    expect(await device.events()).toEqual([]);
  });

  it('goes on from the end of a shorter series that replaces its own', async () => {
    await save();
    await advance(150);
    expect(await device.events()).toEqual([]);
    await advance(151);
    expect(await device.events()).toMatchObject([{ window: { endT: dayT(151) } }]);
  });

  it('passes over a window that cannot be searched', async () => {
    await save();
    match.mockRejectedValue(new Refusal('flat_window', 'Flat.'));
    await advance(201);
    expect(await checker.dueGroups()).toEqual([]);
    expect(await device.events()).toEqual([]);
  });
});

describe('an outcome alert', () => {
  const outcome = { type: 'outcome', window: windowEnding(200), workspaceId: 'w1' };

  it('fires once its horizon is in, with both closes from today’s series, and never again', async () => {
    const id = await save(outcome);
    await advance(209);
    expect(await device.events()).toEqual([]);
    await advance(215, { scale: 0.25 });
    const [event] = await device.events();
    expect(alertEventSchema.parse(event)).toMatchObject({
      type: 'outcome',
      window: outcome.window,
      realisedMovePct: expect.closeTo((10 / 300) * 100, 9),
      alert: { workspaceId: 'w1', state: 'triggered', active: false },
    });

    await device.acknowledge(event.id);
    await save({ ...outcome, active: true, state: 'watching', lastFiredAt: null }, id);
    await advance(216);
    expect(await device.alerts()).toEqual([event.alert]);
    expect(await device.events()).toEqual([]);
    expect(match).not.toHaveBeenCalled();
  });

  it('outwaits a shorter series, and fires without a move if a break lies in its horizon', async () => {
    await save(outcome);
    await advance(150);
    await advance(400, { step: 20 });
    expect(await device.events()).toMatchObject([
      { realisedMovePct: null, outcomeBreak: { kind: 'gap' }, alert: { state: 'triggered' } },
    ]);
  });

  it('is expired for as long as its last candle is not in the series', async () => {
    await save({ ...outcome, window: windowEnding(199) });
    await advance(240, { step: 2 });
    expect(await device.alerts()).toMatchObject([{ state: 'expired', active: false }]);
    expect(await checker.dueGroups()).toEqual([]);
    await advance(241);
    expect(await device.events()).toHaveLength(1);
  });

  it('keeps its event’s id if it fires on a server that had lost it', async () => {
    const id = await save(outcome);
    await advance(210);
    const [first] = await device.events();
    await device.erase();
    await save(outcome, id);
    await checkAll();
    expect(await device.events()).toMatchObject([{ id: first.id }]);
  });
});

it('leaves a paused alert alone until its series is removed, and then expires it', async () => {
  await save({ active: false });
  await market.switchTo(publish(201));
  expect(await checker.dueGroups()).toEqual([]);
  await save();
  await advance(202, { ids: [OTHER.symbolId] });
  expect(await device.alerts()).toMatchObject([{ state: 'expired' }, { state: 'expired' }]);
  expect(await checker.dueGroups()).toEqual([]);
});

describe('a series that returns', () => {
  it('fires nothing on the candle already checked, and both types on those it has gained', async () => {
    await save();
    await save({ type: 'outcome', window: windowEnding(195) });
    for (const [lastDay, events] of [
      [200, 0],
      [205, 2],
    ]) {
      await advance(200, { ids: [OTHER.symbolId] });
      expect(await device.alerts()).toMatchObject([{ state: 'expired' }, { state: 'expired' }]);
      await advance(lastDay);
      expect(await device.events()).toHaveLength(events);
      expect(await checker.dueGroups()).toEqual([]);
    }
  });

  it('leaves a paused outcome alert to fire when it is switched on', async () => {
    const outcome = { type: 'outcome', window: windowEnding(195) };
    const id = await save({ ...outcome, active: false });
    await advance(200, { ids: [OTHER.symbolId] });
    await advance(205);
    expect(await device.events()).toEqual([]);
    await save(outcome, id);
    await checkAll();
    expect(await device.events()).toHaveLength(1);
  });
});

describe('alerts sent to a server that had lost them', () => {
  it('keep their 24 hours, and stay triggered', async () => {
    await save();
    await save({ type: 'outcome', window: windowEnding(191) });
    await advance(201);
    const known = await device.alerts();
    expect(await device.events()).toHaveLength(2);
    await device.erase();
    for (const alert of known) await save(alert, alert.id);
    await advance(202);
    expect(await device.alerts()).toEqual(known);
    expect(await device.events()).toEqual([]);
  });
});

describe('several checkers', () => {
  it('record each event once when they check one group together', async () => {
    for (let i = 0; i < 20; i++) await save();
    await market.switchTo(publish(201));
    const [group] = await checker.dueGroups();
    await Promise.all([checker, checkerOver(market), checkerOver(market)].map((by) => by.check(group)));
    const events = await device.events();
    expect(new Set(events.map(({ alert }) => alert.id)).size).toBe(20);
    expect(events).toHaveLength(20);

    for (const { id } of events) await device.acknowledge(id);
    passTime(2 * DAY_MS);
    await checker.check(group);
    expect(await device.events()).toEqual([]);
  });

  it('neither fire nor expire anything on prices that an import has replaced', async () => {
    await save();
    const behind = checkerOver(new Market(publish(201, { ids: [RISE.symbolId] })));
    await market.switchTo(publish(202));
    await save(OTHER);
    expect(await behind.dueGroups()).toHaveLength(2);
    await checkAll(behind);
    expect(await device.alerts()).toMatchObject([{ state: 'watching' }, { state: 'watching' }]);
    await checkAll();
    expect(await device.events()).toMatchObject([{ window: { endT: dayT(202) } }]);
  });

  it('leave no event of a device that is erased during the search', async () => {
    await save();
    match.mockImplementation(async () => {
      await device.erase();
      return echoes(14, 80);
    });
    await advance(201);
    expect(match).toHaveBeenCalledOnce();
    expect(await device.events()).toEqual([]);
  });
});

describe('the loop', () => {
  it.each([
    ['a busy engine, in silence', new Refusal('busy', 'Busy.'), 0],
    ['a crashed search, with one warning', new Error('Crashed.'), 1],
  ])('tries again after %s', async (_, failure, warnings) => {
    await save();
    await save(OTHER);
    await market.switchTo(publish(201));
    match.mockRejectedValueOnce(failure).mockRejectedValueOnce(failure);
    const loop = new CheckLoop(checker, warn);
    await eventually(async () => expect(await device.events()).toHaveLength(2));
    await loop.stop();
    expect(warn).toHaveBeenCalledTimes(warnings);
  });
});
