import { useState } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { CandleColumns } from '@/components/charts/candlePaths';
import { lengthOf, type CandleRange, type Viewport } from './geometry';
import { useWorkletState } from './useWorkletState';

/**
 * The chart's state. It lives on the UI thread, so that no gesture waits for React. A worklet that draws
 * reruns for every shared value it can reach, so it takes the ones it needs and never the whole chart.
 */
export interface Chart {
  count: number;
  columns: SharedValue<CandleColumns>;
  /** Counts the writes to `columns`, which change it in place. */
  writes: SharedValue<number>;
  right: SharedValue<number>;
  barSpacing: SharedValue<number>;
  /** 0 until the plot has been measured. */
  width: SharedValue<number>;
  view: DerivedValue<Viewport>;
  /** True once the view has not moved for a moment. */
  settled: DerivedValue<boolean>;
  framed: SharedValue<CandleRange>;
  /** The window that text describes. Under a finger it follows `framed` only as fast as can be read. */
  throttled: SharedValue<CandleRange>;
  /** True while a finger is moving the window. */
  held: SharedValue<boolean>;
  crosshair: SharedValue<{ x: number; y: number } | null>;
}

const SETTLE_MS = 200;

function useIsSettled(view: DerivedValue<Viewport>): DerivedValue<boolean> {
  const settledOn = useSharedValue<Viewport | null>(null);
  const timer = useSharedValue<ReturnType<typeof setTimeout> | null>(null);
  const restart = (now: Viewport): void => {
    'worklet';
    const running = timer.get();
    if (running !== null) clearTimeout(running);
    timer.set(setTimeout(() => settledOn.set(now), SETTLE_MS));
  };
  useAnimatedReaction(() => view.get(), restart);
  return useDerivedValue(() => settledOn.get() === view.get());
}

export function useChart(opening: () => { columns: CandleColumns; framed: CandleRange }): Chart {
  const [first] = useState(opening);
  const count = first.columns.c.length;
  const columns = useSharedValue(first.columns);
  const writes = useSharedValue(0);
  const right = useSharedValue(count);
  const barSpacing = useSharedValue(1);
  const width = useSharedValue(0);
  const view = useDerivedValue(() => ({
    right: right.get(),
    barSpacing: barSpacing.get(),
    width: width.get(),
  }));
  const settled = useIsSettled(view);
  const framed = useSharedValue(first.framed);
  const throttled = useSharedValue(first.framed);
  const held = useSharedValue(false);
  const crosshair = useSharedValue<{ x: number; y: number } | null>(null);
  return useState({
    count,
    columns,
    writes,
    right,
    barSpacing,
    width,
    view,
    settled,
    framed,
    throttled,
    held,
    crosshair,
  })[0];
}

/** The view at this instant. `chart.view` catches up only once a frame. */
export function viewOf({ right, barSpacing, width }: Chart): Viewport {
  'worklet';
  return { right: right.get(), barSpacing: barSpacing.get(), width: width.get() };
}

interface RestingWindow extends CandleRange {
  startT: number;
  endT: number;
  length: number;
}

/** The window where it last came to rest, or null while its candles load. It stays put during a drag. */
export function useRestingWindow({ columns, throttled, held }: Chart): RestingWindow | null {
  const window = useWorkletState(() => {
    'worklet';
    if (held.get()) return undefined;
    const { start, end } = throttled.get();
    const { t } = columns.get();
    if (Number.isNaN(t[start] + t[end])) return null;
    return { start, end, startT: t[start], endT: t[end], length: lengthOf({ start, end }) };
  });
  return window ?? null;
}
