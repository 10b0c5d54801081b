import { DEFAULT_HORIZON, HORIZONS, SCOPES, TIMEFRAMES, WINDOW_LENGTH } from '@echoes/core';
import { Command, Option } from 'commander';
import type { MatchOptions } from '../match/run';

export const matchCommand = new Command('match')
  .description('find the echoes of a window of candles, and what followed them')
  .argument('<ticker>', 'such as AAPL, or an id such as crypto:BTC')
  .option('--end <date>', 'end on the last candle up to this date or UTC time (default: the newest)')
  .option('--length <candles>', `${WINDOW_LENGTH.min} to ${WINDOW_LENGTH.max}`, String(WINDOW_LENGTH.default))
  .addOption(
    new Option('--horizon <candles>', 'how far to follow each echo')
      .choices(HORIZONS.map(String))
      .default(String(DEFAULT_HORIZON)),
  )
  .addOption(new Option('--timeframe <frame>', 'the size of a candle').choices(TIMEFRAMES).default('1d'))
  .addOption(new Option('--scope <scope>', 'which symbols to search').choices(SCOPES).default('all'))
  .option('--earlier-only', 'keep echoes whose horizon had ended by the end of the window')
  .option('--similar-size', 'keep echoes whose swings are half to twice those of the window')
  .option('--json', 'print the answer of POST /match, with the window')
  .action(async (ticker: string, options: MatchOptions) => {
    const { runMatch } = await import('../match/run');
    await runMatch(ticker, options);
  });
