import Papa from 'papaparse';
import type { PatternWindow, ScaledMatch } from './match';
import { moveAtScale } from './maths/range';
import { timeText } from './time';

/** By column title. */
type CsvColumns<Row> = Record<string, (row: Row) => string | number>;

const DECIMALS = 6;

/** The warning is a column, since a line of its own would spoil the table for pandas. */
export function toCsv<Row>(rows: readonly Row[], columns: CsvColumns<Row>): string {
  const rounded = (cell: string | number): string | number =>
    typeof cell === 'number' ? Number(cell.toFixed(DECIMALS)) : cell;
  const cells = rows.map((row) => [
    ...Object.values(columns).map((read) => rounded(read(row))),
    'Not financial advice',
  ]);
  // Papa's own pattern misses a formula that holds a line break.
  return Papa.unparse([[...Object.keys(columns), 'note'], ...cells], {
    escapeFormulae: /^[=+\-@\t\r]/,
    newline: '\n',
  });
}

/** A row for each match of each search. The matches must be ranked by similarity. */
export function matchesCsv(
  answers: readonly { window: PatternWindow; matches: readonly ScaledMatch[] }[],
): string {
  const rows = answers.flatMap(({ window, matches }) =>
    matches.map((match, index) => ({ ...match, window, index })),
  );
  return toCsv(rows, {
    window_symbol: ({ window }) => window.symbolId,
    timeframe: ({ window }) => window.timeframe,
    window_start: ({ window }) => timeText(window.startT, window.timeframe),
    window_end: ({ window }) => timeText(window.endT, window.timeframe),
    horizon: ({ window }) => window.horizon,
    rank: (row) => row.index + 1,
    symbol: (row) => row.symbolId,
    name: (row) => row.name,
    start: (row) => timeText(row.startT, row.window.timeframe),
    end: (row) => timeText(row.endT, row.window.timeframe),
    similarity_pct: (row) => row.similarity,
    move_pct: (row) => row.forwardReturnPct,
    max_up_pct: (row) => row.maxUpPct,
    max_down_pct: (row) => row.maxDownPct,
    scale: (row) => row.scale,
    move_at_window_size_pct: (row) => moveAtScale(row.forwardReturnPct, row.scale),
    trend: (row) => row.trend,
    volatility: (row) => row.volatility,
  });
}
