import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { instant } from '../../platform/database/columns.ts';

/** Keyed hashes of an account's mailbox and phone. Two accounts that share one are one person's. */
export const identityHashes = pgTable(
  'identity_hashes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    hash: text().notNull(),
    /** Set once the account gives the mailbox or phone up, by changing it or by being deleted. */
    keptUntil: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.hash] }),
    index()
      .on(table.hash)
      .where(sql`${table.keptUntil} is not null`),
    index()
      .on(table.keptUntil)
      .where(sql`${table.keptUntil} is not null`),
  ],
);
