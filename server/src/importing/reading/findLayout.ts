import { BadFile, quotedMessage } from '../badFile';
import { headerLayout, noLayout } from './headerLayout';
import { headerlessLayout } from './headerlessLayout';
import type { Layout } from './layout';
import { DELIMITERS, firstRows, type CsvRow } from './rows';

export const HEAD_ROWS = 60;
/** As in "No data" or "Exceeded the daily hits limit". */
const SENTENCE = /^\s*(\d{3} )?\p{L}+[:.!]?( \p{L}+|\s*$)/u;

/** Tries each separator on the file's first rows: with a header, and failing that without one. */
export function findLayout(text: string): Layout {
  const heads = [];
  for (const delimiter of DELIMITERS) {
    const head = { delimiter, ...firstRows(text, delimiter, HEAD_ROWS) };
    const layout = headerLayout(head.rows, delimiter, head.fault);
    if (layout) return layout;
    heads.push(head);
  }
  // Decimal commas split a row too, so a comma is the last separator to believe.
  const layout = heads.map(({ rows, delimiter }) => headerlessLayout(rows, delimiter)).findLast(Boolean);
  if (layout) return layout;
  if (heads[0].rows.length < 4 && SENTENCE.test(text.slice(0, 200)) && !/\d[,;\t|]\d|[\0\uFFFD]/.test(text))
    throw new BadFile(`it holds no prices, only the message ${quotedMessage(text)}.`);
  const widthOf = (rows: CsvRow[]): number => Math.max(0, ...rows.map(({ cells }) => cells.length));
  const { rows, fault } = heads.reduce((best, head) =>
    widthOf(head.rows) > widthOf(best.rows) ? head : best,
  );
  throw fault ?? noLayout(rows.find(({ cells }) => cells.length === widthOf(rows)));
}
