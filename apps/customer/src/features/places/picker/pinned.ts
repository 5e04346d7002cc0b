import { metresBetween, stopFields, type LatLng, type Place } from '@hantar/core';
import type { PickedPlace } from '../picked-place.ts';

/** How far a building's entrance may be from the point that the map has for it. */
const ENTRANCE_METRES = 300;
/** How far off a guess may be, or a gate of a campus. No address reaches further. */
const FURTHEST_METRES = 3000;

export interface PinStart {
  /** The place whose pin is being moved. */
  place?: PickedPlace;
  /** Or else where a new pin starts, and what was typed before turning to the map. */
  point?: LatLng;
  words?: string;
}

/** Whether a place's address still holds with its pin moved: `maybe` is for the customer to say. */
export function keepsAddress(
  place: Place,
  pin: LatLng,
  hasBuildings: boolean,
): 'yes' | 'maybe' | 'no' {
  const metres = metresBetween(place, pin);
  if (metres > FURTHEST_METRES) return 'no';
  return hasBuildings && !place.approximate && metres > ENTRANCE_METRES ? 'maybe' : 'yes';
}

/** What the map calls a pin, after any words that were typed for it. */
export function withWords(nearest: Place, words = ''): Place {
  if (nearest.line.toLowerCase().includes(words.toLowerCase())) return nearest;
  const both = `${words}, ${nearest.line.replace(/^Near /, 'near ')}`;
  const line = stopFields.shape.line.safeParse(both).data ?? words;
  return { ...nearest, line, partial: false };
}
