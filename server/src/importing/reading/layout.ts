// Works out from a file's first rows which column holds what.
import { isFlat } from '@echoes/core';
import { BadFile, notUnicode, quoted } from '../badFile';
import { findColumn, isKnownName, plainName } from './columnNames';
import { looksNumeric } from './numbers';
import { DELIMITERS, firstRows, type Row } from './rows';
import { looksLikeClock, looksLikeTime } from './times';

/** Column numbers, -1 for one that is absent. */
export interface PriceColumns {
  /** Set where the header names the instrument. */
  ticker?: string;
  open: number;
  high: number;
  low: number;
  close: number;
  adjusted: number;
  volume: number;
}

export interface Layout {
  delimiter: string;
  /** The line of the first row of prices. */
  firstLine: number;
  width: number;
  headed: boolean;
  date: number;
  clock: number;
  ticker: number;
  /** One set, or one for each instrument where they stand side by side. */
  prices: PriceColumns[];
}

export const NUMBER_ROLES = ['open', 'high', 'low', 'close', 'adjusted', 'volume'] as const;

/** From left to right. */
export function numberColumns({ prices }: Layout): number[] {
  const columns = prices.flatMap((set) => NUMBER_ROLES.map((role) => set[role]));
  return columns.filter((column) => column >= 0).sort((a, b) => a - b);
}

const HEAD_ROWS = 60;
const TICKER_LIKE = /^\^?(?=.*[A-Z])[A-Z\d][A-Z\d./=-]*$/;

export function findLayout(text: string): Layout {
  const heads = [];
  for (const delimiter of DELIMITERS) {
    const head = { delimiter, ...firstRows(text, delimiter, HEAD_ROWS) };
    const layout = headedLayout(head.rows, delimiter, head.fault);
    if (layout) return layout;
    heads.push(head);
  }
  // Decimal commas split a row too, so a comma is the last separator to believe.
  const layout = heads.map(({ rows, delimiter }) => bareLayout(rows, delimiter)).findLast(Boolean);
  if (layout) return layout;
  const widthOf = (rows: Row[]): number => Math.max(0, ...rows.map(({ cells }) => cells.length));
  const { rows, fault } = heads.reduce((best, head) =>
    widthOf(head.rows) > widthOf(best.rows) ? head : best,
  );
  throw fault ?? noLayout(rows.find(({ cells }) => cells.length === widthOf(rows)));
}

function noLayout(row: Row | undefined): BadFile {
  if (!row) return new BadFile('it is empty, or begins with nothing but blank lines.');
  const text = row.cells.join(', ');
  if (/[\0\uFFFD]/.test(text)) return notUnicode(row.line);
  return new BadFile(
    `found no date and close columns in ${quoted(text)}. ` +
      'Name them in a header such as Date,Open,High,Low,Close,Volume.',
    row.line,
  );
}

function headedLayout(rows: Row[], delimiter: string, fault: BadFile | undefined): Layout | undefined {
  const at = findHeader(rows);
  if (at < 0) return undefined;
  const header = rows[at];
  const { names, tickers } = splitHeader(header.cells);
  const first = rows.findIndex((row, i) => i > at && row.cells.some(looksLikeTime));
  const sample = first < 0 ? rows.at(at + 1) : rows[first];
  if (!sample) throw fault ?? new BadFile('it has a header and no prices.');

  // A misread letter could hide a column's name, unless every column that matters was found.
  const whole = (['open', 'high', 'low', 'close'] as const).every((role) => findColumn(names, role) >= 0);
  if (!whole && header.cells.some((cell) => cell.includes('\uFFFD'))) throw notUnicode(header.line);

  // pandas writes the date as an index, whose name is missing or on a row of its own.
  const named = findColumn(names, 'date');
  const unnamed = sample.cells.findIndex((cell) => looksLikeTime(cell) && !looksNumeric(cell));
  const date = named >= 0 ? named : Math.max(unnamed, 0);
  if (named < 0 && !looksLikeTime(sample.cells[date])) throw noLayout(header);
  if (named < 0 && date < names.length) names[date] = '';
  if (date >= names.length || Math.max(findColumn(names, 'close'), findColumn(names, 'adjusted')) < 0)
    throw noLayout(header);

  const neighbours = [...rows.slice(at + 1, Math.max(first, 0)), ...rows.slice(Math.max(at - 1, 0), at)];
  const tickerRow = neighbours.find(({ cells }) => namesTickers(cells, names, date));
  const prices = priceColumns(names, tickerRow?.cells ?? tickers);
  const clock = findColumn(names, 'clock');
  const clockCell = clock === date ? '' : (sample.cells[clock] ?? '');
  const name = findColumn(names, 'name');
  const ticker = findColumn(names, 'ticker');
  const lastHeaderLine = Math.max(header.line, tickerRow?.line ?? 0);
  return {
    delimiter,
    firstLine: lastHeaderLine + 1,
    width: header.cells.length,
    headed: true,
    date: !looksLikeClock(clockCell) && looksLikeTime(clockCell) ? clock : date,
    clock: looksLikeClock(clockCell) ? clock : -1,
    ticker: ticker < 0 && TICKER_LIKE.test(sample.cells[name] ?? '') ? name : ticker,
    prices,
  };
}

/** The row with the most known names, among those that name a close. */
function findHeader(rows: Row[]): number {
  const scores = rows.map(({ cells }) => {
    if (cells.some(looksNumeric)) return 0;
    const { names } = splitHeader(cells);
    if (findColumn(names, 'close') < 0 && findColumn(names, 'adjusted') < 0) return 0;
    return new Set(names.filter((name, i) => isKnownName(name) || (i === 0 && name === ''))).size;
  });
  const best = Math.max(...scores);
  return best >= 2 ? scores.indexOf(best) : -1;
}

/** Parts the ticker from names such as `AAPL.Close` and `Close_AAPL`, where there is no plain close. */
function splitHeader(cells: string[]): { names: string[]; tickers: string[] } {
  const plain = { names: cells.map(plainName), tickers: [] };
  if (findColumn(plain.names, 'close') >= 0) return plain;
  const parts = cells.map((cell, i) => {
    const ways = [/^(?<ticker>.+)[._](?<name>[^._]+)$/, /^(?<name>[^._]+)[._](?<ticker>.+)$/];
    const way = ways
      .map((pattern) => (cell.length < 64 ? pattern.exec(cell)?.groups : undefined))
      .find((part) => part && TICKER_LIKE.test(part.ticker) && isKnownName(plainName(part.name)));
    return way && !isKnownName(plain.names[i])
      ? { name: plainName(way.name), ticker: way.ticker }
      : { name: plain.names[i], ticker: '' };
  });
  const names = parts.map(({ name }) => name);
  const tickers = parts.map(({ ticker }) => ticker);
  const owner = tickers[findColumn(names, 'close')];
  return owner && owner === tickers[findColumn(names, 'open')] ? { names, tickers } : plain;
}

/** Whether a row beside the header gives each price column its ticker. One of units, such as USD, does not. */
function namesTickers(cells: string[], names: string[], date: number): boolean {
  const labels = cells.filter((_, i) => i !== date && names[i]);
  return (
    cells.length === names.length &&
    /^(|tickers?|symbols?)$/i.test(cells[date]) &&
    labels.every((label) => TICKER_LIKE.test(label.toUpperCase()) || /^\d+\.\w+$/.test(label)) &&
    !labels.some((label) => /^(USD|EUR|GBP)$/i.test(label))
  );
}

function priceColumns(names: string[], tickers: string[]): PriceColumns[] {
  const columnsOf = (own: string[], ticker?: string): PriceColumns => {
    const close = findColumn(own, 'close');
    const adjusted = findColumn(own, 'adjusted');
    const open = findColumn(own, 'open');
    // Where every price is the adjusted one, there is nothing left to scale.
    const scaled = close >= 0 && !own[open]?.startsWith('adj');
    return {
      ticker,
      open,
      high: findColumn(own, 'high'),
      low: findColumn(own, 'low'),
      close: scaled || adjusted < 0 ? close : adjusted,
      adjusted: scaled ? adjusted : -1,
      volume: findColumn(own, 'volume'),
    };
  };
  const sets = [...new Set(tickers.filter(Boolean))]
    .map((ticker) =>
      columnsOf(
        names.map((name, i) => (tickers[i] === ticker ? name : '')),
        ticker,
      ),
    )
    .filter(({ close }) => close >= 0);
  if (sets.length > 0) return sets;
  const only = columnsOf(names);
  if (names.lastIndexOf(names[only.close]) !== only.close) {
    throw new BadFile('it has several close columns, and no row of tickers to tell them apart.');
  }
  return [only];
}

/** With no header, the columns are a time, perhaps a clock, then open, high, low, close and volume, or a close. */
function bareLayout(rows: Row[], delimiter: string): Layout | undefined {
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
  const numeric = (row: Row): boolean =>
    row.cells.slice(start, start + Math.min(count, 4)).every(looksNumeric);
  if ((count !== 1 && count < 4) || !rows.slice(at).some((row) => row.cells.length > start && numeric(row)))
    return undefined;
  const [open, high, low, close] =
    count === 1 ? [-1, -1, -1, start] : [start, start + 1, start + 2, start + 3];
  // Yahoo puts the adjusted close before the volume. Unlike a volume, it keeps in step with the close.
  const ratios = rows
    .slice(at)
    .map((row) => parseFloat(row.cells[close + 1]) / parseFloat(row.cells[close]))
    .filter((ratio) => ratio > 0);
  const inStep =
    count === 6 &&
    ratios.length > 2 &&
    Math.max(...ratios) < 1.1 * Math.min(...ratios) &&
    ratios[0] <= 1 &&
    !isFlat(rows.slice(at).map((row) => parseFloat(row.cells[close + 1])));
  const [adjusted, volume] = inStep ? [close + 1, close + 2] : [-1, count > 4 ? close + 1 : -1];
  const prices = [{ open, high, low, close, adjusted, volume }];
  return {
    delimiter,
    firstLine: line,
    width: cells.length,
    headed: false,
    date: 0,
    clock,
    ticker: -1,
    prices,
  };
}
