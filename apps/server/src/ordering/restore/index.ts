import { supportOrdersApi, type ListedPayout } from '@hantar/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { gatewaysOf } from '../../money/gateways/index.ts';
import { hasMoney, isLiveIntent } from '../../money/payments/store.ts';
import { newestFirst } from '../../platform/database/paging.ts';
import type { Services, Subject, Timer } from '../../platform/services.ts';
import { listPayouts } from '../checkout/payouts.ts';
import { statementTimer } from '../checkout/reconcile.ts';
import { settleOwnIntent } from '../checkout/settle.ts';
import { keptPaymentsOf } from '../orders/bills.ts';
import { editOrder } from '../orders/edit.ts';
import { readFile, type OrderFile } from '../orders/file.ts';
import { presentOrder, presentOrders } from '../orders/present.ts';
import { findOrder } from '../orders/store.ts';
import { orders } from '../orders/tables.ts';
import { settleByBooks, settlePaused } from './steps.ts';

/** An app keeps the copy with the higher version, and may hold one from after the backup. */
const LOST_VERSIONS = 10_000;

const IS_OPEN = isNull(orders.endedAt);

/** Records the money that came after the backup, whose webhooks will not come again. */
async function findLostPayments(services: Services, { payments }: OrderFile): Promise<void> {
  for (const { chargeId } of payments.filter(isLiveIntent)) {
    await settleOwnIntent(services, await gatewaysOf(services).processor.getIntent(chargeId));
  }
  if (payments.some((payment) => payment.qrReference && !hasMoney(payment))) {
    await statementTimer.run(services, '');
  }
}

const checkTimer: Timer = {
  kind: 'restore.check',
  async run(services, id) {
    const { db } = services;
    if (!(await findOrder(db, { id }))?.isPaused) return;
    await findLostPayments(services, await readFile(db, { id }));

    const payouts = new Map<string, ListedPayout[]>();
    for (const payment of keptPaymentsOf(await readFile(db, { id }))) {
      payouts.set(payment.id, await listPayouts(services, payment));
    }
    const { file } = await editOrder(services, { id }, (work, locked) =>
      settleByBooks(work, locked, payouts),
    );
    if (file.order.isPaused) services.log.warn({ orderId: id }, 'A paused order waits for support');
  },
};

/** An order that is open in a backup may since have been paid, delivered or refunded. */
export const restoreSubject: Subject = {
  mount(router, services) {
    const { db } = services;

    router.handle(supportOrdersApi.paused, async ({ query }) => {
      const page = await newestFirst(db, orders, and(IS_OPEN, eq(orders.isPaused, true)), query);
      return { ...page, items: await presentOrders(db, page.items) };
    });

    router.handle(supportOrdersApi.settlePaused, async ({ params, body }) => {
      const { file } = await editOrder(services, params, (work, locked) =>
        settlePaused(work, locked, body.outcome),
      );
      return presentOrder(file);
    });
  },

  timers: [checkTimer],

  reactions: {
    async 'database.restored'(work) {
      const paused = await work.db
        .update(orders)
        .set({ isPaused: true, version: sql`${orders.version} + ${LOST_VERSIONS}` })
        .where(IS_OPEN)
        .returning({ id: orders.id });
      for (const { id } of paused) work.schedule(checkTimer, id);
    },
  },
};
