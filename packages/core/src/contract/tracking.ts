import { z } from 'zod';
import { latLngSchema } from '../geometry.ts';
import { idSchema, instantSchema } from './endpoint.ts';

export const driverLocationSchema = latLngSchema.extend({
  orderId: idSchema,
  heading: z.number(),
  updatedAt: instantSchema,
});
export type DriverLocation = z.infer<typeof driverLocationSchema>;
