// The two steps of an import. Candles pass between them as files, so memory does not grow with the input.
import { kindOf } from '@echoes/core';
import { workerData } from 'piscina';
import { catalogueWith, type Listing } from '../archive/catalogue';
import { sliceColumns, type CandleColumns } from '../archive/columns';
import type { StoredSeries } from '../archive/manifest';
import { DamagedSeries, readSeriesFile, writeSeriesFile } from '../archive/seriesFile';
import { summarise } from '../archive/summary';
import type { StoredTimeframe } from '../archive/timeframes';
import { BadFile } from './badFile';
import type { Refused, PriceFile } from './files/priceFiles';
import { readFileText } from './files/text';
import type { ImportOptions } from './options';
import { readPrices } from './readPrices';
import { merge, sameCandles } from './series/merge';
import { findSplitLikeJumps, type Jump } from './series/splits';
import { SymbolNamer } from './symbolNames';
import type { Tally } from './tally';

export interface WorkerSetup {
  dataDir: string;
  options: ImportOptions;
  listings: Record<string, Listing>;
  now: number;
}

/** One file's candles for one series, written to the archive's folder and not yet listed. */
export interface Piece {
  label: string;
  symbolId: string;
  timeframe: StoredTimeframe;
  series: StoredSeries;
  partialStart: boolean;
  jumps: Jump[];
}

export type Staged = { pieces: Piece[]; tally: Tally } | Refused;

export interface JoinTask {
  stored: StoredSeries | undefined;
  /** Of one symbol and timeframe, in the order in which to merge them. */
  pieces: Piece[];
}

export interface Joined {
  series: StoredSeries | undefined;
  accepted: Piece[];
  refused: Refused[];
  scales: number[];
}

const { dataDir, options, listings, now } = workerData as WorkerSetup;
const namer = new SymbolNamer(catalogueWith(listings), options);

async function store(
  candles: CandleColumns,
  symbolId: string,
  timeframe: StoredTimeframe,
): Promise<StoredSeries> {
  return { ...summarise(candles, kindOf(symbolId), timeframe), ...(await writeSeriesFile(dataDir, candles)) };
}

export async function stage(file: PriceFile): Promise<Staged> {
  const { label } = file;
  try {
    const { series, tally } = readPrices(await readFileText(file), file, { options, namer, now });
    const pieces: Piece[] = [];
    for (const { symbolId, timeframe, candles, partialStart } of series) {
      const jumps = kindOf(symbolId) === 'stock' ? findSplitLikeJumps(candles) : [];
      const written = await store(candles, symbolId, timeframe);
      pieces.push({ label, symbolId, timeframe, partialStart, jumps, series: written });
    }
    return { pieces, tally };
  } catch (error) {
    if (error instanceof BadFile) return { label, cause: error.message };
    throw error;
  }
}

export async function join({ stored, pieces }: JoinTask): Promise<Joined> {
  const { symbolId, timeframe } = pieces[0];
  const name = `${symbolId} ${timeframe}`;
  const joined: Joined = { series: stored, accepted: [], refused: [], scales: [] };
  // A new series from one file is already in its final form.
  if (!stored && pieces.length === 1) return { ...joined, series: pieces[0].series, accepted: pieces };
  let before: CandleColumns | undefined;
  try {
    before = stored && (await readSeriesFile(dataDir, stored, name));
  } catch (error) {
    if (!(error instanceof DamagedSeries)) throw error;
    if (!options.replace)
      return { ...joined, refused: pieces.map(({ label }) => ({ label, cause: error.message })) };
  }

  let candles = options.replace ? undefined : before;
  // A file that brings the whole history again is already stored as it will stay.
  let staged: StoredSeries | undefined;
  for (const piece of pieces) {
    const whole = await readSeriesFile(dataDir, piece.series, name);
    const incoming = piece.partialStart && candles?.t.includes(whole.t[0]) ? sliceColumns(whole, 1) : whole;
    try {
      const merged = candles ? merge(candles, incoming) : { candles: incoming, scale: 1 };
      if (merged.candles !== candles) staged = merged.candles === whole ? piece.series : undefined;
      candles = merged.candles;
      joined.accepted.push(piece);
      if (merged.scale !== 1) joined.scales.push(merged.scale);
    } catch (error) {
      if (!(error instanceof BadFile)) throw error;
      joined.refused.push({ label: piece.label, cause: `${name}: ${error.message}` });
    }
  }
  if (!candles || (before && sameCandles(before, candles))) return { ...joined, scales: [] };
  return { ...joined, series: staged ?? (await store(candles, symbolId, timeframe)) };
}
