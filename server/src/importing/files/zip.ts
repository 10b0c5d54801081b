// Entries are only ever read into memory, so their names reach no file system.
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { BadFile } from '../badFile';
import { MAX_ZIP_BYTES, tooLarge, unpackedLimit } from './limits';

const ENTRY_FIELDS = [
  'fileName',
  'compressedSize',
  'uncompressedSize',
  'compressionMethod',
  'generalPurposeBitFlag',
  'relativeOffsetOfLocalHeader',
  'crc32',
] as const;

/** Enough for another thread to read the entry without listing the zip again. */
export type ZipEntry = Pick<Entry, (typeof ENTRY_FIELDS)[number]>;

export async function listZip(path: string): Promise<ZipEntry[]> {
  const zip = await yauzl.openPromise(path);
  const limit = unpackedLimit(zip.fileSize, MAX_ZIP_BYTES);
  const entries: ZipEntry[] = [];
  let bytes = 0;
  for await (const entry of zip.eachEntry()) {
    bytes += entry.uncompressedSize;
    if (bytes > limit) throw tooLarge('unpacks to', limit);
    if (entry.fileName.endsWith('/')) continue;
    entries.push(Object.fromEntries(ENTRY_FIELDS.map((field) => [field, entry[field]])) as ZipEntry);
  }
  return entries;
}

export async function readZipEntry(path: string, entry: ZipEntry): Promise<Buffer> {
  const limit = unpackedLimit(entry.compressedSize);
  if (entry.uncompressedSize > limit) throw tooLarge('unpacks to', limit);
  const zip = await yauzl.openPromise(path, { autoClose: false });
  try {
    return await unpack(zip, Object.assign(new yauzl.Entry(), entry));
  } finally {
    zip.close();
  }
}

/** The name and bytes of each entry of a zip that is one file, as a workbook is, within the limit for a file. */
export async function* unpackAll(packed: Buffer): AsyncGenerator<[string, Buffer]> {
  const zip = await yauzl.fromBufferPromise(packed);
  const limit = unpackedLimit(packed.length);
  let bytes = 0;
  for await (const entry of zip.eachEntry()) {
    bytes += entry.uncompressedSize;
    if (bytes > limit) throw tooLarge('unpacks to', limit);
    yield [entry.fileName, await unpack(zip, entry)];
  }
}

/** yauzl stops an entry that outgrows its stated size. */
async function unpack(zip: ZipFile, entry: Entry): Promise<Buffer> {
  const bytes = await buffer(await zip.openReadStreamPromise(entry));
  if (crc32(bytes) !== entry.crc32) throw new BadFile('it is damaged inside its zip; download it again.');
  return bytes;
}
