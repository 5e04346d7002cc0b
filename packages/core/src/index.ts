export * from './contract/endpoint.ts';
export * from './contract/places.ts';
export * from './geometry.ts';
export * from './polyline.ts';
export * from './progress.ts';
