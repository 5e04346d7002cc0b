import { useEffect, useState } from 'react';
import type { MapEngine } from './engine.ts';
import { sketchEngine } from './sketch/engine.tsx';

let leaflet: MapEngine | null = null;

/** Leaflet downloads with the first map shown. If it cannot, as when offline, the sketch serves. */
export function useMapEngine(): MapEngine | null {
  const [engine, setEngine] = useState(leaflet);

  useEffect(() => {
    import('./leaflet/engine.ts').then(
      ({ leafletEngine }) => setEngine((leaflet = leafletEngine)),
      () => setEngine(sketchEngine),
    );
  }, []);

  return engine;
}
