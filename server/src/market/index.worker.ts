import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { indexSeries, type IndexedSeries, type QuantisedIndex } from '@echoes/engine';
import { archiveFrom, type ArchiveOrigin } from '../archive';
import type { ReadBytes } from '../archive/seriesFile';
import { seriesOf, type SeriesChoice } from './series';

export interface IndexTask extends SeriesChoice {
  origin: ArchiveOrigin;
  quantised: QuantisedIndex;
  earlier: IndexedSeries[];
}

const buffers: Record<string, Uint8Array> = {};

/**
 * A new buffer for each file would double the time, in page faults and garbage collection. A symbol has at most
 * one file of each timeframe, and is indexed before the next is read.
 */
function readOverLast(path: string, timeframe: string): Uint8Array {
  const file = openSync(path, 'r');
  try {
    const { size } = fstatSync(file);
    if (!(buffers[timeframe]?.length >= size)) buffers[timeframe] = new Uint8Array(size);
    return buffers[timeframe].subarray(0, readSync(file, buffers[timeframe]));
  } finally {
    closeSync(file);
  }
}

const readBytes: ReadBytes = (path, { timeframe }) =>
  new Promise((resolve) => resolve(readOverLast(path, timeframe)));

export default async function index({
  origin,
  quantised,
  earlier,
  ...choice
}: IndexTask): Promise<IndexedSeries[]> {
  return indexSeries(quantised, seriesOf(await archiveFrom(origin, readBytes), choice), earlier);
}
