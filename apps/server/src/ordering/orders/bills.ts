/** What an order owes and has paid, worked out from its file. */
import { PAYMENT_WINDOW, refundShares } from '@hantar/core';
import { sumOf } from '../../money/payments/store.ts';
import type { PaymentRow, RefundRow } from '../../money/payments/tables.ts';
import { after } from '../../platform/clock.ts';
import type { OrderFile, PaymentFile } from './file.ts';
import type { ChangeRow } from './tables.ts';

/** A sum to pay: the booking's total, or a change's difference. At most one is open at a time. */
export interface Bill {
  change: ChangeRow | undefined;
  amountCents: number;
  payBy: Date;
  isOpen: boolean;
  paidBy: PaymentRow | undefined;
  /** Oldest first. */
  attempts: PaymentRow[];
}

export function deadlineOf({ createdAt }: { createdAt: Date }): Date {
  return after(createdAt, PAYMENT_WINDOW);
}

export function pendingChangeOf({ changes }: PaymentFile): ChangeRow | undefined {
  return changes.find(({ status }) => status === 'pending');
}

/** The bill for a change, or with no id for the booking. */
export function billOf(file: OrderFile, changeId: string | null, now: Date): Bill {
  const { order, changes, payments } = file;
  const change = changes.find(({ id }) => id === changeId);
  const payBy = deadlineOf(change ?? order);
  const isAwaited = change ? change.status === 'pending' : order.status === 'pending_payment';
  return {
    change,
    amountCents: change?.differenceCents ?? order.price.totalCents,
    payBy,
    // Money that is found for a paused order may have come in time.
    isOpen: isAwaited && (now < payBy || order.isPaused),
    paidBy: payments.find(({ id }) => id === (change ?? order).paymentId),
    attempts: payments.filter((payment) => payment.changeId === changeId),
  };
}

export function latestBillOf(file: OrderFile, now: Date): Bill {
  const change = file.changes.findLast(({ differenceCents }) => differenceCents > 0);
  return billOf(file, change?.id ?? null, now);
}

/** The payments that paid for the booking or for a change, oldest first. Any others go back. */
export function keptPaymentsOf({ order, changes, payments }: PaymentFile): PaymentRow[] {
  const ids = [order, ...changes].map((paid) => paid?.paymentId);
  return payments.filter(({ id }) => ids.includes(id));
}

export function refundsOf({ refunds }: PaymentFile, ...payments: PaymentRow[]): RefundRow[] {
  return refunds.filter(({ paymentId }) => payments.some(({ id }) => id === paymentId));
}

/** How a refund of up to `limitCents` would be divided among the payments that the order has kept. */
export function sharesOf(
  file: OrderFile,
  limitCents = Infinity,
): { payment: PaymentRow; amountCents: number }[] {
  const kept = keptPaymentsOf(file).map((payment) => ({
    payment,
    leftCents: payment.amountCents - sumOf(refundsOf(file, payment)),
  }));
  return refundShares(kept, limitCents).map(({ payment, shareCents }) => ({
    payment,
    amountCents: shareCents,
  }));
}
