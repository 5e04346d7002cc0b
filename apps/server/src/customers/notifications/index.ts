import { api, DONE, Refusal } from '@hantar/core';
import { and, eq, not, type SQL } from 'drizzle-orm';
import { newestFirst } from '../../platform/database/paging.ts';
import type { Subject } from '../../platform/services.ts';
import { presentNotification } from './notify.ts';
import { notifications } from './tables.ts';

function ownedBy(userId: string, where?: SQL): SQL | undefined {
  return and(eq(notifications.userId, userId), where);
}

export const notificationsSubject: Subject = {
  mount(router, { db, transact }) {
    const isUnread = not(notifications.read);

    function countUnread(userId: string): Promise<number> {
      return db.$count(notifications, ownedBy(userId, isUnread));
    }

    /** Resolves to whether any notification matched. */
    function markRead(userId: string, where: SQL): Promise<boolean> {
      return transact(async (work) => {
        const marked = await work.db
          .update(notifications)
          .set({ read: true })
          .where(ownedBy(userId, where))
          .returning({ id: notifications.id });
        if (marked.length > 0) work.markStale(userId, 'notifications');
        return marked.length > 0;
      });
    }

    router.handle(api.notifications.list, async ({ userId, query }) => {
      const { items, nextCursor } = await newestFirst(db, notifications, ownedBy(userId), query);
      return { items: items.map(presentNotification), nextCursor };
    });

    router.handle(api.notifications.unread, async ({ userId }) => ({
      count: await countUnread(userId),
    }));

    router.handle(api.notifications.markRead, async ({ userId, params }) => {
      if (await markRead(userId, eq(notifications.id, params.id))) return DONE;
      throw new Refusal('not_found', 'There is no such notification.');
    });

    router.handle(api.notifications.markAllRead, async ({ userId }) => {
      // Counting retires the index entries of those read earlier. The update alone would visit them all.
      if ((await countUnread(userId)) > 0) await markRead(userId, isUnread);
      return DONE;
    });
  },

  reactions: {
    async 'account.deleting'({ db }, { user }) {
      await db.delete(notifications).where(ownedBy(user.id));
    },
  },
};
