import type { OrderMove, Refund } from '@hantar/core';
import { eq } from 'drizzle-orm';
import type { Reactions } from '../../platform/work.ts';
import { forgetCardsTimer } from '../../money/payments/cards.ts';
import { issueReceipt } from './receipts.ts';
import { closeAttempts, deadlineTimer } from './reconcile.ts';
import { startRefund } from './refunds.ts';
import { deadlineOf, paymentFor } from './store.ts';
import { payments } from '../../money/payments/tables.ts';

/** The moves that refund an order in full, with no word from support. */
const REFUNDED_MOVES: Partial<Record<OrderMove, Refund['reason']>> = {
  cancel: 'cancelled',
  find_no_driver: 'no_driver',
};

export const paymentReactions: Reactions = {
  'order.created': (work, { order }) => work.schedule(deadlineTimer, order.id, deadlineOf(order)),

  async 'order.moved'(work, { order, move }) {
    if (move === 'pay') await issueReceipt(work, order);
    if (move === 'pay' || move === 'cancel') await closeAttempts(work, order.id);

    const reason = REFUNDED_MOVES[move];
    const payment = reason && (await paymentFor(work.db, order));
    if (!payment) return;
    await startRefund(work, { payment, order }, { reason, amountCents: payment.amountCents });
  },

  'order.deleting': (work, { order }) => closeAttempts(work, order.id),

  async 'account.deleting'(work, { user }) {
    await work.db.update(payments).set({ card: null }).where(eq(payments.userId, user.id));
    await work.schedule(forgetCardsTimer, user.id);
  },
};
