import { formatCode, formatMoney, type Refund } from '@hantar/core';
import { hasLeft } from '../../customers/accounts/users.ts';
import { notify } from '../../customers/notifications/notify.ts';
import type { Work } from '../../platform/work.ts';
import type { Locked } from './store.ts';
import type { RefundRow } from '../../money/payments/tables.ts';

type Wording = [title: string, body: string];

const UNWANTED: Partial<Record<Refund['reason'], string>> = {
  late: 'arrived after the 15 minutes to pay, so no driver was sent',
  cancelled: 'arrived after the order was cancelled, so no driver was sent',
  twice: 'arrived when the order was already paid',
  wrong_amount: 'was not the amount due, so it did not pay for the order',
};

function wordingOf({ payment, order }: Locked, refund: RefundRow): Wording | undefined {
  const sum = `${formatMoney(refund.amountCents)} for order ${formatCode(payment.orderReference)}`;
  switch (refund.status) {
    case 'done':
      return [
        'Refund sent',
        `${sum} is on its way back. Your bank may take a few days to show it.`,
      ];
    case 'failed':
      return ['Refund passed to support', `We could not return ${sum}. Support will arrange it.`];
    case 'pending':
      // The order's own news, or support's, tells of the refund of what paid for it.
      if (order?.paymentId === payment.id) return undefined;
      return ['We are refunding a payment', `Your ${sum} ${UNWANTED[refund.reason]}.`];
  }
}

/** Tells the payer that a refund has started, been sent, or been passed to support. */
export async function notifyOfRefund(work: Work, locked: Locked, refund: RefundRow): Promise<void> {
  const wording = wordingOf(locked, refund);
  if (!wording) return;
  const { payment, order } = locked;
  if (await hasLeft(work.db, payment.userId)) return;
  const [title, body] = wording;
  const link = order ? `/orders/${order.id}` : '/orders';
  await notify(work, payment.userId, { title, body, link, orderId: order?.id });
}
