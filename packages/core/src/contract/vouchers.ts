import { z } from 'zod';
import { idSchema, instantSchema, pageOf, pageQuery, type Endpoints } from './endpoint.ts';

export const voucherSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** Null for one that a scratch card gave. */
  rewardId: z.string().nullable(),
  valueCents: z.int(),
  status: z.enum(['active', 'used', 'expired']),
  /** The unpaid order that holds a `used` voucher, and gives it back unless it is paid. */
  heldFor: z.object({ orderId: idSchema, reference: z.string() }).optional(),
  expiresAt: instantSchema,
});
export type Voucher = z.infer<typeof voucherSchema>;

export const vouchersApi = {
  list: {
    method: 'GET',
    path: '/vouchers',
    access: 'customer',
    summary: 'Vouchers, newest first',
    query: pageQuery.extend({ status: voucherSchema.shape.status.optional() }),
    reply: pageOf(voucherSchema),
  },
} as const satisfies Endpoints;
