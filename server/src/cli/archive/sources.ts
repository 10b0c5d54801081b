// The commands that keep the archive current.
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { ImportOptions } from '../../importing/options';
import { readSettings } from '../../settings';
import { originOf, requestFor } from '../../sources/address';
import { runSource } from '../../sources/run';
import {
  addSource,
  readSource,
  readState,
  removeSource,
  sourceFolder,
  sourceNames,
  type Source,
} from '../../sources/store';
import { isUrl, placeholdersIn } from '../../sources/template';
import { counted } from '../../counted';
import { asText } from '../asText';
import { checkedOptions, typedTicker } from './import';
import { printReport, printWaiting, showingProgress } from './output';

const NO_SOURCES = 'There are no sources. Add one with "echoes source add NAME LOCATION".';

export interface SourceFlags extends ImportOptions, Pick<Source, 'every'> {
  tickers?: string;
  header?: string[];
}

export async function runSourceAdd(
  name: string,
  location: string,
  { tickers, every, header = [], ...reading }: SourceFlags,
): Promise<void> {
  const source: Source = {
    version: 1,
    location: isUrl(location) ? location : resolve(location),
    headers: header,
    tickers:
      tickers === undefined || tickers === 'catalogue'
        ? tickers
        : [...new Set(tickers.split(',').map(typedTicker))],
    every,
    options: { ...checkedOptions(reading) },
  };
  checkSource(source);
  await addSource(readSettings().dataDir, name, source);
  console.log(
    `Added ${name}. A running server imports from it now and every ${every}; "echoes update" does so at once.`,
  );
}

function checkSource(source: Source): void {
  const { location, headers, tickers, options } = source;
  if (!isUrl(location)) {
    if (!existsSync(location))
      throw new Error('The location is no folder or file, and does not begin with https:// or http://.');
    if (tickers || headers.length > 0) throw new Error('--tickers and --header are for a URL.');
    return;
  }
  if (tickers && options.ticker) throw new Error('Give --tickers or --ticker, not both.');
  if (tickers && placeholdersIn(location, 'ticker').length === 0)
    throw new Error('--tickers needs {ticker} in the address.');
  // Its keys need only be in the environment of whatever runs it.
  const values = {
    from: 0,
    to: 0,
    ticker: tickers ? 'A' : options.ticker,
    kind: tickers ? 'stock' : options.kind,
  };
  requestFor(source, values, () => '1');
}

export async function runSourceRemove(name: string): Promise<void> {
  await removeSource(readSettings().dataDir, name, printWaiting);
  console.log(`Removed the source ${name}. Its prices stay.`);
}

export async function runSourceList(): Promise<void> {
  const { dataDir } = readSettings();
  const minute = (time: number): string => `${new Date(time).toISOString().slice(0, 16)}Z`;
  await forEachSource(await sourceNames(dataDir), async (name) => {
    const { location, tickers, every } = await readSource(dataDir, name);
    const { last, dueAt, begunAt } = await readState(sourceFolder(dataDir, name));
    const symbols = tickers === 'catalogue' ? 'the catalogue' : tickers && counted(tickers.length, 'ticker');
    const facts = [isUrl(location) ? originOf(location) : location, symbols, `every ${every}`];
    console.log(`${name}: ${asText(facts.filter(Boolean).join(', '))}`);
    console.log(`  Last run: ${last ? `${minute(last.at)}. ${asText(last.result)}` : 'never'}`);
    if (begunAt) console.log(`  Under way or interrupted since ${minute(begunAt)}`);
    console.log(`  Next run: ${dueAt > Date.now() ? minute(dueAt) : 'due now'}`);
  });
}

export async function runUpdate(only: string | undefined): Promise<void> {
  const { dataDir } = readSettings();
  await forEachSource(only === undefined ? await sourceNames(dataDir) : [only], async (name) => {
    const report = await showingProgress((progress) => runSource(dataDir, name, progress));
    console.log(`Source ${name}:`);
    if (report) printReport(report);
  });
}

/** One source's failure does not stop the others. */
async function forEachSource(names: string[], work: (name: string) => Promise<void>): Promise<void> {
  if (names.length === 0) console.log(NO_SOURCES);
  for (const name of names) {
    await work(name).catch((error: Error) => {
      console.error(`error: ${names.length > 1 ? `${name}: ` : ''}${error.message}`);
      process.exitCode = 1;
    });
  }
}
