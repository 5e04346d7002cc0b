import type { MapEngine } from './engine.ts';
import { leafletEngine } from './leaflet/engine.ts';

export function useMapEngine(): MapEngine {
  return leafletEngine;
}
