import {
  DAY,
  firstNameOf,
  hasPhone,
  isSamePoint,
  keepsAContact,
  Refusal,
  type RecipientLinks,
} from '@hantar/core';
import { and, eq, getTableColumns, inArray, isNull } from 'drizzle-orm';
import { users } from '../../customers/accounts/tables.ts';
import { getUser } from '../../customers/accounts/users.ts';
import { getOrder, getStops, type OrderKey } from '../../ordering/orders/store.ts';
import { orders, stops, type OrderRow, type StopRow } from '../../ordering/orders/tables.ts';
import { after } from '../../platform/clock.ts';
import type { Db } from '../../platform/database/database.ts';
import { newToken } from '../../platform/secrets.ts';
import type { Services } from '../../platform/services.ts';
import { linkShares, recipientLinks, withdrawnLinks } from './tables.ts';

export const LINK_PATH = '/r';
const LIFE_AFTER_END = 7 * DAY;
const TOKEN = /^[\w-]{43}$/;

export interface LinkTarget {
  order: OrderRow;
  /** Null once a change has taken it from the link's holder. */
  stop: StopRow | null;
}

/** All of the sender's name that a recipient sees. */
export function senderNameOf({ billing }: OrderRow, accountName: string): string {
  return billing.companyName ?? firstNameOf(accountName);
}

/** Each drop-off's link, made on first asking. */
export async function issueLinks(services: Services, key: OrderKey): Promise<RecipientLinks> {
  const { db } = services;
  const order = await getOrder(db, key);
  if (order.matchingStartsAt === null) {
    throw new Refusal('wrong_status', 'An order can be shared once it is paid.');
  }
  const dropIds = (await getStops(db, order.id)).slice(1).map(({ id }) => id);
  await db
    .insert(recipientLinks)
    .values(dropIds.map((stopId) => ({ stopId, token: newToken() })))
    .onConflictDoNothing();
  const links = await db
    .select({ ...getTableColumns(recipientLinks), seq: stops.seq })
    .from(recipientLinks)
    .innerJoin(stops, eq(stops.id, recipientLinks.stopId))
    .where(inArray(recipientLinks.stopId, dropIds))
    .orderBy(stops.seq);
  const shares = await db.select().from(linkShares).where(inArray(linkShares.stopId, dropIds));
  const base = services.publicUrl() + LINK_PATH;
  return {
    senderName: senderNameOf(order, (await getUser(db, order.userId)).name),
    items: links.map(({ token, ...link }) => ({
      ...link,
      url: `${base}/${token}`,
      sharedWith: shares
        .filter(({ stopId }) => stopId === link.stopId)
        .map((it) => it.contactPhone),
    })),
    nextCursor: null,
  };
}

export async function markShared(
  db: Db,
  key: OrderKey,
  { stopId, contactPhone }: typeof linkShares.$inferInsert,
): Promise<void> {
  const order = await getOrder(db, key);
  const stop = (await getStops(db, order.id)).find(({ id }) => id === stopId)?.details;
  if (!stop || !hasPhone(stop, contactPhone)) {
    throw new Refusal('not_found', 'This order has no such recipient.');
  }
  await db.insert(linkShares).values({ stopId, contactPhone }).onConflictDoNothing();
}

/** A stop with a new place, name and phone is another stop, which the old link must not show. */
function stays({ details: was }: StopRow, { details: is }: StopRow): boolean {
  return keepsAContact(was, is) || was.contactName === is.contactName || isSamePoint(was, is);
}

/** Ends the links of the stops that a change removes, or gives to other people. */
export async function withdrawLinks(db: Db, before: StopRow[], changed: StopRow[]): Promise<void> {
  for (const was of before) {
    const is = changed.find(({ id }) => id === was.id);
    if (is && stays(was, is)) continue;

    const [link] = await db
      .delete(recipientLinks)
      .where(eq(recipientLinks.stopId, was.id))
      .returning();
    if (!link) continue;
    await db.delete(linkShares).where(eq(linkShares.stopId, was.id));
    await db.insert(withdrawnLinks).values({ token: link.token, orderId: was.orderId });
  }
}

async function followWithdrawnLink(db: Db, token: string): Promise<LinkTarget | undefined> {
  const [found] = await db
    .select({ order: orders })
    .from(withdrawnLinks)
    .innerJoin(orders, eq(orders.id, withdrawnLinks.orderId))
    .innerJoin(users, eq(users.id, orders.userId))
    .where(and(eq(withdrawnLinks.token, token), isNull(users.deletedAt)));
  return found && { ...found, stop: null };
}

/** An expired link is as absent as one that never existed. */
export async function followLink(
  { db, clock }: Services,
  token: string,
): Promise<LinkTarget | undefined> {
  if (!TOKEN.test(token)) return undefined;
  const [live] = await db
    .select({ order: orders, stop: stops })
    .from(recipientLinks)
    .innerJoin(stops, eq(stops.id, recipientLinks.stopId))
    .innerJoin(orders, eq(orders.id, stops.orderId))
    .where(eq(recipientLinks.token, token));
  const target = live ?? (await followWithdrawnLink(db, token));
  const endedAt = target?.order.endedAt;
  return endedAt && clock.now() >= after(endedAt, LIFE_AFTER_END) ? undefined : target;
}
