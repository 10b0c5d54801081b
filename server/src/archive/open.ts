import { assemble } from './assemble';
import { catalogueWith } from './catalogue';
import { readManifest } from './manifest';
import { readSeriesFile } from './seriesFile';
import type { Archive } from './types';

/** Reads the manifest alone. While it lists no series, the starter archive stands in. */
export async function openArchive(dataDir: string): Promise<Archive> {
  const { generation, series, listings } = await readManifest(dataDir);
  if (Object.keys(series).length === 0) return (await import('./starter')).openStarter();
  const contents = assemble(series, catalogueWith(listings), (stored, label) =>
    readSeriesFile(dataDir, stored, label),
  );
  return { generation, starter: false, ...contents };
}
