/** What can become of a paused order. Like those of `life.ts`, each step changes a locked file. */
import { Refusal, type ListedPayout, type OrderStatus, type PausedOutcome } from '@hantar/core';
import { sumOf } from '../../money/payments/store.ts';
import type { Work } from '../../platform/work.ts';
import { straysAmong } from '../checkout/payouts.ts';
import { keptPaymentsOf, sharesOf } from '../orders/bills.ts';
import type { OrderFile } from '../orders/file.ts';
import { beginSearch, recordMove, report, reviewChange } from '../orders/life.ts';
import { refundOrder, refundPayment } from '../orders/money.ts';

function resume(work: Work, file: OrderFile): void {
  file.order.isPaused = false;
  if (file.order.status === 'searching') beginSearch(work, file);
  report(work, file, 'resume');
}

/** When each stop was reached is lost, as are the photos. */
function recordDelivery(work: Work, file: OrderFile): void {
  const { order, stops } = file;
  if (order.status === 'pending_payment') {
    throw new Refusal('wrong_status', 'No payment has been found for this order.');
  }
  for (const stop of stops) if (!stop.finishedAt) stop.status = 'done';
  recordMove(work, file, 'complete');
  // Its points follow what the lost refunds have left.
  if (sumOf(sharesOf(file)) < order.price.totalCents)
    refundOrder(work, file, { reason: 'support' }, 0);
}

const OUTCOMES: Record<
  PausedOutcome,
  { step(work: Work, file: OrderFile): void; endsAs?: OrderStatus }
> = {
  resume: { step: resume },
  delivered: { step: recordDelivery, endsAs: 'completed' },
  cancel: { step: (work, file) => recordMove(work, file, 'cancel'), endsAs: 'cancelled' },
};

/** Takes support's word. Saying the same again changes nothing. */
export function settlePaused(work: Work, file: OrderFile, outcome: PausedOutcome): void {
  const { isPaused, status, endedAt } = file.order;
  const { step, endsAs } = OUTCOMES[outcome];
  if (isPaused) return step(work, file);
  const isRepeat = endsAs ? status === endsAs : !endedAt;
  if (!isRepeat) throw new Refusal('wrong_status', 'This order is not paused.');
}

/** Whether the gateways would show anything that could have happened to the order. */
function isAccountedFor({ now }: Work, file: OrderFile): boolean {
  const { status, matchingStartsAt } = file.order;
  if (status === 'pending_payment') return true;
  return keptPaymentsOf(file).length > 0 && matchingStartsAt !== null && matchingStartsAt > now;
}

/** Takes the gateways' word: `payouts` is what they have sent back, by the id of our payment. */
export function settleByBooks(
  work: Work,
  file: OrderFile,
  payouts: Map<string, ListedPayout[]>,
): void {
  const { order } = file;
  if (!order.isPaused) return;
  const lost = keptPaymentsOf(file).flatMap((payment) =>
    straysAmong(payouts.get(payment.id) ?? [], file.refunds).map((payout) => ({
      ...payout,
      payment,
    })),
  );
  const isAllBack = lost.length > 0 && sumOf(lost) >= sumOf(sharesOf(file));
  for (const payout of lost) {
    const refund = refundPayment(work, file, payout, {
      reason: isAllBack ? 'cancelled' : 'support',
    });
    refund.payoutId = payout.id;
  }
  if (isAllBack) return recordMove(work, file, 'cancel');

  reviewChange(work, file);
  if (lost.length === 0 && isAccountedFor(work, file)) order.isPaused = false;
  else report(work, file, 'pause');
}
