import type { StoredTimeframe } from '../archive/timeframes';
import { timeText } from '../archive/timeText';
import { counted } from '../counted';
import type { Refused } from './files/sources';
import type { Jump } from './series/splits';
import { emptyTally, ROW_NOTES, type RowNote, type Tally } from './tally';

export interface SeriesReport {
  symbolId: string;
  timeframe: StoredTimeframe;
  state: 'new' | 'updated' | 'unchanged';
  candles: number;
  added: number;
  scales: number[];
  jumps: Jump[];
}

export interface ImportReport {
  series: SeriesReport[];
  tally: Tally;
  listings: number;
  refused: Refused[];
  passedOver: number;
  published: boolean;
}

const MAX_LISTED = 12;

export function emptyReport(): ImportReport {
  return { series: [], tally: emptyTally(), listings: 0, refused: [], passedOver: 0, published: false };
}

function section(title: string, lines: string[]): string[] {
  if (lines.length === 0) return [];
  const rest = lines.length > MAX_LISTED ? [`and ${lines.length - MAX_LISTED} more`] : [];
  return [title, ...[...lines.slice(0, MAX_LISTED), ...rest].map((line) => `  ${line}`)];
}

/** The lines of the report. Refused files are not among them, as they belong on standard error. */
export function describeImport({ series, tally, listings, passedOver, published }: ImportReport): string[] {
  const symbols = new Set(series.map(({ symbolId }) => symbolId)).size;
  const candles = series.reduce((sum, one) => sum + one.candles, 0);
  const added = series.reduce((sum, one) => sum + Math.max(0, one.added), 0);
  const nameOf = ({ symbolId, timeframe }: SeriesReport): string => `${symbolId} ${timeframe}`;
  const factor = (ratio: number): string => `×${Number(ratio.toPrecision(4))}`;
  const states = (['new', 'updated', 'unchanged'] as const)
    .map((state) => ({ state, count: series.filter((one) => one.state === state).length }))
    .filter(({ count }) => count > 0)
    .map(({ state, count }) => `${count} ${state}`);
  const jumps = series.flatMap((one) => one.jumps.map((jump) => ({ name: nameOf(one), ...jump })));

  return [
    ...(series.length === 0
      ? []
      : [
          `Imported ${counted(symbols, 'symbol')} with ${counted(candles, 'candle')}, ${added.toLocaleString('en-US')} of them new.`,
        ]),
    ...(series.length > MAX_LISTED
      ? [`Series: ${states.join(', ')}.`]
      : section(
          'Series:',
          series.map((one) => `${nameOf(one)}: ${counted(one.candles, 'candle')}, ${one.state}`),
        )),
    ...section(
      'Rows:',
      (Object.keys(ROW_NOTES) as RowNote[])
        .filter((note) => tally[note] > 0)
        .map((note) => `${tally[note].toLocaleString('en-US').padStart(9)} ${ROW_NOTES[note]}`),
    ),
    ...section(
      'Older prices rescaled to meet the newer ones, as after a split or dividend:',
      series.flatMap((one) => one.scales.map((scale) => `${nameOf(one)} ${factor(scale)}`)),
    ),
    ...section(
      'Jumps that look like unadjusted splits, newest first (left as they are):',
      jumps
        .sort((a, b) => b.time - a.time)
        .map(({ name, time, ratio }) => `${name} ${timeText(time, '1d')} ${factor(ratio)}`),
    ),
    ...(listings > 0 ? [`Read ${counted(listings, 'name')} from symbols.csv.`] : []),
    ...(passedOver > 0
      ? [`Passed over ${counted(passedOver, 'file')}: empty, or not named as price files are.`]
      : []),
    ...(published ? [] : ['The archive is unchanged.']),
  ];
}
