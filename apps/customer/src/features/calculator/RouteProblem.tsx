import { latLngSchema, stopListOf, type LatLng } from '@hantar/core';
import type { ReactElement } from 'react';
import { useOnline } from '../../services/server/connection.ts';
import { messageOf } from '../../services/server/failures.ts';
import { Banner } from '../../ui/index.ts';
import type { RouteEstimate } from '../booking/use-route-estimate.ts';

const placesSchema = stopListOf(latLngSchema);

interface RouteProblemProps {
  places: LatLng[];
  route: RouteEstimate;
  onUseDistance: () => void;
}

/** Says why there is no price by route, when waiting will not bring one. */
export function RouteProblem({
  places,
  route,
  onUseDistance,
}: RouteProblemProps): ReactElement | null {
  const online = useOnline();
  if (route.data) return null;

  if (!online) {
    const action = { label: 'Enter a distance', onPress: onUseDistance };
    return <Banner kind="info" message="Finding a route needs a connection." action={action} />;
  }
  if (route.error) {
    const action = { label: 'Try again', onPress: () => void route.refetch() };
    return <Banner kind="error" message={messageOf(route.error)} action={action} />;
  }
  const issue = places.length > 1 && placesSchema.safeParse(places).error?.issues[0];
  return issue ? <Banner kind="error" message={issue.message} /> : null;
}
