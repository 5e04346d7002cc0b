import {
  latLngSchema,
  MAX_DROPS,
  MAX_MEASURE_LENGTH,
  orderTypeSchema,
  stopFields,
  vehicleSchema,
  type Place,
} from '@hantar/core';
import { z } from 'zod';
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

/** Only what differs from a blank calculator, and only the mode in use. */
export function linkParamsOf(calculation: Calculation): LinkParams {
  const { mode, pickup, drops, optimise, distance, dropCount, type, weight, size, vehicle } =
    calculation;
  const trip =
    mode === 'distance'
      ? { km: distance, drops: String(dropCount) }
      : {
          from: pickup && writePlace(pickup),
          to: drops.map(writePlace).join(PLACE_SEPARATOR),
          optimise: optimise && 'yes',
        };
  const params = { ...trip, type: type !== 'now' && type, weight, size, vehicle };
  return Object.fromEntries(
    Object.entries(params).flatMap(([name, value]) => (value ? [[name, value]] : [])),
  );
}

export function linkTo(calculation: Calculation, publicUrl: string): string {
  const query = new URLSearchParams(linkParamsOf(calculation)).toString();
  return `${publicUrl}/calculator${query && `?${query}`}`;
}

/** A link is input like any other: each part is checked, and a bad one spoils no other. */
export function openLink(params: Record<string, unknown> = {}): OpenedLink {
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
    weight: read('weight', measureParam, 'the weight') ?? blank.weight,
    size: read('size', measureParam, 'the size') ?? blank.size,
    vehicle: read('vehicle', vehicleSchema, 'the vehicle') ?? blank.vehicle,
  };
  return { calculation, unreadable };
}
