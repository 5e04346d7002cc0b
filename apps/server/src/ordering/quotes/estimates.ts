import {
  billableKm,
  offersFor,
  Refusal,
  type api,
  type Estimate,
  type OpenTrip,
  type ParsedInputOf,
  type RateCard,
} from '@hantar/core';
import type { Services } from '../../platform/services.ts';
import { planRoute } from './route-plan.ts';

type EstimateRequest = ParsedInputOf<typeof api.estimates.create>['body'];

function priceAll(card: RateCard, trip: OpenTrip): Estimate {
  return {
    distanceKm: billableKm(trip.distanceKm),
    rateCardVersion: card.version,
    items: offersFor(card, trip).map(({ vehicle, price }) => ({
      vehicle,
      totalCents: price.totalCents,
    })),
  };
}

export async function estimate(
  { config, geo }: Services,
  { type, stops, optimise, distanceKm, drops }: EstimateRequest,
): Promise<Estimate> {
  if (distanceKm !== undefined && stops === undefined) {
    return priceAll(config.rateCard, { type, distanceKm, drops });
  }
  if (stops !== undefined && distanceKm === undefined) {
    const route = await planRoute(geo, stops, optimise);
    const trip = { type, distanceKm: route.distanceKm, drops: stops.length - 1 };
    return { ...priceAll(config.rateCard, trip), route };
  }
  throw new Refusal('invalid', 'Give either the stops or a distance, and not both.');
}
