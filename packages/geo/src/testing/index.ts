export { pathMetres } from '../ordering/best-drop-order.ts';
export { pointAt } from '../pack/roads.ts';
export { readPack } from '../pack/store.ts';
export { linkAt, secondsToDrive } from '../routing/network.ts';
export { fullPackFolder, geoDataFile } from './full-pack.ts';
export { busLegs, errorsOn, referenceTrips, straightLineError } from './references.ts';
export { orderCases, type OrderCase } from './order-cases.ts';
export type { StreetAddress } from '../pack/source.ts';
export { createGazetteer } from '../search/index.ts';
