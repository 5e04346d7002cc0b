import { VEHICLES } from '@hantar/core';
import { pgTable, text } from 'drizzle-orm/pg-core';

/** As the fleet's own system describes them. Their positions never reach the database. */
export const drivers = pgTable('drivers', {
  id: text().primaryKey(),
  name: text().notNull(),
  plate: text().notNull(),
  vehicle: text({ enum: VEHICLES }).notNull(),
});
