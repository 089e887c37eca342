import type { profileForm, User } from '@car-marketplace/contract/auth/records';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';

import { onlyRow } from '../platform/database/queries';
import type { Queryable, Transaction } from '../platform/database/types';
import { found } from '../platform/refusal';
import { users } from './tables';

function toUser(row: typeof users.$inferSelect): User {
  return { ...row, phone: found(row.phone, 'account'), createdAt: row.createdAt.toISOString() };
}

export async function readUser(db: Queryable, userId: string): Promise<User> {
  return toUser(onlyRow(await db.select().from(users).where(eq(users.id, userId))));
}

/** The phone's account, made if it is new. A role is changed only if one is given. */
export async function ensureAccount(
  db: Queryable,
  now: Date,
  account: { phone: string; role?: User['role'] },
): Promise<User> {
  const rows = await db
    .insert(users)
    .values({ ...account, createdAt: now })
    .onConflictDoUpdate({ target: users.phone, set: account })
    .returning();
  return toUser(onlyRow(rows));
}

export async function editProfile(
  db: Queryable,
  userId: string,
  { name, city }: Partial<z.output<typeof profileForm>>,
): Promise<User> {
  if (name === undefined && city === undefined) return readUser(db, userId);
  const changes = { name: name === '' ? null : name, city: city === '' ? null : city };
  return toUser(
    onlyRow(await db.update(users).set(changes).where(eq(users.id, userId)).returning()),
  );
}

export async function markGovVerified(tx: Transaction, userId: string): Promise<void> {
  await tx.update(users).set({ govVerified: true }).where(eq(users.id, userId));
}
