/** A refund is recorded with the change that calls for it. A timer then has it paid out. */
import { DAY, HOUR, MINUTE, type GatewayName, type Payout } from '@hantar/core';
import { eq } from 'drizzle-orm';
import { GatewayFailure } from '../../money/gateways/gateway.ts';
import { gatewayNameOf, sumOf } from '../../money/payments/store.ts';
import { payments, refunds, type PaymentRow, type RefundRow } from '../../money/payments/tables.ts';
import { after } from '../../platform/clock.ts';
import type { Services, Timer } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { refundsOf } from '../orders/bills.ts';
import { editFile } from '../orders/edit.ts';
import type { PaymentFile } from '../orders/file.ts';
import { reportRefund, scheduleRefund } from '../orders/money.ts';
import { REFUND_KINDS } from '../orders/waits.ts';
import { payoutFor } from './payouts.ts';

const MAX_FAILURES = 3;
/** How long a gateway may stay silent before support is told. */
const PATIENCE = 12 * HOUR;

interface LockedRefund {
  file: PaymentFile;
  payment: PaymentRow;
  refund: RefundRow;
}

/** Gives what `decide` gives, or nothing if there is no such refund. */
export function editRefund<T>(
  services: Services,
  refundId: string,
  decide: (work: Work, locked: LockedRefund) => T,
): Promise<T | undefined> {
  return editFile(services, { refundId }, (work, file) => {
    const refund = file.refunds.find(({ id }) => id === refundId);
    const payment = file.payments.find(({ id }) => id === refund?.paymentId);
    return refund && payment && decide(work, { file, payment, refund });
  });
}

/** Has the payment and the customer follow a refund's new status. */
export function setRefundStatus(
  work: Work,
  { file, payment, refund }: LockedRefund,
  status: RefundRow['status'],
): void {
  if (refund.status === status) return;
  refund.status = status;
  const done = refundsOf(file, payment).filter((each) => each.status === 'done');
  payment.status = sumOf(done) === payment.amountCents ? 'refunded' : 'succeeded';
  work.markStale(payment.userId, 'payments');
  if (status !== 'pending') reportRefund(work, file, payment, refund);
}

function recordFailure(work: Work, locked: LockedRefund): void {
  const { refund } = locked;
  refund.failures++;
  refund.payoutId = null;
  const triesAgain = refund.failures < MAX_FAILURES;
  setRefundStatus(work, locked, triesAgain ? 'pending' : 'failed');
  if (triesAgain) scheduleRefund(work, locked, refund.failures * MINUTE);
}

function recordPayout(work: Work, locked: LockedRefund, payout: Payout): void {
  const { refund } = locked;
  if (payout.status === 'failed') return recordFailure(work, locked);
  if (refund.status === 'done') return;

  const isSent = payout.status === 'succeeded';
  refund.payoutId = payout.id;
  setRefundStatus(work, locked, isSent ? 'done' : 'pending');
  // A payout that has been sent can still bounce, so it gets one more look.
  const age = work.now.getTime() - refund.createdAt.getTime();
  const wait = isSent ? DAY : Math.min(Math.max(age, MINUTE), HOUR);
  scheduleRefund(work, locked, wait);
}

/** A notice of any payout but the one under way is old news, or early news that the timer brings. */
export function settlePayout(
  services: Services,
  gateway: GatewayName,
  payout: Payout,
): Promise<void> {
  return editRefund(services, payout.reference, (work, locked) => {
    const isUnderWay =
      gatewayNameOf(locked.payment) === gateway && locked.refund.payoutId === payout.id;
    if (isUnderWay) recordPayout(work, locked, payout);
  });
}

async function advanceRefund(services: Services, id: string): Promise<void> {
  const [found] = await services.db
    .select({ refund: refunds, payment: payments })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(eq(refunds.id, id));
  if (!found) return;
  const { refund, payment } = found;
  if (refund.status !== 'pending' && !refund.payoutId) return;

  const answer = await payoutFor(services, refund, payment).catch((error: unknown) => {
    if (error instanceof GatewayFailure) return error;
    throw error;
  });
  await editRefund(services, id, (work, locked) => {
    if (locked.refund.failures !== refund.failures) return;
    if (!(answer instanceof GatewayFailure)) {
      // Two refunds of one amount can find the same stray payout. The second looks again.
      const isTaken = locked.file.refunds.some(
        (other) => other.id !== id && other.payoutId === answer.id,
      );
      return isTaken ? scheduleRefund(work, locked, MINUTE) : recordPayout(work, locked, answer);
    }
    if (answer.isRejection && !refund.payoutId) return recordFailure(work, locked);
    // The outcome is unknown, so it is tried again: by the timer, and at last by support.
    if (refund.payoutId || work.now < after(refund.createdAt, PATIENCE)) throw answer;
    setRefundStatus(work, locked, 'failed');
  });
}

export const refundTimers = Object.values(REFUND_KINDS).map((kind): Timer => ({
  kind,
  run: advanceRefund,
}));
