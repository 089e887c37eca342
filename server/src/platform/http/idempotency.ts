import { createHash } from 'node:crypto';

import { type ErrorCode, errorReply } from '@car-marketplace/contract/errors';
import { IDEMPOTENCY_HEADER } from '@car-marketplace/contract/headers';
import { subHours } from 'date-fns';
import { and, eq, lt } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { Platform } from '../platform';
import { invalidField, LastingRefusal, Refusal } from '../refusal';
import { idempotentWrites } from '../tables';
import type { Caller } from './caller';
import { type JsonBytes, jsonBytes } from './replies';

const KEY = /^[\x21-\x7e]{1,200}$/;
const KEPT_HOURS = 24;

function hashOf({ method, url, body }: FastifyRequest): string {
  const content = Buffer.isBuffer(body) ? body : JSON.stringify(body ?? null);
  return createHash('sha256').update(`${method} ${url} `).update(content).digest('base64');
}

function replay(json: Buffer): JsonBytes {
  const refused = errorReply.safeParse(JSON.parse(json.toString())).data;
  if (!refused) return json.toString('latin1') as JsonBytes;
  const { code, message, ...particulars } = refused.error;
  throw new Refusal(code as ErrorCode, message, particulars);
}

/**
 * Runs a write at most once for its key, and replays its reply afterwards. A refusal that wrote
 * nothing frees the key. A crash does not, because the write may have been committed.
 */
export async function writeOnce(
  { db, keys, clock }: Platform,
  { userId }: Caller,
  request: FastifyRequest,
  write: () => Promise<JsonBytes>,
): Promise<JsonBytes> {
  const key = String(request.headers[IDEMPOTENCY_HEADER]);
  if (!KEY.test(key)) {
    throw invalidField(IDEMPOTENCY_HEADER, 'invalid', 'A key is 1 to 200 visible ASCII characters');
  }
  const owner = `reply:${userId}:${key}`;
  const thisWrite = and(eq(idempotentWrites.userId, userId), eq(idempotentWrites.key, key));
  // Keyed, because a body may hold a six-digit code.
  const fingerprint = hashOf(request);
  const requestHash = keys.hash('request', fingerprint);

  const [claim] = await db
    .insert(idempotentWrites)
    .values({ userId, key, requestHash, createdAt: clock.now() })
    .onConflictDoNothing()
    .returning({ key: idempotentWrites.key });

  if (!claim) {
    const [first] = await db.select().from(idempotentWrites).where(thisWrite);
    if (first && !keys.matches('request', fingerprint, first.requestHash)) {
      throw new Refusal('idempotency_key_reused', 'This key was used for a different request');
    }
    if (first?.sealedReply) return replay(keys.open(first.sealedReply, owner));
    throw new Refusal(
      'request_in_progress',
      'The first request with this key has not reported its outcome. Read the record to see it.',
    );
  }

  const keep = (reply: JsonBytes) =>
    db
      .update(idempotentWrites)
      .set({ sealedReply: keys.seal(Buffer.from(reply, 'latin1'), owner) })
      .where(thisWrite);
  const json = await write().catch(async (error: unknown) => {
    if (error instanceof LastingRefusal) await keep(jsonBytes(error.toReply()));
    else if (error instanceof Refusal) await db.delete(idempotentWrites).where(thisWrite);
    throw error;
  });
  await keep(json);
  return json;
}

export async function forgetOldWrites({ db, clock }: Platform): Promise<void> {
  const cutoff = subHours(clock.now(), KEPT_HOURS);
  await db.delete(idempotentWrites).where(lt(idempotentWrites.createdAt, cutoff));
}
