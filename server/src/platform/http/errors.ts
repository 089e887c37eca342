import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Logger } from '../log';
import { Refusal } from '../refusal';

// Socket errors; PostgreSQL's connection, shutdown and overload classes; the driver's own words.
const DATABASE_AWAY =
  /^(?:E(?:CONN|PIPE|TIMEDOUT|HOST|NET)|08|57P|53300)|Connection terminated|not queryable|timeout exceeded/;

function isDatabaseAway(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return false;
  return DATABASE_AWAY.test('code' in cause ? String(cause.code) : cause.message);
}

/** What to tell the caller about any failure. One that we did not expect is logged, never shown. */
export function toRefusal(error: unknown, log: Pick<Logger, 'error'>): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500) {
    if (error.statusCode === 413) return new Refusal('too_large', 'The request is too large');
    return new Refusal('invalid_input', error.message);
  }
  log.error({ err: error }, 'A request failed');
  return isDatabaseAway(error)
    ? new Refusal('unavailable', 'The service is unavailable. Try again shortly.')
    : new Refusal('internal', 'Something went wrong on our side');
}

export function replyWithError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error, request.log);
  const retryAfter = refusal.particulars.details?.retryAfterSeconds;
  if (retryAfter !== undefined) reply.header('retry-after', retryAfter);
  reply.code(refusal.status).type('application/json').send(JSON.stringify(refusal.toReply()));
}
