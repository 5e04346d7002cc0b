import dayjs from 'dayjs';
import { z } from 'zod';
import { DAY, epochOf, MINUTE, type Instant } from '../time.ts';

export const ORDER_TYPES = ['now', 'scheduled', 'emergency'] as const;
export const orderTypeSchema = z.enum(ORDER_TYPES, 'Choose now, scheduled or emergency.');
export type OrderType = z.infer<typeof orderTypeSchema>;

export const ORDER_TYPE_NAMES: Record<OrderType, string> = {
  now: 'Now',
  scheduled: 'Scheduled',
  emergency: 'Emergency',
};

export const QUOTE_LIFE = 10 * MINUTE;
export const PAYMENT_WINDOW = 15 * MINUTE;
export const SEARCH_LIMIT = 10 * MINUTE;
/** The least notice for a slot, and how long before it matching starts. */
export const SLOT_NOTICE = 30 * MINUTE;
export const SLOT_HORIZON = 14 * DAY;
/** The time allowed at each stop, in durations and arrival times. */
export const HANDOVER_SECONDS = 180;

/** What arrival times allow for finding a driver and for that driver to reach the pickup. */
export const PICKUP_ALLOWANCE = 15 * MINUTE;
/** Suggested pickup times fall on quarter hours. */
export const SLOT_STEP = 15 * MINUTE;

/** When a driver is expected at the pickup, of a booking that is ready for one at `readyAt`. */
export function expectedPickup(slot: Instant | null, readyAt: Instant): number {
  const soonest = Math.ceil((epochOf(readyAt) + PICKUP_ALLOWANCE) / MINUTE) * MINUTE;
  return Math.max(soonest, slot === null ? 0 : epochOf(slot));
}

/** Why a slot cannot be booked, or null. Both limits are inclusive. */
export function slotProblem(slot: Instant, now: Instant): string | null {
  const notice = dayjs(slot).diff(now);
  if (notice < SLOT_NOTICE) return 'Choose a time at least 30 minutes ahead.';
  if (notice > SLOT_HORIZON) return 'Choose a time at most 14 days ahead.';
  return null;
}

/** The first quarter hour at least 45 minutes ahead, which will not go bad while paying. */
export function suggestedSlot(now: Instant): number {
  return Math.ceil((epochOf(now) + SLOT_NOTICE + PAYMENT_WINDOW) / SLOT_STEP) * SLOT_STEP;
}

/** When to look for a driver, for an order that is ready for one at `now`. */
export function matchingStart(slot: Instant | null, now: Instant): number {
  return Math.max(epochOf(now), slot === null ? 0 : epochOf(slot) - SLOT_NOTICE);
}
