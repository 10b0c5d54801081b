// The options that several commands share. Those of a search follow core's schemas.
import {
  DAY_MS,
  DEFAULT_HORIZON,
  FLAG_FILTERS,
  HORIZONS,
  horizonSchema,
  matchFiltersSchema,
  MAX_FILTER_SYMBOLS,
  SCOPES,
  TIMEFRAMES,
  WINDOW_LENGTH,
  windowLengthSchema,
  type FlagFilter,
  type MatchFilters,
  type PatternWindow,
} from '@echoes/core';
import { Option, type Command } from 'commander';
import { z } from 'zod';

export interface SearchOptions
  extends Pick<MatchFilters, FlagFilter | 'scope'>, Pick<PatternWindow, 'timeframe' | 'length' | 'horizon'> {
  end?: number;
  symbols?: string[];
  from?: number;
  to?: number;
  json?: boolean;
  csv?: boolean;
}

export const SYMBOL_HELP = 'a ticker such as AAPL, or an id such as crypto:BTC';

export const timeframeOption = new Option('--timeframe <frame>', 'the size of a candle')
  .choices(TIMEFRAMES)
  .default('1d');

/** A time with no zone is UTC, and a date alone stands for the moment `intoDayMs` after it begins. */
function momentSchema(intoDayMs: number): z.ZodType<number> {
  return z.union([
    z.iso.date().transform((day) => Date.parse(day) + intoDayMs),
    z.iso.datetime({ offset: true }).transform(Date.parse),
    z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }).transform(Date.parse),
    z.iso.datetime({ local: true }).transform((time) => Date.parse(`${time}Z`)),
  ]);
}

const yearSchema = z
  .string()
  .regex(/^[1-9]\d{3}$/)
  .transform(Number);
const startSchema = momentSchema(0).or(yearSchema.transform((year) => Date.UTC(year)));
/** Takes in the whole of a day or a year. */
export const endSchema = momentSchema(DAY_MS - 1).or(yearSchema.transform((year) => Date.UTC(year + 1) - 1));
const DATE_FORMS = 'a date such as 2020-03-23, a year, or a time such as 2020-03-23T14:30';

const namesSchema = z
  .string()
  .transform((names) => names.split(','))
  .pipe(z.array(z.string().trim().min(1)).max(MAX_FILTER_SYMBOLS));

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
      DATE_FORMS,
    ),
    checkedOption(
      '--length <candles>',
      lengths,
      z.coerce.number().pipe(windowLengthSchema),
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
    checkedOption(
      '--symbols <a,b>',
      helpOf('symbolIds'),
      namesSchema,
      `1 to ${MAX_FILTER_SYMBOLS} tickers or ids, with commas between`,
    ),
    checkedOption('--from <date>', helpOf('fromT'), startSchema, DATE_FORMS),
    checkedOption('--to <date>', helpOf('toT'), endSchema, DATE_FORMS),
    ...FLAG_FILTERS.map(
      (name) => new Option(`--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`, helpOf(name)),
    ),
    new Option('--json', 'print the answer of the API, a line for each symbol'),
    new Option('--csv', 'print one table for all the symbols').conflicts('json'),
  ];
  for (const option of options) command.addOption(option);
  return command;
}
