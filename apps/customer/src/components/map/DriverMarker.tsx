import { VEHICLE_NAMES, type Vehicle } from '@hantar/core';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { MapMarker, type DriverTrack } from '../../services/map/index.ts';
import { iconSize, useTheme } from '../../theme/index.ts';
import { Icon } from '../../ui/index.ts';
import { VEHICLE_ICONS } from '../vehicle-icons.ts';
import { MARKER_LAYERS } from './layers.ts';

const SIZE = 60;

interface DriverMarkerProps {
  track: DriverTrack;
  vehicle: Vehicle;
}

/**
 * A disc that points the way, under a vehicle that stays upright. It renders on each frame of a
 * glide, so it holds nothing else.
 */
export function DriverMarker({ track, vehicle }: DriverMarkerProps): ReactElement | null {
  const pose = useStore(track.store, (state) => state.pose);
  if (!pose) return null;
  return (
    <>
      <MapMarker
        at={pose}
        rotation={pose.heading}
        width={SIZE}
        height={SIZE}
        layer={MARKER_LAYERS.driver}
        label={`Driver: ${VEHICLE_NAMES[vehicle]}`}
        testID="driver-marker"
      >
        <Disc />
      </MapMarker>
      <MapMarker
        at={pose}
        width={iconSize.control}
        height={iconSize.control}
        layer={MARKER_LAYERS.vehicle}
      >
        <Glyph vehicle={vehicle} />
      </MapMarker>
    </>
  );
}

const Disc = memo(function Disc() {
  const { map } = useTheme().colors;
  return (
    <Svg width={SIZE} height={SIZE} viewBox="-30 -30 60 60">
      <Circle r={29} fill={map.driverHalo} />
      <Path
        d="M0 -27 7.5 -16.4A18 18 0 1 1 -7.5 -16.4Z"
        fill={map.driver}
        stroke={map.pinRing}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
});

const Glyph = memo(function Glyph({ vehicle }: { vehicle: Vehicle }) {
  return <Icon icon={VEHICLE_ICONS[vehicle]} color={useTheme().colors.map.pinRing} />;
});
