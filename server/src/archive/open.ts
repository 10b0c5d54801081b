import { assemble } from './assemble';
import { catalogueWith } from './catalogue';
import { readManifest, type StoredSeries } from './manifest';
import { readSeriesFile } from './seriesFile';
import type { Archive, ArchiveOrigin, CandleColumns } from './types';

/** Reads the manifest alone. */
export async function openArchive(dataDir: string): Promise<Archive> {
  return archiveFrom({ dataDir, manifest: await readManifest(dataDir) });
}

/** While the manifest lists no series, the starter archive stands in. */
export async function archiveFrom(origin: ArchiveOrigin): Promise<Archive> {
  const { generation, series, listings } = origin.manifest;
  if (Object.keys(series).length === 0) {
    const { openStarter } = await import('./starter');
    return { origin, ...(await openStarter()) };
  }

  // A file supplies several timeframes and pages, which are asked for together.
  const reads = new Map<StoredSeries, Promise<CandleColumns>>();
  const readOnce = (stored: StoredSeries, label: string): Promise<CandleColumns> => {
    const read =
      reads.get(stored) ?? readSeriesFile(origin.dataDir, stored, label).finally(() => reads.delete(stored));
    reads.set(stored, read);
    return read;
  };
  return { origin, generation, starter: false, ...assemble(series, catalogueWith(listings), readOnce) };
}
