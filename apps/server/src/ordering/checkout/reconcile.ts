/** Timers that settle what no webhook reported. */
import { gatewaysOf } from '../../money/gateways/index.ts';
import { getPayment, isLiveIntent } from '../../money/payments/store.ts';
import { after } from '../../platform/clock.ts';
import { ensureMarker, setMarker } from '../../platform/markers.ts';
import type { Timer } from '../../platform/services.ts';
import { billOf } from '../orders/bills.ts';
import { editFile } from '../orders/edit.ts';
import { hasOrder } from '../orders/file.ts';
import { giveUpOn } from '../orders/money.ts';
import { POLL_INTERVAL, TIMER_KINDS } from '../orders/waits.ts';
import { cancelIntent, settleCredit, settleOwnIntent } from './settle.ts';

const STATEMENT_MARKER = 'bank_statement_cursor';

/** Polls a live intent while it is wanted, and then cancels it. */
export const reconcileTimer: Timer = {
  kind: TIMER_KINDS.reconcile,
  async run(services, id) {
    let payment = await getPayment(services.db, { id });
    if (isLiveIntent(payment)) {
      const { chargeId, givenUpAt } = payment;
      payment = givenUpAt
        ? await cancelIntent(services, chargeId)
        : await settleOwnIntent(services, await gatewaysOf(services).processor.getIntent(chargeId));
    }
    if (payment.closedAt) return;

    await editFile(services, { paymentId: id }, (work, file) => {
      const open = file.payments.find((each) => each.id === id && !each.closedAt);
      if (!open) return;
      if (!hasOrder(file) || !billOf(file, open.changeId, work.now).isOpen) giveUpOn(work, [open]);
      const isNewlyUnwanted = open.givenUpAt && !payment.givenUpAt;
      work.schedule(reconcileTimer, id, after(work.now, isNewlyUnwanted ? 0 : POLL_INTERVAL));
    });
  },
};

/** A code stays payable at the bank after we give up on it, so every credit is read, always. */
export const statementTimer: Timer = {
  kind: 'payment.statement',
  every: POLL_INTERVAL,
  async run(services) {
    const { db } = services;
    const { bank } = gatewaysOf(services);
    let page = await bank.readStatement(await ensureMarker(db, STATEMENT_MARKER, ''));
    while (page.credits.length > 0) {
      for (const credit of page.credits) await settleCredit(services, credit);
      await setMarker(db, STATEMENT_MARKER, page.cursor);
      page = await bank.readStatement(page.cursor);
    }
  },
};
