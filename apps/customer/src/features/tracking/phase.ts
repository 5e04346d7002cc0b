import {
  formatDateTime,
  formatTime,
  nextStop,
  stopName,
  tabOf,
  type Order,
  type OrderMove,
} from '@hantar/core';
import type { Tone } from '../../theme/index.ts';

export type PhaseKind =
  | 'unpaid'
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
  /** A word or two, for a pill. */
  label: string;
  title: string;
  detail: string;
  tone: Tone;
}

const FAILURES: Partial<Record<OrderMove, Omit<Phase, 'tone'>>> = {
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

const UNDELIVERED: Omit<Phase, 'tone'> = {
  kind: 'undelivered',
  label: 'Not delivered',
  title: 'Not delivered',
  detail: 'No drop-off could be made. Support will help with your parcel and a refund.',
};

/** "17 of 18 delivered" */
function deliveredCount({ stops }: Order): string {
  const drops = stops.slice(1);
  return `${drops.filter(({ status }) => status === 'done').length} of ${drops.length} delivered`;
}

function waitingPhase(order: Order, now: number): Phase {
  const { scheduledAt, matchingStartsAt, timeline } = order;
  if (scheduledAt && matchingStartsAt && tabOf(order, now) === 'scheduled') {
    return {
      kind: 'scheduled',
      label: 'Scheduled',
      title: `Pickup ${formatDateTime(scheduledAt)}`,
      detail: `We start finding a driver at ${formatTime(matchingStartsAt)}.`,
      tone: 'blue',
    };
  }
  const isAgain = timeline.at(-1)?.move === 'drop_out';
  const usual =
    order.type === 'emergency' ? 'Emergency jobs are offered first.' : 'Your booking is paid.';
  return {
    kind: 'searching',
    label: 'Searching',
    title: isAgain ? 'Finding another driver' : 'Finding a driver',
    detail: isAgain ? 'Your driver had to drop out.' : usual,
    tone: 'orange',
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
        tone: 'green',
      }
    : {
        kind: 'to_pickup',
        label: 'Driver on the way',
        title: 'Heading to the pickup',
        detail: slot ?? 'Have your parcel ready.',
        tone: 'green',
      };
}

function deliveryPhase(order: Order): Phase {
  const stop = nextStop(order.stops);
  const name = stopName(stop?.seq ?? 1).toLowerCase();
  const isThere = stop?.status === 'arrived';
  return {
    kind: isThere ? 'at_drop' : 'to_drop',
    label: order.status === 'picked_up' ? 'Picked up' : 'In transit',
    title: isThere ? `At ${name}` : `Heading to ${name}`,
    detail: deliveredCount(order),
    tone: 'green',
  };
}

function completedPhase(order: Order, endedAt: string): Phase {
  return order.stops.some(({ status }) => status === 'failed')
    ? {
        kind: 'partly_delivered',
        label: 'Partly delivered',
        title: deliveredCount(order),
        detail: 'Support will help with what could not be delivered.',
        tone: 'amber',
      }
    : { kind: 'delivered', label: 'Completed', title: 'Delivered', detail: endedAt, tone: 'green' };
}

export function phaseOf(order: Order, now: number): Phase {
  const endedAt = formatDateTime(order.endedAt ?? now);
  switch (order.status) {
    case 'pending_payment':
      return {
        kind: 'unpaid',
        label: 'Awaiting payment',
        title: 'Not paid yet',
        detail: `Pay by ${formatTime(order.payBy)}, and we will find a driver.`,
        tone: 'amber',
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
      return {
        kind: 'cancelled',
        label: 'Cancelled',
        title: 'Order cancelled',
        detail: endedAt,
        tone: 'neutral',
      };
    case 'failed':
      return { ...(FAILURES[order.timeline.at(-1)?.move ?? 'pay'] ?? UNDELIVERED), tone: 'red' };
  }
}
