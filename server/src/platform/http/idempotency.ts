import { createHash } from 'node:crypto';

import { type ErrorCode, errorReply } from '@car-marketplace/contract/errors';
import { IDEMPOTENCY_HEADER } from '@car-marketplace/contract/headers';
import { subHours } from 'date-fns';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import { prepared } from '../database/prepared';
import type { Platform } from '../platform';
import { invalidField, LastingRefusal, Refusal } from '../refusal';
import { idempotentWrites } from '../tables';
import type { Caller } from './caller';
import { type JsonBytes, jsonBytes } from './replies';

const KEY = /^[\x21-\x7e]{1,200}$/;
const KEPT_HOURS = 24;

const THIS_WRITE = and(
  eq(idempotentWrites.userId, sql.placeholder('userId')),
  eq(idempotentWrites.key, sql.placeholder('key')),
);

/**
 * The statement does not wait for the disk. The write's own commit carries its claim there, and a
 * reply that a crash loses leaves the key claimed, which is the safe side.
 */
const UNHURRIED = { syncs: sql`set_config('synchronous_commit', 'off', true)` };

const claimKey = prepared('claim_key', db =>
  db
    .insert(idempotentWrites)
    .values({
      userId: sql.placeholder('userId'),
      key: sql.placeholder('key'),
      requestHash: sql.placeholder('requestHash'),
      createdAt: sql.placeholder('now'),
    })
    .onConflictDoNothing()
    .returning(UNHURRIED),
);

const keepReply = prepared('keep_reply', db =>
  db
    .update(idempotentWrites)
    .set({ sealedReply: sql`${sql.placeholder('sealedReply')}` })
    .where(THIS_WRITE)
    .returning(UNHURRIED),
);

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
  const thisWrite = { userId, key };
  // Keyed, because a body may hold a six-digit code.
  const fingerprint = hashOf(request);
  const requestHash = keys.hash('request', fingerprint);

  const [claim] = await claimKey(db).execute({ ...thisWrite, requestHash, now: clock.now() });
  if (!claim) {
    const [first] = await db.select().from(idempotentWrites).where(THIS_WRITE).execute(thisWrite);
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
    keepReply(db).execute({
      ...thisWrite,
      sealedReply: keys.seal(Buffer.from(reply, 'latin1'), owner),
    });
  const json = await write().catch(async (error: unknown) => {
    if (error instanceof LastingRefusal) await keep(jsonBytes(error.toReply()));
    else if (error instanceof Refusal)
      await db.delete(idempotentWrites).where(THIS_WRITE).execute(thisWrite);
    throw error;
  });
  await keep(json);
  return json;
}

export async function forgetOldWrites({ db, clock }: Platform): Promise<void> {
  const cutoff = subHours(clock.now(), KEPT_HOURS);
  await db.delete(idempotentWrites).where(lt(idempotentWrites.createdAt, cutoff));
}
