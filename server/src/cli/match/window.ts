import { candlesNeeded, DAY_MS, Refusal, type PatternWindow } from '@echoes/core';
import { z } from 'zod';

/** A day means the whole of it, and a time with no zone is UTC. */
export const endSchema = z.union(
  [
    z.iso.date().transform((day) => Date.parse(day) + DAY_MS - 1),
    z.iso.datetime({ offset: true }).transform(Date.parse),
    z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }).transform(Date.parse),
    z.iso.datetime({ local: true }).transform((time) => Date.parse(`${time}Z`)),
  ],
  'must be a date such as 2020-03-23, or a time such as 2020-03-23T14:30',
);

/** The window whose last candle is the newest one that opened at or before `end`. */
export function windowEnding(
  times: Float64Array,
  end: number,
  frame: Omit<PatternWindow, 'startT' | 'endT'>,
): PatternWindow {
  const count = times.findLastIndex((time) => time <= end) + 1;
  if (count < frame.length) {
    const needed = count === times.length ? candlesNeeded(frame.length, frame.horizon) : frame.length;
    throw new Refusal(
      'not_enough_history',
      `Not enough history: ${frame.symbolId} has ${count} candles up to there, and the window needs ${needed}.`,
    );
  }
  return { ...frame, startT: times[count - frame.length], endT: times[count - 1] };
}
