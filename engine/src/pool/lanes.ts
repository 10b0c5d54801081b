import { Refusal } from '@echoes/core';

const WAITING_PER_LANE = 128;

/**
 * Lets one search at a time into each lane, and queues the rest. The pool's own queue will not do:
 * aborting a task there kills the thread that has begun it.
 */
export class Lanes {
  private readonly free: number[];
  private readonly waiting = new Set<(lane: number) => void>();
  private readonly accepted = new Set<Promise<unknown>>();

  constructor(private readonly count: number) {
    this.free = Array.from({ length: count }, (_, lane) => lane);
  }

  run<Result>(work: (lane: number) => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    const result = this.enter(signal)
      .then((lane) => work(lane).finally(() => this.leave(lane)))
      .finally(() => this.accepted.delete(result));
    this.accepted.add(result);
    return result;
  }

  /** Resolves once all that was accepted so far has ended. */
  async drain(): Promise<void> {
    await Promise.allSettled(this.accepted);
  }

  private async enter(signal?: AbortSignal): Promise<number> {
    signal?.throwIfAborted();
    const lane = this.free.pop();
    if (lane !== undefined) return lane;
    if (this.waiting.size >= this.count * WAITING_PER_LANE) {
      throw new Refusal('busy', 'Too many searches are waiting. Try again in a moment.');
    }
    return new Promise((resolve, reject) => {
      const admit = (freed: number): void => {
        signal?.removeEventListener('abort', drop);
        resolve(freed);
      };
      const drop = (): void => {
        this.waiting.delete(admit);
        reject(signal?.reason as Error);
      };
      this.waiting.add(admit);
      signal?.addEventListener('abort', drop, { once: true });
    });
  }

  private leave(lane: number): void {
    const [admit] = this.waiting;
    if (this.waiting.delete(admit)) admit(lane);
    else this.free.push(lane);
  }
}
