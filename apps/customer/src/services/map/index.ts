export {
  createFollower,
  fitCamera,
  isSameCamera,
  ISLAND_CENTRE,
  type Camera,
  type Insets,
  type Viewport,
} from './camera.ts';
export { createDriverTrack, type DriverFeed, type DriverTrack } from './driver-track.ts';
export { MapLine, MapMarker, MapView, useMapZoom } from './MapView.tsx';
export { loadTilesAhead, useMapPack } from './tiles.ts';
