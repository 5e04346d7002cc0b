import {
  hasEnded,
  Refusal,
  type Attempt,
  type CardMethod,
  type Intent,
  type PaymentMethod,
} from '@hantar/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { GatewayFailure } from '../../money/gateways/gateway.ts';
import { gatewaysOf, requireOffered } from '../../money/gateways/index.ts';
import { presentPayment } from '../../money/payments/present.ts';
import { hasMoney, isLiveIntent } from '../../money/payments/store.ts';
import { payments, type PaymentRow } from '../../money/payments/tables.ts';
import { prepared } from '../../platform/database/prepared.ts';
import { newCode } from '../../platform/secrets.ts';
import type { Services } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { latestBillOf, type Bill } from '../orders/bills.ts';
import { editOrder } from '../orders/edit.ts';
import { readFile, type OrderFile } from '../orders/file.ts';
import { addPayment, giveUpOn } from '../orders/money.ts';
import type { OrderKey } from '../orders/store.ts';
import { orders } from '../orders/tables.ts';
import { cancelIntent, settleOwnIntent } from './settle.ts';

type Step = { use: PaymentRow; bill: Bill } | { cancelFirst: string };

interface Choice {
  method: PaymentMethod;
  /** The processor could not be asked to cancel an intent, which is no reason to refuse PayNow. */
  isProcessorDown?: boolean;
}

function whyNotPayable({ order }: OrderFile, { change }: Bill): string {
  if (hasEnded(order.status)) return 'This order has ended.';
  if (change) return 'That change has lapsed, and the order goes on as it was.';
  return order.status === 'pending_payment'
    ? 'The 15 minutes to pay for this order are over.'
    : 'This order has nothing to pay.';
}

function isAwaited({ status, givenUpAt }: PaymentRow): boolean {
  return status === 'pending' && !givenUpAt;
}

/**
 * Chooses the attempt to use. A bill has one live intent at most, which the processor can charge
 * only once, so any other attempt waits until that intent is cancelled.
 */
function nextStep(work: Work, file: OrderFile, { method, isProcessorDown }: Choice): Step {
  const { id: orderId, reference: orderReference, status } = file.order;
  const bill = latestBillOf(file, work.now);
  if (bill.paidBy && !hasEnded(status)) return { use: bill.paidBy, bill };
  if (!bill.isOpen) throw new Refusal('not_payable', whyNotPayable(file, bill));

  const same = bill.attempts.find((attempt) => attempt.method === method && isAwaited(attempt));
  const otherSheets = bill.attempts.filter((other) => other !== same && other.method !== 'paynow');
  const live = otherSheets.find(isLiveIntent);
  const mayStayLive = method === 'paynow' && (isProcessorDown || live?.givenUpAt);
  if (live && !mayStayLive) return { cancelFirst: live.chargeId };
  giveUpOn(work, otherSheets);
  if (same) return { use: same, bill };

  const { amountCents, change } = bill;
  const payment = addPayment(work, file, {
    orderId,
    orderReference,
    changeId: change?.id ?? null,
    method,
    amountCents,
  });
  if (method === 'paynow') payment.qrReference = orderReference + newCode();
  return { use: payment, bill };
}

function withCode(services: Services, payment: PaymentRow, { payBy }: Bill): Attempt {
  const { qrReference: reference, amountCents } = payment;
  const qr =
    reference !== null && isAwaited(payment)
      ? gatewaysOf(services).bank.codeFor({
          reference,
          amountCents,
          expiresAt: payBy.toISOString(),
        })
      : null;
  return { sheet: null, qr, ...presentPayment(payment) };
}

function withSheet(services: Services, payment: PaymentRow, intent: Intent): Attempt {
  const sheet = isAwaited(payment) ? gatewaysOf(services).processor.sheetFor(intent) : null;
  return { sheet, qr: null, ...presentPayment(payment) };
}

/** Saves a new intent's id in one round trip, provided that the file is still at `version`. */
const noteIntent = prepared(
  (db, given: { id: string; chargeId: string; orderId: string; version: number }) => {
    const unchanged = db.$with('unchanged').as(
      db
        .update(orders)
        .set({ version: sql`${orders.version} + 1` })
        .where(and(eq(orders.id, given.orderId), eq(orders.version, given.version)))
        .returning({ id: orders.id }),
    );
    return db
      .with(unchanged)
      .update(payments)
      .set({ chargeId: given.chargeId })
      .where(and(eq(payments.id, given.id), inArray(payments.orderId, db.select().from(unchanged))))
      .returning({ id: payments.id });
  },
);

async function openSheet(
  services: Services,
  { order }: OrderFile,
  payment: PaymentRow & { method: CardMethod },
): Promise<Attempt> {
  const { processor } = gatewaysOf(services);
  const { id, orderId, chargeId, userId: customerId, amountCents, method } = payment;
  const request = { key: id, reference: id, customerId, amountCents, currency: 'SGD', method };
  const intent = await (chargeId ? processor.getIntent(chargeId) : processor.createIntent(request));

  const isUntouched = intent.status === 'open' && !intent.decline;
  const noted = isUntouched
    ? await noteIntent(services.db, { id, chargeId: intent.id, orderId, version: order.version })
    : [];
  return withSheet(
    services,
    noted.length > 0 ? payment : await settleOwnIntent(services, intent),
    intent,
  );
}

export async function startAttempt(
  services: Services,
  key: OrderKey,
  choice: Choice,
): Promise<Attempt> {
  const { method } = choice;
  requireOffered(services, method);
  const { file, result: step } = await editOrder(services, key, (work, locked) =>
    nextStep(work, locked, choice),
  );

  if ('cancelFirst' in step) {
    try {
      await cancelIntent(services, step.cancelFirst);
    } catch (error) {
      if (method !== 'paynow' || !(error instanceof GatewayFailure)) throw error;
      return startAttempt(services, key, { method, isProcessorDown: true });
    }
    return startAttempt(services, key, choice);
  }

  if (method === 'paynow' || hasMoney(step.use)) return withCode(services, step.use, step.bill);
  const attempt = await openSheet(services, file, { ...step.use, method });
  // The intent was declined, and its webhook has yet to come.
  return attempt.decline ? startAttempt(services, key, choice) : attempt;
}

/** The attempt that matters now: the one that paid, a wanted intent, an unpaid code or the last. */
export async function checkAttempts(services: Services, key: OrderKey): Promise<Attempt | null> {
  const bill = latestBillOf(await readFile(services.db, key), services.clock.now());
  const { paidBy, attempts } = bill;
  const wantedIntent = attempts.find((attempt) => isLiveIntent(attempt) && !attempt.givenUpAt);
  const payment = paidBy ?? wantedIntent ?? attempts.find(isAwaited) ?? attempts.at(-1);
  if (!payment) return null;
  if (!isLiveIntent(payment)) return withCode(services, payment, bill);
  const intent = await gatewaysOf(services).processor.getIntent(payment.chargeId);
  return withSheet(services, await settleOwnIntent(services, intent), intent);
}
