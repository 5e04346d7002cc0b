export { readAddress, splitAddress } from './address/read.ts';
export type { AddressPart, WrittenAddress } from './address/read.ts';
export type { Located } from '@hantar/core';
export type { Geo, PlanOptions, Unserved } from './geo.ts';
export { loadGeo } from './load.ts';
export { MapError } from './map-error.ts';
export { bestDropOrder } from './ordering/best-drop-order.ts';
export type { OrderLimits, SecondsWindow } from './ordering/limits.ts';
export { hasPack } from './pack/store.ts';
