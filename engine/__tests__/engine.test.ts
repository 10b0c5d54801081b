import { once } from 'node:events';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Refusal } from '@echoes/core';
import { buildIndex, startEngine } from '@echoes/engine';
import { asReference, loadReference, referenceMatch, referenceShape, untimed } from '../../testing/reference';
import { seriesOf, walk, windowOf } from './fixtures';

const inputs = ['stock:A', 'stock:B', 'crypto:C'].map((id, i) => seriesOf(id, walk(i, 3000)));
const request = windowOf(inputs[0], 700, 40);
let engine, reference;

beforeAll(async () => {
  engine = await startEngine(await buildIndex(inputs, 2));
  reference = await loadReference(inputs);
});
afterAll(() => engine.close());

function expectExact(answer, request) {
  const expected = referenceMatch(reference, request);
  expect(asReference(answer, expected)).toEqual(expected);
}

test('a trial has the figures of the whole search', async () => {
  const { window, stats, range, source } = referenceMatch(reference, request);
  expect(await engine.trial(request)).toEqual({ window, stats, range, outcome: source.outcome });
});

test('answers a framed search from its threads', async () => {
  const answer = await engine.match(request);
  expect(answer.matches).toHaveLength(50);
  expectExact(answer, request);
});

test.each(['today', 'history'])('answers a %s shape search from its threads', async (mode) => {
  const shape = { points: Array.from(inputs[1].columns.c.slice(-64)), mode };
  expect(untimed(JSON.parse(await engine.searchAsJson('shape', shape)))).toEqual(
    referenceShape(reference, shape),
  );
});

test('a refusal keeps its class and code between threads', async () => {
  const error = await engine.match({ ...request, symbolId: 'stock:NONE' }).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(Refusal);
  expect(error.code).toBe('unknown_symbol');
});

test('searches that run at once do not disturb each other', async () => {
  const requests = Array.from({ length: 60 }, (_, i) => windowOf(inputs[i % 3], i * 31, 20 + i));
  const answers = await Promise.all(requests.map((one) => engine.match(one)));
  requests.forEach((one, i) => expectExact(answers[i], one));
});

test('a crashed thread is replaced', async () => {
  const started = once(process, 'worker');
  const own = await startEngine(await buildIndex(inputs, 1));
  const [thread] = await started;
  await thread.terminate();
  expectExact(await own.match(request), request);
  await own.close();
});

test('closing lets accepted searches finish, and frees the index', async () => {
  const large = seriesOf('stock:LARGE', walk(1, 300_000));
  const own = await startEngine(await buildIndex([inputs[0], large], 1));
  const searches = [own.match(request), own.match(request), own.match(request)];
  const held = process.memoryUsage().arrayBuffers;
  await own.close();
  for (const search of searches) expect((await search).matches).toHaveLength(50);
  await expect.poll(() => held - process.memoryUsage().arrayBuffers).toBeGreaterThan(large.count * 16);
});

test('an empty archive has no matches', async () => {
  const own = await startEngine(await buildIndex([], 1));
  const points = walk(1, 64);
  for (const mode of ['today', 'history'])
    expect(JSON.parse(await own.searchAsJson('shape', { points, mode })).matches).toEqual([]);
  await own.close();
});

test('a series of another length than was listed stops the start', async () => {
  await expect(buildIndex([{ ...inputs[0], count: 5 }], 1)).rejects.toThrow('stock:A has 3000');
});
