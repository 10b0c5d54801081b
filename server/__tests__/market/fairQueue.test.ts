import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { FairQueue } from '../../src/market/fairQueue';

vi.useFakeTimers({ toFake: ['setTimeout', 'performance'] });

/** Jobs are named by their device's letter and a number, and run until `finish` ends the oldest. */
function queueOf(limits = {}) {
  const queue = new FairQueue({ slots: 1, slotsPerDevice: 9, capacity: 100, ...limits });
  const [started, refused, running] = [[], [], []];
  function add(names, { cost = 1, ...caller }: Record<string, unknown> = {}) {
    for (const name of names.split(' ')) {
      const work = () =>
        new Promise((resolve) => {
          started.push(name);
          running.push(resolve);
        });
      queue
        .run({ device: name[0], ...caller }, cost as number, work)
        .catch(({ code }) => refused.push(`${name} ${code}`));
    }
  }
  async function finish() {
    do {
      running.shift()();
      await setImmediate();
    } while (running.length > 0);
    return started.join(' ');
  }
  return { queue, add, finish, started, refused };
}

it('takes devices in turn', async () => {
  const { add, finish } = queueOf();
  add('a1 a2 a3 a4 b1 b2 c1');
  expect(await finish()).toBe('a1 a2 b1 c1 a3 b2 a4');
});

it('lets a person’s search go before background work, without starving that', async () => {
  const { add, finish, started } = queueOf();
  add('r1 r2 r3', { background: true });
  for (let i = 0; i < 40; i++) add(`a${i}`);
  await finish();
  expect(['r1', 'r2', 'r3'].map((name) => started.indexOf(name))).toEqual([0, 15, 31]);
});

it('keeps a slot free of costly jobs, from however many devices', () => {
  const { add, started } = queueOf({ slots: 3 });
  add('a1 b1 c1 d1', { cost: 4 });
  add('d2');
  expect(started).toEqual(['a1', 'b1', 'd2']);
});

it('leaves a single slot to ordinary jobs for as long as a costly one held them up', async () => {
  const { add, finish } = queueOf();
  add('a1 a2', { cost: 4 });
  add('b1');
  vi.advanceTimersByTime(100);
  expect(await finish()).toBe('a1 b1');
  vi.advanceTimersByTime(99);
  add('b2');
  vi.advanceTimersByTime(1);
  expect(await finish()).toBe('a1 b1 b2 a2');
});

it('holds a device to its own slots', () => {
  const { add, started } = queueOf({ slots: 9, slotsPerDevice: 2 });
  add('a1 a2 a3 b1');
  expect(started).toEqual(['a1', 'a2', 'b1']);
});

it('makes room at the cost of the device that has the most waiting', async () => {
  const { add, finish, refused } = queueOf({ capacity: 8 });
  add('a1 a2 a3 a4', { cost: 4 });
  add('b1 b2 b3');
  expect(await finish()).toBe('a1 b1 b2 b3');
  expect(refused).toEqual(['a4 busy', 'a3 busy']);
});

it('drops the waiting jobs of a client that has left, and lets its running one end', async () => {
  const { add, finish, refused } = queueOf();
  const client = new AbortController();
  add('a1 a2', { signal: client.signal });
  add('b1');
  client.abort();
  add('a3', { signal: client.signal });
  expect(await finish()).toBe('a1 b1');
  expect(refused).toEqual(['a2 busy', 'a3 busy']);
});

it('frees the slot of a job that fails', async () => {
  const { queue, add, finish } = queueOf();
  await expect(queue.run({ device: 'a' }, 1, () => Promise.reject(new Error('crash')))).rejects.toThrow(
    'crash',
  );
  add('b1');
  expect(await finish()).toBe('b1');
});
