import type { LatLng } from '@hantar/core';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

/** `blocked` is a refusal that only the device's or browser's settings can undo. */
export type LocationProblem = 'denied' | 'blocked' | 'services_off' | 'timeout' | 'unavailable';

export type LocationResult =
  | {
      outcome: 'found';
      point: LatLng;
      /** The position may be streets away, so the customer should confirm the pin. */
      coarse: boolean;
    }
  | { outcome: LocationProblem };

/** A browser reports that it can ask again after a refusal, but does not. */
const IN_BROWSER = Platform.OS === 'web';
const SETTINGS = IN_BROWSER ? 'your browser’s site settings' : 'Settings';

export const LOCATION_PROBLEMS: Record<LocationProblem, string> = {
  denied:
    'Hantar needs your permission to use your location. Try again, or search for the address.',
  blocked: `Location is blocked for Hantar. Allow it in ${SETTINGS}, or search for the address.`,
  services_off: 'Location is switched off on this device. Turn it on, or search for the address.',
  timeout: 'Finding your location took too long. Try again, or search for the address.',
  unavailable: 'Your location is not available. Search for the address, or drop a pin.',
};

const FIX_TIMEOUT_MS = 12_000;
/** Without `maximumAge`, a browser may answer with a position of any age. */
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, maximumAge: 30_000 };
const COARSE_METRES = 100;

/** Asks for permission if need be, then for one position. It never rejects. */
export async function currentLocation(): Promise<LocationResult> {
  try {
    if (!(await Location.hasServicesEnabledAsync())) return { outcome: 'services_off' };

    const permission = await Location.requestForegroundPermissionsAsync();
    if (permission.status !== Location.PermissionStatus.GRANTED) {
      return { outcome: permission.canAskAgain && !IN_BROWSER ? 'denied' : 'blocked' };
    }

    const position = await positionInTime();
    if (!position) return { outcome: 'timeout' };

    const { latitude, longitude, accuracy } = position.coords;
    const coarse =
      permission.ios?.accuracy === 'reduced' ||
      permission.android?.accuracy === 'coarse' ||
      (accuracy ?? Infinity) > COARSE_METRES;
    return { outcome: 'found', point: { lat: latitude, lng: longitude }, coarse };
  } catch {
    // Each platform words "no fix" differently, and the customer's way on is the same for all.
    return { outcome: 'unavailable' };
  }
}

function positionInTime(): Promise<Location.LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync(FIX_OPTIONS)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
