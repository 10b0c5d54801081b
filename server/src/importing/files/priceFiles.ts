// Turns the paths on the command line into a list of price files, looking inside folders and zips.
import { stat } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { glob } from 'tinyglobby';
import { BadFile } from '../badFile';
import { USUAL_PACKING_RATIO } from './limits';
import { listZip, type ZipEntry } from './zip';

export interface PriceFile {
  /** How messages name it. */
  label: string;
  path: string;
  entry?: ZipEntry;
  /** How much text it holds: a guess unless it is plain text. */
  textBytes: number;
  /** The file's own name, without `.gz` or an extension such as `.csv`. */
  stem: string;
  /** The folders and the zip around it, nearest first. */
  folders: string[];
}

export interface Refused {
  label: string;
  cause: string;
}

interface Found {
  files: PriceFile[];
  refused: Refused[];
  /** Files in folders and zips that are empty, or have no price file's name. */
  passedOver: number;
}

const EXTENSIONS = 'csv|tsv|txt|json|jsonl|ndjson|xlsx|parquet';
const PRICE_FILE = new RegExp(`\\.(${EXTENSIONS})(\\.gz)?$|^[^.]+\\.gz$`, 'i');
const ENDING = new RegExp(`(\\.(${EXTENSIONS}))?(\\.gz)?$`, 'i');
/** These take several times the memory that plain text of their size does. */
const HEAVY_FILE = /\.(gz|json|jsonl|ndjson|xlsx|parquet)$/i;
const ZIP_FILE = /\.zip$/i;
const NOT_PRICES =
  /^(\.|~\$|(readme|licen[cs]e)\b|((data)?package|(dataset-)?meta(data)?|manifest|config|symbols)\.json$)/i;
const NO_PRICE_FILE = 'it holds no .csv, .tsv, .txt, .json, .xlsx or .parquet file.';

export async function findPriceFiles(paths: readonly string[]): Promise<Found> {
  const found: Found = { files: [], refused: [], passedOver: 0 };
  const seen = new Set<string>();

  const add = (label: string, path: string, around: string, size: number, entry?: ZipEntry): void => {
    const [name, ...folders] = around.split(/[/\\]/).reverse();
    const textBytes = HEAVY_FILE.test(name) ? USUAL_PACKING_RATIO * size : size;
    const stem = name.replace(ENDING, '');
    found.files.push({ label, path, entry, textBytes, stem, folders });
  };

  const addFile = async (path: string, around: string, size: number): Promise<void> => {
    if (seen.has(resolve(path))) return;
    seen.add(resolve(path));
    if (!ZIP_FILE.test(path)) return add(path, path, around, size);
    const entries = await listZip(path);
    const wanted = entries.filter(({ fileName, uncompressedSize }) => isWanted(fileName, uncompressedSize));
    if (wanted.length === 0) throw new BadFile(NO_PRICE_FILE);
    found.passedOver += entries.length - wanted.length;
    for (const entry of wanted)
      add(`${path}/${entry.fileName}`, path, `${around}/${entry.fileName}`, entry.uncompressedSize, entry);
  };

  const addPath = async (path: string): Promise<void> => {
    // The folders as typed, and the one the files really lie in, which "." does not name.
    const typed = dirname(path);
    const absolute = resolve(path);
    const info = await stat(path);
    if (!info.isDirectory()) {
      return addFile(path, `${typed}/${basename(dirname(absolute))}/${basename(path)}`, info.size);
    }
    const names = (await glob('**', { cwd: absolute })).sort();
    const passedOver = found.passedOver + names.length;
    for (const name of names) {
      const file = join(path, name);
      await attempt(file, async () => {
        const { size } = await stat(file);
        if (!isWanted(name, size)) found.passedOver++;
        else await addFile(file, `${typed}/${basename(absolute)}/${name}`, size);
      });
    }
    if (found.passedOver === passedOver && !names.some((name) => ZIP_FILE.test(name))) {
      throw new BadFile(NO_PRICE_FILE);
    }
  };

  const attempt = (label: string, add: () => Promise<void>): Promise<unknown> =>
    add().catch((error: Error) => found.refused.push({ label, cause: unreadable(error).message }));

  for (const path of paths) await attempt(path, () => addPath(path));
  return found;
}

function isWanted(path: string, size: number): boolean {
  const name = basename(path);
  return size > 0 && !NOT_PRICES.test(name) && (PRICE_FILE.test(name) || ZIP_FILE.test(name));
}

/** Whatever goes wrong in reading or unpacking an input is that file's fault alone. */
export function unreadable(error: NodeJS.ErrnoException): BadFile {
  if (error instanceof BadFile) return error;
  if (error.code === 'ENOENT') return new BadFile('there is no such file or folder.');
  return new BadFile(`it cannot be read (${error.message}).`);
}
