/** What screens, pages and notifications say of an order, so that they cannot disagree. */
import type { Order, Stop } from '../contract/orders.ts';
import { formatDateTime, formatTime, type Instant } from '../time.ts';
import { hasEnded, STATUS_NAMES, type OrderMove, type OrderStatus } from './status.ts';
import { nextStop, stopName } from './stops.ts';
import { tabOf } from './tabs.ts';

export type PhaseKind =
  | 'unpaid'
  | 'paused'
  | 'scheduled'
  | 'searching'
  | 'to_pickup'
  | 'at_pickup'
  | 'to_drop'
  | 'at_drop'
  | 'delivered'
  | 'partly_delivered'
  | 'cancelled'
  | 'no_driver'
  | 'undelivered'
  | 'driver_lost';

/** Where an order stands, in words. It is finer than the status, and derived from it. */
export interface Phase {
  kind: PhaseKind;
  /** A few words, for a pill. */
  label: string;
  title: string;
  detail: string;
}

const FAILURES: Partial<Record<OrderMove, Phase>> = {
  find_no_driver: {
    kind: 'no_driver',
    label: 'No driver',
    title: 'No driver found',
    detail: 'Nobody took the job within 10 minutes.',
  },
  lose_driver: {
    kind: 'driver_lost',
    label: 'Stopped',
    title: 'Delivery stopped',
    detail: 'We lost touch with the driver. Support will help with your parcel and a refund.',
  },
};

const UNDELIVERED: Phase = {
  kind: 'undelivered',
  label: 'Not delivered',
  title: 'Not delivered',
  detail: 'No drop-off could be made. Support will help with your parcel and a refund.',
};

const PAUSED: Phase = {
  kind: 'paused',
  label: 'Paused',
  title: 'We are checking this order',
  detail: 'It may be out of date after a fault on our side. Support will put it right.',
};

/** "17 of 18 delivered", of a route that starts with its pickup. */
export function deliveredCount([, ...drops]: readonly Pick<Stop, 'status'>[]): string {
  return `${drops.filter(({ status }) => status === 'done').length} of ${drops.length} delivered`;
}

export function isAllDelivered(stops: readonly Pick<Stop, 'status'>[]): boolean {
  return stops.every(({ status }) => status === 'done');
}

/** What became of a stop, or null while it may yet be made. */
export function stopOutcome(
  { seq, status }: Pick<Stop, 'seq' | 'status'>,
  orderStatus: OrderStatus,
): string | null {
  if (status === 'done') return seq === 0 ? 'Picked up' : 'Delivered';
  if (status !== 'failed' && !hasEnded(orderStatus)) return null;
  return seq === 0 ? 'Not picked up' : 'Not delivered';
}

function waitingPhase(order: Order, now: Instant): Phase {
  const { scheduledAt, matchingStartsAt, timeline } = order;
  if (scheduledAt && matchingStartsAt && tabOf(order, now) === 'scheduled') {
    return {
      kind: 'scheduled',
      label: 'Scheduled',
      title: `Pickup ${formatDateTime(scheduledAt)}`,
      detail: `We start finding a driver at ${formatTime(matchingStartsAt)}.`,
    };
  }
  const isAgain = timeline.at(-1)?.move === 'drop_out';
  const usual =
    order.type === 'emergency' ? 'Emergency jobs are offered first.' : 'Your booking is paid.';
  return {
    kind: 'searching',
    label: STATUS_NAMES.searching,
    title: isAgain ? 'Finding another driver' : 'Finding a driver',
    detail: isAgain ? 'Your driver had to drop out.' : usual,
  };
}

function pickupPhase({ stops: [pickup], scheduledAt }: Order): Phase {
  const slot = scheduledAt && `Booked for ${formatTime(scheduledAt)}.`;
  return pickup?.status === 'arrived'
    ? {
        kind: 'at_pickup',
        label: 'At pickup',
        title: 'Your driver is here',
        detail: slot ?? 'Check the plate, then hand over.',
      }
    : {
        kind: 'to_pickup',
        label: STATUS_NAMES.assigned,
        title: 'Heading to the pickup',
        detail: slot ?? 'Have your parcel ready.',
      };
}

function deliveryPhase({ status, stops }: Order): Phase {
  const stop = nextStop(stops);
  const name = stopName(stop?.seq ?? 1).toLowerCase();
  const isThere = stop?.status === 'arrived';
  return {
    kind: isThere ? 'at_drop' : 'to_drop',
    label: STATUS_NAMES[status],
    title: isThere ? `At ${name}` : `Heading to ${name}`,
    detail: deliveredCount(stops),
  };
}

function completedPhase({ stops }: Order, endedAt: string): Phase {
  return isAllDelivered(stops)
    ? { kind: 'delivered', label: STATUS_NAMES.completed, title: 'Delivered', detail: endedAt }
    : {
        kind: 'partly_delivered',
        label: deliveredCount(stops),
        title: deliveredCount(stops),
        detail: 'Support will help with what could not be delivered.',
      };
}

export function phaseOf(order: Order, now: Instant): Phase {
  if (order.isPaused) return PAUSED;
  const endedAt = formatDateTime(order.endedAt ?? now);
  const label = STATUS_NAMES[order.status];
  switch (order.status) {
    case 'pending_payment':
      return {
        kind: 'unpaid',
        label,
        title: 'Not paid yet',
        detail: `Pay by ${formatTime(order.payBy)}, and we will find a driver.`,
      };
    case 'searching':
      return waitingPhase(order, now);
    case 'assigned':
      return pickupPhase(order);
    case 'picked_up':
    case 'in_transit':
      return deliveryPhase(order);
    case 'completed':
      return completedPhase(order, endedAt);
    case 'cancelled':
      return { kind: 'cancelled', label, title: 'Order cancelled', detail: endedAt };
    case 'failed':
      return FAILURES[order.timeline.at(-1)?.move ?? 'pay'] ?? UNDELIVERED;
  }
}

/** Whether it was ever paid, whatever became of it afterwards. */
export function wasPaid({ timeline }: Pick<Order, 'timeline'>): boolean {
  return timeline.some(({ move }) => move === 'pay');
}
