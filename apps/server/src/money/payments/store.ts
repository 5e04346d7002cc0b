import { Refusal, type GatewayName } from '@hantar/core';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/database.ts';
import { issuedReceipts, payments, type PaymentRow, type ReceiptRow } from './tables.ts';

export function hasMoney({ status }: PaymentRow): boolean {
  return status === 'succeeded' || status === 'refunded';
}

/** Whether a sheet could still charge it. */
export function isLiveIntent(payment: PaymentRow): payment is PaymentRow & { chargeId: string } {
  return payment.chargeId !== null && payment.closedAt === null;
}

export function gatewayNameOf({ method }: PaymentRow): GatewayName {
  return method === 'paynow' ? 'bank' : 'processor';
}

export function sumOf(rows: readonly { amountCents: number }[]): number {
  return rows.reduce((sum, { amountCents }) => sum + amountCents, 0);
}

export async function getPayment(
  db: Db,
  { id, userId }: { id: string; userId?: string },
): Promise<PaymentRow> {
  const [payment] = await db
    .select()
    .from(payments)
    .where(
      and(eq(payments.id, id), userId === undefined ? undefined : eq(payments.userId, userId)),
    );
  if (!payment) throw new Refusal('not_found', 'There is no such payment.');
  return payment;
}

/** Oldest first. */
export function receiptsOf(db: Db, orderId: string): Promise<ReceiptRow[]> {
  return db
    .select()
    .from(issuedReceipts)
    .where(eq(issuedReceipts.orderId, orderId))
    .orderBy(issuedReceipts.issuedAt, issuedReceipts.position);
}
