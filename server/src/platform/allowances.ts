import { addSeconds, differenceInSeconds } from 'date-fns';
import { and, desc, eq, gt, inArray, lte } from 'drizzle-orm';

import { lockName, onlyRow } from './database/queries';
import type { Queryable, Transaction } from './database/types';
import { rateLimited } from './refusal';
import { allowanceUses } from './tables';

/** At most `count` uses of `bucket` in any `seconds`, across all nodes. */
export interface Allowance {
  bucket: string;
  count: number;
  seconds: number;
}

/** Takes one use from each allowance or refuses with 429. Returns the uses, for a refund. */
export async function spend(
  tx: Transaction,
  now: Date,
  allowances: Allowance[],
): Promise<string[]> {
  const useIds: string[] = [];
  for (const { bucket, count, seconds } of allowances) {
    await lockName(tx, `allowance:${bucket}`);
    const [blocking] = await tx
      .select({ freedAt: allowanceUses.freedAt })
      .from(allowanceUses)
      .where(and(eq(allowanceUses.bucket, bucket), gt(allowanceUses.freedAt, now)))
      .orderBy(desc(allowanceUses.freedAt))
      .offset(count - 1)
      .limit(1);
    if (blocking) {
      const wait = differenceInSeconds(blocking.freedAt, now, { roundingMethod: 'ceil' });
      throw rateLimited(`Too many requests. Try again in ${wait} s.`, wait);
    }
    const use = { bucket, freedAt: addSeconds(now, seconds) };
    useIds.push(onlyRow(await tx.insert(allowanceUses).values(use).returning()).id);
  }
  return useIds;
}

export async function refund(db: Queryable, useIds: string[]): Promise<void> {
  await db.delete(allowanceUses).where(inArray(allowanceUses.id, useIds));
}

export async function forgetFreedUses(db: Queryable, now: Date): Promise<void> {
  await db.delete(allowanceUses).where(lte(allowanceUses.freedAt, now));
}
