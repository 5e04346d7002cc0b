import { randomUUID } from 'node:crypto';
import type { News, Notification } from '@hantar/core';
import { and, eq, not } from 'drizzle-orm';
import type { Work } from '../../platform/work.ts';
import { notifications, type NotificationRow } from './tables.ts';

export type { News };

export function presentNotification({ position, series, ...row }: NotificationRow): Notification {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

/** Has a notification stored with the transaction's waiting writes, and shown after the commit. */
export function queueNews(work: Work, userId: string, news: News): Notification {
  const { title, body, link, orderId = null, series = null } = news;
  const row = { id: randomUUID(), userId, orderId, link, title, body, read: false };
  if (series) work.writes.delete(notifications, { userId, series });
  work.writes.insert(notifications, { series, createdAt: work.now, ...row });
  const notification = { createdAt: work.now.toISOString(), ...row };
  work.tell(userId, { type: 'notification', notification });
  return notification;
}

/** Stores a notification at once, so that the rest of the transaction can read it. */
export function notify(work: Work, userId: string, news: News): Notification {
  const notification = queueNews(work, userId, news);
  work.writes.send();
  return notification;
}

/** Removes the unread notifications that lead to `link`, once they have nothing left to say. */
export async function withdrawNews(work: Work, userId: string, link: string): Promise<void> {
  const withdrawn = await work.db
    .delete(notifications)
    .where(
      and(eq(notifications.userId, userId), not(notifications.read), eq(notifications.link, link)),
    )
    .returning({ id: notifications.id });
  if (withdrawn.length > 0) work.markStale(userId, 'notifications');
}
