import type { Candle } from '@echoes/core';
import { priceToY, type PriceScale } from './scale';

/** Typed arrays cross to the UI thread in one copy. NaN marks a missing volume, or a candle not loaded. */
export type CandleColumns = Record<keyof Candle, Float64Array>;

export function emptyColumns(count: number): CandleColumns {
  const column = (): Float64Array => new Float64Array(count).fill(NaN);
  return { t: column(), o: column(), h: column(), l: column(), c: column(), v: column() };
}

export function writeCandles(columns: CandleColumns, candles: readonly Candle[], at = 0): CandleColumns {
  candles.forEach(({ t, o, h, l, c, v }, i) => {
    columns.t[at + i] = t;
    columns.o[at + i] = o;
    columns.h[at + i] = h;
    columns.l[at + i] = l;
    columns.c[at + i] = c;
    columns.v[at + i] = v ?? NaN;
  });
  return columns;
}

/** Candles `from`..`to`, both included. Candle `i` is centred on `origin + (i + 0.5) * barSpacing`. */
export interface CandleRow {
  from: number;
  to: number;
  origin: number;
  barSpacing: number;
  /** Paths hold whole numbers, this many to the point. Draw them scaled by `1 / density`. */
  density: number;
}

/** Two paths to fill, however many candles there are. */
export interface CandlePaths {
  rising: string;
  falling: string;
}

/** Bodies overhang their wicks equally on both sides, and keep a gap while there is room for one. */
function markWidths({ barSpacing, density }: CandleRow): { wick: number; overhang: number } {
  'worklet';
  const wick = Math.max(1, Math.min(Math.floor(density), Math.round(0.6 * barSpacing * density)));
  return { wick, overhang: Math.max(0, Math.floor((barSpacing * density * 0.8 - wick) / 2)) };
}

/** A candle that closes on its open, as all do in a file without opens, is judged by the close before. */
function isRising(opens: Float64Array, closes: Float64Array, index: number): boolean {
  'worklet';
  const close = closes[index];
  return !(close < (close === opens[index] ? closes[index - 1] : opens[index]));
}

/** A fill closes each outline by itself. */
function box(x: number, y: number, width: number, height: number): string {
  'worklet';
  return `M${x} ${y}h${width}v${Math.max(1, height)}h-${width}`;
}

export function candlePaths({ o, h, l, c }: CandleColumns, row: CandleRow, scale: PriceScale): CandlePaths {
  'worklet';
  const { from, to, origin, barSpacing, density } = row;
  const { wick, overhang } = markWidths(row);
  const yOf = (price: number): number => Math.round(priceToY(scale, price) * density);
  let rising = '';
  let falling = '';
  for (let i = from; i <= to; i++) {
    if (Number.isNaN(c[i])) continue;
    const x = Math.round((origin + (i + 0.5) * barSpacing) * density - wick / 2);
    const high = yOf(h[i]);
    let mark = box(x, high, wick, yOf(l[i]) - high);
    if (overhang > 0) {
      const top = yOf(Math.max(o[i], c[i]));
      mark += box(x - overhang, top, wick + 2 * overhang, Math.max(wick, yOf(Math.min(o[i], c[i])) - top));
    }
    if (isRising(o, c, i)) rising += mark;
    else falling += mark;
  }
  return { rising, falling };
}

export const VOLUME_OPACITY = 0.35;

/** Bars that stand on `floor`, and reach `height` at the volume `peak`. */
export function volumePaths(
  { o, c, v }: CandleColumns,
  row: CandleRow,
  { floor, height, peak }: { floor: number; height: number; peak: number },
): CandlePaths {
  'worklet';
  const { from, to, origin, barSpacing, density } = row;
  const { wick, overhang } = markWidths(row);
  const base = Math.round(floor * density);
  let rising = '';
  let falling = '';
  for (let i = from; i <= to; i++) {
    if (!(v[i] > 0)) continue;
    const x = Math.round((origin + (i + 0.5) * barSpacing) * density - wick / 2) - overhang;
    const tall = Math.ceil(Math.min(1, v[i] / peak) * height * density);
    const bar = box(x, base - tall, wick + 2 * overhang, tall);
    if (isRising(o, c, i)) rising += bar;
    else falling += bar;
  }
  return { rising, falling };
}
