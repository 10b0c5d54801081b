// Which column of a file holds what.
import { eachRow, type RowVisitor } from './rows';

/** Column numbers, -1 for one that is absent. */
export interface InstrumentColumns {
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
  /** The header's cells, or none. */
  header: string[];
  /** False where only their position or a ticker above them says that the numbers are closes. */
  namesClose: boolean;
  /** Each price is that of a moment, and not the close of a period that begins then. */
  snapshots: boolean;
  /** -1 for a list of one day, whose date is in the file's name. */
  date: number;
  clock: number;
  ticker: number;
  /** Tells a share from the bonds under the same ticker. */
  series: number;
  /** One set, or one for each instrument where they stand side by side. */
  prices: InstrumentColumns[];
}

export const NUMBER_ROLES = ['open', 'high', 'low', 'close', 'adjusted', 'volume'] as const;

/** From left to right. */
export function numberColumns({ prices }: Layout): number[] {
  const columns = prices.flatMap((set) => NUMBER_ROLES.map((role) => set[role]));
  return columns.filter((column) => column >= 0).sort((a, b) => a - b);
}

export function eachPriceRow(text: string, { delimiter, firstLine }: Layout, visit: RowVisitor): void {
  eachRow(text, delimiter, (cells, line) => line >= firstLine && visit(cells, line));
}
