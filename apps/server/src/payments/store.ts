import { idSchema, PAYMENT_WINDOW, Refusal } from '@hantar/core';
import { eq, type SQL } from 'drizzle-orm';
import { findOrder } from '../orders/store.ts';
import type { OrderRow } from '../orders/tables.ts';
import { after } from '../platform/clock.ts';
import { onlyRow, type Db } from '../platform/database/database.ts';
import type { Work } from '../platform/work.ts';
import { payments, type PaymentRow } from './tables.ts';

export function deadlineOf(order: OrderRow): Date {
  return after(order.createdAt, PAYMENT_WINDOW);
}

export function isPayable(order: OrderRow | undefined, now: Date): boolean {
  return order?.status === 'pending_payment' && now < deadlineOf(order);
}

export function hasMoney({ status }: PaymentRow): boolean {
  return status === 'succeeded' || status === 'refunded';
}

/** A gateway may also report on things that are not ours, whose references are not ids. */
export function isOurReference(reference: string): boolean {
  return idSchema.safeParse(reference).success;
}

export async function findPayment(db: Db, where: SQL | undefined): Promise<PaymentRow | undefined> {
  const [payment] = await db.select().from(payments).where(where);
  return payment;
}

export async function getPayment(db: Db, where: SQL | undefined): Promise<PaymentRow> {
  const payment = await findPayment(db, where);
  if (!payment) throw new Refusal('not_found', 'There is no such payment.');
  return payment;
}

/** Oldest first. */
export function paymentsOf(db: Db, orderId: string): Promise<PaymentRow[]> {
  return db.select().from(payments).where(eq(payments.orderId, orderId)).orderBy(payments.position);
}

export interface Locked {
  payment: PaymentRow;
  /** Undefined once it has been deleted unpaid. */
  order: OrderRow | undefined;
}

/** Locks a payment's order and then the payment, whose lock also covers its refunds. */
export async function lockPayment({ db }: Work, { id, orderId }: PaymentRow): Promise<Locked> {
  const order = await findOrder(db, { id: orderId }, 'lock');
  const rows = await db.select().from(payments).where(eq(payments.id, id)).for('no key update');
  return { order, payment: onlyRow(rows) };
}

export async function savePayment(
  { db }: Work,
  id: string,
  changes: Partial<Omit<PaymentRow, 'id' | 'position'>>,
): Promise<PaymentRow> {
  return onlyRow(await db.update(payments).set(changes).where(eq(payments.id, id)).returning());
}

/** The payment that paid for an order. */
export async function paymentFor(db: Db, { paymentId }: OrderRow): Promise<PaymentRow | undefined> {
  return paymentId ? findPayment(db, eq(payments.id, paymentId)) : undefined;
}
