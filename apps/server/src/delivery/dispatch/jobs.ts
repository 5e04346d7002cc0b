import {
  isUnderWay,
  Refusal,
  SEARCH_LIMIT,
  type Job,
  type JobOffer,
  type Page,
  type PageQuery,
  type Vehicle,
} from '@hantar/core';
import { and, desc, eq, gt, lte, not } from 'drizzle-orm';
import { getOrder, getStops, IS_HELD } from '../../ordering/orders/store.ts';
import { orders, type OrderRow, type StopRow } from '../../ordering/orders/tables.ts';
import { after } from '../../platform/clock.ts';
import { onlyRow, type Db } from '../../platform/database/database.ts';
import { newestFirst } from '../../platform/database/paging.ts';
import type { Services } from '../../platform/services.ts';

const MAX_OFFERS = 100;

export function presentJob(order: OrderRow, route: StopRow[]): Job {
  const stops = route.map(({ id, seq, status, finishedAt, leg, details }) => ({
    id,
    seq,
    status,
    finishedAt: finishedAt?.toISOString() ?? null,
    lat: details.lat,
    lng: details.lng,
    leg,
    details: isUnderWay(order.status) ? details : null,
  }));
  const { lat, lng } = onlyRow(stops);
  const assignment = order.timeline.findLast(({ move }) => move === 'assign');
  return {
    id: order.id,
    revision: order.revision,
    reference: order.reference,
    type: order.type,
    vehicle: order.vehicle,
    status: order.status,
    scheduledAt: order.scheduledAt?.toISOString() ?? null,
    matchingStartsAt: order.matchingStartsAt?.toISOString() ?? null,
    distanceKm: order.price.distanceKm,
    durationSeconds: order.durationSeconds,
    drops: stops.length - 1,
    parcels: order.parcels,
    windows: route.flatMap(({ seq, details: { window } }) => (window ? { seq, ...window } : [])),
    pickup: { lat, lng },
    driverId: order.driverId,
    assignedAt: order.driverId && assignment ? assignment.at : null,
    stops,
  };
}

async function presentJobs(db: Db, rows: OrderRow[]): Promise<Job[]> {
  if (rows.length === 0) return [];
  const stops = await getStops(db, ...rows.map(({ id }) => id));
  const routeOf = ({ id }: OrderRow): StopRow[] => stops.filter(({ orderId }) => orderId === id);
  return rows.map((order) => presentJob(order, routeOf(order)));
}

export async function getJob(db: Db, id: string): Promise<Job> {
  const order = await getOrder(db, { id });
  if (order.matchingStartsAt === null) {
    throw new Refusal('wrong_status', 'This order has not been paid, so it is not a job.');
  }
  const route = await getStops(db, id);
  if (route.length === 0)
    throw new Refusal('not_found', 'This job was erased with its sender’s account.');
  return presentJob(order, route);
}

export async function listHeldJobs(db: Db, query: PageQuery): Promise<Page<Job>> {
  const { items, nextCursor } = await newestFirst(db, orders, IS_HELD, query);
  return { items: await presentJobs(db, items), nextCursor };
}

export async function listOffers({ db, clock }: Services, vehicle?: Vehicle): Promise<JobOffer[]> {
  const now = clock.now();
  const rows = await db
    .select()
    .from(orders)
    .where(
      and(
        eq(orders.status, 'searching'),
        not(orders.isPaused),
        lte(orders.matchingStartsAt, now),
        gt(orders.matchingStartsAt, after(now, -SEARCH_LIMIT)),
        vehicle && eq(orders.vehicle, vehicle),
      ),
    )
    .orderBy(desc(eq(orders.type, 'emergency')), orders.matchingStartsAt, orders.position)
    .limit(MAX_OFFERS);
  return presentJobs(db, rows);
}
