import { misfitOf, type Parcel } from './parcel.ts';
import { priceTrip, type Price, type PricedTrip } from './price.ts';
import type { RateCard } from './rate-card.ts';
import { VEHICLES, type Vehicle } from './vehicles.ts';

/** A trip before its vehicle is chosen. */
export type OpenTrip = Omit<PricedTrip, 'vehicle'>;

export interface Offer {
  vehicle: Vehicle;
  price: Price;
  /** Why the parcels do not fit. */
  misfit: string | undefined;
}

/** Every vehicle's price for a trip. The calculator and the server's estimates both come from here. */
export function offersFor(
  card: RateCard,
  trip: OpenTrip,
  parcels: readonly Parcel[] = [],
): Offer[] {
  return VEHICLES.map((vehicle) => ({
    vehicle,
    price: priceTrip(card, { vehicle, ...trip }),
    misfit: misfitOf(parcels, card.vehicles[vehicle]),
  }));
}

/** Judged by price, since a rate card may make a larger vehicle the cheaper one. */
export function cheapestFit(offers: readonly Offer[]): Offer | undefined {
  return offers
    .filter(({ misfit }) => !misfit)
    .sort((a, b) => a.price.totalCents - b.price.totalCents)[0];
}
