/* Stands in for Leaflet's own sheet, which is mostly for controls and names images that cannot be bundled. */

.hantar-map {
  position: absolute;
  inset: 0;
  z-index: 0;
  overflow: hidden;
  border-radius: inherit;
  outline: none;
  font-family: system-ui, sans-serif;
  -webkit-user-select: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

.leaflet-touch-drag {
  cursor: grab;
  touch-action: none;
}

.leaflet-pane,
.leaflet-pane > svg,
.leaflet-layer,
.leaflet-tile-container,
.leaflet-tile,
.leaflet-marker-icon {
  position: absolute;
  top: 0;
  left: 0;
  transform-origin: 0 0;
  pointer-events: none;
}

.leaflet-tile-pane {
  z-index: 200;
}

.leaflet-marker-pane {
  z-index: 600;
}

/* The map's own layers would cover an outline. */
.hantar-map:focus-visible::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1000;
  border: 2px solid var(--focus);
  border-radius: inherit;
  pointer-events: none;
}

/* Tiles overlap by a pixel, or hairlines show between them at a fractional zoom. */
.leaflet-tile {
  width: 257px !important;
  height: 257px !important;
}

/* Names are generated content, so that they are neither read out nor found by a page search. */
.hantar-map-label::after {
  content: attr(data-name);
  position: absolute;
  transform: translate(-50%, -50%);
  white-space: nowrap;
  color: var(--label);
  -webkit-text-stroke: 3px var(--land);
  paint-order: stroke;
}
