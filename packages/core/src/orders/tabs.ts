import { epochOf, type Instant } from '../time.ts';
import { matchingStart } from './schedule.ts';
import { hasEnded, type OrderStatus } from './status.ts';

export const ORDER_TABS = ['active', 'scheduled', 'past'] as const;
export type OrderTab = (typeof ORDER_TABS)[number];

/**
 * A paid order is "scheduled" until its matching starts. That is judged from its slot, so that a
 * clock which lags behind the payment never makes an order for now look scheduled.
 */
export function tabOf(
  { status, scheduledAt }: { status: OrderStatus; scheduledAt: Instant | null },
  now: Instant,
): OrderTab {
  if (hasEnded(status)) return 'past';
  const isWaiting = matchingStart(scheduledAt, now) > epochOf(now);
  return status === 'searching' && isWaiting ? 'scheduled' : 'active';
}
