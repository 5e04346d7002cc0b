import {
  createContext,
  useContext,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { panned, type Camera, type Viewport } from '../camera.ts';
import { Credits } from '../Credits.tsx';
import type { SurfaceProps } from '../engine.ts';
import { useMapPack } from '../tiles.ts';
import { BaseMap } from './BaseMap.tsx';

interface SketchView {
  camera: Camera;
  viewport: Viewport;
}

/** A finger that strays less than this has tapped. */
const TAP_SLOP = 6;

const SketchContext = createContext<SketchView | null>(null);

export function useSketchView(): SketchView {
  const view = useContext(SketchContext);
  if (!view) throw new Error('Sketch layers belong inside its Surface.');
  return view;
}

export function Surface({ ref, viewport, mode, ...props }: SurfaceProps): ReactElement {
  const pack = useMapPack();
  const [camera, setCamera] = useState(props.initialCamera);
  // The drawing slides under the finger, and is drawn afresh when the finger lifts.
  const [drag, setDrag] = useState<{ x: number; y: number } | null>(null);
  const touchedAt = useRef({ x: 0, y: 0 });
  const view = useMemo(() => ({ camera, viewport }), [camera, viewport]);

  function settle(next: Camera): void {
    setCamera(next);
    setDrag(null);
    props.onSettle(next);
  }

  useImperativeHandle(ref, () => ({ moveTo: settle }));

  function move({ nativeEvent }: GestureResponderEvent): void {
    const x = nativeEvent.pageX - touchedAt.current.x;
    const y = nativeEvent.pageY - touchedAt.current.y;
    if (!drag && Math.hypot(x, y) < TAP_SLOP) return;
    if (!drag) props.onGesture();
    setDrag({ x, y });
  }

  function release({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    if (drag) return settle(panned(camera, -drag.x, -drag.y));
    const tapped = panned(camera, locationX - viewport.width / 2, locationY - viewport.height / 2);
    props.onTap(tapped.centre);
  }

  const slide = [{ translateX: drag?.x ?? 0 }, { translateY: drag?.y ?? 0 }];
  return (
    <View
      role="group"
      aria-label={props.label}
      testID="sketch-map"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => mode !== 'still'}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        touchedAt.current = { x: pageX, y: pageY };
      }}
      onResponderMove={move}
      onResponderRelease={release}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => setDrag(null)}
    >
      <View style={[StyleSheet.absoluteFill, { pointerEvents: 'none', transform: slide }]}>
        {pack && <BaseMap pack={pack.id} keepClear={props.keepClear} {...view} />}
        <SketchContext value={view}>{props.children}</SketchContext>
      </View>
      {pack && <Credits pack={pack} bottom={viewport.bottom} />}
    </View>
  );
}
