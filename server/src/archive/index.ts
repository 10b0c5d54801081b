export { sliceColumns, toCandles } from './columns';
export { openArchive } from './open';
export type { Archive, ArchiveSymbol, CandleColumns } from './types';
export { latestCheck, watchArchive } from './watch';
