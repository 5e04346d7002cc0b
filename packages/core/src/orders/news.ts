import { formatCode } from '../codes.ts';
import type { News } from '../contract/notifications.ts';
import type { Stop } from '../contract/orders.ts';
import { formatMoney } from '../money.ts';
import { formatDateTime, type Instant } from '../time.ts';
import { deliveredCount, isAllDelivered } from './phase.ts';
import type { OrderMove, OrderStatus } from './status.ts';
import { stopName } from './stops.ts';
import { tabOf } from './tabs.ts';

/** A change of status, or something that the customer should hear of between two of them. */
export type Happening =
  | OrderMove
  | 'start_search'
  | 'reach_pickup'
  | 'finish_drop'
  | 'change'
  | 'lapse_change'
  | 'pause'
  | 'resume';

/** An order as the happening leaves it. */
export interface NewsFacts {
  id: string;
  reference: string;
  status: OrderStatus;
  scheduledAt: Instant | null;
  /** What the happening has started to refund. */
  refundCents: number;
  /** In driving order, from the pickup. */
  stops: readonly Pick<Stop, 'status'>[];
}

interface Wording {
  title: string;
  /** What follows "Order K7M4 QX94". */
  rest: string;
  /** It says how far the round has got, which makes the last such report needless. */
  isProgress?: boolean;
}

function dropWording({ stops }: NewsFacts): Wording {
  const seq = stops.findLastIndex(({ status }) => status === 'done' || status === 'failed');
  const rest = `has ${deliveredCount(stops)}.`;
  return stops[seq]?.status === 'done'
    ? { title: `${stopName(seq)} delivered`, rest, isProgress: true }
    : { title: `${stopName(seq)} not delivered`, rest };
}

function refundNote({ refundCents }: NewsFacts): string {
  return refundCents > 0 ? ' We have started your full refund.' : '';
}

const WORDING: Record<Happening, (order: NewsFacts, now: Instant) => Wording> = {
  pay: (order, now) => ({
    title: 'Booking confirmed',
    rest:
      order.scheduledAt && tabOf(order, now) === 'scheduled'
        ? `is paid, for pickup on ${formatDateTime(order.scheduledAt)}.`
        : 'is paid, and we are finding a driver.',
  }),
  start_search: () => ({
    title: 'Finding a driver',
    rest: 'is due soon, so we are finding its driver.',
  }),
  assign: () => ({
    title: 'Driver on the way',
    rest: 'has a driver, who is heading to the pickup.',
  }),
  drop_out: () => ({
    title: 'Finding another driver',
    rest: 'lost its driver, so we are finding another.',
  }),
  reach_pickup: () => ({ title: 'Driver has arrived', rest: 'is ready to hand over.' }),
  pick_up: () => ({ title: 'Picked up', rest: 'is with the driver.' }),
  depart: () => ({ title: 'On the way', rest: 'has left the pickup.' }),
  finish_drop: dropWording,
  complete: ({ stops }) => ({
    isProgress: true,
    ...(isAllDelivered(stops)
      ? { title: 'Delivery complete', rest: 'is finished. Open it to see each drop-off.' }
      : { title: deliveredCount(stops), rest: 'has ended. Support can help with the rest.' }),
  }),
  change: ({ refundCents }) => ({
    title: 'Order changed',
    rest:
      refundCents > 0
        ? `has been changed. We have started your refund of ${formatMoney(refundCents)}.`
        : 'has been changed.',
  }),
  lapse_change: () => ({
    title: 'Change not made',
    rest: 'goes on as it was, because your change was not paid for while it could be made.',
  }),
  pause: () => ({
    title: 'We are checking your order',
    rest: 'may be out of date after a fault on our side. It is paused, and support will put it right.',
  }),
  resume: () => ({
    title: 'Your order is going ahead',
    rest: 'has been checked, and is no longer paused.',
  }),
  cancel: (order) => ({ title: 'Order cancelled', rest: `is cancelled.${refundNote(order)}` }),
  find_no_driver: (order) => ({
    title: 'No driver found',
    rest: `found no driver in 10 minutes.${refundNote(order)}`,
  }),
  fail_every_drop: () => ({
    title: 'Not delivered',
    rest: 'could not be delivered. Support can help with a refund.',
  }),
  lose_driver: () => ({
    title: 'Delivery stopped',
    rest: 'lost touch with its driver. Support can help with a refund.',
  }),
};

/** The notification that tells an order's owner what has happened to it. */
export function orderNews(order: NewsFacts, happening: Happening, now: Instant): News {
  const { title, rest, isProgress } = WORDING[happening](order, now);
  return {
    title,
    body: `Order ${formatCode(order.reference)} ${rest}`,
    orderId: order.id,
    link: `/track/${order.id}`,
    series: isProgress ? `progress:${order.id}` : undefined,
  };
}
