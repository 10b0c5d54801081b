import { existsSync } from 'node:fs';
import { destination, pino, stdTimeFunctions } from 'pino';
import { Alerts } from './alerts';
import { openArchive, STARTER_NOTE, type Archive } from './archive';
import { counted } from './counted';
import { drain, listen, readCredentials, requireEncryption } from './http/transport';
import { followImports, startIndexer } from './market/generations';
import { Market } from './market/market';
import { distPath } from './paths';
import type { Settings } from './settings';
import { runSourcesWhenDue } from './sources/schedule';

/** Serves until SIGTERM or SIGINT, then lets the requests under way finish. */
export async function serve(settings: Settings, { unencrypted = false }): Promise<void> {
  if (!unencrypted) requireEncryption(settings);
  const https = settings.tls && readCredentials(settings.tls);
  const log = pino(
    { base: null, timestamp: stdTimeFunctions.isoTime, formatters: { level: (level) => ({ level }) } },
    destination(process.stderr.fd),
  );

  const index = startIndexer(settings.searchThreads);
  // The web framework loads while another thread indexes.
  const [generation, { buildApp }] = await Promise.all([
    index(await openArchive(settings.dataDir)),
    import('./http/app'),
  ]);
  const market = new Market(generation);
  const webRoot = existsSync(distPath('web/index.html')) ? distPath('web') : undefined;
  const alerts = new Alerts(settings, market, (message) => log.warn(message));
  const app = await buildApp({ ...settings, market, alerts, log, https, webRoot });
  const address = await listen(app, settings);
  const stopFollowing = followImports(market, index, log);
  void runSourcesWhenDue(settings.dataDir, () => market.archive, log);

  // The handlers stay: under npm, one Ctrl-C arrives twice.
  const stopRequested = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  console.log(`Echoes is serving ${webRoot ? 'the app and its' : 'the'} API at ${address}`);
  console.log(describePrices(market.archive, settings.dataDir));
  await alerts.openIfUsed();
  await stopRequested;

  stopFollowing();
  await drain(app);
  await alerts.close();
  await market.close();
}

function describePrices({ starter, symbols }: Archive, dataDir: string): string {
  return starter ? STARTER_NOTE : `Prices: ${counted(symbols.length, 'symbol')} in ${dataDir}`;
}
