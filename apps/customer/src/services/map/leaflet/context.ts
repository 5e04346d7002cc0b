import type { Map as LeafletMap, Renderer } from 'leaflet';
import { createContext, useContext } from 'react';

export interface Leaflet {
  map: LeafletMap;
  /** The SVG that holds one layer of lines. */
  rendererFor(layer: number): Renderer;
  /** Runs `draw` now, or when the present zoom ends. The returned function withdraws it. */
  whenNotZooming(draw: () => void): () => void;
}

export const LeafletContext = createContext<Leaflet | null>(null);

export function useLeaflet(): Leaflet {
  const leaflet = useContext(LeafletContext);
  if (!leaflet) throw new Error('Leaflet layers belong inside its Surface.');
  return leaflet;
}
