import type { DeletionBlocker } from '@car-marketplace/contract/auth/errors';
import { addMinutes } from 'date-fns';
import { eq, inArray, lte } from 'drizzle-orm';

import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { idempotentWrites } from '../platform/tables';
import { accountErased } from './events';
import { endSessions } from './sessions';
import { sessions, signInCodes, users } from './tables';

/** Longer than any request may take. */
const STRAGGLER_MINUTES = 5;

export function accountInUse(details: DeletionBlocker): Refusal {
  const message = `The ${details.kind} for ${details.car} is not settled yet`;
  return new Refusal('account_in_use', message, { details });
}

function erase(platform: Platform, userId: string, eraseAgainAt: Date | null): Promise<void> {
  return platform.transaction(async tx => {
    await platform.events.publish(tx, accountErased, { userId });
    await endSessions(platform, tx, eq(sessions.userId, userId));
    await tx.delete(idempotentWrites).where(eq(idempotentWrites.userId, userId));
    const phone = tx.select({ phone: users.phone }).from(users).where(eq(users.id, userId));
    await tx.delete(signInCodes).where(inArray(signInCodes.phone, phone));
    await tx
      .update(users)
      .set({
        phone: null,
        name: null,
        city: null,
        role: 'client',
        govVerified: false,
        eraseAgainAt,
      })
      .where(eq(users.id, userId));
  });
}

export function eraseAccount(platform: Platform, userId: string): Promise<void> {
  return erase(platform, userId, addMinutes(platform.clock.now(), STRAGGLER_MINUTES));
}

/** A request that was admitted before a deletion, such as an upload, may store its data after it. */
export async function eraseStragglers(platform: Platform): Promise<void> {
  const due = await platform.db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.eraseAgainAt, platform.clock.now()));
  for (const { id } of due) await erase(platform, id, null);
}
