import type { Order, Payment, Refund } from '@hantar/core';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/database.ts';
import { isAnyOf, prepared } from '../../platform/database/prepared.ts';
import { payments, refunds, type PaymentRow, type RefundRow } from './tables.ts';

export function presentPayment(row: PaymentRow): Payment {
  const { id, orderId, method, status, amountCents, card, decline } = row;
  return { id, orderId, method, status, amountCents, card, decline };
}

export function presentRefund(row: RefundRow): Refund {
  const { id, paymentId, status, reason, amountCents, createdAt } = row;
  return { id, paymentId, status, reason, amountCents, createdAt: createdAt.toISOString() };
}

type Money = Pick<Order, 'payment' | 'refunds'>;

const selectWithRefunds = prepared((db, { ids }: { ids: string[] }) =>
  db
    .select()
    .from(payments)
    .leftJoin(refunds, eq(refunds.paymentId, payments.id))
    .where(isAnyOf(payments.id, ids))
    .orderBy(refunds.position),
);

/** Each payment with its refunds, by the payment's id. */
export async function loadPayments(db: Db, ids: string[]): Promise<Map<string, Money>> {
  const found = new Map<string, Money>();
  if (ids.length === 0) return found;
  const rows = await selectWithRefunds(db, { ids });
  for (const { payments: payment, refunds: refund } of rows) {
    const money = found.get(payment.id) ?? { payment: presentPayment(payment), refunds: [] };
    if (refund) money.refunds.push(presentRefund(refund));
    found.set(payment.id, money);
  }
  return found;
}
