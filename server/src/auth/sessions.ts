import { createHash, randomBytes } from 'node:crypto';

import type { TokenPair } from '@car-marketplace/contract/auth/records';
import { addDays, addSeconds } from 'date-fns';
import { eq, inArray, lte, type SQL } from 'drizzle-orm';

import { onlyRow } from '../platform/database/queries';
import type { Transaction } from '../platform/database/types';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { issueAccessToken } from './accessTokens';
import { readUser } from './accounts';
import { sessionsEnded } from './events';
import { refreshTokens, sessions } from './tables';

const IDLE_DAYS = 90;
/** How long a spent refresh token still works, for a phone that lost the reply. */
const RETRY_SECONDS = 60;

const hashOf = (token: string) => createHash('sha256').update(token).digest('base64url');

function sessionOf(tx: Transaction, refreshToken: string): SQL {
  const holder = tx
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, hashOf(refreshToken)));
  return inArray(sessions.id, holder);
}

async function issueTokens(
  platform: Platform,
  tx: Transaction,
  sessionId: string,
  refreshToken: string,
): Promise<TokenPair> {
  const tokenHash = hashOf(refreshToken);
  await tx.insert(refreshTokens).values({ tokenHash, sessionId }).onConflictDoNothing();
  return { accessToken: issueAccessToken(platform, sessionId), refreshToken };
}

export async function startSession(platform: Platform, tx: Transaction, userId: string) {
  const expiresAt = addDays(platform.clock.now(), IDLE_DAYS);
  const session = onlyRow(await tx.insert(sessions).values({ userId, expiresAt }).returning());
  return issueTokens(platform, tx, session.id, randomBytes(32).toString('base64url'));
}

export async function endSessions(
  { events }: Pick<Platform, 'events'>,
  tx: Transaction,
  which: SQL,
): Promise<void> {
  const ended = await tx.delete(sessions).where(which).returning({ id: sessions.id });
  if (ended.length > 0) {
    await events.publish(tx, sessionsEnded, { sessionIds: ended.map(({ id }) => id) });
  }
}

export async function refreshSession(platform: Platform, refreshToken: string) {
  const now = platform.clock.now();
  const ofToken = eq(refreshTokens.tokenHash, hashOf(refreshToken));
  const renewed = await platform.transaction(async tx => {
    const [session] = await tx
      .select()
      .from(sessions)
      .where(sessionOf(tx, refreshToken))
      .for('update');
    if (!session) return null;

    const { spentAt } = onlyRow(await tx.select().from(refreshTokens).where(ofToken));
    const isReplayed = spentAt !== null && addSeconds(spentAt, RETRY_SECONDS) < now;
    if (isReplayed || session.expiresAt <= now) {
      await endSessions(platform, tx, eq(sessions.id, session.id));
      return null;
    }

    await tx
      .update(refreshTokens)
      .set({ spentAt: spentAt ?? now })
      .where(ofToken);
    await tx
      .update(sessions)
      .set({ expiresAt: addDays(now, IDLE_DAYS) })
      .where(eq(sessions.id, session.id));
    // Derived, so a retry gets the same successor and the session never forks.
    const successor = platform.keys.hash('refresh-token', refreshToken);
    const tokens = await issueTokens(platform, tx, session.id, successor);
    return { ...tokens, user: await readUser(tx, session.userId) };
  });
  if (!renewed) throw new Refusal('session_ended', 'The session has ended. Sign in again.');
  return renewed;
}

export function signOut(platform: Platform, refreshToken: string): Promise<void> {
  return platform.transaction(tx => endSessions(platform, tx, sessionOf(tx, refreshToken)));
}

export function endIdleSessions(platform: Platform): Promise<void> {
  const idle = lte(sessions.expiresAt, platform.clock.now());
  return platform.transaction(tx => endSessions(platform, tx, idle));
}
