import { epochOf, type Instant } from '../time.ts';
import { hasEnded, type OrderStatus } from './status.ts';

export const ORDER_TABS = ['active', 'scheduled', 'past'] as const;
export type OrderTab = (typeof ORDER_TABS)[number];

/** A paid order is "scheduled" until its matching starts. */
export function tabOf(
  order: { status: OrderStatus; matchingStartsAt: Instant | null },
  now: Instant,
): OrderTab {
  if (hasEnded(order.status)) return 'past';
  const isWaiting =
    order.matchingStartsAt !== null && epochOf(order.matchingStartsAt) > epochOf(now);
  return order.status === 'searching' && isWaiting ? 'scheduled' : 'active';
}
