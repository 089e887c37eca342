import { thread as threadRecord } from '@car-marketplace/contract/chat/records';
import type { ServerEvent, ServerEventType } from '@car-marketplace/contract/socket';
import { eq } from 'drizzle-orm';

import type { Platform } from '../platform/platform';
import { type Connection, toFrame } from '../realtime/connection';
import { type Hub, STAFF_CHANNEL, userChannel } from '../realtime/hub';
import { threadChanged, typingStarted } from './events';
import { findMessage, findThread, isThreadAt, speaksAsExpert } from './reading';
import { messages, threads } from './tables';
import { sendMessage } from './writing';

/** Typing crosses the nodes through the database, so one socket's is passed on this often at most. */
const TYPING_EVERY_MS = 1000;

/** The chat's side of the socket. A thread's events go to its client and to all staff. */
export function chatOverSocket(platform: Platform, hub: Hub): void {
  const { db, clock, events } = platform;
  const lastTyped = new WeakMap<Connection, number>();

  const audienceOf = (userId: string) =>
    new Set([userChannel(userId), STAFF_CHANNEL].flatMap(channel => hub.connectionsIn(channel)));

  function tell<T extends ServerEventType>(userId: string, type: T, event: ServerEvent<T>): void {
    const frame = toFrame(type, event);
    for (const connection of audienceOf(userId)) connection.sendFrame(frame);
  }

  hub.handle('message.send', async (sent, connection) => {
    const { message, isRepeat } = await sendMessage(platform, connection.caller, sent);
    if (isRepeat) connection.send('message.new', { message });
  });

  hub.handle('typing', async (address, connection) => {
    const now = clock.now().getTime();
    if (now - (lastTyped.get(connection) ?? 0) < TYPING_EVERY_MS) return;
    lastTyped.set(connection, now);

    const [thread] = await db.select().from(threads).where(isThreadAt(connection.caller, address));
    if (!thread) return;
    const fromExpert = speaksAsExpert(connection.caller, address);
    const typing = { threadId: thread.id, userId: thread.userId, fromExpert };
    await platform.transaction(tx => events.publish(tx, typingStarted, typing));
  });

  events.after(typingStarted, ({ userId, ...typing }) => tell(userId, 'typing', typing));

  events.after(threadChanged, async ({ threadId, userId, messageId }) => {
    if (audienceOf(userId).size === 0) return;
    const thread = await findThread(db, threadId);
    if (!thread) return;
    // Parsing drops the client's contacts.
    tell(userId, 'thread.status', { thread: threadRecord.parse(thread) });
    const message = messageId && (await findMessage(db, eq(messages.id, messageId)));
    if (message) tell(userId, 'message.new', { message });
  });
}
