import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { DAY_MS, type Candle } from '@echoes/core';
import { scratchFolder } from '../../../testing/product';
import { catalogueWith } from '../../src/archive/catalogue';
import { makeColumns, toCandles } from '../../src/archive/columns';
import { BadFile } from '../../src/importing/badFile';
import type { ImportOptions } from '../../src/importing/options';
import { readTables } from '../../src/importing/formats/tables';
import { readPrices } from '../../src/importing/readPrices';
import { SymbolNamer } from '../../src/importing/symbolNames';

const catalogue = catalogueWith({});

export function namerWith(options: ImportOptions = {}) {
  return new SymbolNamer(catalogue, options);
}

type ReadOptions = ImportOptions & { stem?: string; now?: number };

export function read(
  content: Parameters<typeof readPrices>[0],
  { stem = 'TEST', now = Date.now(), ...options }: ReadOptions = {},
) {
  const { series, tally } = readPrices(
    content,
    { stem, folders: [] },
    { options, namer: namerWith(options), now },
  );
  return {
    series,
    tally,
    candles: series[0] ? toCandles(series[0].candles) : [],
    timeframe: series[0]?.timeframe,
  };
}

/** Reads a file of any format. What is not text or bytes is written as JSON. */
export async function readAny(content: unknown, options: ReadOptions = {}) {
  const isFile = typeof content === 'string' || content instanceof Uint8Array;
  return read(
    await readTables(Buffer.from(isFile ? content : JSON.stringify(content)), options.decimal),
    options,
  );
}

/** A walk that trades from Monday to Friday. */
export function weekdayWalk(count: number, start = at('2024-01-15'), seed = 1): Candle[] {
  return walk(2 * count + 2, { start, seed })
    .filter(({ t }) => new Date(t).getUTCDay() % 6 !== 0)
    .slice(0, count);
}

/** What `reading` gives, or the message of a refusal. Any other error fails the test. */
export function refusalOr<Read>(reading: () => Read): Read | string {
  try {
    return reading();
  } catch (error) {
    if (error instanceof BadFile) return error.message;
    throw error;
  }
}

export const seeded = (numRuns: number) => ({ seed: 20_240_312, numRuns });

export function at(time: string) {
  return Date.parse(time.length > 10 ? `${time}Z` : time);
}

export function columnsOf(candles: Candle[]) {
  return makeColumns((name) => Float64Array.from(candles, (candle) => candle[name] ?? NaN));
}

/** A seeded random walk. */
export function walk(count: number, { seed = 1, start = at('2020-01-01'), step = DAY_MS } = {}): Candle[] {
  let close = 100;
  return Array.from({ length: count }, (_, i) => {
    const o = close;
    seed = (seed * 48271) % 2147483647;
    close = Math.round(o * (98 + (4 * seed) / 2147483647)) / 100;
    return {
      t: start + i * step,
      o,
      h: Math.max(o, close) + 1,
      l: Math.min(o, close) - 1,
      c: close,
      v: 10 + i,
    };
  });
}

export function scaled(candles: Candle[], factor: number): Candle[] {
  return candles.map(({ t, o, h, l, c, v }) => ({
    t,
    o: o * factor,
    h: h * factor,
    l: l * factor,
    c: c * factor,
    v,
  }));
}

export function csvOf(candles: Candle[]) {
  const rows = candles.map(({ t, o, h, l, c, v }) => [new Date(t).toISOString(), o, h, l, c, v].join());
  return ['time,open,high,low,close,volume', ...rows, ''].join('\n');
}

export function folderWith(files: Record<string, string | Uint8Array>) {
  const folder = scratchFolder();
  for (const [name, contents] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), contents);
  }
  return folder;
}
