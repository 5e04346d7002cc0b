import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../customers/accounts/tables.ts';
import { instant, position, primaryId } from '../../platform/database/columns.ts';

export const vouchers = pgTable(
  'vouchers',
  {
    id: primaryId(),
    position: position(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    rewardId: text(),
    valueCents: integer().notNull(),
    /** The order that holds it. */
    orderId: uuid(),
    expiresAt: instant().notNull(),
    /** It has had its days of grace for lapsing while an order held it. */
    wasExtended: boolean().notNull().default(false),
    /** It has had its turn for a reminder that it is about to expire. */
    wasReminded: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.userId, table.position),
    index('vouchers_unreminded_index')
      .on(table.expiresAt)
      .where(sql`${table.orderId} is null and not ${table.wasReminded}`),
  ],
);
export type VoucherRow = typeof vouchers.$inferSelect;
