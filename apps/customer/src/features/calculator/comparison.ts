import {
  cheapestFit,
  offersFor,
  readSize,
  readWeight,
  type Offer,
  type OpenTrip,
  type RateCard,
  type Vehicle,
} from '@hantar/core';
import type { Calculation } from './calculation.ts';

export interface Comparison {
  offers: Offer[];
  /** Set only for a parcel that was given, read in full and fits something. */
  recommended: Vehicle | undefined;
  /** Missing when nothing fits and the customer has not chosen. */
  selected: Offer | undefined;
  nothingFits: boolean;
}

/** The five vehicles for a trip or, while that is unknown, for the shortest possible one. */
export function compare(
  card: RateCard,
  calculation: Calculation,
  trip: OpenTrip | undefined,
): Comparison {
  const { mode, type, dropCount, vehicle } = calculation;
  const weight = readWeight(calculation.weight);
  const size = readSize(calculation.size);
  const shortest = { type, distanceKm: 0, drops: mode === 'distance' ? dropCount : 1 };
  const offers = offersFor(card, trip ?? shortest, { weightKg: weight.value, sizeCm: size.value });

  const cheapest = cheapestFit(offers);
  const isParcelKnown = (weight.value ?? size.value) && !weight.problem && !size.problem;
  return {
    offers,
    recommended: isParcelKnown ? cheapest?.vehicle : undefined,
    selected: offers.find((offer) => offer.vehicle === vehicle) ?? cheapest,
    nothingFits: !cheapest,
  };
}
