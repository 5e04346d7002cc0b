import { SENDER_ROLES } from '@hantar/core';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../customers/accounts/tables.ts';
import { instant, position, primaryId } from '../../platform/database/columns.ts';

/** A thread has no row: it is one customer's messages with one `threadId`. */
export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    position: position(),
    /** The thread's customer, whoever wrote. */
    userId: uuid()
      .notNull()
      .references(() => users.id),
    threadId: text().notNull(),
    clientId: uuid().notNull(),
    senderRole: text({ enum: SENDER_ROLES }).notNull(),
    recipientRole: text({ enum: SENDER_ROLES }).notNull(),
    orderId: uuid(),
    driverId: text(),
    body: text().notNull(),
    read: boolean().notNull().default(false),
    sentAt: instant().notNull(),
  },
  (table) => [
    unique('messages_once_unique').on(
      table.userId,
      table.threadId,
      table.senderRole,
      table.clientId,
    ),
    index().on(table.userId, table.threadId, table.position),
    index().on(table.userId, table.sentAt),
    index().on(table.sentAt),
    index('messages_unread_index')
      .on(table.userId, table.threadId)
      .where(sql`not ${table.read}`),
    index('messages_inbox_index')
      .on(table.recipientRole, table.position)
      .where(sql`not ${table.read}`),
  ],
);
export type MessageRow = typeof messages.$inferSelect;
