import { afterAll, beforeAll, expect, test } from 'vitest';
import { Refusal } from '@echoes/core';
import { startEngine } from '@echoes/engine';
import { loadReference, referenceMatch, referenceShape, untimed } from '../../testing/reference';
import { seriesOf, walk, windowOf } from './fixtures';

const inputs = ['stock:A', 'stock:B', 'crypto:C'].map((id, i) => seriesOf(id, walk(i, 3000)));
const request = windowOf(inputs[0], 700, 40);
let engine, reference;

beforeAll(async () => {
  engine = await startEngine(inputs, { threads: 2 });
  reference = await loadReference(inputs);
});
afterAll(() => engine.close());

test('answers a framed search from its threads', async () => {
  const answer = await engine.match(request);
  expect(answer.matches).toHaveLength(50);
  expect(untimed(answer)).toEqual(referenceMatch(reference, request));
});

test.each(['today', 'history'])('answers a %s shape search from its threads', async (mode) => {
  const shape = { points: Array.from(inputs[1].columns.c.slice(-64)), mode };
  expect(untimed(await engine.shape(shape))).toEqual(referenceShape(reference, shape));
});

test('a refusal keeps its class and code between threads', async () => {
  const error = await engine.match({ ...request, symbolId: 'stock:NONE' }).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(Refusal);
  expect(error.code).toBe('unknown_symbol');
});
