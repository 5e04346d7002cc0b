export type { Geo, Trip, Unserved } from './geo.ts';
