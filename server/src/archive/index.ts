export { sliceColumns, toCandles, type CandleColumns } from './columns';
export { archiveFrom, openArchive, STARTER_NOTE } from './open';
export { timeText } from './timeframes';
export type { Archive, ArchiveOrigin, ArchiveSymbol } from './types';
export { latestCheck, watchArchive } from './watch';
