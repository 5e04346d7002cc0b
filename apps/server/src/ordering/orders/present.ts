import {
  expectedPickup,
  PAYMENT_WINDOW,
  withArrivals,
  type Driver,
  type Order,
  type Stop,
} from '@hantar/core';
import { getTableColumns, sql } from 'drizzle-orm';
import { drivers } from '../../delivery/dispatch/tables.ts';
import { loadPayments } from '../../money/payments/present.ts';
import { after } from '../../platform/clock.ts';
import { onlyRow, type Db } from '../../platform/database/database.ts';
import { isAnyOf, prepared } from '../../platform/database/prepared.ts';
import { presentTerms } from '../quotes/terms.ts';
import { stops, type OrderRow } from './tables.ts';

const { leg, ...STOP_COLUMNS } = getTableColumns(stops);

const selectStops = prepared((db, { orderIds }: { orderIds: string[] }) =>
  db
    .select({ ...STOP_COLUMNS, seconds: sql<number>`${leg} -> 'seconds'` })
    .from(stops)
    .where(isAnyOf(stops.orderId, orderIds))
    .orderBy(stops.seq),
);

const selectDrivers = prepared((db, { ids }: { ids: string[] }) => {
  const { id, name, plate, vehicle } = drivers;
  return db.select({ id, name, plate, vehicle }).from(drivers).where(isAnyOf(id, ids));
});

interface LoadedStop {
  stop: Omit<Stop, 'arrivesAt' | 'isLate'>;
  /** The drive from the stop before. */
  seconds: number;
}

async function loadStops(db: Db, orderIds: string[]): Promise<LoadedStop[]> {
  const rows = await selectStops(db, { orderIds });
  return rows.map(({ details, finishedAt, seconds, ...stop }) => ({
    seconds,
    stop: {
      ...details,
      ...stop,
      kind: stop.seq === 0 ? 'pickup' : 'drop',
      finishedAt: finishedAt?.toISOString() ?? null,
    },
  }));
}

function presentStops(order: OrderRow, loaded: LoadedStop[]): Stop[] {
  const route = loaded.filter(({ stop }) => stop.orderId === order.id);
  const pickupAt = expectedPickup(order.scheduledAt, order.matchingStartsAt ?? order.createdAt);
  return withArrivals(
    pickupAt,
    route.map(({ stop }) => stop),
    route.slice(1),
  );
}

async function loadDrivers(db: Db, ids: string[]): Promise<Driver[]> {
  return ids.length === 0 ? [] : selectDrivers(db, { ids });
}

/** Orders as customers see them, in at most three queries however many there are. */
export async function presentOrders(db: Db, rows: OrderRow[]): Promise<Order[]> {
  if (rows.length === 0) return [];
  const idsOf = (key: 'id' | 'driverId' | 'paymentId'): string[] =>
    rows.flatMap((row) => row[key] ?? []);
  const allStops = await loadStops(db, idsOf('id'));
  const allDrivers = await loadDrivers(db, idsOf('driverId'));
  const payments = await loadPayments(db, idsOf('paymentId'));

  return rows.map((row) => ({
    ...presentTerms(row),
    id: row.id,
    userId: row.userId,
    quoteId: row.quoteId,
    reference: row.reference,
    version: row.version,
    status: row.status,
    stops: presentStops(row, allStops),
    timeline: row.timeline,
    createdAt: row.createdAt.toISOString(),
    payBy: after(row.createdAt, PAYMENT_WINDOW).toISOString(),
    matchingStartsAt: row.matchingStartsAt?.toISOString() ?? null,
    endedAt: row.endedAt?.toISOString() ?? null,
    driverId: row.driverId,
    driver: allDrivers.find((driver) => driver.id === row.driverId) ?? null,
    paymentId: row.paymentId,
    ...(payments.get(row.paymentId ?? '') ?? { payment: null, refunds: [] }),
    pointsEarned: row.pointsEarned,
  }));
}

export async function presentOrder(db: Db, row: OrderRow): Promise<Order> {
  return onlyRow(await presentOrders(db, [row]));
}
