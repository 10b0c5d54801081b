import type { CandlesResponse } from '@echoes/core';
import { useEffect, useMemo } from 'react';
import { emptyColumns, writeCandles, type CandleColumns } from '@/components/charts/candlePaths';
import { useCandlePages, useOverview, type Series } from '@/hooks/queries/candles';
import { cutPages } from '@/lib/candlePages';
import type { Chart } from './chart/useChart';
import { useMirror } from './chart/live/useMirror';

/** Pages are fetched once the view is within this many points of them, so a pan seldom meets a blank. */
const LOOK_AHEAD = 600;

export function columnsOf(series: Series, pages: CandlesResponse[] = []): CandleColumns {
  const columns = emptyColumns(series.count);
  for (const { candles, firstIndex } of [...pages, series]) writeCandles(columns, candles, firstIndex);
  return columns;
}

/** Keeps the chart supplied with the candles around its view and its window. Returns why it cannot, if so. */
export function useLoadedCandles(series: Series, chart: Chart): Error | null {
  const { data: overview, error: overviewError } = useOverview(series);
  const pages = useMemo(() => (overview ? cutPages(overview.points, series) : []), [overview, series]);
  const { right, pitch, width, framed } = chart;
  const near = useMirror(() => {
    'worklet';
    const { start, end } = framed.get();
    const measured = width.get() > 0;
    const from = measured ? right.get() - (width.get() + LOOK_AHEAD) / pitch.get() : start;
    const to = measured ? right.get() + LOOK_AHEAD / pitch.get() : end;
    return pages.filter(
      ({ first, last }) => (first <= to && last >= from) || (first <= end && last >= start),
    );
  });
  const { loaded, error } = useCandlePages(series, near ?? []);
  useEffect(() => chart.columns.set(columnsOf(series, loaded())), [chart, series, loaded]);
  return error ?? overviewError;
}
