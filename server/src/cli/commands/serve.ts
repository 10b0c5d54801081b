import { Command, Option } from 'commander';
import { readSettings } from '../../settings';

export const serveCommand = new Command('serve')
  .description('serve the API, and the web build if there is one (the default)')
  .addOption(new Option('--unencrypted', 'allow plain HTTP beyond loopback, for `npm run phone`').hideHelp())
  .action(async (options: { unencrypted?: boolean }) => {
    const settings = readSettings();
    const { serve } = await import('../../serve');
    await serve(settings, options);
    // An index of newer prices may still be under way, and nothing is lost with it.
    process.exit();
  });
