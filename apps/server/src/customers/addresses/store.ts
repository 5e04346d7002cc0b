import {
  MAX_ADDRESSES,
  metresBetween,
  Refusal,
  type Address,
  type AddressFields,
} from '@hantar/core';
import type { Geo } from '@hantar/geo';
import { and, eq, type SQL } from 'drizzle-orm';
import { getUser } from '../accounts/users.ts';
import { requireServed } from '../../places/search/served.ts';
import { onlyRow, type Db } from '../../platform/database/database.ts';
import type { Work } from '../../platform/work.ts';
import { addresses } from './tables.ts';

type AddressKey = Pick<Address, 'id' | 'userId'>;

/** Sorted here, since each database would use a collation of its own. "Shop 2" precedes "Shop 10". */
const LABEL_ORDER = new Intl.Collator('en', { numeric: true });
const SAME_TEXT = new Intl.Collator('en', { sensitivity: 'base' });
/** Two branches of a chain have one name, and lie further apart. */
const SAME_BUILDING_METRES = 300;
const BLANKS = {
  postalCode: undefined,
  unit: undefined,
  contactName: undefined,
  contactPhone: undefined,
};

function matches({ id, userId }: AddressKey): SQL | undefined {
  return and(eq(addresses.id, id), eq(addresses.userId, userId));
}

function found([address]: Address[]): Address {
  if (!address) throw new Refusal('not_found', 'There is no such address.');
  return address;
}

export async function listAddresses(db: Db, userId: string): Promise<Address[]> {
  const rows = await db
    .select()
    .from(addresses)
    .where(eq(addresses.userId, userId))
    .orderBy(addresses.id);
  return rows.sort((a, b) => LABEL_ORDER.compare(a.label, b.label));
}

/** The same label for the same door, and not for another person there. */
function isSameEntry(saved: Address, fields: AddressFields): boolean {
  const isSame = (name: 'label' | 'line' | 'unit' | 'contactName'): boolean =>
    SAME_TEXT.compare(saved[name] ?? '', fields[name] ?? '') === 0;
  const isSameBuilding =
    saved.postalCode && fields.postalCode
      ? saved.postalCode === fields.postalCode
      : isSame('line') && metresBetween(saved, fields) < SAME_BUILDING_METRES;
  const isSamePerson = !saved.contactName || !fields.contactName || isSame('contactName');
  return isSame('label') && isSameBuilding && isSame('unit') && isSamePerson;
}

export async function addAddress(
  work: Work,
  geo: Geo,
  userId: string,
  fields: AddressFields & { key?: string },
): Promise<Address> {
  const { db } = work;
  requireServed(geo, fields, 'This address', 'line');
  await getUser(db, userId, 'lock');
  const all = await db.select().from(addresses).where(eq(addresses.userId, userId));
  const retried = all.find(({ key }) => key === fields.key);
  if (retried) return changeAddress(work, geo, retried, { ...BLANKS, ...fields });
  const repeated = all.find((saved) => isSameEntry(saved, fields));
  if (repeated) {
    const given = Object.entries(fields).filter(([name, value]) => value && name !== 'key');
    return changeAddress(work, geo, repeated, Object.fromEntries(given));
  }
  if (all.length >= MAX_ADDRESSES) {
    const message = `You can save up to ${MAX_ADDRESSES} addresses. Delete one to make room.`;
    throw new Refusal('too_many_addresses', message);
  }
  work.markStale(userId, 'me');
  return onlyRow(
    await db
      .insert(addresses)
      .values({ ...fields, userId })
      .returning(),
  );
}

export async function changeAddress(
  work: Work,
  geo: Geo,
  key: AddressKey,
  changes: Partial<AddressFields>,
): Promise<Address> {
  const { db } = work;
  const before = found(await db.select().from(addresses).where(matches(key)).for('update'));
  const merged = { ...before, ...changes };
  if (merged.lat !== before.lat || merged.lng !== before.lng) {
    requireServed(geo, merged, 'This address', 'line');
  }
  // A field that was sent blank arrives as `undefined`, which an update would skip.
  const { postalCode = null, unit = null, contactName = null, contactPhone = null } = merged;
  const after = { ...merged, postalCode, unit, contactName, contactPhone };
  work.markStale(key.userId, 'me');
  return onlyRow(await db.update(addresses).set(after).where(matches(key)).returning());
}

export async function removeAddress(work: Work, key: AddressKey): Promise<void> {
  found(await work.db.delete(addresses).where(matches(key)).returning());
  work.markStale(key.userId, 'me');
}
