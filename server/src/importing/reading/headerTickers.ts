// Headers that name instruments, within the columns' names or in a row of their own.
import { findColumn, isKnownName, plainName } from './columnNames';
import { looksNumeric } from './numbers';
import type { CsvRow } from './rows';
import { looksLikeTime } from './times';

export const TICKER_LIKE = /^\^?(?=.*[A-Z])[A-Z\d][A-Z\d./=-]*$/;

/** Figures that stand beside prices and are written as tickers are. */
const NOT_A_TICKER =
  /^(BID|ASK|MID|SPREAD|VWAP|OI|CHG|CHANGE|RETURNS?|RATE|YIELD|AMOUNT|TOTAL|COUNT|INDEX|ID|RSI|MACD|[SE]?MA\d+)$/;

interface HeaderNames {
  names: string[];
  /** For each column, where the header gives tickers. */
  tickers: string[];
}

/** A date and then only tickers, each above its closes. FRED's older files have VALUE in place of the one ticker. */
export function tickerHeader(rows: CsvRow[], at: number): HeaderNames | undefined {
  const { cells } = rows[at];
  const plain = cells.map(plainName);
  if (plain.includes('close')) return undefined;
  // pandas may leave the dates without a name, and T and DAY are tickers too.
  const named = findColumn(plain, 'date');
  const date = plain[named]?.length > 3 || !plain.includes('') ? named : plain.indexOf('');
  const below = rows.slice(at + 1).filter((row) => looksLikeTime(row.cells[date] ?? ''));
  const isNote = (i: number): boolean =>
    /[a-z]/.test(cells[i]) &&
    !isKnownName(plain[i]) &&
    !below.some((row) => looksNumeric(row.cells[i] ?? ''));
  const isLabel = (i: number): boolean => i !== date && plain[i] !== '' && !isNote(i);
  if (below.length === 0) return undefined;
  const labels = cells.filter((_, i) => isLabel(i));
  if (labels.length === 0) return undefined;
  const names = plain.map((name, i) => (isLabel(i) ? 'close' : name));
  if (labels.length === 1 && /^(value|nav)$/i.test(labels[0])) return { names, tickers: [] };
  // C, V and LOW are tickers among other tickers, and columns among their like.
  const known = plain.filter((name, i) => isLabel(i) && isKnownName(name));
  const inCapitals =
    labels.every((label) => /^[a-z]{1,5}$/.test(label)) && known.length === 0
      ? labels.map((label) => label.toUpperCase())
      : labels;
  const areTickers =
    inCapitals.every((label) => TICKER_LIKE.test(label) && !NOT_A_TICKER.test(label)) &&
    known.length <= labels.length / 2 &&
    !known.some((name) => name.length > 4 || name === 'last' || name === 'high') &&
    !['o', 'h', 'l', 'c'].every((name, i) => known[i] === name) &&
    splitHeader(cells).tickers.length === 0;
  return areTickers ? { names, tickers: cells.map((cell, i) => (isLabel(i) ? cell : '')) } : undefined;
}

/** Parts the ticker from names such as `AAPL.Close`, `Close_AAPL` and `('Close', 'AAPL')`, where there is no plain close. */
export function splitHeader(cells: string[]): HeaderNames {
  const plain = { names: cells.map(plainName), tickers: [] };
  if (findColumn(plain.names, 'close') >= 0) return plain;
  const parts = cells.map((cell, i) => {
    const ways = [
      /^(?<ticker>.+)[._](?<name>[^._]+)$/,
      /^(?<name>[^._]+)[._](?<ticker>.+)$/,
      /^\('(?<name>.+)', '(?<ticker>.+)'\)$/,
      /^\('(?<ticker>.+)', '(?<name>.+)'\)$/,
    ];
    const way = ways
      .map((pattern) => (cell.length < 64 ? pattern.exec(cell)?.groups : undefined))
      .find((part) => part && TICKER_LIKE.test(part.ticker) && isKnownName(plainName(part.name)));
    return way && (!isKnownName(plain.names[i]) || plain.names[i] === 'basevolume')
      ? { name: plainName(way.name), ticker: way.ticker }
      : { name: plain.names[i], ticker: '' };
  });
  const names = parts.map(({ name }) => name);
  const tickers = parts.map(({ ticker }) => ticker);
  const close = findColumn(names, 'close');
  // A close alone may be PREV_CLOSE or Close_USD.
  const isTicker = cells[close]?.startsWith("('") || tickers[close] === tickers[findColumn(names, 'open')];
  return tickers[close] && isTicker ? { names, tickers } : plain;
}

/** Whether a row beside the header gives each price column its ticker. One of units, such as USD, does not. */
export function namesTickers(cells: string[], names: string[], date: number): boolean {
  const labels = cells.filter((_, i) => i !== date && names[i]);
  return (
    cells.length === names.length &&
    /^(|tickers?|symbols?)$/i.test(cells[date]) &&
    labels.every((label) => TICKER_LIKE.test(label.toUpperCase()) || /^\d+\.\w+$/.test(label)) &&
    !labels.some((label) => /^(USD|EUR|GBP)$/i.test(label))
  );
}

/** A spreadsheet merges the equal cells of a header's upper row, which leaves all but the first of them empty. */
export function withMergedCellsFilled(rows: CsvRow[]): CsvRow[] {
  return rows.map((row, at) => {
    if (at > 3 || !row.cells.includes('', 1)) return row;
    const [upper, lower] = [row, rows.at(at + 1)].map((one) => one?.cells.slice(1) ?? []);
    const isMerged =
      upper.length === lower.length &&
      upper[0] !== '' &&
      upper.filter(Boolean).length > 1 &&
      !lower.includes('') &&
      new Set(lower).size <= lower.length / 2 &&
      ![...upper, ...lower].some(looksNumeric);
    let last = '';
    return isMerged ? { ...row, cells: [row.cells[0], ...upper.map((cell) => (last = cell || last))] } : row;
  });
}
