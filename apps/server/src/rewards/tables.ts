import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { instant, position, primaryId } from '../platform/database/columns.ts';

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
  },
  (table) => [index().on(table.userId, table.position)],
);
export type VoucherRow = typeof vouchers.$inferSelect;
