import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../settings';

export type DatabaseLocation = Pick<Settings, 'dataDir' | 'databaseUrl'>;

export function embeddedFolder(dataDir: string): string {
  return join(dataDir, 'database');
}

/** False while nothing can have been stored, which is known without starting a database. */
export function mayHoldData({ dataDir, databaseUrl }: DatabaseLocation): boolean {
  return databaseUrl !== undefined || existsSync(embeddedFolder(dataDir));
}
