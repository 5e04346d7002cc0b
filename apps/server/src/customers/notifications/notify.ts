import type { News, Notification } from '@hantar/core';
import { and, eq, not } from 'drizzle-orm';
import { inserter } from '../../platform/database/prepared.ts';
import type { Work } from '../../platform/work.ts';
import { notifications, type NotificationRow } from './tables.ts';

export type { News };

const insertNotification = inserter(notifications);

export function presentNotification({ position, series, ...row }: NotificationRow): Notification {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

/** Stores a notification with the change that it reports, and shows it after the commit. */
export async function notify(work: Work, userId: string, news: News): Promise<Notification> {
  if (news.series) {
    await work.db
      .delete(notifications)
      .where(and(eq(notifications.userId, userId), eq(notifications.series, news.series)));
  }
  const row = await insertNotification(work.db, { ...news, userId, createdAt: work.now });
  const notification = presentNotification(row);
  work.tell(userId, { type: 'notification', notification });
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
