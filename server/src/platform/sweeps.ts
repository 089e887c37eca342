import type { Logger } from './log';

interface Sweep {
  name: string;
  seconds: number;
  work: () => Promise<unknown>;
  running?: Promise<void>;
  timer?: NodeJS.Timeout;
}

/**
 * Background work. A sweep finds what is due from the records and the clock, so it needs no queue,
 * survives any restart, and may run on every node at once.
 */
export class Sweeps {
  private readonly sweeps: Sweep[] = [];

  constructor(private readonly log: Logger) {}

  every(name: string, seconds: number, work: () => Promise<unknown>): void {
    this.sweeps.push({ name, seconds, work });
  }

  start(): void {
    for (const sweep of this.sweeps) {
      sweep.timer = setInterval(() => void this.run(sweep), sweep.seconds * 1000).unref();
    }
  }

  /** Runs each sweep from its beginning, as after the clock has jumped. */
  async runAll(): Promise<void> {
    for (const sweep of this.sweeps) {
      await sweep.running;
      await this.run(sweep);
    }
  }

  async stop(): Promise<void> {
    for (const sweep of this.sweeps) clearInterval(sweep.timer);
    for (const sweep of this.sweeps) await sweep.running;
  }

  private run(sweep: Sweep): Promise<void> {
    sweep.running ??= sweep
      .work()
      .catch((err: unknown) => this.log.error({ err, sweep: sweep.name }, 'A sweep failed'))
      .then(() => (sweep.running = undefined));
    return sweep.running;
  }
}
