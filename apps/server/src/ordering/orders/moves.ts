import {
  canMove,
  hasEnded,
  matchingStart,
  ORDER_MOVES,
  Refusal,
  STATUS_NAMES,
  type OrderMove,
} from '@hantar/core';
import { notify } from '../../customers/notifications/notify.ts';
import type { Work } from '../../platform/work.ts';
import { newsOf } from './news.ts';
import { saveOrder, type OrderChanges } from './store.ts';
import type { OrderRow } from './tables.ts';

declare module '../../platform/work.ts' {
  interface Events {
    'order.created': { order: OrderRow };
    /** `order` is as the move left it. */
    'order.moved': { order: OrderRow; move: OrderMove };
    /** An unpaid order has reached its deadline. */
    'order.deleting': { order: OrderRow };
    /** Money that paid for the order is being returned. `refundedCents` is the total so far. */
    'order.refunded': { order: OrderRow; refundedCents: number };
  }
}

/**
 * The only way that a status changes. It records the move, stores a notification and lets the other
 * subjects react. The caller holds the order's lock.
 */
export async function moveOrder(
  work: Work,
  before: OrderRow,
  move: OrderMove,
  changes: Pick<OrderChanges, 'paymentId' | 'driverId'> = {},
): Promise<OrderRow> {
  if (!canMove(before.status, move)) {
    const status = STATUS_NAMES[before.status].toLowerCase();
    throw new Refusal('wrong_status', `That cannot be done: the order’s status is “${status}”.`);
  }
  const { now } = work;
  const status = ORDER_MOVES[move].to;
  const order = await saveOrder(work, before.id, {
    ...changes,
    status,
    timeline: [...before.timeline, { move, at: now.toISOString() }],
    ...(status === 'searching' && {
      matchingStartsAt: new Date(matchingStart(before.scheduledAt, now)),
      driverId: null,
    }),
    ...(hasEnded(status) && { endedAt: now }),
  });
  await notify(work, order.userId, newsOf(order, move, now));
  await work.raise('order.moved', { order, move });
  return order;
}
