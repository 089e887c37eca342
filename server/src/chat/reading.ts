import type {
  Message,
  StaffThread,
  ThreadAddress,
  ThreadStatus,
} from '@car-marketplace/contract/chat/records';
import { and, asc, desc, eq, gt, lt, type SQL, sql } from 'drizzle-orm';

import { users } from '../auth/tables';
import type { Queryable } from '../platform/database/types';
import type { Caller } from '../platform/http/caller';
import { found } from '../platform/refusal';
import { messages, threads } from './tables';

interface Paging {
  cursor?: string;
  limit: number;
}

export function toMessage(row: typeof messages.$inferSelect): Message {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export function speaksAsExpert({ role }: Caller, { threadId }: ThreadAddress): boolean {
  return role === 'staff' && threadId !== undefined;
}

/** Matches the thread at an address, if the caller may take part in it. */
export function isThreadAt(caller: Caller, address: ThreadAddress): SQL | undefined {
  return and(
    address.topic && eq(threads.topic, address.topic),
    address.threadId ? eq(threads.id, address.threadId) : undefined,
    speaksAsExpert(caller, address) ? undefined : eq(threads.userId, caller.userId),
  );
}

function selectThreads(db: Queryable, where: SQL | undefined) {
  return db
    .select({ thread: threads, last: messages, client: { phone: users.phone, name: users.name } })
    .from(threads)
    .innerJoin(users, eq(users.id, threads.userId))
    .innerJoin(
      messages,
      and(eq(messages.threadId, threads.id), eq(messages.number, threads.messageCount)),
    )
    .where(where);
}

type ThreadRow = Awaited<ReturnType<typeof selectThreads>>[number];

function toThread({ thread: { id, userId, topic, status }, last, client }: ThreadRow): StaffThread {
  return { id, userId, topic, status, lastMessage: toMessage(last), client };
}

export async function findThread(db: Queryable, id: string): Promise<StaffThread | undefined> {
  const [row] = await selectThreads(db, eq(threads.id, id));
  return row && toThread(row);
}

export async function listOwnThreads(db: Queryable, userId: string): Promise<StaffThread[]> {
  const own = selectThreads(db, eq(threads.userId, userId));
  return (await own.orderBy(desc(messages.createdAt))).map(toThread);
}

/** The cursor holds a place rather than a thread, because threads leave the queue all the time. */
export async function readQueue(db: Queryable, query: Paging & { status: ThreadStatus }) {
  const { status, cursor, limit } = query;
  const [direction, isBeyond] = status === 'open' ? [asc, gt] : [desc, lt];
  const [since, id] = cursor?.split('_') ?? [];
  const isUnread = since
    ? isBeyond(
        sql`(${threads.statusSince}, ${threads.id})`,
        sql`(to_timestamp(${since}::numeric / 1000)::timestamptz(3), ${id}::uuid)`,
      )
    : undefined;
  const rows = await selectThreads(db, and(eq(threads.status, status), isUnread))
    .orderBy(direction(threads.statusSince), direction(threads.id))
    .limit(limit + 1);
  const last = rows.length > limit ? rows[limit - 1]?.thread : undefined;
  return {
    items: rows.slice(0, limit).map(toThread),
    nextCursor: last ? `${last.statusSince.getTime()}_${last.id}` : null,
    total: await db.$count(threads, eq(threads.status, status)),
  };
}

export async function findMessage(db: Queryable, where: SQL | undefined) {
  const [row] = await db.select().from(messages).where(where);
  return row && toMessage(row);
}

/** The cursor is the number of the oldest message that the reader has. */
export async function readMessages(
  db: Queryable,
  caller: Caller,
  { threadId, cursor, limit }: Paging & { threadId: string },
) {
  const [thread] = await db.select().from(threads).where(isThreadAt(caller, { threadId }));
  const isOlder = cursor ? lt(messages.number, Number(cursor)) : undefined;
  const rows = await db
    .select()
    .from(messages)
    .where(and(eq(messages.threadId, found(thread, 'thread').id), isOlder))
    .orderBy(desc(messages.number))
    .limit(limit);
  const oldest = rows.at(-1)?.number ?? 1;
  return { items: rows.map(toMessage), nextCursor: oldest > 1 ? String(oldest) : null };
}
