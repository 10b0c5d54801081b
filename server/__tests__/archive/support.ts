import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { apiOf } from '../../../testing/api';
import { runEchoes, scratchFolder, startServer } from '../../../testing/product';
import { openArchive, toCandles } from '../../src/archive';
import { folderWith } from '../importing/support';

/** The built command on a DATA_DIR of its own. */
export function newArchive(settings: NodeJS.ProcessEnv = {}) {
  const dataDir = scratchFolder();
  const env = { DATA_DIR: dataDir, SEARCH_THREADS: '1', RATE_LIMIT: '0', ...settings };
  const echoes = (...args: string[]) => runEchoes(args, env);
  return {
    dataDir,
    env,
    echoes,
    series: join(dataDir, 'archive/series'),
    add: (files: Parameters<typeof folderWith>[0], ...args: string[]) =>
      echoes('import', folderWith(files), ...args),
    ids: async () => (await openArchive(dataDir)).symbols.map(({ id }) => id),
    candles: async (id: string) => toCandles(await (await openArchive(dataDir)).readSeries(id, '1d')),
    async serve() {
      const server = await startServer(env);
      onTestFinished(() => server.stop());
      return { ...server, call: apiOf(server.url) };
    },
  };
}
