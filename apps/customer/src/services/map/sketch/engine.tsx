import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { toScreen } from '../camera.ts';
import type { LineProps, MapEngine, MarkerProps } from '../engine.ts';
import { MarkerBox } from '../MarkerBox.tsx';
import { Surface, useSketchView } from './Surface.tsx';

/** Markers and lines are siblings here, and every marker must cover every line. */
const FIRST_MARKER_LAYER = 10;

function Marker(props: MarkerProps): ReactElement {
  const { camera, viewport } = useSketchView();
  const at = toScreen(props.at, camera, viewport);
  return <MarkerBox {...props} {...at} layer={FIRST_MARKER_LAYER + props.layer} />;
}

function Line({ points, color, width, layer }: LineProps): ReactElement {
  const { camera, viewport } = useSketchView();
  const pixels = points.map((point) => toScreen(point, camera, viewport));
  return (
    <Svg
      aria-hidden
      width={viewport.width}
      height={viewport.height}
      style={[StyleSheet.absoluteFill, { zIndex: layer }]}
    >
      <Polyline
        points={pixels.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** Draws in SVG, with no map library and no key. It pans but does not pinch. */
export const sketchEngine: MapEngine = { Surface, Marker, Line };
