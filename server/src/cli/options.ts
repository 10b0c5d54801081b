// The options that several commands share. Those of a search follow core's schemas.
import {
  DAY_MS,
  DEFAULT_HORIZON,
  FLAG_FILTERS,
  HORIZONS,
  horizonSchema,
  matchFiltersSchema,
  patternWindowSchema,
  SCOPES,
  TIMEFRAMES,
  WINDOW_LENGTH,
  type MatchFilters,
  type PatternWindow,
} from '@echoes/core';
import { Option, type Command } from 'commander';
import { z } from 'zod';

export interface SearchOptions extends MatchFilters, Pick<PatternWindow, 'timeframe' | 'length' | 'horizon'> {
  end?: number;
  json?: boolean;
}

export const SYMBOL_HELP = 'a ticker such as AAPL, or an id such as crypto:BTC';

export const timeframeOption = new Option('--timeframe <frame>', 'the size of a candle')
  .choices(TIMEFRAMES)
  .default('1d');

/** A day means the whole of it, and a time with no zone is UTC. */
export const endSchema = z.union([
  z.iso.date().transform((day) => Date.parse(day) + DAY_MS - 1),
  z.iso.datetime({ offset: true }).transform(Date.parse),
  z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }).transform(Date.parse),
  z.iso.datetime({ local: true }).transform((time) => Date.parse(`${time}Z`)),
]);

function checkedOption(flags: string, help: string, schema: z.ZodType, expected: string): Option {
  const option = new Option(flags, help);
  return option.argParser((text) => {
    const { success, data } = schema.safeParse(text);
    if (!success) throw new Error(`${option.long} must be ${expected}.`);
    return data;
  });
}

function helpOf(filter: keyof MatchFilters): string {
  return matchFiltersSchema.shape[filter].unwrap().description ?? '';
}

export function withSearchOptions(command: Command): Command {
  const lengths = `${WINDOW_LENGTH.min} to ${WINDOW_LENGTH.max}`;
  const options = [
    checkedOption(
      '--end <date>',
      'end on the last candle up to this date or UTC time (default: the newest)',
      endSchema,
      'a date such as 2020-03-23, or a time such as 2020-03-23T14:30',
    ),
    checkedOption(
      '--length <candles>',
      lengths,
      z.coerce.number().pipe(patternWindowSchema.shape.length),
      `a whole number from ${lengths}`,
    ).default(WINDOW_LENGTH.default),
    checkedOption(
      '--horizon <candles>',
      `how far to follow each echo: ${HORIZONS.join(', ')}`,
      z.coerce.number().pipe(horizonSchema),
      `one of ${HORIZONS.join(', ')}`,
    ).default(DEFAULT_HORIZON),
    timeframeOption,
    new Option('--scope <scope>', helpOf('scope')).choices(SCOPES).default('all'),
    ...FLAG_FILTERS.map(
      (name) => new Option(`--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`, helpOf(name)),
    ),
  ];
  for (const option of options) command.addOption(option);
  return command;
}
