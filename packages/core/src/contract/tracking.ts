import { z } from 'zod';
import { phoneField } from '../fields/phone.ts';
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

const recipientLinksSchema = pageOf(
  z.object({
    stopId: idSchema,
    seq: z.int(),
    url: z.string(),
    /** The numbers that the sender has shared it with. */
    sharedWith: z.array(z.string()),
  }),
).extend({
  /** What the recipients' pages call the sender. */
  senderName: z.string(),
});
export type RecipientLinks = z.infer<typeof recipientLinksSchema>;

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
    reply: recipientLinksSchema,
  },
  markShared: {
    method: 'POST',
    path: '/orders/:id/links/shared',
    access: 'customer',
    summary: 'Note that a drop-off’s link has been shared with one of its contacts',
    params: idParams,
    body: z.object({ stopId: idSchema, contactPhone: phoneField }),
    reply: recipientLinksSchema,
  },
} as const satisfies Endpoints;
