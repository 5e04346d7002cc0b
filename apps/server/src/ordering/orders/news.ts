import { formatCode, formatDateTime, tabOf, type OrderMove } from '@hantar/core';
import type { News } from '../../customers/notifications/notify.ts';
import type { OrderRow } from './tables.ts';

/** A title, and the sentence that follows "Order K7M4 QX94". */
type Wording = [title: string, rest: string];

const WORDING: Record<OrderMove, Wording> = {
  pay: ['Booking confirmed', 'is paid, and we are finding a driver.'],
  assign: ['Driver on the way', 'has a driver, who is heading to the pickup.'],
  drop_out: ['Finding another driver', 'lost its driver, so we are finding another.'],
  pick_up: ['Picked up', 'is with the driver.'],
  depart: ['On the way', 'has left the pickup.'],
  complete: ['Delivery complete', 'is finished. Open it to see each drop-off.'],
  cancel: ['Order cancelled', 'is cancelled. Anything you paid is refunded in full.'],
  find_no_driver: ['No driver found', 'found no driver in 10 minutes, and is refunded in full.'],
  fail_every_drop: ['Not delivered', 'could not be delivered. Support can help with a refund.'],
  lose_driver: ['Delivery stopped', 'lost touch with its driver. Support can help with a refund.'],
};

export function newsOf(order: OrderRow, move: OrderMove, now: Date): News {
  const slot = tabOf(order, now) === 'scheduled' ? order.scheduledAt : null;
  const [title, rest]: Wording = slot
    ? ['Booking confirmed', `is paid, for pickup on ${formatDateTime(slot)}.`]
    : WORDING[move];
  const body = `Order ${formatCode(order.reference)} ${rest}`;
  return { title, body, orderId: order.id, link: `/track/${order.id}` };
}
