import { eq, inArray } from 'drizzle-orm';

import type { Platform } from '../platform/platform';
import { idempotentWrites } from '../platform/tables';
import { accountErased } from './events';
import { endSessions } from './sessions';
import { sessions, signInCodes, users } from './tables';

export function eraseAccount(platform: Platform, userId: string): Promise<void> {
  return platform.transaction(async tx => {
    await platform.events.publish(tx, accountErased, { userId });
    await endSessions(platform, tx, eq(sessions.userId, userId));
    await tx.delete(idempotentWrites).where(eq(idempotentWrites.userId, userId));
    const phone = tx.select({ phone: users.phone }).from(users).where(eq(users.id, userId));
    await tx.delete(signInCodes).where(inArray(signInCodes.phone, phone));
    await tx
      .update(users)
      .set({ phone: null, name: null, city: null, role: 'client', govVerified: false })
      .where(eq(users.id, userId));
  });
}
