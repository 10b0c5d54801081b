import type { Alert } from '@echoes/core';
import { latestCheck } from '../archive';
import { Database } from '../db/database';
import type { Market } from '../market/market';
import type { Settings } from '../settings';
import { AlertChecker } from './checker';
import { CheckLoop } from './checkLoop';
import { newestCandleTime, watchFrom } from './prices';
import { targetOf, toAlert, type SentAlert } from './rows';
import { addressBucket, forgetUnused } from './storageLimits';
import { DeviceStore } from './store';

export type AlertSettings = Pick<Settings, 'dataDir' | 'databaseUrl' | 'rateLimit'>;

interface Caller {
  installId: string;
  ip: string;
}

const UPKEEP_EVERY_MS = 15 * 60_000;

/** The database, with the checking that runs over it from the moment it is made. */
export class AlertService {
  private readonly database: Database;
  private readonly loop: CheckLoop;
  private readonly upkeepTimer: NodeJS.Timeout;

  constructor(
    private readonly settings: AlertSettings,
    private readonly market: Market,
    warn: (message: string) => void,
  ) {
    this.database = new Database(settings, warn);
    const checker = new AlertChecker(this.database, market, latestCheck(settings.dataDir));
    this.loop = new CheckLoop(checker, warn);
    market.on('generation', () => this.loop.wake());
    // The database logs its own failures.
    this.upkeepTimer = setInterval(() => void this.upkeep().catch(() => null), UPKEEP_EVERY_MS);
  }

  device({ installId, ip }: Caller): DeviceStore {
    return new DeviceStore(this.database, installId, this.settings.rateLimit > 0 ? addressBucket(ip) : null);
  }

  async save(caller: Caller, id: string, sent: SentAlert): Promise<Alert> {
    // Prices are read before any lock is taken. A refusal counts only if the alert begins to watch.
    const start = await watchFrom(this.market, targetOf(sent)).catch((error: Error) => error);
    const row = await this.device(caller).save(id, sent, () => {
      if (start instanceof Error) throw start;
      return start;
    });
    // An outcome's horizon may have passed already, or a candle may have arrived meanwhile.
    if (row.active && row.checkedT !== newestCandleTime(this.market.archive, row)) this.loop.wake();
    return toAlert(row, Date.now());
  }

  async close(): Promise<void> {
    clearInterval(this.upkeepTimer);
    await this.loop.stop();
    await this.database.close();
  }

  private async upkeep(): Promise<void> {
    await this.database.use(forgetUnused);
    await this.database.vacuum();
  }
}
