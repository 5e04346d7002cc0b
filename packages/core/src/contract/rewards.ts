import { z } from 'zod';
import { latLngSchema } from '../geometry.ts';
import { PRIZE_TYPES } from '../loyalty/scratch-cards.ts';
import { stopDetailsSchema, stopFields } from '../orders/stops.ts';
import {
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  pageQuery,
  type Endpoints,
} from './endpoint.ts';
import { voucherSchema } from './vouchers.ts';

export const pointsEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  delta: z.int(),
  reason: z.enum(['delivery', 'birthday', 'referral', 'scratch', 'redeem', 'reversal']),
  /** The order, referral, card or redemption behind it, or the date of a birthday bonus. */
  refId: z.string().nullable(),
  /** Why it was made, in words. */
  title: z.string(),
  detail: z.string(),
  /** The path in the app that shows its cause. */
  link: z.string(),
  createdAt: instantSchema,
});
export type PointsEntry = z.infer<typeof pointsEntrySchema>;

export const rewardSchema = z.object({
  id: z.string(),
  kind: z.enum(['discount', 'merch']),
  title: z.string(),
  costPoints: z.int(),
  valueCents: z.int().nullable(),
  /** Null where there is no limit. */
  stock: z.int().nullable(),
});
export type Reward = z.infer<typeof rewardSchema>;

const SHIPPING = {
  line: true,
  postalCode: true,
  unit: true,
  contactName: true,
  contactPhone: true,
} as const;
/** Without a point, the server looks the address up. */
const POINT = latLngSchema.partial().shape;
export const shippingFields = stopFields.pick(SHIPPING).extend(POINT);
export type Shipping = z.output<typeof shippingFields>;

/** A redemption of merchandise. */
export const shipmentSchema = z.object({
  id: idSchema,
  userId: idSchema,
  rewardId: z.string(),
  title: z.string(),
  costPoints: z.int(),
  status: z.enum(['pending', 'sent', 'cancelled']),
  /** Null once the account is deleted. */
  address: stopDetailsSchema.pick(SHIPPING).extend(POINT).nullable(),
  createdAt: instantSchema,
});
export type Shipment = z.infer<typeof shipmentSchema>;

export const scratchCardSchema = z.object({
  id: idSchema,
  userId: idSchema,
  orderId: idSchema,
  /** A card that a refund voided is `expired` too. */
  status: z.enum(['unscratched', 'revealed', 'expired']),
  /** Null, like `rewardValue`, until the card is revealed. */
  rewardType: z.enum(PRIZE_TYPES).nullable(),
  rewardValue: z.int().nullable(),
  expiresAt: instantSchema,
});
export type ScratchCard = z.infer<typeof scratchCardSchema>;

export const celebrationSchema = z.object({
  id: idSchema,
  /** `welcome` is a referral reward for the friend who joined, and `friend` for the one who invited. */
  kind: z.enum(['birthday', 'welcome', 'friend']),
  points: z.int(),
  /** The first name of the other side of a referral, unless they have left. */
  friendName: z.string().nullable(),
  /** The day in Singapore on which the bonus fell due. */
  dueOn: z.iso.date(),
});
export type Celebration = z.infer<typeof celebrationSchema>;

const rewardParams = z.object({ id: z.string().max(100) });

export const pointsApi = {
  list: {
    method: 'GET',
    path: '/points',
    access: 'customer',
    summary: 'The points ledger, newest first',
    query: pageQuery,
    reply: pageOf(pointsEntrySchema),
  },
} as const satisfies Endpoints;

export const rewardsApi = {
  list: {
    method: 'GET',
    path: '/rewards',
    access: 'public',
    summary: 'The catalogue, with its stock',
    reply: pageOf(rewardSchema),
  },
  standing: {
    method: 'GET',
    path: '/rewards/standing',
    access: 'customer',
    summary: 'What decides which rewards the customer can redeem',
    reply: z.object({ pointsBalance: z.int(), hasDelivered: z.boolean() }),
  },
  redeem: {
    method: 'POST',
    path: '/rewards/:id/redeem',
    access: 'customer',
    summary: 'Spend points on a voucher, or on merchandise for an address',
    params: rewardParams,
    body: z.object({
      /** Calls with the same key redeem once. The latest address is the one used. */
      key: idSchema.optional(),
      address: shippingFields.optional(),
    }),
    reply: z.union([voucherSchema, shipmentSchema]),
  },
  shipments: {
    method: 'GET',
    path: '/rewards/shipments',
    access: 'customer',
    summary: 'Redeemed merchandise, newest first',
    query: pageQuery,
    reply: pageOf(shipmentSchema),
  },
  shipment: {
    method: 'GET',
    path: '/rewards/shipments/:id',
    access: 'customer',
    summary: 'One redemption of merchandise',
    params: idParams,
    reply: shipmentSchema,
  },
  readdressShipment: {
    method: 'PUT',
    path: '/rewards/shipments/:id/address',
    access: 'customer',
    summary: 'Change where merchandise goes, until it is sent',
    params: idParams,
    body: z.object({ address: shippingFields }),
    reply: shipmentSchema,
  },
  cancelShipment: {
    method: 'POST',
    path: '/rewards/shipments/:id/cancel',
    access: 'customer',
    summary: 'Cancel merchandise that has not been sent, and get its points back',
    params: idParams,
    reply: shipmentSchema,
  },
} as const satisfies Endpoints;

export const scratchCardsApi = {
  list: {
    method: 'GET',
    path: '/rewards/cards',
    access: 'customer',
    summary: 'The cards that can still be scratched, newest first',
    query: pageQuery,
    reply: pageOf(scratchCardSchema),
  },
  get: {
    method: 'GET',
    path: '/rewards/cards/:id',
    access: 'customer',
    summary: 'A scratch card',
    params: idParams,
    reply: scratchCardSchema,
  },
  reveal: {
    method: 'POST',
    path: '/rewards/cards/:id/reveal',
    access: 'customer',
    summary: 'Show a card’s prize, and credit it once',
    params: idParams,
    reply: scratchCardSchema,
  },
} as const satisfies Endpoints;

export const celebrationsApi = {
  next: {
    method: 'GET',
    path: '/rewards/celebrations/next',
    access: 'customer',
    summary: 'The oldest bonus that no device has celebrated',
    reply: z.object({ celebration: celebrationSchema.nullable() }),
  },
  claim: {
    method: 'POST',
    path: '/rewards/celebrations/:id/claim',
    access: 'customer',
    summary: 'Ask to be the one device that shows a celebration',
    params: idParams,
    /** The same key is granted again, in case the first reply was lost. */
    body: z.object({ key: idSchema }),
    reply: z.object({ granted: z.boolean() }),
  },
} as const satisfies Endpoints;

export const supportRewardsApi = {
  pendingShipments: {
    method: 'GET',
    path: '/partner/support/shipments',
    access: 'support',
    summary: 'Merchandise that is waiting to be sent, newest first',
    query: pageQuery,
    reply: pageOf(shipmentSchema),
  },
  settleShipment: {
    method: 'POST',
    path: '/partner/support/shipments/:id',
    access: 'support',
    summary: 'Mark merchandise sent, or cancel it and return its points and stock',
    params: idParams,
    body: z.object({ status: z.enum(['sent', 'cancelled']) }),
    reply: shipmentSchema,
  },
  setStock: {
    method: 'PUT',
    path: '/partner/support/rewards/:id/stock',
    access: 'support',
    summary: 'Set how many of an item of merchandise are left',
    params: rewardParams,
    body: z.object({ stock: z.int().min(0).max(1_000_000) }),
    reply: rewardSchema,
  },
} as const satisfies Endpoints;
