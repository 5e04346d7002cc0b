import { PRIZE_TYPES, type Celebration, type PointsEntry, type Shipment } from '@hantar/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../../customers/accounts/tables.ts';
import { instant, position, primaryId } from '../../platform/database/columns.ts';
import type { Cause } from './causes.ts';

const listedByCustomer = {
  id: primaryId(),
  position: position(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
};

/** The ledger. Rows are only ever added. */
export const pointsEntries = pgTable(
  'points_entries',
  {
    ...listedByCustomer,
    delta: integer().notNull(),
    reason: text().$type<PointsEntry['reason']>().notNull(),
    refId: text().notNull(),
    /** What tells this entry from every other of the customer's, so that no cause pays twice. */
    causeKey: text().notNull(),
    cause: jsonb().$type<Cause>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('points_entries_cause_unique').on(table.userId, table.causeKey),
    index().on(table.userId, table.position),
    index('points_entries_birthday_index')
      .on(table.userId)
      .where(sql`${table.reason} = 'birthday'`),
  ],
);
export type PointsEntryRow = typeof pointsEntries.$inferSelect;

export const scratchCards = pgTable(
  'scratch_cards',
  {
    ...listedByCustomer,
    orderId: uuid().notNull().unique('scratch_cards_order_id_unique'),
    rewardType: text({ enum: PRIZE_TYPES }).notNull(),
    rewardValue: integer().notNull(),
    revealedAt: instant(),
    /** Its order was refunded in full. A prize that was revealed before then is kept. */
    isVoid: boolean().notNull().default(false),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index('scratch_cards_unscratched_index')
      .on(table.userId, table.position)
      .where(sql`${table.revealedAt} is null`),
  ],
);
export type ScratchCardRow = typeof scratchCards.$inferSelect;

/** An item with no row here still has the catalogue's opening stock. */
export const stockLevels = pgTable('stock_levels', {
  rewardId: text().primaryKey(),
  remaining: integer().notNull(),
});

export const shipments = pgTable(
  'shipments',
  {
    ...listedByCustomer,
    rewardId: text().notNull(),
    title: text().notNull(),
    costPoints: integer().notNull(),
    status: text().$type<Shipment['status']>().notNull().default('pending'),
    address: jsonb().$type<NonNullable<Shipment['address']>>(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.position),
    index('shipments_pending_index')
      .on(table.position)
      .where(sql`${table.status} = 'pending'`),
  ],
);
export type ShipmentRow = typeof shipments.$inferSelect;

export const celebrations = pgTable(
  'celebrations',
  {
    ...listedByCustomer,
    kind: text().$type<Celebration['kind']>().notNull(),
    points: integer().notNull(),
    /** The other side of a referral. */
    friendId: uuid(),
    dueOn: date().notNull(),
    /** The key of the device that shows it. */
    claim: uuid(),
  },
  (table) => [index().on(table.userId, table.position)],
);
