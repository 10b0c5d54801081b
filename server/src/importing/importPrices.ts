import { filesOf, type StoredSeries } from '../archive/manifest';
import { coverageOf, nameText } from '../archive/summary';
import { tryChange, updateArchive, type Change, type Contents } from '../archive/update';
import { BadFile } from './badFile';
import { readFileText } from './files/text';
import type { Joined, JoinTask, Piece, Staged, TaskProgress } from './import.worker';
import { findInputFiles, type ImportInput, type InputFile } from './inputs';
import { isListings, readListings } from './listings';
import type { ImportReport } from './report';
import { addTally, emptyTally } from './tally';
import { runAll, startImportThreads } from './threads';

export interface ImportProgress {
  waiting: () => void;
  /** Reading counts bytes, and the other steps count files or series. */
  step: (name: 'Fetching' | 'Reading' | 'Merging', done: number, total: number) => void;
}

export interface ImportRequest {
  inputs: ImportInput[];
  /** Names for symbols that have none yet. */
  listings?: Contents['listings'];
  replace?: boolean;
  dryRun?: boolean;
  /** When the prices were fetched. Candles that end after it are still open. */
  now: number;
}

/** Adds all the good files as one new generation. It rejects, changing nothing, only when the archive cannot be written. */
export async function importPrices(
  dataDir: string,
  { inputs, listings, replace = false, dryRun = false, now }: ImportRequest,
  progress: ImportProgress,
): Promise<ImportReport> {
  const report: ImportReport = {
    dryRun,
    pieces: [],
    series: [],
    tally: emptyTally(),
    listings: 0,
    refused: [],
    cutFiles: [],
    passedOver: 0,
  };
  let files: InputFile[] = [];
  for (const input of inputs) {
    const found = await findInputFiles(input);
    files = files.concat(found.files);
    report.refused.push(...found.refused);
    report.passedOver += found.passedOver;
  }
  if (files.length === 0) return report;

  const change: Change = async (contents, { staging, before }) => {
    contents.listings = { ...listings, ...contents.listings };
    await addListings(files.filter(isListings), contents, report);
    const prices = files.filter((file) => !isListings(file));
    const pool = startImportThreads({ dataDir, staging, replace, listings: contents.listings, now }, prices);
    try {
      const read = progressOf(
        progress,
        'Reading',
        prices.map(({ textBytes }) => textBytes),
      );
      pool.on('message', read);
      const staged = await runAll<Staged>(
        pool,
        'stage',
        prices.map((file, index) => ({ file, index })),
        read,
      );
      const tasks = piecesBySeries(staged, report).map((pieces) => joinTask(pieces, contents));
      const merged = progressOf(
        progress,
        'Merging',
        tasks.map(() => 1),
      );
      const joined = await runAll<Joined>(pool, 'join', tasks, merged);
      tasks.forEach((task, i) => recordJoined(task, joined[i], contents, report));
    } finally {
      await pool.destroy();
    }
    report.firstImport = filesOf(before).size === 0 && report.series.length > 0;
  };
  report.changed = await (dryRun
    ? tryChange(dataDir, change)
    : updateArchive(dataDir, change, progress.waiting));
  return report;
}

/** Adds up the progress of tasks of these sizes. */
function progressOf(
  { step }: ImportProgress,
  name: 'Reading' | 'Merging',
  sizes: number[],
): (task: TaskProgress) => void {
  const total = sizes.reduce((sum, size) => sum + size, 0);
  const shares = sizes.map(() => 0);
  let done = 0;
  step(name, done, total);
  return ({ index, share }) => {
    // A task's last message may arrive after its result.
    if (share <= shares[index]) return;
    done += (share - shares[index]) * sizes[index];
    shares[index] = share;
    step(name, done, total);
  };
}

async function addListings(files: InputFile[], contents: Contents, report: ImportReport): Promise<void> {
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
  const groups: Record<string, Piece[]> = {};
  for (const file of staged) {
    if ('cause' in file) {
      report.refused.push(file);
      continue;
    }
    addTally(report.tally, file.tally);
    if (file.tally.cutOff > 0) report.cutFiles.push(file.label);
    for (const piece of file.pieces) {
      report.pieces.push(piece);
      (groups[nameText(piece)] ??= []).push(piece);
    }
  }
  return Object.values(groups);
}

/** Orders pieces so that each meets its neighbour: back in time from the stored series, then forward. */
function joinTask(pieces: Piece[], contents: Contents): JoinTask {
  const { symbolId, timeframe } = pieces[0];
  const stored = contents.series[symbolId]?.[timeframe];
  const startOf = (series: StoredSeries): number => coverageOf({ series, timeframe }).firstT;
  const sorted = pieces.toSorted((a, b) => startOf(a.series) - startOf(b.series));
  const older = sorted.filter(({ series }) => stored && startOf(series) < startOf(stored));
  return { stored, pieces: [...older.toReversed(), ...sorted.slice(older.length)] };
}

/** Records a joined series in the archive's contents and in the report. */
function recordJoined(
  { stored, pieces }: JoinTask,
  joined: Joined,
  contents: Contents,
  report: ImportReport,
): void {
  const { series, refused, ...findings } = joined;
  report.refused.push(...refused);
  if (!series || refused.length === pieces.length) return;
  const { symbolId, timeframe } = pieces[0];
  contents.series[symbolId] = { ...contents.series[symbolId], [timeframe]: series };
  const state = !stored
    ? 'new'
    : series.file === stored.file
      ? 'unchanged'
      : joined.dropped
        ? 'replaced'
        : 'updated';
  if (state !== 'unchanged') contents.updatedAt = new Date().toISOString();
  const [before, candles] = [stored, series].map((one) => one?.coverage[timeframe]?.count ?? 0);
  const added = candles - before + (joined.dropped?.length ?? 0);
  report.series.push({ symbolId, timeframe, state, candles, added, ...findings });
}
