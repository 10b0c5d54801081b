import { openArchive } from '../../archive';
import { updateArchive } from '../../archive/update';
import { readSettings } from '../../settings';
import { symbolNamed } from '../symbolNamed';
import { announceWait } from './wait';

export async function runRemove(name: string): Promise<void> {
  const { dataDir } = readSettings();
  const archive = await openArchive(dataDir);
  if (archive.starter)
    throw new Error('Nothing has been imported. The starter archive goes with the first import.');
  const { id } = symbolNamed(archive, name);
  await updateArchive(dataDir, ({ series }) => void delete series[id], announceWait);
  console.log(`Removed ${id}.`);
}
