import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../customers/accounts/tables.ts';
import { instant, position, primaryId } from '../../platform/database/columns.ts';

/** A notification to the referrer that names the referee. */
export interface Mention {
  notificationId: string;
  event: 'joined' | 'rewarded' | 'reversed';
}

/** The referee's lock guards the row. */
export const referrals = pgTable(
  'referrals',
  {
    id: primaryId(),
    position: position(),
    refereeId: uuid()
      .notNull()
      .unique('referrals_referee_id_unique')
      .references(() => users.id),
    referrerId: uuid()
      .notNull()
      .references(() => users.id),
    /** `void` can never pay: the referee left first, or turned out to break the terms. */
    status: text({ enum: ['waiting', 'rewarded', 'void'] }).notNull(),
    /** The order that earned the reward. */
    orderId: uuid(),
    mentions: jsonb().$type<Mention[]>().notNull().default([]),
    joinedAt: instant().notNull(),
    rewardedAt: instant(),
  },
  (table) => [index().on(table.referrerId, table.position)],
);
export type ReferralRow = typeof referrals.$inferSelect;
