import type { Alert } from '@echoes/core';
import { latestCheck } from '../archive';
import { Database } from '../db/database';
import type { DatabaseLocation } from '../db/location';
import type { Market } from '../market/market';
import { CheckLoop } from './checkLoop';
import { AlertChecker } from './checker';
import { newestCandleTime, watchFrom } from './prices';
import { targetOf, toAlert, type SentAlert } from './rows';
import { DeviceStore } from './store';

const VACUUM_EVERY_MS = 15 * 60_000;

/** The database, with the checking that runs over it from the moment it is made. */
export class AlertService {
  private readonly database: Database;
  private readonly loop: CheckLoop;
  private readonly vacuumTimer: NodeJS.Timeout;

  constructor(
    location: DatabaseLocation,
    private readonly market: Market,
    warn: (message: string) => void,
  ) {
    this.database = new Database(location, warn);
    const checker = new AlertChecker(this.database, market, latestCheck(location.dataDir));
    this.loop = new CheckLoop(checker, warn);
    market.on('generation', () => this.loop.wake());
    // The database logs its own failures.
    this.vacuumTimer = setInterval(() => void this.database.vacuum().catch(() => null), VACUUM_EVERY_MS);
  }

  device(installId: string): DeviceStore {
    return new DeviceStore(this.database, installId);
  }

  async save(installId: string, id: string, sent: SentAlert): Promise<Alert> {
    // Prices are read before any lock is taken. A refusal counts only if the alert begins to watch.
    const start = await watchFrom(this.market, targetOf(sent)).catch((error: Error) => error);
    const row = await this.device(installId).save(id, sent, () => {
      if (start instanceof Error) throw start;
      return start;
    });
    // An outcome's horizon may have passed already, or a candle may have arrived meanwhile.
    if (row.active && row.checkedT !== newestCandleTime(this.market.archive, row)) this.loop.wake();
    return toAlert(row, Date.now());
  }

  async close(): Promise<void> {
    clearInterval(this.vacuumTimer);
    await this.loop.stop();
    await this.database.close();
  }
}
