// Which column of a file holds what.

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
  hasHeader: boolean;
  date: number;
  clock: number;
  ticker: number;
  /** One set, or one for each instrument where they stand side by side. */
  prices: InstrumentColumns[];
}

export const NUMBER_ROLES = ['open', 'high', 'low', 'close', 'adjusted', 'volume'] as const;

/** From left to right. */
export function numberColumns({ prices }: Layout): number[] {
  const columns = prices.flatMap((set) => NUMBER_ROLES.map((role) => set[role]));
  return columns.filter((column) => column >= 0).sort((a, b) => a - b);
}
