import { priceToY, type PriceScale } from '@/components/charts/scale';

/** Values spread evenly from one x to another. */
export interface Run {
  values: readonly number[];
  from: number;
  to: number;
}

export type Point = readonly [x: number, y: number];

export function pointsOf({ values, from, to }: Run, scale: PriceScale): Point[] {
  const pitch = (to - from) / Math.max(1, values.length - 1);
  return values.map((value, index) => [from + index * pitch, priceToY(scale, value)]);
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

/** The attributes of one SVG path. */
export interface Trace {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: string;
}

export interface TracesProps {
  width: number;
  height: number;
  traces: Trace[];
}
