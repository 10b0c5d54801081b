import { copyPath, filesOf, ignoreDamage, manifestIfWhole, seriesFolder } from './manifest';
import { readSeriesFile } from './seriesFile';
import { entriesOf, nameText } from './summary';
import { updateArchive, type Change } from './update';

/** Names of series, such as "stock:KO 1d". */
interface Undone {
  restored: string[];
  removed: string[];
}

/** Takes back the last change. That is a change too, so a second undo takes back the first. */
export async function undoLastChange(dataDir: string, onWait: () => void): Promise<Undone> {
  const undone: Undone = { restored: [], removed: [] };
  const change: Change = async (contents, { before: current }) => {
    if (!current.previous) throw new Error('There is no change to undo.');
    const earlier = await manifestIfWhole(copyPath(dataDir, current.previous));
    if (!earlier) throw cannotUndo('manifest');
    const listed = filesOf(current);
    for (const entry of entriesOf(earlier.series).filter(({ series }) => !listed.has(series.file))) {
      const whole = await readSeriesFile(seriesFolder(dataDir), entry.series, entry).catch(ignoreDamage);
      if (!whole) throw cannotUndo(`file of ${nameText(entry)}`);
      undone.restored.push(nameText(entry));
    }
    undone.removed = entriesOf(current.series)
      .filter(({ symbolId, timeframe }) => !earlier.series[symbolId]?.[timeframe])
      .map(nameText);
    const { series, listings, updatedAt } = earlier;
    Object.assign(contents, { series, listings, updatedAt });
  };
  await updateArchive(dataDir, change, onWait);
  return undone;
}

function cannotUndo(what: string): Error {
  return new Error(
    `The earlier ${what} is missing or damaged, so nothing was undone. Restore a backup to go back.`,
  );
}
