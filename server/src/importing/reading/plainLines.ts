// The fast way through a file. It reads lines of bare digits where they lie in the text, making no cells, and
// stops at the first line with anything else, which the CSV parser then takes.
import { MAX_LINE_LENGTH } from '../files/limits';
import type { DecimalMark } from '../options';
import type { RowCollector } from './collector';
import { isShareSeries } from './columnNames';
import { numberColumns, type Layout } from './layout';
import type { TextCursor, FastPath } from './rows';
import type { TimeReader } from './timeReader';

/** A safe integer divided by one of these rounds exactly as parsing would. */
const POWERS_OF_TEN = Float64Array.from({ length: 23 }, (_, power) => Number(`1e${power}`));

export class PlainLines implements FastPath {
  private readonly mark: string;
  private readonly isNumber: Uint8Array;
  /** Where each cell of the line begins, and then the next line. */
  private readonly starts: Int32Array;
  private nextQuote = -1;
  /** The lines before here have too few separators; searching each for one would take quadratic time. */
  private resumeAt = 0;

  constructor(
    private readonly layout: Layout,
    decimal: DecimalMark,
    private readonly times: TimeReader,
    private readonly collector: RowCollector,
  ) {
    this.mark = decimal === 'point' ? '.' : ',';
    this.isNumber = new Uint8Array(layout.width);
    for (const column of numberColumns(layout)) this.isNumber[column] = 1;
    this.starts = new Int32Array(layout.width + 1);
  }

  advance(text: string, cursor: TextCursor): void {
    const { starts, times } = this;
    const { width, date, clock, ticker, series, firstLine } = this.layout;
    if (cursor.line < firstLine || date < 0) return;
    if (this.nextQuote < cursor.start) this.nextQuote = indexOrEnd(text, '"', cursor.start);
    for (;;) {
      const end = text.indexOf('\n', cursor.start);
      if (end < this.resumeAt || end > this.nextQuote || end - cursor.start > MAX_LINE_LENGTH) return;
      if (!this.scan(text, cursor.start, end)) return;
      if (series >= 0 && !isShareSeries(text.slice(starts[series], starts[series + 1] - 1))) return;
      let time = times.date(text, starts[date], starts[date + 1] - 1);
      if (time && clock >= 0) time = times.withClock(time, text.slice(starts[clock], starts[clock + 1] - 1));
      if (!time) return;
      const label = ticker < 0 ? '' : text.slice(starts[ticker], starts[ticker + 1] - 1);
      this.collector.accept(time, label, cursor.line++);
      cursor.start = starts[width];
    }
  }

  private scan(text: string, start: number, end: number): boolean {
    const { starts, isNumber, mark } = this;
    const { width, delimiter } = this.layout;
    const { numbers } = this.collector;
    const delimiterCode = delimiter.charCodeAt(0);
    const markCode = mark === delimiter ? -1 : mark.charCodeAt(0);
    let at = start;
    for (let column = 0; column < width; column++) {
      if (at > end) return false;
      const first = (starts[column] = at);
      if (isNumber[column]) {
        let digits = 0;
        let markAt = -1;
        for (; at < end; at++) {
          const code = text.charCodeAt(at);
          if (code >= 48 && code <= 57) digits = digits * 10 + (code - 48);
          else if (code === delimiterCode) break;
          else if (code === markCode && markAt < 0 && at > first) markAt = at;
          else return false;
        }
        if (at - first > POWERS_OF_TEN.length) return false;
        if (at === first) numbers[column] = NaN;
        else if (digits > Number.MAX_SAFE_INTEGER)
          numbers[column] = Number(text.slice(first, at).replace(mark, '.'));
        else numbers[column] = markAt < 0 ? digits : digits / POWERS_OF_TEN[at - 1 - markAt];
      } else if (column === this.layout.date && column < width - 1) {
        at = indexOrEnd(text, delimiter, at);
        if (at > end) this.resumeAt = at;
      } else {
        while (at < end && text.charCodeAt(at) !== delimiterCode) at++;
      }
      at++;
    }
    starts[width] = at;
    return at === end + 1;
  }
}

function indexOrEnd(text: string, character: string, from: number): number {
  const at = text.indexOf(character, from);
  return at < 0 ? text.length : at;
}
