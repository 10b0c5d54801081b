import { BadFile } from '../badFile';

const MB = 1_000_000;

export const MAX_LINE_LENGTH = 65_536;
/** A file's text must fit in one JavaScript string. */
export const MAX_FILE_BYTES = 500 * MB;
export const MAX_ROWS = 10_000_000;
/** For the formats whose cells are all in memory at once. */
export const MAX_CELLS = 60_000_000;
export const MAX_TICKERS = 100_000;
export const MAX_ZIP_BYTES = 20_000 * MB;

/** Prices pack to about a quarter of their size, and never near the limit. */
export const USUAL_PACKING_RATIO = 4;
const MAX_PACKING_RATIO = 100;

export function unpackedLimit(packedBytes: number, ceiling = MAX_FILE_BYTES): number {
  return Math.min(ceiling, Math.max(16 * MB, MAX_PACKING_RATIO * packedBytes));
}

export function tooLarge(verb: 'is' | 'unpacks to', limit: number): BadFile {
  const rule = limit < MAX_FILE_BYTES ? 'the limit for its packed size' : 'the limit; split it';
  return new BadFile(`it ${verb} more than ${Math.floor(limit / MB)} MB, ${rule}.`);
}
