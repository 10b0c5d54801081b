import { mayHoldData } from '../db/location';
import type { Market } from '../market/market';
import type { AlertService, AlertSettings } from './service';

/** Loads the database and its libraries only when there is something to store or to check. */
export class Alerts {
  private service: Promise<AlertService> | undefined;

  constructor(
    private readonly settings: AlertSettings,
    private readonly market: Market,
    private readonly warn: (message: string) => void,
  ) {}

  open(): Promise<AlertService> {
    this.service ??= import('./service').then(
      ({ AlertService }) => new AlertService(this.settings, this.market, this.warn),
    );
    return this.service;
  }

  /** Undefined while nothing has ever been stored. */
  async openIfUsed(): Promise<AlertService | undefined> {
    return this.service ?? (mayHoldData(this.settings) ? this.open() : undefined);
  }

  async close(): Promise<void> {
    await (await this.service)?.close();
  }
}
