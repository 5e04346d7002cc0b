import type { LatLng } from '@hantar/core';
import type { Region } from 'react-native-maps';
import { fromCoordinate } from './coordinates.ts';

/** A drag changes the width in view by rounding only. */
const SAME_WIDTH = 0.001;

export interface Gesture {
  follow(region: Region): void;
  /** Where the centre was when zooming began, if it has. */
  pinchedAt(): LatLng | undefined;
}

/** Tells the dragging in a gesture from its zooming. */
export function beginGesture(start: Region): Gesture {
  let draggedTo = start;
  let isPinch = false;
  return {
    follow(region) {
      isPinch ||= Math.abs(region.longitudeDelta / start.longitudeDelta - 1) > SAME_WIDTH;
      if (!isPinch) draggedTo = region;
    },
    pinchedAt: () => (isPinch ? fromCoordinate(draggedTo) : undefined),
  };
}
