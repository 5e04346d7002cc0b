/** The timers that a file needs follow from its state, so none is left that can no longer matter. */
import { SEARCH_LIMIT, SECOND, type GatewayName } from '@hantar/core';
import { after } from '../../platform/clock.ts';
import { deadlineOf, pendingChangeOf } from './bills.ts';
import type { PaymentFile } from './file.ts';
import type { OrderRow } from './tables.ts';

/** How often the gateways are asked about what no webhook has reported. */
export const POLL_INTERVAL = 20 * SECOND;

export const TIMER_KINDS = {
  deadline: 'payment.deadline',
  changeDeadline: 'change.deadline',
  searchStart: 'search_start',
  searchEnd: 'search_end',
  reconcile: 'payment.reconcile',
} as const;

/** Each gateway has a kind of its own, so that its refunds never wait for the other's. */
export const REFUND_KINDS: Record<GatewayName, string> = {
  processor: 'payment.refund',
  bank: 'payment.bank_refund',
};

export interface Wait {
  kind: string;
  key: string;
  dueAt: Date;
}

export function isSameWait(a: Wait, b: Wait): boolean {
  return a.kind === b.kind && a.key === b.key && a.dueAt.getTime() === b.dueAt.getTime();
}

/** When an order's search for a driver runs, or null if it is not searching. */
export function searchOf({
  status,
  matchingStartsAt,
  isPaused,
}: OrderRow): { from: Date; until: Date } | null {
  if (status !== 'searching' || !matchingStartsAt || isPaused) return null;
  return { from: matchingStartsAt, until: after(matchingStartsAt, SEARCH_LIMIT) };
}

export function* waitsOf(file: PaymentFile, now: Date): Generator<Wait> {
  for (const { id, method, createdAt, givenUpAt, closedAt } of file.payments) {
    if (method === 'paynow' || closedAt) continue;
    yield {
      kind: TIMER_KINDS.reconcile,
      key: id,
      dueAt: givenUpAt ?? after(createdAt, POLL_INTERVAL),
    };
  }

  const { order } = file;
  if (!order || order.isPaused) return;
  const wait = (kind: string, dueAt: Date): Wait => ({ kind, key: order.id, dueAt });
  const [change, search] = [pendingChangeOf(file), searchOf(order)];
  if (order.status === 'pending_payment') yield wait(TIMER_KINDS.deadline, deadlineOf(order));
  if (change) yield wait(TIMER_KINDS.changeDeadline, deadlineOf(change));
  if (search && search.from > now) yield wait(TIMER_KINDS.searchStart, search.from);
  if (search) yield wait(TIMER_KINDS.searchEnd, search.until);
}
