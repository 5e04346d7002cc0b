import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './database/columns.ts';

/** Facts about the installation as a whole, such as the mode that created it. */
export const markers = pgTable('markers', {
  name: text().primaryKey(),
  value: text().notNull(),
});

export const timers = pgTable(
  'timers',
  {
    kind: text().notNull(),
    /** What the timer is about, usually an id. */
    key: text().notNull(),
    /** While a server runs the timer, the end of its lease. Null once the timer is dead. */
    dueAt: instant(),
    /** Set by the server that is running it, and cleared if the timer is set again meanwhile. */
    claim: uuid(),
    attempts: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.kind, table.key] }),
    index()
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
  ],
);
