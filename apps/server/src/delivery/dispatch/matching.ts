import {
  canMove,
  formatCode,
  formatDateTime,
  isUnderWay,
  Refusal,
  SEARCH_LIMIT,
  VEHICLE_NAMES,
  type Driver,
  type Leg,
} from '@hantar/core';
import { and, eq } from 'drizzle-orm';
import { notify } from '../../customers/notifications/notify.ts';
import { moveOrder } from '../../ordering/orders/moves.ts';
import { findOrder, getOrder, saveOrder } from '../../ordering/orders/store.ts';
import { stops, type OrderRow } from '../../ordering/orders/tables.ts';
import { after } from '../../platform/clock.ts';
import type { Timer } from '../../platform/timers.ts';
import type { Work } from '../../platform/work.ts';
import { drivers } from './tables.ts';

/** When an order's search runs, or null if it is not searching. */
function searchOf(order: OrderRow | undefined): { from: Date; until: Date } | null {
  if (order?.status !== 'searching' || !order.matchingStartsAt) return null;
  return { from: order.matchingStartsAt, until: after(order.matchingStartsAt, SEARCH_LIMIT) };
}

export const searchStart: Timer = {
  kind: 'search_start',
  run: ({ transact }, id) =>
    transact(async (work) => {
      const search = searchOf(await findOrder(work.db, { id }, 'lock'));
      if (!search || work.now >= search.until) return;
      const { userId, reference } = await saveOrder(work, id);
      await notify(work, userId, {
        title: 'Finding a driver',
        body: `Order ${formatCode(reference)} is due soon, so we are finding its driver.`,
        orderId: id,
        link: `/track/${id}`,
      });
    }),
};

export const searchEnd: Timer = {
  kind: 'search_end',
  run: ({ transact }, id) =>
    transact(async (work) => {
      const order = await findOrder(work.db, { id }, 'lock');
      const search = searchOf(order);
      if (order && search && work.now >= search.until) {
        await moveOrder(work, order, 'find_no_driver');
      }
    }),
};

/** Sets the timers of an order that has just begun, or begun again, to search. */
export async function scheduleSearch(work: Work, order: OrderRow): Promise<void> {
  const search = searchOf(order);
  if (!search) return;
  if (search.from > work.now) await work.schedule(searchStart, order.id, search.from);
  await work.schedule(searchEnd, order.id, search.until);
}

/** A new driver starts the pickup afresh, by a road of their own. */
async function resetPickup({ db }: Work, orderId: string, leg: Leg | null): Promise<void> {
  await db
    .update(stops)
    .set({ status: 'pending', leg })
    .where(and(eq(stops.orderId, orderId), eq(stops.seq, 0)));
}

export async function takeJob(
  work: Work,
  id: string,
  driver: Driver,
  approach: Leg | null,
): Promise<void> {
  const order = await getOrder(work.db, { id }, 'lock');
  if (order.driverId === driver.id && isUnderWay(order.status)) return;

  // The limit is judged here as well as by its timer, which may be late.
  const search = searchOf(order);
  if (!search || work.now >= search.until) {
    throw new Refusal('job_gone', 'This job is no longer open.');
  }
  if (work.now < search.from) {
    throw new Refusal('too_early', `This job opens on ${formatDateTime(search.from)}.`);
  }
  if (driver.vehicle !== order.vehicle) {
    throw new Refusal('invalid', `This job is for: ${VEHICLE_NAMES[order.vehicle]}.`, 'vehicle');
  }

  await work.db
    .insert(drivers)
    .values(driver)
    .onConflictDoUpdate({ target: drivers.id, set: driver });
  await resetPickup(work, id, approach);
  await moveOrder(work, order, 'assign', { driverId: driver.id });
}

export async function dropOut(work: Work, id: string, driverId: string): Promise<void> {
  const order = await getOrder(work.db, { id }, 'lock');
  if (order.driverId !== driverId || !isUnderWay(order.status)) return;
  if (!canMove(order.status, 'drop_out')) {
    throw new Refusal('wrong_status', 'A driver cannot drop out after pickup.');
  }
  await resetPickup(work, id, null);
  await moveOrder(work, order, 'drop_out');
}

/** Support's last resort. */
export async function failForLostDriver(work: Work, id: string): Promise<void> {
  const order = await getOrder(work.db, { id }, 'lock');
  if (order.timeline.at(-1)?.move !== 'lose_driver') await moveOrder(work, order, 'lose_driver');
}
