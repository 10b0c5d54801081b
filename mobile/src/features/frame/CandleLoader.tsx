import type { CandlesResponse } from '@echoes/core';
import { useEffect, useMemo } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import { emptyColumns, writeCandles, type CandleColumns } from '@/components/charts/candlePaths';
import { cutPages, useCandlePages, useOverview } from '@/hooks/queries/candles';
import type { Series } from '@/hooks/queries/series';
import type { Chart } from './chart/useChart';
import { useWorkletState } from './chart/useWorkletState';

/** Pages are fetched once the view is within this many points of them, so a pan seldom meets a blank. */
const LOOK_AHEAD = 600;

/** In place, so that a page costs the same however long the series is. */
function writePage(chart: Chart, page: CandleColumns, at: number): void {
  'worklet';
  chart.columns.modify((columns) => {
    for (const name of ['t', 'o', 'h', 'l', 'c', 'v'] as const) columns[name].set(page[name], at);
    return columns;
  });
  chart.writes.set(chart.writes.get() + 1);
}

function sendPage(chart: Chart, { candles, firstIndex }: CandlesResponse): void {
  scheduleOnUI(writePage, chart, writeCandles(emptyColumns(candles.length), candles), firstIndex);
}

/** Loads the candles around the chart's view and window. They arrive mid-pan, and as a component it renders nothing else. */
export function CandleLoader({ chart, series }: { chart: Chart; series: Series }): null {
  const overview = useOverview(series).data;
  const pages = useMemo(() => (overview ? cutPages(overview.points, series) : []), [overview, series]);
  const { columns, right, barSpacing, width, framed } = chart;
  const missing = useWorkletState(() => {
    'worklet';
    const { start, end } = framed.get();
    const { c } = columns.get();
    const measured = width.get() > 0;
    const from = measured ? right.get() - (width.get() + LOOK_AHEAD) / barSpacing.get() : start;
    const to = measured ? right.get() + LOOK_AHEAD / barSpacing.get() : end;
    return pages.filter(
      ({ first, last }) =>
        Number.isNaN(c[first]) && ((first <= to && last >= from) || (first <= end && last >= start)),
    );
  });
  const loaded = useCandlePages(series, missing ?? []);
  useEffect(() => loaded().forEach((page) => sendPage(chart, page)), [chart, loaded]);
  // A refresh within one version can still correct the newest candles.
  useEffect(() => sendPage(chart, series), [chart, series]);
  return null;
}
