.leaflet-container.hantar-map {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: none;
  font-family: system-ui, sans-serif;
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
.hantar-map canvas.leaflet-tile {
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
