import { z } from 'zod';
import { doneSchema, idParams, instantSchema, type Endpoints } from './endpoint.ts';

/** The demo's controls. They act through the stand-ins, and production has none of them. */
export const sandboxApi = {
  clock: {
    method: 'POST',
    path: '/sandbox/clock',
    access: 'public',
    summary: 'Move the clock forward, and run what fell due',
    body: z.object({ now: instantSchema }),
    reply: z.object({ now: instantSchema }),
  },

  settlePayment: {
    method: 'POST',
    path: '/sandbox/payments/:id',
    access: 'public',
    summary: 'Have the processor or the bank settle a payment, even if it is late',
    params: idParams,
    body: z.object({ outcome: z.enum(['succeeded', 'failed']) }),
    reply: doneSchema,
  },
  refundOrder: {
    method: 'POST',
    path: '/sandbox/orders/:id/refund',
    access: 'public',
    summary: 'Have support refund an order, in full by default',
    params: idParams,
    body: z.object({ amountCents: z.int().positive().optional() }),
    reply: doneSchema,
  },
  books: {
    method: 'GET',
    path: '/sandbox/processor',
    access: 'public',
    summary: 'The totals in the processor’s and the bank’s own books',
    reply: z.object({ chargedCents: z.int(), refundedCents: z.int() }),
  },

  driveOrder: {
    method: 'POST',
    path: '/sandbox/orders/:id',
    access: 'public',
    summary: 'Have a driver take an order as far as a status',
    params: idParams,
    body: z.object({ status: z.enum(['assigned', 'picked_up', 'completed']) }),
    reply: doneSchema,
  },
} as const satisfies Endpoints;
