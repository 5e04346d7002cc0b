import type { LatLng } from '@hantar/core';
import type { ComponentType, ReactNode, Ref } from 'react';
import type { Camera, Viewport } from './camera.ts';

export interface SurfaceHandle {
  moveTo(camera: Camera, animated: boolean): void;
}

export interface SurfaceProps {
  ref: Ref<SurfaceHandle>;
  label: string;
  viewport: Viewport;
  initialCamera: Camera;
  /** `pick` is `explore` with zooming held to the centre, where the pin is. */
  mode: 'still' | 'explore' | 'pick';
  /** Points that the names on our own map must not cover. */
  keepClear: readonly LatLng[];
  /** A person has begun to pan or zoom. */
  onGesture(): void;
  /** The camera has come to rest, whoever moved it. */
  onSettle(camera: Camera): void;
  onTap(point: LatLng): void;
  children: ReactNode;
}

export interface MarkerProps {
  /** The content is centred on this point. */
  at: LatLng;
  width: number;
  height: number;
  /** Higher layers cover lower ones. */
  layer: number;
  /** The accessible name. Without one, the marker is decoration. */
  label?: string;
  testID?: string;
  /** Degrees clockwise. */
  rotation?: number;
  /** Phones draw the content once. Set this if it moves, and change the `key` if it changes. */
  animated?: boolean;
  children: ReactNode;
}

export interface LineProps {
  points: LatLng[];
  color: string;
  width: number;
  /** Higher layers cover lower ones. Every line lies under every marker. */
  layer: number;
}

/** One way to draw a map: Google on phones, Leaflet in the browser, or our own sketch. */
export interface MapEngine {
  Surface: ComponentType<SurfaceProps>;
  Marker: ComponentType<MarkerProps>;
  Line: ComponentType<LineProps>;
}
