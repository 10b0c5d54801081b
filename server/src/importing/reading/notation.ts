// Settles, over the whole file, what one cell leaves open: 01/02/2024, 1.234 and 86400000.
import { BadFile, quoted } from '../badFile';
import type { DateOrder, DecimalMark, ImportOptions } from '../options';
import { numberColumns, type Layout } from './layout';
import { markShownBy } from './numbers';
import { eachRow, type RowVisitor } from './rows';
import {
  BARE_NUMBER,
  COMPACT_DATE,
  MAX_EPOCH_SECONDS,
  plainTime,
  SHORT_FIRST,
  type TimeNotation,
} from './times';

interface Notation extends TimeNotation {
  decimal: DecimalMark;
}

/** More than the 58 days after 1970-01-01 in which milliseconds are as small as seconds. */
const TIME_SAMPLE = 60;

export function detectNotation(text: string, layout: Layout, options: ImportOptions): Notation {
  const eachPriceRow = (visit: RowVisitor): void =>
    eachRow(text, layout.delimiter, (cells, line) => line >= layout.firstLine && visit(cells, line));
  const sample: string[] = [];
  eachPriceRow((cells) => {
    const time = plainTime(cells[layout.date] ?? '');
    return /\d/.test(time) && sample.push(time) === TIME_SAMPLE;
  });
  return {
    numbers: numberedTimes(sample.filter((time) => BARE_NUMBER.test(time))),
    dateOrder: options.dateOrder ?? dateOrder(eachPriceRow, layout, sample),
    decimal: options.decimal ?? decimalMark(eachPriceRow, layout),
  };
}

function numberedTimes(sample: string[]): TimeNotation['numbers'] {
  if (sample.filter((time) => COMPACT_DATE.test(time)).length >= 0.9 * sample.length) return 'compact';
  const largest = Math.max(...sample.map((time) => Math.abs(parseFloat(time))));
  return largest < 100_000 ? 'serial' : largest < MAX_EPOCH_SECONDS ? 'seconds' : 'milliseconds';
}

function dateOrder(
  eachPriceRow: (visit: RowVisitor) => void,
  layout: Layout,
  sample: string[],
): DateOrder | undefined {
  let order: DateOrder | undefined;
  if (!sample.some((time) => SHORT_FIRST.test(time))) return undefined;
  eachPriceRow((cells) => {
    const [, first, second] = (SHORT_FIRST.exec(plainTime(cells[layout.date] ?? '')) ?? []).map(Number);
    if (first > 12) order = first > 31 ? 'ymd' : 'dmy';
    else if (second > 12) order = 'mdy';
    return order !== undefined;
  });
  return order;
}

function decimalMark(eachPriceRow: (visit: RowVisitor) => void, layout: Layout): DecimalMark {
  const priceColumns = new Set(numberColumns(layout));
  let mark: DecimalMark | undefined;
  let markElsewhere: DecimalMark | undefined;
  let ambiguous: { cell: string; line: number } | undefined;
  eachPriceRow((cells, line) => {
    if (!/\d/.test(cells[layout.date] ?? '')) return false;
    return cells.some((cell, column) => {
      if (column === layout.date || column === layout.clock || column === layout.ticker) return false;
      const shown = /[.,]/.test(cell) ? markShownBy(cell.replace('%', '')) : undefined;
      if (!priceColumns.has(column)) markElsewhere ??= shown === 'either' ? undefined : shown;
      else if (shown !== 'either') mark = shown;
      else if (!ambiguous || (cell.includes(',') && !ambiguous.cell.includes(',')))
        ambiguous = { cell, line };
      return mark !== undefined;
    });
  });
  mark ??= markElsewhere;
  // 109.125 is a decimal, except among the semicolons of countries that write thousands so.
  if (mark || !ambiguous || (layout.delimiter !== ';' && !ambiguous.cell.includes(',')))
    return mark ?? 'point';
  throw new BadFile(
    `${quoted(ambiguous.cell)} may hold decimals or thousands. ` +
      'Name the decimal mark with --decimal point or --decimal comma.',
    ambiguous.line,
  );
}
