import { idSchema, PAYMENT_WINDOW, Refusal } from '@hantar/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { findOrder } from '../orders/store.ts';
import type { OrderRow } from '../orders/tables.ts';
import { after } from '../../platform/clock.ts';
import { onlyRow, type Db } from '../../platform/database/database.ts';
import { inserter, prepared } from '../../platform/database/prepared.ts';
import type { Work } from '../../platform/work.ts';
import { payments, type PaymentRow } from '../../money/payments/tables.ts';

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

export const insertPayment = inserter(payments);

type PaymentKey = { id: string; userId?: string } | { chargeId: string } | { qrReference: string };

function matching(key: PaymentKey): SQL | undefined {
  if ('chargeId' in key) return eq(payments.chargeId, key.chargeId);
  if ('qrReference' in key) return eq(payments.qrReference, key.qrReference);
  const { id, userId } = key;
  return and(eq(payments.id, id), userId === undefined ? undefined : eq(payments.userId, userId));
}

const selectPayment = prepared((db, key: PaymentKey & { lock?: 'lock' }) => {
  const query = db.select().from(payments).where(matching(key));
  return key.lock ? query.for('no key update') : query;
});

export async function findPayment(db: Db, key: PaymentKey): Promise<PaymentRow | undefined> {
  const [payment] = await selectPayment(db, key);
  return payment;
}

export async function getPayment(db: Db, key: PaymentKey): Promise<PaymentRow> {
  const payment = await findPayment(db, key);
  if (!payment) throw new Refusal('not_found', 'There is no such payment.');
  return payment;
}

/** Oldest first. */
export const paymentsOf = prepared((db, { orderId }: { orderId: string }) =>
  db.select().from(payments).where(eq(payments.orderId, orderId)).orderBy(payments.position),
);

export interface Locked {
  payment: PaymentRow;
  /** Undefined once it has been deleted unpaid. */
  order: OrderRow | undefined;
}

/** Locks a payment's order and then the payment, whose lock also covers its refunds. */
export async function lockPayment({ db }: Work, { id, orderId }: PaymentRow): Promise<Locked> {
  const order = await findOrder(db, { id: orderId }, 'lock');
  return { order, payment: onlyRow(await selectPayment(db, { id, lock: 'lock' })) };
}

type PaymentChanges = Partial<Omit<PaymentRow, 'id' | 'position'>>;

const updatePayment = prepared((db, { id, ...changes }: PaymentChanges & { id: string }) =>
  db.update(payments).set(changes).where(eq(payments.id, id)).returning(),
);

export async function savePayment(
  { db }: Work,
  id: string,
  changes: PaymentChanges,
): Promise<PaymentRow> {
  return onlyRow(await updatePayment(db, { ...changes, id }));
}

/** The payment that paid for an order. */
export async function paymentFor(db: Db, { paymentId }: OrderRow): Promise<PaymentRow | undefined> {
  return paymentId ? findPayment(db, { id: paymentId }) : undefined;
}
