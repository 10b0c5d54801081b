#!/usr/bin/env node
// Each file in commands/ exports one Command, and imports what is heavy inside its action.
import { program } from 'commander';
import { version } from '../../../package.json';
import { candlesCommand } from './commands/candles';
import { importCommand } from './commands/import';
import { listCommand } from './commands/list';
import { matchCommand } from './commands/match';
import { removeCommand } from './commands/remove';
import { serveCommand } from './commands/serve';

program
  .name('echoes')
  .description('Find the closest shapes in decades of prices, and see what followed.')
  .version(version)
  .addCommand(serveCommand)
  .addCommand(importCommand)
  .addCommand(listCommand)
  .addCommand(removeCommand)
  .addCommand(candlesCommand)
  .addCommand(matchCommand);

// A reader such as `head` may close the pipe early, which is no failure of ours.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

try {
  await program.parseAsync(process.argv.length > 2 ? process.argv : [...process.argv, 'serve']);
} catch (error) {
  program.error(`error: ${(error as Error).message}`);
}
