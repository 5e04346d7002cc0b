import { readDistance, type OpenTrip } from '@hantar/core';
import { slotOf } from '../booking/draft/draft.ts';
import {
  useRouteEstimate,
  type RouteEstimate,
  type RouteWish,
} from '../booking/use-route-estimate.ts';
import { placesOf, type Calculation } from './calculation.ts';

export interface CalculatedTrip {
  /** Nothing of the way has been entered yet. */
  isBlank: boolean;
  /** Missing until the distance is known, so that no price outlives the places it was for. */
  trip: OpenTrip | undefined;
  wish: RouteWish;
  route: RouteEstimate;
}

/** What to price. By distance it needs no network. */
export function useTrip(calculation: Calculation): CalculatedTrip {
  const { mode, type, optimise, distance, dropCount } = calculation;
  const places = mode === 'route' ? placesOf(calculation) : [];
  const wish = {
    stops: places,
    optimise: optimise && places.length > 2,
    slot: slotOf(calculation),
  };
  const route = useRouteEstimate(wish);

  const [distanceKm, drops, isBlank] =
    mode === 'route'
      ? [route.data?.distanceKm, places.length - 1, places.length < 2]
      : [readDistance(distance).value, dropCount, distance.trim() === ''];
  const trip = distanceKm === undefined ? undefined : { type, distanceKm, drops };
  return { isBlank, trip, wish, route };
}
