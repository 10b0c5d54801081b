// The commands that change the archive.
import { SingleBar } from 'cli-progress';
import { openArchive } from '../../archive';
import { updateArchive } from '../../archive/update';
import { importPrices } from '../../importing/importPrices';
import type { ImportOptions } from '../../importing/options';
import { describeImport } from '../../importing/report';
import { zoneOffset } from '../../importing/series/openingTimes';
import { checkTicker } from '../../importing/symbolNames';
import { readSettings } from '../../settings';
import { asText } from '../asText';
import { symbolNamed } from '../symbolNamed';

export async function runImport(paths: string[], given: ImportOptions): Promise<void> {
  const options = checked(given);
  // With a listener, a limit on file size fails the write as a full disk does, instead of killing us.
  process.on('SIGXFSZ', () => {});
  // It draws on standard error, and only where that is a terminal.
  const bar = new SingleBar({
    format: '{name} [{bar}] {value}/{total}',
    clearOnComplete: true,
    linewrap: true,
  });
  const report = await importPrices(readSettings().dataDir, paths, options, {
    waiting: printWaiting,
    step(name, done, total) {
      if (done === 0) bar.start(total, 0, { name });
      else bar.update(done);
    },
  })
    .catch((error: Error) => {
      throw new Error(`The import stopped, and nothing was lost: ${error.message}`, { cause: error });
    })
    .finally(() => bar.stop());

  console.log(describeImport(report).join('\n'));
  for (const { label, cause } of report.refused) console.error(`Refused ${asText(label)}: ${asText(cause)}`);
  if (report.refused.length > 0) process.exitCode = 1;
}

function checked(options: ImportOptions): ImportOptions {
  const { zone, ticker } = options;
  if (zone !== undefined && Number.isNaN(zoneOffset(zone, 0))) {
    throw new Error('--zone must be a time zone such as America/New_York, or an offset such as +02:00.');
  }
  if (ticker === undefined) return options;
  return { ...options, ticker: checkTicker(ticker.trim().toUpperCase().replace('/', '-')) };
}

export async function runRemove(name: string): Promise<void> {
  const { dataDir } = readSettings();
  const archive = await openArchive(dataDir);
  if (archive.starter)
    throw new Error('Nothing has been imported. The starter archive goes with the first import.');
  const { id } = symbolNamed(archive, name);
  await updateArchive(dataDir, ({ series }) => void delete series[id], printWaiting);
  console.log(`Removed ${id}.`);
}

function printWaiting(): void {
  console.error('Waiting for another import to finish…');
}
