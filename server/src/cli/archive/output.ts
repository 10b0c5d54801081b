// What the commands that change the archive print.
import { SingleBar } from 'cli-progress';
import type { ImportProgress } from '../../importing/importPrices';
import { describeImport, type ImportReport } from '../../importing/report';
import { asText } from '../asText';

/** Where standard error is a log and no terminal, a long step prints a line this often. */
const LOG_EVERY_MS = 10_000;

// With a listener, a limit on file size fails the write as a full disk does, instead of killing us.
process.on('SIGXFSZ', () => {});

export function printWaiting(): void {
  console.error('Waiting for another import to finish…');
}

export async function showingProgress<Result>(
  work: (progress: ImportProgress) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar({ format: '{name} [{bar}] {figures}', clearOnComplete: true, linewrap: true });
  let logAt = Date.now() + LOG_EVERY_MS;
  const step: ImportProgress['step'] = (name, done, total) => {
    const figures =
      name === 'Reading'
        ? `${(done / 1e6).toFixed(1)} of ${(total / 1e6).toFixed(1)} MB`
        : `${done} of ${total}`;
    if (done === 0) bar.start(total, 0, { name, figures });
    else bar.update(done, { figures });
    if (process.stderr.isTTY || Date.now() < logAt) return;
    logAt = Date.now() + LOG_EVERY_MS;
    console.error(`${name}: ${figures}`);
  };
  try {
    return await work({ waiting: printWaiting, step });
  } finally {
    bar.stop();
  }
}

export function printReport(report: ImportReport, { starter = false } = {}): void {
  console.log(describeImport(report).join('\n'));
  if (report.firstImport && !starter) {
    console.log('The starter’s series leave with the first import. "echoes import --starter" keeps them.');
  }
  for (const label of report.cutFiles)
    console.error(`${asText(label)} looks cut off, so its last row was skipped.`);
  for (const { label, cause } of report.refused) console.error(`Refused ${asText(label)}: ${asText(cause)}`);
  if (report.refused.length > 0) process.exitCode = 1;
}
