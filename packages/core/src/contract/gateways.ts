/**
 * The calls that the card processor and the bank answer, and the notices that they send. The
 * stand-ins speak this protocol, and so may a bridge to a real processor or bank.
 */
import { z } from 'zod';
import { opaqueId, printableText } from '../fields/text.ts';
import { declineSchema } from '../payments/declines.ts';
import { doneSchema, type Endpoints } from './endpoint.ts';
import { cardMethodSchema, savedCardSchema } from './payments.ts';

const idParams = z.object({ id: z.string() });
/** A repeat with the same key has no further effect, and one with other parameters is refused. */
const key = z.string();

const gatewayId = opaqueId(255);

/** The processor's own payment page. Cards are typed there, so only this machine's may be http. */
const pageUrl = z
  .string()
  .regex(
    /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?\/)/,
    'Give an https address.',
  )
  .optional();
/** Where that page sends the payer afterwards, paid or not. */
const returnUrl = z.string().optional();

export const intentSchema = z.object({
  id: gatewayId,
  /** Our payment's id. */
  reference: printableText,
  /** A decline leaves an intent open. */
  status: z.enum(['open', 'succeeded', 'cancelled']),
  amountCents: z.int32(),
  currency: z.string(),
  /** Lets the sheet confirm it. */
  secret: z.string(),
  pageUrl,
  method: cardMethodSchema,
  card: z.object({ brand: printableText, last4: printableText }).nullable(),
  decline: declineSchema.nullable(),
});
export type Intent = z.infer<typeof intentSchema>;

/** A PayNow transfer into the operator's account. */
export const creditSchema = z.object({
  id: gatewayId,
  reference: printableText,
  amountCents: z.int32().positive(),
  currency: z.string(),
});
export type Credit = z.infer<typeof creditSchema>;

/** Money on its way back to a payer. One that has succeeded can still fail. */
export const payoutSchema = z.object({
  id: gatewayId,
  /** Our refund's id. */
  reference: printableText,
  status: z.enum(['pending', 'succeeded', 'failed']),
});
export type Payout = z.infer<typeof payoutSchema>;

const listedPayoutSchema = payoutSchema.extend({ amountCents: z.int32().positive() });
export type ListedPayout = z.infer<typeof listedPayoutSchema>;

export const noticeSchema = z.discriminatedUnion('type', [
  z.object({ id: gatewayId, type: z.literal('intent'), intent: intentSchema }),
  z.object({ id: gatewayId, type: z.literal('credit'), credit: creditSchema }),
  z.object({ id: gatewayId, type: z.literal('credit_failed'), reference: printableText }),
  z.object({ id: gatewayId, type: z.literal('payout'), payout: payoutSchema }),
]);
export type GatewayNotice = z.infer<typeof noticeSchema>;

export type GatewayName = 'processor' | 'bank';

export function webhookPath(gateway: GatewayName): string {
  return `/webhooks/${gateway}`;
}

/** Both gateways answer these. */
export const payoutsApi = {
  create: {
    method: 'POST',
    path: '/payouts',
    access: 'public',
    summary: 'Return money from an intent or a credit to whoever paid it',
    body: z.object({
      key,
      reference: z.string(),
      chargeId: z.string(),
      amountCents: z.int().positive(),
    }),
    reply: payoutSchema,
  },
  get: {
    method: 'GET',
    path: '/payouts/:id',
    access: 'public',
    summary: 'A payout',
    params: idParams,
    reply: payoutSchema,
  },
  list: {
    method: 'GET',
    path: '/payouts',
    access: 'public',
    summary: 'Every payout from an intent or a credit, however old and whoever asked for it',
    query: z.object({ chargeId: z.string() }),
    reply: z.array(listedPayoutSchema),
  },
} as const satisfies Endpoints;

export const processorApi = {
  createIntent: {
    method: 'POST',
    path: '/intents',
    access: 'public',
    summary: 'Prepare a charge, for the sheet to confirm',
    body: z.object({
      key,
      reference: z.string(),
      customerId: z.string(),
      amountCents: z.int(),
      currency: z.string(),
      method: cardMethodSchema,
      returnUrl,
    }),
    reply: intentSchema,
  },
  getIntent: {
    method: 'GET',
    path: '/intents/:id',
    access: 'public',
    summary: 'An intent',
    params: idParams,
    reply: intentSchema,
  },
  cancelIntent: {
    method: 'POST',
    path: '/intents/:id/cancel',
    access: 'public',
    summary: 'Cancel an intent, unless it has succeeded',
    params: idParams,
    reply: intentSchema,
  },
  createCardSetup: {
    method: 'POST',
    path: '/customers/:id/setups',
    access: 'public',
    summary: 'Prepare to save a card, for the sheet to confirm',
    params: idParams,
    body: z.object({ returnUrl }),
    reply: z.object({ secret: z.string(), pageUrl }),
  },
  listCards: {
    method: 'GET',
    path: '/customers/:id/cards',
    access: 'public',
    summary: 'A customer’s saved cards, newest first',
    params: idParams,
    reply: z.array(savedCardSchema),
  },
  removeCard: {
    method: 'DELETE',
    path: '/customers/:id/cards/:cardId',
    access: 'public',
    summary: 'Remove a card, if this customer has it',
    params: idParams.extend({ cardId: z.string() }),
    reply: doneSchema,
  },
  forgetCustomer: {
    method: 'DELETE',
    path: '/customers/:id',
    access: 'public',
    summary: 'Remove all of a customer’s cards',
    params: idParams,
    reply: doneSchema,
  },
} as const satisfies Endpoints;

export const bankApi = {
  statement: {
    method: 'GET',
    path: '/credits',
    access: 'public',
    summary: 'The next credits after a cursor, oldest first',
    query: z.object({ cursor: z.string() }),
    reply: z.object({ credits: z.array(creditSchema), cursor: z.string() }),
  },
} as const satisfies Endpoints;

/** Where a processor's page sends the payer when it is done, whatever came of it. */
export const PAYMENT_RETURN_PATH = '/payment-return';

/** Where that page hands a phone back to the app. */
export const PAYMENT_RETURN_LINK = 'hantar://payment-return';

/** Under this key, a browser's tab remembers the screen that it left for the processor's page. */
export const PAYING_FROM_KEY = 'hantar/paying-from';

/** A bridge puts this in its page's address to learn which saved card was chosen, if any. */
export const CHOSEN_CARD = '{cardId}';
