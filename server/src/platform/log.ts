import { DrizzleQueryError } from 'drizzle-orm';
import { destination as fileDestination, pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** A failed query's message and details quote its values, which may be personal. */
function withoutValues(error: unknown): unknown {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query.slice(0, 1000), cause: withoutValues(error.cause) };
  }
  if (!(error instanceof Error)) return error;
  const { name, message, stack, cause } = error;
  const code = 'code' in error ? error.code : undefined;
  return { name, message, code, stack, cause: withoutValues(cause) };
}

/** Standard output, written in batches: a write for each request would cost more than the request. */
export function batchedOutput(): DestinationStream {
  return fileDestination({ sync: false, minLength: 12 * 1024, periodicFlush: 100 });
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: withoutValues } }, destination);
}
