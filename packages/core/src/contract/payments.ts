import { z } from 'zod';
import { lineField, opaqueId, optionalField } from '../fields/text.ts';
import { orderTypeSchema } from '../orders/schedule.ts';
import { declineSchema } from '../payments/declines.ts';
import { priceSchema } from '../pricing/price.ts';
import { vehicleSchema } from '../pricing/vehicles.ts';
import {
  doneSchema,
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  pageQuery,
  type Endpoints,
} from './endpoint.ts';

export const paymentMethodSchema = z.enum(
  ['card', 'google_pay', 'apple_pay', 'paynow'],
  'Choose card, google_pay, apple_pay or paynow.',
);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

/** The methods that go through the processor's sheet. */
export const cardMethodSchema = paymentMethodSchema.exclude(['paynow']);
export type CardMethod = z.infer<typeof cardMethodSchema>;

export const cardSchema = z.object({ brand: z.string(), last4: z.string() });
export type Card = z.infer<typeof cardSchema>;

export const savedCardSchema = cardSchema.extend({
  /** The processor's token. */
  id: z.string(),
  expiryMonth: z.int(),
  expiryYear: z.int(),
});
export type SavedCard = z.infer<typeof savedCardSchema>;

/** One attempt to pay for an order, or money that arrived for it unasked. */
export const paymentSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  method: paymentMethodSchema,
  /** `succeeded` says that money arrived. Only the order says whether it is paid. */
  status: z.enum(['pending', 'succeeded', 'failed', 'refunded']),
  amountCents: z.int(),
  card: cardSchema.nullable(),
  /** Null for an attempt that failed only by being given up. */
  decline: declineSchema.nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

/** What opens the processor's sheet. */
export const sheetSessionSchema = z.object({
  url: z.string(),
  secret: z.string(),
  /** The processor's own payment page, if it has one. */
  pageUrl: z.string().optional(),
});
export type SheetSession = z.infer<typeof sheetSessionSchema>;

export const payNowQrSchema = z.object({
  payload: z.string(),
  payee: z.string(),
  reference: z.string(),
  expiresAt: instantSchema,
  /** In the demo, the address of the bank whose app a button plays. */
  testBankUrl: z.string().nullable(),
});
export type PayNowQr = z.infer<typeof payNowQrSchema>;

/** A payment, with the means to make it for as long as it can be made. */
export const attemptSchema = paymentSchema.extend({
  sheet: sheetSessionSchema.nullable(),
  qr: payNowQrSchema.nullable(),
});
export type Attempt = z.infer<typeof attemptSchema>;

const REFUND_REASONS = [
  // Of money that paid for an order
  'cancelled',
  'no_driver',
  'support',
  'change',
  // Of money that paid for nothing, which `cancelled` can be too
  'late',
  'twice',
  'wrong_amount',
  'change_lapsed',
] as const;

export const refundSchema = z.object({
  id: idSchema,
  paymentId: idSchema,
  /** `failed` means that it has been passed to support. */
  status: z.enum(['pending', 'done', 'failed']),
  reason: z.enum(REFUND_REASONS),
  amountCents: z.int(),
  createdAt: instantSchema,
});
export type Refund = z.infer<typeof refundSchema>;

export const receiptSchema = z.object({
  /** "R-000042" */
  number: z.string(),
  issuedAt: instantSchema,
  operatorName: z.string(),
  /** The tax within the total, if the operator was registered at the time. */
  gst: z.object({ registration: z.string(), percent: z.number(), cents: z.int() }).nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** What a customer may have printed on an order's receipts. */
export const billingFields = z.object({
  companyName: optionalField(lineField('the company name', 100)),
  /** The customer's own, such as a purchase order's number. */
  reference: optionalField(lineField('your reference', 60)),
});
export type Billing = z.output<typeof billingFields>;

export const billingSchema = z.object({
  companyName: z.string().optional(),
  reference: z.string().optional(),
}) satisfies z.ZodType<Billing>;

/** All that a receipt says. It never changes: each payment and each refund has one of its own. */
export const issuedReceiptSchema = receiptSchema.extend({
  kind: z.enum(['payment', 'refund']),
  /** A payment is for a `booking` or a `change`, or else has the reason for which it went back. */
  reason: z.enum(['booking', ...REFUND_REASONS]),
  orderId: idSchema,
  orderReference: z.string(),
  /** A refund's receipt is issued when it starts. The refund itself says whether it has been sent. */
  refundId: idSchema.nullable(),
  /** Negative for a refund, as is its tax. */
  amountCents: z.int(),
  customerName: z.string(),
  billing: billingSchema,
  /** Null if a voucher covered it all. */
  paidWith: paymentSchema.pick({ id: true, method: true, card: true }).nullable(),
  /** The order as a booking or a change left it. */
  trip: z
    .object({
      type: orderTypeSchema,
      vehicle: vehicleSchema,
      price: priceSchema,
      /** Each stop's address and unit, from the pickup. */
      route: z.array(z.string()),
    })
    .nullable(),
});
export type IssuedReceipt = z.infer<typeof issuedReceiptSchema>;

export const paymentsApi = {
  create: {
    method: 'POST',
    path: '/payments',
    access: 'customer',
    summary:
      'Start paying for an order, or for its change. Repeating the call gives the same attempt until it fails',
    body: z.object({ orderId: idSchema, method: paymentMethodSchema }),
    reply: attemptSchema,
  },
  get: {
    method: 'GET',
    path: '/payments/:id',
    access: 'customer',
    summary: 'A payment as last heard of, with its refunds',
    params: idParams,
    reply: paymentSchema.extend({
      orderReference: z.string(),
      createdAt: instantSchema,
      refunds: z.array(refundSchema),
    }),
  },
  check: {
    method: 'POST',
    path: '/orders/:id/payment-check',
    access: 'customer',
    summary: 'Ask the processor what became of an order’s payment, and give the latest attempt',
    params: idParams,
    reply: z.object({ attempt: attemptSchema.nullable() }),
  },
  qrImage: {
    method: 'GET',
    path: '/orders/:id/paynow-image',
    access: 'customer',
    summary: 'An unpaid order’s PayNow code as a picture, to open in a bank’s app',
    params: idParams,
    reply: z.object({ pngBase64: z.string() }),
  },
  receipt: {
    method: 'GET',
    path: '/orders/:id/receipt',
    access: 'customer',
    summary: 'The number, date and tax of a paid order’s first receipt',
    params: idParams,
    reply: receiptSchema,
  },
  receipts: {
    method: 'GET',
    path: '/orders/:id/receipts',
    access: 'customer',
    summary: 'The receipts for an order’s payments and refunds, oldest first',
    params: idParams,
    reply: pageOf(issuedReceiptSchema),
  },
  refundPreview: {
    method: 'GET',
    path: '/orders/:id/refund-preview',
    access: 'customer',
    summary: 'What cancelling an order now would give back',
    params: idParams,
    reply: z.object({
      amountCents: z.int(),
      payment: paymentSchema.nullable(),
      /** What would go back to each payment. A changed order can have several. */
      shares: z.array(z.object({ payment: paymentSchema, amountCents: z.int() })),
      returnsVoucher: z.boolean(),
    }),
  },
} as const satisfies Endpoints;

export const cardsApi = {
  list: {
    method: 'GET',
    path: '/cards',
    access: 'customer',
    summary: 'The cards that the processor keeps for the customer, newest first',
    reply: pageOf(savedCardSchema),
  },
  add: {
    method: 'POST',
    path: '/cards',
    access: 'customer',
    summary: 'Open the processor’s sheet to save a card, with no charge',
    reply: sheetSessionSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/cards/:id',
    access: 'customer',
    summary: 'Remove a saved card',
    params: z.object({ id: z.string().regex(/^[\w-]{1,100}$/, 'That is not a valid card id.') }),
    reply: doneSchema,
  },
} as const satisfies Endpoints;

export const supportPaymentsApi = {
  get: {
    method: 'GET',
    path: '/partner/support/payments/:id',
    access: 'support',
    summary: 'A payment, with what the processor or the bank knows it by',
    params: idParams,
    reply: paymentSchema.extend({
      chargeId: z.string().nullable(),
      qrReference: z.string().nullable(),
    }),
  },
  refund: {
    method: 'POST',
    path: '/partner/support/orders/:id/refunds',
    access: 'support',
    summary: 'Refund an ended order: all that is left, unless an amount is given',
    params: idParams,
    body: z.object({
      /** Of the caller's choosing. Repeating a call with the same key refunds once. */
      key: opaqueId(100),
      amountCents: z.int().positive('Refund at least one cent.').optional(),
    }),
    reply: z.object({
      /** The first of `refunds`. An order whose total was 0 has none, and gets its voucher back. */
      refund: refundSchema.nullable(),
      /** One for each payment that the amount goes back to, newest payment first. */
      refunds: z.array(refundSchema),
    }),
  },
  failedRefunds: {
    method: 'GET',
    path: '/partner/support/failed-refunds',
    access: 'support',
    summary: 'The refunds that have been passed to support, newest first',
    query: pageQuery,
    reply: pageOf(refundSchema.extend({ userId: idSchema, orderId: idSchema })),
  },
  resolveRefund: {
    method: 'POST',
    path: '/partner/support/failed-refunds/:id',
    access: 'support',
    summary: 'Try a failed refund again, or record that it was paid some other way',
    params: idParams,
    body: z.object({ action: z.enum(['retry', 'mark_done']) }),
    reply: refundSchema,
  },
} as const satisfies Endpoints;
