import { EventEmitter } from 'node:events';
import {
  Refusal,
  type CandlesQuery,
  type CandlesResponse,
  type OverviewResponse,
  type SeriesQuery,
  type SymbolsResponse,
} from '@echoes/core';
import type { SearchEngine } from '@echoes/engine';
import type { Archive } from '../archive/types';
import { selectCandles, downsampleCloses } from './candles';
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
export class Market extends EventEmitter<{ generation: [Archive] }> {
  private directory: SymbolDirectory;

  constructor(private current: Generation) {
    super();
    this.directory = new SymbolDirectory(current.archive.symbols);
  }

  get archive(): Archive {
    return this.current.archive;
  }

  get engine(): SearchEngine {
    return this.current.engine;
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
    return { symbols: this.directory.search(query), missing: [], starter: this.archive.starter };
  }

  async candles({ symbolId, timeframe, ...range }: CandlesQuery): Promise<CandlesResponse> {
    if ((range.from ?? -Infinity) > (range.to ?? Infinity)) {
      throw new Refusal('bad_request', 'from must not come after to.');
    }
    const { archive, directory } = this;
    const columns = await archive.readSeries(symbolId, timeframe);
    return { ...selectCandles(columns, range), symbol: directory.symbolOf(symbolId), splitTimes: [] };
  }

  async overview({ symbolId, timeframe }: SeriesQuery): Promise<OverviewResponse> {
    return { points: downsampleCloses(await this.archive.readSeries(symbolId, timeframe)) };
  }
}
