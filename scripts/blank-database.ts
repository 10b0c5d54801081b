import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { create } from 'tar';

/** Packs what `initdb` makes. That takes seconds and most of a gigabyte, which no user's first alert should. */
export async function packBlankDatabase(folder: string): Promise<void> {
  const cluster = join(folder, 'cluster');
  mkdirSync(cluster, { recursive: true });
  const pglite = await PGlite.create(cluster, { initDbStartParams: ['--wal-segsize=1'] });
  await pglite.close();
  await create({ file: join(folder, 'blank.tar.gz'), cwd: cluster, gzip: true, portable: true }, ['.']);
  rmSync(cluster, { recursive: true });
}
