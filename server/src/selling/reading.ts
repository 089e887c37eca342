import type {
  SaleOffer,
  SellRequest,
  SellStatus,
  StaffSellRequest,
} from '@car-marketplace/contract/selling/records';
import { and, desc, eq, gt, inArray, isNull, type SQL, sql } from 'drizzle-orm';

import { users } from '../auth/tables';
import { findBookings, isActive } from '../bookings/reading';
import { bookings } from '../bookings/tables';
import type { Queryable } from '../platform/database/types';
import { found } from '../platform/refusal';
import { saleOffers, sellRequests } from './tables';

/** More than a garage holds, so that only old closed requests are ever left out. */
const OWN_LIST_LIMIT = 250;

export function isOpenOffer(now: Date): SQL {
  return sql`(${isNull(saleOffers.answer)} and ${gt(saleOffers.validUntil, now)})`;
}

function isActiveDiagnostic(now: Date): SQL {
  return sql`(${eq(bookings.kind, 'diagnostic')} and ${isActive(now)})`;
}

function statusAt(now: Date): SQL<SellStatus> {
  return sql`case
    when ${sellRequests.stage} = 'estimated' and exists (
      select from ${bookings}
      where ${bookings.carRef} = ${sellRequests.ownedCarId} and ${isActiveDiagnostic(now)}
    ) then 'diagnostic_booked'
    when ${sellRequests.stage} = 'inspected' and exists (
      select from ${saleOffers}
      where ${saleOffers.sellRequestId} = ${sellRequests.id} and ${isOpenOffer(now)}
    ) then 'offered'
    else ${sellRequests.stage}
  end`;
}

function hasStatus(status: SellStatus, now: Date): SQL | undefined {
  const stage =
    status === 'diagnostic_booked' ? 'estimated' : status === 'offered' ? 'inspected' : status;
  return and(eq(sellRequests.stage, stage), eq(statusAt(now), status));
}

function toOffer(
  { answer, validUntil, ...offer }: typeof saleOffers.$inferSelect,
  now: Date,
): SaleOffer {
  const status = answer ?? (validUntil > now ? 'open' : 'expired');
  return { ...offer, status, validUntil: validUntil.toISOString() };
}

async function findRequests(
  db: Queryable,
  now: Date,
  { where, order = [], limit = 1 }: { where: SQL | undefined; order?: SQL[]; limit?: number },
): Promise<StaffSellRequest[]> {
  const rows = await db
    .select({
      request: sellRequests,
      status: statusAt(now),
      client: { phone: users.phone, name: users.name },
    })
    .from(sellRequests)
    .innerJoin(users, eq(users.id, sellRequests.userId))
    .where(where)
    .orderBy(...order)
    .limit(limit);

  const offeredIds = rows
    .filter(row => row.request.stage !== 'estimated')
    .map(row => row.request.id);
  const offers = offeredIds.length
    ? await db
        .select()
        .from(saleOffers)
        .where(inArray(saleOffers.sellRequestId, offeredIds))
        .orderBy(desc(saleOffers.validUntil))
    : [];

  const bookedCarIds = rows
    .filter(row => row.status === 'diagnostic_booked')
    .flatMap(row => row.request.ownedCarId ?? []);
  const diagnostics = bookedCarIds.length
    ? await findBookings(db, and(inArray(bookings.carRef, bookedCarIds), isActiveDiagnostic(now)))
    : [];

  return rows.map(({ request, status, client }) => ({
    ...request,
    status,
    client,
    createdAt: request.createdAt.toISOString(),
    offers: offers.filter(row => row.sellRequestId === request.id).map(row => toOffer(row, now)),
    diagnostic:
      diagnostics.find(
        ({ carRef }) => status === 'diagnostic_booked' && carRef === request.ownedCarId,
      ) ?? null,
  }));
}

/** With a `userId`, only that seller's request is found. */
export interface RequestRef {
  id: string;
  userId?: string;
}

export async function readSellRequest(
  db: Queryable,
  now: Date,
  { id, userId }: RequestRef,
): Promise<StaffSellRequest> {
  const isTheirs = userId === undefined ? undefined : eq(sellRequests.userId, userId);
  const [request] = await findRequests(db, now, { where: and(eq(sellRequests.id, id), isTheirs) });
  return found(request, 'sell request');
}

export function listOwnSellRequests(
  db: Queryable,
  now: Date,
  userId: string,
): Promise<SellRequest[]> {
  return findRequests(db, now, {
    where: eq(sellRequests.userId, userId),
    order: [eq(sellRequests.stage, 'closed'), desc(sellRequests.createdAt)],
    limit: OWN_LIST_LIMIT,
  });
}

/** The cursor is the id of the last request of the page before. */
export async function readQueue(
  db: Queryable,
  now: Date,
  { status, cursor, limit }: { status: SellStatus; cursor?: string; limit: number },
) {
  const age = sql`(${sellRequests.createdAt}, ${sellRequests.id})`;
  const isLater = cursor
    ? gt(age, sql`(select created_at, id from ${sellRequests} seen where seen.id = ${cursor})`)
    : undefined;
  const where = and(hasStatus(status, now), isLater);
  const requests = await findRequests(db, now, { where, order: [age], limit: limit + 1 });
  const items = requests.slice(0, limit);
  return {
    items,
    nextCursor: requests.length > limit ? (items.at(-1)?.id ?? null) : null,
    total: await db.$count(sellRequests, hasStatus(status, now)),
  };
}
