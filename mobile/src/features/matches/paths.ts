// What the sparklines and the overlay draw, before it is scaled to pixels.
import {
  deviation,
  mean,
  percentChange,
  quartiles,
  resample,
  TOP_MATCHES,
  zScores,
  type Match,
} from '@echoes/core';

type Path = Pick<Match, 'path' | 'length'>;

export function windowCloses({ path, length }: Path): number[] {
  return path.slice(0, length);
}

export function horizonOf({ path, length }: Path): number {
  return path.length - length;
}

/** The percentage move from the window's last close to each close since, starting with its own 0. */
export function forwardMoves({ path, length }: Path): number[] {
  return path.slice(length - 1).map((close) => percentChange(path[length - 1], close));
}

/** Where those percentage moves lead from a price. */
export function pricesFrom(price: number, moves: readonly number[]): number[] {
  return moves.map((move) => price * (1 + move / 100));
}

/** Gives `values` the mean and deviation of `target`, which may have another number of points. */
export function fitOnto(values: readonly number[], target: readonly number[]): number[] {
  const aligned = resample(target, values.length);
  const [centre, spread] = [mean(aligned), deviation(aligned)];
  return zScores(values).map((score) => centre + score * spread);
}

export interface Fan {
  p25: number[];
  median: number[];
  p75: number[];
}

/** The quartiles of the top matches' moves at each candle of the horizon. It ends on the statistics shown. */
export function fanOf(ranked: readonly Path[]): Fan {
  const paths = ranked.slice(0, TOP_MATCHES).map(forwardMoves);
  const steps = paths[0].map((_, step) => quartiles(paths.map((moves) => moves[step])));
  return {
    p25: steps.map(({ p25 }) => p25),
    median: steps.map(({ median }) => median),
    p75: steps.map(({ p75 }) => p75),
  };
}
