import { timeText } from '@echoes/core';
import type { StoredTimeframe } from '../archive/timeframes';
import { counted } from '../counted';
import type { Refused } from './files/priceFiles';
import type { Jump } from './series/splits';
import { emptyTally, NOTES, ROW_NOTES, type Tally } from './tally';

const STATES = ['new', 'updated', 'unchanged'] as const;
const MAX_LISTED = 12;
const figures = new Intl.NumberFormat('en-US');

interface SeriesReport {
  symbolId: string;
  timeframe: StoredTimeframe;
  state: (typeof STATES)[number];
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
  published?: boolean;
}

function section(title: string, lines: string[]): string[] {
  if (lines.length === 0) return [];
  const rest = lines.length > MAX_LISTED ? [`and ${lines.length - MAX_LISTED} more`] : [];
  return [title, ...[...lines.slice(0, MAX_LISTED), ...rest].map((line) => `  ${line}`)];
}

function nameOf({ symbolId, timeframe }: SeriesReport): string {
  return `${symbolId} ${timeframe}`;
}

function factor(ratio: number): string {
  return `×${Number(ratio.toPrecision(4))}`;
}

function describeSeries(series: SeriesReport[]): string[] {
  if (series.length === 0) return [];
  const symbols = new Set(series.map(({ symbolId }) => symbolId)).size;
  const candles = series.reduce((sum, one) => sum + one.candles, 0);
  const added = series.reduce((sum, one) => sum + Math.max(0, one.added), 0);
  const total = `Imported ${counted(symbols, 'symbol')} with ${counted(candles, 'candle')}, ${figures.format(added)} of them new.`;
  if (series.length <= MAX_LISTED) {
    const lines = series.map((one) => `${nameOf(one)}: ${counted(one.candles, 'candle')}, ${one.state}`);
    return [total, ...section('Series:', lines)];
  }
  const states = STATES.flatMap((state) => {
    const count = series.filter((one) => one.state === state).length;
    return count > 0 ? [`${figures.format(count)} ${state}`] : [];
  });
  return [total, `Series: ${states.join(', ')}.`];
}

/** The lines of the report. Refused files are not among them, as they belong on standard error. */
export function describeImport({ series, tally, listings, passedOver, published }: ImportReport): string[] {
  const rows = NOTES.filter((note) => tally[note] > 0).map(
    (note) => `${figures.format(tally[note]).padStart(9)} ${ROW_NOTES[note]}`,
  );
  const scales = series.flatMap((one) => one.scales.map((scale) => `${nameOf(one)} ${factor(scale)}`));
  const jumps = series
    .flatMap((one) => one.jumps.map((jump) => ({ name: nameOf(one), ...jump })))
    .sort((a, b) => b.time - a.time)
    .map(({ name, time, ratio }) => `${name} ${timeText(time, '1d')} ${factor(ratio)}`);
  return [
    ...describeSeries(series),
    ...section('Rows:', rows),
    ...section('Older prices rescaled to meet the newer ones, as after a split or dividend:', scales),
    ...section('Jumps that are real moves or unadjusted splits, newest first (left as they are):', jumps),
    ...(listings > 0 ? [`Read ${counted(listings, 'name')} from symbols.csv.`] : []),
    ...(passedOver > 0
      ? [`Passed over ${counted(passedOver, 'file')}: empty, or not named as price files are.`]
      : []),
    ...(published ? [] : ['The archive is unchanged.']),
  ];
}
