export { startEngine } from './engine';
export { buildIndex } from './indexing/build';
export type { SharedIndex } from './indexing/types';
export type * from './types';
