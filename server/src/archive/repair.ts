// Rebuilds the manifest from whatever is whole. It deletes no series file.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { kindOf } from '@echoes/core';
import { candlesCsv } from './columns';
import { namesIn, withLock } from './files';
import {
  archiveFolder,
  copiesFolder,
  EMPTY_MANIFEST,
  filesOf,
  ignoreDamage,
  keepCopy,
  manifestIfWhole,
  readManifest,
  seriesFilesIn,
  seriesFolder,
  type Manifest,
  type StoredSeries,
} from './manifest';
import { readSeriesFile, readUnlistedFile } from './seriesFile';
import { coverageOf, entriesOf, summarise, type SeriesEntry } from './summary';
import { publish } from './update';

type Entry = SeriesEntry<StoredSeries>;

interface Repair {
  /** Whether the manifest itself was missing or damaged. */
  rebuilt: boolean;
  /** How many series the archive now has. */
  whole: number;
  /** Series whose own file was lost or not listed, with the best file that was found for them. */
  recovered: Entry[];
  lost: Entry[];
  /** How many files of unknown symbols were written to `unnamedFolder` as CSV. */
  unnamed: number;
}

export const unnamedFolder = (dataDir: string): string => join(archiveFolder(dataDir), 'unnamed');

export async function repairArchive(dataDir: string, onWait: () => void): Promise<Repair> {
  if (!existsSync(archiveFolder(dataDir)))
    return { rebuilt: false, whole: 0, recovered: [], lost: [], unnamed: 0 };
  return withLock(archiveFolder(dataDir), onWait, async (lockLost) => {
    const manifest = await readManifest(dataDir).catch(ignoreDamage);
    const copies = await readCopies(dataDir);
    const newest = copies.find(({ generation }) => copies.every(({ previous }) => previous !== generation));
    const base = manifest ?? newest ?? EMPTY_MANIFEST;
    const { named, unnamed } = await findWholeFiles(dataDir, base, copies);

    // Of a series' files, the listed one counts, or else the one that ends latest, or else the longest.
    const listed = filesOf(base);
    const isListed = (entry: Entry): boolean => listed.has(entry.series.file);
    const worstFirst = (a: Entry, b: Entry): number =>
      Number(isListed(a)) - Number(isListed(b)) ||
      coverageOf(a).lastT - coverageOf(b).lastT ||
      coverageOf(a).count - coverageOf(b).count;
    const series: Manifest['series'] = {};
    for (const entry of named.sort(worstFirst)) {
      const wasRemoved = entry.series.file in base.retired && !base.series[entry.symbolId]?.[entry.timeframe];
      if (!wasRemoved) (series[entry.symbolId] ??= {})[entry.timeframe] = entry.series;
    }

    lockLost.throwIfAborted();
    if (isDeepStrictEqual(series, manifest?.series)) await keepCopy(dataDir, base);
    else await publish(dataDir, { ...base, series, generation: randomUUID() });
    const entries = entriesOf(series);
    return {
      rebuilt: !manifest,
      whole: entries.length,
      recovered: entries.filter((entry) => !isListed(entry)),
      lost: entriesOf(base.series).filter(({ symbolId, timeframe }) => !series[symbolId]?.[timeframe]),
      unnamed,
    };
  });
}

async function readCopies(dataDir: string): Promise<Manifest[]> {
  const folder = copiesFolder(dataDir);
  const names = (await namesIn(folder)).filter((name) => name.endsWith('.json'));
  const copies = await Promise.all(names.map((name) => manifestIfWhole(join(folder, name))));
  return copies.filter((copy) => copy !== undefined);
}

async function findWholeFiles(
  dataDir: string,
  base: Manifest,
  copies: Manifest[],
): Promise<{ named: Entry[]; unnamed: number }> {
  const entries = [...copies, base].flatMap(({ series }) => entriesOf(series));
  const known = new Map(entries.map((entry) => [entry.series.file, entry]));
  const named: Entry[] = [];
  let unnamed = 0;
  for (const file of await seriesFilesIn(dataDir)) {
    const entry = known.get(file);
    if (entry) {
      if (await readSeriesFile(seriesFolder(dataDir), entry.series, entry).catch(ignoreDamage))
        named.push(entry);
      continue;
    }
    const found = await readUnlistedFile(join(seriesFolder(dataDir), file));
    if (found?.name) {
      const { name, candles, crc32 } = found;
      named.push({
        ...name,
        series: { ...summarise(candles, kindOf(name.symbolId), name.timeframe), file, crc32 },
      });
    } else if (found && !(file in base.retired)) {
      await mkdir(unnamedFolder(dataDir), { recursive: true });
      await writeFile(join(unnamedFolder(dataDir), `${file}.csv`), candlesCsv(found.candles, '1h'));
      unnamed++;
    }
  }
  return { named, unnamed };
}
