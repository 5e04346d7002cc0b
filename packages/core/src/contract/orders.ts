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
import { billingFields, billingSchema, paymentSchema, refundSchema } from './payments.ts';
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
  /** For a drop-off that `needsPin`. The fleet never sees it. */
  pin: z.string().nullable().default(null),
  /** Who took the parcel, if the driver said. */
  receivedBy: z.string().nullable().default(null),
});
export type Stop = z.infer<typeof stopSchema>;

export const driverSchema = z.object({
  id: z.string(),
  name: z.string(),
  plate: z.string(),
  vehicle: vehicleSchema,
  /** If the fleet gave one, until the order ends. */
  phone: z.string().nullable().default(null),
});
export type Driver = z.infer<typeof driverSchema>;

/** Something that the customer asked a paid order to become. Its id is its quote's. */
export const orderChangeSchema = z.object({
  id: idSchema,
  /** A dearer change is `pending` until its difference is paid. Any other is `applied` at once. */
  status: z.enum(['pending', 'applied', 'lapsed', 'withdrawn']),
  /** The order's total with this change. */
  totalCents: z.int(),
  differenceCents: z.int(),
  createdAt: instantSchema,
  payBy: instantSchema,
});
export type OrderChange = z.infer<typeof orderChangeSchema>;

export const orderSchema = termsSchema.extend({
  id: idSchema,
  userId: idSchema,
  quoteId: idSchema,
  /** The short code that people quote; see `formatCode`. */
  reference: z.string(),
  /** Rises with every change, so that a client can tell the newer of two copies. */
  version: z.int(),
  /** Rises with each of `changes` that is applied. */
  revision: z.int().default(1),
  /** Oldest first. Only the last can be pending. */
  changes: z.array(orderChangeSchema).default([]),
  billing: billingSchema.default({}),
  status: orderStatusSchema,
  /** A backup was restored, so `status` may be out of date until support has checked it. */
  isPaused: z.boolean().default(false),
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
  /** The payment that paid for the booking. A total of 0 has none. */
  paymentId: idSchema.nullable(),
  payment: paymentSchema.nullable(),
  /** That payment, and then those that paid for changes. */
  payments: z.array(paymentSchema).default([]),
  /** Of all of `payments`. Those for a `change` are already taken off the total. */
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
    body: z.object({ quoteId: idSchema, billing: billingFields.optional() }),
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
    summary: 'The roads between an order’s stops, which change only with its revision',
    params: idParams,
    reply: z.object({ legs: z.array(legSchema) }),
  },
  change: {
    method: 'POST',
    path: '/orders/:id/changes',
    access: 'customer',
    summary: 'Make a quoted change, or if it costs more start to. Safe to repeat',
    params: idParams,
    body: z.object({ quoteId: idSchema }),
    reply: orderSchema,
  },
  withdrawChange: {
    method: 'POST',
    path: '/orders/:id/changes/withdraw',
    access: 'customer',
    summary: 'Withdraw a change that is not paid yet. Safe to repeat',
    params: idParams,
    body: z.object({ quoteId: idSchema }),
    reply: orderSchema,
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

const pausedOutcomeSchema = z.enum(['resume', 'delivered', 'cancel']);
export type PausedOutcome = z.infer<typeof pausedOutcomeSchema>;

export const supportOrdersApi = {
  get: { ...ordersApi.get, path: '/partner/support/orders/:id', access: 'support' },
  paused: {
    method: 'GET',
    path: '/partner/support/paused-orders',
    access: 'support',
    summary: 'The orders that were open in a restored backup and are still in doubt, newest first',
    query: pageQuery,
    reply: pageOf(orderSchema),
  },
  settlePaused: {
    method: 'POST',
    path: '/partner/support/paused-orders/:id',
    access: 'support',
    summary: 'Let a paused order go on, record that it was delivered, or cancel and refund it',
    params: idParams,
    body: z.object({ outcome: pausedOutcomeSchema }),
    reply: orderSchema,
  },
} as const satisfies Endpoints;
