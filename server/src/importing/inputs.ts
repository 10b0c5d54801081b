// What an import is given: paths, each with its own reading options.
import type { Catalogue } from '../archive/catalogue';
import { BadFile } from './badFile';
import { findPriceFiles, type PriceFile, type Refused } from './files/priceFiles';
import type { ImportOptions } from './options';
import { readPriceFile } from './readPrices';
import { SymbolNamer } from './symbolNames';

export interface ImportInput {
  paths: string[];
  options: ImportOptions;
  /** For the one path of a download: what its address says stands in for where it was saved. */
  download?: Pick<PriceFile, 'label' | 'folders'>;
}

export interface InputFile extends PriceFile {
  options: ImportOptions;
  downloaded: boolean;
}

export async function findInputFiles({
  paths,
  options,
  download,
}: ImportInput): Promise<{ files: InputFile[]; refused: Refused[]; passedOver: number }> {
  const { files, refused, passedOver } = await findPriceFiles(paths);
  if (download) {
    for (const found of [...files, ...refused])
      found.label = download.label + found.label.slice(paths[0].length);
    // A zip's name and the folders inside it stay.
    for (const { folders, entry } of files)
      folders.splice(entry?.fileName.split('/').length ?? 0, Infinity, ...download.folders);
  }
  return {
    files: files.map((file) => ({ ...file, options, downloaded: download !== undefined })),
    refused,
    passedOver,
  };
}

export async function readInputFile(
  file: InputFile,
  catalogue: Catalogue,
  now: number,
  onProgress?: (share: number) => void,
): ReturnType<typeof readPriceFile> {
  const { options } = file;
  const read = await readPriceFile(file, {
    options,
    namer: new SymbolNamer(catalogue, options),
    now,
    onProgress,
  });
  if (file.downloaded && read.tally.cutOff > 0)
    throw new BadFile('the download ends in the middle of a row.');
  return read;
}
