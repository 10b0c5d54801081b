// The archive's commands and options. Each action imports its own code, so that starting stays quick.
import { symbolKindSchema } from '@echoes/core';
import { Option, type Command } from 'commander';
import { STORED_TIMEFRAMES } from '../../archive/timeframes';
import { DATE_ORDERS, DECIMAL_MARKS, type ImportOptions } from '../../importing/options';
import { SYMBOL_HELP, timeframeOption } from '../options';
import type { CandlesOptions } from './show';

export function addArchiveCommands(program: Command): void {
  program
    .command('import')
    .description('add price files to the archive, or bring it up to date')
    .argument('<path...>', 'CSV files, folders, .gz and .zip')
    .addOption(new Option('--kind <kind>', 'what the symbols are').choices(symbolKindSchema.options))
    .option('--ticker <ticker>', 'whose prices these are, or which to take from a file of many')
    .addOption(
      new Option('--timeframe <frame>', 'where the spacing cannot show it').choices(STORED_TIMEFRAMES),
    )
    .addOption(new Option('--date-order <order>', 'how to read 01/02/2024').choices(DATE_ORDERS))
    .addOption(new Option('--decimal <mark>', 'how to read 1,234').choices(DECIMAL_MARKS))
    .option('--zone <zone>', 'of times that state none, such as America/New_York (default: UTC)')
    .option('--replace', 'overwrite stored series instead of merging into them')
    .action(async (paths: string[], options: ImportOptions) =>
      (await import('./change')).runImport(paths, options),
    );

  program
    .command('list')
    .description('list the series of the archive')
    .action(async () => (await import('./show')).runList());

  program
    .command('candles')
    .description('print a series as CSV')
    .argument('<id>', SYMBOL_HELP)
    .addOption(timeframeOption)
    .option('--json', 'print a JSON array of candles')
    .action(async (name: string, options: CandlesOptions) =>
      (await import('./show')).runCandles(name, options),
    );

  program
    .command('remove')
    .description('remove a symbol and all its prices')
    .argument('<id>', SYMBOL_HELP)
    .action(async (name: string) => (await import('./change')).runRemove(name));
}
