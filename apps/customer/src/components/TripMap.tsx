import type { Leg, Vehicle } from '@hantar/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import {
  createDriverTrack,
  MapView,
  type DriverFeed,
  type Insets,
  type Viewport,
} from '../services/map/index.ts';
import { RoundButton, useReducedMotion } from '../ui/index.ts';
import { DriverMarker } from './map/DriverMarker.tsx';
import { MapBox } from './map/MapBox.tsx';
import { MapButtons } from './map/MapButtons.tsx';
import { LiveLines, PlannedLine } from './map/RouteLines.tsx';
import { SearchPulse } from './map/SearchPulse.tsx';
import type { MapStop } from './map/stop-groups.ts';
import { StopMarkers } from './map/StopMarkers.tsx';
import { useRouteCamera, type Framing } from './map/use-route-camera.ts';
import { useRoute } from './map/use-route.ts';

interface TripMapProps {
  /** In driving order, the pickup first. An order's stops fit as they are. */
  stops: readonly MapStop[];
  /** The road from each stop to the next. */
  legs?: readonly Pick<Leg, 'line'>[];
  /** The driver's road to the pickup. */
  approach?: Pick<Leg, 'line'> | null;
  /** `preview` is a thin red line. `tracking` is a dark one that fades behind the driver. */
  variant?: 'preview' | 'tracking';
  /** Lets people pan and zoom. A still map leaves those gestures to the page. */
  interactive?: boolean;
  /** Pulses around the pickup. */
  searching?: boolean;
  /** The map subscribes to this, so a new position does not render the screen. */
  driver?: DriverFeed;
  /** What the driver's marker shows. */
  vehicle?: Vehicle;
  /** What a header or a sheet hides. The route, the buttons and the credits stay clear of it. */
  insets?: Partial<Insets>;
  /** Must give the map a size. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A delivery's stops and route, and its driver if it has one. */
export function TripMap({ testID = 'route-map', ...props }: TripMapProps): ReactElement {
  return (
    <MapBox insets={props.insets} style={props.style} testID={testID}>
      {(viewport) => <SizedTripMap {...props} viewport={viewport} />}
    </MapBox>
  );
}

function SizedTripMap({
  stops,
  legs = [],
  approach,
  variant = 'preview',
  interactive = false,
  searching = false,
  driver,
  vehicle = 'car',
  viewport,
}: TripMapProps & { viewport: Viewport }): ReactElement {
  const route = useRoute(stops, legs, approach?.line);
  const glides = !useReducedMotion();
  const track = useMemo(() => createDriverTrack({ glides }), [glides]);
  useEffect(() => track.follow(driver, route.leg), [track, driver, route.leg]);
  const hasDriver = useStore(track.store, ({ target }) => target !== null);

  const [framing, setFraming] = useState<Framing>(interactive ? 'driver' : 'route');
  const camera = useRouteCamera(framing, route, track, viewport);
  const [pickup] = route.stops;

  return (
    <>
      <MapView
        label="Map of the route"
        mode={interactive ? 'explore' : 'still'}
        viewport={viewport}
        camera={camera}
        keepClear={route.footprint}
        free={framing === 'free'}
        onGesture={() => setFraming('free')}
      >
        {variant === 'preview' ? (
          <PlannedLine route={route} />
        ) : (
          <LiveLines route={route} track={track} />
        )}
        {searching && pickup && <SearchPulse at={pickup} />}
        <StopMarkers stops={stops} />
        <DriverMarker track={track} vehicle={vehicle} />
      </MapView>
      {interactive && (hasDriver || framing === 'free') && (
        <MapButtons bottomInset={viewport.bottom}>
          <RoundButton
            variant="floating"
            testID="map-framing"
            icon={framing === 'driver' ? Maximize : LocateFixed}
            label={framing === 'driver' ? 'Show the whole route' : 'Recentre the map'}
            onPress={() => setFraming(framing === 'driver' ? 'route' : 'driver')}
          />
        </MapButtons>
      )}
    </>
  );
}
