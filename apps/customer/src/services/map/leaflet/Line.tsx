import { polyline } from 'leaflet';
import { useLayoutEffect, useMemo } from 'react';
import type { LineProps } from '../engine.ts';
import { useLeaflet } from './context.ts';

export function Line({ points, color, width, layer }: LineProps): null {
  const leaflet = useLeaflet();
  const line = useMemo(
    () =>
      polyline([], { interactive: false, smoothFactor: 0.4, renderer: leaflet.rendererFor(layer) }),
    [leaflet, layer],
  );

  useLayoutEffect(() => {
    line.addTo(leaflet.map);
    return () => void line.remove();
  }, [leaflet, line]);

  useLayoutEffect(() => void line.setStyle({ color, weight: width }), [line, color, width]);

  // During a zoom Leaflet scales the drawn lines, so one drawn afresh would be scaled twice.
  useLayoutEffect(
    () => leaflet.whenNotZooming(() => line.setLatLngs(points)),
    [leaflet, line, points],
  );

  return null;
}
