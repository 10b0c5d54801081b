export { buildIndex, finishIndex, indexSeries } from './indexing/build';
export { reserveIndex, type QuantisedIndex } from './indexing/quantised';
export type { IndexedSeries, SharedIndex } from './indexing/types';
export { inlineEngine } from './pool/inline';
export { POOL_NICENESS, startEngine } from './pool/threads';
export type * from './types';
