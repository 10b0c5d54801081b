import { setImmediate } from 'node:timers/promises';
import { unbrokenStretches, HORIZONS } from '@echoes/core';
import { countRises } from '../series/outcome';
import { gradeVolatility } from '../series/volatility';
import type { SeriesInput } from '../types';
import { Calendars } from './calendars';
import type { Columns, SeriesEntry, SharedIndex } from './types';

/** The longest that building holds the event loop, give or take one series. */
const TURN_MS = 4;

export async function buildIndex(inputs: readonly SeriesInput[]): Promise<SharedIndex> {
  const columns = sharedColumns(inputs.reduce((sum, { count }) => sum + count, 0));
  const calendars = new Calendars(columns.t);
  const entries: SeriesEntry[] = [];
  let pricesAt = 0;
  let turnEnds = performance.now() + TURN_MS;

  // Longest first, so that the shorter series find their calendar already stored.
  for (const input of inputs.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count)) {
    const { symbolId, kind, ticker, name, timeframe, count, pegged, catalogued } = input;
    const prices = await input.read();
    if (prices.c.length !== count) {
      throw new Error(`${symbolId} has ${prices.c.length} ${timeframe} candles where ${count} were listed.`);
    }
    for (const column of ['h', 'l', 'c'] as const) columns[column].set(prices[column], pricesAt);
    gradeVolatility(prices, columns.volatilityGrades.subarray(pricesAt, pricesAt + count));
    const stretches = unbrokenStretches(prices, timeframe);
    const rises = Object.fromEntries(
      HORIZONS.map((horizon) => [horizon, countRises(prices.c, stretches, horizon)]),
    ) as SeriesEntry['rises'];
    const timesAt = calendars.place(prices.t);
    const symbol = { symbolId, kind, ticker, name, pegged, catalogued };
    entries.push({ ...symbol, timeframe, count, timesAt, pricesAt, stretches, rises });
    pricesAt += count;

    if (performance.now() > turnEnds) {
      await setImmediate();
      turnEnds = performance.now() + TURN_MS;
    }
  }
  return { entries, columns };
}

/** Pages that are never written, as most of `t` is not, take no memory. */
function sharedColumns(count: number): Columns {
  const floats = (): Float64Array => new Float64Array(new SharedArrayBuffer(count * 8));
  const volatilityGrades = new Uint8Array(new SharedArrayBuffer(count));
  return { t: floats(), h: floats(), l: floats(), c: floats(), volatilityGrades };
}
