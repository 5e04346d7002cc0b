/** Timers that settle what no webhook reported, and end what was never paid. */
import { SECOND, type Intent } from '@hantar/core';
import { deleteUnpaidOrder } from '../orders/lifecycle.ts';
import { findOrder } from '../orders/store.ts';
import { after } from '../../platform/clock.ts';
import { ensureMarker, setMarker } from '../../platform/markers.ts';
import type { Services } from '../../platform/services.ts';
import type { Timer } from '../../platform/timers.ts';
import type { Work } from '../../platform/work.ts';
import { gatewaysOf } from '../../money/gateways/index.ts';
import { settleCredit, settleIntent } from './settle.ts';
import { findPayment, isPayable, paymentsOf, savePayment } from './store.ts';
import type { PaymentRow } from '../../money/payments/tables.ts';

export const POLL_INTERVAL = 20 * SECOND;
const STATEMENT_MARKER = 'bank_statement_cursor';

/** Whether a sheet could still charge it. */
export function isLiveIntent(payment: PaymentRow): payment is PaymentRow & { chargeId: string } {
  return payment.chargeId !== null && payment.closedAt === null;
}

/** Settles an intent that we have just asked the processor about. */
export async function applyIntent({ transact }: Services, intent: Intent): Promise<PaymentRow> {
  const payment = await transact((work) => settleIntent(work, intent));
  if (!payment) throw new Error('The processor answered with an intent that is not ours.');
  return payment;
}

/** Gives up on an attempt with nothing to cancel: a PayNow code, or an intent that no sheet got. */
export async function abandon(work: Work, { id }: PaymentRow): Promise<void> {
  await savePayment(work, id, { status: 'failed', closedAt: work.now });
}

/** Polls a live intent while its order can be paid, and then cancels it. */
export const reconcileTimer: Timer = {
  kind: 'payment.reconcile',
  async run(services, id) {
    const { db, clock, transact } = services;
    const payment = await findPayment(db, { id });
    if (!payment || payment.closedAt) return;
    const isWanted = isPayable(await findOrder(db, { id: payment.orderId }), clock.now());

    if (isLiveIntent(payment)) {
      const { processor } = gatewaysOf(services);
      const { chargeId } = payment;
      const intent = await (isWanted
        ? processor.getIntent(chargeId)
        : processor.cancelIntent(chargeId));
      if ((await applyIntent(services, intent)).closedAt) return;
    }
    await transact((work) => work.schedule(reconcileTimer, id, after(work.now, POLL_INTERVAL)));
  },
};

/** For an order that wants no more money. The caller holds its lock. */
export async function closeAttempts(work: Work, orderId: string): Promise<void> {
  for (const payment of await paymentsOf(work.db, { orderId })) {
    if (isLiveIntent(payment)) await work.schedule(reconcileTimer, payment.id);
    else if (!payment.closedAt) await abandon(work, payment);
  }
}

/** It does not wait for the processor: whatever an intent turns out to have taken is refunded. */
export const deadlineTimer: Timer = {
  kind: 'payment.deadline',
  run: ({ transact }, id) =>
    transact(async (work) => {
      const order = await findOrder(work.db, { id }, 'lock');
      if (order?.status === 'pending_payment') await deleteUnpaidOrder(work, order);
    }),
};

/** A code stays payable at the bank after we give up on it, so every credit is read, always. */
export const statementTimer: Timer = {
  kind: 'payment.statement',
  every: POLL_INTERVAL,
  async run(services) {
    const { db, transact } = services;
    const { bank } = gatewaysOf(services);
    let page = await bank.readStatement(await ensureMarker(db, STATEMENT_MARKER, ''));
    while (page.credits.length > 0) {
      for (const credit of page.credits) await transact((work) => settleCredit(work, credit));
      await setMarker(db, STATEMENT_MARKER, page.cursor);
      page = await bank.readStatement(page.cursor);
    }
  },
};
