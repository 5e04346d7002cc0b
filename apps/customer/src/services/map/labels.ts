import { LABEL_KINDS, type MapLabel, type Pixel } from '@hantar/core';
import { toScreen, type Camera, type Viewport } from './camera.ts';

export const LABEL_FONTS = {
  town: { fontSize: 12, fontWeight: '600' },
  neighbourhood: { fontSize: 11, fontWeight: '500' },
  landmark: { fontSize: 11, fontWeight: '500' },
  road: { fontSize: 10, fontWeight: '400' },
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
const CLEARANCE = 14;
const SAME_NAME_GAP = 260;

/** Chooses the names to show: whole, apart from each other, and the more important first. */
export function placeLabels(labels: MapLabel[], camera: Camera, viewport: Viewport): PlacedLabel[] {
  const boxes = labels
    .map((label) => boxOf(label, toScreen(label, camera, viewport)))
    .filter((box) => isWithin(box, viewport))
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

function isWithin({ x, y, halfWidth, halfHeight }: Box, { width, height }: Viewport): boolean {
  return Math.min(x, width - x) >= halfWidth && Math.min(y, height - y) >= halfHeight;
}

function crowds(a: Box, b: Box): boolean {
  const across = Math.abs(a.x - b.x);
  const down = Math.abs(a.y - b.y);
  if (a.name === b.name && Math.hypot(across, down) < SAME_NAME_GAP) return true;
  return (
    across < a.halfWidth + b.halfWidth + CLEARANCE && down < a.halfHeight + b.halfHeight + CLEARANCE
  );
}
