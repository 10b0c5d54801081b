// Builds the longer timeframes from the stored ones. A built candle exists only once it has closed.
import { DAY_MS, HOUR_MS, suspectedSplits, type SymbolKind, type Timeframe } from '@echoes/core';
import { rollUp, sliceColumns, type CandleColumns } from './columns';

export const STORED_TIMEFRAMES = ['1h', '1d'] as const;
export type StoredTimeframe = (typeof STORED_TIMEFRAMES)[number];

/** What each stored timeframe can supply, itself first. */
export const BUILT_FROM: Record<StoredTimeframe, readonly Timeframe[]> = {
  '1h': ['1h', '4h', '1d', '1w'],
  '1d': ['1d', '1w'],
};

const WEEK_MS = 7 * DAY_MS;
const FIRST_MONDAY = 4 * DAY_MS;
const STOCK_HOURS = { firstPart: 4, day: 7 };

export function floorTo(time: number, step: number): number {
  return Math.floor(time / step) * step;
}

export function buildTimeframe(
  source: CandleColumns,
  kind: SymbolKind,
  from: StoredTimeframe,
  to: Timeframe,
): CandleColumns {
  if (to === from || source.t.length === 0) return source;
  if (to === '1w') return weeks(buildTimeframe(source, kind, from, '1d'), kind);
  if (kind === 'crypto') return clockPeriods(source, to === '4h' ? 4 * HOUR_MS : DAY_MS);
  return to === '4h' ? stockHalfDays(source) : stockDays(source);
}

/**
 * The candles of timeframe `to` before which a suspected split lies. A built candle with a split inside it mixes
 * both price levels, so a break lies on each side of it.
 */
export function splitTimesOf(
  source: CandleColumns,
  kind: SymbolKind,
  from: StoredTimeframe,
  to: Timeframe,
): number[] {
  const stored = kind === 'stock' ? suspectedSplits(source) : [];
  if (to === from || stored.length === 0) return stored;
  // Built as a volume is, the marks count a candle's splits. Built as an open is, they show one at its start.
  const marks = source.t.map((time) => Number(stored.includes(time)));
  const { t, o: atStart, v: count } = buildTimeframe({ ...source, o: marks, v: marks }, kind, from, to);
  return [...t.filter((_, i) => count[i] > 0 || count[i - 1] > atStart[i - 1])];
}

/**
 * Gives the trading date of a stock's intraday time. Days turn at midnight UTC, unless the series trades
 * through it (New York's evening, Sydney's morning): then they turn at the nearest hour without trades.
 */
export function tradingDateOf(times: Float64Array): (time: number) => number {
  const traded = new Array<boolean>(24).fill(false);
  for (const time of times) traded[Math.floor((time - floorTo(time, DAY_MS)) / HOUR_MS)] = true;
  const hoursAfter = traded.indexOf(false);
  const hoursBefore = 23 - traded.lastIndexOf(false);
  const turn = hoursAfter < 0 ? 0 : hoursAfter <= hoursBefore ? hoursAfter : -hoursBefore;
  return (time) => floorTo(time - turn * HOUR_MS, DAY_MS);
}

function closedOnly(built: CandleColumns, lastIsClosed: boolean): CandleColumns {
  return lastIsClosed ? built : sliceColumns(built, 0, -1);
}

function weeks(days: CandleColumns, kind: SymbolKind): CandleColumns {
  // A stock's Sunday candle is the evening session that opens the week after.
  const lead = kind === 'stock' ? DAY_MS : 0;
  const mondayOf = (time: number): number => floorTo(time + lead - FIRST_MONDAY, WEEK_MS) + FIRST_MONDAY;
  const last = days.t[days.t.length - 1];
  return closedOnly(
    rollUp(days, (i) => mondayOf(days.t[i])),
    last - mondayOf(last) >= (kind === 'stock' ? 4 : 6) * DAY_MS,
  );
}

function clockPeriods(hours: CandleColumns, period: number): CandleColumns {
  const last = hours.t[hours.t.length - 1];
  return closedOnly(
    rollUp(hours, (i) => floorTo(hours.t[i], period)),
    last + HOUR_MS >= floorTo(last, period) + period,
  );
}

interface TradingDays {
  dates: Float64Array;
  /** How many candles of its day come before each one. */
  positions: Int32Array;
  lastIsClosed: boolean;
}

function tradingDays(times: Float64Array): TradingDays {
  const dates = times.map(tradingDateOf(times));
  const positions = new Int32Array(times.length);
  for (let i = 1; i < times.length; i++) if (dates[i] === dates[i - 1]) positions[i] = positions[i - 1] + 1;
  // Seven candles make a day, except where sessions run longer: the two days before show that.
  const lastDayLength = positions[times.length - 1] + 1;
  const dayBefore = times.length - 1 - lastDayLength;
  const lengthAt = (end: number): number => (end < 0 ? 0 : positions[end] + 1);
  const usualLength = Math.min(lengthAt(dayBefore), lengthAt(dayBefore - lengthAt(dayBefore)));
  return { dates, positions, lastIsClosed: lastDayLength >= Math.max(STOCK_HOURS.day, usualLength) };
}

function stockDays(hours: CandleColumns): CandleColumns {
  const { dates, lastIsClosed } = tradingDays(hours.t);
  return closedOnly(
    rollUp(hours, (i) => dates[i]),
    lastIsClosed,
  );
}

function stockHalfDays(hours: CandleColumns): CandleColumns {
  const { positions, lastIsClosed } = tradingDays(hours.t);
  const { firstPart } = STOCK_HOURS;
  return closedOnly(
    rollUp(hours, (i) => hours.t[i - positions[i] + (positions[i] < firstPart ? 0 : firstPart)]),
    lastIsClosed || positions[positions.length - 1] + 1 === firstPart,
  );
}
