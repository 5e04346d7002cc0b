import type { Payment, Refund } from '@hantar/core';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { instant, primaryId } from '../platform/database/columns.ts';

export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Not a foreign key: a payment outlives an order that was deleted unpaid. */
    orderId: uuid().notNull(),
    method: text().$type<Payment['method']>().notNull(),
    status: text().$type<Payment['status']>().notNull(),
    amountCents: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.orderId)],
);
export type PaymentRow = typeof payments.$inferSelect;

export const refunds = pgTable(
  'refunds',
  {
    id: primaryId(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    status: text().$type<Refund['status']>().notNull(),
    amountCents: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.paymentId)],
);
export type RefundRow = typeof refunds.$inferSelect;
