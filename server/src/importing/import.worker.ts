// The two steps of an import. Candles pass between them as files, so memory does not grow with the input.
import { parentPort } from 'node:worker_threads';
import { workerData } from 'piscina';
import { catalogueWith, type Listing } from '../archive/catalogue';
import { sliceColumns, type CandleColumns } from '../archive/columns';
import { Damage, seriesFolder, type StoredSeries } from '../archive/manifest';
import { readSeriesFile, writeSeriesFile } from '../archive/seriesFile';
import { nameText, type SeriesEntry } from '../archive/summary';
import { BadFile } from './badFile';
import type { Refused } from './files/priceFiles';
import { readInputFile, type InputFile } from './inputs';
import { droppedTimes, merge, sameCandles } from './series/merge';
import { findSplitLikeJumps, type Jump } from './series/splits';
import type { Tally } from './tally';

export interface WorkerSetup {
  dataDir: string;
  /** The folder for new series files. */
  staging: string;
  replace: boolean;
  listings: Record<string, Listing>;
  now: number;
}

/** One file's candles for one series, written to the staging folder. */
export interface Piece extends SeriesEntry<StoredSeries> {
  label: string;
  partialStart: boolean;
  lastClose: number;
  jumps: Jump[];
}

/** Sent while a long file is read. */
export interface TaskProgress {
  index: number;
  share: number;
}

export type Staged = { label: string; pieces: Piece[]; tally: Tally } | Refused;

export interface JoinTask {
  stored: StoredSeries | undefined;
  /** Of one symbol and timeframe, in the order in which to merge them. */
  pieces: Piece[];
}

export interface Joined {
  series: StoredSeries | undefined;
  refused: Refused[];
  scales: number[];
  /** Those that the stored series did not have. */
  jumps: Jump[];
  /** The times of the stored candles that a replacing import leaves out. */
  dropped?: Float64Array;
}

const { dataDir, staging, replace, listings, now } = workerData as WorkerSetup;
const catalogue = catalogueWith(listings);

export async function stage({ file, index }: { file: InputFile; index: number }): Promise<Staged> {
  const { label } = file;
  const onProgress = (share: number): void =>
    parentPort?.postMessage({ index, share } satisfies TaskProgress);
  try {
    const { series, tally } = await readInputFile(file, catalogue, now, onProgress);
    const pieces: Piece[] = [];
    for (const { candles, ...read } of series) {
      pieces.push({
        ...read,
        label,
        lastClose: candles.c[candles.c.length - 1],
        jumps: findSplitLikeJumps(candles, read),
        series: await writeSeriesFile(staging, read, candles),
      });
    }
    return { label, pieces, tally };
  } catch (error) {
    if (error instanceof BadFile) return { label, cause: error.message };
    throw error;
  }
}

export async function join({ stored, pieces }: JoinTask): Promise<Joined> {
  const [first] = pieces;
  const joined: Joined = { series: stored, refused: [], scales: [], jumps: [] };
  // A new series from one file is already in its final form.
  if (!stored && pieces.length === 1) return { ...joined, series: first.series, jumps: first.jumps };
  let before: CandleColumns | undefined;
  try {
    before = stored && (await readSeriesFile(seriesFolder(dataDir), stored, first));
  } catch (error) {
    if (!(error instanceof Damage)) throw error;
    if (!replace) return { ...joined, refused: pieces.map(({ label }) => ({ label, cause: error.message })) };
  }

  let candles = replace ? undefined : before;
  // A file that brings the whole history again is already stored as it will stay.
  let staged: StoredSeries | undefined;
  for (const piece of pieces) {
    const whole = await readSeriesFile(staging, piece.series, piece);
    const incoming = piece.partialStart && candles?.t.includes(whole.t[0]) ? sliceColumns(whole, 1) : whole;
    try {
      const merged = candles ? merge(candles, incoming) : { candles: incoming, scale: 1 };
      if (merged.candles !== candles) staged = merged.candles === whole ? piece.series : undefined;
      candles = merged.candles;
      if (merged.scale !== 1) joined.scales.push(merged.scale);
    } catch (error) {
      if (!(error instanceof BadFile)) throw error;
      joined.refused.push({ label: piece.label, cause: `${nameText(piece)}: ${error.message}` });
    }
  }
  if (!candles || (before && sameCandles(before, candles))) return { ...joined, scales: [] };
  const known = new Set(before && findSplitLikeJumps(before, first).map(({ time }) => time));
  return {
    ...joined,
    series: staged ?? (await writeSeriesFile(staging, first, candles)),
    jumps: findSplitLikeJumps(candles, first).filter(({ time }) => !known.has(time)),
    dropped: before && replace ? droppedTimes(before, candles) : undefined,
  };
}
