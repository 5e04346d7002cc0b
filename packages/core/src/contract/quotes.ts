import { z } from 'zod';
import { optionalField } from '../fields/text.ts';
import { orderTypeSchema } from '../orders/schedule.ts';
import { pickupAndDropsOf, stopDetailsSchema, stopFields } from '../orders/stops.ts';
import { parcelsSchema } from '../pricing/parcel.ts';
import { priceSchema } from '../pricing/price.ts';
import { vehicleSchema } from '../pricing/vehicles.ts';
import { idParams, idSchema, instantSchema, type Endpoints } from './endpoint.ts';
import { legSchema } from './places.ts';

/** What a quote fixes, and its order then carries. */
export const termsSchema = z.object({
  type: orderTypeSchema,
  vehicle: vehicleSchema,
  scheduledAt: instantSchema.nullable(),
  voucherId: idSchema.nullable(),
  /** What is being sent. It is empty if the customer did not say. */
  parcels: parcelsSchema,
  optimised: z.boolean(),
  distanceKm: z.number(),
  /** From reaching the pickup to the last drop-off, with handovers and waiting. */
  durationSeconds: z.int(),
  priceCents: z.int(),
  discountCents: z.int(),
  totalCents: z.int(),
  currency: z.literal('SGD'),
  price: priceSchema,
});
export type Terms = z.infer<typeof termsSchema>;

/** A stop with its planned time. Only a copy that a device kept from before 0.3.0 has none. */
export const plannedStopSchema = stopDetailsSchema.extend({
  arrivesAt: instantSchema.optional(),
  /** That time is past the end of the stop's window. */
  isLate: z.boolean().default(false),
});

export const quoteSchema = termsSchema.extend({
  id: idSchema,
  /** In driving order. */
  stops: z.array(plannedStopSchema.extend({ id: idSchema.optional() })),
  legs: z.array(legSchema),
  expiresAt: instantSchema,
  /** Only a change has these: its order, and its total less that order's, which may be negative. */
  orderId: idSchema.optional(),
  differenceCents: z.int().optional(),
});
export type Quote = z.infer<typeof quoteSchema>;

export const quotesApi = {
  create: {
    method: 'POST',
    path: '/quotes',
    access: 'customer',
    summary: 'Fix a price for 10 minutes: of a booking, or with `orderId` of a change',
    body: z.object({
      type: orderTypeSchema,
      vehicle: vehicleSchema,
      /** In a change, a stop that stays carries its `id`. */
      stops: pickupAndDropsOf(stopFields.extend({ id: optionalField(z.string()) })),
      /** A change that leaves this out keeps the order's. */
      parcels: parcelsSchema.unwrap().optional(),
      optimise: z.boolean().default(false),
      scheduledAt: instantSchema.nullish(),
      voucherId: idSchema.nullish(),
      orderId: idSchema.nullish(),
    }),
    reply: quoteSchema,
  },
  get: {
    method: 'GET',
    path: '/quotes/:id',
    access: 'customer',
    summary: 'A quote',
    params: idParams,
    reply: quoteSchema,
  },
} as const satisfies Endpoints;
