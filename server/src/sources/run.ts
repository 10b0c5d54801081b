// One run of a source: fetch what is new, import it as one change, and record the result.
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@echoes/core';
import { withLock } from '../archive/files';
import { readManifest } from '../archive/manifest';
import { coverageOf } from '../archive/summary';
import { checkStillThere } from '../archive/watch';
import { importPrices, type ImportProgress } from '../importing/importPrices';
import { describeTotals, type ImportReport } from '../importing/report';
import { requestFor, withoutKeys } from './address';
import { fetchPrices, type PriceDownload } from './fetchPrices';
import { fetchFrom, nextDue, periodStart, targetsOf } from './plan';
import {
  existingSourceFolder,
  readSource,
  readState,
  writeState,
  type Source,
  type SourceState,
} from './store';
import { isUrl } from './template';

/** So that one wrong Retry-After cannot silence a source for good. */
const LONGEST_PAUSE_MS = DAY_MS;

interface Run {
  dataDir: string;
  source: Source;
  state: SourceState;
  begunAt: number;
  downloadFolder: string;
  /** What has been fetched since this time is left out. */
  freshSince: number;
  progress: ImportProgress;
}

interface Outcome {
  report: ImportReport;
  pausedUntil: number;
}

/** A `scheduled` run does nothing unless the source is due, and skips what is already in for this period. */
export async function runSource(
  dataDir: string,
  name: string,
  progress: ImportProgress,
  { scheduled = false } = {},
): Promise<ImportReport | undefined> {
  const folder = existingSourceFolder(dataDir, name);
  return withLock(folder, progress.waiting, async (lockLost) => {
    const [source, state] = [await readSource(dataDir, name), await readState(folder)];
    if (scheduled && Date.now() < state.dueAt) return undefined;

    const since = periodStart(source, Date.now());
    const downloadFolder = join(folder, 'downloads');
    const clearDownloads = (): Promise<void> => rm(downloadFolder, { recursive: true, force: true });
    if (state.begunAt === undefined || state.begunAt < since) {
      await clearDownloads();
      state.begunAt = Date.now();
      await writeState(folder, state);
    }
    const { begunAt, last } = state;

    const record = (result: string, failed: boolean, pausedUntil = 0): Promise<void> => {
      lockLost.throwIfAborted();
      const failedRuns = failed ? 1 + (last && last.at >= since ? last.failedRuns : 0) : 0;
      const dueAt = Math.max(
        nextDue(source, begunAt, failedRuns),
        Math.min(pausedUntil, Date.now() + LONGEST_PAUSE_MS),
      );
      return writeState(folder, { ...state, dueAt, last: { at: Date.now(), result, failedRuns } });
    };

    const run = {
      dataDir,
      source,
      state,
      begunAt,
      downloadFolder,
      freshSince: scheduled ? since : Infinity,
      progress,
    };
    const { report, pausedUntil } = await (
      isUrl(source.location) ? importUrls(run) : importFolder(run)
    ).catch(async (error: Error) => {
      await record(`Failed: ${error.message}`, true);
      throw error;
    });
    delete state.begunAt;
    await record(describeRun(report), report.refused.length > 0, pausedUntil);
    await clearDownloads();
    return report;
  });
}

/** The result in one line. */
export function describeRun(report: ImportReport): string {
  const { refused } = report;
  if (refused.length === 0) return describeTotals(report);
  const others = refused.length > 1 ? `${refused.length}, such as ` : '';
  return `${describeTotals(report)} Refused ${others}${refused[0].label}: ${refused[0].cause}`;
}

async function importFolder({ dataDir, source: { location, options }, progress }: Run): Promise<Outcome> {
  const inputs = [{ paths: [location], options }];
  return { report: await importPrices(dataDir, { inputs, now: Date.now() }, progress), pausedUntil: 0 };
}

async function importUrls(run: Run): Promise<Outcome> {
  const { dataDir, source, state, begunAt, downloadFolder, freshSince, progress } = run;
  const manifest = await readManifest(dataDir);
  const fetchedAt = ({ label }: { label: string }): number => state.fetched[label]?.at ?? 0;
  const downloads = targetsOf(source, manifest)
    .filter((target) => fetchedAt(target) < freshSince)
    // Oldest first, so that a source with a daily quota gets round to them all.
    .sort((a, b) => fetchedAt(a) - fetchedAt(b))
    .map((target): PriceDownload => {
      const { label, kind, options } = target;
      const from = fetchFrom(target, state.fetched[label], manifest);
      const request = requestFor(source, { ticker: options.ticker, kind, from, to: begunAt });
      return {
        label,
        request,
        options,
        folder: join(downloadFolder, `${encodeURIComponent(label)}_${from}`),
      };
    });

  const { inputs, refused, pausedUntil } = await fetchPrices(downloads, progress);
  checkStillThere(dataDir, manifest, await readManifest(dataDir));
  const report = await importPrices(dataDir, { inputs, now: begunAt }, progress);
  await recordFetched(run, report);
  report.refused = [...refused, ...report.refused].map(({ label, cause }) => ({
    label,
    cause: withoutKeys(cause, downloads[0].request),
  }));
  return { report, pausedUntil };
}

async function recordFetched(
  { dataDir, state, begunAt }: Run,
  { pieces, refused }: ImportReport,
): Promise<void> {
  const manifest = await readManifest(dataDir);
  // A file in a zip has its path after the download's label.
  const downloadOf = ({ label }: { label: string }): string => label.split('/')[0];
  const fetched: SourceState['fetched'] = {};
  for (const piece of pieces) {
    const { symbolId, timeframe } = piece;
    const { firstT } = coverageOf({
      timeframe,
      series: manifest.series[symbolId]?.[timeframe] ?? piece.series,
    });
    const { series } = (fetched[downloadOf(piece)] ??= { at: begunAt, series: [] });
    series.push({ symbolId, timeframe, firstT, lastT: coverageOf(piece).lastT });
  }
  Object.assign(state.fetched, fetched);
  // Where the recent candles did not fit the stored ones, the whole history may, so that is asked for next.
  for (const file of refused) delete state.fetched[downloadOf(file)];
}
