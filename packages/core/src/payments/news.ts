import { formatCode } from '../codes.ts';
import type { News } from '../contract/notifications.ts';
import type { Refund } from '../contract/payments.ts';
import { formatMoney } from '../money.ts';
import { WHY_UNWANTED } from './wording.ts';

interface RefundedPayment {
  id: string;
  orderId: string;
  orderReference: string;
  /** It paid for its order, or for a change to it. */
  isKept: boolean;
}

/** The notification that tells a payer where a refund now stands, if it needs one. */
export function refundNews(
  { status, reason, amountCents }: Pick<Refund, 'status' | 'reason' | 'amountCents'>,
  { id, orderId, orderReference, isKept }: RefundedPayment,
): News | null {
  const sum = `${formatMoney(amountCents)} for order ${formatCode(orderReference)}`;
  // An order shows only the money that paid for it.
  const target = isKept ? { link: `/orders/${orderId}`, orderId } : { link: `/payments/${id}` };
  const news = (title: string, body: string): News => ({ title, body, ...target });
  switch (status) {
    case 'done':
      return news(
        'Refund sent',
        `${sum} is on its way back. Your bank may take a few days to show it.`,
      );
    case 'failed':
      return news(
        'Refund passed to support',
        `We could not return ${sum}. Support will arrange it.`,
      );
    case 'pending':
      // The order's own news, or support's, tells of the refund of what paid for it.
      return isKept
        ? null
        : news('We are refunding a payment', `Your ${sum} ${WHY_UNWANTED[reason]}.`);
  }
}
