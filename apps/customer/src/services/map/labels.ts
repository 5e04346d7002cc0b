import { LABEL_KINDS, type LatLng, type MapLabel, type Pixel } from '@hantar/core';
import { toScreen, type Camera, type Viewport } from './camera.ts';

export const LABEL_FONTS = {
  town: { fontSize: 11, fontWeight: '500' },
  neighbourhood: { fontSize: 10, fontWeight: '500' },
  landmark: { fontSize: 10, fontWeight: '500' },
  road: { fontSize: 10, fontWeight: '400' },
  shop: { fontSize: 10, fontWeight: '400' },
  block: { fontSize: 10, fontWeight: '400' },
} as const;

export interface PlacedLabel extends MapLabel, Pixel {
  key: string;
}

interface Box extends PlacedLabel {
  halfWidth: number;
  halfHeight: number;
}

/** A generous mean letter width for the system fonts, as a share of their size. */
const LETTER_WIDTH = 0.6;
/** Half a marker's width, and also the gap between names. */
const CLEARANCE = 15;
const EDGE = { side: 6, credits: 16 };
const SAME_NAME_GAP = 260;

/** Chooses the names to show: whole, clear of `keepClear` and of each other, the more important first. */
export function placeLabels(
  labels: readonly MapLabel[],
  keepClear: readonly LatLng[],
  camera: Camera,
  viewport: Viewport,
): PlacedLabel[] {
  const obstacles = keepClear.map((point) => toScreen(point, camera, viewport));
  const boxes = labels
    .map((label) => boxOf(label, toScreen(label, camera, viewport)))
    .filter((box) => isWithin(box, viewport) && !obstacles.some((at) => isNear(box, at, 0, 0)))
    .sort((a, b) => rankOf(a) - rankOf(b) || (a.key < b.key ? -1 : 1));

  const placed: Box[] = [];
  for (const box of boxes) {
    if (!placed.some((other) => crowds(box, other))) placed.push(box);
  }
  return placed;
}

function rankOf({ kind }: MapLabel): number {
  return LABEL_KINDS.indexOf(kind);
}

function boxOf(label: MapLabel, at: Pixel): Box {
  const { fontSize } = LABEL_FONTS[label.kind];
  const length = label.name.length * fontSize * LETTER_WIDTH;
  const cos = Math.abs(Math.cos((label.angle * Math.PI) / 180));
  const sin = Math.abs(Math.sin((label.angle * Math.PI) / 180));
  return {
    ...label,
    ...at,
    key: `${label.name} ${label.lat} ${label.lng}`,
    halfWidth: (length * cos + fontSize * sin) / 2,
    halfHeight: (length * sin + fontSize * cos) / 2,
  };
}

function isWithin({ x, y, halfWidth, halfHeight }: Box, viewport: Viewport): boolean {
  const floor = viewport.height - viewport.bottom - EDGE.credits;
  return (
    Math.min(x, viewport.width - x) >= halfWidth + EDGE.side &&
    Math.min(y - EDGE.side, floor - y) >= halfHeight
  );
}

function crowds(a: Box, b: Box): boolean {
  const repeats = a.name === b.name && Math.hypot(a.x - b.x, a.y - b.y) < SAME_NAME_GAP;
  return repeats || isNear(a, b, b.halfWidth, b.halfHeight);
}

function isNear(box: Box, at: Pixel, halfWidth: number, halfHeight: number): boolean {
  return (
    Math.abs(box.x - at.x) < box.halfWidth + halfWidth + CLEARANCE &&
    Math.abs(box.y - at.y) < box.halfHeight + halfHeight + CLEARANCE
  );
}
