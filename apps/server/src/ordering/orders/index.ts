import { api, type Order } from '@hantar/core';
import type { Services, Subject } from '../../platform/services.ts';
import { cancelOrder, placeOrder } from './lifecycle.ts';
import { listOrders } from './list.ts';
import { presentOrder } from './present.ts';
import { eraseStops, findOrder, getLegs, getOrder, type OrderKey } from './store.ts';

function pushChanges({ db, bus, sockets, log }: Services): void {
  async function push(userId: string, id: string): Promise<void> {
    const row = await findOrder(db, { id, userId });
    if (row) sockets.send(userId, { type: 'order:status', order: await presentOrder(db, row) });
  }

  // One push at a time for each order, so that a slow read never overtakes a newer one.
  const pushes = new Map<string, Promise<void>>();
  bus.subscribe('order', ({ userId, orderId }) => {
    if (!sockets.has(userId)) return;
    const latest = Promise.resolve(pushes.get(orderId))
      .then(() => push(userId, orderId))
      .catch((err: unknown) => {
        log.error({ err }, 'Could not push an order');
        sockets.send(userId, { type: 'stale', topics: ['orders'] });
      })
      .finally(() => {
        if (pushes.get(orderId) === latest) pushes.delete(orderId);
      });
    pushes.set(orderId, latest);
  });
}

export const ordersSubject: Subject = {
  mount(router, services) {
    const { db, transact } = services;
    const load = async (key: OrderKey): Promise<Order> => presentOrder(db, await getOrder(db, key));

    router.handle(api.orders.create, async ({ userId, body }) =>
      presentOrder(db, await transact((work) => placeOrder(work, userId, body.quoteId))),
    );

    router.handle(api.orders.list, ({ userId, query }) => listOrders(services, userId, query));

    router.handle(api.orders.get, ({ userId, params: { id } }) => load({ id, userId }));

    router.handle(api.orders.route, async ({ userId, params: { id } }) => {
      await getOrder(db, { id, userId });
      return { legs: await getLegs(db, id) };
    });

    router.handle(api.orders.cancel, async ({ userId, params: { id } }) => {
      await transact((work) => cancelOrder(work, { id, userId }));
      return load({ id, userId });
    });

    pushChanges(services);
  },
  reactions: { 'account.deleting': ({ db }, { user }) => eraseStops(db, user.id) },
};
