import { formatCode, formatDateTime, isUnderWay, nextStop, Refusal, stopName } from '@hantar/core';
import { eq } from 'drizzle-orm';
import { notify } from '../../customers/notifications/notify.ts';
import { moveOrder } from '../../ordering/orders/moves.ts';
import { getOrder, getStops, saveOrder } from '../../ordering/orders/store.ts';
import { stops, type OrderRow, type StopRow } from '../../ordering/orders/tables.ts';
import type { Work } from '../../platform/work.ts';
import { proofPathOf, saveProof, type Photo } from '../tracking/proofs.ts';

export interface StopKey {
  id: string;
  seq: number;
  driverId: string;
}

/** A driver's business at one stop of a locked order. */
interface Visit {
  order: OrderRow;
  route: StopRow[];
  stop: StopRow;
}

type StopChanges = Partial<Pick<StopRow, 'status' | 'failureReason' | 'proofPhotoUrl'>>;

async function lockOwnOrder({ db }: Work, id: string, driverId: string): Promise<OrderRow> {
  const order = await getOrder(db, { id }, 'lock');
  if (order.driverId !== driverId) throw new Refusal('job_gone', 'This is not that driver’s job.');
  return order;
}

async function openVisit(work: Work, { id, seq, driverId }: StopKey): Promise<Visit> {
  const order = await lockOwnOrder(work, id, driverId);
  const route = await getStops(work.db, id);
  const stop = route[seq];
  if (!stop) throw new Refusal('not_found', 'This job has no such stop.');
  return { order, route, stop };
}

function requireNext({ order, route, stop }: Visit): void {
  if (stop.finishedAt) throw new Refusal('wrong_status', `${stopName(stop.seq)} is finished.`);
  if (!isUnderWay(order.status)) throw new Refusal('job_gone', 'This order has ended.');
  const next = nextStop(route) ?? stop;
  if (next !== stop) throw new Refusal('wrong_status', `${stopName(next.seq)} comes first.`);
}

async function leavePickup(work: Work, order: OrderRow): Promise<OrderRow> {
  return order.status === 'picked_up' ? moveOrder(work, order, 'depart') : order;
}

/** Saves a change to the next stop, and returns the order as that leaves it. */
async function saveStop(work: Work, visit: Visit, changes: StopChanges): Promise<OrderRow> {
  const finishedAt = changes.status === 'arrived' ? null : work.now;
  await work.db
    .update(stops)
    .set({ ...changes, finishedAt })
    .where(eq(stops.id, visit.stop.id));
  return leavePickup(work, await saveOrder(work, visit.order.id));
}

async function tellOwner(work: Work, order: OrderRow, title: string, rest: string): Promise<void> {
  const body = `Order ${formatCode(order.reference)} ${rest}`;
  await notify(work, order.userId, { title, body, orderId: order.id, link: `/track/${order.id}` });
}

/** The last drop-off ends the order. */
async function closeDrop(work: Work, visit: Visit, changes: StopChanges): Promise<void> {
  const order = await saveStop(work, visit, changes);
  const drops = visit.route.slice(1);
  const name = stopName(visit.stop.seq);
  if (changes.status === 'failed' && drops.length > 1) {
    await tellOwner(work, order, `${name} not delivered`, 'has a drop-off that could not be made.');
  }
  if (visit.stop !== drops.at(-1)) return;
  const isAnyDone = [changes, ...drops].some(({ status }) => status === 'done');
  await moveOrder(work, order, isAnyDone ? 'complete' : 'fail_every_drop');
}

export async function arrive(work: Work, key: StopKey): Promise<void> {
  const visit = await openVisit(work, key);
  if (visit.stop.status !== 'pending') return;
  requireNext(visit);
  const order = await saveStop(work, visit, { status: 'arrived' });
  if (key.seq === 0) await tellOwner(work, order, 'Driver has arrived', 'is ready to hand over.');
}

export async function attachProof(work: Work, key: StopKey, photo: Photo): Promise<void> {
  const visit = await openVisit(work, key);
  // A photo is evidence, so it cannot change once the stop is finished.
  if (visit.stop.finishedAt && visit.stop.proofPhotoUrl) return;
  requireNext(visit);
  await saveProof(work.db, visit.stop, photo);
}

export async function finishStop(work: Work, key: StopKey): Promise<void> {
  const visit = await openVisit(work, key);
  if (visit.stop.status === 'done') return;
  requireNext(visit);
  const changes = {
    status: 'done',
    proofPhotoUrl: await proofPathOf(work.db, visit.stop),
  } as const;

  if (key.seq > 0) {
    if (!changes.proofPhotoUrl) throw new Refusal('proof_needed', 'Upload the photo first.');
    return closeDrop(work, visit, changes);
  }
  const slot = visit.order.scheduledAt;
  if (slot && work.now < slot) {
    throw new Refusal('too_early', `This pickup is booked for ${formatDateTime(slot)}.`);
  }
  await moveOrder(work, await saveStop(work, visit, changes), 'pick_up');
}

export async function failDrop(work: Work, key: StopKey, failureReason: string): Promise<void> {
  const visit = await openVisit(work, key);
  if (key.seq === 0) throw new Refusal('invalid', 'To give up on a pickup, drop out.', 'seq');
  if (visit.stop.status === 'failed') return;
  requireNext(visit);
  const proofPhotoUrl = await proofPathOf(work.db, visit.stop);
  await closeDrop(work, visit, { status: 'failed', failureReason, proofPhotoUrl });
}

export async function depart(work: Work, id: string, driverId: string): Promise<void> {
  const order = await lockOwnOrder(work, id, driverId);
  if (!order.timeline.some(({ move }) => move === 'depart')) await moveOrder(work, order, 'depart');
}
