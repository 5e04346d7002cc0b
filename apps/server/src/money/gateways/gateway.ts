import type { IncomingHttpHeaders } from 'node:http';
import {
  Refusal,
  type CardMethod,
  type Credit,
  type GatewayNotice,
  type Intent,
  type PayNowQr,
  type ListedPayout,
  type Payout,
  type SavedCard,
  type SheetSession,
} from '@hantar/core';

/** How every call to a gateway fails. Unless it `isRejection`, the call may have taken effect. */
export class GatewayFailure extends Refusal {
  readonly isRejection: boolean;

  constructor(isRejection: boolean, cause?: unknown) {
    super('unavailable', 'The payment service is not answering. Please try again.');
    this.isRejection = isRejection;
    this.cause = cause;
  }
}

export interface PayoutRequest {
  /** The idempotency key. */
  key: string;
  reference: string;
  chargeId: string;
  amountCents: number;
}

export interface IntentRequest {
  /** The idempotency key. */
  key: string;
  reference: string;
  customerId: string;
  amountCents: number;
  currency: string;
  method: CardMethod;
}

/** An outside party that moves money for us. */
export interface Gateway {
  createPayout(request: PayoutRequest): Promise<Payout>;
  getPayout(id: string): Promise<Payout>;
  /** Every payout from a charge, however old and whoever asked for it. */
  listPayouts(chargeId: string): Promise<ListedPayout[]>;
  /** Reads a webhook. It throws a `Refusal` if the webhook is forged or stale. */
  readNotice(body: string, headers: IncomingHttpHeaders, now: Date): GatewayNotice;
}

export interface CardProcessor extends Gateway {
  createIntent(request: IntentRequest): Promise<Intent>;
  getIntent(id: string): Promise<Intent>;
  /** Gives the intent as it ends up: cancelled, or succeeded if the payer was first. */
  cancelIntent(id: string): Promise<Intent>;
  sheetFor(intent: Intent): SheetSession;
  /** A sheet that saves a card and charges nothing. */
  createCardSetup(customerId: string): Promise<SheetSession>;
  listCards(customerId: string): Promise<SavedCard[]>;
  /** Does nothing to a card that is not this customer's. */
  removeCard(customerId: string, cardId: string): Promise<void>;
  forgetCustomer(customerId: string): Promise<void>;
}

export interface CodeRequest {
  reference: string;
  amountCents: number;
  expiresAt: string;
}

export interface Bank extends Gateway {
  /** A PayNow code that pays into the operator's account. */
  codeFor(request: CodeRequest): PayNowQr;
  /** The next credits after a cursor, which is empty at first. No credits means no more. */
  readStatement(cursor: string): Promise<{ credits: Credit[]; cursor: string }>;
}

export interface Gateways {
  processor: CardProcessor;
  bank: Bank;
}
