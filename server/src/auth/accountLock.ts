import { eq } from 'drizzle-orm';

import type { Transaction } from '../platform/database/types';
import { Refusal } from '../platform/refusal';
import { users } from './tables';

/** The erasure's side of `lockAccount`. It may meet an account that is already deleted. */
export async function lockAccountRow(tx: Transaction, userId: string) {
  const [account] = await tx
    .select({ phone: users.phone })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return account;
}

/** Puts a step wholly before the account's deletion, or refuses it after. */
export async function lockAccount(tx: Transaction, userId: string): Promise<void> {
  const account = await lockAccountRow(tx, userId);
  if (!account?.phone) throw new Refusal('unauthenticated', 'The account has been deleted');
}
