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
    contactName: address.contactName ?? undefined,
    contactPhone: address.contactPhone ?? undefined,
    approximate: false,
  };
}

/** The address, with its unit and contact on a second line. */
export function addressCaption(address: Address): string {
  return `${address.line}\n${contactCaption(placeOf(address))}`.trim();
}
