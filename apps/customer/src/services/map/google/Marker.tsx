import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Marker as GoogleMarker } from 'react-native-maps';
import type { MarkerProps } from '../engine.ts';
import { toCoordinate } from './coordinates.ts';

const FIRST_DRAW_MS = 500;
const FRAME_MS = 50;
const MIDDLE = { x: 0.5, y: 0.5 };

export function Marker({
  at,
  width,
  height,
  animated = false,
  ...props
}: MarkerProps): ReactElement {
  const marker = useRef<ComponentRef<typeof GoogleMarker>>(null);

  // Google copies a marker's view to a bitmap again and again, until it is told to stop.
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);

  // Android stops by itself once the layout is still, and an animation changes no layout.
  useEffect(() => {
    if (!animated || Platform.OS !== 'android') return undefined;
    const timer = setInterval(() => marker.current?.redraw(), FRAME_MS);
    return () => clearInterval(timer);
  }, [animated]);

  return (
    <GoogleMarker
      ref={marker}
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
