/** A refund is recorded with the change that calls for it. A timer then has it paid out. */
import { DAY, HOUR, MINUTE, type Payout } from '@hantar/core';
import { eq } from 'drizzle-orm';
import { saveOrder } from '../orders/store.ts';
import { after } from '../../platform/clock.ts';
import { onlyRow, type Db } from '../../platform/database/database.ts';
import type { Services } from '../../platform/services.ts';
import type { Timer } from '../../platform/timers.ts';
import type { Work } from '../../platform/work.ts';
import { GatewayFailure } from '../../money/gateways/gateway.ts';
import { gatewaysOf } from '../../money/gateways/index.ts';
import { notifyOfRefund } from './news.ts';
import { lockPayment, savePayment, type Locked } from './store.ts';
import { payments, refunds, type PaymentRow, type RefundRow } from '../../money/payments/tables.ts';

const MAX_FAILURES = 3;
/** How long a gateway may stay silent before support is told. Idempotency keys last about a day. */
const PATIENCE = 12 * HOUR;

export function refundsOf(db: Db, paymentId: string): Promise<RefundRow[]> {
  return db.select().from(refunds).where(eq(refunds.paymentId, paymentId));
}

export function sumOf(rows: RefundRow[]): number {
  return rows.reduce((sum, { amountCents }) => sum + amountCents, 0);
}

/** The caller has checked that the amount is within what is left. */
export async function startRefund(
  work: Work,
  { payment, order }: Locked,
  details: Pick<typeof refunds.$inferInsert, 'reason' | 'amountCents' | 'requestKey'>,
): Promise<RefundRow> {
  const { db, now } = work;
  const rows = await db
    .insert(refunds)
    .values({ ...details, paymentId: payment.id, status: 'pending', createdAt: now })
    .returning();
  const refund = onlyRow(rows);
  await work.schedule(refundTimer, refund.id);
  await notifyOfRefund(work, { payment, order }, refund);
  if (order?.paymentId === payment.id) {
    await work.raise('order.refunded', {
      order: await saveOrder(work, order.id),
      refundedCents: sumOf(await refundsOf(db, payment.id)),
    });
  }
  return refund;
}

async function findRefund(
  db: Db,
  id: string,
): Promise<{ refund: RefundRow; payment: PaymentRow } | undefined> {
  const [found] = await db
    .select({ refund: refunds, payment: payments })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(eq(refunds.id, id));
  return found;
}

export type LockedRefund = Locked & { refund: RefundRow };

export async function lockRefund(work: Work, id: string): Promise<LockedRefund | undefined> {
  const found = await findRefund(work.db, id);
  if (!found) return undefined;
  const locked = await lockPayment(work, found.payment);
  const refund = onlyRow(await work.db.select().from(refunds).where(eq(refunds.id, id)));
  return { ...locked, refund };
}

/** Saves a change, and has the payment, the order and the customer follow a new status. */
export async function saveRefund(
  work: Work,
  { refund: before, payment, order }: LockedRefund,
  changes: Partial<Pick<RefundRow, 'status' | 'failures' | 'payoutId'>>,
): Promise<RefundRow> {
  const { db } = work;
  const refund = onlyRow(
    await db.update(refunds).set(changes).where(eq(refunds.id, before.id)).returning(),
  );
  if (refund.status === before.status) return refund;

  const done = (await refundsOf(db, payment.id)).filter(({ status }) => status === 'done');
  const status = sumOf(done) === payment.amountCents ? 'refunded' : 'succeeded';
  await savePayment(work, payment.id, { status });
  if (order?.paymentId === payment.id) await saveOrder(work, order.id);
  if (refund.status !== 'pending') await notifyOfRefund(work, { payment, order }, refund);
  return refund;
}

async function recordFailure(work: Work, locked: LockedRefund): Promise<void> {
  const failures = locked.refund.failures + 1;
  const status = failures < MAX_FAILURES ? 'pending' : 'failed';
  const { id } = await saveRefund(work, locked, { status, failures, payoutId: null });
  if (status === 'pending')
    await work.schedule(refundTimer, id, after(work.now, failures * MINUTE));
}

async function recordPayout(work: Work, locked: LockedRefund, payout: Payout): Promise<void> {
  const { id, status, createdAt } = locked.refund;
  if (payout.status === 'failed') return recordFailure(work, locked);
  if (status === 'done') return;

  const isSent = payout.status === 'succeeded';
  await saveRefund(work, locked, { payoutId: payout.id, status: isSent ? 'done' : 'pending' });
  // A payout that has been sent can still bounce, so it gets one more look.
  const age = work.now.getTime() - createdAt.getTime();
  const wait = isSent ? DAY : Math.min(Math.max(age, MINUTE), HOUR);
  await work.schedule(refundTimer, id, after(work.now, wait));
}

/** A notice of any payout but the one under way is old news, or early news that the timer brings. */
export async function settlePayout(work: Work, payout: Payout): Promise<void> {
  const locked = await lockRefund(work, payout.reference);
  if (locked?.refund.payoutId === payout.id) await recordPayout(work, locked, payout);
}

function askGateway(services: Services, refund: RefundRow, payment: PaymentRow): Promise<Payout> {
  const gateway = gatewaysOf(services)[payment.method === 'paynow' ? 'bank' : 'processor'];
  const { id, failures, payoutId, amountCents } = refund;
  const { chargeId } = payment;
  if (payoutId) return gateway.getPayout(payoutId);
  if (!chargeId) throw new Error('A payment with no charge cannot be refunded.');
  return gateway.createPayout({ key: `${id}:${failures}`, reference: id, chargeId, amountCents });
}

export const refundTimer: Timer = {
  kind: 'payment.refund',
  async run(services, id) {
    const found = await findRefund(services.db, id);
    if (!found) return;
    const { refund, payment } = found;
    if (refund.status !== 'pending' && !refund.payoutId) return;

    const answer = await askGateway(services, refund, payment).catch((error: unknown) => {
      if (error instanceof GatewayFailure) return error;
      throw error;
    });
    await services.transact(async (work) => {
      const locked = await lockRefund(work, id);
      if (locked?.refund.failures !== refund.failures) return;
      if (!(answer instanceof GatewayFailure)) return recordPayout(work, locked, answer);
      if (answer.isRejection && !refund.payoutId) return recordFailure(work, locked);
      // The outcome is unknown, so the same key is tried again: by the timer, and at last by support.
      if (refund.payoutId || work.now < after(refund.createdAt, PATIENCE)) throw answer;
      await saveRefund(work, locked, { status: 'failed' });
    });
  },
};
