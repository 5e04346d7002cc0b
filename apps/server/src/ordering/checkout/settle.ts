/**
 * What a gateway's word does to a payment. Webhooks, status checks and reconciliation all come
 * through here, in any order and any number of times.
 */
import { idSchema, type Credit, type Intent } from '@hantar/core';
import { gatewaysOf } from '../../money/gateways/index.ts';
import { forgetCardsTimer } from '../../money/payments/cards.ts';
import { hasMoney } from '../../money/payments/store.ts';
import type { PaymentRow } from '../../money/payments/tables.ts';
import type { Services } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { editFile } from '../orders/edit.ts';
import type { PaymentFile } from '../orders/file.ts';
import { receiveMoney } from '../orders/life.ts';
import { addPayment, giveUpOn } from '../orders/money.ts';

/** A gateway may also report on things that are not ours, whose references are not ids. */
export function isOurReference(reference: string): boolean {
  return idSchema.safeParse(reference).success;
}

function recordIntent(work: Work, file: PaymentFile, payment: PaymentRow, intent: Intent): void {
  const { id: chargeId, status, method, decline, amountCents } = intent;
  payment.chargeId = chargeId;
  if (status !== 'succeeded') {
    payment.decline = decline ?? payment.decline;
    if (decline || status === 'cancelled') payment.status = 'failed';
    if (status === 'cancelled') payment.closedAt ??= work.now;
    return;
  }
  // Money can arrive after its payer has left, and may have saved its card at the processor too.
  const hasLeft = file.customer.deletedAt !== null;
  if (hasLeft) work.schedule(forgetCardsTimer, payment.userId);
  const card = hasLeft ? null : intent.card;
  Object.assign(payment, { status, method, card, amountCents, decline: null, closedAt: work.now });
  receiveMoney(work, file, payment, intent.currency);
}

/** Gives the payment as the intent leaves it, or nothing if the intent is not ours. */
export async function settleIntent(
  services: Services,
  intent: Intent,
): Promise<PaymentRow | undefined> {
  const { reference: paymentId } = intent;
  if (!isOurReference(paymentId)) return undefined;
  return editFile(services, { paymentId }, (work, file) => {
    const payment = file.payments.find(({ id }) => id === paymentId);
    if (payment && !hasMoney(payment) && payment.method !== 'paynow')
      recordIntent(work, file, payment, intent);
    return payment;
  });
}

/** Settles an intent that we have just asked the processor about. */
export async function settleOwnIntent(services: Services, intent: Intent): Promise<PaymentRow> {
  const payment = await settleIntent(services, intent);
  if (!payment) throw new Error('The processor answered with an intent that is not ours.');
  return payment;
}

/** Gives the payment as it ends up: failed, or succeeded if the payer was first. */
export async function cancelIntent(services: Services, chargeId: string): Promise<PaymentRow> {
  return settleOwnIntent(services, await gatewaysOf(services).processor.cancelIntent(chargeId));
}

/** A transfer with a reference that we never issued is the operator's other business. */
function editByQr(
  services: Services,
  reference: string,
  decide: (work: Work, file: PaymentFile, attempt: PaymentRow) => void,
): Promise<void> {
  const qrReference = reference.toUpperCase();
  return editFile(services, { qrReference }, (work, file) => {
    const attempt = file.payments.find((payment) => payment.qrReference === qrReference);
    if (attempt) decide(work, file, attempt);
  });
}

export function settleCredit(services: Services, credit: Credit): Promise<void> {
  const { id: chargeId, reference, amountCents, currency } = credit;
  return editByQr(services, reference, (work, file, attempt) => {
    if (file.payments.some((payment) => payment.chargeId === chargeId)) return;
    // A code can be paid twice or with another sum. Each such credit is a payment of its own.
    const isAsked = !hasMoney(attempt) && currency === 'SGD' && amountCents === attempt.amountCents;
    const payment = isAsked ? attempt : addPayment(work, file, { ...attempt, amountCents });
    Object.assign(payment, { status: 'succeeded', chargeId, decline: null, closedAt: work.now });
    receiveMoney(work, file, payment, currency);
  });
}

export function settleFailedCredit(services: Services, reference: string): Promise<void> {
  return editByQr(services, reference, (work, _, attempt) => {
    if (attempt.status !== 'pending') return;
    attempt.decline = 'declined';
    giveUpOn(work, [attempt]);
    work.markStale(attempt.userId, 'payments');
  });
}
