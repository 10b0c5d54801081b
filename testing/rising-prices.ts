// Made-up prices on which a bullish projection always fires. Shared by the server and browser tests.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@echoes/core';
import { runEchoes, scratchFolder } from './product';

export const dayT = (day: number) => Date.UTC(2015, 0, 1) + day * DAY_MS;

/** A wave on a slope steep enough that every 20 days end higher: each window has 20 close echoes that rose. */
export const risingClose = (day: number) =>
  10 * Math.exp(0.004 * day + 0.03 * Math.sin((day * Math.PI) / 25));

/** Imports a coin's days from 0 to `lastDay`. */
export async function importDays(
  settings: NodeJS.ProcessEnv,
  lastDay: number,
  ticker = 'RISE',
  close = risingClose,
) {
  const rows = Array.from({ length: lastDay + 1 }, (_, day) =>
    [new Date(dayT(day)).toISOString().slice(0, 10), ...Array(4).fill(close(day)), 1].join(),
  );
  const file = join(scratchFolder(), `${ticker}.csv`);
  writeFileSync(file, ['Date,Open,High,Low,Close,Volume', ...rows].join('\n'));
  const { exitCode, stderr } = await runEchoes(['import', file, '--kind', 'crypto'], settings);
  if (exitCode !== 0) throw new Error(`The import failed: ${stderr}`);
}
