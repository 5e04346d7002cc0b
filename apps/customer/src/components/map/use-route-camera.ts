import { sliceLine, type LatLng } from '@hantar/core';
import { useMemo, useSyncExternalStore } from 'react';
import {
  createFollower,
  type Camera,
  type DriverTrack,
  type Viewport,
} from '../../services/map/index.ts';
import type { RouteShape } from './use-route.ts';

/** `driver` frames the driver and the next stop; `route` frames everything; `free` is by hand. */
export type Framing = 'driver' | 'route' | 'free';

/** The camera for a framing. A driver's fix causes a render only if the camera has to move. */
export function useRouteCamera(
  framing: Framing,
  route: RouteShape,
  track: DriverTrack,
  viewport: Viewport,
): Camera {
  const read = useMemo(
    () => createReader(framing, route, track, viewport),
    [framing, route, track, viewport],
  );
  return useSyncExternalStore(track.store.subscribe, read);
}

function createReader(
  framing: Framing,
  route: RouteShape,
  track: DriverTrack,
  viewport: Viewport,
): () => Camera {
  const follow = createFollower(viewport);
  let last: { target: unknown; camera: Camera } | undefined;

  function pointsToShow(): LatLng[] {
    const { target } = track.store.getState();
    const { stops, line, nextStop, leg } = route;
    if (!target || !nextStop || framing === 'free') return [...stops, ...line];
    if (framing === 'route') return [...stops, ...line, target];
    return [target, nextStop, ...(leg ? sliceLine(leg, target.travelledMetres, leg.metres) : [])];
  }

  return () => {
    const { target } = track.store.getState();
    if (last?.target !== target) last = { target, camera: follow(pointsToShow()) };
    return last.camera;
  };
}
