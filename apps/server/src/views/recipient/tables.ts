import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { stops } from '../../ordering/orders/tables.ts';

/** Whom a stop's link was shared with. It goes by number, so a new contact counts as not yet told. */
export const linkShares = pgTable(
  'link_shares',
  {
    stopId: uuid()
      .notNull()
      .references(() => stops.id, { onDelete: 'cascade' }),
    contactPhone: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.stopId, table.contactPhone] })],
);

/** The links of stops that a change removed, which go on saying so. */
export const withdrawnLinks = pgTable('withdrawn_links', {
  token: text().primaryKey(),
  orderId: uuid().notNull(),
});
