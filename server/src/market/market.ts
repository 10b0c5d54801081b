import { EventEmitter } from 'node:events';
import {
  Refusal,
  type CandlesQuery,
  type CandlesResponse,
  type MatchRequest,
  type MatchResponse,
  type OverviewResponse,
  type SeriesQuery,
  type ShapeRequest,
  type ShapeResponse,
  type SymbolsResponse,
} from '@echoes/core';
import type { SearchEngine, SearchOptions } from '@echoes/engine';
import type { Archive } from '../archive/types';
import { selectCandles, thinCloses } from './candles';
import { SymbolDirectory } from './directory';

/** An archive with the engine that has indexed it. */
export interface Generation {
  archive: Archive;
  engine: SearchEngine;
}

/**
 * The prices being served. Each call is answered from one generation alone.
 * It emits `generation` once a new one is being served.
 */
export class Market extends EventEmitter<{ generation: [Archive] }> implements SearchEngine {
  private directory: SymbolDirectory;

  constructor(private current: Generation) {
    super();
    this.directory = new SymbolDirectory(current.archive.symbols);
  }

  get archive(): Archive {
    return this.current.archive;
  }

  /** New calls go to `next` at once; searches under way finish on the engine that took them. */
  async switchTo(next: Generation): Promise<void> {
    const retired = this.current.engine;
    this.directory = new SymbolDirectory(next.archive.symbols);
    this.current = next;
    this.emit('generation', next.archive);
    await retired.close();
  }

  symbols(query: string): SymbolsResponse {
    return { symbols: this.directory.search(query), starter: this.archive.starter };
  }

  async candles({ symbolId, timeframe, ...range }: CandlesQuery): Promise<CandlesResponse> {
    if ((range.from ?? -Infinity) > (range.to ?? Infinity)) {
      throw new Refusal('bad_request', 'from must not come after to.');
    }
    const symbol = this.directory.withPrices(symbolId, timeframe);
    return { ...selectCandles(await this.archive.readSeries(symbolId, timeframe), range), symbol };
  }

  async overview({ symbolId, timeframe }: SeriesQuery): Promise<OverviewResponse> {
    this.directory.withPrices(symbolId, timeframe);
    return { points: thinCloses(await this.archive.readSeries(symbolId, timeframe)) };
  }

  async match(request: MatchRequest, options?: SearchOptions): Promise<MatchResponse> {
    this.directory.withPrices(request.symbolId, request.timeframe);
    return this.current.engine.match(request, options);
  }

  shape(request: ShapeRequest, options?: SearchOptions): Promise<ShapeResponse> {
    return this.current.engine.shape(request, options);
  }

  close(): Promise<void> {
    return this.current.engine.close();
  }
}
