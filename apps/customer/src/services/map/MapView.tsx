import type { LatLng } from '@hantar/core';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useReducedMotion } from '../../ui/index.ts';
import type { Camera, Viewport } from './camera.ts';
import type { LineProps, MapEngine, MarkerProps, SurfaceHandle, SurfaceProps } from './engine.ts';
import { useMapEngine } from './use-map-engine';

interface MapViewProps extends Pick<SurfaceProps, 'label' | 'mode' | 'keepClear'> {
  viewport: Viewport;
  /** The map moves here whenever this is a new object, unless it is `free`. */
  camera: Camera;
  /** Leaves the camera wherever a person has put it. */
  free?: boolean;
  onGesture?(): void;
  onSettle?(camera: Camera): void;
  onTap?(point: LatLng): void;
  children?: ReactNode;
}

const MapContext = createContext<{ engine: MapEngine; zoom: number } | null>(null);

function useEnclosingMap(): { engine: MapEngine; zoom: number } {
  const map = useContext(MapContext);
  if (!map) throw new Error('Markers and lines belong inside a MapView.');
  return map;
}

/** A map that fills its parent. Its children are `MapMarker`s and `MapLine`s. */
export function MapView(props: MapViewProps): ReactElement {
  const { camera, free = false } = props;
  const engine = useMapEngine();
  const surface = useRef<SurfaceHandle>(null);
  const reducedMotion = useReducedMotion();
  const [settledZoom, setSettledZoom] = useState<number>();
  const zoom = settledZoom ?? camera.zoom;
  const context = useMemo(() => ({ engine, zoom }), [engine, zoom]);

  // Lines are not redrawn during a flight, so a still map would show new stops without their route.
  const flies = !reducedMotion && props.mode !== 'still';
  useEffect(() => {
    if (!free) surface.current?.moveTo(camera, flies);
  }, [camera, free, flies]);

  return (
    <MapContext value={context}>
      <engine.Surface
        ref={surface}
        label={props.label}
        mode={props.mode}
        viewport={props.viewport}
        keepClear={props.keepClear}
        initialCamera={camera}
        onGesture={() => props.onGesture?.()}
        onTap={(point) => props.onTap?.(point)}
        onSettle={(settled) => {
          setSettledZoom(settled.zoom);
          props.onSettle?.(settled);
        }}
      >
        {props.children}
      </engine.Surface>
    </MapContext>
  );
}

export function MapMarker(props: MarkerProps): ReactElement {
  const { engine } = useEnclosingMap();
  return <engine.Marker {...props} />;
}

export function MapLine(props: LineProps): ReactElement | null {
  const { engine } = useEnclosingMap();
  return props.points.length > 1 ? <engine.Line {...props} /> : null;
}

/** The zoom at which the enclosing map last came to rest. */
export function useMapZoom(): number {
  return useEnclosingMap().zoom;
}
