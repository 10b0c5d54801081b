import { once } from 'node:events';
import { renameSync, writeFileSync } from 'node:fs';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { onTestFinished } from 'vitest';
import { scratchFolder } from '../../../testing/product';

/** A stand-in for an operator's source, on loopback. */
export async function startSource(answer: (url: URL, response: ServerResponse) => unknown) {
  const requests: { url: URL; headers: IncomingHttpHeaders; at: number }[] = [];
  const server = createServer((request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    requests.push({ url, headers: request.headers, at: Date.now() });
    answer(url, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}

/** What sources do in place of sending `csv`. */
export const FAULTS: Record<string, (response: ServerResponse, csv: string) => unknown> = {
  busy: (response) => response.writeHead(429, { 'retry-after': '1' }).end(),
  signIn: (response) => response.end('<!doctype html>\n<html><body>Please sign in</body></html>\n'),
  stall: (response, csv) => response.write(csv.slice(0, 100)),
  quota: (response) => response.end('{"Note": "You have used your 25 requests for today"}'),
  cut: (response, csv) =>
    response
      .writeHead(200, { 'content-length': csv.length })
      .write(csv.slice(0, -9), () => response.destroy()),
  cutUnannounced: (response, csv) => response.end(csv.slice(0, csv.lastIndexOf(',') - 4)),
  down: (response) => response.writeHead(502).end(),
};

/** With `env`, Echoes' processes live at another time, and wait a tenth as long for a silent source. */
export function movableClock(start: number) {
  const [offsetFile, preload] = ['offset', 'clock.mjs'].map((name) => join(scratchFolder(), name));
  let offset = start - Date.now();
  const advance = (ms: number) => {
    writeFileSync(`${offsetFile}.new`, String((offset += ms)));
    renameSync(`${offsetFile}.new`, offsetFile);
  };
  advance(0);
  writeFileSync(
    preload,
    `import { readFileSync } from 'node:fs';
     import { ClientRequest } from 'node:http';
     const realNow = Date.now;
     Date.now = () => realNow() + Number(readFileSync(${JSON.stringify(offsetFile)}, 'utf8'));
     globalThis.Date = new Proxy(Date, {
       construct: (Real, args, target) => Reflect.construct(Real, args.length ? args : [Date.now()], target),
     });
     const { setTimeout } = ClientRequest.prototype;
     ClientRequest.prototype.setTimeout = function (ms, done) { return setTimeout.call(this, ms / 10, done); };`,
  );
  return {
    advance,
    now: () => Date.now() + offset,
    env: { NODE_OPTIONS: `--import ${pathToFileURL(preload)}` },
  };
}
