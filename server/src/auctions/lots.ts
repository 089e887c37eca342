import type { AuctionLot } from '@car-marketplace/contract/auctions/records';
import { lotStatusAt } from '@car-marketplace/contract/auctions/rules';
import { eq } from 'drizzle-orm';

import { onlyRow } from '../platform/database/queries';
import type { Queryable, Transaction } from '../platform/database/types';
import { defineEvent } from '../platform/events';
import type { Platform } from '../platform/platform';
import { found } from '../platform/refusal';
import { lots, type LotRow } from './tables';

/** Carries the whole lot, so that no node has to read it before telling its watchers. */
export const lotChanged = defineEvent<{ lot: AuctionLot }>('lot.changed');

export function toLot(row: LotRow, now: Date): AuctionLot {
  const { leaderId, startsAt, endsAt, ...open } = row;
  return {
    ...open,
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
    status: lotStatusAt(row, now),
  };
}

export async function readLot(db: Queryable, lotId: string): Promise<LotRow> {
  const [lot] = await db.select().from(lots).where(eq(lots.id, lotId));
  return found(lot, 'lot');
}

export async function leaderOf(db: Queryable, lotId: string): Promise<string | null> {
  return (await readLot(db, lotId)).leaderId;
}

export async function lockLot(tx: Transaction, lotId: string): Promise<LotRow> {
  const [lot] = await tx.select().from(lots).where(eq(lots.id, lotId)).for('no key update');
  return found(lot, 'lot');
}

/** Changes a lot that the transaction has locked, and says so. */
export async function changeLot(
  { clock, events }: Platform,
  tx: Transaction,
  { id, version }: LotRow,
  changes: Partial<LotRow>,
): Promise<AuctionLot> {
  const changed = await tx
    .update(lots)
    .set({ ...changes, version: version + 1 })
    .where(eq(lots.id, id))
    .returning();
  const lot = toLot(onlyRow(changed), clock.now());
  await events.publish(tx, lotChanged, { lot });
  return lot;
}
