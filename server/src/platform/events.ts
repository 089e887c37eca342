import { isDeadlock } from './database/queries';
import type { Database, Transaction } from './database/types';
import type { Logger } from './log';

/** How a lower feature tells higher ones. The payload travels as JSON: ids, never personal data. */
interface DomainEvent<Payload> {
  name: string;
  /** Never set; it carries the type. */
  payload?: Payload;
}

export function defineEvent<Payload>(name: string): DomainEvent<Payload> {
  return { name };
}

type Published = [name: string, payload: unknown];
type Reaction = (tx: Transaction, payload: never) => Promise<void>;
type Listener = (payload: never) => Promise<void> | void;

const GAP = 'events.gap';
const DEADLOCK_RETRIES = 2;

export class Events {
  private readonly reactions = new Map<string, Reaction[]>();
  private readonly listeners = new Map<string, Listener[]>();
  private readonly uncommitted = new WeakMap<Transaction, Published[]>();

  constructor(
    private readonly database: Database,
    private readonly log: Logger,
  ) {}

  /** Reacts inside the publisher's transaction. Throwing undoes the whole step. */
  during<P>(event: DomainEvent<P>, react: (tx: Transaction, payload: P) => Promise<void>): void {
    this.reactions.set(event.name, [...(this.reactions.get(event.name) ?? []), react]);
  }

  /** Listens on every node after the commit. The publisher's own node finishes before it replies. */
  after<P>(event: DomainEvent<P>, listener: (payload: P) => Promise<void> | void): void {
    this.listeners.set(event.name, [...(this.listeners.get(event.name) ?? []), listener]);
  }

  /** Called when events may have been missed, so that caches can rebuild. */
  afterGap(listener: () => Promise<void> | void): void {
    this.after({ name: GAP }, listener);
  }

  async publish<P>(tx: Transaction, event: DomainEvent<P>, payload: P): Promise<void> {
    const published = this.uncommitted.get(tx);
    if (!published) throw new Error(`${event.name} was published outside platform.transaction`);
    published.push([event.name, payload]);
    for (const react of this.reactions.get(event.name) ?? []) await react(tx, payload as never);
  }

  /**
   * Features react inside each other's steps, so no one lock order covers every pair: an import
   * meets a user's records car by car, and an erasure meets them table by table. The loser of such
   * a deadlock has been rolled back whole, and runs again.
   */
  async transaction<T>(
    work: (tx: Transaction) => Promise<T>,
    retries = DEADLOCK_RETRIES,
  ): Promise<T> {
    try {
      return await this.transactOnce(work);
    } catch (error) {
      if (retries === 0 || !isDeadlock(error)) throw error;
      this.log.warn('A step lost a deadlock, and runs again');
      return this.transaction(work, retries - 1);
    }
  }

  private async transactOnce<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    const published: Published[] = [];
    let mayHaveCommitted = false;
    const result = await this.database.db
      .transaction(async tx => {
        this.uncommitted.set(tx, published);
        const outcome = await work(tx);
        if (published.length > 0) {
          await this.database.relay?.send(tx, JSON.stringify(published));
          mayHaveCommitted = true;
        }
        return outcome;
      })
      .catch((error: unknown) => {
        // A commit whose answer was lost reaches every node but this one.
        if (mayHaveCommitted) this.reportGap();
        throw error;
      });
    await this.deliver(published);
    return result;
  }

  async listenToOtherNodes(): Promise<void> {
    await this.database.relay?.listen(
      message => void this.deliver(JSON.parse(message) as Published[]),
      () => this.reportGap(),
    );
  }

  private reportGap(): void {
    void this.deliver([[GAP, undefined]]);
  }

  /** The step is committed, so a listener's failure is not the caller's. */
  private async deliver(published: Published[]): Promise<void> {
    for (const [event, payload] of published) {
      for (const listener of this.listeners.get(event) ?? []) {
        try {
          await listener(payload as never);
        } catch (err) {
          this.log.error({ err, event }, 'An event listener failed');
        }
      }
    }
  }
}
