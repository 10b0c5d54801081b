import { Command } from 'commander';

export const removeCommand = new Command('remove')
  .description('remove a symbol and all its prices')
  .argument('<id>', 'such as stock:AAPL, or a ticker')
  .action(async (name: string) => {
    const { runRemove } = await import('../archive/remove');
    await runRemove(name);
  });
