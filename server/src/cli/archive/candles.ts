import type { Timeframe } from '@echoes/core';
import { openArchive, toCandles } from '../../archive';
import { timeText } from '../../archive/timeText';
import { readSettings } from '../../settings';
import { symbolNamed } from '../symbolNamed';

export interface CandlesOptions {
  timeframe: Timeframe;
  json?: boolean;
}

export async function runCandles(name: string, { timeframe, json }: CandlesOptions): Promise<void> {
  const archive = await openArchive(readSettings().dataDir);
  const candles = toCandles(await archive.readSeries(symbolNamed(archive, name).id, timeframe));
  if (json) return console.log(JSON.stringify(candles));
  const rows = candles.map(({ t, o, h, l, c, v }) => [timeText(t, timeframe), o, h, l, c, v].join(','));
  console.log(['time,open,high,low,close,volume', ...rows].join('\n'));
}
