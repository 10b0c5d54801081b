import { isFlat } from '@echoes/core';
import type { Layout } from './layout';
import { looksNumeric } from './numbers';
import type { CsvRow } from './rows';
import { looksLikeTime } from './times';

/** With no header, the columns are a time, perhaps a clock, then open, high, low, close and volume, or a close. */
export function headerlessLayout(rows: CsvRow[], delimiter: string): Layout | undefined {
  const at = rows.findIndex(({ cells }) => cells.length > 1 && looksLikeTime(cells[0]));
  if (at < 0) return undefined;
  const { cells, line } = rows[at];
  const filled = (row: string[]): number => row.findLastIndex(Boolean) + 1;
  // A header that was not understood may give another order.
  if (rows.slice(0, at).some((row) => row.cells.filter(Boolean).length >= filled(cells))) return undefined;
  const compactClock = /^\d{8}$/.test(cells[0]) && /^\d{6}$/.test(cells[1]) && cells.length > 6;
  const clock = cells[1].includes(':') || compactClock ? 1 : -1;
  const start = clock < 0 ? 1 : 2;
  const count = filled(cells) - start;
  const numeric = (row: CsvRow): boolean =>
    row.cells.slice(start, start + Math.min(count, 4)).every(looksNumeric);
  if ((count !== 1 && count < 4) || !rows.slice(at).some((row) => row.cells.length > start && numeric(row)))
    return undefined;
  const [open, high, low, close] =
    count === 1 ? [-1, -1, -1, start] : [start, start + 1, start + 2, start + 3];
  const inStep = count === 6 && adjustedCloseFollows(rows.slice(at), close);
  const [adjusted, volume] = inStep ? [close + 1, close + 2] : [-1, count > 4 ? close + 1 : -1];
  const prices = [{ open, high, low, close, adjusted, volume }];
  return {
    delimiter,
    firstLine: line,
    width: cells.length,
    hasHeader: false,
    date: 0,
    clock,
    ticker: -1,
    prices,
  };
}

/** Yahoo puts the adjusted close before the volume. Unlike a volume, it keeps in step with the close. */
function adjustedCloseFollows(rows: CsvRow[], close: number): boolean {
  const next = rows.map(({ cells }) => parseFloat(cells[close + 1]));
  const ratios = rows.map(({ cells }, i) => next[i] / parseFloat(cells[close])).filter((ratio) => ratio > 0);
  return (
    ratios.length > 2 && Math.max(...ratios) < 1.1 * Math.min(...ratios) && ratios[0] <= 1 && !isFlat(next)
  );
}
