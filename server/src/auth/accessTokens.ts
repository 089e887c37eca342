import { addMinutes } from 'date-fns';
import { eq, sql } from 'drizzle-orm';

import type { Identify } from '../platform/http/caller';
import type { Platform } from '../platform/platform';
import { sessions, users } from './tables';

const ACCESS_MINUTES = 15;

/** `session~expiry~keyed hash`. It names a session and grants nothing once that has ended. */
export function issueAccessToken({ keys, clock }: Platform, sessionId: string): string {
  const claim = `${sessionId}~${addMinutes(clock.now(), ACCESS_MINUTES).getTime()}`;
  return `${claim}~${keys.hash('access-token', claim)}`;
}

/** Reads the session on every call, so a sign-out or a changed role takes effect at once. */
export function createIdentify({ db, keys, clock }: Platform): Identify {
  const userOfSession = db
    .select({ userId: users.id, phone: users.phone, role: users.role })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('user_of_session');

  return async accessToken => {
    const [sessionId = '', expiry = '', hash = ''] = accessToken.split('~');
    if (!keys.matches('access-token', `${sessionId}~${expiry}`, hash)) return null;
    if (Number(expiry) <= clock.now().getTime()) return null;
    const [user] = await userOfSession.execute({ sessionId });
    return user?.phone ? { ...user, phone: user.phone, sessionId } : null;
  };
}
