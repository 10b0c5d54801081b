import { Refusal } from '@echoes/core';

const WAITING_PER_THREAD = 128;

/**
 * Lets one search at a time into each thread, and queues the rest. The pool's own queue will not do:
 * aborting a task there kills the thread that has begun it.
 */
export class ThreadQueue {
  private readonly free: number[];
  private readonly waiting = new Set<(thread: number) => void>();
  private readonly accepted = new Set<Promise<unknown>>();

  constructor(private readonly count: number) {
    this.free = Array.from({ length: count }, (_, thread) => thread);
  }

  run<Result>(work: (thread: number) => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    const result = this.enter(signal)
      .then((thread) => work(thread).finally(() => this.leave(thread)))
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
    const thread = this.free.pop();
    if (thread !== undefined) return thread;
    if (this.waiting.size >= this.count * WAITING_PER_THREAD) {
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

  private leave(thread: number): void {
    const [admit] = this.waiting;
    if (this.waiting.delete(admit)) admit(thread);
    else this.free.push(thread);
  }
}
