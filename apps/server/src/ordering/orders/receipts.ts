import { divideHalfUp, type IssuedReceipt } from '@hantar/core';
import { issuedReceipts, type PaymentRow, type RefundRow } from '../../money/payments/tables.ts';
import { onlyRow } from '../../platform/database/database.ts';
import type { Work } from '../../platform/work.ts';
import type { PaymentFile } from './file.ts';
import { postReceipt } from './mail.ts';

/** Money that came in for `reason`, or with a `refund` went back. A voucher alone has no payment. */
interface Movement {
  reason: IssuedReceipt['reason'];
  payment?: PaymentRow;
  refund?: RefundRow;
}

function taxWithin({ config }: Work, amountCents: number): IssuedReceipt['gst'] {
  const { GST_NUMBER: registration, GST_PERCENT: percent } = config.payments;
  if (!registration) return null;
  const cents = divideHalfUp(Math.abs(amountCents) * percent, 100 + percent);
  return { registration, percent, cents: Math.sign(amountCents) * cents };
}

function tripOf({ order, stops }: PaymentFile): IssuedReceipt['trip'] {
  const route = stops.map(({ details: { line, unit } }) => (unit ? `${line}, ${unit}` : line));
  return order && { type: order.type, vehicle: order.vehicle, price: order.price, route };
}

/** Copies all that the receipt says, so that no later change of order, name or settings alters it. */
export function issueReceipt(work: Work, file: PaymentFile, movement: Movement): void {
  const { reason, payment, refund } = movement;
  const { order } = file;
  const { orderId, orderReference } = order
    ? { orderId: order.id, orderReference: order.reference }
    : onlyRow(file.payments);
  const amountCents = refund ? -refund.amountCents : (payment?.amountCents ?? 0);
  const receipt = {
    userId: file.customer.id,
    orderId,
    orderReference,
    refundId: refund?.id,
    reason,
    amountCents,
    gst: taxWithin(work, amountCents),
    operatorName: work.config.operator.legalName,
    customerName: file.customer.name,
    billing: order?.billing ?? {},
    paidWith: payment && { id: payment.id, method: payment.method, card: payment.card },
    trip: reason === 'booking' || reason === 'change' ? tripOf(file) : null,
    issuedAt: work.now,
  };
  work.writes.insert(issuedReceipts, receipt);
  postReceipt(work, file.customer, receipt);
}
