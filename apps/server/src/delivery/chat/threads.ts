import { chatPath, Refusal, type Message, type Page, type PageQuery } from '@hantar/core';
import { and, count, eq, inArray, lte, not, type SQL } from 'drizzle-orm';
import { getUser } from '../../customers/accounts/users.ts';
import { withdrawNews } from '../../customers/notifications/notify.ts';
import type { Db } from '../../platform/database/database.ts';
import { newestFirst } from '../../platform/database/paging.ts';
import type { Work } from '../../platform/work.ts';
import { drivers } from '../../ordering/orders/tables.ts';
import { messages, type MessageRow } from './tables.ts';

export type Thread = Pick<MessageRow, 'userId' | 'threadId'>;
type Partner = 'driver' | 'support';

export function inThread({ userId, threadId }: Thread): SQL | undefined {
  return and(eq(messages.userId, userId), eq(messages.threadId, threadId));
}

function unreadBy(role: MessageRow['recipientRole']): SQL | undefined {
  return and(eq(messages.recipientRole, role), not(messages.read));
}

/** An order can have had several drivers, so each message names its own. */
export async function presenterOf(
  db: Db,
  rows: MessageRow[],
): Promise<(row: MessageRow) => Message> {
  const ids = rows.flatMap(({ driverId }) => driverId ?? []);
  const named =
    ids.length > 0 ? await db.select().from(drivers).where(inArray(drivers.id, ids)) : [];
  return ({ position, userId, recipientRole, ...row }) => ({
    ...row,
    sentAt: row.sentAt.toISOString(),
    driverName: named.find(({ id }) => id === row.driverId)?.name ?? null,
  });
}

export async function listMessages(
  db: Db,
  thread: Thread,
  page: PageQuery,
): Promise<Page<Message>> {
  const { items, nextCursor } = await newestFirst(db, messages, inThread(thread), page);
  return { items: items.map(await presenterOf(db, items)), nextCursor };
}

export function countUnread(
  db: Db,
  userId: string,
): Promise<{ threadId: string; count: number }[]> {
  return db
    .select({ threadId: messages.threadId, count: count() })
    .from(messages)
    .where(and(eq(messages.userId, userId), unreadBy('customer')))
    .groupBy(messages.threadId);
}

/** Stops at the message that the customer saw, so that one still on its way stays unread. */
export async function readUpTo(work: Work, thread: Thread, messageId: string): Promise<void> {
  const { db } = work;
  await getUser(db, thread.userId, 'lock');
  const [seen] = await db
    .select()
    .from(messages)
    .where(and(eq(messages.id, messageId), inThread(thread)));
  if (!seen) throw new Refusal('not_found', 'There is no such message.');

  const unread = and(inThread(thread), unreadBy('customer'));
  await db
    .update(messages)
    .set({ read: true })
    .where(and(unread, lte(messages.position, seen.position)));
  work.markStale(thread.userId, 'chat');
  if ((await db.$count(messages, unread)) === 0) {
    await withdrawNews(work, thread.userId, chatPath(thread.threadId));
  }
}

/**
 * A partner's inbox is a set that it empties, and not a feed behind a cursor, which would skip a
 * message whose transaction commits after a later one's.
 */
export function listInbox(db: Db, partner: Partner, page: PageQuery): Promise<Page<MessageRow>> {
  return newestFirst(db, messages, unreadBy(partner), page);
}

export async function clearFromInbox(work: Work, partner: Partner, ids: string[]): Promise<void> {
  const cleared = await work.db
    .update(messages)
    .set({ read: true })
    .where(and(inArray(messages.id, ids), unreadBy(partner)))
    .returning({ userId: messages.userId });
  for (const userId of new Set(cleared.map((row) => row.userId))) work.markStale(userId, 'chat');
}
