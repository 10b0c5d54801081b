// Fetches many downloads politely: a few at a time, backing off, and pausing them all when the source asks.
import { existsSync } from 'node:fs';
import { mkdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pMap from 'p-map';
import pRetry from 'p-retry';
import { catalogueWith } from '../archive/catalogue';
import { BadFile } from '../importing/badFile';
import type { Refused } from '../importing/files/priceFiles';
import type { ImportProgress } from '../importing/importPrices';
import { findInputFiles, readInputFile, type ImportInput } from '../importing/inputs';
import { isListings } from '../importing/listings';
import type { ImportOptions } from '../importing/options';
import type { PriceRequest } from './address';
import { download, DownloadFailure, MOST_TRIES } from './download';

const AT_ONCE = 4;
/** A source that asks for a longer pause ends the run. */
const LONGEST_PAUSE_MS = 120_000;
/** After this many downloads in a row have failed for good, the fault is the source's: the rest get one try each. */
const FAILURES_IN_A_ROW = 8;
/** More than a symbol's whole daily history, and read in a few hundredths of a second. */
const SMALL_ANSWER_BYTES = 4_000_000;
const BAD_ANSWER_TRIES = 3;

const catalogue = catalogueWith({});

export interface PriceDownload {
  label: string;
  request: PriceRequest;
  options: ImportOptions;
  /** Its own folder. A file that an interrupted run left there is not fetched again. */
  folder: string;
}

interface Fetched {
  inputs: ImportInput[];
  refused: Refused[];
  /** The source has asked not to be called before this time. */
  pausedUntil: number;
}

export async function fetchPrices(downloads: PriceDownload[], { step }: ImportProgress): Promise<Fetched> {
  let pausedUntil = 0;
  let stopped = false;
  let failuresInARow = 0;

  const attempt = async (request: PriceRequest, input: ImportInput): Promise<void> => {
    while (!stopped && Date.now() < pausedUntil) await sleep(pausedUntil - Date.now());
    if (stopped)
      throw new DownloadFailure('the source has had too many requests, so it is left for a later run.');
    await download(request, input.paths[0]);
    await checkAnswer(input);
  };

  const shouldRetry = ({ error, attemptNumber }: { error: Error; attemptNumber: number }): boolean => {
    if (!(error instanceof DownloadFailure)) return false;
    const sourceIsDown = failuresInARow >= FAILURES_IN_A_ROW;
    if (error.pauseMs !== undefined) {
      pausedUntil = Math.max(pausedUntil, Date.now() + error.pauseMs);
      stopped ||= sourceIsDown || error.pauseMs > LONGEST_PAUSE_MS;
    }
    return attemptNumber < error.tries && !sourceIsDown && !stopped;
  };

  let done = 0;
  const fetchOne = async ({
    label,
    request,
    options,
    folder,
  }: PriceDownload): Promise<ImportInput | Refused> => {
    const path = join(folder, request.fileName);
    const input = { paths: [path], options, download: { label, folders: request.folders } };
    await mkdir(folder, { recursive: true });
    try {
      if (!existsSync(path))
        await pRetry(() => attempt(request, input), {
          retries: MOST_TRIES,
          minTimeout: 500,
          randomize: true,
          shouldRetry,
        });
      failuresInARow = 0;
      return input;
    } catch (error) {
      if (!(error instanceof DownloadFailure)) throw error;
      if (error.tries > 1) failuresInARow++;
      return { label, cause: error.message };
    } finally {
      step('Fetching', ++done, downloads.length);
    }
  };

  if (downloads.length > 0) step('Fetching', 0, downloads.length);
  const results = await pMap(downloads, fetchOne, { concurrency: AT_ONCE });
  return {
    inputs: results.filter((result) => 'paths' in result),
    refused: results.filter((result) => 'cause' in result),
    pausedUntil,
  };
}

/** The import refuses whatever is not prices. A small answer is read here too, so that it can be asked for again. */
async function checkAnswer(input: ImportInput): Promise<void> {
  const [path] = input.paths;
  if ((await stat(path)).size > SMALL_ANSWER_BYTES) return;
  try {
    const { files, refused } = await findInputFiles(input);
    if (refused.length > 0) throw new BadFile(refused[0].cause);
    if (files.length === 1 && !isListings(files[0])) await readInputFile(files[0], catalogue, Date.now());
  } catch (error) {
    await rm(path);
    throw error instanceof BadFile ? new DownloadFailure(error.message, BAD_ANSWER_TRIES) : error;
  }
}
