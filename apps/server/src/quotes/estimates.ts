import {
  billableKm,
  priceTrip,
  Refusal,
  VEHICLES,
  type api,
  type Estimate,
  type ParsedInputOf,
  type PricedTrip,
  type RateCard,
} from '@hantar/core';
import type { Services } from '../platform/services.ts';
import { planRoute } from './route-plan.ts';

type EstimateRequest = ParsedInputOf<typeof api.estimates.create>['body'];

function priceAll(
  card: RateCard,
  { type, distanceKm, drops }: Omit<PricedTrip, 'vehicle'>,
): Estimate {
  return {
    distanceKm: billableKm(distanceKm),
    rateCardVersion: card.version,
    items: VEHICLES.map((vehicle) => ({
      vehicle,
      totalCents: priceTrip(card, { type, vehicle, distanceKm, drops }).totalCents,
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
