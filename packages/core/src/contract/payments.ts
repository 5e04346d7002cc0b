import { z } from 'zod';
import { idSchema, instantSchema } from './endpoint.ts';

export const paymentMethodSchema = z.enum(['card', 'google_pay', 'apple_pay', 'paynow']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const paymentSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  method: paymentMethodSchema,
  status: z.enum(['pending', 'succeeded', 'failed', 'refunded']),
  amountCents: z.int(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const refundSchema = z.object({
  id: idSchema,
  paymentId: idSchema,
  status: z.enum(['pending', 'done', 'failed']),
  amountCents: z.int(),
  createdAt: instantSchema,
});
export type Refund = z.infer<typeof refundSchema>;
