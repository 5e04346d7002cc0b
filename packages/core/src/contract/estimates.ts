import { z } from 'zod';
import { latLngSchema } from '../geometry.ts';
import { orderTypeSchema } from '../orders/schedule.ts';
import { MAX_DROPS, stopListOf, TOO_MANY_DROPS } from '../orders/stops.ts';
import { windowField } from '../orders/window.ts';
import { vehicleSchema } from '../pricing/vehicles.ts';
import { instantSchema, type Endpoints } from './endpoint.ts';
import { legSchema } from './places.ts';

export const MAX_DISTANCE_KM = 1500;

export const plannedRouteSchema = z.object({
  /** Indexes into the entered stops, in driving order. */
  order: z.array(z.int()),
  legs: z.array(legSchema),
  distanceKm: z.number(),
  /** The distance in the order entered, which shows what optimising saves. */
  enteredKm: z.number(),
  /** From reaching the pickup to the last drop-off, with handovers and waiting. */
  durationSeconds: z.int(),
  /** A time that day at which a pickup would miss fewer windows, or wait much less. */
  betterPickup: z
    .object({ at: instantSchema, lateStops: z.int(), waitSeconds: z.number() })
    .optional(),
});
export type PlannedRoute = z.infer<typeof plannedRouteSchema>;

export const estimateSchema = z.object({
  distanceKm: z.number(),
  rateCardVersion: z.string(),
  items: z.array(z.object({ vehicle: vehicleSchema, totalCents: z.int() })),
  /** Only for an estimate by stops. */
  route: plannedRouteSchema.optional(),
});
export type Estimate = z.infer<typeof estimateSchema>;

export const estimatesApi = {
  create: {
    method: 'POST',
    path: '/estimates',
    access: 'public',
    summary: 'Price every vehicle, by `stops` or by `distanceKm` and `drops`',
    body: z.object({
      type: orderTypeSchema,
      stops: stopListOf(latLngSchema.extend({ window: windowField.optional() })).optional(),
      /** The pickup time that windows are planned from. The default is as soon as possible. */
      scheduledAt: instantSchema.nullish(),
      optimise: z.boolean().default(false),
      distanceKm: z
        .number('Give the distance as a number of kilometres.')
        .positive('The distance must be more than 0 km.')
        .max(MAX_DISTANCE_KM, `The distance can be at most ${MAX_DISTANCE_KM} km.`)
        .optional(),
      drops: z
        .int('Give the drop-offs as a whole number.')
        .min(1, 'There must be at least one drop-off.')
        .max(MAX_DROPS, TOO_MANY_DROPS)
        .default(1),
    }),
    reply: estimateSchema,
  },
} as const satisfies Endpoints;
