export { sliceColumns, toCandles } from './columns';
export { archiveFrom, openArchive } from './open';
export type { Archive, ArchiveOrigin, ArchiveSymbol, CandleColumns } from './types';
export { latestCheck, watchArchive } from './watch';
