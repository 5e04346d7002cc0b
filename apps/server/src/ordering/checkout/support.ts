import { formatMoney, hasEnded, Refusal, supportPaymentsApi } from '@hantar/core';
import { presentRefund } from '../../money/payments/present.ts';
import { sumOf } from '../../money/payments/store.ts';
import type { RefundRow } from '../../money/payments/tables.ts';
import type { Router } from '../../platform/http/router.ts';
import type { Services } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { keptPaymentsOf, sharesOf } from '../orders/bills.ts';
import { editOrder } from '../orders/edit.ts';
import type { OrderFile } from '../orders/file.ts';
import { refundOrder, scheduleRefund } from '../orders/money.ts';
import { editRefund, setRefundStatus } from './refunds.ts';

function refundOnRequest(
  work: Work,
  file: OrderFile,
  { key, amountCents }: { key: string; amountCents?: number },
): RefundRow[] {
  const refuse = (message: string): Refusal => new Refusal('not_refundable', message);
  const { status, price } = file.order;
  if (!hasEnded(status)) throw refuse('Only an order that has ended can be refunded.');

  const repeated = file.refunds.filter(({ requestKey }) => requestKey === key);
  if (repeated.length > 0) {
    if (amountCents === undefined || amountCents === sumOf(repeated)) return repeated;
    throw new Refusal('invalid', 'That key was used for another amount.', 'key');
  }

  const isVoucherOnly = price.totalCents === 0 && amountCents === undefined;
  if (!isVoucherOnly) {
    const leftCents = sumOf(sharesOf(file));
    if (keptPaymentsOf(file).length === 0) throw refuse('No money was paid for this order.');
    if (leftCents === 0) throw refuse('This order has already been refunded in full.');
    if ((amountCents ?? 0) > leftCents)
      throw refuse(`Only ${formatMoney(leftCents)} is left to refund.`);
  }
  return refundOrder(work, file, { reason: 'support', requestKey: key }, amountCents);
}

export function mountSupportCalls(router: Router, services: Services): void {
  router.handle(supportPaymentsApi.refund, async ({ params, body }) => {
    const { result } = await editOrder(services, params, (work, file) =>
      refundOnRequest(work, file, body),
    );
    const refunds = result.map(presentRefund);
    return { refund: refunds[0] ?? null, refunds };
  });

  router.handle(supportPaymentsApi.resolveRefund, async ({ params: { id }, body: { action } }) => {
    const refund = await editRefund(services, id, (work, locked) => {
      if (locked.refund.status !== 'failed') return undefined;
      if (action === 'retry') scheduleRefund(work, locked);
      setRefundStatus(work, locked, action === 'retry' ? 'pending' : 'done');
      return locked.refund;
    });
    if (!refund) throw new Refusal('not_found', 'No such refund is waiting for support.');
    return presentRefund(refund);
  });
}
