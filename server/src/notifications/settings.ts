import { PUSH_TOPICS, type PushSettings } from '@car-marketplace/contract/notifications/records';
import { and, eq, inArray } from 'drizzle-orm';

import type { Queryable, Transaction } from '../platform/database/types';
import { mutedTopics } from './tables';

export async function readPushSettings(db: Queryable, userId: string): Promise<PushSettings> {
  const mutes = await db.select().from(mutedTopics).where(eq(mutedTopics.userId, userId));
  const switches = PUSH_TOPICS.map(topic => [topic, !mutes.some(mute => mute.topic === topic)]);
  return Object.fromEntries(switches) as PushSettings;
}

export async function changePushSettings(
  tx: Transaction,
  userId: string,
  changes: Partial<PushSettings>,
): Promise<PushSettings> {
  const switchedOn = PUSH_TOPICS.filter(topic => changes[topic] === true);
  const switchedOff = PUSH_TOPICS.filter(topic => changes[topic] === false);
  await tx
    .delete(mutedTopics)
    .where(and(eq(mutedTopics.userId, userId), inArray(mutedTopics.topic, switchedOn)));
  if (switchedOff.length > 0) {
    await tx
      .insert(mutedTopics)
      .values(switchedOff.map(topic => ({ userId, topic })))
      .onConflictDoNothing();
  }
  return readPushSettings(tx, userId);
}
