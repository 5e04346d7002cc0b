import { api, type StopDetails } from '@hantar/core';
import { cachedItems, getCached } from '../../../services/data/cache.ts';
import { newId } from '../../../services/device/ids.ts';
import { draftStopSchema, type DraftStop } from './draft.ts';

/** A place, with whatever else is known of the stop there. */
export type StopSeed = Pick<StopDetails, 'line' | 'lat' | 'lng'> & Partial<Omit<DraftStop, 'id'>>;

export function newDrop(seed: StopSeed): DraftStop {
  const { contactName = '', contactPhone = '', approximate = false } = seed;
  return draftStopSchema.parse({ ...seed, id: newId(), contactName, contactPhone, approximate });
}

/** The customer is the contact, unless the place comes with one. */
export function newPickup(seed: StopSeed): DraftStop {
  const me = getCached(api.me.get, {});
  if (!me || seed.contactName || seed.contactPhone) return newDrop(seed);
  return newDrop({ ...seed, contactName: me.name, contactPhone: me.phone ?? phoneUsedBy(me.name) });
}

/** An account made by email has no number, but an earlier pickup may have one. */
function phoneUsedBy(name: string): string | undefined {
  return cachedItems(api.orders.list)
    .map((order) => order.stops[0])
    .find((pickup) => pickup?.contactName === name)?.contactPhone;
}
