import {
  hasEnded,
  Refusal,
  type Attempt,
  type Intent,
  type PaymentMethod,
  type PayNowQr,
} from '@hantar/core';
import { getOrder, type OrderKey } from '../orders/store.ts';
import type { OrderRow } from '../orders/tables.ts';
import { after } from '../../platform/clock.ts';
import { newCode } from '../../platform/secrets.ts';
import type { Services } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { gatewaysOf, requireOffered } from '../../money/gateways/index.ts';
import { presentPayment } from '../../money/payments/present.ts';
import { abandon, applyIntent, isLiveIntent, POLL_INTERVAL, reconcileTimer } from './reconcile.ts';
import { deadlineOf, hasMoney, insertPayment, isPayable, paymentsOf } from './store.ts';
import type { PaymentRow } from '../../money/payments/tables.ts';

type Step = { order: OrderRow } & ({ use: PaymentRow } | { cancelFirst: string });

/**
 * Chooses the attempt to use. An order has one live intent at most, which the processor can charge
 * only once, so any other attempt must wait until that intent is cancelled.
 */
async function nextStep(work: Work, key: OrderKey, method: PaymentMethod): Promise<Step> {
  const { db, now } = work;
  const order = await getOrder(db, key, 'lock');
  const earlier = await paymentsOf(db, { orderId: order.id });
  const paid = earlier.find(({ id }) => id === order.paymentId);
  if (paid && !hasEnded(order.status)) return { order, use: paid };
  if (!isPayable(order, now)) throw new Refusal('not_payable', whyNotPayable(order));

  const same = earlier.find((other) => other.method === method && other.status === 'pending');
  for (const other of earlier) {
    if (other === same || other.closedAt || other.method === 'paynow') continue;
    if (isLiveIntent(other)) return { order, cancelFirst: other.chargeId };
    await abandon(work, other);
  }
  if (same) return { order, use: same };

  const payment = await insertPayment(db, {
    userId: order.userId,
    orderId: order.id,
    orderReference: order.reference,
    method,
    status: 'pending',
    amountCents: order.price.totalCents,
    qrReference: method === 'paynow' ? order.reference + newCode() : null,
    createdAt: now,
  });
  if (method !== 'paynow')
    await work.schedule(reconcileTimer, payment.id, after(now, POLL_INTERVAL));
  return { order, use: payment };
}

function whyNotPayable({ status, price }: OrderRow): string {
  if (price.totalCents === 0) return 'This order has nothing to pay.';
  if (hasEnded(status)) return 'This order has ended.';
  return 'The 15 minutes to pay for this order are over.';
}

function qrFor(services: Services, payment: PaymentRow, order: OrderRow): PayNowQr | null {
  const { qrReference: reference, amountCents, status } = payment;
  if (reference === null || status !== 'pending') return null;
  const expiresAt = deadlineOf(order).toISOString();
  return gatewaysOf(services).bank.codeFor({ reference, amountCents, expiresAt });
}

/** Records what the processor says of an intent. A sheet is given only for one that is wanted. */
async function attemptFrom(services: Services, intent: Intent): Promise<Attempt> {
  const payment = await applyIntent(services, intent);
  const { processor } = gatewaysOf(services);
  const sheet = payment.status === 'pending' ? processor.sheetFor(intent) : null;
  return { ...presentPayment(payment), sheet, qr: null };
}

export async function startAttempt(
  services: Services,
  key: OrderKey,
  method: PaymentMethod,
): Promise<Attempt> {
  requireOffered(services, method);
  const { processor } = gatewaysOf(services);
  const step = await services.transact((work) => nextStep(work, key, method));
  if ('cancelFirst' in step) {
    await applyIntent(services, await processor.cancelIntent(step.cancelFirst));
    return startAttempt(services, key, method);
  }

  const { use: payment, order } = step;
  if (method === 'paynow' || hasMoney(payment)) {
    return { ...presentPayment(payment), sheet: null, qr: qrFor(services, payment, order) };
  }
  const { id, chargeId, userId: customerId, amountCents } = payment;
  const request = { key: id, reference: id, customerId, amountCents, currency: 'SGD', method };
  const intent = await (chargeId ? processor.getIntent(chargeId) : processor.createIntent(request));
  const attempt = await attemptFrom(services, intent);
  // The intent was declined, and its webhook has yet to come.
  return attempt.decline ? startAttempt(services, key, method) : attempt;
}

/** The attempt that matters now: the one that paid, a live intent, an unpaid code or the last. */
export async function checkAttempts(services: Services, key: OrderKey): Promise<Attempt | null> {
  const order = await getOrder(services.db, key);
  const all = await paymentsOf(services.db, { orderId: order.id });
  const paid = all.find(({ id }) => id === order.paymentId);
  const live = all.find(isLiveIntent);
  if (live && !paid) {
    return attemptFrom(services, await gatewaysOf(services).processor.getIntent(live.chargeId));
  }
  const payment = paid ?? all.find(({ status }) => status === 'pending') ?? all.at(-1);
  if (!payment) return null;
  return { ...presentPayment(payment), sheet: null, qr: qrFor(services, payment, order) };
}
