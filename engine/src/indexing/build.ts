import { HORIZONS, unbrokenStretches, type Timeframe } from '@echoes/core';
import { countRises } from '../series/rises';
import { gradeVolatility } from '../series/volatility';
import type { SeriesInput } from '../types';
import { cutIntoBlocks } from './blocks';
import { Calendars } from './calendars';
import { writeSketches, type SeriesBlock } from './sketches';
import { inTurns } from './turns';
import type { Columns, SeriesEntry, SharedIndex } from './types';

/** `lanes` is how many searches may run at once. */
export async function buildIndex(inputs: readonly SeriesInput[], lanes: number): Promise<SharedIndex> {
  const columns = sharedColumns(inputs.reduce((sum, { count }) => sum + count, 0));
  const calendars = new Calendars(columns.t);
  const entries: SeriesEntry[] = [];
  const blocks: Record<Timeframe, SeriesBlock[]> = { '1h': [], '4h': [], '1d': [], '1w': [] };
  let pricesAt = 0;

  // Longest first, so that the shorter series find their calendar already stored.
  const longestFirst = inputs.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count);
  for await (const input of inTurns(longestFirst)) {
    const { symbolId, kind, ticker, name, timeframe, count, pegged, catalogued } = input;
    const prices = await input.read();
    if (prices.c.length !== count) {
      throw new Error(`${symbolId} has ${prices.c.length} ${timeframe} candles where ${count} were listed.`);
    }
    for (const column of ['h', 'l', 'c'] as const) columns[column].set(prices[column], pricesAt);
    gradeVolatility(prices, columns.volatilityGrades.subarray(pricesAt, pricesAt + count));

    const closes = columns.c.subarray(pricesAt, pricesAt + count);
    const timesAt = calendars.place(prices.t);
    const stretches = unbrokenStretches(prices, timeframe);
    for (const block of pegged ? [] : stretches.flatMap((stretch) => cutIntoBlocks(closes, stretch))) {
      blocks[timeframe].push({ block, series: entries.length, timesAt, closes });
    }
    const rises = Object.fromEntries(
      HORIZONS.map((horizon) => [horizon, countRises(closes, stretches, horizon)]),
    ) as SeriesEntry['rises'];
    const tail = stretches.at(-1);
    const unbrokenTail = tail?.to === count ? count - tail.from : 1;
    entries.push({
      symbolId,
      kind,
      ticker,
      name,
      timeframe,
      count,
      pegged,
      catalogued,
      timesAt,
      pricesAt,
      unbrokenTail,
      rises,
    });
    pricesAt += count;
  }
  return { entries, columns, sketches: await writeSketches(blocks, entries.length, lanes) };
}

/** Pages that are never written, as most of `t` is not, take no memory. */
function sharedColumns(count: number): Columns {
  const floats = (): Float64Array => new Float64Array(new SharedArrayBuffer(count * 8));
  const volatilityGrades = new Uint8Array(new SharedArrayBuffer(count));
  return { t: floats(), h: floats(), l: floats(), c: floats(), volatilityGrades };
}
