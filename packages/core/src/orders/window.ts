import { z } from 'zod';
import { instantSchema } from '../contract/endpoint.ts';

/** When a recipient wants their parcel. It is a wish that the route is planned for, not a guarantee. */
export const windowSchema = z.object({
  from: instantSchema.optional(),
  to: instantSchema.optional(),
});
export type DeliveryWindow = z.infer<typeof windowSchema>;
