// Whatever a file holds, reading it ends in sound candles or a refusal: never a crash, and never a hang.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createContext, Script } from 'node:vm';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { scratchFolder } from '../../../testing/product';
import type { CandleColumns } from '../../src/archive';
import { BadFile } from '../../src/importing/badFile';
import { findPriceFiles } from '../../src/importing/files/priceFiles';
import { readFileText } from '../../src/importing/files/text';
import { readListings } from '../../src/importing/listings';
import { csvOf, read, refusalOr, seeded, walk } from './support';

const SAMPLES = [
  csvOf(walk(12)),
  csvOf(walk(30, { step: 300_000 })),
  '1710201600,10,12,9,11,5\n1710205200,11,13,10,12,5\n1710208800,11,13,10,12,5\n',
  '2024.03.12,09:30,10,12,9,11,10,5\n2024.03.12,10:30,11,13,10,12,11,6\n2024.03.12,11:30,11,13,10,12,11,7\n',
  'Price;Close;Close;Adj Close\nTicker;A;B;A\nDate;;;\n13.03.2024;1,5;2;1\n14.03.2024;1,6;3;1\n',
  '<TICKER>,<DATE>,<TIME>,<CLOSE>\nA,20240312,093000,5\nB,20240312,093000,6\nA,20240312,103000,5\n',
  'Prices\n"",X.Open,X.Close,X.Volume\n"Mar 13, 2024","$1,255.75",$3,2M\n"Mar 12, 2024",$5,(4),-\nTotal,1,2,3',
  'ticker,kind,name,rank\nA,stock,"Acme, Inc.",1\nNEW,crypto,New Coin,\n',
];

const junk = fc.oneof(
  fc.constantFrom(
    '',
    '"',
    ',',
    ';',
    '\n',
    '\r',
    '\0',
    ' ',
    '-',
    '.',
    '/',
    '(',
    '9',
    'A',
    'e308',
    'Date',
    ',Close',
  ),
  fc.string({ unit: 'binary', maxLength: 4 }),
);
/** Long runs are what make a pattern or a search take quadratic time. */
const repeats = fc.oneof({ arbitrary: fc.constant(1), weight: 20 }, fc.constantFrom(20, 300, 10_000, 60_000));
const edit = fc.tuple(fc.nat(), fc.nat(12), junk, repeats);

const damagedText = fc
  .tuple(fc.constantFrom(...SAMPLES), fc.array(edit, { minLength: 1, maxLength: 4 }))
  .map(([sample, edits]) =>
    edits.reduce((whole, [place, cut, put, times]) => {
      const start = place % (whole.length + 1);
      return whole.slice(0, start) + put.repeat(times) + whole.slice(start + cut);
    }, sample),
  );

const HANG_MS = 20_000;
const [call, context] = [new Script('work()'), createContext()];

/** A test's own time limit cannot stop a loop that never yields. This one can. */
function unlessHung<Result>(work: () => Result): Result {
  return call.runInContext(Object.assign(context, { work }), { timeout: HANG_MS });
}

function isSound({ t, o, h, l, c }: CandleColumns) {
  return t.every(
    (time, i) =>
      Number.isSafeInteger(time) &&
      !(time <= t[i - 1]) &&
      l[i] > 0 &&
      l[i] <= Math.min(o[i], c[i]) &&
      h[i] >= Math.max(o[i], c[i]) &&
      h[i] < Infinity,
  );
}

test('damaged text gives sound candles or a refusal', () => {
  const options = fc.constantFrom({}, { kind: 'crypto' }, { zone: 'America/New_York' }, { timeframe: '1h' });
  let accepted = 0;
  fc.assert(
    fc.property(damagedText, options, (text, given) => {
      unlessHung(() => refusalOr(() => readListings(text)));
      const series = unlessHung(() => refusalOr(() => read(text, given).series));
      if (typeof series === 'string') return true;
      accepted++;
      return series.every(({ candles }) => isSound(candles));
    }),
    { ...seeded(2500), endOnFailure: true },
  );
  expect(accepted).toBeGreaterThan(100);
});

test('a damaged gzip or zip gives the text that was packed, or a refusal', async () => {
  const [text] = SAMPLES;
  const packed = fc.constantFrom(
    { name: 'A.csv.gz', bytes: gzipSync(text) },
    { name: 'A.zip', bytes: zipSync({ 'A.csv': Buffer.from(text) }, { mtime: '2024-01-01' }) },
  );
  const folder = scratchFolder();
  await fc.assert(
    fc.asyncProperty(
      packed,
      fc.nat(),
      fc.nat(255),
      fc.boolean(),
      async ({ name, bytes }, place, byte, cut) => {
        const at = 1 + (place % (bytes.length - 1));
        writeFileSync(join(folder, name), cut ? bytes.subarray(0, at) : bytes.with(at, byte));
        const { files, refused } = await findPriceFiles([join(folder, name)]);
        expect(files.length + refused.length).toBe(1);
        for (const file of files) {
          const result = await readFileText(file).catch((error) => error);
          if (!(result instanceof BadFile)) expect(result).toBe(text);
        }
      },
    ),
    seeded(400),
  );
});
