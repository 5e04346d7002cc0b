import './leaflet.css';
import type { MapEngine } from '../engine.ts';
import { Line } from './Line.tsx';
import { Marker } from './Marker.tsx';
import { Surface } from './Surface.tsx';

export const leafletEngine: MapEngine = { Surface, Marker, Line };
