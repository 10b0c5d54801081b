/** Lets one search at a time into each thread, first come first served. */
export class ThreadQueue {
  private readonly free: number[];
  private readonly waiting: ((thread: number) => void)[] = [];
  private readonly accepted = new Set<Promise<unknown>>();

  constructor(count: number) {
    this.free = Array.from({ length: count }, (_, thread) => thread);
  }

  run<Result>(work: (thread: number) => Promise<Result>): Promise<Result> {
    const result = Promise.resolve(
      this.free.pop() ?? new Promise<number>((admit) => this.waiting.push(admit)),
    )
      .then((thread) => work(thread).finally(() => this.leave(thread)))
      .finally(() => this.accepted.delete(result));
    this.accepted.add(result);
    return result;
  }

  /** Resolves once all that was accepted so far has ended. */
  async drain(): Promise<void> {
    await Promise.allSettled(this.accepted);
  }

  private leave(thread: number): void {
    const admit = this.waiting.shift();
    if (admit) admit(thread);
    else this.free.push(thread);
  }
}
