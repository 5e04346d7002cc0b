import {
  atTimeOfDay,
  BIRTHDAY_POINTS,
  formatCode,
  formatTime,
  epochOf,
  HOUR,
  startOfDate,
  tabOf,
  type Order,
} from '@hantar/core';
import type { Reminder } from '../../services/push/alerts.ts';

const PICKUP_NOTICE = HOUR;
const BIRTHDAY_TIME = '09:00';

/** A locked screen shows them, so they name no person or address. */
export function pickupReminders(orders: Order[], now: number): Reminder[] {
  return orders.flatMap((order) => {
    const { id, reference, scheduledAt } = order;
    if (scheduledAt === null || tabOf(order, now) !== 'scheduled') return [];
    return {
      id,
      at: epochOf(scheduledAt) - PICKUP_NOTICE,
      title: `Pickup at ${formatTime(scheduledAt)}`,
      body: `Have the parcel for order ${formatCode(reference)} ready.`,
      subject: { link: `/track/${id}` },
    };
  });
}

export function birthdayReminder(date: string): Reminder {
  return {
    id: date,
    at: atTimeOfDay(startOfDate(date), BIRTHDAY_TIME),
    title: 'Happy birthday!',
    body: `Your ${BIRTHDAY_POINTS} birthday points are here.`,
    subject: { link: '/rewards/birthday' },
  };
}
