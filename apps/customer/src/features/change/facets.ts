import {
  formatDateTime,
  formatParcels,
  formatPhone,
  formatTimeWindow,
  ORDER_TYPE_NAMES,
  VEHICLE_NAMES,
} from '@hantar/core';
import { contactCaption } from '../../components/captions.ts';
import { slotOf, type Draft, type DraftStop } from '../booking/draft/draft.ts';
import { parcelOf } from '../booking/parcel/parcel.ts';

/** One thing that a customer can change. Its fields are compared, shown and merged together. */
export interface Facet<Whole> {
  name: string;
  fields: (keyof Whole)[];
  word: (whole: Whole) => string;
  /** What to compare, where the wording leaves something out. */
  mark?: (whole: Whole) => unknown;
}

function text(
  name: string,
  field: 'unit' | 'contactName' | 'note' | 'item' | 'reference',
): Facet<DraftStop> {
  return { name, fields: [field], word: (stop) => stop[field]?.trim() ?? '' };
}

export const STOP_FACETS: Facet<DraftStop>[] = [
  {
    name: 'Address',
    fields: ['line', 'postalCode', 'lat', 'lng', 'approximate'],
    word: ({ line }) => line,
    mark: ({ line, postalCode, lat, lng }) => [line, postalCode, lat, lng],
  },
  text('Unit', 'unit'),
  text('Name', 'contactName'),
  { name: 'Phone', fields: ['contactPhone'], word: (stop) => formatPhone(stop.contactPhone) },
  {
    name: 'Other recipients',
    fields: ['mergedContacts'],
    word: ({ mergedContacts = [] }) => mergedContacts.map(contactCaption).join('; '),
  },
  text('Note', 'note'),
  {
    name: 'Window',
    fields: ['window', 'unreadWindow'],
    word: ({ window, unreadWindow = '' }) =>
      window?.from || window?.to ? formatTimeWindow(window) : unreadWindow,
  },
  text('Item', 'item'),
  text('Reference', 'reference'),
  { name: 'PIN', fields: ['needsPin'], word: ({ needsPin }) => (needsPin ? 'Asked for' : '') },
];

export function timeOf(draft: Draft): string {
  const slot = slotOf(draft);
  return slot === null ? ORDER_TYPE_NAMES[draft.type] : formatDateTime(slot);
}

export function loadOf({ parcels }: Draft): string {
  return formatParcels((parcels ?? []).map(parcelOf));
}

export const TRIP_FACETS: Facet<Draft>[] = [
  { name: 'Pickup time', fields: ['type', 'scheduledAt'], word: timeOf },
  {
    name: 'Vehicle',
    fields: ['vehicle'],
    word: ({ vehicle }) => (vehicle ? VEHICLE_NAMES[vehicle] : ''),
  },
  {
    name: 'Sending',
    fields: ['parcels'],
    word: loadOf,
    mark: ({ parcels }) => (parcels ?? []).map((typed) => Object.entries(typed).sort()),
  },
];

export function changedFacets<Whole>(facets: Facet<Whole>[], a: Whole, b: Whole): Facet<Whole>[] {
  return facets.filter(
    ({ word, mark = word }) => JSON.stringify(mark(a)) !== JSON.stringify(mark(b)),
  );
}
