#!/usr/bin/env node
// Each file in commands/ exports one Command, and imports what is heavy inside its action.
import { program } from 'commander';
import { version } from '../../../package.json';
import { matchCommand } from './commands/match';
import { serveCommand } from './commands/serve';

program
  .name('echoes')
  .description('Find the closest shapes in decades of prices, and see what followed.')
  .version(version)
  .addCommand(serveCommand)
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
