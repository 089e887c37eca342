import type { ParsedRequestOf, ReplyOf } from '@car-marketplace/contract/endpoint';
import type { historyEndpoints } from '@car-marketplace/contract/history/endpoints';
import { and, count, eq, gt, isNull, lt, ne, or } from 'drizzle-orm';

import { historyDigests } from '../../history/tables';
import type { Platform } from '../../platform/platform';
import { cars } from '../tables';

type Gaps = typeof historyEndpoints.gaps;

/** Listed, unsold cars whose legal checks are missing or stale. */
export async function listHistoryGaps(
  { db, clock }: Platform,
  { kind, cursor, limit }: ParsedRequestOf<Gaps>['query'],
): Promise<ReplyOf<Gaps>> {
  const { legalFreshUntil } = historyDigests;
  const kinds = { missing: isNull(legalFreshUntil), stale: lt(legalFreshUntil, clock.now()) };
  const hasGap = and(
    eq(cars.listed, true),
    ne(cars.status, 'sold'),
    kind ? kinds[kind] : or(kinds.missing, kinds.stale),
  );
  const ofItsVin = eq(historyDigests.vin, cars.vin);
  const { id, make, model, year, vin, city } = cars;
  const [rows, [counted]] = await Promise.all([
    db
      .select({ id, make, model, year, vin, city, legalFreshUntil })
      .from(cars)
      .leftJoin(historyDigests, ofItsVin)
      .where(and(hasGap, cursor ? gt(cars.id, cursor) : undefined))
      .orderBy(cars.id)
      .limit(limit + 1),
    db.select({ total: count() }).from(cars).leftJoin(historyDigests, ofItsVin).where(hasGap),
  ]);
  const items = rows.slice(0, limit).map(row => ({
    ...row,
    staleSince: row.legalFreshUntil?.toISOString() ?? null,
  }));
  const nextCursor = rows.length > limit ? (items.at(-1)?.id ?? null) : null;
  return { items, nextCursor, total: counted?.total ?? 0 };
}
