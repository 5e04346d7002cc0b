import { boolean, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { primaryId } from '../../platform/database/columns.ts';

export const addresses = pgTable(
  'addresses',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    label: text().notNull(),
    line: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    postalCode: text(),
    unit: text(),
    contactName: text(),
    contactPhone: text(),
    isFavourite: boolean().notNull().default(false),
    /** Sent with each try at saving it, so that a retry that corrects it makes no second entry. */
    key: text(),
  },
  (table) => [index().on(table.userId)],
);
