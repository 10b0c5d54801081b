export function mean(values: ArrayLike<number>): number {
  let sum = 0;
  for (let i = 0; i < values.length; i++) sum += values[i];
  return sum / values.length;
}

/** The population standard deviation. */
export function deviation(values: ArrayLike<number>): number {
  const centre = mean(values);
  let squares = 0;
  for (let i = 0; i < values.length; i++) squares += (values[i] - centre) ** 2;
  return Math.sqrt(squares / values.length);
}

/** Compares values, because rounding can leave equal ones a deviation above zero. */
export function isFlat(values: ArrayLike<number>): boolean {
  for (let i = 1; i < values.length; i++) if (values[i] !== values[0]) return false;
  return true;
}

/** All zeros for a flat series. */
export function zScores(values: ArrayLike<number>): number[] {
  if (isFlat(values)) return Array.from(values, () => 0);
  const centre = mean(values);
  const spread = deviation(values);
  return Array.from(values, (value) => (value - centre) / spread);
}

export function resample(values: ArrayLike<number>, count: number): number[] {
  return Array.from(resampleInto(new Float64Array(count), values));
}

/** Reads evenly spaced points off the line through `values`, both ends included. */
export function resampleInto(points: Float64Array, values: ArrayLike<number>): Float64Array {
  const [lastValue, lastPoint] = [values.length - 1, points.length - 1];
  for (let i = 0; i <= lastPoint; i++) points[i] = interpolateAt(values, (i * lastValue) / lastPoint);
  return points;
}

export function interpolateAt(values: ArrayLike<number>, position: number): number {
  const below = Math.floor(position);
  const share = position - below;
  return share === 0 ? values[below] : values[below] + (values[below + 1] - values[below]) * share;
}

export function percentChange(from: number, to: number): number {
  return ((to - from) / from) * 100;
}
