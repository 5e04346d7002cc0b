import { z } from 'zod';
import { latLngSchema } from '../geometry.ts';
import { idParams, idSchema, instantSchema, pageOf, type Endpoints } from './endpoint.ts';
import { legSchema } from './places.ts';

export const driverLocationSchema = latLngSchema.extend({
  orderId: idSchema,
  driverId: z.string(),
  heading: z.number(),
  updatedAt: instantSchema,
});
export type DriverLocation = z.infer<typeof driverLocationSchema>;

export const trackingApi = {
  snapshot: {
    method: 'GET',
    path: '/orders/:id/tracking',
    access: 'customer',
    summary: 'The driver’s last position and road to the pickup, from assignment to the end',
    params: idParams,
    reply: z.object({ location: driverLocationSchema.nullable(), approach: legSchema.nullable() }),
  },
  links: {
    method: 'POST',
    path: '/orders/:id/links',
    access: 'customer',
    summary: 'A link for the recipient of each drop-off. Repeating the call gives the same links',
    params: idParams,
    reply: pageOf(z.object({ seq: z.int(), url: z.string() })),
  },
} as const satisfies Endpoints;
