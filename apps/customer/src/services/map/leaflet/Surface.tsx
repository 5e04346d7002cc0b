import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { useTheme } from '../../../theme/index.ts';
import { Credits } from '../Credits.tsx';
import type { SurfaceProps } from '../engine.ts';
import { useMapPack } from '../tiles.ts';
import { BaseMap } from './BaseMap.tsx';
import { LeafletContext } from './context.ts';
import { createMap, type MountedMap } from './create-map.ts';

export function Surface({ ref, label, mode, viewport, ...props }: SurfaceProps): ReactElement {
  const { colors } = useTheme();
  const pack = useMapPack();
  const element = useRef<HTMLDivElement>(null);
  const [leaflet, setLeaflet] = useState<MountedMap | null>(null);

  const onGesture = useEffectEvent(props.onGesture);
  const onSettle = useEffectEvent(props.onSettle);
  const onTap = useEffectEvent(props.onTap);
  const initialCamera = useEffectEvent(() => props.initialCamera);

  useLayoutEffect(() => {
    if (!element.current) return;
    const mounted = createMap(element.current, initialCamera(), mode, {
      onGesture: () => onGesture(),
      onSettle: (camera) => onSettle(camera),
      onTap: (point) => onTap(point),
    });
    setLeaflet(mounted);
    return () => void mounted.map.remove();
  }, [mode]);

  useEffect(() => leaflet?.resize(), [leaflet, viewport.width, viewport.height]);

  useImperativeHandle(ref, () => ({
    moveTo: (camera, animated) => leaflet?.moveTo(camera, animated),
  }));

  const style: CSSProperties & Record<`--${string}`, string> = {
    '--focus': colors.focus,
    '--label': colors.textSecondary,
    '--land': colors.map.land,
  };
  return (
    <>
      <div ref={element} className="hantar-map" role="group" aria-label={label} style={style} />
      {leaflet && (
        <LeafletContext value={leaflet}>
          {pack && <BaseMap pack={pack.id} viewport={viewport} keepClear={props.keepClear} />}
          {props.children}
        </LeafletContext>
      )}
      {pack && <Credits pack={pack} bottom={viewport.bottom} />}
    </>
  );
}
