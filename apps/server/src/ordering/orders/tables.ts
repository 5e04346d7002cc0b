import {
  ORDER_STATUSES,
  VEHICLES,
  type Billing,
  type Leg,
  type Order,
  type OrderChange,
  type Stop,
  type StopDetails,
  type WantedStop,
} from '@hantar/core';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../customers/accounts/tables.ts';
import { payments } from '../../money/payments/tables.ts';
import { instant, position, primaryId } from '../../platform/database/columns.ts';
import { termsColumns } from '../quotes/tables.ts';

/** As the fleet's own system describes them. Their positions never reach the database. */
export const drivers = pgTable('drivers', {
  id: text().primaryKey(),
  name: text().notNull(),
  plate: text().notNull(),
  vehicle: text({ enum: VEHICLES }).notNull(),
});
export type DriverRow = typeof drivers.$inferSelect;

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
    billing: jsonb().$type<Billing>().notNull().default({}),
    /** Rises whenever anything in the order's file changes. */
    version: integer().notNull().default(1),
    /** Rises with each of the customer's changes that is applied. */
    revision: integer().notNull().default(1),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    /** Every move so far, oldest first. */
    timeline: jsonb().$type<Order['timeline']>().notNull().default([]),
    paymentId: uuid().references(() => payments.id),
    driverId: text().references(() => drivers.id),
    /** Kept with the order, and only while it is held: a fleet may give a number for one job alone. */
    driverPhone: text(),
    pointsEarned: integer().notNull().default(0),
    createdAt: instant().notNull(),
    matchingStartsAt: instant(),
    endedAt: instant(),
    /** It was open in a backup that has been restored, and what became of it is not yet known. */
    isPaused: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.userId, table.position),
    index().on(table.reference),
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
export type OrderRow = Omit<typeof orders.$inferSelect, 'position'>;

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
    pin: text(),
    wrongPins: jsonb().$type<string[]>().notNull().default([]),
    receivedBy: text(),
    /** The revision that gave it this `seq` or place, if that came after its driver took the job. */
    movedIn: integer(),
  },
  (table) => [unique('stops_order_id_seq_unique').on(table.orderId, table.seq)],
);
export type StopRow = typeof stops.$inferSelect;

/** What the customer asked a paid order to become, with the price of that. */
export const orderChanges = pgTable(
  'order_changes',
  {
    /** The id of its quote. */
    id: uuid().primaryKey(),
    position: position(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    status: text().$type<OrderChange['status']>().notNull(),
    ...termsColumns,
    /** Kept only while the change waits to be paid. */
    route: jsonb().$type<{ stops: WantedStop[]; legs: Leg[] }>(),
    differenceCents: integer().notNull(),
    paymentId: uuid().references(() => payments.id),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.orderId)],
);
export type ChangeRow = Omit<typeof orderChanges.$inferSelect, 'position'>;
