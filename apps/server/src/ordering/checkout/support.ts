import { formatMoney, hasEnded, Refusal, supportPaymentsApi } from '@hantar/core';
import { eq, inArray } from 'drizzle-orm';
import { getOrder } from '../orders/store.ts';
import { newestFirst } from '../../platform/database/paging.ts';
import type { Router } from '../../platform/http/router.ts';
import type { Services } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { presentPayment, presentRefund } from '../../money/payments/present.ts';
import { lockRefund, refundsOf, refundTimer, saveRefund, startRefund, sumOf } from './refunds.ts';
import { getPayment, paymentFor } from './store.ts';
import { payments, refunds, type RefundRow } from '../../money/payments/tables.ts';

async function refundOrder(
  work: Work,
  id: string,
  { key, amountCents }: { key: string; amountCents?: number },
): Promise<RefundRow | null> {
  const refuse = (message: string): Refusal => new Refusal('not_refundable', message);
  const order = await getOrder(work.db, { id }, 'lock');
  if (!hasEnded(order.status)) throw refuse('Only an order that has ended can be refunded.');
  if (order.price.totalCents === 0 && amountCents === undefined) {
    await work.raise('order.refunded', { order, refundedCents: 0 });
    return null;
  }
  const payment = await paymentFor(work.db, order);
  if (!payment) throw refuse('No money was paid for this order.');

  const earlier = await refundsOf(work.db, payment.id);
  const repeated = earlier.find(({ requestKey }) => requestKey === key);
  if (repeated && (amountCents ?? repeated.amountCents) === repeated.amountCents) return repeated;
  if (repeated) throw new Refusal('invalid', 'That key was used for another amount.', 'key');

  const leftCents = payment.amountCents - sumOf(earlier);
  if (leftCents === 0) throw refuse('This order has already been refunded in full.');
  if ((amountCents ?? 0) > leftCents)
    throw refuse(`Only ${formatMoney(leftCents)} is left to refund.`);
  const details = { amountCents: amountCents ?? leftCents, requestKey: key };
  return startRefund(work, { payment, order }, { ...details, reason: 'support' });
}

async function resolveRefund(work: Work, id: string, isRetry: boolean): Promise<RefundRow> {
  const locked = await lockRefund(work, id);
  if (locked?.refund.status !== 'failed') {
    throw new Refusal('not_found', 'No such refund is waiting for support.');
  }
  if (isRetry) await work.schedule(refundTimer, id);
  return saveRefund(work, locked, { status: isRetry ? 'pending' : 'done' });
}

export function mountSupportCalls(router: Router, { db, transact }: Services): void {
  router.handle(supportPaymentsApi.get, async ({ params }) => {
    const payment = await getPayment(db, params);
    const { chargeId, qrReference } = payment;
    return { ...presentPayment(payment), chargeId, qrReference };
  });

  router.handle(supportPaymentsApi.refund, async ({ params, body }) => {
    const refund = await transact((work) => refundOrder(work, params.id, body));
    return { refund: refund && presentRefund(refund) };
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

  router.handle(supportPaymentsApi.resolveRefund, async ({ params, body }) =>
    presentRefund(
      await transact((work) => resolveRefund(work, params.id, body.action === 'retry')),
    ),
  );
}
