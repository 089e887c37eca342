import { index, pgTable, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables';
import { bytesColumn, idColumn, instantColumn } from '../platform/database/columns';

export const photos = pgTable(
  'photos',
  {
    id: idColumn(),
    /** Who may see it besides staff. Null for a public photo. */
    ownerId: uuid().references(() => users.id),
    full: bytesColumn().notNull(),
    thumb: bytesColumn().notNull(),
    createdAt: instantColumn().notNull(),
  },
  table => [index().on(table.ownerId)],
);
