import type { Address } from '@hantar/core';
import { contactCaption } from '../../components/captions.ts';
import type { PickedPlace } from './picked-place.ts';

export function placeOf(address: Address): PickedPlace {
  const { line, lat, lng } = address;
  return {
    line,
    lat,
    lng,
    postalCode: address.postalCode ?? undefined,
    unit: address.unit ?? undefined,
    contactName: address.contactName ?? '',
    contactPhone: address.contactPhone ?? '',
    approximate: false,
  };
}

/** The address, with its unit and contact on a second line. */
export function addressCaption(address: Address): string {
  return `${address.line}\n${contactCaption(placeOf(address))}`.trim();
}

/** The addresses in which each typed word begins a word of the label, the contact or the address. */
export function savedMatching(addresses: Address[], typed: string): Address[] {
  const wanted = wordsOf(typed);
  const holdsAll = (...texts: (string | null)[]): boolean => {
    const words = wordsOf(texts.join(' '));
    return (
      wanted.length > 0 && wanted.every((start) => words.some((word) => word.startsWith(start)))
    );
  };
  const byLabel = addresses.filter(({ label }) => holdsAll(label));
  const byAnything = addresses.filter(({ label, contactName, line, postalCode }) =>
    holdsAll(label, contactName, line, postalCode),
  );
  return [...new Set([...byLabel, ...byAnything])];
}

function wordsOf(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}'’]/gu, '')
      .match(/[\p{L}\d]+/gu) ?? []
  );
}
