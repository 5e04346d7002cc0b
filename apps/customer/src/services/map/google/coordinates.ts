import { MIN_MAP_ZOOM, type LatLng } from '@hantar/core';
import type { Camera as GoogleCamera, LatLng as Coordinate } from 'react-native-maps';
import { panned, type Camera, type Insets } from '../camera.ts';

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function fromCoordinate({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}

// Padding keeps Google's logo clear of a sheet, and also makes its camera aim between the insets.
export function toGoogleCamera(camera: Camera, { top, bottom }: Insets): GoogleCamera {
  const { centre, zoom } = panned(camera, 0, (top - bottom) / 2);
  return { center: toCoordinate(centre), zoom, heading: 0, pitch: 0 };
}

export function fromGoogleCamera(
  { center, zoom = MIN_MAP_ZOOM }: GoogleCamera,
  insets: Insets,
): Camera {
  return panned({ centre: fromCoordinate(center), zoom }, 0, (insets.bottom - insets.top) / 2);
}
