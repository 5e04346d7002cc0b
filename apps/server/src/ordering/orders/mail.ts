import {
  formatCode,
  formatMoney,
  formatTotal,
  orderNews,
  paymentName,
  receiptWording,
  WHY_UNWANTED,
  type IssuedReceipt,
} from '@hantar/core';
import { eq } from 'drizzle-orm';
import type { Letter } from '../../customers/mail/letter.ts';
import { defineMailing, post } from '../../customers/mail/post.ts';
import { presentReceipt } from '../../money/payments/present.ts';
import { sumOf } from '../../money/payments/store.ts';
import { issuedReceipts, type ReceiptRow } from '../../money/payments/tables.ts';
import type { Subject } from '../../platform/services.ts';
import { readFile } from './file.ts';

/** Names a receipt before the database has numbered it. */
export function receiptKey(receipt: Pick<ReceiptRow, 'orderId'> & Partial<ReceiptRow>): string {
  return `${receipt.orderId} ${receipt.refundId ?? receipt.paidWith?.id ?? 'voucher'}`;
}

function openingOf(receipt: IssuedReceipt): Pick<Letter, 'heading' | 'paragraphs'> {
  if (receipt.kind === 'refund') {
    const paragraphs = [`It goes back the way that you paid: ${paymentName(receipt.paidWith)}.`];
    return { heading: 'Your refund is on its way', paragraphs };
  }
  const whyUnwanted = receipt.reason !== 'booking' && WHY_UNWANTED[receipt.reason];
  return whyUnwanted
    ? { heading: 'We are returning this payment', paragraphs: [`Your payment ${whyUnwanted}.`] }
    : { heading: 'Paid, with thanks', paragraphs: [] };
}

export const receiptMail = defineMailing('receipt', 'orders', async ({ db }, _, key) => {
  const [orderId = ''] = key.split(' ');
  const rows = await db.select().from(issuedReceipts).where(eq(issuedReceipts.orderId, orderId));
  const row = rows.find((each) => receiptKey(each) === key);
  if (!row) return undefined;
  const receipt = presentReceipt(row);
  const cents = Math.abs(receipt.amountCents);
  const what = receipt.kind === 'refund' ? `refund of ${formatMoney(cents)}` : 'receipt';
  return {
    subject: `Your ${what} for order ${formatCode(receipt.orderReference)}`,
    ...openingOf(receipt),
    figure: formatTotal(cents),
    sections: receiptWording(receipt).sections,
    // An order that was not paid in time is gone.
    action: rows.some(({ reason }) => reason === 'booking')
      ? { label: 'See the order', path: `/orders/${orderId}` }
      : undefined,
  };
});

const failureMail = defineMailing('order_failed', 'orders', async ({ db, clock }, _, id) => {
  const { order, stops, refunds } = await readFile(db, { id });
  const last = order.timeline.at(-1);
  if (!last) return undefined;
  const refundCents = sumOf(refunds.filter(({ reason }) => reason === 'no_driver'));
  const { title, body } = orderNews({ ...order, stops, refundCents }, last.move, clock.now());
  return {
    subject: `${title}: order ${formatCode(order.reference)}`,
    heading: title,
    paragraphs: [`We are sorry. ${body}`],
    action: { label: 'See the order', path: `/orders/${id}` },
  };
});

export const orderMailSubject: Subject = {
  timers: [receiptMail, failureMail],
  reactions: {
    async 'order.moved'(work, { order, customer }) {
      if (order.status === 'failed') post(work, customer, failureMail, order.id);
    },
  },
};
