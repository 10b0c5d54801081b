import { TIMEFRAMES } from '@echoes/core';
import { Command, Option } from 'commander';
import type { CandlesOptions } from '../archive/candles';

export const candlesCommand = new Command('candles')
  .description('print a series as CSV')
  .argument('<id>', 'such as stock:AAPL, or a ticker')
  .addOption(new Option('--timeframe <frame>', 'the size of a candle').choices(TIMEFRAMES).default('1d'))
  .option('--json', 'print a JSON array of candles')
  .action(async (name: string, options: CandlesOptions) => {
    const { runCandles } = await import('../archive/candles');
    await runCandles(name, options);
  });
