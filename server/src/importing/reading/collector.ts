import { BadFile } from '../badFile';
import { MAX_ROWS, MAX_TICKERS } from '../files/limits';
import type { Layout } from './layout';
import type { WrittenTime } from './times';

const FIELDS = ['wall', 'offset', 'line', 'open', 'high', 'low', 'close', 'adjusted', 'volume'] as const;
const FIRST_CAPACITY = 8;
const PROGRESS_ROWS = 65_536;

/** One instrument's rows in file order, as they are written. A missing value is NaN. */
export type Rows = Record<(typeof FIELDS)[number], Float64Array>;

function makeRows(make: (field: keyof Rows, index: number) => Float64Array): Rows {
  return Object.fromEntries(FIELDS.map((field, index) => [field, make(field, index)])) as Rows;
}

export function filterRows(rows: Rows, keep: (row: number) => boolean): Rows {
  return makeRows((field) => rows[field].filter((_, row) => keep(row)));
}

function allocate(capacity: number): Rows {
  const all = new Float64Array(capacity * FIELDS.length);
  return makeRows((_, index) => all.subarray(index * capacity, (index + 1) * capacity));
}

interface RowBuffer {
  rows: Rows;
  count: number;
}

/** Sorts a file's rows by instrument. */
export class RowCollector {
  /** The row's values by column, filled in before `accept`. */
  readonly numbers: Float64Array;
  private readonly lists = new Map<string, RowBuffer>();
  /** Without a ticker column, each set of price columns has one list. */
  private readonly bySet: RowBuffer[] = [];
  private count = 0;
  private lastLabel = '';
  private lastList: RowBuffer | undefined;

  /** Knowing the file's `lines` spares a file of one instrument the growing. */
  constructor(
    private readonly layout: Layout,
    private readonly lines: number,
    private readonly onProgress?: (share: number) => void,
  ) {
    this.numbers = new Float64Array(layout.width);
  }

  accept(time: WrittenTime, label: string, line: number): void {
    const { numbers, layout } = this;
    for (let set = 0; set < layout.prices.length; set++) {
      const { ticker, open, high, low, close, adjusted, volume } = layout.prices[set];
      const list =
        layout.ticker < 0 ? (this.bySet[set] ??= this.listOf(ticker ?? '', line)) : this.listOf(label, line);
      if (++this.count > MAX_ROWS)
        throw new BadFile(`it passes the limit of ${MAX_ROWS} rows in a file; split it.`, line);
      if (this.count % PROGRESS_ROWS === 0) this.onProgress?.(line / this.lines);
      const at = list.count++;
      if (at === list.rows.wall.length) {
        const grown = allocate(Math.ceil(1.5 * at));
        for (const field of FIELDS) grown[field].set(list.rows[field]);
        list.rows = grown;
      }
      const { rows } = list;
      rows.wall[at] = time.wall;
      rows.offset[at] = time.offset;
      rows.line[at] = line;
      // The close stands in for an absent column, which is no fault of the row.
      rows.open[at] = numbers[open < 0 ? close : open];
      rows.high[at] = numbers[high < 0 ? close : high];
      rows.low[at] = numbers[low < 0 ? close : low];
      rows.close[at] = numbers[close];
      rows.adjusted[at] = adjusted < 0 ? NaN : numbers[adjusted];
      rows.volume[at] = volume < 0 ? NaN : numbers[volume];
    }
  }

  /** By the ticker as the file writes it, or '' where it writes none. */
  instruments(): [string, Rows][] {
    return [...this.lists].map(([ticker, { rows, count }]) => [
      ticker,
      makeRows((field) => rows[field].subarray(0, count)),
    ]);
  }

  private listOf(label: string, line: number): RowBuffer {
    if (label === this.lastLabel && this.lastList) return this.lastList;
    const ticker = label.trim().toUpperCase();
    if (ticker === '' && this.layout.ticker >= 0) throw new BadFile('the ticker is missing.', line);
    let list = this.lists.get(ticker);
    if (!list) {
      if (this.lists.size === MAX_TICKERS) {
        throw new BadFile(`it passes the limit of ${MAX_TICKERS} tickers in a file.`, line);
      }
      list = { rows: allocate(ticker === '' ? Math.min(this.lines, MAX_ROWS) : FIRST_CAPACITY), count: 0 };
      this.lists.set(ticker, list);
    }
    this.lastLabel = label;
    return (this.lastList = list);
  }
}
