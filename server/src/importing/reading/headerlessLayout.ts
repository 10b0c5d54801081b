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
  const [open, high, low, close] = count === 1 ? [-1, -1, -1, start] : priceOrder(rows.slice(at), start);
  const after = start + 4;
  const inStep = count === 6 && adjustedCloseFollows(rows.slice(at), close);
  const adjusted = inStep ? after : -1;
  // Kraken's service puts the average price before the volume.
  const isAverage = ({ cells }: CsvRow): boolean =>
    +cells[after + 1] === 0 || (+cells[low] <= +cells[after] && +cells[after] <= +cells[high]);
  const skipped = inStep || (count === 7 && rows.slice(at).every(isAverage));
  const volume = count > 4 ? after + (skipped ? 1 : 0) : -1;
  const prices = [{ open, high, low, close, adjusted, volume }];
  return {
    delimiter,
    firstLine: line,
    width: cells.length,
    header: [],
    namesClose: false,
    snapshots: false,
    date: 0,
    clock,
    ticker: -1,
    series: -1,
    prices,
  };
}

/** Where the open, high, low and close stand: as usual, as Coinbase has them, and as Bitfinex and KuCoin do. */
const PRICE_ORDERS = [
  [0, 1, 2, 3],
  [2, 1, 0, 3],
  [0, 2, 3, 1],
];
const MIN_ROWS_TO_REORDER = 5;

/** The usual order, unless the prices bear out another: high and low span them, and a close is the next open. */
function priceOrder(rows: CsvRow[], start: number): number[] {
  const orders = PRICE_ORDERS.map((order) => order.map((position) => start + position));
  const table = rows.map(({ cells }) => cells.map(Number)).sort((a, b) => a[0] - b[0]);
  const spans = ([open, high, low, close]: number[]): boolean =>
    table.every(
      (row) => row[high] >= Math.max(row[open], row[close]) && row[low] <= Math.min(row[open], row[close]),
    );
  const gaps = (from: number, to: number): number =>
    table.slice(1).reduce((sum, row, i) => sum + Math.abs(row[to] - table[i][from]), 0);
  if (table.length < MIN_ROWS_TO_REORDER || Number.isNaN(table[0][0]) || spans(orders[0])) return orders[0];
  return (
    orders.find((order) => spans(order) && gaps(order[3], order[0]) < gaps(order[0], order[3]) / 4) ??
    orders[0]
  );
}

/** Yahoo puts the adjusted close before the volume. Unlike a volume, it keeps in step with the close. */
function adjustedCloseFollows(rows: CsvRow[], close: number): boolean {
  const next = rows.map(({ cells }) => parseFloat(cells[close + 1]));
  const ratios = rows.map(({ cells }, i) => next[i] / parseFloat(cells[close])).filter((ratio) => ratio > 0);
  return (
    ratios.length > 2 && Math.max(...ratios) < 1.1 * Math.min(...ratios) && ratios[0] <= 1 && !isFlat(next)
  );
}
