import type { Card, Payment, PaymentMethod, Refund } from '../contract/payments.ts';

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
export function paymentName(payment: Payment | null): string {
  if (!payment) return 'Voucher';
  const { method, card } = payment;
  return method === 'card' && card ? cardName(card) : METHOD_NAMES[method];
}
