import { inOrder } from '@hantar/core';
import { isOptimised } from './draft/checks.ts';
import { slotOf, stopsOf, type Draft, type DraftStop } from './draft/draft.ts';
import { useRouteEstimate, type RouteEstimate, type RouteWish } from './use-route-estimate.ts';

export function wishOf(draft: Draft): RouteWish {
  return {
    stops: draft.pickup ? stopsOf(draft) : [],
    optimise: isOptimised(draft),
    slot: slotOf(draft),
  };
}

/** The draft's route, and its drop-offs in that route's order. */
export function useDraftRoute(draft: Draft): { estimate: RouteEstimate; drops: DraftStop[] } {
  const estimate = useRouteEstimate(wishOf(draft));
  const stops = inOrder(stopsOf(draft), estimate.data?.order);
  return { estimate, drops: stops.filter((stop) => stop !== draft.pickup) };
}
