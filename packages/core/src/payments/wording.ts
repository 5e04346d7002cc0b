import type { Card, IssuedReceipt, Payment, PaymentMethod, Refund } from '../contract/payments.ts';
import { formatMoney } from '../money.ts';

export const METHOD_NAMES: Record<PaymentMethod, string> = {
  card: 'Card',
  apple_pay: 'Apple Pay',
  google_pay: 'Google Pay',
  paynow: 'PayNow',
};

export const REFUND_STATUS_NAMES: Record<Refund['status'], string> = {
  pending: 'Refund pending',
  done: 'Refunded',
  failed: 'Refund passed to support',
};

/** "Visa ending 4242" */
export function cardName({ brand, last4 }: Card): string {
  return `${brand} ending ${last4}`;
}

/** How an order was paid. One with no payment was covered by its voucher. */
export function paymentName(payment: Pick<Payment, 'method' | 'card'> | null): string {
  if (!payment) return 'Voucher';
  const { method, card } = payment;
  return method === 'card' && card ? cardName(card) : METHOD_NAMES[method];
}

/** Why money did not pay for its order, as it follows "Your payment". */
export const WHY_UNWANTED: Partial<Record<Refund['reason'], string>> = {
  late: 'arrived after the 15 minutes to pay, so no driver was sent',
  cancelled: 'arrived after the order was cancelled, so no driver was sent',
  twice: 'arrived when the order was already paid',
  wrong_amount: 'was not the amount due, so it did not pay for the order',
  change_lapsed: 'arrived after your change had lapsed, so the change was not made',
};

/** What a receipt is for, as its heading and a month's list both put it. */
export function receiptSubject({ kind, reason }: Pick<IssuedReceipt, 'kind' | 'reason'>): string {
  if (kind === 'refund') return reason === 'change' ? 'Refund for a change' : 'Refund';
  if (reason === 'booking') return 'Parcel delivery';
  return reason === 'change' ? 'Change to a delivery' : 'Payment not used';
}

export type RefundState = Pick<Refund, 'status' | 'amountCents'>;

/** The sum of the refunds in each state, with the least settled first. */
export function refundStates(refunds: readonly RefundState[]): RefundState[] {
  return (['failed', 'pending', 'done'] as const)
    .map((status) => ({
      status,
      amountCents: refunds
        .filter((refund) => refund.status === status)
        .reduce((sum, { amountCents }) => sum + amountCents, 0),
    }))
    .filter(({ amountCents }) => amountCents > 0);
}

/** "Refund pending: S$11.00" */
export function refundLabel({ status, amountCents }: RefundState): string {
  return `${REFUND_STATUS_NAMES[status]}: ${formatMoney(amountCents)}`;
}
