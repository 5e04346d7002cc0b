/** What a driver does at a job's stops. Each step changes nothing when it is repeated. */
import {
  formatDateTime,
  isUnderWay,
  MAX_PIN_TRIES,
  nextStop,
  Refusal,
  stopName,
} from '@hantar/core';
import type { OrderFile } from '../../ordering/orders/file.ts';
import { moveOrder, report } from '../../ordering/orders/life.ts';
import type { StopRow } from '../../ordering/orders/tables.ts';
import type { Work } from '../../platform/work.ts';
import { proofPathOf, saveProof, type Photo } from '../tracking/proofs.ts';

export interface StopCall {
  driverId: string;
  seq: number;
  /** The revision of the job from which the driver has `seq`. By default, the one that they took. */
  revision?: number;
}

/** A driver's business at one stop of a locked order. */
export interface Visit {
  file: OrderFile;
  stop: StopRow;
}

function requireOwnJob({ order }: OrderFile, driverId: string): void {
  if (order.driverId !== driverId) throw new Refusal('job_gone', 'This is not that driver’s job.');
}

/** Finds the stop that the driver means, which a change may have moved or removed. */
export function openVisit(file: OrderFile, { driverId, seq, revision = 1 }: StopCall): Visit {
  const { order } = file;
  requireOwnJob(file, driverId);
  const stop = file.stops[seq];
  if (revision < (stop ? (stop.movedIn ?? 0) : order.revision)) {
    const message = `The sender has changed stop ${seq}. Fetch the job, and send its revision.`;
    throw new Refusal('job_changed', message, 'revision');
  }
  if (!stop) throw new Refusal('not_found', 'This job has no such stop.');
  if (!stop.finishedAt && !isUnderWay(order.status))
    throw new Refusal('job_gone', 'This order has ended.');
  return { file, stop };
}

function requireNext({ file, stop }: Visit): void {
  if (stop.finishedAt) throw new Refusal('wrong_status', `${stopName(stop.seq)} is finished.`);
  const next = nextStop(file.stops) ?? stop;
  if (next !== stop) throw new Refusal('wrong_status', `${stopName(next.seq)} comes first.`);
}

function leavePickup(work: Work, file: OrderFile): void {
  if (file.order.status === 'picked_up') moveOrder(work, file, 'depart');
}

/** The last drop-off ends the order. */
function closeDrop(work: Work, { file, stop }: Visit, status: 'done' | 'failed'): void {
  leavePickup(work, file);
  stop.status = status;
  stop.finishedAt = work.now;

  const drops = file.stops.slice(1);
  const isLast = stop === drops.at(-1);
  if (!isLast || (status === 'failed' && drops.length > 1)) report(work, file, 'finish_drop');
  if (!isLast) return;
  moveOrder(
    work,
    file,
    drops.some((drop) => drop.status === 'done') ? 'complete' : 'fail_every_drop',
  );
}

/** Counts a wrong PIN once, however often its call is repeated. */
function checkPin(stop: StopRow, pin: string | undefined): Refusal | undefined {
  if (stop.pin === null) return undefined;
  if (stop.wrongPins.length < MAX_PIN_TRIES) {
    if (pin === undefined)
      return new Refusal('pin_needed', 'Ask the recipient for the PIN.', 'pin');
    if (pin === stop.pin) return undefined;
    if (!stop.wrongPins.includes(pin)) stop.wrongPins = [...stop.wrongPins, pin];
  }
  const triesLeft = MAX_PIN_TRIES - stop.wrongPins.length;
  return triesLeft > 0
    ? new Refusal('wrong_pin', `That is not the PIN. Tries left: ${triesLeft}.`, 'pin')
    : new Refusal('pin_locked', 'There have been too many wrong PINs. Fail this drop-off.');
}

export function arrive(work: Work, visit: Visit): void {
  const { file, stop } = visit;
  if (stop.status !== 'pending') return;
  requireNext(visit);
  leavePickup(work, file);
  stop.status = 'arrived';
  if (stop.seq === 0) report(work, file, 'reach_pickup');
}

export async function attachProof(work: Work, visit: Visit, photo: Photo): Promise<void> {
  // A photo is evidence, so it cannot change once the stop is finished.
  if (visit.stop.finishedAt && visit.stop.proofPhotoUrl) return;
  requireNext(visit);
  await saveProof(work.db, visit.stop, photo);
}

function pickUp(work: Work, { file, stop }: Visit): void {
  const slot = file.order.scheduledAt;
  if (slot && work.now < slot) {
    throw new Refusal('too_early', `This pickup is booked for ${formatDateTime(slot)}.`);
  }
  stop.status = 'done';
  stop.finishedAt = work.now;
  moveOrder(work, file, 'pick_up');
}

/** The refusal of a PIN is returned, not thrown, so that the try is counted. */
export async function finishStop(
  work: Work,
  visit: Visit,
  { pin, receivedBy }: { pin?: string; receivedBy?: string },
): Promise<Refusal | undefined> {
  const { stop } = visit;
  if (stop.status === 'done') return undefined;
  requireNext(visit);
  const proofPhotoUrl = await proofPathOf(work.db, stop);
  if (stop.seq > 0 && !proofPhotoUrl) throw new Refusal('proof_needed', 'Upload the photo first.');
  const refusal = checkPin(stop, pin);
  if (refusal) return refusal;

  stop.proofPhotoUrl = proofPhotoUrl;
  if (stop.seq === 0) {
    pickUp(work, visit);
  } else {
    stop.receivedBy = receivedBy ?? null;
    closeDrop(work, visit, 'done');
  }
  return undefined;
}

export async function failDrop(work: Work, visit: Visit, reason: string): Promise<void> {
  const { stop } = visit;
  if (stop.seq === 0) throw new Refusal('invalid', 'To give up on a pickup, drop out.', 'seq');
  if (stop.status === 'failed') return;
  requireNext(visit);
  stop.proofPhotoUrl = await proofPathOf(work.db, stop);
  stop.failureReason = reason;
  closeDrop(work, visit, 'failed');
}

export function depart(work: Work, file: OrderFile, driverId: string): void {
  requireOwnJob(file, driverId);
  if (!file.order.timeline.some(({ move }) => move === 'depart')) moveOrder(work, file, 'depart');
}
