#!/usr/bin/env node
// Every command and option. Each action imports its own code, so that no command loads another's libraries.
import { symbolKindSchema } from '@echoes/core';
import { Command, Option } from 'commander';
import { version } from '../../../package.json';
import { STORED_TIMEFRAMES } from '../archive/timeframes';
import { DATE_ORDERS, DECIMAL_MARKS, type ImportOptions } from '../importing/options';
import { readSettings } from '../settings';
import type { CandlesOptions } from './archive/candles';
import { SYMBOL_HELP, timeframeOption, withSearchOptions, type SearchOptions } from './options';

const program = new Command('echoes')
  .description('Find the closest shapes in decades of prices, and see what followed.')
  .version(version);

program
  .command('serve')
  .description('serve the API, and the web build if there is one (the default)')
  .addOption(new Option('--unencrypted', 'allow plain HTTP beyond loopback, for `npm run phone`').hideHelp())
  .action(async (options: { unencrypted?: boolean }) => {
    const settings = readSettings();
    await (await import('../serve')).serve(settings, options);
    // An index of newer prices may still be under way, and nothing is lost with it.
    process.exit();
  });

withSearchOptions(program.command('match'))
  .description('find the echoes of a window of candles, and what followed them')
  .argument('<ticker>', SYMBOL_HELP)
  .option('--json', 'print the answer of POST /match, with the window')
  .action(async (name: string, options: SearchOptions) =>
    (await import('./search/run')).runMatch(name, options),
  );

program
  .command('import')
  .description('add price files to the archive, or bring it up to date')
  .argument('<path...>', 'CSV files, folders, .gz and .zip')
  .addOption(new Option('--kind <kind>', 'what the symbols are').choices(symbolKindSchema.options))
  .option('--ticker <ticker>', 'whose prices these are, or which to take from a file of many')
  .addOption(new Option('--timeframe <frame>', 'where the spacing cannot show it').choices(STORED_TIMEFRAMES))
  .addOption(new Option('--date-order <order>', 'how to read 01/02/2024').choices(DATE_ORDERS))
  .addOption(new Option('--decimal <mark>', 'how to read 1,234').choices(DECIMAL_MARKS))
  .option('--zone <zone>', 'of times that state none, such as America/New_York (default: UTC)')
  .option('--replace', 'overwrite stored series instead of merging into them')
  .action(async (paths: string[], options: ImportOptions) =>
    (await import('./archive/import')).runImport(paths, options),
  );

program
  .command('list')
  .description('list the series of the archive')
  .action(async () => (await import('./archive/list')).runList());

program
  .command('candles')
  .description('print a series as CSV')
  .argument('<id>', SYMBOL_HELP)
  .addOption(timeframeOption)
  .option('--json', 'print a JSON array of candles')
  .action(async (name: string, options: CandlesOptions) =>
    (await import('./archive/candles')).runCandles(name, options),
  );

program
  .command('remove')
  .description('remove a symbol and all its prices')
  .argument('<id>', SYMBOL_HELP)
  .action(async (name: string) => (await import('./archive/remove')).runRemove(name));

function fail(error: Error): void {
  program.error(`error: ${error.message}`);
}

// A reader such as `head` may close the pipe early, which is no failure of ours.
process.stdout.on('error', (error: NodeJS.ErrnoException) =>
  error.code === 'EPIPE' ? process.exit() : fail(error),
);

await program.parseAsync(process.argv.length > 2 ? process.argv : [...process.argv, 'serve']).catch(fail);
