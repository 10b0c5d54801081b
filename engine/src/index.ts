export { startEngine } from './engine';
export { outcomeAfter } from '@echoes/core';
export type * from './types';
