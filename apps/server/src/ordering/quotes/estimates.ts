import {
  billableKm,
  expectedPickup,
  offersFor,
  Refusal,
  type api,
  type Estimate,
  type OpenTrip,
  type ParsedInputOf,
  type RateCard,
} from '@hantar/core';
import type { Services } from '../../platform/services.ts';
import { betterPickup } from './better-pickup.ts';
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
  { clock, config, geo }: Services,
  { type, stops, optimise, scheduledAt, distanceKm, drops }: EstimateRequest,
): Promise<Estimate> {
  if (distanceKm !== undefined && stops === undefined) {
    return priceAll(config.rateCard, { type, distanceKm, drops });
  }
  if (stops !== undefined && distanceKm === undefined) {
    const now = clock.now();
    const request = { stops, optimise, pickupAt: expectedPickup(scheduledAt ?? null, now) };
    const route = await planRoute(geo, request);
    route.betterPickup = await betterPickup(geo, request, route, now);
    const trip = { type, distanceKm: route.distanceKm, drops: stops.length - 1 };
    return { route, ...priceAll(config.rateCard, trip) };
  }
  throw new Refusal('invalid', 'Give either the stops or a distance, and not both.');
}
