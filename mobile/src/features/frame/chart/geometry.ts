// The rules of framing, panning and zooming, as worklets. Candle `i` fills the positions `i` to `i + 1`.
import { WINDOW_LENGTH } from '@echoes/core';
import { clamp } from 'react-native-reanimated';
import { SIZE } from '@/constants/tokens';

/** The framed candles, as indexes into the whole series with both ends included. */
export interface CandleRange {
  start: number;
  end: number;
}

/** `right` is the position at the plot's right edge, and `barSpacing` the points that a candle takes. */
export interface Viewport {
  right: number;
  barSpacing: number;
  width: number;
}

export type WindowPart = 'start' | 'end' | 'whole';

/** Handles rest this far inside the plot. On the left, that keeps the knob beyond the 40 that Android can take for Back. */
const INSET = { left: 56, right: 20 };

const REACH = SIZE.touch / 2;
const WIDEST_PITCH = 28;
const MOST_CANDLES_IN_VIEW = 400;

export function lengthOf({ start, end }: CandleRange): number {
  'worklet';
  return end - start + 1;
}

export function middleOf({ start, end }: CandleRange): number {
  'worklet';
  return (start + end + 1) / 2;
}

export function sameCandles(one: CandleRange, other: CandleRange): boolean {
  'worklet';
  return one.start === other.start && one.end === other.end;
}

export function positionToX({ right, barSpacing, width }: Viewport, position: number): number {
  'worklet';
  return width - (right - position) * barSpacing;
}

export function xToPosition({ right, barSpacing, width }: Viewport, x: number): number {
  'worklet';
  return right - (width - x) / barSpacing;
}

export function middleOfView(view: Viewport): number {
  'worklet';
  return xToPosition(view, view.width / 2);
}

export function edgesOf(view: Viewport, { start, end }: CandleRange): { left: number; right: number } {
  'worklet';
  return { left: positionToX(view, start), right: positionToX(view, end + 1) };
}

/** The side on which the window lies wholly out of view, if it does. */
export function sideBeyondView(view: Viewport, framed: CandleRange): 'left' | 'right' | null {
  'worklet';
  const { left, right } = edgesOf(view, framed);
  return right < 0 ? 'left' : left > view.width ? 'right' : null;
}

/** The window of this length that ends on `end`, or the nearest one that the series holds. */
export function endingAt(end: number, length: number, count: number): CandleRange {
  'worklet';
  const last = clamp(Math.round(end), length - 1, count - 1);
  return { start: Math.max(0, last - length + 1), end: last };
}

export function windowAround(middle: number, length: number, count: number): CandleRange {
  'worklet';
  return endingAt(middle + length / 2 - 1, length, count);
}

/** Moves one part by whole candles, as far as the length limits and the series allow. */
export function shiftPart(
  framed: CandleRange,
  part: WindowPart,
  candles: number,
  count: number,
): CandleRange {
  'worklet';
  const { start, end } = framed;
  const { min, max } = WINDOW_LENGTH;
  if (part === 'whole') return endingAt(end + candles, lengthOf(framed), count);
  return part === 'start'
    ? { start: clamp(start + candles, Math.max(0, end - max + 1), end - min + 1), end }
    : { start, end: clamp(end + candles, start + min - 1, Math.min(count - 1, start + max - 1)) };
}

export function distanceMoved(from: CandleRange, to: CandleRange, part: WindowPart): number {
  'worklet';
  return part === 'start' ? to.start - from.start : to.end - from.end;
}

/** What a finger at `x` takes hold of. On a narrow window the handles reach outwards, to leave it a middle. */
export function partAt(view: Viewport, framed: CandleRange, x: number): WindowPart | null {
  'worklet';
  const { left, right } = edgesOf(view, framed);
  const inner = Math.min(REACH, (right - left) / 3);
  const outer = 2 * REACH - inner;
  if (x < left - outer || x > right + outer) return null;
  if (x <= left + inner) return left < 0 || left > view.width ? null : 'start';
  if (x >= right - inner) return right < 0 || right > view.width ? null : 'end';
  // A window that fills the plot would leave nowhere to pan from.
  return left < 0 && right > view.width ? null : 'whole';
}

/** How far a part can be dragged, in points, before the chart must scroll under it. */
export function travelRoom(view: Viewport, framed: CandleRange, part: WindowPart): [number, number] {
  'worklet';
  const { left, right } = edgesOf(view, framed);
  return [
    Math.min(0, INSET.left - (part === 'end' ? right : left)),
    Math.max(0, view.width - INSET.right - (part === 'start' ? left : right)),
  ];
}

/** The lowest and highest `right`. A series too short to fill the plot stays at its right side. */
export function panLimits({ barSpacing, width }: Viewport, count: number): [number, number] {
  'worklet';
  const newest = count + INSET.right / barSpacing;
  return [Math.min(newest, (width - INSET.left) / barSpacing), newest];
}

export function panTo(view: Viewport, right: number, count: number): Viewport {
  'worklet';
  const limits = panLimits(view, count);
  return { ...view, right: clamp(right, limits[0], limits[1]) };
}

function withPitch(view: Viewport, barSpacing: number): Viewport {
  'worklet';
  return {
    ...view,
    barSpacing: clamp(barSpacing, Math.max(1, view.width / MOST_CANDLES_IN_VIEW), WIDEST_PITCH),
  };
}

/** Zooms to `barSpacing`, with `position` at `x`. */
export function zoomTo(
  view: Viewport,
  barSpacing: number,
  position: number,
  x: number,
  count: number,
): Viewport {
  'worklet';
  const zoomed = withPitch(view, barSpacing);
  return panTo(zoomed, position + (view.width - x) / zoomed.barSpacing, count);
}

/** The nearest view that shows the whole window with both handles inside the insets. */
export function revealing(view: Viewport, framed: CandleRange, count: number): Viewport {
  'worklet';
  const fitting = (view.width - INSET.left - INSET.right) / lengthOf(framed);
  const zoomed = withPitch(view, Math.min(view.barSpacing, fitting));
  const least = framed.end + 1 + INSET.right / zoomed.barSpacing;
  const most = framed.start + (view.width - INSET.left) / zoomed.barSpacing;
  return panTo(zoomed, clamp(view.right, least, most), count);
}

export function centredOn(view: Viewport, framed: CandleRange, count: number): Viewport {
  'worklet';
  return revealing(panTo(view, middleOf(framed) + view.width / 2 / view.barSpacing, count), framed, count);
}

/** The window takes a little over half of the plot, unless its candles would be too thin or too fat. */
export function openingView(width: number, framed: CandleRange, count: number): Viewport {
  'worklet';
  const barSpacing = clamp((0.6 * width) / lengthOf(framed), 3, 9);
  return centredOn(withPitch({ right: count, barSpacing, width }, barSpacing), framed, count);
}
