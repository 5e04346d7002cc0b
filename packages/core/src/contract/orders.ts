import { z } from 'zod';
import { orderMoveSchema, orderStatusSchema } from '../orders/status.ts';
import { ORDER_TABS } from '../orders/tabs.ts';
import { vehicleSchema } from '../pricing/vehicles.ts';
import {
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  pageQuery,
  type Endpoints,
} from './endpoint.ts';
import { paymentSchema, refundSchema } from './payments.ts';
import { legSchema } from './places.ts';
import { plannedStopSchema, termsSchema } from './quotes.ts';

export const stopSchema = plannedStopSchema.extend({
  id: idSchema,
  orderId: idSchema,
  /** The place in driving order; 0 is the pickup. */
  seq: z.int(),
  kind: z.enum(['pickup', 'drop']),
  status: z.enum(['pending', 'arrived', 'done', 'failed']),
  finishedAt: instantSchema.nullable(),
  failureReason: z.string().nullable(),
  proofPhotoUrl: z.string().nullable(),
});
export type Stop = z.infer<typeof stopSchema>;

export const driverSchema = z.object({
  id: z.string(),
  name: z.string(),
  plate: z.string(),
  vehicle: vehicleSchema,
});
export type Driver = z.infer<typeof driverSchema>;

export const orderSchema = termsSchema.extend({
  id: idSchema,
  userId: idSchema,
  quoteId: idSchema,
  /** The short code that people quote; see `formatCode`. */
  reference: z.string(),
  /** Rises with every change, so that a client can tell the newer of two copies. */
  version: z.int(),
  status: orderStatusSchema,
  stops: z.array(stopSchema),
  timeline: z.array(z.object({ move: orderMoveSchema, at: instantSchema })),
  createdAt: instantSchema,
  /** An order still unpaid at this time is deleted. */
  payBy: instantSchema,
  /** Set at payment, and again when a driver drops out. */
  matchingStartsAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
  driverId: z.string().nullable(),
  driver: driverSchema.nullable(),
  /** The one payment that paid for the order. A total of 0 has none. */
  paymentId: idSchema.nullable(),
  payment: paymentSchema.nullable(),
  refunds: z.array(refundSchema),
  pointsEarned: z.int(),
});
export type Order = z.infer<typeof orderSchema>;

export const ordersApi = {
  create: {
    method: 'POST',
    path: '/orders',
    access: 'customer',
    summary: 'Book a quote. Repeating the call gives the same order',
    body: z.object({ quoteId: idSchema }),
    reply: orderSchema,
  },
  list: {
    method: 'GET',
    path: '/orders',
    access: 'customer',
    summary: 'Orders, newest first',
    query: pageQuery.extend({ tab: z.enum(ORDER_TABS).optional() }),
    reply: pageOf(orderSchema),
  },
  get: {
    method: 'GET',
    path: '/orders/:id',
    access: 'customer',
    summary: 'An order',
    params: idParams,
    reply: orderSchema,
  },
  route: {
    method: 'GET',
    path: '/orders/:id/route',
    access: 'customer',
    summary: 'The roads between an order’s stops, which never change',
    params: idParams,
    reply: z.object({ legs: z.array(legSchema) }),
  },
  cancel: {
    method: 'POST',
    path: '/orders/:id/cancel',
    access: 'customer',
    summary: 'Cancel before pickup, for a full refund',
    params: idParams,
    reply: orderSchema,
  },
} as const satisfies Endpoints;
