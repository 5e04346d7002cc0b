import { Refusal } from '@hantar/core';
import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database.ts';
import { prepared } from '../../platform/database/prepared.ts';
import { orders, stops, type OrderRow, type StopRow } from './tables.ts';

/** With a `userId`, another customer's order is as absent as one that never existed. */
export interface OrderKey {
  id: string;
  userId?: string;
}

const selectOrder = prepared((db, { id, userId, lock }: OrderKey & { lock?: 'lock' }) => {
  const query = db
    .select()
    .from(orders)
    .where(and(eq(orders.id, id), userId === undefined ? undefined : eq(orders.userId, userId)));
  return lock ? query.for('no key update') : query;
});

/** `lock` keeps the order as it is to the end of the transaction. To change one, see `edit.ts`. */
export async function findOrder(
  db: Db,
  { id, userId }: OrderKey,
  lock?: 'lock',
): Promise<OrderRow | undefined> {
  const [order] = await selectOrder(db, { id, userId, lock });
  return order;
}

export function noSuchOrder(): Refusal {
  return new Refusal('not_found', 'There is no such order.');
}

export async function getOrder(db: Db, key: OrderKey, lock?: 'lock'): Promise<OrderRow> {
  const order = await findOrder(db, key, lock);
  if (!order) throw noSuchOrder();
  return order;
}

/** Matches the orders that a driver holds now, as `orders_held_index` does. */
export const IS_HELD = and(isNotNull(orders.driverId), isNull(orders.endedAt));

export async function getStops(db: Db, ...orderIds: string[]): Promise<StopRow[]> {
  return db.select().from(stops).where(inArray(stops.orderId, orderIds)).orderBy(stops.seq);
}

/** Takes the people out of all of a customer's orders. Photos and links go with the stops. */
export async function eraseSender(db: Db, userId: string): Promise<void> {
  const isTheirs = eq(orders.userId, userId);
  await db
    .update(orders)
    .set({ billing: {}, version: sql`${orders.version} + 1` })
    .where(isTheirs);
  await db
    .delete(stops)
    .where(inArray(stops.orderId, db.select({ id: orders.id }).from(orders).where(isTheirs)));
}
