import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@hantar/core';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import GoogleMap, {
  PROVIDER_GOOGLE,
  type Details,
  type LatLng as Coordinate,
  type Region,
} from 'react-native-maps';
import { useTheme } from '../../../theme/index.ts';
import type { Camera } from '../camera.ts';
import type { SurfaceProps } from '../engine.ts';
import { fromCoordinate, fromGoogleCamera, toGoogleCamera } from './coordinates.ts';
import { beginGesture, type Gesture } from './pinch.ts';

const CAMERA_MOVE_MS = 600;
/** The library never hands `scrollDuringRotateOrZoomEnabled` to the map on iOS. */
const ZOOMS_OFF_CENTRE = Platform.OS === 'ios';

/** Android's map reads the colour scheme once, and markers are drawn once, so each gets a new map. */
export function Surface(props: SurfaceProps): ReactElement {
  const scheme = useTheme().dark ? 'dark' : 'light';
  const cameraRef = useRef(props.initialCamera);
  return <MapInScheme key={scheme} {...props} scheme={scheme} cameraRef={cameraRef} />;
}

interface MapInSchemeProps extends SurfaceProps {
  scheme: 'dark' | 'light';
  /** Where the camera is, or is to go. */
  cameraRef: RefObject<Camera>;
}

function MapInScheme({ ref, cameraRef, viewport, mode, ...props }: MapInSchemeProps): ReactElement {
  const map = useRef<GoogleMap>(null);
  const gesture = useRef<Gesture>(undefined);
  const [ready, setReady] = useState(false);
  const movable = mode !== 'still';

  function moveTo(camera: Camera, animated: boolean): void {
    cameraRef.current = camera;
    // The map drops a move that comes before it is ready.
    if (!ready) return;
    const target = toGoogleCamera(camera, viewport);
    if (animated) map.current?.animateCamera(target, { duration: CAMERA_MOVE_MS });
    else map.current?.setCamera(target);
  }

  useImperativeHandle(ref, () => ({ moveTo }));
  const catchUp = useEffectEvent(() => moveTo(cameraRef.current, false));
  useEffect(() => {
    if (ready) catchUp();
  }, [ready]);

  function start(region: Region, { isGesture }: Details): void {
    if (!isGesture) return;
    if (mode === 'pick' && ZOOMS_OFF_CENTRE) gesture.current ??= beginGesture(region);
    props.onGesture();
  }

  async function settle(): Promise<void> {
    if (!ready) return;
    const pinchedAt = gesture.current?.pinchedAt();
    gesture.current = undefined;
    // The native call is rejected once the map has left the screen, when nobody needs the answer.
    const reported = await map.current?.getCamera().catch(() => undefined);
    if (!reported) return;
    const { centre, zoom } = fromGoogleCamera(reported, viewport);
    cameraRef.current = { centre: pinchedAt ?? centre, zoom };
    props.onSettle(cameraRef.current);
  }

  function tap({ nativeEvent }: { nativeEvent: { coordinate: Coordinate } }): void {
    props.onTap(fromCoordinate(nativeEvent.coordinate));
  }

  return (
    <GoogleMap
      ref={map}
      provider={PROVIDER_GOOGLE}
      testID="google-map"
      accessibilityLabel={props.label}
      style={StyleSheet.absoluteFill}
      pointerEvents={movable ? 'auto' : 'none'}
      userInterfaceStyle={props.scheme}
      initialCamera={toGoogleCamera(props.initialCamera, viewport)}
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
      onRegionChangeStart={start}
      onRegionChange={(region) => gesture.current?.follow(region)}
      onRegionChangeComplete={settle}
      onPress={tap}
      // A tap on a shop or a station comes here instead.
      onPoiClick={tap}
    >
      {props.children}
    </GoogleMap>
  );
}
