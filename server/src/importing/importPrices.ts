import type { StoredSeries } from '../archive/manifest';
import { updateArchive, type Contents } from '../archive/update';
import { BadFile } from './badFile';
import { findPriceFiles, type PriceFile } from './files/priceFiles';
import { readFileText } from './files/text';
import type { Joined, JoinTask, Piece, Staged } from './import.worker';
import { isListings, readListings } from './listings';
import type { ImportOptions } from './options';
import type { ImportReport } from './report';
import { addTally, emptyTally } from './tally';
import { startImportThreads } from './threads';

interface ImportProgress {
  waiting(): void;
  step(name: string, done: number, total: number): void;
}

/** Adds all the good files as one new generation. It rejects, changing nothing, only when the archive cannot be written. */
export async function importPrices(
  dataDir: string,
  paths: readonly string[],
  options: ImportOptions,
  progress: ImportProgress,
): Promise<ImportReport> {
  const { files, refused, passedOver } = await findPriceFiles(paths);
  const report: ImportReport = { series: [], tally: emptyTally(), listings: 0, refused, passedOver };
  if (files.length === 0) return report;
  const change = async (contents: Contents): Promise<void> => {
    await addListings(files.filter(isListings), contents, report);
    const prices = files.filter((file) => !isListings(file));
    const setup = { dataDir, options, listings: contents.listings, now: Date.now() };
    const pool = startImportThreads(setup, prices);
    try {
      const reads = prices.map((file) => pool.run(file, { name: 'stage' }) as Promise<Staged>);
      const staged = await withProgress('Reading', reads, progress);
      const tasks = piecesBySeries(staged, report).map((pieces) => joinTask(pieces, contents));
      const joins = tasks.map((task) => pool.run(task, { name: 'join' }) as Promise<Joined>);
      const joined = await withProgress('Merging', joins, progress);
      tasks.forEach((task, i) => recordJoined(task, joined[i], contents, report));
    } finally {
      await pool.destroy();
    }
  };
  report.published = await updateArchive(dataDir, change, () => progress.waiting());
  return report;
}

function withProgress<Result>(
  step: string,
  work: Promise<Result>[],
  progress: ImportProgress,
): Promise<Result[]> {
  let done = 0;
  progress.step(step, done, work.length);
  return Promise.all(work.map((result) => result.finally(() => progress.step(step, ++done, work.length))));
}

async function addListings(files: PriceFile[], contents: Contents, report: ImportReport): Promise<void> {
  for (const file of files) {
    try {
      const listings = readListings(await readFileText(file));
      Object.assign(contents.listings, listings);
      report.listings += Object.keys(listings).length;
    } catch (error) {
      if (!(error instanceof BadFile)) throw error;
      report.refused.push({ label: file.label, cause: error.message });
    }
  }
}

function piecesBySeries(staged: Staged[], report: ImportReport): Piece[][] {
  const groups = new Map<string, Piece[]>();
  for (const file of staged) {
    if ('cause' in file) {
      report.refused.push(file);
      continue;
    }
    addTally(report.tally, file.tally);
    for (const piece of file.pieces) {
      const key = `${piece.symbolId} ${piece.timeframe}`;
      const group = groups.get(key) ?? [];
      group.push(piece);
      groups.set(key, group);
    }
  }
  return [...groups.values()];
}

/** Orders pieces so that each meets its neighbour: back in time from the stored series, then forward. */
function joinTask(pieces: Piece[], contents: Contents): JoinTask {
  const { symbolId, timeframe } = pieces[0];
  const stored = contents.series[symbolId]?.[timeframe];
  const startOf = ({ coverage }: StoredSeries): number => coverage[timeframe]?.firstT ?? 0;
  const sorted = pieces.toSorted((a, b) => startOf(a.series) - startOf(b.series));
  const older = sorted.filter(({ series }) => stored && startOf(series) < startOf(stored));
  return { stored, pieces: [...older.toReversed(), ...sorted.slice(older.length)] };
}

/** Records a joined series in the archive's contents and in the report. */
function recordJoined({ stored }: JoinTask, joined: Joined, contents: Contents, report: ImportReport): void {
  const { series, accepted, refused, scales } = joined;
  report.refused.push(...refused);
  if (!series || accepted.length === 0) return;
  const { symbolId, timeframe } = accepted[0];
  contents.series[symbolId] = { ...contents.series[symbolId], [timeframe]: series };
  const state = !stored ? 'new' : series.file === stored.file ? 'unchanged' : 'updated';
  const [before, candles] = [stored, series].map((one) => one?.coverage[timeframe]?.count ?? 0);
  const jumps = state === 'unchanged' ? [] : accepted.flatMap((piece) => piece.jumps);
  report.series.push({ symbolId, timeframe, state, candles, added: candles - before, scales, jumps });
}
