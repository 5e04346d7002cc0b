import type { LatLng } from '@hantar/core';
import { MapError } from '../map-error.ts';
import type { NamedPlace, StreetAddress } from '../pack/source.ts';
import { placeKind, readDegrees, readPostalCode, splitAddress } from './fields.ts';
import type { Input } from './input.ts';
import { GEONAMES_LAYOUT } from './open-data.ts';
import type { Region } from './region.ts';
import { Skipped } from './skipped.ts';
import { readTable, type Layout, type Row } from './table.ts';

export interface Listing<Item> {
  items: Item[];
  skipped: Skipped;
}

const POSITION_TITLES = {
  // OneMap's own files spell it "longtitude".
  lat: ['latitude', 'lat', 'y'],
  lng: ['longitude', 'longtitude', 'lng', 'lon', 'long', 'x'],
};
const POSTAL_TITLES = ['postalcode', 'postal', 'postcode', 'addrpostcode', 'zipcode', 'zip'];

export function readAddresses(input: Input, region: Region): Listing<StreetAddress> {
  const titles = {
    ...POSITION_TITLES,
    postalCode: POSTAL_TITLES,
    block: [
      'block',
      'blockno',
      'blocknumber',
      'blk',
      'blkno',
      'housenumber',
      'addrhousenumber',
      'houseno',
      'number',
    ],
    road: ['road', 'roadname', 'street', 'streetname', 'addrstreet', 'place', 'placename'],
    address: ['address', 'streetaddress', 'fulladdress'],
    building: ['building', 'buildingname', 'bldg', 'bldgname'],
  };
  return readListing(
    input,
    region,
    { titles, required: [['lat'], ['lng'], ['road', 'address']], untitled: GEONAMES_LAYOUT },
    (row, point) => {
      const whole = splitAddress(row.cell('address'));
      const road = row.cell('road') || whole.road;
      if (!road) return 'with no road';
      const typedCode = row.cell('postalCode') || whole.postalCode;
      const postalCode = readPostalCode(typedCode);
      if (typedCode && !postalCode) return 'whose postal code is not six digits';
      const building = row.cell('building') || undefined;
      return { block: row.cell('block') || whole.block, road, building, postalCode, ...point };
    },
  );
}

export function readPlaces(input: Input, region: Region): Listing<NamedPlace> {
  const titles = {
    ...POSITION_TITLES,
    postalCode: POSTAL_TITLES,
    name: ['name', 'placename', 'place', 'title', 'building', 'buildingname'],
    address: ['address', 'streetaddress'],
    category: ['category', 'class', 'type', 'kind'],
    subcategory: ['subcategory', 'subclass', 'subtype'],
  };
  return readListing(
    input,
    region,
    { titles, required: [['lat'], ['lng'], ['name']] },
    (row, point) => {
      const name = row.cell('name');
      if (!name) return 'with no name';
      return {
        name,
        kind: placeKind(row.cell('subcategory') || row.cell('category')),
        address: row.cell('address') || undefined,
        postalCode: readPostalCode(row.cell('postalCode')),
        ...point,
      };
    },
  );
}

/** `readRow` gives the row's item, or the reason to skip it. */
function readListing<Column extends string, Item extends object>(
  input: Input,
  region: Region,
  layout: Layout<Column | 'lat' | 'lng'>,
  readRow: (row: Row<Column>, point: LatLng) => Item | string,
): Listing<Item> {
  const skipped = new Skipped();
  const items = new Map<string, Item>();
  for (const row of readTable(input, layout, skipped)) {
    const point = readPosition(row, region);
    const item = typeof point === 'string' ? point : readRow(row, point);
    const key = JSON.stringify(item);
    if (typeof item === 'string') skipped.add(item, `row ${row.number}`);
    else if (items.has(key)) skipped.add('that repeat an earlier row', `row ${row.number}`);
    else items.set(key, item);
  }
  if (items.size === 0) {
    const reasons = skipped.lines().join('; ') || 'there is only a header';
    throw new MapError(`${input.name} has no usable rows: ${reasons}.`);
  }
  return { items: [...items.values()], skipped };
}

function readPosition(row: Row<'lat' | 'lng'>, region: Region): LatLng | string {
  const lat = readDegrees(row.cell('lat'));
  const lng = readDegrees(row.cell('lng'));
  if (lat === undefined || lng === undefined) return 'with no position in decimal degrees';
  if (region.contains({ lat, lng })) return { lat, lng };
  const isSwapped = region.contains({ lat: lng, lng: lat });
  return isSwapped ? 'with latitude and longitude swapped' : `outside ${region.name}`;
}
