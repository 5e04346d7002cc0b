import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { stops } from '../../ordering/orders/tables.ts';

export const recipientLinks = pgTable('recipient_links', {
  stopId: uuid()
    .primaryKey()
    .references(() => stops.id, { onDelete: 'cascade' }),
  /** Not hashed: the sender may ask for it again, and it opens less than this database holds. */
  token: text().notNull().unique(),
});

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

/** The links that a change took away, which go on saying so. */
export const withdrawnLinks = pgTable('withdrawn_links', {
  token: text().primaryKey(),
  orderId: uuid().notNull(),
});
