import { Command } from 'commander';

export const listCommand = new Command('list')
  .description('list the series of the archive')
  .action(async () => {
    const { runList } = await import('../archive/list');
    await runList();
  });
