import { carWithYear } from '@car-marketplace/contract/garage/records';
import type { StaffTow, Tow, TowForm } from '@car-marketplace/contract/road/records';
import {
  AWAITED_STATUSES,
  isAwaited,
  OPEN_STATUSES,
  staffMayMove,
  type TowMove,
} from '@car-marketplace/contract/road/steps';
import { subHours } from 'date-fns';
import { and, desc, eq, gt, inArray, or, type SQL, sql } from 'drizzle-orm';

import { accountErased } from '../auth/events';
import { users } from '../auth/tables';
import { lockGarage, readOwnedCar } from '../garage/ownedCars';
import { notify } from '../notifications/notify';
import { onlyRow } from '../platform/database/queries';
import type { Queryable, Transaction } from '../platform/database/types';
import type { Platform } from '../platform/platform';
import { found, Refusal } from '../platform/refusal';
import { tows } from './tables';

const OWN_LIMIT = 20;
const QUEUE_LIMIT = 200;
const ENDED_SHOWN_HOURS = 24;

interface OwnTow {
  userId: string;
  id: string;
}

function selectTows(db: Queryable, where: SQL | undefined) {
  return db
    .select({ row: tows, client: { phone: users.phone, name: users.name } })
    .from(tows)
    .innerJoin(users, eq(users.id, tows.userId))
    .where(where);
}

function toTow({ row, client }: Awaited<ReturnType<typeof selectTows>>[number]): StaffTow {
  const [createdAt, updatedAt] = [row.createdAt.toISOString(), row.updatedAt.toISOString()];
  return { ...row, client, createdAt, updatedAt };
}

async function readTow(db: Queryable, id: string): Promise<StaffTow> {
  const [selected] = await selectTows(db, eq(tows.id, id));
  return toTow(found(selected, 'tow request'));
}

export async function readOwnTow(db: Queryable, { userId, id }: OwnTow): Promise<Tow> {
  const tow = await readTow(db, id);
  return found(tow.userId === userId ? tow : null, 'tow request');
}

export async function listOwnTows(db: Queryable, userId: string): Promise<Tow[]> {
  const own = selectTows(db, eq(tows.userId, userId));
  return (await own.orderBy(desc(tows.createdAt)).limit(OWN_LIMIT)).map(toTow);
}

export async function listTowQueue(db: Queryable, now: Date): Promise<StaffTow[]> {
  const isOpen = inArray(tows.status, OPEN_STATUSES);
  const isRecent = gt(tows.updatedAt, subHours(now, ENDED_SHOWN_HOURS));
  const rows = await selectTows(db, or(isOpen, isRecent))
    .orderBy(sql`case when ${isOpen} then ${tows.createdAt} end nulls last`, desc(tows.updatedAt))
    .limit(QUEUE_LIMIT);
  return rows.map(toTow);
}

export async function requestTow(
  tx: Transaction,
  now: Date,
  { userId, ...form }: TowForm & { userId: string },
): Promise<Tow> {
  await lockGarage(tx, userId);
  const car = form.carId ? await readOwnedCar(tx, userId, form.carId) : null;
  const isAwaitedByUser = and(eq(tows.userId, userId), inArray(tows.status, AWAITED_STATUSES));
  if ((await tx.$count(tows, isAwaitedByUser)) > 0) {
    throw new Refusal('tow_on_its_way', 'You are already waiting for a tow truck');
  }
  const created = await tx
    .insert(tows)
    .values({
      ...form,
      userId,
      address: form.address === '' ? null : form.address,
      carTitle: car && carWithYear(car),
      plate: car?.plate,
      status: 'new',
      createdAt: now,
      updatedAt: now,
    })
    .returning({ id: tows.id });
  return readTow(tx, onlyRow(created).id);
}

/** Repeating a move changes nothing, and does not run `onMove`. */
async function move(
  tx: Transaction,
  { id, status, now }: { id: string; status: TowMove; now: Date },
  isAllowed: (tow: Tow) => boolean,
  onMove?: (tow: Tow) => Promise<void>,
): Promise<StaffTow> {
  await lockGarage(tx, (await readTow(tx, id)).userId);
  const tow = await readTow(tx, id);
  if (tow.status === status) return tow;
  if (!isAllowed(tow)) {
    throw new Refusal('tow_moved_on', `A request that is ${tow.status} cannot become ${status}`);
  }
  await tx.update(tows).set({ status, updatedAt: now }).where(eq(tows.id, id));
  await onMove?.(tow);
  return { ...tow, status, updatedAt: now.toISOString() };
}

export async function cancelOwnTow(tx: Transaction, now: Date, own: OwnTow): Promise<Tow> {
  const { id } = await readOwnTow(tx, own);
  return move(tx, { id, status: 'cancelled', now }, tow => isAwaited(tow.status));
}

export function moveTowAsStaff(platform: Platform, id: string, status: TowMove): Promise<StaffTow> {
  return platform.transaction(tx =>
    move(
      tx,
      { id, status, now: platform.clock.now() },
      tow => staffMayMove(tow.status, status),
      ({ userId }) =>
        notify(platform, tx, [{ userId, content: { topic: 'tows', towId: id, status } }]),
    ),
  );
}

export function eraseTowsWithAccounts({ events }: Platform): void {
  events.during(accountErased, async (tx, { userId }) => {
    await lockGarage(tx, userId);
    await tx.delete(tows).where(eq(tows.userId, userId));
  });
}
