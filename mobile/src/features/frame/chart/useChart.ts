import { useMemo, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import type { CandleColumns } from '@/components/charts/candlePaths';
import { DURATION_MS } from '@/constants/tokens';
import { centredOn, revealing, shiftPart, type Framed, type Viewport, type WindowPart } from './geometry';

/**
 * The chart's state. It lives on the UI thread, so that no gesture waits for React. A worklet that draws
 * reruns for every shared value it can reach, so it takes the ones it needs and never the whole chart.
 */
export interface Chart {
  count: number;
  columns: SharedValue<CandleColumns>;
  right: SharedValue<number>;
  pitch: SharedValue<number>;
  /** 0 until the plot has been measured. */
  width: SharedValue<number>;
  framed: SharedValue<Framed>;
  /** True while a finger is moving the window. */
  held: SharedValue<boolean>;
  crosshair: SharedValue<{ x: number; y: number } | null>;
}

export function useChart(opening: () => { columns: CandleColumns; framed: Framed }): Chart {
  const [first] = useState(opening);
  const count = first.columns.c.length;
  const columns = useSharedValue(first.columns);
  const right = useSharedValue(count);
  const pitch = useSharedValue(1);
  const width = useSharedValue(0);
  const framed = useSharedValue(first.framed);
  const held = useSharedValue(false);
  const crosshair = useSharedValue<{ x: number; y: number } | null>(null);
  return useMemo(
    () => ({ count, columns, right, pitch, width, framed, held, crosshair }),
    [count, columns, right, pitch, width, framed, held, crosshair],
  );
}

export function viewOf({ right, pitch, width }: Pick<Chart, 'right' | 'pitch' | 'width'>): Viewport {
  'worklet';
  return { right: right.get(), pitch: pitch.get(), width: width.get() };
}

export function showView(chart: Chart, view: Viewport): void {
  'worklet';
  chart.right.set(view.right);
  chart.pitch.set(view.pitch);
  chart.width.set(view.width);
}

export function glideTo(chart: Chart, view: Viewport): void {
  'worklet';
  chart.right.set(withTiming(view.right, { duration: DURATION_MS.normal }));
  chart.pitch.set(withTiming(view.pitch, { duration: DURATION_MS.normal }));
}

export function revealWindow(chart: Chart): void {
  'worklet';
  glideTo(chart, revealing(viewOf(chart), chart.framed.get(), chart.count));
}

export function setFramed(chart: Chart, framed: Framed): void {
  'worklet';
  const before = chart.framed.get();
  if (before.start !== framed.start || before.end !== framed.end) chart.framed.set(framed);
}

/** Puts the window somewhere else in history, and the view with it. */
export function leapTo(chart: Chart, framed: Framed): void {
  'worklet';
  setFramed(chart, framed);
  showView(chart, centredOn(viewOf(chart), framed, chart.count));
}

/** One step from a button, a key or a screen reader. */
export function nudge(chart: Chart, part: WindowPart, candles: number): void {
  'worklet';
  setFramed(chart, shiftPart(chart.framed.get(), part, candles, chart.count));
  showView(chart, revealing(viewOf(chart), chart.framed.get(), chart.count));
}
