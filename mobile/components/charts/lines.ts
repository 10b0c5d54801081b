import { priceToY, type PriceScale } from './scale';

/** Values spread evenly from one x to another. */
interface LineValues {
  values: readonly number[];
  from: number;
  to: number;
}

export type Point = readonly [x: number, y: number];

export function pointsOf({ values, from, to }: LineValues, scale: PriceScale): Point[] {
  const barSpacing = (to - from) / Math.max(1, values.length - 1);
  return values.map((value, index) => [from + index * barSpacing, priceToY(scale, value)]);
}

export function lineThrough(points: readonly Point[]): string {
  let path = '';
  for (const [x, y] of points)
    path += `${path ? 'L' : 'M'}${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
  return path;
}

export function areaBetween(upper: readonly Point[], lower: readonly Point[]): string {
  return `${lineThrough([...upper, ...[...lower].reverse()])}z`;
}

/** The first `share` of a line, cut between two points where it must be. */
export function drawnSoFar(points: readonly Point[], share: number): Point[] {
  if (share <= 0 || points.length === 0) return [];
  const reach = Math.min(1, share) * (points.length - 1);
  const whole = Math.floor(reach);
  const drawn = points.slice(0, whole + 1);
  if (reach > whole) {
    const [[x0, y0], [x1, y1]] = [points[whole], points[whole + 1]];
    drawn.push([x0 + (x1 - x0) * (reach - whole), y0 + (y1 - y0) * (reach - whole)]);
  }
  return drawn;
}
