import { timeText } from '@echoes/core';
import { nameText, type SeriesName } from '../archive/summary';
import { counted } from '../counted';
import type { Refused } from './files/priceFiles';
import type { Joined, Piece } from './import.worker';
import type { Jump } from './series/splits';
import { NOTES, ROW_NOTES, type Tally } from './tally';

const STATES = ['new', 'updated', 'replaced', 'unchanged'] as const;
const MAX_LISTED = 12;
const figures = new Intl.NumberFormat('en-US');

interface SeriesReport extends SeriesName, Pick<Joined, 'scales' | 'jumps' | 'dropped'> {
  state: (typeof STATES)[number];
  candles: number;
  added: number;
}

export interface ImportReport {
  dryRun: boolean;
  /** All that was read, whether or not it could be merged. */
  pieces: Piece[];
  series: SeriesReport[];
  tally: Tally;
  listings: number;
  refused: Refused[];
  /** The labels of files that went in without their unfinished last row. */
  cutFiles: string[];
  passedOver: number;
  changed?: boolean;
  /** These prices take the place of the starter archive. */
  firstImport?: boolean;
}

export function section(title: string, lines: string[], limit = MAX_LISTED): string[] {
  if (lines.length === 0) return [];
  const rest = lines.length > limit ? [`and ${lines.length - limit} more`] : [];
  return [title, ...[...lines.slice(0, limit), ...rest].map((line) => `  ${line}`)];
}

function factor(ratio: number): string {
  return `×${Number(ratio.toPrecision(Math.abs(ratio - 1) < 0.001 ? 7 : 4))}`;
}

export function describeTotals({ series, dryRun }: ImportReport): string {
  const symbols = new Set(series.map(({ symbolId }) => symbolId)).size;
  const candles = series.reduce((sum, one) => sum + one.candles, 0);
  const added = series.reduce((sum, one) => sum + Math.max(0, one.added), 0);
  return `${dryRun ? 'Would import' : 'Imported'} ${counted(symbols, 'symbol')} with ${counted(candles, 'candle')}, ${figures.format(added)} of them new.`;
}

function describeSeries({ series, dryRun }: ImportReport): string[] {
  if (dryRun || series.length <= MAX_LISTED) {
    const lines = series.map((one) => `${nameText(one)}: ${counted(one.candles, 'candle')}, ${one.state}`);
    return section('Series:', lines, Infinity);
  }
  const states = STATES.flatMap((state) => {
    const count = series.filter((one) => one.state === state).length;
    return count > 0 ? [`${figures.format(count)} ${state}`] : [];
  });
  return [`Series: ${states.join(', ')}.`];
}

function describeDropped({ dropped, ...name }: SeriesReport): string[] {
  if (!dropped?.length) return [];
  const span = [dropped[0], dropped[dropped.length - 1]].map((time) => timeText(time, name.timeframe));
  return [`${nameText(name)}: dropped ${counted(dropped.length, 'candle')}, ${span.join(' to ')}`];
}

/** The lines of the report. Refused files are not among them, as they belong on standard error. */
export function describeImport(report: ImportReport): string[] {
  const { series, tally, listings, passedOver, changed, dryRun } = report;
  const rows = NOTES.filter((note) => tally[note] > 0).map(
    (note) => `${figures.format(tally[note]).padStart(9)} ${ROW_NOTES[note]}`,
  );
  const scales = series.flatMap((one) => one.scales.map((scale) => `${nameText(one)} ${factor(scale)}`));
  const jumps = (kind: Jump['kind']): string[] =>
    series
      .flatMap((one) => one.jumps.filter((jump) => jump.kind === kind).map((jump) => ({ one, ...jump })))
      .sort((a, b) => b.time - a.time)
      .map(({ one, time, ratio }) => `${nameText(one)} ${timeText(time, one.timeframe)} ${factor(ratio)}`);
  return [
    ...(series.length > 0 ? [describeTotals(report), ...describeSeries(report)] : []),
    ...section(
      'History that --replace drops ("echoes undo" brings it back):',
      series.flatMap(describeDropped),
      Infinity,
    ),
    ...section('Rows:', rows, Infinity),
    ...section('Older prices rescaled to meet the newer ones, as after a split or dividend:', scales),
    ...section(
      'Suspected splits, left as they are. Each is a break, which no search crosses:',
      jumps('split'),
      Infinity,
    ),
    ...section(
      'Moves by a factor of 5 or more, real or from a split. Each is a break:',
      jumps('jump'),
      Infinity,
    ),
    ...(listings > 0 ? [`Read ${counted(listings, 'name')} from symbols.csv.`] : []),
    ...(passedOver > 0
      ? [`Passed over ${counted(passedOver, 'file')}: empty, or not named as price files are.`]
      : []),
    ...(dryRun
      ? ['This was a dry run: the archive is unchanged.']
      : changed
        ? []
        : ['The archive is unchanged.']),
  ];
}
