import type {
  Message,
  NewMessage,
  StaffThread,
  ThreadAddress,
  ThreadStatus,
} from '@car-marketplace/contract/chat/records';
import { and, eq, isNotNull } from 'drizzle-orm';

import { accountErased } from '../auth/events';
import { users } from '../auth/tables';
import { notify } from '../notifications/notify';
import { givePhotoTo, requireOwnPhotos } from '../photos/library';
import { spend } from '../platform/allowances';
import { lockName, onlyRow } from '../platform/database/queries';
import type { Transaction } from '../platform/database/types';
import type { Caller } from '../platform/http/caller';
import type { Platform } from '../platform/platform';
import { found, Refusal } from '../platform/refusal';
import { threadChanged } from './events';
import { findMessage, findThread, isThreadAt, speaksAsExpert, toMessage } from './reading';
import { messages, threads } from './tables';

const MESSAGES_PER_MINUTE = { client: 30, staff: 120 };
const MESSAGES_PER_DAY = { client: 500, staff: 5000 };

type ThreadRow = typeof threads.$inferSelect;

/** Puts a user's sends, their retries and the erasure of the account in one order. */
function lockSender(tx: Transaction, userId: string): Promise<void> {
  return lockName(tx, `chat:${userId}`);
}

function allowancesOf({ userId, role }: Caller) {
  return [
    { bucket: `chat-minute:${userId}`, count: MESSAGES_PER_MINUTE[role], seconds: 60 },
    { bucket: `chat-day:${userId}`, count: MESSAGES_PER_DAY[role], seconds: 86_400 },
  ];
}

/** The row's lock makes messages commit in the order of their numbers, so a reader sees no gap. */
async function lockOrStartThread(
  tx: Transaction,
  caller: Caller,
  address: ThreadAddress,
  now: Date,
): Promise<ThreadRow> {
  const [thread] = await tx.select().from(threads).where(isThreadAt(caller, address)).for('update');
  if (thread || !address.topic) return found(thread, 'thread');

  const { userId } = caller;
  // A message may have been waiting for the lock while the account was erased.
  const isErased = !(await tx.$count(users, and(eq(users.id, userId), isNotNull(users.phone))));
  if (isErased) throw new Refusal('unauthenticated', 'Sign in first');
  const started = { userId, topic: address.topic, statusSince: now, messageCount: 0 };
  return onlyRow(
    await tx
      .insert(threads)
      .values({ ...started, status: 'open' })
      .returning(),
  );
}

function movedTo(status: ThreadStatus, thread: ThreadRow, now: Date) {
  return { status, statusSince: thread.status === status ? thread.statusSince : now };
}

interface Sent {
  message: Message;
  /** It was stored before, and nobody is told of it again. */
  isRepeat: boolean;
}

export function sendMessage(platform: Platform, caller: Caller, sent: NewMessage): Promise<Sent> {
  const { clientId, text, imageUrl } = sent;
  const senderId = caller.userId;
  const fromExpert = speaksAsExpert(caller, sent);
  return platform.transaction(async tx => {
    await lockSender(tx, senderId);
    const isSame = and(eq(messages.senderId, senderId), eq(messages.clientId, clientId));
    const first = await findMessage(tx, isSame);
    if (first) return { message: first, isRepeat: true };

    const now = platform.clock.now();
    await spend(tx, now, allowancesOf(caller));
    const thread = await lockOrStartThread(tx, caller, sent, now);
    const { id: threadId, userId, topic } = thread;
    if (imageUrl) {
      await requireOwnPhotos(tx, senderId, 'imageUrl', [imageUrl]);
      if (fromExpert) await givePhotoTo(tx, userId, imageUrl);
    }

    const number = thread.messageCount + 1;
    const row = { threadId, number, senderId, clientId, fromExpert, text, imageUrl };
    const stored = await tx
      .insert(messages)
      .values({ ...row, createdAt: now })
      .returning();
    const message = toMessage(onlyRow(stored));
    await tx
      .update(threads)
      .set({ ...movedTo(fromExpert ? 'answered' : 'open', thread, now), messageCount: number })
      .where(eq(threads.id, threadId));

    await platform.events.publish(tx, threadChanged, { threadId, userId, messageId: message.id });
    if (fromExpert) {
      await notify(platform, tx, [{ userId, content: { topic: 'chat', threadId, about: topic } }]);
    }
    return { message, isRepeat: false };
  });
}

/** Refuses if a message came after `lastSeen`, so that closing never buries a question. */
export function closeThread(
  platform: Platform,
  threadId: string,
  lastSeen: number,
): Promise<StaffThread> {
  return platform.transaction(async tx => {
    const [row] = await tx.select().from(threads).where(eq(threads.id, threadId)).for('update');
    const thread = found(row, 'thread');
    if (thread.messageCount > lastSeen) {
      throw new Refusal('thread_has_news', 'Read the new message before closing the thread');
    }
    const closed = movedTo('closed', thread, platform.clock.now());
    await tx.update(threads).set(closed).where(eq(threads.id, threadId));
    await platform.events.publish(tx, threadChanged, { threadId, userId: thread.userId });
    return found(await findThread(tx, threadId), 'thread');
  });
}

/** What an erased expert wrote stays in their clients' threads, with no name behind it. */
export function eraseThreadsWithAccounts({ events }: Platform): void {
  events.during(accountErased, async (tx, { userId }) => {
    await lockSender(tx, userId);
    await tx.delete(threads).where(eq(threads.userId, userId));
  });
}
