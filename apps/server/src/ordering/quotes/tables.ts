import {
  ORDER_TYPES,
  VEHICLES,
  type Leg,
  type Parcel,
  type Price,
  type WantedStop,
} from '@hantar/core';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../customers/accounts/tables.ts';
import { instant, primaryId } from '../../platform/database/columns.ts';

/** What a quote fixes. Its order copies these, since quotes are soon swept away. */
export const termsColumns = {
  type: text({ enum: ORDER_TYPES }).notNull(),
  vehicle: text({ enum: VEHICLES }).notNull(),
  scheduledAt: instant(),
  voucherId: uuid(),
  parcels: jsonb().$type<Parcel[]>().notNull().default([]),
  optimised: boolean().notNull(),
  durationSeconds: integer().notNull(),
  price: jsonb().$type<Price>().notNull(),
};

export const quotes = pgTable(
  'quotes',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    ...termsColumns,
    stops: jsonb().$type<WantedStop[]>().notNull(),
    legs: jsonb().$type<Leg[]>().notNull(),
    expiresAt: instant().notNull(),
    /** A change's quote names its order, and the revision that it was priced against. */
    orderId: uuid(),
    orderRevision: integer(),
    differenceCents: integer(),
    /** When that order's driver reaches the pickup, if it has one. */
    driverPickupAt: instant(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);
export type QuoteRow = typeof quotes.$inferSelect;
export type TermsRow = Pick<QuoteRow, keyof typeof termsColumns>;
