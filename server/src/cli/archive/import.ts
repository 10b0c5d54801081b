import { join } from 'node:path';
import { kindOf, tickerOf, timeText } from '@echoes/core';
import { inTemporaryFolder } from '../../archive/files';
import { STARTER_FILES, STARTER_LISTINGS } from '../../archive/starter';
import { coverageOf } from '../../archive/summary';
import type { Piece } from '../../importing/import.worker';
import { importPrices, type ImportProgress, type ImportRequest } from '../../importing/importPrices';
import type { ImportOptions } from '../../importing/options';
import type { ImportReport } from '../../importing/report';
import { zoneOffset } from '../../importing/series/openingTimes';
import { checkTicker } from '../../importing/symbolNames';
import { readSettings } from '../../settings';
import { requestFor, withoutKeys } from '../../sources/address';
import { isUrl } from '../../sources/template';
import { asText } from '../asText';
import { formatTable } from '../table';
import { printReport, showingProgress } from './output';

export interface ImportFlags extends ImportOptions {
  starter?: boolean;
  dryRun?: boolean;
  header?: string[];
}

export async function runImport(
  locations: string[],
  { starter, dryRun, replace, header = [], ...reading }: ImportFlags,
): Promise<void> {
  if (locations.length === 0 && !starter)
    throw new Error('Name a file, a folder or a URL to import, or give --starter.');
  const { dataDir } = readSettings();
  const options = checkedOptions(reading);
  const inputs = [{ paths: locations.filter((location) => !isUrl(location)), options }];
  const request: ImportRequest = { inputs, replace, dryRun, now: Date.now() };
  if (starter) {
    request.listings = STARTER_LISTINGS;
    for (const { id, path } of STARTER_FILES)
      inputs.push({ paths: [path], options: { kind: kindOf(id), ticker: tickerOf(id) } });
  }
  const urls = locations.filter(isUrl).map((location) => requestFor({ location, headers: header }, {}));

  const importWithUrls = async (folder: string, progress: ImportProgress): Promise<ImportReport> => {
    const { fetchPrices } = await import('../../sources/fetchPrices');
    const downloads = urls.map((url, i) => {
      const label = withoutKeys(`${url.url.host}/…/${url.fileName}`, url);
      return { label, request: url, options, folder: join(folder, String(i)) };
    });
    const fetched = await fetchPrices(downloads, progress);
    const report = await importPrices(
      dataDir,
      { ...request, inputs: [...inputs, ...fetched.inputs] },
      progress,
    );
    const refused = [...fetched.refused, ...report.refused];
    return {
      ...report,
      refused: refused.map(({ label, cause }) => ({ label, cause: urls.reduce(withoutKeys, cause) })),
    };
  };

  const report = await showingProgress((progress) =>
    urls.length > 0
      ? inTemporaryFolder((folder) => importWithUrls(folder, progress))
      : importPrices(dataDir, request, progress),
  ).catch((error: Error) => {
    throw new Error(`The import stopped, and nothing was lost: ${error.message}`, { cause: error });
  });
  if (dryRun && report.pieces.length > 0) console.log(`${readingsTable(report.pieces)}\n`);
  printReport(report, { starter });
}

function readingsTable(pieces: Piece[]): string {
  return formatTable<Piece>(
    [
      { title: 'Symbol', cell: ({ symbolId }) => symbolId },
      { title: 'Frame', cell: ({ timeframe }) => timeframe },
      { title: 'Candles', cell: (piece) => String(coverageOf(piece).count), figures: true },
      { title: 'First', cell: (piece) => timeText(coverageOf(piece).firstT, piece.timeframe) },
      { title: 'Last', cell: (piece) => timeText(coverageOf(piece).lastT, piece.timeframe) },
      {
        title: 'Last close',
        cell: ({ lastClose }) => String(Number(lastClose.toPrecision(10))),
        figures: true,
      },
      { title: 'File', cell: ({ label }) => asText(label) },
    ],
    pieces,
  );
}

export function checkedOptions(options: ImportOptions): ImportOptions {
  const { zone, ticker } = options;
  if (zone !== undefined && Number.isNaN(zoneOffset(zone, 0))) {
    throw new Error('--zone must be a time zone such as America/New_York, or an offset such as +02:00.');
  }
  return ticker === undefined ? options : { ...options, ticker: typedTicker(ticker) };
}

export function typedTicker(text: string): string {
  return checkTicker(text.trim().toUpperCase().replace('/', '-'));
}
