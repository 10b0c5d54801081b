// The archive's commands and options. Each action imports its own code, so that starting stays quick.
import { symbolKindSchema } from '@echoes/core';
import { Option, type Command } from 'commander';
import { STORED_TIMEFRAMES } from '../../archive/timeframes';
import { DATE_ORDERS, DECIMAL_MARKS } from '../../importing/options';
import { SYMBOL_HELP, timeframeOption } from '../options';
import type { ImportFlags } from './import';
import type { CandlesOptions } from './show';
import type { SourceFlags } from './sources';

function withReadingOptions(command: Command): Command {
  return command
    .addOption(new Option('--kind <kind>', 'what the symbols are').choices(symbolKindSchema.options))
    .option('--ticker <ticker>', 'whose prices these are, or which to take from a file of many')
    .addOption(
      new Option('--timeframe <frame>', 'where the spacing cannot show it').choices(STORED_TIMEFRAMES),
    )
    .addOption(new Option('--date-order <order>', 'how to read 01/02/2024').choices(DATE_ORDERS))
    .addOption(new Option('--decimal <mark>', 'how to read 1,234').choices(DECIMAL_MARKS))
    .option('--zone <zone>', 'of times that state none, such as America/New_York (default: UTC)')
    .option(
      '--header <header>',
      'to send with a URL, such as "X-Api-Key: {env:MY_KEY}"; may be repeated',
      (header, earlier: string[] = []) => [...earlier, header],
    );
}

export function addArchiveCommands(program: Command): void {
  withReadingOptions(program.command('import'))
    .description('add price files to the archive, or bring it up to date')
    .argument('[path...]', 'price files, folders, .gz, .zip and URLs')
    .option('--replace', 'overwrite stored series instead of merging into them')
    .option('--starter', 'add the series of the starter archive')
    .option('--dry-run', 'show how each file would be read and what would change, and change nothing')
    .action(async (paths: string[], flags: ImportFlags) =>
      (await import('./import')).runImport(paths, flags),
    );

  addSourceCommands(program);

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

  program
    .command('undo')
    .description('take back the last change to the archive')
    .action(async () => (await import('./change')).runUndo());

  program
    .command('repair')
    .description('check every file, and rebuild a damaged archive from what is whole')
    .action(async () => (await import('./change')).runRepair());
}

function addSourceCommands(program: Command): void {
  const source = program
    .command('source')
    .description('add, list or remove the places that prices keep coming from');

  withReadingOptions(source.command('add'))
    .description('keep importing from a folder, a URL or a URL template')
    .argument('<name>', 'your name for it')
    .argument('<location>', 'a template may hold {ticker}, {kind}, {from}, {to} and {env:NAME}')
    .option('--tickers <list>', 'what {ticker} stands for: A,B,C or catalogue')
    .addOption(new Option('--every <period>', 'how often to import').choices(STORED_TIMEFRAMES).default('1d'))
    .addHelpText(
      'after',
      '\nDates read 2024-01-31, unless given a form: {from:unix}, {from:ms}, {from:iso} or {from:YYYYMMDD}.',
    )
    .action(async (name: string, location: string, flags: SourceFlags) =>
      (await import('./sources')).runSourceAdd(name, location, flags),
    );

  source
    .command('list')
    .description('list the sources, each with its last result')
    .action(async () => (await import('./sources')).runSourceList());

  source
    .command('remove')
    .description('remove a source, and keep its prices')
    .argument('<name>')
    .action(async (name: string) => (await import('./sources')).runSourceRemove(name));

  program
    .command('update')
    .description('import from the sources now')
    .argument('[name]', 'one source (default: all)')
    .action(async (name?: string) => (await import('./sources')).runUpdate(name));
}
