// The commands that change the archive without adding prices.
import { timeText } from '@echoes/core';
import { openArchive } from '../../archive';
import { repairArchive, unnamedFolder } from '../../archive/repair';
import { coverageOf, nameText } from '../../archive/summary';
import { undoLastChange } from '../../archive/undo';
import { updateArchive } from '../../archive/update';
import { counted } from '../../counted';
import { section } from '../../importing/report';
import { readSettings } from '../../settings';
import { symbolNamed } from '../symbolNamed';
import { printWaiting } from './output';

export async function runRemove(name: string): Promise<void> {
  const { dataDir } = readSettings();
  const archive = await openArchive(dataDir);
  if (archive.starter)
    throw new Error('Nothing has been imported. The starter archive goes with the first import.');
  const { id } = symbolNamed(archive, name);
  await updateArchive(dataDir, ({ series }) => void delete series[id], printWaiting);
  console.log(`Removed ${id}.`);
}

export async function runUndo(): Promise<void> {
  const { restored, removed } = await undoLastChange(readSettings().dataDir, printWaiting);
  const lines = [
    'Took back the last change. Another "echoes undo" makes it again.',
    ...section('As they were before:', restored),
    ...section('No longer in the archive:', removed),
  ];
  console.log(lines.join('\n'));
}

export async function runRepair(): Promise<void> {
  const { dataDir } = readSettings();
  const { rebuilt, whole, recovered, lost, unnamed } = await repairArchive(dataDir, printWaiting);
  const mended = rebuilt || recovered.length + lost.length > 0;
  const lines = [
    `${mended ? 'Repaired the archive' : 'Nothing to repair'}: ${whole.toLocaleString('en-US')} series checked and whole.`,
    ...section(
      'Recovered from other files, which may lack the newest prices:',
      recovered.map(
        (entry) => `${nameText(entry)}, to ${timeText(coverageOf(entry).lastT, entry.timeframe)}`,
      ),
      Infinity,
    ),
    ...section('Lost. Import them again, or run "echoes update":', lost.map(nameText), Infinity),
  ];
  if (unnamed > 0) {
    lines.push(
      `Wrote ${counted(unnamed, 'file')} of unknown symbols to ${unnamedFolder(dataDir)}. Import each with --ticker.`,
    );
  }
  console.log(lines.join('\n'));
}
