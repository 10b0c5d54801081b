import type { Alert } from '@echoes/core';
import { latestCheck } from '../archive';
import { Database } from '../db/database';
import type { DatabaseLocation } from '../db/location';
import type { Market } from '../market/market';
import { AlertJobs } from './jobs';
import { Judge } from './judge';
import { newestCandleTime, watchFrom } from './prices';
import { targetOf, toAlert, type SentAlert } from './rows';
import { DeviceStore } from './store';

/** The database, with the judging that runs over it from the moment it is made. */
export class AlertService {
  private readonly database: Database;
  private readonly jobs: AlertJobs;

  constructor(
    location: DatabaseLocation,
    private readonly market: Market,
    warn: (message: string) => void,
  ) {
    this.database = new Database(location, warn);
    const judge = new Judge(this.database, market, latestCheck(location.dataDir));
    this.jobs = new AlertJobs(this.database, judge, warn);
    market.on('generation', () => this.jobs.wake());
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
    if (row.active && row.judgedT !== newestCandleTime(this.market.archive, row)) this.jobs.wake();
    return toAlert(row, Date.now());
  }

  async close(): Promise<void> {
    await this.jobs.stop();
    await this.database.close();
  }
}
