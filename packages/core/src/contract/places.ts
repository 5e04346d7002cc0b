import { z } from 'zod';
import { latLngSchema } from '../geometry.ts';
import { pageOf, type Endpoints } from './endpoint.ts';

export const placeSchema = latLngSchema.extend({
  /** What a stop is called, then any other words typed: "79 Anson Road, Acme Pte Ltd". */
  line: z.string(),
  /** A second line that tells similar results apart: the street address, building or town. */
  detail: z.string().optional(),
  postalCode: z.string().optional(),
  /** What was typed about the inside of the building: "#05-67", "Tower 2 Room 1804". */
  unit: z.string().optional(),
  /** The position is a guess from a postal sector, town or road. */
  approximate: z.boolean(),
  /** The line names no building, only a road, an area or a postal code, so the rest is asked for. */
  partial: z.boolean().optional(),
  /** Why this may not be the place meant, as a sentence. Such a place is never chosen unasked. */
  doubt: z.string().optional(),
});
export type Place = z.infer<typeof placeSchema>;

/** The one place that a written address names, or what to ask and the places that it might be. */
export const locatedSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('found'), place: placeSchema }),
  z.object({
    outcome: z.enum([
      'address_not_found',
      'ambiguous',
      'unknown_postal_code',
      'postal_code_mismatch',
    ]),
    question: z.string(),
    candidates: z.array(placeSchema),
  }),
]);
export type Located = z.infer<typeof locatedSchema>;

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
  locate: {
    method: 'GET',
    path: '/places/locate',
    access: 'public',
    summary: 'The one place that a whole address names, or what to ask about it',
    query: z.object({ q: z.string().max(300, 'An address has at most 300 characters.') }),
    reply: locatedSchema,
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
