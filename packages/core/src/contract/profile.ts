import { z } from 'zod';
import { newcomerFields, userSchema } from './accounts.ts';
import { doneSchema, idSchema, type Endpoints } from './endpoint.ts';

/** Why an account cannot be deleted yet, and the order that it is about. */
export const deletionBlockSchema = z.object({
  code: z.enum(['order_unfinished', 'refund_pending']),
  message: z.string(),
  /** Null for the refund of an order that was deleted unpaid. */
  orderId: idSchema.nullable(),
});
export type DeletionBlock = z.infer<typeof deletionBlockSchema>;

export const meApi = {
  get: {
    method: 'GET',
    path: '/me',
    access: 'customer',
    summary: 'The signed-in customer',
    reply: userSchema,
  },
  update: {
    method: 'PATCH',
    path: '/me',
    access: 'customer',
    summary: 'Change the name, set the birthday once, add a referral code, or switch reward mails',
    body: newcomerFields.partial().extend({
      wantsRewardMail: z.boolean().optional(),
      phone: z.never('A phone number must be proved by a code. Use PUT /me/phone.').optional(),
    }),
    reply: userSchema,
  },
  deletionCheck: {
    method: 'GET',
    path: '/me/deletion',
    access: 'customer',
    summary: 'What stands in the way of deleting the account, if anything',
    reply: z.object({ block: deletionBlockSchema.nullable() }),
  },
  remove: {
    method: 'DELETE',
    path: '/me',
    access: 'customer',
    summary: 'Delete the account, unless an order is unfinished or a refund is pending',
    reply: doneSchema,
  },
} as const satisfies Endpoints;
