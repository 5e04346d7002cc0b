import { date, pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../customers/accounts/tables.ts';

/** A row for each customer with a birthday. Their `birthday_bonus` timer is set for the same day. */
export const nextBonuses = pgTable('next_birthday_bonuses', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  dueOn: date().notNull(),
});
