/** Steps that add to a file's payments and refunds. `checkout` then deals with the gateways. */
import { randomUUID } from 'node:crypto';
import { refundNews } from '@hantar/core';
import { queueNews } from '../../customers/notifications/notify.ts';
import { gatewayNameOf, isLiveIntent, sumOf } from '../../money/payments/store.ts';
import type { PaymentRow, RefundRow } from '../../money/payments/tables.ts';
import { after } from '../../platform/clock.ts';
import type { Work } from '../../platform/work.ts';
import { keptPaymentsOf, sharesOf } from './bills.ts';
import type { OrderFile, PaymentFile } from './file.ts';
import { issueReceipt } from './receipts.ts';
import { REFUND_KINDS } from './waits.ts';

type Purpose = Pick<
  PaymentRow,
  'orderId' | 'orderReference' | 'changeId' | 'method' | 'amountCents'
>;
type Grounds = Pick<RefundRow, 'reason'> & { requestKey?: string };

export function addPayment({ now }: Work, file: PaymentFile, purpose: Purpose): PaymentRow {
  const { orderId, orderReference, changeId, method, amountCents } = purpose;
  const payment: PaymentRow = {
    id: randomUUID(),
    userId: file.customer.id,
    orderId,
    orderReference,
    changeId,
    method,
    status: 'pending',
    amountCents,
    chargeId: null,
    qrReference: null,
    card: null,
    decline: null,
    createdAt: now,
    givenUpAt: null,
    closedAt: null,
  };
  file.payments.push(payment);
  return payment;
}

/** Gives up on attempts. A live intent stays open until its timer has had the processor cancel it. */
export function giveUpOn({ now }: Work, attempts: PaymentRow[]): void {
  for (const payment of attempts) {
    if (payment.closedAt) continue;
    if (isLiveIntent(payment)) {
      payment.givenUpAt ??= now;
    } else {
      payment.status = 'failed';
      payment.closedAt = now;
    }
  }
}

/** Tells the payer that a refund has started, been sent, or been passed to support. */
export function reportRefund(
  work: Work,
  file: PaymentFile,
  payment: PaymentRow,
  refund: RefundRow,
): void {
  const news = refundNews(refund, { ...payment, isKept: keptPaymentsOf(file).includes(payment) });
  if (news && !file.customer.deletedAt) queueNews(work, file.customer.id, news);
}

/** Has a refund sent, or its payout looked at, after `wait`. */
export function scheduleRefund(
  work: Work,
  { payment, refund }: { payment: PaymentRow; refund: RefundRow },
  wait = 0,
): void {
  work.schedule({ kind: REFUND_KINDS[gatewayNameOf(payment)] }, refund.id, after(work.now, wait));
}

export function refundPayment(
  work: Work,
  file: PaymentFile,
  { payment, amountCents }: { payment: PaymentRow; amountCents: number },
  { reason, requestKey }: Grounds,
): RefundRow {
  const refund: RefundRow = {
    id: randomUUID(),
    paymentId: payment.id,
    status: 'pending',
    reason,
    amountCents,
    requestKey: requestKey ?? null,
    failures: 0,
    payoutId: null,
    createdAt: work.now,
  };
  file.refunds.push(refund);
  scheduleRefund(work, { payment, refund });
  issueReceipt(work, file, { reason, payment, refund });
  reportRefund(work, file, payment, refund);
  return refund;
}

/** Gives back some of an ended order's total, or by default all that is left of it. */
export function refundOrder(
  work: Work,
  file: OrderFile,
  grounds: Grounds,
  amountCents?: number,
): RefundRow[] {
  const { order, customer } = file;
  const started = sharesOf(file, amountCents).map((share) =>
    refundPayment(work, file, share, grounds),
  );
  const refundedCents = order.price.totalCents - sumOf(sharesOf(file));
  work.raiseOnFlush('order.refunded', { order, customer, refundedCents });
  return started;
}
