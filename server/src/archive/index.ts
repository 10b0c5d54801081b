export { sliceColumns, toCandles, type CandleColumns } from './columns';
export { archiveFrom, openArchive, STARTER_NOTE } from './open';
export type { Archive, ArchiveOrigin, ArchiveSymbol } from './types';
export { latestCheck, watchArchive } from './watch';
