import { coverageSchema, quartiles, timeframeSchema, type SymbolKind } from '@echoes/core';
import { z } from 'zod';
import type { CandleColumns } from './columns';
import { BUILT_FROM, buildTimeframe, STORED_TIMEFRAMES, type StoredTimeframe } from './timeframes';

const PEG = { minCloses: 90, share: 0.9, tolerance: 0.02 };

/** What is worked out once when a series is stored, so that opening an archive reads no prices. */
export const seriesSummarySchema = z.object({
  coverage: z.partialRecord(timeframeSchema, coverageSchema),
  pegged: z.boolean(),
});
export type SeriesSummary = z.infer<typeof seriesSummarySchema>;

/** By symbol id and stored timeframe. */
export type SeriesTable<Series> = Record<string, Partial<Record<StoredTimeframe, Series>>>;

export interface SeriesName {
  symbolId: string;
  timeframe: StoredTimeframe;
}

export interface SeriesEntry<Series = SeriesSummary> extends SeriesName {
  series: Series;
}

/** Of the stored timeframe itself. */
export function coverageOf({
  series,
  timeframe,
}: Omit<SeriesEntry, 'symbolId'>): z.infer<typeof coverageSchema> {
  return series.coverage[timeframe] ?? { firstT: 0, lastT: 0, count: 0 };
}

/** "stock:KO 1d" */
export function nameText({ symbolId, timeframe }: SeriesName): string {
  return `${symbolId} ${timeframe}`;
}

export function entriesOf<Series>(table: SeriesTable<Series>): SeriesEntry<Series>[] {
  return Object.entries(table).flatMap(([symbolId, stored]) =>
    STORED_TIMEFRAMES.flatMap((timeframe) =>
      stored[timeframe] ? [{ symbolId, timeframe, series: stored[timeframe] }] : [],
    ),
  );
}

export function summarise(candles: CandleColumns, kind: SymbolKind, stored: StoredTimeframe): SeriesSummary {
  const summary: SeriesSummary = { coverage: {}, pegged: false };
  for (const timeframe of BUILT_FROM[stored]) {
    const { t, c } = buildTimeframe(candles, kind, stored, timeframe);
    if (t.length > 0) summary.coverage[timeframe] = { firstT: t[0], lastT: t[t.length - 1], count: t.length };
    if (timeframe === '1d' && kind === 'crypto') summary.pegged = isPegged(c);
  }
  return summary;
}

function isPegged(closes: Float64Array): boolean {
  if (closes.length < PEG.minCloses) return false;
  const { median } = quartiles([...closes]);
  const near = closes.filter((close) => Math.abs(close - median) <= PEG.tolerance * median);
  return near.length / closes.length >= PEG.share;
}
