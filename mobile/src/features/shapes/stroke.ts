import { SHAPE_POINTS } from '@echoes/core';

/** In points on the canvas, where y grows downwards. */
export interface StrokePoint {
  x: number;
  y: number;
}

export type StrokeFault = 'short' | 'flat' | 'upright';
type StrokeReading = { points: number[] } | { fault: StrokeFault };

const MIN_RAW_POINTS = 16;

/** A finger wobbles by this much. Z-scores would blow the wobble up into a shape. */
const WOBBLE = 12;

/** A leg that goes back by less than this share of its height was meant to be steep, not to double back. */
const MAX_LEAN = 0.35;

/** Reads a stroke from left to right as evenly spaced heights, with up as higher. */
export function readStroke(stroke: readonly StrokePoint[]): StrokeReading {
  if (stroke.length < MIN_RAW_POINTS) return { fault: 'short' };
  const drawn = stroke[stroke.length - 1].x < stroke[0].x ? [...stroke].reverse() : stroke;
  if (Math.max(...drawn.map(({ x }) => x)) - drawn[0].x < WOBBLE) return { fault: 'upright' };
  const points = evenHeights(forwardPoints(drawn));
  return Math.max(...points) - Math.min(...points) < WOBBLE ? { fault: 'flat' } : { points };
}

/** Drops what doubles back, and makes a leg that leans back slightly lean forward by as much. */
function forwardPoints([first, ...rest]: readonly StrokePoint[]): StrokePoint[] {
  const line = [first];
  let last = first;
  for (const point of rest) {
    if (last.x - point.x > MAX_LEAN * Math.abs(point.y - last.y)) continue;
    line.push({ x: line[line.length - 1].x + Math.abs(point.x - last.x), y: point.y });
    last = point;
  }
  return line;
}

function evenHeights(line: readonly StrokePoint[]): number[] {
  const left = line[0].x;
  const width = line[line.length - 1].x - left;
  let next = 1;
  return Array.from({ length: SHAPE_POINTS }, (_, i) => {
    // Of an upright last leg, the end counts.
    if (i === SHAPE_POINTS - 1) return -line[line.length - 1].y;
    const x = left + (width * i) / (SHAPE_POINTS - 1);
    while (next < line.length - 1 && line[next].x < x) next++;
    const [from, to] = [line[next - 1], line[next]];
    const share = to.x === from.x ? 1 : (x - from.x) / (to.x - from.x);
    return -(from.y + (to.y - from.y) * share);
  });
}
