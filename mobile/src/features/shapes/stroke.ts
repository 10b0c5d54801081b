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

/** Reads a stroke from left to right as evenly spaced heights, with up as higher. */
export function readStroke(stroke: readonly StrokePoint[]): StrokeReading {
  if (stroke.length < MIN_RAW_POINTS) return { fault: 'short' };
  const line = forwardPoints(stroke);
  const width = line[line.length - 1].x - line[0].x;
  if (width < WOBBLE) return { fault: 'upright' };
  const points = evenHeights(line);
  return Math.max(...points) - Math.min(...points) < WOBBLE ? { fault: 'flat' } : { points };
}

function forwardPoints(stroke: readonly StrokePoint[]): StrokePoint[] {
  const [first, ...rest] = stroke[stroke.length - 1].x < stroke[0].x ? [...stroke].reverse() : stroke;
  const line = [first];
  for (const point of rest) if (point.x >= line[line.length - 1].x) line.push(point);
  return line;
}

function evenHeights(line: readonly StrokePoint[]): number[] {
  const left = line[0].x;
  const width = line[line.length - 1].x - left;
  let next = 1;
  return Array.from({ length: SHAPE_POINTS }, (_, i) => {
    const x = left + (width * i) / (SHAPE_POINTS - 1);
    while (next < line.length - 1 && line[next].x < x) next++;
    const [from, to] = [line[next - 1], line[next]];
    const share = to.x === from.x ? 1 : (x - from.x) / (to.x - from.x);
    return -(from.y + (to.y - from.y) * share);
  });
}
