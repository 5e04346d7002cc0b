import {
  atTimeOfDay,
  DAY,
  epochOf,
  isMorePunctual,
  punctualityOf,
  singaporeDate,
  type Punctuality,
} from '@hantar/core';
import { serverNow } from '../../../services/server/clock.ts';
import { canOptimise } from '../draft/checks.ts';
import type { Draft } from '../draft/draft.ts';
import { useAmending } from '../draft/store.ts';
import { wishOf } from '../use-draft-route.ts';
import { useRouteEstimate, type RouteWish } from '../use-route-estimate.ts';

/** A way to plan the route, and how it would meet the windows. */
export type Plan = Omit<RouteWish, 'stops'> & Punctuality;

/** The plan as wished and, if the server knows of a better pickup time, the plan with that. */
function usePlans(wish: RouteWish, isWanted: boolean): Plan[] {
  const { data, arrivals } = useRouteEstimate(isWanted ? wish : { ...wish, stops: [] });
  if (!data) return [];
  const plan = { ...wish, ...punctualityOf(arrivals) };
  const better = data.betterPickup;
  return better ? [plan, { ...plan, ...better, slot: epochOf(better.at) }] : [plan];
}

/** The first of the most punctual plans, so list those that change least first. */
function bestOf([first, ...others]: Plan[]): Plan | undefined {
  return first && others.reduce((best, plan) => (isMorePunctual(plan, best) ? plan : best), first);
}

/** The least change that suits the draft's windows better: its order, its time, or tomorrow. */
export function useWindowRemedy(draft: Draft): Plan | undefined {
  const now = serverNow();
  const wish = wishOf(draft);
  const reordered = { ...wish, optimise: canOptimise(draft) };
  const hasWindows = draft.drops.some(({ window }) => window?.from ?? window?.to);
  const sameDay = [...usePlans(wish, hasWindows), ...usePlans(reordered, hasWindows)];

  // Only today can be too far gone for a window.
  const isToday = singaporeDate(wish.slot ?? now) === singaporeDate(now);
  const tomorrow = { ...reordered, slot: atTimeOfDay(now + DAY, '10:00') };
  const nextDay = usePlans(tomorrow, isToday && Boolean(bestOf(sameDay)?.lateStops));

  const mayMove = useAmending().scope === 'everything';
  const best = bestOf([...sameDay, ...nextDay].filter(({ slot }) => mayMove || slot === wish.slot));
  return best?.optimise === wish.optimise && best.slot === wish.slot ? undefined : best;
}
