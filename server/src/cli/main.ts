#!/usr/bin/env node
// Every command and option. Each action imports its own code, so that no command loads another's libraries.
import { Command, Option } from 'commander';
import { version } from '../../../package.json';
import { readSettings } from '../settings';
import { addArchiveCommands } from './archive/commands';
import { SYMBOL_HELP, withSearchOptions, type SearchOptions } from './options';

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
  .argument('<ticker...>', SYMBOL_HELP)
  .action(async (names: string[], options: SearchOptions) =>
    (await import('./search/run')).runMatch(names, options),
  );

withSearchOptions(program.command('record'))
  .description('replay a symbol’s past windows, and hold their echoes against what happened')
  .argument('<ticker...>', SYMBOL_HELP)
  .action(async (names: string[], options: SearchOptions) =>
    (await import('./search/run')).runRecord(names, options),
  );

addArchiveCommands(program);

function fail(error: Error): void {
  program.error(`error: ${error.message}`);
}

// A reader such as `head` may close the pipe early, which is no failure of ours.
process.stdout.on('error', (error: NodeJS.ErrnoException) =>
  error.code === 'EPIPE' ? process.exit() : fail(error),
);

await program.parseAsync(process.argv.length > 2 ? process.argv : [...process.argv, 'serve']).catch(fail);
