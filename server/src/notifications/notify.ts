import type { PushContent } from '@car-marketplace/contract/notifications/records';
import { inArray } from 'drizzle-orm';

import { inBatches } from '../platform/database/queries';
import type { Transaction } from '../platform/database/types';
import { defineEvent } from '../platform/events';
import type { Platform } from '../platform/platform';
import { mutedTopics, pushes } from './tables';

export const pushesStored = defineEvent<{ id: string; userId: string }[]>('pushes.stored');

export interface OutgoingPush {
  userId: string;
  content: PushContent;
}

/** Puts pushes in their users' inboxes with the step that causes them, unless the topic is off. */
export async function notify(
  { clock, events }: Platform,
  tx: Transaction,
  outgoing: OutgoingPush[],
): Promise<void> {
  const createdAt = clock.now();
  for (const batch of inBatches(outgoing, 1000)) {
    const userIds = batch.map(push => push.userId);
    const mutes = await tx.select().from(mutedTopics).where(inArray(mutedTopics.userId, userIds));
    const muted = new Set(mutes.map(({ userId, topic }) => `${userId} ${topic}`));
    const wanted = batch.filter(({ userId, content }) => !muted.has(`${userId} ${content.topic}`));
    if (wanted.length === 0) continue;
    const stored = await tx
      .insert(pushes)
      .values(wanted.map(push => ({ ...push, createdAt })))
      .returning({ id: pushes.id, userId: pushes.userId });
    await events.publish(tx, pushesStored, stored);
  }
}
