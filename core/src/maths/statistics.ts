import { CALL_PCT, TOP_MATCHES } from '../limits';
import type { Baseline, Frequency, Outcome, OutcomeStats } from '../match';
import { interpolateAt, mean, zScores } from './series';

interface Quartiles {
  p25: number;
  median: number;
  p75: number;
}

export function quartiles(values: readonly number[]): Quartiles {
  const sorted = Float64Array.from(values).sort();
  const at = (share: number): number => interpolateAt(sorted, share * (sorted.length - 1));
  return { p25: at(0.25), median: at(0.5), p75: at(0.75) };
}

/** Describes the top of a list that is ranked by similarity. A return of exactly 0 counts as down. */
export function outcomeStats(ranked: readonly Pick<Outcome, 'forwardReturnPct'>[]): OutcomeStats | null {
  const returns = ranked.slice(0, TOP_MATCHES).map((match) => match.forwardReturnPct);
  if (returns.length === 0) return null;
  const upPct = (returns.filter((move) => move > 0).length * 100) / returns.length;
  const { p25, median, p75 } = quartiles(returns);
  return { count: returns.length, upPct, downPct: 100 - upPct, medianMovePct: median, p25, p75 };
}

export function risenCount({ count, upPct }: OutcomeStats): number {
  return Math.round((count * upPct) / 100);
}

const Z_95 = 1.959963984540054;

/** The 95% Wilson score interval of a share, in percent. */
export function wilsonInterval(successes: number, count: number): { lowPct: number; highPct: number } {
  const zSquared = Z_95 ** 2;
  const centre = (successes + zSquared / 2) / (count + zSquared);
  const reach =
    (Z_95 * Math.sqrt((successes * (count - successes)) / count + zSquared / 4)) / (count + zSquared);
  return { lowPct: Math.max(0, centre - reach) * 100, highPct: Math.min(1, centre + reach) * 100 };
}

/** The share that rose is the same as usual while its Wilson interval holds the baseline. */
export function compareWithBaseline(
  stats: OutcomeStats,
  { upPct }: Baseline,
): 'same' | 'higher' | 'lower' | null {
  if (upPct === null) return null;
  const { lowPct, highPct } = wilsonInterval(risenCount(stats), stats.count);
  return lowPct > upPct ? 'higher' : highPct < upPct ? 'lower' : 'same';
}

/** The way that enough of the echoes went to count as a call. */
export function callOf(upPct: number): 'up' | 'down' | null {
  return upPct >= CALL_PCT ? 'up' : 100 - upPct >= CALL_PCT ? 'down' : null;
}

/** The n of "1 chart in n", to the two digits that an estimate deserves. Null when no chart is similar. */
export function oneIn({ sharePct }: Frequency): number | null {
  return sharePct ? Math.round(Number((100 / sharePct).toPrecision(2))) : null;
}

const TREND_MIN_R = 0.9;

/** Whether a straight line, rising or falling, is itself a close match of these closes. */
export function isMostlyTrend(closes: readonly number[]): boolean {
  const line = zScores(closes.map((_, i) => i));
  return Math.abs(mean(zScores(closes).map((z, i) => z * line[i]))) >= TREND_MIN_R;
}
