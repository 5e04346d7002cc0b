import { z } from 'zod';
import { latLngSchema } from '../geometry.ts';
import { pageOf, type Endpoints } from './endpoint.ts';

export const placeSchema = latLngSchema.extend({
  /** What a stop is called: "ION Orchard" or "190 Lorong 6 Toa Payoh". */
  line: z.string(),
  /** A second line that tells similar results apart: the street address, building or town. */
  detail: z.string().optional(),
  postalCode: z.string().optional(),
  /** The unit found in the query, as "#05-67". */
  unit: z.string().optional(),
  /** The position is a guess from a postal sector, town or road, so the customer confirms it. */
  approximate: z.boolean(),
});
export type Place = z.infer<typeof placeSchema>;

/** The road from one stop to the next. */
export const legSchema = z.object({
  metres: z.int(),
  seconds: z.int(),
  /** An encoded polyline; see `decodeLine`. */
  line: z.string(),
});
export type Leg = z.infer<typeof legSchema>;

export const mapInfoSchema = z.object({
  /** Changes whenever the pack's content does. */
  id: z.string(),
  /** On the starter pack, distances are approximate. */
  kind: z.enum(['starter', 'full']),
  credits: z.array(z.string()),
});
export type MapInfo = z.infer<typeof mapInfoSchema>;

export const placesApi = {
  search: {
    method: 'GET',
    path: '/places',
    access: 'public',
    summary: 'Find addresses and places by what a person types',
    query: z.object({ q: z.string().max(200, 'Search for at most 200 characters.') }),
    reply: pageOf(placeSchema),
  },
  nearest: {
    method: 'GET',
    path: '/places/nearest',
    access: 'public',
    summary: 'Name a dropped pin, or say why it cannot be a stop',
    query: z.object({
      lat: z.coerce.number<number>().min(-90).max(90),
      lng: z.coerce.number<number>().min(-180).max(180),
    }),
    reply: placeSchema,
  },
} as const satisfies Endpoints;
