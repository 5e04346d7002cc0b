import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { instant, position, primaryId } from '../../platform/database/columns.ts';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    position: position(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    orderId: uuid(),
    link: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    series: text(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.position),
    index().on(table.createdAt),
    index('notifications_unread_index')
      .on(table.userId)
      .where(sql`not ${table.read}`),
    index('notifications_series_index')
      .on(table.series)
      .where(sql`${table.series} is not null`),
  ],
);
export type NotificationRow = typeof notifications.$inferSelect;
