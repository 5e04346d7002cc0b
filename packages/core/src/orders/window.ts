import { z } from 'zod';
import { instantSchema } from '../contract/endpoint.ts';
import { NIGHT, type TimeWindow } from '../fields/window.ts';
import { atTimeOfDay, DAY, epochOf, timeOfDay, type Instant } from '../time.ts';

/** When a recipient wants their parcel. It is a wish that the route is planned for, not a guarantee. */
export const windowSchema = z.object({
  from: instantSchema.optional(),
  to: instantSchema.optional(),
});
export type DeliveryWindow = z.infer<typeof windowSchema>;

export const windowField = windowSchema.refine(
  ({ from, to }) => !from || !to || epochOf(from) <= epochOf(to),
  'A window cannot end before it starts.',
);

function mapEnds(
  { from, to }: TimeWindow | DeliveryWindow = {},
  convert: (end: string) => string,
): { from?: string; to?: string } | undefined {
  return from || to ? { from: from && convert(from), to: to && convert(to) } : undefined;
}

/**
 * Times of day as instants, on the Singapore date of the pickup. A night counts as one, so 1 am comes
 * after an evening's pickup. Any time is no window.
 */
export function windowOn(pickup: Instant, times: TimeWindow = {}): DeliveryWindow | undefined {
  const { from = '', to = from } = times;
  const [opening, pickupTime] = [from || to, timeOfDay(pickup)];
  const opensTomorrow = pickupTime >= NIGHT.from && opening < NIGHT.to;
  const openedYesterday = pickupTime < NIGHT.to && to < opening;
  const day = epochOf(pickup) + (Number(opensTomorrow) - Number(openedYesterday)) * DAY;
  return mapEnds(times, (time) =>
    new Date(atTimeOfDay(time < opening ? day + DAY : day, time)).toISOString(),
  );
}

/** A window without its date, to word it or to use it on another day. */
export function timesOf(window: DeliveryWindow | undefined): TimeWindow | undefined {
  return mapEnds(window, timeOfDay);
}
