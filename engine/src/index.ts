export { buildIndex } from './indexing/build';
export type { SharedIndex } from './indexing/types';
export { POOL_NICENESS, startEngine } from './pool/threads';
export type * from './types';
