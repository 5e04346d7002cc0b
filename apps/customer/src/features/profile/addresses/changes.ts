import { isSamePoint, type Address, type AddressFields, type LatLng } from '@hantar/core';

type Placed = LatLng & { line: string; postalCode?: string | null };

const OWN_FIELDS = ['label', 'unit', 'contactName', 'contactPhone', 'isFavourite'] as const;

export function isSamePlace(a: Placed, b: Placed): boolean {
  return a.line === b.line && (a.postalCode ?? '') === (b.postalCode ?? '') && isSamePoint(a, b);
}

/**
 * Only what was edited, so that another device's edits to other fields hold. The place goes whole,
 * lest one device's line end up with another's postal code. Null clears a field.
 */
export function changesTo(saved: Address, fields: AddressFields): Partial<Address> {
  const { line, lat, lng, postalCode = null } = fields;
  const edited = OWN_FIELDS.map((name) => [name, fields[name] ?? null] as const).filter(
    ([name, value]) => value !== saved[name],
  );
  const place = isSamePlace(saved, fields) ? {} : { line, lat, lng, postalCode };
  return { ...Object.fromEntries(edited), ...place };
}
