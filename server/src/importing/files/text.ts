import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { BadFile } from '../badFile';
import { MAX_FILE_BYTES, tooLarge, unpackedLimit } from './limits';
import { unreadable, type PriceFile } from './priceFiles';
import { readZipEntry } from './zip';

type Location = Pick<PriceFile, 'label' | 'path' | 'entry'>;

/** UTF-8, or whatever its byte-order mark says. */
export function decodeText(bytes: Buffer): string {
  return legacyHookDecode(bytes);
}

export async function readFileText(file: Location): Promise<string> {
  return decodeText(await readUnpacked(file));
}

export async function readUnpacked({ label, path, entry }: Location): Promise<Buffer> {
  if (/\.zip$/i.test(label)) throw new BadFile('a zip inside a zip is not read; unpack the outer one.');
  try {
    const bytes = await (entry ? readZipEntry(path, entry) : readBytes(path));
    const isGzip = /\.gz$/i.test(entry?.fileName ?? path) || (bytes[0] === 0x1f && bytes[1] === 0x8b);
    return isGzip ? gunzip(bytes) : bytes;
  } catch (error) {
    throw unreadable(error as Error);
  }
}

async function readBytes(path: string): Promise<Buffer> {
  const info = await stat(path);
  if (info.size > MAX_FILE_BYTES) throw tooLarge('is', MAX_FILE_BYTES);
  if (info.isFile()) return readFile(path);
  // A pipe does not tell its size beforehand.
  const bytes = await buffer(createReadStream(path, { end: MAX_FILE_BYTES }));
  if (bytes.length > MAX_FILE_BYTES) throw tooLarge('is', MAX_FILE_BYTES);
  return bytes;
}

function gunzip(packed: Buffer): Buffer {
  const limit = unpackedLimit(packed.length);
  try {
    // A gzip ends with its unpacked size. One chunk that holds it all spares a copy.
    const chunkSize = Math.min(limit, packed.readUInt32LE(packed.length - 4)) + 16_384;
    return gunzipSync(packed, { maxOutputLength: limit, chunkSize });
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE'
      ? tooLarge('unpacks to', limit)
      : error;
  }
}
