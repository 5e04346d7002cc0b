/**
 * What a gateway's word does to a payment. Webhooks, status checks and reconciliation all come
 * through here, in any order and any number of times.
 */
import type { Credit, Intent, Refund } from '@hantar/core';
import { moveOrder } from '../orders/moves.ts';
import type { OrderRow } from '../orders/tables.ts';
import type { Work } from '../../platform/work.ts';
import { cardToRecord } from '../../money/payments/cards.ts';
import { startRefund } from './refunds.ts';
import {
  findPayment,
  hasMoney,
  insertPayment,
  isOurReference,
  isPayable,
  lockPayment,
  savePayment,
  type Locked,
} from './store.ts';
import type { PaymentRow } from '../../money/payments/tables.ts';

type Money = Pick<Credit, 'amountCents' | 'currency'>;

function isDue(money: Money, dueCents: number): boolean {
  return money.currency === 'SGD' && money.amountCents === dueCents;
}

function whyUnwanted(order: OrderRow | undefined, now: Date): Refund['reason'] {
  if (isPayable(order, now)) return 'wrong_amount';
  if (order?.paymentId) return 'twice';
  return order?.status === 'cancelled' ? 'cancelled' : 'late';
}

/** The one finishing step: money that has just been recorded pays for its order, or goes back. */
async function finish(work: Work, { payment, order }: Locked, money: Money): Promise<void> {
  if (order && isPayable(order, work.now) && isDue(money, order.price.totalCents)) {
    await moveOrder(work, order, 'pay', { paymentId: payment.id });
  } else {
    const reason = whyUnwanted(order, work.now);
    await startRefund(work, { payment, order }, { reason, amountCents: payment.amountCents });
  }
}

/** Gives the payment as the intent leaves it, or nothing if the intent is not ours. */
export async function settleIntent(work: Work, intent: Intent): Promise<PaymentRow | undefined> {
  if (!isOurReference(intent.reference)) return undefined;
  const known = await findPayment(work.db, { id: intent.reference });
  if (!known) return undefined;
  const { payment: before, order } = await lockPayment(work, known);
  if (hasMoney(before) || before.method === 'paynow') return before;

  const { id: chargeId, status, method, decline, amountCents } = intent;
  if (status === 'succeeded') {
    const card = await cardToRecord(work, before.userId, intent.card);
    const changes = { status, chargeId, method, card, amountCents, decline: null };
    const payment = await savePayment(work, before.id, { ...changes, closedAt: work.now });
    await finish(work, { payment, order }, intent);
    return payment;
  }
  return savePayment(work, before.id, {
    chargeId,
    ...(decline && { status: 'failed', decline }),
    ...(status === 'cancelled' && { status: 'failed', closedAt: before.closedAt ?? work.now }),
  });
}

async function lockByQr(work: Work, reference: string): Promise<Locked | undefined> {
  const attempt = await findPayment(work.db, { qrReference: reference.toUpperCase() });
  return attempt && lockPayment(work, attempt);
}

/** A credit with a reference that we never issued is the operator's other business. */
export async function settleCredit(work: Work, credit: Credit): Promise<void> {
  const { db, now } = work;
  const locked = await lockByQr(work, credit.reference);
  if (!locked || (await findPayment(db, { chargeId: credit.id }))) return;

  const { payment: attempt, order } = locked;
  const { id: chargeId, amountCents } = credit;
  const received = { status: 'succeeded', chargeId, amountCents, closedAt: now } as const;
  let payment: PaymentRow;
  if (!hasMoney(attempt) && isDue(credit, attempt.amountCents)) {
    payment = await savePayment(work, attempt.id, { ...received, decline: null });
  } else {
    // A code can be paid twice or with another sum. Each such credit is a payment of its own.
    const { userId, orderId, orderReference, method } = attempt;
    const values = { ...received, userId, orderId, orderReference, method, createdAt: now };
    payment = await insertPayment(db, values);
  }
  await finish(work, { payment, order }, credit);
}

export async function settleFailedCredit(work: Work, reference: string): Promise<void> {
  const payment = (await lockByQr(work, reference))?.payment;
  if (payment?.status !== 'pending') return;
  await savePayment(work, payment.id, {
    status: 'failed',
    decline: 'declined',
    closedAt: work.now,
  });
  work.markStale(payment.userId, 'payments');
}
