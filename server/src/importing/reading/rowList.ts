/** Where each value lies within a row. A missing one is NaN. */
export const FIELD = {
  wall: 0,
  offset: 1,
  line: 2,
  open: 3,
  high: 4,
  low: 5,
  close: 6,
  adjusted: 7,
  volume: 8,
} as const;

const STRIDE = Object.keys(FIELD).length;

/** One instrument's rows in file order, in a single array that grows. */
export class RowList {
  values = new Float64Array(4 * STRIDE);
  count = 0;

  /** Makes room for a row, and returns where it begins in `values`. */
  add(): number {
    const at = this.count++ * STRIDE;
    if (at === this.values.length) {
      const grown = new Float64Array(at * (at < 1 << 16 ? 4 : 2));
      grown.set(this.values);
      this.values = grown;
    }
    return at;
  }

  get(row: number, field: number): number {
    return this.values[row * STRIDE + field];
  }

  column(field: number): Float64Array {
    const column = new Float64Array(this.count);
    for (let row = 0; row < column.length; row++) column[row] = this.get(row, field);
    return column;
  }
}
