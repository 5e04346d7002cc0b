import type { Order, OrderTab, Page, PageQuery } from '@hantar/core';
import { and, eq, gt, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { newestFirst } from '../../platform/database/paging.ts';
import type { Services } from '../../platform/services.ts';
import { presentOrders } from './present.ts';
import { orders } from './tables.ts';

/** The SQL counterpart of core's `tabOf`. */
function inTab(tab: OrderTab, now: Date): SQL | undefined {
  if (tab === 'past') return isNotNull(orders.endedAt);
  const isWaiting = and(eq(orders.status, 'searching'), gt(orders.matchingStartsAt, now));
  return and(isNull(orders.endedAt), tab === 'scheduled' ? isWaiting : sql`not ${isWaiting}`);
}

export async function listOrders(
  { db, clock }: Services,
  userId: string,
  { tab, ...page }: PageQuery & { tab?: OrderTab },
): Promise<Page<Order>> {
  const where = and(eq(orders.userId, userId), tab && inTab(tab, clock.now()));
  const { items, nextCursor } = await newestFirst(db, orders, where, page);
  return { items: await presentOrders(db, items), nextCursor };
}
