import {
  FLAG_FILTERS,
  matchesCsv,
  Refusal,
  type MarketSymbol,
  type MatchResponse,
  type RecordRequest,
  type RecordResponse,
} from '@echoes/core';
import { openArchive, STARTER_NOTE, type Archive } from '../../archive';
import { indexArchive } from '../../market/generations';
import { Market } from '../../market/market';
import { readSettings } from '../../settings';
import type { SearchOptions } from '../options';
import { symbolNamed } from '../symbolNamed';
import { formatMatches } from './matchReport';
import { formatRecord, trialsCsv } from './recordReport';

interface Result<Answer> {
  symbol: MarketSymbol;
  request: RecordRequest;
  answer: Answer;
}

interface SearchCommand<Answer> {
  /** SEARCH_THREADS by default. */
  threads?: number;
  search(market: Market, request: RecordRequest): Promise<Answer>;
  text(symbol: MarketSymbol, answer: Answer, request: RecordRequest): string;
  json(result: Result<Answer>): object;
  csv(results: Result<Answer>[]): string;
}

const CALLER = { device: 'command line' };

export function runMatch(names: string[], options: SearchOptions): Promise<void> {
  return runEach<MatchResponse>(names, options, {
    threads: 1,
    search: (market, request) => market.match(request, CALLER),
    text: formatMatches,
    json: ({ answer }) => answer,
    csv: (results) => matchesCsv(results.map(({ answer }) => answer)),
  });
}

export async function runRecord(names: string[], options: SearchOptions): Promise<void> {
  const { SingleBar } = await import('cli-progress');
  // It draws on standard error, and only where that is a terminal.
  const bar = new SingleBar({
    format: '{symbolId} [{bar}] {value}/{total}',
    clearOnComplete: true,
    linewrap: true,
  });
  return runEach<RecordResponse>(names, options, {
    search: (market, request) =>
      market
        .record(request, CALLER, ({ done, total }) =>
          done === 1 ? bar.start(total, done, request) : bar.update(done),
        )
        .finally(() => bar.stop()),
    text: formatRecord,
    json: ({ symbol, answer }) => ({ symbolId: symbol.id, ...answer }),
    csv: (results) =>
      trialsCsv(
        results.flatMap(({ request, answer }) => answer.trials.map((trial) => ({ ...request, ...trial }))),
      ),
  });
}

/** Indexes the archive once for all the symbols. One that is refused is reported, and the rest go on. */
async function runEach<Answer>(
  names: string[],
  options: SearchOptions,
  command: SearchCommand<Answer>,
): Promise<void> {
  const { dataDir, searchThreads } = readSettings();
  const archive = await openArchive(dataDir);
  const settings = settingsOf(archive, options);
  const ids = await eachUnlessRefused(names, (name) => symbolNamed(archive, name).id);
  if (ids.length === 0) return;

  const searched = options.scope === 'symbol' ? [] : settings.filters?.symbolIds;
  const engine = await indexArchive(archive, {
    threads: command.threads ?? searchThreads,
    timeframes: [settings.timeframe],
    symbolIds: searched && [...searched, ...ids],
  });
  const market = new Market({ archive, engine });
  const results = await eachUnlessRefused(ids, async (symbolId) => {
    const symbol = symbolNamed(archive, symbolId);
    // This engine has not met the symbols that lack its one timeframe, and would call them unknown.
    if (!symbol.coverage[settings.timeframe]) {
      throw new Refusal('no_prices', `There are no ${settings.timeframe} prices for ${symbol.ticker}.`);
    }
    const request = { symbolId, ...settings };
    return { symbol, request, answer: await command.search(market, request) };
  }).finally(() => market.close());
  if (results.length === 0) return;

  if (options.csv) return console.log(command.csv(results));
  if (options.json)
    return console.log(results.map((result) => JSON.stringify(command.json(result))).join('\n'));
  const reports = results.map(({ symbol, answer, request }) => command.text(symbol, answer, request));
  console.log([...reports, 'Similarity is not a prediction. Not financial advice.'].join('\n\n'));
  if (archive.starter) console.error(STARTER_NOTE);
}

function settingsOf(archive: Archive, options: SearchOptions): Omit<RecordRequest, 'symbolId'> {
  const { timeframe, length, horizon, end, scope, symbols, from = -Infinity, to = Infinity } = options;
  if (from > to) throw new Refusal('bad_request', '--from must not come after --to.');
  const flags = Object.fromEntries(FLAG_FILTERS.map((name) => [name, options[name]]));
  const symbolIds = symbols?.map((name) => symbolNamed(archive, name).id);
  return {
    timeframe,
    length,
    horizon,
    endT: end,
    filters: { ...flags, scope, symbolIds, fromT: options.from, toT: options.to },
  };
}

async function eachUnlessRefused<Value>(
  names: string[],
  act: (name: string) => Value | Promise<Value>,
): Promise<Value[]> {
  const values: Value[] = [];
  for (const name of names) {
    try {
      values.push(await act(name));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      console.error(`error: ${names.length > 1 ? `${name}: ` : ''}${error.message}`);
      process.exitCode = 1;
    }
  }
  return values;
}
