// Android paints an Svg into a new bitmap, in software, whenever a path in it changes. So candles are drawn with
// room to spare, moved by a transform, and drawn again only when that no longer serves or the view settles.
import { clamp } from 'react-native-reanimated';
import { priceToY, yToPrice, type PriceScale } from '@/components/charts/scale';
import { extremeInView } from './plotLayout';

/** A drawing is this many plots wide. */
export const DRAWING_WIDTHS = 2;
/** While the view moves, a drawing takes in prices up to this share of the view's range above and below it. */
const SPARE_RANGE = 0.5;
const MOST_STRETCH = { x: 1.5, y: 3 };
const ROUNDING = 1e-9;

/** A pane's mapping from candles and their values to points. */
export interface Projection {
  origin: number;
  barSpacing: number;
  scale: PriceScale;
}

export interface Drawing extends Projection {
  /** The view that it was made for. */
  view: Projection;
  /** Whether it shows that view pixel for pixel. */
  exact: boolean;
}

/** A band of the plot, and the columns that bound what is drawn in it. */
export interface Pane {
  width: number;
  height: number;
  /** Absent where the marks stand on the floor. */
  lows?: Float64Array;
  highs: Float64Array;
}

/** A point of the drawing appears at `point * scale + translate`. */
export function transformOf(
  drawn: Projection,
  view: Projection,
): Record<'translateX' | 'translateY' | 'scaleX' | 'scaleY', number> {
  'worklet';
  const { low, high, top, bottom } = drawn.scale;
  const scaleX = view.barSpacing / drawn.barSpacing;
  const highY = priceToY(view.scale, high);
  const scaleY = (priceToY(view.scale, low) - highY) / (bottom - top);
  return {
    translateX: view.origin - drawn.origin * scaleX,
    translateY: highY - top * scaleY,
    scaleX,
    scaleY,
  };
}

function sameView(one: Projection, other: Projection): boolean {
  'worklet';
  return JSON.stringify(one) === JSON.stringify(other);
}

/** Whether the drawing holds all that is in view, without being stretched out of shape. */
function serves(drawn: Drawing, view: Projection, { width, height }: Pane): boolean {
  'worklet';
  const { translateX, translateY, scaleX, scaleY } = transformOf(drawn, view);
  return (
    drawn.scale.log === view.scale.log &&
    Math.max(scaleX, 1 / scaleX) <= MOST_STRETCH.x &&
    Math.max(scaleY, 1 / scaleY) <= MOST_STRETCH.y &&
    translateX <= 0 &&
    translateX + DRAWING_WIDTHS * width * scaleX >= width &&
    translateY <= view.scale.top + ROUNDING &&
    translateY + height * scaleY >= view.scale.bottom - ROUNDING
  );
}

/** Puts nearly all the spare width on the side that the view is moving to, and makes room for the prices there. */
function drawAhead(view: Projection, pane: Pane, shareOnLeft: number): Drawing {
  'worklet';
  const { barSpacing, scale } = view;
  const origin = view.origin + shareOnLeft * (DRAWING_WIDTHS - 1) * pane.width;
  const left = -origin / barSpacing;
  const right = left + (DRAWING_WIDTHS * pane.width) / barSpacing;
  const spare = SPARE_RANGE * (scale.bottom - scale.top);
  const highest = extremeInView(pane.highs, left, right, 1);
  const lowest = pane.lows ? extremeInView(pane.lows, left, right, -1) : scale.low;
  const high = clamp(highest, scale.high, yToPrice(scale, scale.top - spare));
  const low = clamp(lowest, yToPrice(scale, scale.bottom + spare), scale.low);
  return { origin, barSpacing, scale: { ...scale, low, high }, view, exact: false };
}

/** The drawing to show `view` with: the last one wherever it will do. */
export function nextDrawing(last: Drawing | null, view: Projection, pane: Pane, settled: boolean): Drawing {
  'worklet';
  if (last && (settled ? last.exact && sameView(last.view, view) : serves(last, view, pane))) return last;
  if (last && !settled) {
    const { translateX, scaleX } = transformOf(last.view, view);
    // Any further is a jump, which says nothing of where the view goes next.
    if (Math.abs(translateX) < DRAWING_WIDTHS * pane.width)
      return drawAhead(view, pane, scaleX !== 1 ? 0.5 : translateX > 0 ? 0.9 : 0.1);
  }
  const margin = Math.round(((DRAWING_WIDTHS - 1) * pane.width) / 2);
  return { ...view, origin: view.origin + margin, view, exact: true };
}
