import {
  epochOf,
  instantSchema,
  latLngSchema,
  MAX_DROPS,
  MAX_MEASURE_LENGTH,
  MAX_PARCEL_KINDS,
  MAX_PARCEL_NAME,
  orderTypeSchema,
  parcelSchema,
  stopFields,
  vehicleSchema,
  type Place,
} from '@hantar/core';
import { z } from 'zod';
import { slotOf, withType } from '../booking/draft/draft.ts';
import { measuredParcels, typedParcelSchema } from '../booking/parcel/parcel.ts';
import { BLANK_CALCULATION, type Calculation } from './calculation.ts';

export type LinkParams = Record<string, string>;

export interface OpenedLink {
  calculation: Calculation;
  /** The parts that could not be read and were left out, such as "the vehicle". */
  unreadable: string[];
}

const PLACE_SEPARATOR = '|';
const APPROXIMATE = '~';
const PLACE = /^(~?)(-?[\d.]+),(-?[\d.]+),(\d*),(.*)$/;

/** "1.304,103.8318,238801,ION Orchard". Contacts and units are private, and stay out of links. */
function writePlace({ approximate, lat, lng, postalCode = '', line }: Place): string {
  const name = line.split(PLACE_SEPARATOR).join(' ');
  return `${approximate ? APPROXIMATE : ''}${lat},${lng},${postalCode},${name}`;
}

const placeParam = z
  .string()
  .transform((text): unknown => {
    const [, mark, lat, lng, postalCode, line] = PLACE.exec(text) ?? [];
    return {
      approximate: mark === APPROXIMATE,
      lat: Number(lat),
      lng: Number(lng),
      postalCode,
      line,
    };
  })
  .pipe(
    latLngSchema.extend({
      line: stopFields.shape.line,
      postalCode: stopFields.shape.postalCode,
      approximate: z.boolean(),
    }),
  );

const placesParam = z
  .string()
  .transform((text) => text.split(PLACE_SEPARATOR))
  .pipe(z.array(z.string()).max(MAX_DROPS))
  .pipe(z.array(placeParam));

const countParam = z.string().regex(/^\d+$/).transform(Number).pipe(z.int().min(1).max(MAX_DROPS));
const flagParam = z.literal('yes').transform(() => true);
/** The field that receives it says what is wrong with it, as if it had been typed. */
const measureParam = z.string().max(MAX_MEASURE_LENGTH);
const parcelParam = typedParcelSchema.extend({
  name: z.string().max(MAX_PARCEL_NAME),
  count: parcelSchema.shape.count,
  weight: measureParam,
  size: measureParam,
});
const parcelsParam = z
  .string()
  .transform((text): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      return null;
    }
  })
  .pipe(z.array(parcelParam).max(MAX_PARCEL_KINDS));

/** Only what differs from a blank calculator, and only the mode in use. */
export function linkParamsOf(calculation: Calculation): LinkParams {
  const { mode, pickup, drops, optimise, distance, dropCount, type, parcels, vehicle } =
    calculation;
  const trip =
    mode === 'distance'
      ? { km: distance, drops: String(dropCount) }
      : {
          from: pickup && writePlace(pickup),
          to: drops.map(writePlace).join(PLACE_SEPARATOR),
          optimise: optimise && 'yes',
        };
  const slot = slotOf(calculation);
  const params = {
    ...trip,
    type: type !== 'now' && type,
    at: slot && new Date(slot).toISOString(),
    items: parcels.length > 0 && JSON.stringify(parcels),
    vehicle,
  };
  return Object.fromEntries(
    Object.entries(params).flatMap(([name, value]) => (value ? [[name, value]] : [])),
  );
}

export function linkTo(calculation: Calculation, publicUrl: string): string {
  const query = new URLSearchParams(linkParamsOf(calculation)).toString();
  return `${publicUrl}/calculator${query && `?${query}`}`;
}

/** A link is input like any other: each part is checked, and a bad one spoils no other. */
export function openLink(params: Record<string, unknown>, now: number): OpenedLink {
  const unreadable: string[] = [];
  function read<Value>(name: string, schema: z.ZodType<Value>, part: string): Value | undefined {
    if (params[name] === undefined) return undefined;
    const result = schema.safeParse(params[name]);
    if (!result.success) unreadable.push(part);
    return result.data;
  }

  const blank = BLANK_CALCULATION;
  const calculation: Calculation = {
    mode: 'km' in params || 'drops' in params ? 'distance' : 'route',
    pickup: read('from', placeParam, 'the pickup') ?? blank.pickup,
    drops: read('to', placesParam, 'the drop-offs') ?? blank.drops,
    optimise: read('optimise', flagParam, 'whether to optimise') ?? blank.optimise,
    distance: read('km', measureParam, 'the distance') ?? blank.distance,
    dropCount: read('drops', countParam, 'the number of drop-offs') ?? blank.dropCount,
    type: read('type', orderTypeSchema, 'the kind of delivery') ?? blank.type,
    scheduledAt:
      read('at', instantSchema.transform(epochOf), 'the pickup time') ?? blank.scheduledAt,
    parcels:
      read('items', parcelsParam, 'what is being sent') ??
      measuredParcels(
        read('weight', measureParam, 'the weight'),
        read('size', measureParam, 'the size'),
      ),
    vehicle: read('vehicle', vehicleSchema, 'the vehicle') ?? blank.vehicle,
  };
  return { calculation: withType(calculation, calculation.type, now), unreadable };
}
