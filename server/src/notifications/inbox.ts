import { INBOX_PAGE_SIZE } from '@car-marketplace/contract/notifications/endpoints';
import type { Push } from '@car-marketplace/contract/notifications/records';
import { subDays } from 'date-fns';
import { and, eq, inArray, lt } from 'drizzle-orm';

import { accountErased } from '../auth/events';
import type { Queryable } from '../platform/database/types';
import type { Platform } from '../platform/platform';
import { userChannel, type Hub } from '../realtime/hub';
import { pushesStored } from './notify';
import { mutedTopics, pushes } from './tables';

const KEPT_DAYS = 30;

function toPush({ id, content, createdAt }: typeof pushes.$inferSelect): Push {
  return { id, content, createdAt: createdAt.toISOString() };
}

export async function readInbox(db: Queryable, userId: string): Promise<Push[]> {
  const rows = await db
    .select()
    .from(pushes)
    .where(eq(pushes.userId, userId))
    .orderBy(pushes.createdAt)
    .limit(INBOX_PAGE_SIZE);
  return rows.map(toPush);
}

export async function markShown(db: Queryable, userId: string, ids: string[]): Promise<void> {
  await db.delete(pushes).where(and(eq(pushes.userId, userId), inArray(pushes.id, ids)));
}

/** Sends new pushes to connected phones, and drops those that nobody will read. */
export function keepInboxes({ db, clock, events, sweeps }: Platform, hub: Hub): void {
  events.after(pushesStored, async stored => {
    const ids = stored
      .filter(push => hub.hasListeners(userChannel(push.userId)))
      .map(push => push.id);
    if (ids.length === 0) return;
    for (const row of await db.select().from(pushes).where(inArray(pushes.id, ids))) {
      hub.broadcast(userChannel(row.userId), 'push.new', { push: toPush(row) });
    }
  });

  events.during(accountErased, async (tx, { userId }) => {
    await tx.delete(pushes).where(eq(pushes.userId, userId));
    await tx.delete(mutedTopics).where(eq(mutedTopics.userId, userId));
  });

  sweeps.every('drop old pushes', 3600, async () => {
    await db.delete(pushes).where(lt(pushes.createdAt, subDays(clock.now(), KEPT_DAYS)));
  });
}
