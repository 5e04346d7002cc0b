import { z } from 'zod';
import { idSchema, instantSchema } from './endpoint.ts';

export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  orderId: idSchema.nullable(),
  /** The path in the app that tapping it opens. */
  link: z.string(),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;
