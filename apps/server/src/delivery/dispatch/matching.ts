import {
  canMove,
  formatDateTime,
  isUnderWay,
  Refusal,
  VEHICLE_NAMES,
  type Driver,
  type Leg,
} from '@hantar/core';
import type { OrderFile } from '../../ordering/orders/file.ts';
import { moveOrder } from '../../ordering/orders/life.ts';
import { drivers } from '../../ordering/orders/tables.ts';
import { searchOf } from '../../ordering/orders/waits.ts';
import { onlyRow } from '../../platform/database/database.ts';
import type { Work } from '../../platform/work.ts';

export interface Bid {
  driver: Driver;
  /** The revision of the offer that the driver said yes to. */
  revision: number;
  /** The driver's road to the pickup. */
  approach: Leg | null;
}

/** A new driver starts afresh: by a road of their own, and with no earlier route in mind. */
function resetRoute({ stops }: OrderFile, approach: Leg | null): void {
  for (const stop of stops) stop.movedIn = null;
  const pickup = onlyRow(stops);
  pickup.status = 'pending';
  pickup.leg = approach;
}

export function takeJob(work: Work, file: OrderFile, bid: Bid): void {
  const { order } = file;
  const { id, phone, ...details } = bid.driver;
  if (order.driverId === id && isUnderWay(order.status)) return;

  // The limit is judged here as well as by its timer, which may be late.
  const search = searchOf(order);
  if (!search || work.now >= search.until) {
    throw new Refusal('job_gone', 'This job is no longer open.');
  }
  if (bid.revision !== order.revision) {
    throw new Refusal('job_gone', 'The sender has changed this job, so it is on offer anew.');
  }
  if (work.now < search.from) {
    throw new Refusal('too_early', `This job opens on ${formatDateTime(search.from)}.`);
  }
  if (details.vehicle !== order.vehicle) {
    throw new Refusal('invalid', `This job is for: ${VEHICLE_NAMES[order.vehicle]}.`, 'vehicle');
  }

  work.writes.upsert(drivers, { id }, details);
  file.driver = { id, ...details };
  order.driverId = id;
  order.driverPhone = phone;
  resetRoute(file, bid.approach);
  moveOrder(work, file, 'assign');
}

export function dropOut(work: Work, file: OrderFile, driverId: string): void {
  const { order } = file;
  if (order.driverId !== driverId || !isUnderWay(order.status)) return;
  if (!canMove(order.status, 'drop_out')) {
    throw new Refusal('wrong_status', 'A driver cannot drop out after pickup.');
  }
  resetRoute(file, null);
  moveOrder(work, file, 'drop_out');
}
