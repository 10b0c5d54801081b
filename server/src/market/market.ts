import { EventEmitter } from 'node:events';
import {
  DEFAULT_HORIZON,
  ERROR_STATUS,
  Refusal,
  type ArchiveState,
  type CandlesQuery,
  type CandlesResponse,
  type MatchRequest,
  type MatchResponse,
  type OverviewResponse,
  type RecordProgress,
  type RecordRequest,
  type RecordResponse,
  type SeriesQuery,
  type ShapeRequest,
  type SymbolKind,
  type SymbolsResponse,
  type SymbolSummary,
} from '@echoes/core';
import type { SearchEngine } from '@echoes/engine';
import { LRUCache } from 'lru-cache';
import { toCandles, type Archive } from '../archive';
import { catalogueWith } from '../archive/catalogue';
import { countAtMost, downsampleCloses, selectCandles, type CandlePage } from './candles';
import { SymbolDirectory } from './directory';
import { FairQueue, type Caller } from './fairQueue';
import { trackRecord } from './record';

/** An archive with the engine that has indexed it. */
export interface Generation {
  archive: Archive;
  engine: SearchEngine;
}

type Series = Awaited<ReturnType<Archive['readSeries']>>;

/** A generation, with what is remembered for as long as it is served. */
interface Served extends Generation {
  directory: SymbolDirectory;
  series: LRUCache<string, Series>;
  summaries: Map<string, Promise<SymbolSummary>>;
  /** The calls that still need its engine. */
  calls: Set<Promise<unknown>>;
}

/** In framed searches, which cost 1. */
const WAITING_PER_THREAD = 128;

/** It scans the archive at six lengths. */
const HISTORY_SHAPE_COST = 4;

/** About 24 MB. */
const CACHED_CANDLES = 500_000;

/**
 * The prices being served. Each call is answered from one generation alone.
 * It emits `generation` once a new one is being served.
 */
export class Market extends EventEmitter<{ generation: [Archive] }> {
  private current: Served;
  private readonly searches: FairQueue;

  constructor(first: Generation) {
    super();
    this.current = toServed(first);
    const { threads } = first.engine;
    this.searches = new FairQueue({
      slots: threads,
      slotsPerDevice: threads,
      capacity: threads * WAITING_PER_THREAD,
    });
  }

  get archive(): Archive {
    return this.current.archive;
  }

  /** New calls go to `next` at once; those under way finish on the engine that they began with. */
  async switchTo(next: Generation): Promise<void> {
    const previous = this.current;
    this.current = toServed(next);
    this.emit('generation', next.archive);
    await closeWhenIdle(previous);
  }

  close(): Promise<void> {
    return closeWhenIdle(this.current);
  }

  state(): ArchiveState {
    const { starter, symbols, candles, updatedAt } = this.archive;
    const newestT: Record<SymbolKind, number | null> = { stock: null, crypto: null };
    for (const { kind, coverage } of symbols) {
      for (const { lastT } of Object.values(coverage))
        newestT[kind] = Math.max(newestT[kind] ?? lastT, lastT);
    }
    return { starter, symbols: symbols.length, candles, newestT, updatedAt };
  }

  symbols(query: string): SymbolsResponse {
    return { ...this.current.directory.search(query), starter: this.archive.starter };
  }

  /** The most candles that a query can select. It reads no prices. */
  candlesAtMost(query: CandlesQuery): number {
    return countAtMost(
      this.current.directory.find(query.symbolId)?.coverage[query.timeframe]?.count ?? 0,
      query,
    );
  }

  async candlePage(query: CandlesQuery): Promise<CandlePage> {
    if ((query.from ?? -Infinity) > (query.to ?? Infinity)) {
      throw new Refusal('bad_request', 'from must not come after to.');
    }
    const { directory } = this.current;
    const series = await this.readSeries(query);
    return {
      ...selectCandles(series, query),
      symbol: directory.find(query.symbolId)!,
      splitTimes: [...series.splitTimes],
    };
  }

  async candles(query: CandlesQuery): Promise<CandlesResponse> {
    const { columns, ...rest } = await this.candlePage(query);
    return { candles: toCandles(columns), ...rest };
  }

  async overview(query: SeriesQuery): Promise<OverviewResponse> {
    return { points: downsampleCloses(await this.readSeries(query)) };
  }

  match(request: MatchRequest, caller: Caller): Promise<MatchResponse> {
    return this.withEngine(request, (engine) => this.searches.run(caller, 1, () => engine.match(request)));
  }

  matchAsJson(request: MatchRequest, caller: Caller): ReturnType<SearchEngine['searchAsJson']> {
    return this.withEngine(request, (engine) =>
      this.searches.run(caller, 1, () => engine.searchAsJson('match', request)),
    );
  }

  shapeAsJson(request: ShapeRequest, caller: Caller): ReturnType<SearchEngine['searchAsJson']> {
    const cost = request.mode === 'history' ? HISTORY_SHAPE_COST : 1;
    return this.withEngine({}, (engine) =>
      this.searches.run(caller, cost, () => engine.searchAsJson('shape', request)),
    );
  }

  record(
    request: RecordRequest,
    caller: Caller,
    onProgress?: (progress: RecordProgress) => void,
  ): Promise<RecordResponse> {
    return this.withEngine(request, async (engine) => {
      const { t } = await this.readSeries(request);
      const trial: SearchEngine['trial'] = (search) =>
        this.searches.run({ ...caller, background: true }, 1, () => engine.trial(search));
      return trackRecord({ threads: engine.threads, trial }, t, request, onProgress);
    });
  }

  /** Searches a symbol once in each generation. Devices share the result, so no one's leaving drops the search. */
  async summary(symbolId: string, device: string): Promise<SymbolSummary> {
    const { directory, summaries } = this.current;
    const known = summaries.get(symbolId);
    if (known) return known;
    const symbol = directory.find(symbolId);
    if (!symbol) return { symbolId, symbol: null, error: unknownSymbol(symbolId).toJSON() };

    const search = this.match(
      { symbolId, timeframe: '1d', horizon: DEFAULT_HORIZON },
      { device, background: true },
    );
    const summary = search.then(
      ({ window, source, matches, stats, range, baseline }) => {
        return {
          symbolId,
          symbol,
          window,
          closes: source.path,
          best: matches.at(0) ?? null,
          stats,
          range,
          baseline,
        };
      },
      (error: unknown) => {
        if (error instanceof Refusal && ERROR_STATUS[error.code] < 500)
          return { symbolId, symbol, error: error.toJSON() };
        summaries.delete(symbolId);
        throw error;
      },
    );
    summaries.set(symbolId, summary);
    return summary;
  }

  private async readSeries({ symbolId, timeframe }: SeriesQuery): Promise<Series> {
    const { archive, series: cache } = this.current;
    const key = `${symbolId} ${timeframe}`;
    const series = cache.get(key) ?? (await archive.readSeries(symbolId, timeframe));
    cache.set(key, series);
    return series;
  }

  /** Refuses filters that name an unknown symbol, and keeps the current engine open until `work` has ended. */
  private async withEngine<Result>(
    { filters }: Pick<MatchRequest, 'filters'>,
    work: (engine: SearchEngine) => Promise<Result>,
  ): Promise<Result> {
    const { engine, directory, calls } = this.current;
    const unknown = filters?.symbolIds?.find((id) => !directory.find(id));
    if (unknown) throw unknownSymbol(unknown);
    const call = work(engine);
    calls.add(call);
    return call.finally(() => calls.delete(call));
  }
}

function toServed({ archive, engine }: Generation): Served {
  return {
    archive,
    engine,
    directory: new SymbolDirectory(archive.symbols, catalogueWith(archive.origin.manifest.listings)),
    series: new LRUCache({ maxSize: CACHED_CANDLES, sizeCalculation: ({ t }) => t.length }),
    summaries: new Map(),
    calls: new Set(),
  };
}

async function closeWhenIdle({ engine, calls }: Served): Promise<void> {
  await Promise.allSettled(calls);
  await engine.close();
}

function unknownSymbol(symbolId: string): Refusal {
  return new Refusal('unknown_symbol', `There is no symbol ${symbolId}.`);
}
