import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@echoes/core';
import type { AlertChecker } from './checker';

/** The pause after a round in which nothing was due, and after any other. */
const PAUSE_MS = { idle: 60_000, busy: 2000 };

/**
 * Checks the alerts that are due, round after round. There is no queue to keep or retry: what is due follows
 * from the tables and the archive alone, so whatever fails is still due in the next round.
 */
export class CheckLoop {
  private readonly running: Promise<void>;
  private readonly reported = new Set<string>();
  private pause = new AbortController();
  private stopped = false;

  constructor(
    private readonly checker: AlertChecker,
    private readonly warn: (message: string) => void,
  ) {
    this.running = this.run();
  }

  /** Starts a round now, or right after the one under way. */
  wake(): void {
    this.pause.abort();
  }

  /** Lets the check in hand finish. */
  async stop(): Promise<void> {
    this.stopped = true;
    this.wake();
    await this.running;
  }

  private async run(): Promise<void> {
    while (!this.stopped) {
      const { signal } = (this.pause = new AbortController());
      const idle = await this.round().catch((error: Error) => this.report(error));
      if (idle) this.reported.clear();
      await sleep(idle ? PAUSE_MS.idle : PAUSE_MS.busy, null, { signal }).catch(() => null);
    }
  }

  /** Takes one group at a time, so that alerts hold at most one search thread. True if nothing was due. */
  private async round(): Promise<boolean> {
    const groups = await this.checker.dueGroups();
    for (const group of groups) {
      if (this.stopped || !(await this.checker.isReady())) break;
      // One damaged series must not hold up the others.
      await this.checker.check(group).catch((error: Error) => this.report(error));
    }
    return groups.length === 0;
  }

  /** A refusal passes by itself (a busy engine, a change of prices) or has been logged (an outage). */
  private report(error: Error): void {
    if (error instanceof Refusal || this.reported.has(error.message)) return;
    this.reported.add(error.message);
    this.warn(`Checking alerts failed and will be tried again. ${error.message}`);
  }
}
