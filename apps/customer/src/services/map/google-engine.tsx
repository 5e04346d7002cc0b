import { MAX_MAP_ZOOM, MIN_MAP_ZOOM, type LatLng } from '@hantar/core';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import GoogleMap, {
  Marker as GoogleMarker,
  Polyline,
  PROVIDER_GOOGLE,
  type Camera as GoogleCamera,
  type LatLng as Coordinate,
} from 'react-native-maps';
import { useTheme } from '../../theme/index.ts';
import { panned, type Camera, type Insets } from './camera.ts';
import type { LineProps, MapEngine, MarkerProps, SurfaceProps } from './engine.ts';

const CAMERA_MOVE_MS = 600;
const FIRST_DRAW_MS = 500;
const MIDDLE = { x: 0.5, y: 0.5 };

function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

function fromCoordinate({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}

// Padding keeps Google's logo clear of a sheet, and also makes its camera aim between the insets.
function toGoogleCamera(camera: Camera, { top, bottom }: Insets): GoogleCamera {
  const { centre, zoom } = panned(camera, 0, (top - bottom) / 2);
  return { center: toCoordinate(centre), zoom, heading: 0, pitch: 0 };
}

function fromGoogleCamera({ center, zoom = MIN_MAP_ZOOM }: GoogleCamera, insets: Insets): Camera {
  return panned({ centre: fromCoordinate(center), zoom }, 0, (insets.bottom - insets.top) / 2);
}

function Surface({ ref, viewport, initialCamera, mode, ...props }: SurfaceProps): ReactElement {
  const { dark } = useTheme();
  const map = useRef<GoogleMap>(null);
  const [ready, setReady] = useState(false);
  const movable = mode !== 'still';

  useImperativeHandle(ref, () => ({
    moveTo(camera, animated) {
      const target = toGoogleCamera(camera, viewport);
      if (animated) map.current?.animateCamera(target, { duration: CAMERA_MOVE_MS });
      else map.current?.setCamera(target);
    },
  }));

  async function reportCamera(): Promise<void> {
    // The native call is rejected once the map has left the screen, when nobody needs the answer.
    const camera = await map.current?.getCamera().catch(() => undefined);
    if (camera) props.onSettle(fromGoogleCamera(camera, viewport));
  }

  return (
    <GoogleMap
      ref={map}
      provider={PROVIDER_GOOGLE}
      testID="google-map"
      accessibilityLabel={props.label}
      style={StyleSheet.absoluteFill}
      pointerEvents={movable ? 'auto' : 'none'}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      initialCamera={toGoogleCamera(initialCamera, viewport)}
      // Android's map throws if it is padded before it is ready.
      mapPadding={
        ready ? { top: viewport.top, bottom: viewport.bottom, left: 0, right: 0 } : undefined
      }
      minZoomLevel={MIN_MAP_ZOOM}
      maxZoomLevel={MAX_MAP_ZOOM}
      scrollEnabled={movable}
      zoomEnabled={movable}
      scrollDuringRotateOrZoomEnabled={mode === 'explore'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && props.onGesture()}
      onRegionChangeComplete={reportCamera}
      onPress={({ nativeEvent }) => props.onTap(fromCoordinate(nativeEvent.coordinate))}
    >
      {props.children}
    </GoogleMap>
  );
}

function Marker({ at, width, height, animated = false, ...props }: MarkerProps): ReactElement {
  // Google copies a marker's view to a bitmap on every frame until it is told to stop.
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <GoogleMarker
      coordinate={toCoordinate(at)}
      anchor={MIDDLE}
      rotation={props.rotation}
      zIndex={props.layer}
      tracksViewChanges={animated || !drawn}
      accessibilityLabel={props.label}
      testID={props.testID}
    >
      {/* Android clips a marker whose view has no fixed size or is flattened away. */}
      <View collapsable={false} style={{ width, height }}>
        {props.children}
      </View>
    </GoogleMarker>
  );
}

function Line({ points, color, width, layer }: LineProps): ReactElement {
  const coordinates = useMemo(() => points.map(toCoordinate), [points]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      zIndex={layer}
      lineCap="round"
      lineJoin="round"
    />
  );
}

export const googleEngine: MapEngine = { Surface, Marker, Line };
