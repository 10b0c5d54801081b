// The symbols and dates that a search covers, and what can be counted over them without scoring anything.
import {
  SHAPE_SPANS,
  TREND_CANDLES,
  type Baseline,
  type Horizon,
  type IndexRange,
  type Searched,
  type SymbolKind,
  type Timeframe,
} from '@echoes/core';
import { countRises } from '../indexing/flags';
import type { OpenIndex, Series } from '../indexing/types';
import { candlesBefore } from './span';

/** A candidate's own candles lie from `from` up to `to`, and its horizon's before `horizonTo`. */
export interface SeriesSlice extends IndexRange {
  series: Series;
  horizonTo: number;
}

/** All three times are included. */
interface Dates {
  fromT?: number;
  toT?: number;
  horizonToT?: number;
}

interface Coverage extends Dates {
  timeframe: Timeframe;
  kind?: SymbolKind;
  symbolIds?: string[];
}

const lastSelections = new WeakMap<OpenIndex, { key: string; selection: Selection }>();

/** Most searches cover what the one before did, and a pass over thousands of series takes a millisecond. */
export function select(index: OpenIndex, coverage: Coverage): Selection {
  const key = JSON.stringify(coverage);
  const last = lastSelections.get(index);
  if (last?.key === key) return last.selection;
  const { timeframe, kind, symbolIds } = coverage;
  const bySymbol = index.byTimeframe[timeframe];
  const named = symbolIds
    ? [...new Set(symbolIds)].flatMap((id) => bySymbol.get(id) ?? [])
    : [...bySymbol.values()];
  const selection = new Selection(
    index,
    named.filter((one) => !one.pegged && (!kind || one.kind === kind)),
    coverage,
  );
  lastSelections.set(index, { key, selection });
  return selection;
}

/** The starts that may be candidates: as the kernel takes them, and how many of them have no break ahead. */
interface Starts {
  ranges: Int32Array;
  count: number;
}

export class Selection {
  readonly slices: readonly SeriesSlice[];
  readonly extent: Omit<Searched, 'ms'>;
  private readonly baselines: Partial<Record<Horizon, Baseline>> = {};
  private readonly starts = new Map<string, Starts>();

  constructor(
    private readonly index: OpenIndex,
    series: readonly Series[],
    dates?: Dates,
  ) {
    this.slices = sliceByDates(series, dates);
    this.extent = extentOf(this.slices);
  }

  baseline(horizon: Horizon): Baseline {
    return (this.baselines[horizon] ??= baselineOf(this.slices, horizon));
  }

  searchedSince(startedAt: number): Searched {
    return { ...this.extent, ms: performance.now() - startedAt };
  }

  startsOf(length: number, horizon: Horizon): Starts {
    const key = `${length} ${horizon}`;
    if (!this.starts.has(key)) {
      if (this.starts.size > SHAPE_SPANS.length) this.starts.clear();
      let count = 0;
      const ranges = this.rangesBy((slice) => {
        const starts = startsIn(slice, length, horizon);
        count += countUnbroken(slice.series, starts, length + horizon);
        return starts;
      });
      this.starts.set(key, { ranges, count });
    }
    return this.starts.get(key)!;
  }

  /** A range of starts for each series of the index, as the kernel takes them. */
  rangesBy(rangeOf: (slice: SeriesSlice, i: number) => IndexRange | undefined): Int32Array {
    const ranges = new Int32Array(2 * this.index.series.length);
    this.slices.forEach((slice, i) => {
      const range = rangeOf(slice, i);
      if (range === undefined) return;
      ranges[2 * slice.series.number] = range.from;
      ranges[2 * slice.series.number + 1] = range.to;
    });
    return ranges;
  }
}

/** Leaves out a series with no candle within the dates. */
function sliceByDates(all: readonly Series[], dates: Dates = {}): SeriesSlice[] {
  const { fromT = -Infinity, toT = Infinity, horizonToT = Infinity } = dates;
  const [fromOf, toOf, horizonToOf] = [fromT, toT + 1, horizonToT + 1].map(candlesBefore);
  const slices: SeriesSlice[] = [];
  for (const series of all) {
    const from = fromOf(series);
    const horizonTo = horizonToOf(series);
    const to = Math.min(horizonTo, toOf(series));
    if (from < to) slices.push({ series, from, to, horizonTo });
  }
  return slices;
}

/** The starts of a slice's candidates, breaks aside. */
export function startsIn({ from, to, horizonTo }: SeriesSlice, length: number, horizon: number): IndexRange {
  return {
    from: Math.max(from, TREND_CANDLES + 1 - length),
    to: Math.min(to, horizonTo - horizon) + 1 - length,
  };
}

/** How many of these starts have `reach` unbroken candles from there. */
export function countUnbroken(series: Series, starts: IndexRange, reach: number): number {
  let count = 0;
  for (const { from, to } of series.unbroken) {
    count += Math.max(0, Math.min(starts.to, to + 1 - reach) - Math.max(starts.from, from));
  }
  return count;
}

function baselineOf(slices: readonly SeriesSlice[], horizon: Horizon): Baseline {
  let spans = 0;
  let risen = 0;
  for (const slice of slices) {
    for (const unbroken of slice.series.unbroken) {
      const from = Math.max(slice.from, unbroken.from);
      const to = Math.min(slice.to, unbroken.to) - horizon;
      if (from >= to) continue;
      spans += to - from;
      risen += countRises(slice.series, horizon, from, to);
    }
  }
  return { upPct: spans === 0 ? null : (100 * risen) / spans };
}

function extentOf(slices: readonly SeriesSlice[]): Selection['extent'] {
  let candles = 0;
  let firstT = Infinity;
  let lastT = -Infinity;
  for (const { series, from, to } of slices) {
    candles += to - from;
    firstT = Math.min(firstT, from === 0 ? series.firstT : series.t[from]);
    lastT = Math.max(lastT, to === series.count ? series.lastT : series.t[to - 1]);
  }
  const times = candles === 0 ? { firstT: null, lastT: null } : { firstT, lastT };
  return { symbols: slices.length, candles, ...times };
}
