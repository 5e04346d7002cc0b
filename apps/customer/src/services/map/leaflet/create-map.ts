import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@hantar/core';
import { map as leafletMap, svg, type Map as LeafletMap, type Renderer } from 'leaflet';
import { isSameCamera, type Camera } from '../camera.ts';
import type { SurfaceHandle, SurfaceProps } from '../engine.ts';
import type { Leaflet } from './context.ts';

export interface MountedMap extends Leaflet, SurfaceHandle {
  resize(): void;
}

type Listeners = Pick<SurfaceProps, 'onGesture' | 'onSettle' | 'onTap'>;

const FLIGHT_SECONDS = 0.6;
const LINE_PANES_Z_INDEX = 400;

export function cameraOf(map: LeafletMap): Camera {
  const { lat, lng } = map.getCenter();
  return { centre: { lat, lng }, zoom: map.getZoom() };
}

export function createMap(
  element: HTMLElement,
  camera: Camera,
  mode: SurfaceProps['mode'],
  listeners: Listeners,
): MountedMap {
  const movable = mode !== 'still';
  const zooming = mode === 'pick' ? 'center' : movable;
  const map = leafletMap(element, {
    center: camera.centre,
    zoom: camera.zoom,
    minZoom: MIN_MAP_ZOOM,
    maxZoom: MAX_MAP_ZOOM,
    zoomSnap: 0,
    wheelPxPerZoomLevel: 30,
    keyboardPanDelta: mode === 'pick' ? 24 : 80,
    dragging: movable,
    keyboard: movable,
    touchZoom: zooming,
    scrollWheelZoom: zooming,
    doubleClickZoom: mode === 'explore',
    boxZoom: false,
    zoomControl: false,
    attributionControl: false,
    // A screen under another has no size, which would send the camera astray.
    trackResize: false,
    // Its timer outlives a removed map, and then throws.
    zoomAnimation: false,
  });

  // Leaflet starts a move within the call that asks for it, so any other start is a person's.
  let directing = false;
  map.on('movestart', () => directing || listeners.onGesture());
  map.on('moveend', () => listeners.onSettle(cameraOf(map)));
  map.on('click', ({ latlng: { lat, lng } }) => listeners.onTap({ lat, lng }));

  let isZooming = false;
  map.on('zoomstart', () => (isZooming = true));
  map.on('moveend', () => (isZooming = false));

  const renderers = new Map<number, Renderer>();
  const isShown = (): boolean => element.clientWidth > 0;

  return {
    map,

    moveTo(target, animated) {
      directing = true;
      if (animated && isShown() && !isSameCamera(cameraOf(map), target)) {
        map.flyTo(target.centre, target.zoom, { duration: FLIGHT_SECONDS });
      } else {
        map.setView(target.centre, target.zoom, { animate: false });
      }
      directing = false;
    },

    resize() {
      if (isShown()) map.invalidateSize();
    },

    rendererFor(layer) {
      const known = renderers.get(layer);
      if (known) return known;
      const pane = `lines-${layer}`;
      map.createPane(pane).style.zIndex = String(LINE_PANES_Z_INDEX + layer);
      const renderer = svg({ pane, padding: 1 });
      renderers.set(layer, renderer);
      return renderer;
    },

    whenNotZooming(draw) {
      if (isZooming) map.once('moveend', draw);
      else draw();
      return () => map.off('moveend', draw);
    },
  };
}
