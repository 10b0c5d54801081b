// Every change to the chart's view and window, as worklets.
import { withTiming } from 'react-native-reanimated';
import { DURATION_MS } from '@/constants/tokens';
import {
  centredOn,
  endingAt,
  lengthOf,
  middleOfView,
  openingView,
  revealing,
  sameCandles,
  shiftPart,
  windowAround,
  zoomTo,
  type CandleRange,
  type Viewport,
  type WindowPart,
} from './geometry';
import { viewOf, type Chart } from './useChart';

/** How often text, and a chart that jumps, follow a finger. Nobody reads faster. */
export const THROTTLE_MS = 150;

export function showView(chart: Chart, view: Viewport): void {
  'worklet';
  chart.right.set(view.right);
  chart.barSpacing.set(view.barSpacing);
  chart.width.set(view.width);
}

function animateTo(chart: Chart, view: Viewport): void {
  'worklet';
  chart.right.set(withTiming(view.right, { duration: DURATION_MS.normal }));
  chart.barSpacing.set(withTiming(view.barSpacing, { duration: DURATION_MS.normal }));
}

/** The first width opens the view on the window. A later one keeps the same candles in view. */
export function fitToWidth(chart: Chart, width: number): void {
  'worklet';
  const view = viewOf(chart);
  if (view.width === width) return;
  if (view.width === 0) return showView(chart, openingView(width, chart.framed.get(), chart.count));
  const barSpacing = (view.barSpacing * width) / view.width;
  showView(chart, zoomTo({ ...view, width }, barSpacing, view.right, width, chart.count));
}

export function revealWindow(chart: Chart): void {
  'worklet';
  animateTo(chart, revealing(viewOf(chart), chart.framed.get(), chart.count));
}

export function returnToWindow(chart: Chart): void {
  'worklet';
  animateTo(chart, centredOn(viewOf(chart), chart.framed.get(), chart.count));
}

function flushThrottled({ framed, throttled }: Chart): void {
  'worklet';
  if (!sameCandles(framed.get(), throttled.get())) throttled.set(framed.get());
}

export function setFramed(chart: Chart, framed: CandleRange): void {
  'worklet';
  const before = chart.framed.get();
  if (sameCandles(before, framed)) return;
  chart.framed.set(framed);
  if (!chart.held.get()) flushThrottled(chart);
  // Text that is already behind has its turn coming.
  else if (sameCandles(before, chart.throttled.get())) setTimeout(() => flushThrottled(chart), THROTTLE_MS);
}

export function releaseWindow(chart: Chart): void {
  'worklet';
  flushThrottled(chart);
  chart.held.set(false);
}

/** One step from a button, a key or a screen reader. */
export function stepWindow(chart: Chart, part: WindowPart, candles: number): void {
  'worklet';
  setFramed(chart, shiftPart(chart.framed.get(), part, candles, chart.count));
  showView(chart, revealing(viewOf(chart), chart.framed.get(), chart.count));
}

/** Puts the window somewhere else in history, and the view with it. */
function jumpTo(chart: Chart, framed: CandleRange): void {
  'worklet';
  chart.framed.set(framed);
  flushThrottled(chart);
  showView(chart, centredOn(viewOf(chart), framed, chart.count));
}

export function endWindowOn(chart: Chart, index: number): void {
  'worklet';
  jumpTo(chart, endingAt(index, lengthOf(chart.framed.get()), chart.count));
}

export function resizeWindow(chart: Chart, length: number): void {
  'worklet';
  setFramed(chart, endingAt(chart.framed.get().end, length, chart.count));
  showView(chart, openingView(chart.width.get(), chart.framed.get(), chart.count));
}

export function centreWindowOn(chart: Chart, position: number): void {
  'worklet';
  jumpTo(chart, windowAround(position, lengthOf(chart.framed.get()), chart.count));
}

export function bringWindowHere(chart: Chart): void {
  'worklet';
  setFramed(chart, windowAround(middleOfView(viewOf(chart)), lengthOf(chart.framed.get()), chart.count));
  revealWindow(chart);
}
