import {
  formatCode,
  formatMoney,
  formatTotal,
  orderNews,
  paymentName,
  receiptWording,
  WHY_UNWANTED,
} from '@hantar/core';
import { eq } from 'drizzle-orm';
import type { Letter } from '../../customers/mail/letter.ts';
import { defineMailing, post } from '../../customers/mail/post.ts';
import { presentReceipt } from '../../money/payments/present.ts';
import { sumOf } from '../../money/payments/store.ts';
import { issuedReceipts, type ReceiptRow } from '../../money/payments/tables.ts';
import type { Db } from '../../platform/database/database.ts';
import type { Subject } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { readFile, type PaymentFile } from './file.ts';

type NewReceipt = Pick<ReceiptRow, 'orderId' | 'reason'> & Partial<ReceiptRow>;

/** Names a receipt before the database has numbered it. */
function receiptKey({ orderId, refundId, paidWith }: NewReceipt): string {
  return `${orderId} ${refundId ?? paidWith?.id ?? 'voucher'}`;
}

/** Set for the receipt of a payment that went straight back. */
function whyUnwanted({ refundId, reason }: NewReceipt): string | undefined {
  return refundId || reason === 'booking' ? undefined : WHY_UNWANTED[reason];
}

function receiptsOf(db: Db, orderId: string): Promise<ReceiptRow[]> {
  return db
    .select()
    .from(issuedReceipts)
    .where(eq(issuedReceipts.orderId, orderId))
    .orderBy(issuedReceipts.position);
}

function sectionsOf(receipts: ReceiptRow[]): Letter['sections'] {
  return receipts.flatMap((row) => receiptWording(presentReceipt(row)).sections);
}

function paymentLetter(payment: ReceiptRow): Letter {
  return {
    subject: `Your receipt for order ${formatCode(payment.orderReference)}`,
    heading: 'Paid, with thanks',
    figure: formatTotal(payment.amountCents),
    paragraphs: [],
    sections: sectionsOf([payment]),
  };
}

function refundLetter(refund: ReceiptRow, all: ReceiptRow[]): Letter {
  const { amountCents, orderReference, paidWith } = refund;
  const unwanted = all.filter((row) => row.paidWith?.id === paidWith?.id && whyUnwanted(row));
  return {
    subject: `Your refund of ${formatMoney(-amountCents)} for order ${formatCode(orderReference)}`,
    heading: 'Your refund is on its way',
    figure: formatTotal(-amountCents),
    paragraphs: [
      ...unwanted.map((payment) => `Your payment ${whyUnwanted(payment)}.`),
      `It goes back the way that you paid: ${paymentName(paidWith)}.`,
    ],
    sections: sectionsOf([refund, ...unwanted]),
  };
}

const receiptMail = defineMailing('receipt', 'orders', async ({ db }, _, key) => {
  const [orderId = ''] = key.split(' ');
  const all = await receiptsOf(db, orderId);
  const receipt = all.find((row) => receiptKey(row) === key);
  if (!receipt) return undefined;
  return {
    ...(receipt.refundId ? refundLetter(receipt, all) : paymentLetter(receipt)),
    // An order that was not paid in time is gone.
    action: all.some(({ reason }) => reason === 'booking')
      ? { label: 'See the order', path: `/orders/${orderId}` }
      : undefined,
  };
});

/**
 * One event makes one mail. An unwanted payment's receipt goes with that of its refund, and the
 * receipt of a refund for want of a driver goes with the news of the failure.
 */
export function postReceipt(
  work: Work,
  customer: PaymentFile['customer'],
  receipt: NewReceipt,
): void {
  if (whyUnwanted(receipt) || receipt.reason === 'no_driver') return;
  post(work, customer, receiptMail, receiptKey(receipt));
}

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
    sections: sectionsOf((await receiptsOf(db, id)).filter(({ reason }) => reason === 'no_driver')),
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
