// Settles, over the whole file, whether 1.234 holds decimals or thousands.
import { BadFile, quoted } from '../badFile';
import type { DecimalMark } from '../options';
import { eachPriceRow, numberColumns, type Layout } from './layout';
import { markShownBy } from './numbers';

export function detectDecimalMark(text: string, layout: Layout): DecimalMark {
  const priceColumns = new Set(numberColumns(layout));
  let mark: DecimalMark | undefined;
  let markElsewhere: DecimalMark | undefined;
  let ambiguous: { cell: string; line: number } | undefined;
  eachPriceRow(text, layout, (cells, line) => {
    if (layout.date >= 0 && !/\d/.test(cells[layout.date] ?? '')) return false;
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
