import { symbolKindSchema } from '@echoes/core';
import { Command, Option } from 'commander';
import { STORED_TIMEFRAMES } from '../../archive/timeframes';
import { DATE_ORDERS, DECIMAL_MARKS, type ImportOptions } from '../../importing/options';

export const importCommand = new Command('import')
  .description('add price files to the archive, or bring it up to date')
  .argument('<path...>', 'CSV files, folders, .gz and .zip')
  .addOption(new Option('--kind <kind>', 'what the symbols are').choices(symbolKindSchema.options))
  .option('--ticker <ticker>', 'whose prices these are, or which to take from a file of many')
  .addOption(new Option('--timeframe <frame>', 'where the spacing cannot show it').choices(STORED_TIMEFRAMES))
  .addOption(new Option('--date-order <order>', 'how to read 01/02/2024').choices(DATE_ORDERS))
  .addOption(new Option('--decimal <mark>', 'how to read 1,234').choices(DECIMAL_MARKS))
  .option('--zone <zone>', 'of times that state none, such as America/New_York (default: UTC)')
  .option('--replace', 'overwrite stored series instead of merging into them')
  .action(async (paths: string[], options: ImportOptions) => {
    const { runImport } = await import('../archive/import');
    await runImport(paths, options);
  });
