import { setImmediate } from 'node:timers/promises';

/** The longest that a loop holds the event loop, give or take one item. */
const TURN_MS = 4;

/** Yields the items, and lets the event loop run between turns. */
export async function* inTurns<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let turnEnds = performance.now() + TURN_MS;
  for (const item of items) {
    if (performance.now() > turnEnds) {
      await setImmediate();
      turnEnds = performance.now() + TURN_MS;
    }
    yield item;
  }
}
