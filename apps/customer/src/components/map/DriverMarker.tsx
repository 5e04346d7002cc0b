import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { MapMarker, type DriverTrack } from '../../services/map/index.ts';
import { useTheme } from '../../theme/index.ts';
import { MARKER_LAYERS } from './layers.ts';

const SIZE = 48;

/** Renders on each frame of a glide, so it holds nothing but the marker. */
export function DriverMarker({ track }: { track: DriverTrack }): ReactElement | null {
  const pose = useStore(track.store, (state) => state.pose);
  if (!pose) return null;
  return (
    <MapMarker
      at={pose}
      rotation={pose.heading}
      width={SIZE}
      height={SIZE}
      layer={MARKER_LAYERS.driver}
      label="Driver"
      testID="driver-marker"
    >
      <DriverDot />
    </MapMarker>
  );
}

const DriverDot = memo(function DriverDot() {
  const { map } = useTheme().colors;
  return (
    <Svg width={SIZE} height={SIZE} viewBox="-24 -24 48 48">
      <Circle r={24} fill={map.driverHalo} />
      <Circle r={14.5} fill={map.driver} stroke={map.pinRing} strokeWidth={3} />
      <Path d="M0 -8 6 6.5 0 3.5 -6 6.5Z" fill={map.pinRing} />
    </Svg>
  );
});
