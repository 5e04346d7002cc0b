import { sliceLine, type MeasuredLine } from '@hantar/core';
import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { MapLine, type DriverTrack } from '../../services/map/index.ts';
import { useTheme } from '../../theme/index.ts';
import type { RouteShape } from './use-route.ts';

const WIDTH = { planned: 3, live: 5, casing: 9 };
/** The marker covers more road than this at any zoom, so finer steps would be wasted work. */
const FADE_STEP_METRES = 8;

export function PlannedLine({ route }: { route: RouteShape }): ReactElement {
  const { map } = useTheme().colors;
  return <MapLine points={route.line} color={map.plannedRoute} width={WIDTH.planned} layer={1} />;
}

/** The whole route is drawn faded, and what is still ahead is drawn over it. */
export function LiveLines({
  route,
  track,
}: {
  route: RouteShape;
  track: DriverTrack;
}): ReactElement {
  const { map } = useTheme().colors;
  return (
    <>
      <MapLine points={route.line} color={map.casing} width={WIDTH.casing} layer={0} />
      <MapLine points={route.line} color={map.travelled} width={WIDTH.live} layer={1} />
      <MapLine points={route.beyond} color={map.route} width={WIDTH.live} layer={2} />
      {route.leg && <RestOfLeg leg={route.leg} track={track} />}
    </>
  );
}

function RestOfLeg({ leg, track }: { leg: MeasuredLine; track: DriverTrack }): ReactElement {
  const { map } = useTheme().colors;
  const steps = useStore(track.store, ({ pose }) =>
    Math.round((pose?.travelledMetres ?? 0) / FADE_STEP_METRES),
  );
  const points = useMemo(() => sliceLine(leg, steps * FADE_STEP_METRES, leg.metres), [leg, steps]);
  return <MapLine points={points} color={map.route} width={WIDTH.live} layer={3} />;
}
