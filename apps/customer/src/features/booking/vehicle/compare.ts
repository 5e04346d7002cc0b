import {
  cheapestFit,
  offersFor,
  type Offer,
  type OpenTrip,
  type RateCard,
  type Vehicle,
} from '@hantar/core';
import { parcelOf, parcelsProblem, type TypedParcel } from '../parcel/parcel.ts';

export interface Comparison {
  /** Those that fit come first. */
  offers: Offer[];
  /** The customer's choice while it fits, or else the cheapest that does. */
  selected: Offer | undefined;
  /** Why nothing is selected. */
  problem: string | null;
  /** Set only when measures were given, and all could be read. */
  recommended: Vehicle | undefined;
}

export const NOTHING_FITS =
  'No vehicle takes all of this. Check the figures, or split it between bookings.';

/** The five vehicles' prices for a trip, and which of them take the parcels. */
export function compareVehicles(
  card: RateCard,
  trip: OpenTrip,
  typed: readonly TypedParcel[],
  chosen: Vehicle | null,
): Comparison {
  const parcels = typed.map(parcelOf);
  const all = offersFor(card, trip, parcels);
  const fitting = all.filter(({ misfit }) => !misfit);
  const offers = [...fitting, ...all.filter(({ misfit }) => misfit).reverse()];
  const problem = parcelsProblem(typed) ?? (fitting.length > 0 ? null : NOTHING_FITS);
  if (problem) return { offers, problem, selected: undefined, recommended: undefined };

  const cheapest = cheapestFit(fitting);
  const isMeasured = parcels.some(({ sizeCm, weightKg }) => sizeCm ?? weightKg);
  return {
    offers,
    problem,
    selected: fitting.find(({ vehicle }) => vehicle === chosen) ?? cheapest,
    recommended: isMeasured ? cheapest?.vehicle : undefined,
  };
}
