import { bareLayout } from './bareLayout';
import { headedLayout, noLayout } from './headedLayout';
import type { Layout } from './layout';
import { DELIMITERS, firstRows, type Row } from './rows';

const HEAD_ROWS = 60;

/** Tries each separator on the file's first rows: with a header, and failing that without one. */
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
