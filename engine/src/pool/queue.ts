import { SharedScan } from '../search/sharedScan';

/** What one thread does for a search. `shared` is absent when it has no helpers. */
type Work<Result> = (thread: number, shared?: SharedScan) => Promise<Result>;

/** Gives each search a thread, first come first served, and lends it idle ones until another search needs them. */
export class ThreadQueue {
  private readonly free: number[];
  private readonly waiting: ((thread: number) => void)[] = [];
  private readonly accepted = new Set<Promise<unknown>>();
  private readonly sharing = new Set<SharedScan>();
  private readonly spare: SharedScan[] = [];

  constructor(count: number) {
    this.free = Array.from({ length: count }, (_, thread) => thread);
  }

  run<Result>(lead: Work<Result>, help: Work<unknown>, mostHelpers: number): Promise<Result> {
    // Searches that come together each have their thread before any looks for helpers.
    const admitted = Promise.resolve(this.free.pop() ?? new Promise<number>((admit) => this.wait(admit)));
    return this.track(
      admitted.then((thread) => {
        const helpers = this.free.splice(0, mostHelpers);
        if (helpers.length === 0) return lead(thread).finally(() => this.leave(thread));
        const shared = this.spare.pop() ?? new SharedScan();
        this.sharing.add(shared);
        const result = lead(thread, shared).finally(() => {
          shared.recall();
          this.leave(thread);
        });
        const helped = helpers.map((helper) => help(helper, shared).finally(() => this.leave(helper)));
        void this.track(Promise.allSettled([result, ...helped])).then(() => this.recycle(shared));
        return result;
      }),
    );
  }

  /** Resolves once all that was accepted has ended. */
  async drain(): Promise<void> {
    while (this.accepted.size > 0) await Promise.allSettled(this.accepted);
  }

  private track<Result>(work: Promise<Result>): Promise<Result> {
    const tracked = work.finally(() => this.accepted.delete(tracked));
    this.accepted.add(tracked);
    return tracked;
  }

  private wait(admit: (thread: number) => void): void {
    this.waiting.push(admit);
    for (const shared of this.sharing) shared.recall();
  }

  private leave(thread: number): void {
    const admit = this.waiting.shift();
    if (admit) admit(thread);
    else this.free.push(thread);
  }

  private recycle(shared: SharedScan): void {
    this.sharing.delete(shared);
    shared.reset();
    this.spare.push(shared);
  }
}
