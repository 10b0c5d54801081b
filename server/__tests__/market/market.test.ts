// The market over an engine that the tests control.
import { setImmediate } from 'node:timers/promises';
import { Refusal } from '@echoes/core';
import { expect, it, vi } from 'vitest';
import { scratchFolder } from '../../../testing/product';
import { openArchive } from '../../src/archive';
import { Market } from '../../src/market/market';

const archive = await openArchive(scratchFolder());
const RECORD = { symbolId: 'stock:SPX', timeframe: '1d', length: 40, horizon: 20 } as const;

function generation() {
  const found = { stats: { count: 20, upPct: 50 }, range: {}, outcome: { forwardReturnPct: 1 } };
  const engine = {
    threads: 1,
    match: vi.fn().mockResolvedValue({ source: { path: [1, 2] }, matches: [] }),
    trial: vi.fn().mockImplementation(() => setImmediate(found)),
    searchAsJson: vi.fn(),
    close: vi.fn(),
  };
  return { archive, engine };
}

it('searches a symbol for its summary once in each generation, and again after a failure', async () => {
  const [first, second] = [generation(), generation()];
  const market = new Market(first);
  first.engine.match.mockRejectedValueOnce(new Error('crash'));
  await expect(market.summary('stock:SPX', 'a')).rejects.toThrow('crash');
  await Promise.all(['a', 'b'].map((device) => market.summary('stock:SPX', device)));
  await market.summary('stock:SPX', 'c');
  await market.switchTo(second);
  second.engine.match.mockRejectedValue(new Refusal('flat_window', 'It is flat.'));
  expect(await market.summary('stock:SPX', 'a')).toMatchObject({
    symbol: { ticker: 'SPX' },
    error: { code: 'flat_window' },
  });
  expect([first, second].map(({ engine }) => engine.match.mock.calls.length)).toEqual([2, 1]);
});

it('finishes a record on the prices that it began with', async () => {
  const [first, second] = [generation(), generation()];
  const market = new Market(first);
  first.engine.close.mockImplementation(() => expect(first.engine.trial).toHaveBeenCalledTimes(200));
  await Promise.all([market.record(RECORD, { device: 'a' }), market.switchTo(second)]);
  expect(first.engine.close).toHaveBeenCalled();
  expect(second.engine.trial).not.toHaveBeenCalled();
});

it('leaves a broken window out of a record, but refuses the record of a pegged coin', async () => {
  const first = generation();
  const market = new Market(first);
  first.engine.trial.mockRejectedValueOnce(new Refusal('broken_window', 'It holds a break.'));
  expect((await market.record(RECORD, { device: 'a' })).trials).toHaveLength(199);
  first.engine.trial.mockRejectedValue(new Refusal('pegged_symbol', 'It is pegged.'));
  await expect(market.record(RECORD, { device: 'a' })).rejects.toThrow('pegged');
});
