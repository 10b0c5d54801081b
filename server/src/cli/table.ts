export interface TableColumn<Row> {
  title: string;
  cell(row: Row, index: number): string;
  /** Figures line up on the right. */
  figures?: boolean;
}

export function formatTable<Row>(columns: readonly TableColumn<Row>[], rows: readonly Row[]): string {
  const padded = columns.map((column) => {
    const cells = [column.title, ...rows.map((row, index) => column.cell(row, index))];
    const width = cells.reduce((widest, cell) => Math.max(widest, cell.length), 0);
    return cells.map((cell) => (column.figures ? cell.padStart(width) : cell.padEnd(width)));
  });
  return padded[0]
    .map((_, line) =>
      padded
        .map((cells) => cells[line])
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}
