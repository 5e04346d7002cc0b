import { isOptimised } from './draft/checks.ts';
import { dropsInOrder, stopsOf, type Draft, type DraftStop } from './draft/draft.ts';
import { useRouteEstimate, type RouteEstimate } from './use-route-estimate.ts';

/** The draft's route, and its drop-offs in that route's order. */
export function useDraftRoute(draft: Draft): { estimate: RouteEstimate; drops: DraftStop[] } {
  const estimate = useRouteEstimate(draft.pickup ? stopsOf(draft) : [], isOptimised(draft));
  return { estimate, drops: dropsInOrder(draft, estimate.data?.order) };
}
