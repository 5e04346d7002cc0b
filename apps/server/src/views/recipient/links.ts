import { DAY, Refusal } from '@hantar/core';
import { eq, inArray } from 'drizzle-orm';
import { getOrder, getStops, type OrderKey } from '../../ordering/orders/store.ts';
import { orders, stops, type OrderRow, type StopRow } from '../../ordering/orders/tables.ts';
import { after } from '../../platform/clock.ts';
import type { Db } from '../../platform/database/database.ts';
import { newToken } from '../../platform/secrets.ts';
import type { Services } from '../../platform/services.ts';
import { recipientLinks } from '../../delivery/tracking/tables.ts';

export const LINK_PATH = '/r';
const LIFE_AFTER_END = 7 * DAY;
const TOKEN = /^[\w-]{43}$/;

export interface LinkTarget {
  order: OrderRow;
  stop: StopRow;
}

/** Each drop-off's token, made on first asking. */
export async function issueLinks(db: Db, key: OrderKey): Promise<{ seq: number; token: string }[]> {
  const order = await getOrder(db, key);
  if (order.matchingStartsAt === null) {
    throw new Refusal('wrong_status', 'An order can be shared once it is paid.');
  }
  const dropIds = (await getStops(db, order.id)).slice(1).map(({ id }) => id);
  await db
    .insert(recipientLinks)
    .values(dropIds.map((stopId) => ({ stopId, token: newToken() })))
    .onConflictDoNothing();
  return db
    .select({ seq: stops.seq, token: recipientLinks.token })
    .from(recipientLinks)
    .innerJoin(stops, eq(stops.id, recipientLinks.stopId))
    .where(inArray(recipientLinks.stopId, dropIds))
    .orderBy(stops.seq);
}

/** An expired link is as absent as one that never existed. */
export async function followLink(
  { db, clock }: Services,
  token: string,
): Promise<LinkTarget | undefined> {
  if (!TOKEN.test(token)) return undefined;
  const [target] = await db
    .select({ order: orders, stop: stops })
    .from(recipientLinks)
    .innerJoin(stops, eq(stops.id, recipientLinks.stopId))
    .innerJoin(orders, eq(orders.id, stops.orderId))
    .where(eq(recipientLinks.token, token));
  const endedAt = target?.order.endedAt;
  return endedAt && clock.now() >= after(endedAt, LIFE_AFTER_END) ? undefined : target;
}
