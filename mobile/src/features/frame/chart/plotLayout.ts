import type { Timeframe } from '@echoes/core';
import { clamp, type DerivedValue } from 'react-native-reanimated';
import type { CandleColumns } from '@/components/charts/candlePaths';
import { fitPrices, priceToY, yToPrice, type PriceScale } from '@/components/charts/scale';
import { SPACE } from '@/constants/tokens';
import { positionToX, xToPosition, type Viewport } from './geometry';
import type { Chart } from './useChart';

/** Where everything in view belongs. Candle `i` is centred on `origin + (i + 0.5) * barSpacing`. */
export interface PlotLayout {
  /** The first and last candle in view. */
  from: number;
  to: number;
  origin: number;
  barSpacing: number;
  /** Null while no candle in view has loaded. */
  scale: PriceScale | null;
  /** Measured from the top of the volume pane. Null while no volume is in view. */
  volumeScale: PriceScale | null;
  /** Null unless the newest candle is in view. */
  lastPriceY: number | null;
}

/**
 * The highest value in view, or with `sign` −1 the lowest; NaN if there is none. A candle at the edge
 * counts by the share of it that shows, so that scales glide during a pan and never jump.
 */
export function extremeInView(values: Float64Array, left: number, right: number, sign: number): number {
  'worklet';
  let inner = -Infinity;
  const last = Math.min(values.length, Math.floor(right)) - 1;
  for (let i = Math.max(0, Math.ceil(left)); i <= last; i++)
    if (sign * values[i] > inner) inner = sign * values[i];
  if (inner === -Infinity) return NaN;
  const excess = (index: number, share: number): number => share * (sign * values[index] - inner) || 0;
  const leftExcess = excess(Math.floor(left), Math.ceil(left) - left);
  const rightExcess = excess(Math.floor(right), right - Math.floor(right));
  return sign * (inner + Math.max(0, leftExcess, rightExcess));
}

interface Plot {
  height: number;
  /** Kept clear above the highest price. */
  headroom: number;
  log: boolean;
  volumeHeight: number;
}

export function layOutPlot(
  columns: CandleColumns,
  view: Viewport,
  { height, headroom, log, volumeHeight }: Plot,
): PlotLayout {
  'worklet';
  const left = xToPosition(view, 0);
  const last = columns.c.length - 1;
  const low = extremeInView(columns.l, left, view.right, -1);
  const high = extremeInView(columns.h, left, view.right, 1);
  const peak = extremeInView(columns.v, left, view.right, 1);
  const scale =
    Number.isNaN(low) || height === 0
      ? null
      : fitPrices(low, high, headroom, height - volumeHeight - SPACE.md, log);
  return {
    from: clamp(Math.floor(left), 0, last),
    to: clamp(Math.floor(view.right), 0, last),
    origin: positionToX(view, 0),
    barSpacing: view.barSpacing,
    scale,
    lastPriceY: scale && view.right >= last + 1 ? priceToY(scale, columns.c[last]) : null,
    volumeScale: peak > 0 ? fitPrices(0, peak, 0, volumeHeight) : null,
  };
}

/** The crosshair: on the candle nearest to the pointer, at the pointer's height. */
export interface CrosshairPoint {
  index: number;
  x: number;
  y: number;
  price: number;
}

export function snapCrosshair(
  { from, to, origin, barSpacing, scale }: PlotLayout,
  pointer: { x: number; y: number } | null,
): CrosshairPoint | null {
  'worklet';
  if (!pointer || !scale) return null;
  const index = clamp(Math.floor((pointer.x - origin) / barSpacing), from, to);
  const y = Math.round(clamp(pointer.y, scale.top, scale.bottom));
  return { index, x: Math.floor(origin + (index + 0.5) * barSpacing), y, price: yToPrice(scale, y) };
}

/** What every layer of the chart is given. `width` and `height` leave the axes out. */
export interface PlotProps {
  chart: Chart;
  layout: DerivedValue<PlotLayout>;
  crosshairPoint: DerivedValue<CrosshairPoint | null>;
  timeframe: Timeframe;
  width: number;
  height: number;
  lineHeight: number;
}
