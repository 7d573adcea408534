import type { Logger } from 'pino';

/** Background work. A job finds what is due in the database, so it picks up after a crash by itself. */
export interface Job {
  name: string;
  everyMs: number;
  /** Does all that is due now. Long work should end early, at a safe point, once `stopping` is aborted. */
  run(stopping: AbortSignal): Promise<void>;
}

interface Slot {
  job: Job;
  running: Promise<void> | null;
  isWanted: boolean;
}

/** Runs each job on its timer and when woken, never two copies of one job at once. */
export class Jobs {
  private readonly slots = new Map<string, Slot>();
  private readonly timers: NodeJS.Timeout[] = [];
  private readonly stopper = new AbortController();

  constructor(private readonly log: Logger) {}

  get stopping(): AbortSignal {
    return this.stopper.signal;
  }

  add(job: Job): void {
    this.slots.set(job.name, { job, running: null, isWanted: false });
  }

  start(): void {
    for (const { job } of this.slots.values()) {
      this.timers.push(setInterval(() => this.wake(job.name), job.everyMs));
      this.wake(job.name);
    }
  }

  wake(name: string): void {
    const slot = this.slots.get(name);
    if (!slot) throw new Error(`There is no job called ${name}.`);
    slot.isWanted = true;
    slot.running ??= this.loop(slot);
  }

  /** Runs these jobs, or else all of them in the order they were added, and waits for whatever they wake. */
  async drain(...names: string[]): Promise<void> {
    for (const name of names.length > 0 ? names : this.slots.keys()) {
      this.wake(name);
      await this.idle();
    }
  }

  async stop(): Promise<void> {
    this.timers.forEach(clearInterval);
    this.stopper.abort();
    await this.idle();
  }

  /** Waits until no job is running. */
  async idle(): Promise<void> {
    for (;;) {
      const running = [...this.slots.values()].find((slot) => slot.running !== null)?.running;
      if (!running) return;
      await running;
    }
  }

  private async loop(slot: Slot): Promise<void> {
    // Lets the request that woke the job answer first.
    await new Promise(setImmediate);
    while (slot.isWanted && !this.stopping.aborted) {
      slot.isWanted = false;
      await slot.job.run(this.stopping).catch((err: unknown) => this.log.error({ err, job: slot.job.name }));
    }
    slot.running = null;
  }
}
