import type { MarketSymbol, Timeframe } from '@echoes/core';
import type { CandleColumns } from './columns';
import type { Manifest } from './manifest';

export interface Series extends CandleColumns {
  /** The candles before which a suspected split lies, oldest first. */
  splitTimes: number[];
}

export interface ArchiveSymbol extends MarketSymbol {
  /** By market value within its kind, 1 first. */
  rank: number | null;
  /** In the catalogue, which Shape Search's Today mode covers. */
  catalogued: boolean;
  pegged: boolean;
}

/** All that another thread needs to open the same generation. */
export interface ArchiveOrigin {
  dataDir: string;
  manifest: Manifest;
}

/** One immutable generation of the stored prices. */
export interface Archive {
  /** Differs whenever the prices or symbols differ. */
  generation: string;
  starter: boolean;
  origin: ArchiveOrigin;
  /** How many are stored; built ones are not counted. */
  candles: number;
  /** When prices last came in. */
  updatedAt: string | null;
  /** Sorted by id. `coverage` lists every timeframe that `readSeries` serves, built ones included. */
  symbols: readonly ArchiveSymbol[];
  readSeries(symbolId: string, timeframe: Timeframe): Promise<Series>;
}
