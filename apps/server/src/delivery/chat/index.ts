import { api, DONE, driverChatApi, SUPPORT_THREAD, supportChatApi } from '@hantar/core';
import { eq } from 'drizzle-orm';
import { getOrder } from '../../ordering/orders/store.ts';
import type { Router } from '../../platform/http/router.ts';
import type { ChatHandler } from '../../platform/http/socket-route.ts';
import type { Services, Subject } from '../../platform/services.ts';
import { requireOpenThread, sendAsCustomer, sendAsDriver, sendAsSupport } from './send.ts';
import { messages } from './tables.ts';
import {
  clearFromInbox,
  countUnread,
  listInbox,
  listMessages,
  presenterOf,
  readUpTo,
} from './threads.ts';

/** Takes what customers send on the socket. */
export function chatHandler({ transact }: Services): ChatHandler {
  return ({ userId }, message) => transact((work) => sendAsCustomer(work, userId, message));
}

function mountForCustomers(router: Router, { db, transact }: Services): void {
  router.handle(api.chat.messages, async ({ userId, params: { id }, query }) => {
    const threadId = id === SUPPORT_THREAD ? id : (await getOrder(db, { id, userId })).id;
    return listMessages(db, { userId, threadId }, query);
  });
  router.handle(api.chat.unread, async ({ userId }) => ({
    items: await countUnread(db, userId),
    nextCursor: null,
  }));
  router.handle(api.chat.markRead, async ({ userId, params, body }) => {
    await transact((work) => readUpTo(work, { userId, threadId: params.id }, body.messageId));
    return DONE;
  });
}

function mountForDrivers(router: Router, { db, transact }: Services): void {
  router.handle(driverChatApi.inbox, async ({ query }) => {
    const { items, nextCursor } = await listInbox(db, 'driver', query);
    return { items: items.map(await presenterOf(db, items)), nextCursor };
  });
  router.handle(driverChatApi.markRead, async ({ body }) => {
    await transact((work) => clearFromInbox(work, 'driver', body.ids));
    return DONE;
  });
  router.handle(driverChatApi.messages, async ({ params, query }) => {
    const order = await getOrder(db, params);
    requireOpenThread(order);
    return listMessages(db, { userId: order.userId, threadId: order.id }, query);
  });
  router.handle(driverChatApi.send, ({ params, body }) =>
    transact((work) => sendAsDriver(work, params.id, body)),
  );
}

function mountForSupport(router: Router, { db, transact }: Services): void {
  router.handle(supportChatApi.inbox, async ({ query }) => {
    const { items, nextCursor } = await listInbox(db, 'support', query);
    const present = await presenterOf(db, items);
    return {
      items: items.map((row) => ({ ...present(row), customerId: row.userId })),
      nextCursor,
    };
  });
  router.handle(supportChatApi.markRead, async ({ body }) => {
    await transact((work) => clearFromInbox(work, 'support', body.ids));
    return DONE;
  });
  router.handle(supportChatApi.messages, ({ params, query }) =>
    listMessages(db, { userId: params.id, threadId: SUPPORT_THREAD }, query),
  );
  router.handle(supportChatApi.send, ({ params, body }) =>
    transact((work) => sendAsSupport(work, params.id, body)),
  );
  router.handle(supportChatApi.orderMessages, async ({ params, query }) => {
    const order = await getOrder(db, params);
    return listMessages(db, { userId: order.userId, threadId: order.id }, query);
  });
}

export const chatSubject: Subject = {
  mount(router, services) {
    mountForCustomers(router, services);
    mountForDrivers(router, services);
    mountForSupport(router, services);
  },

  reactions: {
    async 'account.deleting'({ db }, { user }) {
      await db.delete(messages).where(eq(messages.userId, user.id));
    },
  },
};
