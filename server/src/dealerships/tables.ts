import { DEALERSHIP_SERVICES } from '@car-marketplace/contract/dealerships/records';
import { doublePrecision, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { idColumn } from '../platform/database/columns';

export const dealerships = pgTable('dealerships', {
  id: idColumn(),
  name: text().notNull().unique(),
  city: text().notNull(),
  address: text().notNull(),
  phone: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  timeZone: text().notNull(),
  opensHour: integer().notNull(),
  closesHour: integer().notNull(),
  services: text({ enum: DEALERSHIP_SERVICES }).array().notNull(),
});
