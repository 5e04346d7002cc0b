import type { IssuedReceipt, Payment, Refund } from '@hantar/core';
import type { PaymentRow, ReceiptRow, RefundRow } from './tables.ts';

export function presentPayment(row: PaymentRow): Payment {
  const { id, orderId, method, status, amountCents, card, decline } = row;
  return { id, orderId, method, status, amountCents, card, decline };
}

export function presentRefund(row: RefundRow): Refund {
  const { id, paymentId, status, reason, amountCents, createdAt } = row;
  return { id, paymentId, status, reason, amountCents, createdAt: createdAt.toISOString() };
}

export function presentReceipt({ position, userId, ...row }: ReceiptRow): IssuedReceipt {
  return {
    ...row,
    number: `R-${String(position).padStart(6, '0')}`,
    kind: row.refundId ? 'refund' : 'payment',
    issuedAt: row.issuedAt.toISOString(),
  };
}
