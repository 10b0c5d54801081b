export { startEngine } from './engine';
export { outcomeAfter } from './series/outcome';
export type * from './types';
