import {
  cheapestFit,
  offersFor,
  readSize,
  readWeight,
  vehicleNoun,
  type Offer,
  type OpenTrip,
  type RateCard,
  type Vehicle,
} from '@hantar/core';
import { z } from 'zod';

/** A parcel's measures as typed. Either may be blank or unreadable. */
export const typedParcelSchema = z.object({ weight: z.string(), size: z.string() });
export type TypedParcel = z.infer<typeof typedParcelSchema>;

export const NO_PARCEL: TypedParcel = { weight: '', size: '' };

export interface Comparison {
  offers: Offer[];
  /** Missing when nothing takes the parcel. */
  cheapest: Offer | undefined;
  /** Set only for a parcel that was given, read in full and fits something. */
  recommended: Vehicle | undefined;
}

/** The five vehicles' prices for a trip, and which of them take the parcel. */
export function compareVehicles(card: RateCard, trip: OpenTrip, parcel: TypedParcel): Comparison {
  const weight = readWeight(parcel.weight);
  const size = readSize(parcel.size);
  const offers = offersFor(card, trip, [
    { name: 'Parcel', count: 1, weightKg: weight.value, sizeCm: size.value && [...size.value] },
  ]);
  const cheapest = cheapestFit(offers);
  const isParcelKnown = (weight.value ?? size.value) && !weight.problem && !size.problem;
  return { offers, cheapest, recommended: isParcelKnown ? cheapest?.vehicle : undefined };
}

export function misfitMessage(vehicle: Vehicle): string {
  return `This ${vehicleNoun(vehicle)} cannot take the parcel`;
}
