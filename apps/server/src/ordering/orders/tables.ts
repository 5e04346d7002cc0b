import { ORDER_STATUSES, type Leg, type Order, type Stop, type StopDetails } from '@hantar/core';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../customers/accounts/tables.ts';
import { drivers } from '../../delivery/dispatch/tables.ts';
import { payments } from '../../money/payments/tables.ts';
import { instant, position, primaryId } from '../../platform/database/columns.ts';
import { termsColumns } from '../quotes/tables.ts';

export const orders = pgTable(
  'orders',
  {
    id: primaryId(),
    position: position(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    quoteId: uuid().notNull().unique('orders_quote_id_unique'),
    reference: text().notNull(),
    ...termsColumns,
    version: integer().notNull().default(1),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    /** Every move so far, oldest first. */
    timeline: jsonb().$type<Order['timeline']>().notNull().default([]),
    paymentId: uuid().references(() => payments.id),
    driverId: text().references(() => drivers.id),
    pointsEarned: integer().notNull().default(0),
    createdAt: instant().notNull(),
    matchingStartsAt: instant(),
    endedAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.position),
    index('orders_unfinished_index')
      .on(table.userId, table.position)
      .where(sql`${table.endedAt} is null`),
    index('orders_searching_index')
      .on(table.matchingStartsAt)
      .where(sql`${table.status} = 'searching'`),
    index('orders_held_index')
      .on(table.position)
      .where(sql`${table.driverId} is not null and ${table.endedAt} is null`),
  ],
);
export type OrderRow = typeof orders.$inferSelect;

export const stops = pgTable(
  'stops',
  {
    id: primaryId(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    /** A copy, so that editing a saved address never changes an order. */
    details: jsonb().$type<StopDetails>().notNull(),
    /** The road from the stop before, or the assigned driver's road to the pickup. */
    leg: jsonb().$type<Leg>(),
    status: text().$type<Stop['status']>().notNull().default('pending'),
    finishedAt: instant(),
    failureReason: text(),
    proofPhotoUrl: text(),
  },
  (table) => [unique('stops_order_id_seq_unique').on(table.orderId, table.seq)],
);
export type StopRow = typeof stops.$inferSelect;
