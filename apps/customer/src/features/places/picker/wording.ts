import { metresBetween, plainText, type Located } from '@hantar/core';
import type { PickedPlace } from '../picked-place.ts';

/** The customer's own pin is better than a guess that lands this close to it. */
const GUESS_METRES = 3000;

/** An address in the customer's words. */
export interface Wording {
  line: string;
  postalCode?: string;
  /** The place that it is the wording of, if that has a position to keep. */
  of?: PickedPlace;
  unit?: string;
}

export function wordingOfText(typed: string): Wording {
  const text = plainText(typed);
  const [, line = text, postalCode] = /^(.*?)[ ,]*\bS?(\d{6})$/i.exec(text) ?? [];
  return { line, postalCode };
}

export function wordingOfPlace(place: PickedPlace): Wording {
  const { line, postalCode, unit, partial, approximate } = place;
  // "Singapore 109684, near Telok Blangah" and "Near Tampines" are ours, and no start for an address.
  const isOurs = partial && (postalCode !== undefined || !approximate);
  return { line: isOurs ? '' : line, postalCode, unit, of: approximate ? undefined : place };
}

/** The place that some wording stands for, given what the map made of it. Without one, ask. */
export function placeWorded(wording: Wording, located: Located): PickedPlace | undefined {
  const { line, postalCode, of, unit } = wording;
  if (located.outcome !== 'found') {
    const isPinOrMore = of && (of.partial || line.includes(of.line));
    const isSettled = isPinOrMore && postalCode === of.postalCode;
    return isSettled ? { ...of, line, partial: false } : undefined;
  }

  const found = { ...of, ...located.place, partial: located.place.partial };
  const units = new Set([unit, located.place.unit].filter(Boolean));
  const worded = {
    ...found,
    postalCode: located.place.postalCode,
    unit: [...units].join(', ') || undefined,
  };
  if (!of) return worded;
  const isSameCode = worded.postalCode === of.postalCode;
  const isNear = found.approximate && metresBetween(of, found) <= GUESS_METRES;
  if (of.postalCode ? !isSameCode : !isNear) return worded;
  const asTyped = isSameCode && !located.place.unit;
  return {
    ...worded,
    lat: of.lat,
    lng: of.lng,
    approximate: false,
    line: asTyped ? line : found.line,
  };
}
