import { Refusal } from '@echoes/core';

export interface Caller {
  /** Whose turn the work takes. */
  device: string;
  /** Gives way to the work that a person is waiting for. */
  background?: boolean;
  /** Drops the work if it has not begun. */
  signal?: AbortSignal;
}

interface Limits {
  /** Jobs that may run at once. */
  slots: number;
  slotsPerDevice: number;
  /** The cost that may wait in the foreground, and as much again in the background. */
  capacity: number;
}

interface Job {
  device: string;
  cost: number;
  start(): void;
  refuse(message: string): void;
}

/** Background work gets one turn in this many on a server that is never idle, so that alerts still fire. */
const BACKGROUND_EVERY = 16;

/** Waiting jobs by device. The map's order is the order of the devices' turns. */
class Backlog {
  cost = 0;
  private readonly devices = new Map<string, { cost: number; jobs: Job[] }>();

  add(job: Job): void {
    const own = this.devices.get(job.device) ?? { cost: 0, jobs: [] };
    own.jobs.push(job);
    own.cost += job.cost;
    this.cost += job.cost;
    this.devices.set(job.device, own);
  }

  /** Its device keeps its place in the order. */
  remove(job: Job): void {
    const own = this.devices.get(job.device)!;
    own.jobs.splice(own.jobs.indexOf(job), 1);
    own.cost -= job.cost;
    this.cost -= job.cost;
    if (own.jobs.length === 0) this.devices.delete(job.device);
  }

  /** Removes the first job that may start, and sends its device to the back. */
  takeNext(mayStart: (job: Job) => boolean): Job | undefined {
    for (const [device, own] of this.devices) {
      const job = own.jobs.find(mayStart);
      if (!job) continue;
      this.remove(job);
      if (this.devices.delete(device)) this.devices.set(device, own);
      return job;
    }
  }

  hasOrdinaryJob(): boolean {
    return [...this.devices.values()].some(({ jobs }) => jobs.some(({ cost }) => cost <= 1));
  }

  /** The newest job of the device that has the most waiting. */
  mostExpendable(): Job {
    const { jobs } = [...this.devices.values()].reduce((most, own) => (own.cost >= most.cost ? own : most));
    return jobs[jobs.length - 1];
  }
}

/** Shares a few slots between devices in turn, so that none can take the server from the others. */
export class FairQueue {
  private readonly foreground = new Backlog();
  private readonly background = new Backlog();
  private readonly running: Job[] = [];
  private turns = 0;
  private costlyPaused = false;

  constructor(private readonly limits: Limits) {}

  /** An ordinary job costs 1. Rejects with `busy` if the job is dropped before it starts. */
  run<Result>(
    { device, background, signal }: Caller,
    cost: number,
    work: () => Promise<Result>,
  ): Promise<Result> {
    const backlog = background ? this.background : this.foreground;
    return new Promise((resolve, reject) => {
      const drop = (): void => job.refuse('The request was dropped, since its client had left.');
      const job: Job = {
        device,
        cost: Math.min(cost, this.limits.capacity),
        start: () => {
          signal?.removeEventListener('abort', drop);
          resolve(this.occupySlot(job, work));
        },
        refuse: (message) => {
          signal?.removeEventListener('abort', drop);
          backlog.remove(job);
          reject(new Refusal('busy', message));
        },
      };
      backlog.add(job);
      if (signal?.aborted) return drop();
      signal?.addEventListener('abort', drop);
      this.fillSlots();
      while (backlog.cost > this.limits.capacity) {
        backlog.mostExpendable().refuse('Too many requests are waiting. Try again in a moment.');
      }
    });
  }

  private async occupySlot<Result>(job: Job, work: () => Promise<Result>): Promise<Result> {
    const began = performance.now();
    this.running.push(job);
    try {
      return await work();
    } finally {
      this.running.splice(this.running.indexOf(job), 1);
      if (job.cost > 1 && this.limits.slots === 1 && this.foreground.hasOrdinaryJob()) {
        this.pauseCostly(performance.now() - began);
      }
      this.fillSlots();
    }
  }

  /** A single slot cannot be kept free, so ordinary jobs get it for as long as a costly one held them up. */
  private pauseCostly(ms: number): void {
    this.costlyPaused = true;
    setTimeout(() => {
      this.costlyPaused = false;
      this.fillSlots();
    }, ms);
  }

  private fillSlots(): void {
    while (this.running.length < this.limits.slots) {
      const order = [this.foreground, this.background];
      if ((this.turns + 1) % BACKGROUND_EVERY === 0) order.reverse();
      const job = order[0].takeNext(this.mayStart) ?? order[1].takeNext(this.mayStart);
      if (!job) return;
      this.turns++;
      job.start();
    }
  }

  /** A job cannot be interrupted, so costly ones leave a slot for ordinary ones wherever there are two. */
  private readonly mayStart = ({ device, cost }: Job): boolean => {
    const { slots, slotsPerDevice } = this.limits;
    if (this.running.filter((job) => job.device === device).length >= slotsPerDevice) return false;
    if (cost <= 1) return true;
    return !this.costlyPaused && this.running.filter((job) => job.cost > 1).length < Math.max(1, slots - 1);
  };
}
