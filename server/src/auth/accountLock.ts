import { and, eq, isNotNull } from 'drizzle-orm';

import type { Transaction } from '../platform/database/types';
import { Refusal } from '../platform/refusal';
import { users } from './tables';

/** Puts a step wholly before the account's deletion, or refuses it after. */
export async function lockAccount(tx: Transaction, userId: string): Promise<void> {
  const [account] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), isNotNull(users.phone)))
    .for('no key update');
  if (!account) throw new Refusal('unauthenticated', 'The account has been deleted');
}
