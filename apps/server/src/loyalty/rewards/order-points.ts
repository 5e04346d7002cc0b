import { pointsFor, tierOf } from '@hantar/core';
import { getUser } from '../../customers/accounts/users.ts';
import type { OrderRow } from '../../ordering/orders/tables.ts';
import type { Work } from '../../platform/work.ts';
import { causeKey } from './causes.ts';
import { findEntry, postPoints } from './ledger.ts';

/** Credits a completed order, at the tier held before it. */
export async function earnPoints(work: Work, order: OrderRow): Promise<void> {
  const { id: orderId, userId, reference } = order;
  const tier = tierOf((await getUser(work.db, userId, 'lock')).lifetimePoints);
  const paidCents = order.price.totalCents;
  order.pointsEarned = await postPoints(work, userId, {
    delta: pointsFor(paidCents, tier),
    cause: { kind: 'delivery', orderId, reference, paidCents, tier },
  });
}

/** Leaves an order with what the amount kept would have earned, at its original multiplier. */
export async function reversePoints(
  work: Work,
  order: OrderRow,
  refundedCents: number,
): Promise<void> {
  const { id: orderId, userId, reference, pointsEarned } = order;
  const earning = (await findEntry(work.db, userId, causeKey('delivery', orderId)))?.cause;
  if (earning?.kind !== 'delivery') return;
  const kept = pointsFor(earning.paidCents - refundedCents, earning.tier);
  if (kept >= pointsEarned) return;
  await postPoints(work, userId, {
    delta: kept - pointsEarned,
    cause: { kind: 'refund', orderId, reference, refundedCents },
  });
  order.pointsEarned = kept;
}
