import {
  expectedPickup,
  withArrivals,
  type Leg,
  type Order,
  type OrderChange,
  type Stop,
} from '@hantar/core';
import { presentPayment, presentRefund } from '../../money/payments/present.ts';
import type { Db } from '../../platform/database/database.ts';
import { presentTerms } from '../quotes/terms.ts';
import { deadlineOf, keptPaymentsOf, refundsOf } from './bills.ts';
import { readFiles, type OrderFile } from './file.ts';
import type { ChangeRow, StopRow } from './tables.ts';

function presentStops({ order, stops }: OrderFile): Stop[] {
  const shown = stops.map((stop) => ({
    orderId: stop.orderId,
    ...stop.details,
    id: stop.id,
    seq: stop.seq,
    kind: stop.seq === 0 ? ('pickup' as const) : ('drop' as const),
    status: stop.status,
    finishedAt: stop.finishedAt?.toISOString() ?? null,
    failureReason: stop.failureReason,
    proofPhotoUrl: stop.proofPhotoUrl,
    pin: stop.pin,
    receivedBy: stop.receivedBy,
  }));
  const pickupAt = expectedPickup(order.scheduledAt, order.matchingStartsAt ?? order.createdAt);
  return withArrivals(pickupAt, shown, legsOf(stops));
}

/** The roads from the pickup onwards. */
export function legsOf(stops: StopRow[]): Leg[] {
  return stops.slice(1).flatMap(({ leg }) => leg ?? []);
}

function presentChange(change: ChangeRow): OrderChange {
  return {
    id: change.id,
    status: change.status,
    totalCents: change.price.totalCents,
    differenceCents: change.differenceCents,
    createdAt: change.createdAt.toISOString(),
    payBy: deadlineOf(change).toISOString(),
  };
}

/** An order as its customer sees it. */
export function presentOrder(file: OrderFile): Order {
  const { order, driver } = file;
  const kept = keptPaymentsOf(file);
  const payments = kept.map(presentPayment);
  return {
    id: order.id,
    ...presentTerms(order),
    userId: order.userId,
    quoteId: order.quoteId,
    reference: order.reference,
    version: order.version,
    revision: order.revision,
    changes: file.changes.map(presentChange),
    billing: order.billing,
    status: order.status,
    isPaused: order.isPaused,
    stops: presentStops(file),
    timeline: order.timeline,
    createdAt: order.createdAt.toISOString(),
    payBy: deadlineOf(order).toISOString(),
    matchingStartsAt: order.matchingStartsAt?.toISOString() ?? null,
    endedAt: order.endedAt?.toISOString() ?? null,
    driverId: order.driverId,
    driver: driver && { ...driver, phone: order.driverPhone },
    paymentId: order.paymentId,
    payment: payments.find(({ id }) => id === order.paymentId) ?? null,
    payments,
    refunds: refundsOf(file, ...kept).map(presentRefund),
    pointsEarned: order.pointsEarned,
  };
}

/** Reads and presents these orders, in one query however many there are. */
export async function presentOrders(db: Db, rows: { id: string }[]): Promise<Order[]> {
  const ids = rows.map(({ id }) => id);
  return (await readFiles(db, ids)).map(presentOrder);
}
