export type { Geo, Located, PlanOptions, Unserved } from './geo.ts';
export { loadGeo } from './load.ts';
export { MapError } from './map-error.ts';
export { bestDropOrder } from './ordering/best-drop-order.ts';
export type { OrderLimits, SecondsWindow } from './ordering/limits.ts';
export { hasPack } from './pack/store.ts';
export { liftPostalCode, liftUnit, looksLikeStreet } from './search/address-parts.ts';
