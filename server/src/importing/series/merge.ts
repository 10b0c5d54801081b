// Joins a file's candles to a stored series, provided that they are the same instrument.
import { countBefore, HOUR_MS, mean, quartiles, zScores, timeText } from '@echoes/core';
import { COLUMN_NAMES, makeColumns, sliceColumns, type CandleColumns } from '../../archive/columns';
import { counted } from '../../counted';
import { BadFile } from '../badFile';

const MIN_SHARED = 5;
/** Two vendors of one share agree at 0.99, while different companies reach 0.91. */
const MIN_CORRELATION = 0.97;
/** One corrected close among ten lowers the correlation to 0.86, but the other closes keep one ratio. */
const ONE_RATIO = { share: 0.8, tolerance: 0.001 };
/** A three-for-two split, give or take that day's move. */
const SPLIT_SIZED = 1.4;
/** Closer than this, two prices differ only by the rounding of their files. */
const SAME_PRICE = 1e-6;

interface Merged {
  candles: CandleColumns;
  /** What the series that ends earlier was multiplied by. */
  scale: number;
}

/** One column of both series, at each time that they share. */
interface Shared {
  times: Float64Array;
  earlier: Float64Array;
  later: Float64Array;
}

export function merge(stored: CandleColumns, incoming: CandleColumns): Merged {
  if (incoming.t.length === 0) return { candles: stored, scale: 1 };
  try {
    return lastTime(incoming) >= lastTime(stored) ? join(stored, incoming) : join(incoming, stored);
  } catch (error) {
    if (!(error instanceof BadFile)) throw error;
    const dropped = droppedTimes(stored, incoming).length;
    const loss = dropped > 0 ? `, and drop ${counted(dropped, 'candle')} that this file lacks` : '';
    throw new BadFile(`${error.message} --replace would overwrite the stored series${loss}.`);
  }
}

/** The times of `stored` that `incoming` lacks. */
export function droppedTimes(stored: CandleColumns, incoming: CandleColumns): Float64Array {
  return stored.t.filter((time) => incoming.t[countBefore(incoming.t, time)] !== time);
}

function join(earlier: CandleColumns, later: CandleColumns): Merged {
  const shared = sharedValues(earlier, later, 'c');
  // Each side's last candle was often still open when it was saved.
  const settled = shared.times.length - (shared.times.at(-1) === lastTime(earlier) ? 1 : 0);
  if (settled < MIN_SHARED) {
    checkJoin(earlier, later, shared);
    return { candles: union(earlier, later), scale: 1 };
  }
  checkSameInstrument(shared.earlier.subarray(0, settled), shared.later.subarray(0, settled));
  if (shared.times.length === earlier.t.length) return { candles: later, scale: 1 };
  const scale = ratioAtJoin(shared);
  if (Math.abs(scale - 1) < SAME_PRICE) return { candles: union(earlier, later), scale: 1 };
  // A source that adjusts its volumes for a split too moves them by the inverse ratio.
  const volumeRatio = ratioAtJoin(sharedValues(earlier, later, 'v'));
  const volumeScale = Math.abs(volumeRatio * scale - 1) <= ONE_RATIO.tolerance ? volumeRatio : 1;
  const factors = { t: 1, o: scale, h: scale, l: scale, c: scale, v: volumeScale };
  const rescaled = makeColumns((name) => earlier[name].map((value) => value * factors[name]));
  return { candles: union(rescaled, later), scale };
}

function lastTime({ t }: CandleColumns): number {
  return t[t.length - 1];
}

/** The median, so that one corrected close at the join rescales nothing. */
function ratioAtJoin({ earlier, later }: Shared): number {
  return quartiles(Array.from({ length: MIN_SHARED }, (_, i) => later[i] / earlier[i])).median;
}

function isSplitSized(ratio: number): boolean {
  return Math.max(ratio, 1 / ratio) >= SPLIT_SIZED;
}

function sharedValues(earlier: CandleColumns, later: CandleColumns, column: 'c' | 'v'): Shared {
  const [times, before, after] = [0, 1, 2].map(
    () => new Float64Array(Math.min(earlier.t.length, later.t.length)),
  );
  let count = 0;
  for (let i = 0, j = 0; i < earlier.t.length; i++) {
    while (later.t[j] < earlier.t[i]) j++;
    if (later.t[j] !== earlier.t[i]) continue;
    times[count] = earlier.t[i];
    before[count] = earlier[column][i];
    after[count++] = later[column][j];
  }
  return {
    times: times.subarray(0, count),
    earlier: before.subarray(0, count),
    later: after.subarray(0, count),
  };
}

function checkSameInstrument(before: Float64Array, after: Float64Array): void {
  const ratios = after.map((close, i) => close / before[i]);
  const isNear = (ratio: number, usual: number): boolean =>
    Math.abs(ratio / usual - 1) <= ONE_RATIO.tolerance;
  if (ratios.every((ratio) => isNear(ratio, ratios[0]))) return;
  const correlation = returnCorrelation(before, after);
  if (correlation >= MIN_CORRELATION) return;

  const usual = quartiles([...ratios]).median;
  if (ratios.filter((ratio) => isNear(ratio, usual)).length / ratios.length < ONE_RATIO.share) {
    throw new BadFile(
      `it looks like another instrument: over ${after.length} shared candles its returns correlate with the ` +
        `stored ones at ${(Math.floor(correlation * 100) / 100).toFixed(2)}, below ${MIN_CORRELATION}. ` +
        'Give it its own --ticker.',
    );
  }
  // The later series wins, so a split that only it leaves unadjusted would put a cliff into prices that had none.
  const parted = ratios.findLastIndex((ratio) => !isSplitSized(ratio / usual)) + 1;
  if (parted < ratios.length - 1 && !isSplitSized(before[parted] / before[parted - 1])) {
    throw new BadFile(
      'it differs from the stored prices by a split that the newer of them leave unadjusted. Use adjusted prices.',
    );
  }
}

/** 0 where either series is flat. */
function returnCorrelation(left: Float64Array, right: Float64Array): number {
  const [x, y] = [left, right].map((closes) => zScores(closes.slice(1).map((close, i) => close / closes[i])));
  return mean(x.map((z, i) => z * y[i]));
}

/** Too few shared candles to rescale by, so the prices must already meet. */
function checkJoin(earlier: CandleColumns, later: CandleColumns, shared: Shared): void {
  const check = (from: number, to: number, time: number): void => {
    if (!isSplitSized(to / from)) return;
    throw new BadFile(
      `where it meets the stored prices, on ${timeText(time, '1d')}, the close jumps from ${from} to ${to}, as after ` +
        `a split. Import a file that overlaps them by ${MIN_SHARED + 1} candles or more.`,
    );
  };
  if (shared.times.length > 0) return check(shared.earlier[0], shared.later[0], shared.times[0]);
  for (let i = 0, j = 0; i < earlier.t.length; i++) {
    while (later.t[j] < earlier.t[i]) j++;
    if (earlier.t[i + 1] < later.t[j]) continue;
    if (later.t[j] - earlier.t[i] < HOUR_MS) {
      throw new BadFile(
        `its hours begin at other minutes than the stored ones, on ${timeText(later.t[j], '1d')}. Keep to one source.`,
      );
    }
    check(earlier.c[i], later.c[j], later.t[j]);
  }
}

/** Every time of either series. On a shared one, `later` wins. */
function union(earlier: CandleColumns, later: CandleColumns): CandleColumns {
  const all = makeColumns(() => new Float64Array(earlier.t.length + later.t.length));
  let count = 0;
  const copy = (from: CandleColumns, start: number, end: number): void => {
    for (const name of COLUMN_NAMES) all[name].set(from[name].subarray(start, end), count);
    count += end - start;
  };
  for (let i = 0, j = 0; j < later.t.length;) {
    const [earlierStart, laterStart] = [i, j];
    while (earlier.t[i] < later.t[j]) i++;
    copy(earlier, earlierStart, i);
    for (; j < later.t.length && !(earlier.t[i] < later.t[j]); j++) if (earlier.t[i] === later.t[j]) i++;
    copy(later, laterStart, j);
  }
  return sliceColumns(all, 0, count);
}

/** Rescaling there and back moves a price in its last digits, which is no change. */
export function sameCandles(a: CandleColumns, b: CandleColumns): boolean {
  if (a === b) return true;
  if (a.t.length !== b.t.length) return false;
  return COLUMN_NAMES.every((name) => {
    const [left, right] = [a[name], b[name]];
    const slack = name === 't' ? 0 : 1e-12;
    for (let i = 0; i < left.length; i++) {
      if (left[i] === right[i] || Math.abs(left[i] - right[i]) <= slack * left[i]) continue;
      if (!Number.isNaN(left[i]) || !Number.isNaN(right[i])) return false;
    }
    return true;
  });
}
