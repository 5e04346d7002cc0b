import { divIcon, DomUtil, marker } from 'leaflet';
import { useLayoutEffect, useMemo, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { MarkerProps } from '../engine.ts';
import { MarkerBox } from '../MarkerBox.tsx';
import { useLeaflet } from './context.ts';

/** Leaflet adds a marker's pixel row to its z-index, and layers must outweigh that. */
const Z_INDEX_PER_LAYER = 10_000;

export function Marker(props: MarkerProps): ReactElement {
  const { map } = useLeaflet();
  const { lat, lng } = props.at;
  const { content, pin } = useMemo(() => {
    const html = document.createElement('div');
    const icon = divIcon({ html, className: '', iconSize: [0, 0] });
    return { content: html, pin: marker([0, 0], { icon, interactive: false, keyboard: false }) };
  }, []);

  useLayoutEffect(() => {
    pin.addTo(map);
    return () => void pin.remove();
  }, [map, pin]);

  useLayoutEffect(() => {
    pin.setZIndexOffset(props.layer * Z_INDEX_PER_LAYER).setLatLng({ lat, lng });
    // Leaflet rounds to whole pixels, which makes a slow glide stutter.
    const icon = pin.getElement();
    if (icon) DomUtil.setPosition(icon, map.project({ lat, lng }).subtract(map.getPixelOrigin()));
  }, [map, pin, lat, lng, props.layer]);

  return createPortal(<MarkerBox {...props} x={0} y={0} />, content);
}
