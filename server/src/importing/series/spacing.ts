import { DAY_MS, HOUR_MS, MINUTE_MS } from '@echoes/core';
import type { StoredTimeframe } from '../../archive/timeframes';
import { counted } from '../../counted';
import { BadFile } from '../badFile';

/** From this many rows on, the spacing counts for more than the file's name. */
const MIN_SPACING_ROWS = 5;
const GAP_SAMPLE = 500;

/**
 * The usual time between rows, or NaN for a single one. It is the lower quartile of the gaps, as nights,
 * weekends and quiet hours only ever lengthen them.
 */
export function spacingOf(times: Float64Array): number {
  const sorted = times.slice(-GAP_SAMPLE).sort();
  const gaps = sorted
    .map((time, i) => time - sorted[i - 1])
    .filter((gap) => gap > 0)
    .sort();
  return gaps.length === 0 ? NaN : gaps[Math.floor(gaps.length / 4)];
}

export function isFinerThanHours(spacing: number): boolean {
  return spacing <= HOUR_MS / 2;
}

/** `walls` are the times as written, skipped rows included. `names` are the file's and its folder's. */
export function timeframeOf(walls: Float64Array, names: string[], stated?: StoredTimeframe): StoredTimeframe {
  const spacing = spacingOf(walls);
  const allMidnight = walls.subarray(-GAP_SAMPLE).every((wall) => wall % DAY_MS === 0);
  const days = Math.round(spacing / DAY_MS);
  const hourly = spacing <= HOUR_MS + MINUTE_MS;
  // An hour either way allows for daylight saving.
  const daily = days >= 1 && days <= 4 && Math.abs(spacing - days * DAY_MS) <= HOUR_MS;
  const few = walls.length < MIN_SPACING_ROWS;
  if (stated) {
    const contradicted = stated === '1d' ? spacing < DAY_MS / 2 : allMidnight && !few;
    if (contradicted)
      throw new BadFile(`its candles are ${inWords(spacing)} apart, so they are not ${stated}.`);
    return stated;
  }
  if (hourly) return '1h';
  const named = few ? names.map(timeframeNamedBy).find(Boolean) : undefined;
  if (named) return named;
  if (daily || (allMidnight && Number.isNaN(spacing))) return '1d';
  if (Number.isNaN(spacing))
    throw new BadFile('one candle shows no timeframe. Give --timeframe 1h or --timeframe 1d.');
  throw new BadFile(
    `its candles are ${inWords(spacing)} apart. Import daily or hourly ones, from which 1w and 4h are built; ` +
      `if these are just sparse, give --timeframe ${allMidnight || spacing >= DAY_MS ? '1d' : '1h'}.`,
  );
}

function timeframeNamedBy(name: string): StoredTimeframe | undefined {
  const words = name.toLowerCase().split(/[^a-z\d]+/);
  if (words.some((word) => /^(1h|h1|60m?|hourly)$/.test(word))) return '1h';
  return words.some((word) => /^(1d|d1|1440|daily)$/.test(word)) ? '1d' : undefined;
}

function inWords(spacing: number): string {
  const [unit, size] =
    spacing >= DAY_MS ? ['day', DAY_MS] : spacing >= HOUR_MS ? ['hour', HOUR_MS] : ['minute', MINUTE_MS];
  return counted(Math.round(spacing / size), unit);
}
