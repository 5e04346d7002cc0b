/**
 * An order's life, in the order that it is lived. Each step changes a locked file in memory and
 * waits for nothing. `edit.ts` writes the result.
 */
import { randomUUID } from 'node:crypto';
import {
  canMove,
  changeProblem,
  hasEnded,
  isSameInstant,
  isUnderWay,
  matchingStart,
  ORDER_MOVES,
  orderNews,
  Refusal,
  STATUS_NAMES,
  type Billing,
  type Happening,
  type OrderMove,
  type Refund,
} from '@hantar/core';
import { queueNews } from '../../customers/notifications/notify.ts';
import { sumOf } from '../../money/payments/store.ts';
import type { PaymentRow, RefundRow } from '../../money/payments/tables.ts';
import { newCode } from '../../platform/secrets.ts';
import type { Work } from '../../platform/work.ts';
import type { QuoteRow } from '../quotes/tables.ts';
import { requireBookableTime, termsOf } from '../quotes/terms.ts';
import { billOf, deadlineOf, pendingChangeOf, sharesOf } from './bills.ts';
import { hasOrder, type Customer, type OrderFile, type PaymentFile } from './file.ts';
import { giveUpOn, refundOrder, refundPayment } from './money.ts';
import { issueReceipt } from './receipts.ts';
import { layRoute, planOf } from './route.ts';
import type { ChangeRow, OrderRow, StopRow } from './tables.ts';
import { searchOf } from './waits.ts';

/** `order` is as the transaction leaves it. A reaction may set its `pointsEarned`, which is saved. */
interface AboutOrder {
  order: OrderRow;
  customer: Customer;
}

declare module '../../platform/work.ts' {
  interface Events {
    'order.created': AboutOrder;
    'order.moved': AboutOrder & { move: OrderMove };
    /** An unpaid order has reached its deadline. */
    'order.deleting': AboutOrder;
    /** One of the customer's changes has been applied. */
    'order.changed': AboutOrder;
    /** A change is about to be written. A stop that it removes takes whatever hangs on it. */
    'order.changing': { before: StopRow[]; after: StopRow[] };
    /** Some of an ended order's total is being returned. `refundedCents` is all so far. */
    'order.refunded': AboutOrder & { refundedCents: number };
  }
}

/** The moves that refund a paid order in full, with no word from support. */
const REFUNDED_MOVES: Partial<Record<OrderMove, Refund['reason']>> = {
  cancel: 'cancelled',
  find_no_driver: 'no_driver',
};

export function report(
  work: Work,
  file: OrderFile,
  happening: Happening,
  refunds: RefundRow[] = [],
): void {
  const { order, stops, customer } = file;
  const facts = { stops, refundCents: sumOf(refunds), ...order };
  queueNews(work, customer.id, orderNews(facts, happening, work.now));
}

export function moveOrder(work: Work, file: OrderFile, move: OrderMove): void {
  const { order } = file;
  if (!canMove(order.status, move)) {
    const status = STATUS_NAMES[order.status].toLowerCase();
    throw new Refusal('wrong_status', `That cannot be done: the order’s status is “${status}”.`);
  }
  recordMove(work, file, move);
}

/**
 * The only way that a status changes, with all that follows from it. It is called directly only
 * where a restore has lost the moves that led up to this one.
 */
export function recordMove(work: Work, file: OrderFile, move: OrderMove): void {
  const { order, customer } = file;
  const wasPaid = order.status !== 'pending_payment';
  order.status = ORDER_MOVES[move].to;
  order.timeline = [...order.timeline, { move, at: work.now.toISOString() }];
  work.raiseOnFlush('order.moved', { order, customer, move });

  if (order.status === 'searching') beginSearch(work, file);
  if (!isUnderWay(order.status)) order.driverPhone = null;
  if (hasEnded(order.status)) Object.assign(order, { endedAt: work.now, isPaused: false });
  if (!wasPaid) giveUpOn(work, file.payments);
  const reason = REFUNDED_MOVES[move];
  report(work, file, move, wasPaid && reason ? refundOrder(work, file, { reason }) : []);
  reviewChange(work, file);
}

// Booking

function requireFresh({ expiresAt }: QuoteRow, now: Date): void {
  if (now > expiresAt) throw new Refusal('quote_expired', 'This quote has expired. Get a new one.');
}

export function openOrder(
  work: Work,
  customer: Customer,
  quote: QuoteRow,
  billing: Billing,
): OrderFile {
  if (quote.orderId)
    throw new Refusal('invalid', 'This quote is for a change to an order.', 'quoteId');
  requireFresh(quote, work.now);
  requireBookableTime(quote, work.now);

  const order: OrderRow = {
    id: randomUUID(),
    ...termsOf(quote),
    userId: customer.id,
    quoteId: quote.id,
    reference: newCode(),
    billing,
    version: 0,
    revision: 1,
    status: 'pending_payment',
    timeline: [],
    paymentId: null,
    driverId: null,
    driverPhone: null,
    pointsEarned: 0,
    createdAt: work.now,
    matchingStartsAt: null,
    endedAt: null,
    isPaused: false,
  };
  const file = { order, customer, driver: null, stops: [], changes: [], payments: [], refunds: [] };
  layRoute(file, quote);
  work.raiseOnFlush('order.created', { order, customer });
  if (order.price.totalCents === 0) payOrder(work, file);
  return file;
}

// Paying

function payOrder(work: Work, file: OrderFile, payment?: PaymentRow): void {
  file.order.paymentId = payment?.id ?? null;
  issueReceipt(work, file, { reason: 'booking', payment });
  moveOrder(work, file, 'pay');
}

function sendBack(
  work: Work,
  file: PaymentFile,
  payment: PaymentRow,
  reason: Refund['reason'],
): void {
  issueReceipt(work, file, { reason, payment });
  refundPayment(work, file, { payment, amountCents: payment.amountCents }, { reason });
}

/** The one finishing step: money that has just been recorded pays its bill, or goes back. */
export function receiveMoney(
  work: Work,
  file: PaymentFile,
  payment: PaymentRow,
  currency: string,
): void {
  const refuse = (reason: Refund['reason']): void => sendBack(work, file, payment, reason);
  if (!hasOrder(file)) return refuse('late');
  const { change, amountCents, isOpen, paidBy } = billOf(file, payment.changeId, work.now);
  if (paidBy) return refuse('twice');
  if (!isOpen && change) return refuse('change_lapsed');
  if (!isOpen) return refuse(file.order.status === 'cancelled' ? 'cancelled' : 'late');
  if (currency !== 'SGD' || payment.amountCents !== amountCents) return refuse('wrong_amount');

  if (change) applyChange(work, file, change, payment);
  else payOrder(work, file, payment);
}

/** It does not wait for the processor: whatever an intent turns out to have taken is refunded. */
export function deleteIfUnpaid(work: Work, file: PaymentFile): void {
  const { order, customer } = file;
  if (order?.status !== 'pending_payment') return;
  giveUpOn(work, file.payments);
  file.order = null;
  work.raiseOnFlush('order.deleting', { order, customer });
  work.markStale(customer.id, 'orders');
}

// Finding a driver. What the driver then does is in `delivery/dispatch`.

export function beginSearch({ now }: Work, file: OrderFile): void {
  file.order.matchingStartsAt = new Date(matchingStart(file.order.scheduledAt, now));
  file.order.driverId = null;
  file.driver = null;
}

export function reportSearch(work: Work, file: OrderFile): void {
  const search = searchOf(file.order);
  if (!search || work.now < search.from || work.now >= search.until) return;
  report(work, file, 'start_search');
  // The order itself is as it was, but it has moved from Scheduled to Active.
  work.markStale(file.customer.id, 'orders');
}

export function failIfNoDriver(work: Work, file: OrderFile): void {
  const search = searchOf(file.order);
  if (search && work.now >= search.until) moveOrder(work, file, 'find_no_driver');
}

// Changing

/** A dearer change waits for `receiveMoney`. */
export function requestChange(work: Work, file: OrderFile, quote: QuoteRow): void {
  const { order } = file;
  if (quote.orderId !== order.id) {
    throw new Refusal('invalid', 'This quote is not for a change to this order.', 'quoteId');
  }
  if (quote.orderRevision !== order.revision) {
    throw new Refusal('quote_expired', 'The order has changed since this quote. Get a new one.');
  }
  const problem = changeProblem(planOf(file), quote, work.config.fleet);
  if (problem) throw new Refusal('not_changeable', problem.message, problem.field);
  requireFresh(quote, work.now);
  requireBookableTime(quote, work.now, order.scheduledAt);

  const replaced = pendingChangeOf(file);
  if (replaced) closeChange(work, file, replaced, 'lapsed');
  const change: ChangeRow = {
    ...termsOf(quote),
    id: quote.id,
    orderId: order.id,
    status: 'pending',
    route: { stops: quote.stops, legs: quote.legs },
    differenceCents: quote.price.totalCents - order.price.totalCents,
    paymentId: null,
    createdAt: work.now,
  };
  file.changes.push(change);
  if (change.differenceCents <= 0) applyChange(work, file, change);
}

function closeChange(
  work: Work,
  file: OrderFile,
  change: ChangeRow,
  status: Exclude<ChangeRow['status'], 'pending'>,
): void {
  change.status = status;
  change.route = null;
  giveUpOn(work, file.payments);
}

function applyChange(work: Work, file: OrderFile, change: ChangeRow, payment?: PaymentRow): void {
  const { order } = file;
  const isForOtherDrivers =
    change.vehicle !== order.vehicle || !isSameInstant(change.scheduledAt, order.scheduledAt);
  Object.assign(order, termsOf(change));
  order.revision++;
  if (change.route) layRoute(file, change.route);
  if (isForOtherDrivers) beginSearch(work, file);
  closeChange(work, file, change, 'applied');

  if (payment) {
    change.paymentId = payment.id;
    issueReceipt(work, file, { reason: 'change', payment });
  }
  const shares = sharesOf(file, Math.max(0, -change.differenceCents));
  const refunds = shares.map((share) => refundPayment(work, file, share, { reason: 'change' }));
  work.raiseOnFlush('order.changed', { order, customer: file.customer });
  report(work, file, 'change', refunds);
}

/** Money that was already on its way for it goes back, as for one that lapsed. */
export function withdrawChange(work: Work, file: OrderFile, changeId: string): void {
  const change = file.changes.find(({ id }) => id === changeId);
  if (!change) throw new Refusal('not_found', 'This order has no such change.');
  if (change.status === 'applied') {
    throw new Refusal('wrong_status', 'That change is already made. Change the order to undo it.');
  }
  if (change.status === 'pending') closeChange(work, file, change, 'withdrawn');
}

/** An unpaid change lapses at its deadline, or once the order has gone too far for it. */
export function reviewChange(work: Work, file: OrderFile): void {
  const change = pendingChangeOf(file);
  if (!change?.route) return;
  const problem = changeProblem(planOf(file), { ...change, ...change.route }, work.config.fleet);
  if (!problem && work.now < deadlineOf(change)) return;
  closeChange(work, file, change, 'lapsed');
  if (!hasEnded(file.order.status)) report(work, file, 'lapse_change');
}

// Ending early

/** Cancelling twice is the same as cancelling once. */
export function cancelOrder(work: Work, file: OrderFile): void {
  const { status } = file.order;
  if (status === 'cancelled') return;
  if (!canMove(status, 'cancel')) {
    const reason = hasEnded(status) ? 'has already ended' : 'has been picked up';
    throw new Refusal('wrong_status', `This order ${reason}, so it cannot be cancelled.`);
  }
  moveOrder(work, file, 'cancel');
}

/** Support's last resort. A stop that was never finished fails, and so has no time. */
export function stopOrder(work: Work, file: OrderFile): void {
  if (file.order.timeline.at(-1)?.move === 'lose_driver') return;
  moveOrder(work, file, 'lose_driver');
  for (const stop of file.stops.filter(({ finishedAt }) => !finishedAt)) {
    stop.status = 'failed';
    stop.failureReason = 'The delivery was stopped';
  }
}
