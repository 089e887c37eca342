import { addSeconds, differenceInSeconds } from 'date-fns';
import { and, desc, eq, gt, inArray, lte, sql } from 'drizzle-orm';

import { prepared } from './database/prepared';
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

const blockingUse = prepared('blocking_use', db =>
  db
    .select({ freedAt: allowanceUses.freedAt })
    .from(allowanceUses)
    .where(
      and(
        eq(allowanceUses.bucket, sql.placeholder('bucket')),
        gt(allowanceUses.freedAt, sql.placeholder('now')),
      ),
    )
    .orderBy(desc(allowanceUses.freedAt))
    .offset(sql.placeholder('skipped'))
    .limit(1),
);

const newUse = prepared('new_use', db =>
  db
    .insert(allowanceUses)
    .values({ bucket: sql.placeholder('bucket'), freedAt: sql.placeholder('freedAt') })
    .returning({ id: allowanceUses.id }),
);

/** Takes one use from each allowance or refuses with 429. Returns the uses, for a refund. */
export async function spend(
  tx: Transaction,
  now: Date,
  allowances: Allowance[],
): Promise<string[]> {
  const useIds: string[] = [];
  for (const { bucket, count, seconds } of allowances) {
    await lockName(tx, `allowance:${bucket}`);
    const [blocking] = await blockingUse(tx).execute({
      bucket,
      now: now.toISOString(),
      skipped: count - 1,
    });
    if (blocking) {
      const wait = differenceInSeconds(blocking.freedAt, now, { roundingMethod: 'ceil' });
      throw rateLimited(`Too many requests. Try again in ${wait} s.`, wait);
    }
    const use = { bucket, freedAt: addSeconds(now, seconds) };
    useIds.push(onlyRow(await newUse(tx).execute(use)).id);
  }
  return useIds;
}

export async function refund(db: Queryable, useIds: string[]): Promise<void> {
  await db.delete(allowanceUses).where(inArray(allowanceUses.id, useIds));
}

export async function forgetFreedUses(db: Queryable, now: Date): Promise<void> {
  await db.delete(allowanceUses).where(lte(allowanceUses.freedAt, now));
}
