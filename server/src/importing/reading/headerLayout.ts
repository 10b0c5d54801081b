// Reads the layout of a file from its header.
import { BadFile, notUnicode, quoted } from '../badFile';
import { findColumn, isKnownName } from './columnNames';
import { namesTickers, splitHeader, TICKER_LIKE, tickerHeader, withMergedCellsFilled } from './headerTickers';
import type { Layout, InstrumentColumns } from './layout';
import { looksNumeric } from './numbers';
import type { CsvRow } from './rows';
import { looksLikeClock, looksLikeTime } from './times';

export function noLayout(row: CsvRow | undefined): BadFile {
  if (!row) return new BadFile('it is empty, or begins with nothing but blank lines.');
  const text = row.cells.join(', ');
  if (/[\0\uFFFD]/.test(text)) return notUnicode(row.line);
  return new BadFile(
    `found no date and close columns in ${quoted(text)}. ` +
      'Name them in a header such as Date,Open,High,Low,Close,Volume.',
    row.line,
  );
}

export function headerLayout(
  head: CsvRow[],
  delimiter: string,
  fault: BadFile | undefined,
): Layout | undefined {
  const rows = withMergedCellsFilled(head);
  const at = findHeader(rows);
  if (at < 0) return undefined;
  const header = rows[at];
  const wide = tickerHeader(rows, at);
  const { names, tickers } = wide ?? splitHeader(header.cells);
  const first = rows.findIndex((row, i) => i > at && row.cells.some(looksLikeTime));
  const sample = first < 0 ? rows.at(at + 1) : rows[first];
  if (!sample) throw fault ?? new BadFile('it has a header and no prices.');

  // A misread letter could hide a column's name, unless every column that matters was found.
  const whole = (['open', 'high', 'low', 'close'] as const).every((role) => findColumn(names, role) >= 0);
  if (!whole && header.cells.some((cell) => cell.includes('\uFFFD'))) throw notUnicode(header.line);

  // pandas writes the date as an index, whose name is missing or on a row of its own.
  const named = findColumn(names, 'date');
  const unnamed = sample.cells.findIndex((cell) => looksLikeTime(cell) && !looksNumeric(cell));
  const ticker = findColumn(names, 'ticker');
  // A list of one day has tickers and no dates, though a numeric ticker can look like one.
  const undated =
    named < 0 && unnamed < 0 && ticker >= 0 && (isKnownName(names[0]) || !looksLikeTime(sample.cells[0]));
  const date = named >= 0 || undated ? named : Math.max(unnamed, 0);
  if (named < 0 && !undated) {
    if (!looksLikeTime(sample.cells[date])) throw noLayout(header);
    if (date < names.length) names[date] = '';
  }
  if (date >= names.length || !namesClose(names)) throw noLayout(header);

  const neighbours = [...rows.slice(at + 1, Math.max(first, 0)), ...rows.slice(Math.max(at - 1, 0), at)];
  const tickerRow = neighbours.find(({ cells }) => namesTickers(cells, names, date));
  const prices = instrumentColumns(names, tickerRow?.cells ?? tickers);
  const clock = findColumn(names, 'clock');
  const clockCell = clock === date ? '' : (sample.cells[clock] ?? '');
  const name = findColumn(names, 'name');
  const lastHeaderLine = Math.max(header.line, tickerRow?.line ?? 0);
  return {
    delimiter,
    firstLine: lastHeaderLine + 1,
    width: header.cells.length,
    header: header.cells,
    namesClose: !wide,
    // CoinGecko's download, and its service's answer as people save it.
    snapshots: names.includes('snappedat') || /^,?\w*,prices?,marketcaps?,totalvolumes?$/.test(names.join()),
    date: !looksLikeClock(clockCell) && looksLikeTime(clockCell) ? clock : date,
    clock: looksLikeClock(clockCell) ? clock : -1,
    ticker: ticker < 0 && TICKER_LIKE.test(sample.cells[name] ?? '') ? name : ticker,
    series: findColumn(names, 'series'),
    prices,
  };
}

function namesClose(names: string[]): boolean {
  return findColumn(names, 'close') >= 0 || findColumn(names, 'adjusted') >= 0;
}

/** The row with the most known names, among those that name a close; or else a row of tickers. */
function findHeader(rows: CsvRow[]): number {
  const scores = rows.map(({ cells }) => {
    if (cells.some(looksNumeric)) return 0;
    const { names } = splitHeader(cells);
    if (!namesClose(names)) return 0;
    return new Set(names.filter((name, i) => isKnownName(name) || (i === 0 && name === ''))).size;
  });
  const best = Math.max(...scores);
  if (best >= 2) return scores.indexOf(best);
  return rows.findIndex((_, at) => tickerHeader(rows, at));
}

function instrumentColumns(names: string[], tickers: string[]): InstrumentColumns[] {
  const columnsOf = (own: string[], ticker?: string): InstrumentColumns => {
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
  const namesOf = (ticker: string): string[] => names.map((name, i) => (tickers[i] === ticker ? name : ''));
  const sets = [...new Set(tickers.filter(Boolean))]
    .map((ticker) => columnsOf(namesOf(ticker), ticker))
    .filter(({ close }) => close >= 0);
  if (sets.length > 0) return sets;
  const only = columnsOf(names);
  if (names.lastIndexOf(names[only.close]) !== only.close) {
    throw new BadFile('it has several close columns, and no row of tickers to tell them apart.');
  }
  return [only];
}
