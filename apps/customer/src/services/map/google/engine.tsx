import { useMemo, type ReactElement } from 'react';
import { Polyline } from 'react-native-maps';
import type { LineProps, MapEngine } from '../engine.ts';
import { toCoordinate } from './coordinates.ts';
import { Marker } from './Marker.tsx';
import { Surface } from './Surface.tsx';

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
