import { api, supportOrdersApi } from '@hantar/core';
import type { Subject, Timer } from '../../platform/services.ts';
import { getQuote } from '../quotes/quotes.ts';
import { book } from './booking.ts';
import { editFile, editOrder, type Decision } from './edit.ts';
import { hasOrder, readFile, type OrderFile } from './file.ts';
import {
  cancelOrder,
  deleteIfUnpaid,
  failIfNoDriver,
  reportSearch,
  requestChange,
  reviewChange,
  withdrawChange,
} from './life.ts';
import { listOrders } from './list.ts';
import { legsOf, presentOrder } from './present.ts';
import { eraseSender } from './store.ts';
import { TIMER_KINDS } from './waits.ts';

function orderTimer(kind: string, step: Decision<OrderFile, void>): Timer {
  return {
    kind,
    run: (services, id) =>
      editFile(services, { id }, (work, file) =>
        hasOrder(file) && !file.order.isPaused ? step(work, file) : undefined,
      ),
  };
}

export const ordersSubject: Subject = {
  mount(router, services) {
    const { db } = services;

    router.handle(api.orders.create, async ({ userId, body: { quoteId, billing } }) =>
      presentOrder(await book(services, { userId, quoteId, billing })),
    );

    router.handle(api.orders.list, ({ userId, query }) => listOrders(services, userId, query));

    router.handle(api.orders.get, async ({ userId, params: { id } }) =>
      presentOrder(await readFile(db, { id, userId })),
    );

    router.handle(supportOrdersApi.get, async ({ params }) =>
      presentOrder(await readFile(db, params)),
    );

    router.handle(api.orders.route, async ({ userId, params: { id } }) => {
      const { stops } = await readFile(db, { id, userId });
      return { legs: legsOf(stops) };
    });

    router.handle(api.orders.change, async ({ userId, params: { id }, body: { quoteId } }) => {
      const edited = await editOrder(services, { id, userId }, async (work, file) => {
        if (file.changes.some((change) => change.id === quoteId)) return;
        requestChange(work, file, await getQuote(work.db, userId, quoteId));
      });
      return presentOrder(edited.file);
    });

    router.handle(api.orders.withdrawChange, async ({ userId, params: { id }, body }) => {
      const edited = await editOrder(services, { id, userId }, (work, file) =>
        withdrawChange(work, file, body.quoteId),
      );
      return presentOrder(edited.file);
    });

    router.handle(api.orders.cancel, async ({ userId, params: { id } }) => {
      const { file } = await editOrder(services, { id, userId }, cancelOrder);
      return presentOrder(file);
    });
  },

  timers: [
    orderTimer(TIMER_KINDS.deadline, deleteIfUnpaid),
    orderTimer(TIMER_KINDS.searchStart, reportSearch),
    orderTimer(TIMER_KINDS.searchEnd, failIfNoDriver),
    orderTimer(TIMER_KINDS.changeDeadline, reviewChange),
  ],

  reactions: { 'account.deleting': ({ db }, { user }) => eraseSender(db, user.id) },
};
