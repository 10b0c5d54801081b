// What the sparklines and the overlay draw, before it is scaled to pixels.
import { deviation, mean, resample, zScores, type Match } from '@echoes/core';

type Path = Pick<Match, 'path' | 'length'>;

export function windowCloses({ path, length }: Path): number[] {
  return path.slice(0, length);
}

export function horizonOf({ path, length }: Path): number {
  return path.length - length;
}

/** Gives `values` the mean and deviation of `target`, which may have another number of points. */
export function fitOnto(values: readonly number[], target: readonly number[]): number[] {
  const aligned = resample(target, values.length);
  const [centre, spread] = [mean(aligned), deviation(aligned)];
  return zScores(values).map((score) => centre + score * spread);
}
