import { api, supportPaymentsApi } from '@hantar/core';
import { eq, inArray, sql } from 'drizzle-orm';
import { newestFirst } from '../../platform/database/paging.ts';
import type { Subject } from '../../platform/services.ts';
import { forgetCardsTimer, mountCards } from './cards.ts';
import { presentPayment, presentRefund } from './present.ts';
import { getPayment } from './store.ts';
import { issuedReceipts, payments, refunds } from './tables.ts';

/** The records of money, and saved cards. What money does to an order is in `ordering`. */
export const paymentsSubject: Subject = {
  mount(router, services) {
    const { db } = services;

    router.handle(api.payments.get, async ({ userId, params: { id } }) => {
      const payment = await getPayment(db, { id, userId });
      const rows = await db
        .select()
        .from(refunds)
        .where(eq(refunds.paymentId, id))
        .orderBy(refunds.position);
      return {
        ...presentPayment(payment),
        orderReference: payment.orderReference,
        createdAt: payment.createdAt.toISOString(),
        refunds: rows.map(presentRefund),
      };
    });

    router.handle(supportPaymentsApi.get, async ({ params }) => {
      const payment = await getPayment(db, params);
      const { chargeId, qrReference } = payment;
      return { ...presentPayment(payment), chargeId, qrReference };
    });

    router.handle(supportPaymentsApi.failedRefunds, async ({ query }) => {
      const page = await newestFirst(db, refunds, eq(refunds.status, 'failed'), query);
      const ids = page.items.map(({ paymentId }) => paymentId);
      const payers = await db.select().from(payments).where(inArray(payments.id, ids));
      const items = page.items.flatMap((refund) =>
        payers
          .filter(({ id }) => id === refund.paymentId)
          .map(({ userId, orderId }) => ({ ...presentRefund(refund), userId, orderId })),
      );
      return { ...page, items };
    });

    mountCards(router, services);
  },

  timers: [forgetCardsTimer],

  reactions: {
    // Receipts come more slowly than milliseconds, so this is past every number that was lost,
    // even if the same backup has been restored before.
    async 'database.restored'({ db, now }) {
      await db.execute(
        sql`select setval('issued_receipts_position_seq', greatest(nextval('issued_receipts_position_seq'), ${now.getTime()}))`,
      );
    },

    async 'account.deleting'(work, { user: { id: userId } }) {
      const nobody = { customerName: '', billing: {}, paidWith: null, trip: null };
      work.writes.update(issuedReceipts, { userId }, nobody);
      work.writes.update(payments, { userId }, { card: null });
      work.schedule(forgetCardsTimer, userId);
    },
  },
};
