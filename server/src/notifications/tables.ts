import { PUSH_TOPICS, type PushContent } from '@car-marketplace/contract/notifications/records';
import { index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables';
import { idColumn, instantColumn } from '../platform/database/columns';

/** The inbox. A push leaves it once the app has shown it. */
export const pushes = pgTable(
  'pushes',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    content: jsonb().$type<PushContent>().notNull(),
    createdAt: instantColumn().notNull(),
  },
  table => [index().on(table.userId, table.createdAt)],
);

export const mutedTopics = pgTable(
  'muted_topics',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    topic: text({ enum: PUSH_TOPICS }).notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.topic] })],
);
