export { startEngine } from './engine';
export type * from './types';
