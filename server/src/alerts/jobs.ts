import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@echoes/core';
import PgBoss from 'pg-boss';
import type { Database } from '../db/database';
import type { AlertGroup, Judge } from './judge';

const QUEUE = 'judge-alerts';

/** After work or a failure the pause between rounds starts short, and doubles while anything is left. */
const PAUSE_MS = { shortest: 500, longest: 60_000 };
const TIDY_EVERY_MS = 15 * 60_000;

/**
 * Queues a job for each group of alerts that is due and works the queue off, sharing it with any other
 * server. What is due follows from the tables and the archive alone, so a lost job is simply queued again.
 */
export class AlertJobs {
  private readonly running: Promise<void>;
  private pause = new AbortController();
  private stopped = false;
  private tidyAt = Date.now() + TIDY_EVERY_MS;
  private readonly failures = new Set<string>();

  constructor(
    private readonly database: Database,
    private readonly judge: Judge,
    private readonly warn: (message: string) => void,
  ) {
    this.running = this.run();
  }

  /** Starts a round now, or right after the one under way. */
  wake(): void {
    this.pause.abort();
  }

  /** Lets the job in hand finish. */
  async stop(): Promise<void> {
    this.stopped = true;
    this.wake();
    await this.running;
  }

  private async run(): Promise<void> {
    let pauseMs = PAUSE_MS.shortest;
    while (!this.stopped) {
      this.pause = new AbortController();
      const settled = await this.round().catch((error: Error) => this.report(error));
      if (settled) this.failures.clear();
      pauseMs = await sleep(settled ? PAUSE_MS.longest : pauseMs, null, { signal: this.pause.signal }).then(
        () => (settled ? PAUSE_MS.shortest : Math.min(2 * pauseMs, PAUSE_MS.longest)),
        () => PAUSE_MS.shortest,
      );
    }
  }

  /** Resolves to true if nothing was due. */
  private async round(): Promise<boolean> {
    const groups = await this.judge.dueGroups();
    if (groups.length > 0 && (await this.judge.isReady())) await this.work(groups);
    if (Date.now() > this.tidyAt) await this.tidy();
    return groups.length === 0;
  }

  /**
   * One job at a time, so that judging holds at most one search thread. pg-boss's own `work` would pause
   * between jobs, and leaves a rejection unhandled if the database fails as a job ends.
   */
  private async work(groups: AlertGroup[]): Promise<void> {
    const boss = await this.openQueue();
    await boss.insert(
      groups.map((data) => ({ name: QUEUE, data, singletonKey: Object.values(data).join() })),
    );
    while (!this.stopped && (await this.judge.isReady())) {
      const [job] = await boss.fetch<AlertGroup>(QUEUE);
      if (!job) return;
      // One damaged series must not hold up the others.
      await this.judge.judge(job.data).catch((error: Error) => this.report(error));
      await boss.deleteJob(QUEUE, job.id);
    }
  }

  private async tidy(): Promise<void> {
    this.tidyAt = Date.now() + TIDY_EVERY_MS;
    await (await this.openQueue()).maintain();
    await this.database.tidy();
  }

  /** This pg-boss has no timers or connections of its own, so it needs no stopping. */
  private async openQueue(): Promise<PgBoss> {
    const boss = await new PgBoss({ db: this.database, schedule: false, supervise: false }).start();
    // The short policy keeps one waiting job per group.
    await boss.createQueue(QUEUE, { name: QUEUE, policy: 'short', retryLimit: 0 });
    return boss;
  }

  /** A refusal passes by itself (a busy engine, a change of prices) or has been logged (an outage). */
  private report(error: Error): void {
    if (error instanceof Refusal || this.failures.has(error.message)) return;
    this.failures.add(error.message);
    this.warn(`Judging alerts failed and will be tried again. ${error.message}`);
  }
}
