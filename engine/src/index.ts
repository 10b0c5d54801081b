export { startEngine } from './engine';
export { buildIndex } from './indexing/build';
export type { SharedIndex } from './indexing/types';
export { POOL_NICENESS } from './pool/niceness';
export type * from './types';
