import { Refusal, type Leg } from '@hantar/core';
import { and, eq, gt, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/database.ts';
import { prepared } from '../../platform/database/prepared.ts';
import type { Work } from '../../platform/work.ts';
import { orders, stops, type OrderRow, type StopRow } from './tables.ts';

declare module '../../platform/bus.ts' {
  interface Signals {
    /** An order changed. Whoever holds the customer's sockets loads it. */
    order: { userId: string; orderId: string };
  }
}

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

/** `lock` holds the order to the end of the transaction, which is what decides every race. */
export async function findOrder(
  db: Db,
  { id, userId }: OrderKey,
  lock?: 'lock',
): Promise<OrderRow | undefined> {
  const [order] = await selectOrder(db, { id, userId, lock });
  return order;
}

export async function getOrder(db: Db, key: OrderKey, lock?: 'lock'): Promise<OrderRow> {
  const order = await findOrder(db, key, lock);
  if (!order) throw new Refusal('not_found', 'There is no such order.');
  return order;
}

/** Matches the orders that a driver holds now, as `orders_held_index` does. */
export const IS_HELD = and(isNotNull(orders.driverId), isNull(orders.endedAt));

export async function getLegs(db: Db, orderId: string): Promise<Leg[]> {
  const rows = await db
    .select({ leg: stops.leg })
    .from(stops)
    .where(and(eq(stops.orderId, orderId), gt(stops.seq, 0)))
    .orderBy(stops.seq);
  return rows.flatMap(({ leg }) => leg ?? []);
}

export async function getStops(db: Db, ...orderIds: string[]): Promise<StopRow[]> {
  return db.select().from(stops).where(inArray(stops.orderId, orderIds)).orderBy(stops.seq);
}

/** Removes the stops of all of a customer's orders. Their photos and links go with them. */
export async function eraseStops(db: Db, userId: string): Promise<void> {
  const theirs = db.select({ id: orders.id }).from(orders).where(eq(orders.userId, userId));
  await db.delete(stops).where(inArray(stops.orderId, theirs));
}

/** Sends the order to its customer's sockets after the commit, once however often it changed. */
export function announceOrder(work: Work, { id: orderId, userId }: OrderRow): void {
  if (work.signals.some((signal) => signal.kind === 'order' && signal.orderId === orderId)) return;
  work.signals.push({ kind: 'order', userId, orderId });
}

export type OrderChanges = Partial<Omit<OrderRow, 'id' | 'position' | 'version'>>;

const updateOrder = prepared((db, { id, ...changes }: OrderChanges & { id: string }) =>
  db
    .update(orders)
    .set({ ...changes, version: sql`${orders.version} + 1` })
    .where(eq(orders.id, id))
    .returning(),
);

/** Saves and announces a change. Call it with none after changing an order's stops or refunds. */
export async function saveOrder(
  work: Work,
  id: string,
  changes: OrderChanges = {},
): Promise<OrderRow> {
  const order = onlyRow(await updateOrder(work.db, { ...changes, id }));
  announceOrder(work, order);
  return order;
}
