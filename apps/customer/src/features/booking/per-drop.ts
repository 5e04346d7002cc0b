import { divideHalfUp, formatMoney, isRoundTrip, type LatLng } from '@hantar/core';

/** How many stops get a delivery. A return to the pickup does not, so the others share its cost. */
export function deliveriesAmong(stops: readonly LatLng[]): number {
  return stops.length - (isRoundTrip(stops) ? 2 : 1);
}

/** "S$9.39 a drop-off", when there are several. */
export function perDropCaption(totalCents: number, deliveries: number): string | undefined {
  return deliveries > 1
    ? `${formatMoney(divideHalfUp(totalCents, deliveries))} a drop-off`
    : undefined;
}
