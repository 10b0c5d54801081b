import { isFlat, mean } from '@echoes/core';

/** Scores are rounded to this many parts, so that rounding noise never decides an order. */
const SCORE_PARTS = 1e9;

/** Returns the exact score against `pattern`: Pearson's r in two float64 passes, capped and rounded. */
export function scorerFor(pattern: Float64Array): (values: Float64Array) => number {
  const patternMean = mean(pattern);
  const centred = pattern.map((value) => value - patternMean);
  const patternNorm = Math.sqrt(centred.reduce((sum, value) => sum + value * value, 0));

  return (values) => {
    if (isFlat(values)) return 0;
    const centre = mean(values);
    let products = 0;
    let squares = 0;
    for (let i = 0; i < values.length; i++) {
      const offset = values[i] - centre;
      products += centred[i] * offset;
      squares += offset * offset;
    }
    const r = products / (patternNorm * Math.sqrt(squares));
    return Math.round(Math.min(1, r) * SCORE_PARTS) / SCORE_PARTS;
  };
}

/** Out of 100, with no digits beyond the score's own. */
export function toSimilarity(score: number): number {
  return Math.round(score * SCORE_PARTS) / (SCORE_PARTS / 100);
}
