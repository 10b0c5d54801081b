// One try at one download.
import { createWriteStream } from 'node:fs';
import { rename } from 'node:fs/promises';
import { STATUS_CODES } from 'node:http';
import { unescape } from 'node:querystring';
import { pipeline } from 'node:stream/promises';
import got, { RequestError, type OptionsInit, type BeforeRedirectHook, type PlainResponse } from 'got';
import { version } from '../../../package.json';
import { MAX_FILE_BYTES } from '../importing/files/limits';
import type { PriceRequest } from './address';

const LIMITS = { silenceMs: 20_000, totalMs: 30 * 60_000, bytes: MAX_FILE_BYTES };

export class DownloadFailure extends Error {
  constructor(
    message: string,
    /** How many tries this kind of failure is worth. */
    readonly tries = 1,
    /** How long the source wants to be left alone, where it has said that it is asked too often. */
    readonly pauseMs?: number,
  ) {
    super(message);
  }
}

/** For a fault that usually passes, such as a lost connection. */
export const MOST_TRIES = 5;

/** The file appears at `path` only once it is whole. */
export async function download(request: PriceRequest, path: string, limits = LIMITS): Promise<void> {
  const body = got.stream(new URL(request.url), optionsFor(request, limits));
  body.on('response', (response: PlainResponse) => {
    if (response.statusCode !== 200) body.destroy(statusFailure(response));
    else if (Number(response.headers['content-length']) > limits.bytes) body.destroy(tooLarge());
  });
  const tooLarge = (): Error =>
    new DownloadFailure(`it is more than ${limits.bytes / 1e6} MB, the limit for a download.`);
  async function* limited(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    let bytes = 0;
    for await (const chunk of chunks) {
      if ((bytes += chunk.length) > limits.bytes) throw tooLarge();
      yield chunk;
    }
  }
  await pipeline(body, limited, createWriteStream(`${path}.part`, { flush: true })).catch((error: Error) => {
    throw error instanceof RequestError ? networkFailure(error) : error;
  });
  await rename(`${path}.part`, path);
}

function optionsFor(
  { url, headers, keys }: PriceRequest,
  { silenceMs, totalMs }: typeof LIMITS,
): Omit<OptionsInit, 'isStream'> {
  const keepKeys: BeforeRedirectHook = (next) => {
    const target = next.url as URL;
    if (target.origin === url.origin || (target.protocol === 'https:' && target.host === url.host)) return;
    if (keys.some((key) => unescape(target.href).includes(key))) {
      throw new DownloadFailure(`it redirects to ${target.origin} with your key in the address.`);
    }
    for (const name of Object.keys(headers)) delete next.headers[name];
  };
  return {
    headers: { 'user-agent': `Echoes/${version}`, ...headers },
    timeout: { connect: silenceMs, socket: silenceMs, request: totalMs },
    hooks: { beforeRedirect: [keepKeys] },
    // Otherwise got reads an error's whole body into memory.
    throwHttpErrors: false,
  };
}

function statusFailure({ statusCode, headers }: PlainResponse): DownloadFailure {
  const message = `the source answered ${statusCode} (${STATUS_CODES[statusCode] ?? 'unknown'}).`;
  if (statusCode < 500 && statusCode !== 408 && statusCode !== 429) return new DownloadFailure(message);
  const retryAfter = headers['retry-after'] ?? '';
  const pauseMs = 1000 * Number(retryAfter) || Date.parse(retryAfter) - Date.now();
  return new DownloadFailure(message, MOST_TRIES, pauseMs > 0 ? pauseMs : statusCode === 429 ? 0 : undefined);
}

/** Goes by the code alone, as got's messages may hold the address. */
function networkFailure({ code, cause }: RequestError): DownloadFailure {
  if (cause instanceof DownloadFailure) return cause;
  if (code === 'ETIMEDOUT') return new DownloadFailure('the source did not answer in time.', MOST_TRIES);
  return new DownloadFailure(`the download failed (${code}).`, /CERT|REDIRECTS/.test(code) ? 1 : MOST_TRIES);
}
