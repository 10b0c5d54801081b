import { useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { CandleColumns } from '@/components/charts/candlePaths';
import type { Framed, Viewport } from './geometry';

/**
 * The chart's state. It lives on the UI thread, so that no gesture waits for React. A worklet that draws
 * reruns for every shared value it can reach, so it takes the ones it needs and never the whole chart.
 */
export interface Chart {
  count: number;
  columns: SharedValue<CandleColumns>;
  right: SharedValue<number>;
  barSpacing: SharedValue<number>;
  /** 0 until the plot has been measured. */
  width: SharedValue<number>;
  framed: SharedValue<Framed>;
  /** The window that text describes. Under a finger it follows `framed` only as fast as can be read. */
  worded: SharedValue<Framed>;
  /** True while a finger is moving the window. */
  held: SharedValue<boolean>;
  crosshair: SharedValue<{ x: number; y: number } | null>;
}

export function useChart(opening: () => { columns: CandleColumns; framed: Framed }): Chart {
  const [first] = useState(opening);
  const count = first.columns.c.length;
  const columns = useSharedValue(first.columns);
  const right = useSharedValue(count);
  const barSpacing = useSharedValue(1);
  const width = useSharedValue(0);
  const framed = useSharedValue(first.framed);
  const worded = useSharedValue(first.framed);
  const held = useSharedValue(false);
  const crosshair = useSharedValue<{ x: number; y: number } | null>(null);
  return useMemo(
    () => ({ count, columns, right, barSpacing, width, framed, worded, held, crosshair }),
    [count, columns, right, barSpacing, width, framed, worded, held, crosshair],
  );
}

export function viewOf({
  right,
  barSpacing,
  width,
}: Pick<Chart, 'right' | 'barSpacing' | 'width'>): Viewport {
  'worklet';
  return { right: right.get(), barSpacing: barSpacing.get(), width: width.get() };
}
