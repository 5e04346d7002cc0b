import { canMove, hasEnded, Refusal } from '@hantar/core';
import { and, eq } from 'drizzle-orm';
import { getUser } from '../../customers/accounts/users.ts';
import { inserter, prepared } from '../../platform/database/prepared.ts';
import { newCode } from '../../platform/secrets.ts';
import type { Work } from '../../platform/work.ts';
import { getQuote } from '../quotes/quotes.ts';
import { requireBookableTime } from '../quotes/terms.ts';
import { moveOrder } from './moves.ts';
import { announceOrder, getOrder, type OrderKey } from './store.ts';
import { orders, stops, type OrderRow } from './tables.ts';

const selectBooked = prepared((db, { userId, quoteId }: Pick<OrderRow, 'userId' | 'quoteId'>) =>
  db
    .select()
    .from(orders)
    .where(and(eq(orders.quoteId, quoteId), eq(orders.userId, userId))),
);
const insertOrder = inserter(orders);

/** Books a quote, or returns the order that it has already booked. */
export async function placeOrder(work: Work, userId: string, quoteId: string): Promise<OrderRow> {
  const { db, now } = work;
  // The lock makes a double tap wait for the first, and keeps the account from being deleted.
  await getUser(db, userId, 'lock');
  const [booked] = await selectBooked(db, { userId, quoteId });
  if (booked) return booked;

  const { id, stops: route, legs, expiresAt, ...terms } = await getQuote(db, userId, quoteId);
  if (now > expiresAt) throw new Refusal('quote_expired', 'This quote has expired. Get a new one.');
  requireBookableTime(terms, now);

  const order = await insertOrder(db, {
    ...terms,
    quoteId,
    reference: newCode(),
    status: 'pending_payment',
    createdAt: now,
  });
  await db
    .insert(stops)
    .values(route.map((details, seq) => ({ orderId: order.id, seq, details, leg: legs[seq - 1] })));
  announceOrder(work, order);
  await work.raise('order.created', { order });
  return order.price.totalCents === 0 ? moveOrder(work, order, 'pay') : order;
}

/** Cancelling twice is the same as cancelling once. */
export async function cancelOrder(work: Work, key: OrderKey): Promise<void> {
  const order = await getOrder(work.db, key, 'lock');
  if (order.status === 'cancelled') return;
  if (!canMove(order.status, 'cancel')) {
    const reason = hasEnded(order.status) ? 'has already ended' : 'has been picked up';
    throw new Refusal('wrong_status', `This order ${reason}, so it cannot be cancelled.`);
  }
  await moveOrder(work, order, 'cancel');
}

/** Removes an order that was never paid. The caller holds its lock. */
export async function deleteUnpaidOrder(work: Work, order: OrderRow): Promise<void> {
  await work.raise('order.deleting', { order });
  await work.db.delete(orders).where(eq(orders.id, order.id));
  work.markStale(order.userId, 'orders');
}
