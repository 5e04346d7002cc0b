import { expectedPickup, planArrivals, type Arrival, type Quote } from '@hantar/core';
import { serverNow } from '../../../services/server/clock.ts';

/** The times of a delivery that goes now move on with the clock, while its price is held. */
export function arrivalsOf({ scheduledAt, stops, legs }: Quote): Arrival[] {
  return planArrivals(expectedPickup(scheduledAt, serverNow()), stops, legs);
}
