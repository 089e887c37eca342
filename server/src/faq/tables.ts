import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { idColumn } from '../platform/database/columns';

export const faqItems = pgTable('faq_items', {
  id: idColumn(),
  title: text().notNull(),
  body: text().notNull(),
  englishTitle: text(),
  englishBody: text(),
  order: integer().notNull(),
});
