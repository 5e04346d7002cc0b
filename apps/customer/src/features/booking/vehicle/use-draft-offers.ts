import type { PlannedRoute } from '@hantar/core';
import { useMeta } from '../../../services/data/meta.ts';
import { parcelsOf, type Draft } from '../draft/draft.ts';
import { compareVehicles, type Comparison } from './compare.ts';

/** The vehicles for a draft, once the rate card is known. Their prices count only with a route. */
export function useDraftOffers(
  draft: Draft,
  route: PlannedRoute | undefined,
): Comparison | undefined {
  const card = useMeta().data?.rateCard;
  const trip = {
    type: draft.type,
    distanceKm: route?.distanceKm ?? 0,
    drops: Math.max(draft.drops.length, 1),
  };
  return card && compareVehicles(card, trip, parcelsOf(draft), draft.vehicle);
}
