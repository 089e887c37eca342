import { CHAT_TOPICS, THREAD_STATUSES } from '@car-marketplace/contract/chat/records';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables';
import { idColumn, instantColumn } from '../platform/database/columns';

export const threads = pgTable(
  'chat_threads',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    topic: text({ enum: CHAT_TOPICS }).notNull(),
    status: text({ enum: THREAD_STATUSES }).notNull(),
    /** A client who writes again while waiting keeps their place in the queue. */
    statusSince: instantColumn().notNull(),
    messageCount: integer().notNull(),
  },
  table => [
    uniqueIndex().on(table.userId, table.topic),
    index().on(table.status, table.statusSince, table.id),
  ],
);

export const messages = pgTable(
  'chat_messages',
  {
    id: idColumn(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    number: integer().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    fromExpert: boolean().notNull(),
    text: text().notNull(),
    imageUrl: text(),
    createdAt: instantColumn().notNull(),
  },
  table => [
    uniqueIndex().on(table.threadId, table.number),
    uniqueIndex().on(table.senderId, table.clientId),
  ],
);
