import { timeText, type Candle, type Timeframe } from '@echoes/core';

export const COLUMN_NAMES = ['t', 'o', 'h', 'l', 'c', 'v'] as const;
type ColumnName = (typeof COLUMN_NAMES)[number];

/** One series, oldest first. A missing volume is NaN. */
export type CandleColumns = Record<ColumnName, Float64Array>;

export function makeColumns(make: (name: ColumnName) => Float64Array): CandleColumns {
  return { t: make('t'), o: make('o'), h: make('h'), l: make('l'), c: make('c'), v: make('v') };
}

/** A view, not a copy. */
export function sliceColumns(columns: CandleColumns, start: number, end?: number): CandleColumns {
  return makeColumns((name) => columns[name].subarray(start, end));
}

export function toCandles({ t, o, h, l, c, v }: CandleColumns): Candle[] {
  return Array.from(t, (time, i) => ({
    t: time,
    o: o[i],
    h: h[i],
    l: l[i],
    c: c[i],
    v: Number.isNaN(v[i]) ? null : v[i],
  }));
}

export function candlesCsv(columns: CandleColumns, timeframe: Timeframe): string {
  const rows = toCandles(columns).map(({ t, o, h, l, c, v }) =>
    [timeText(t, timeframe), o, h, l, c, v].join(','),
  );
  return ['time,open,high,low,close,volume', ...rows, ''].join('\n');
}

/** Joins each run of candles with the same `periodStart` into one candle at that time. It is asked in order. */
export function rollUp(source: CandleColumns, periodStart: (index: number) => number): CandleColumns {
  const starts = new Float64Array(source.t.length);
  let count = 0;
  for (let i = 0; i < starts.length; i++) {
    starts[i] = periodStart(i);
    if (i === 0 || starts[i] !== starts[i - 1]) count++;
  }
  const built = makeColumns(() => new Float64Array(count));
  const { t, o, h, l, c, v } = built;
  for (let i = 0, at = -1; i < starts.length; i++) {
    const volume = source.v[i];
    if (i === 0 || starts[i] !== starts[i - 1]) {
      t[++at] = starts[i];
      o[at] = source.o[i];
      h[at] = source.h[i];
      l[at] = source.l[i];
      v[at] = volume;
    } else {
      if (source.h[i] > h[at]) h[at] = source.h[i];
      if (source.l[i] < l[at]) l[at] = source.l[i];
      if (!Number.isNaN(volume)) v[at] = Number.isNaN(v[at]) ? volume : v[at] + volume;
    }
    c[at] = source.c[i];
  }
  return built;
}
