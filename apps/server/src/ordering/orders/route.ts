import { randomInt, randomUUID } from 'node:crypto';
import {
  isSamePoint,
  keepsAContact,
  PIN_LENGTH,
  type Leg,
  type StandingPlan,
  type StopDetails,
  type WantedStop,
} from '@hantar/core';
import type { OrderFile } from './file.ts';
import type { StopRow } from './tables.ts';

function newPin(): string {
  return String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, '0');
}

function newStop(orderId: string, seq: number, details: StopDetails): StopRow {
  return {
    id: randomUUID(),
    orderId,
    seq,
    details,
    leg: null,
    status: 'pending',
    finishedAt: null,
    failureReason: null,
    proofPhotoUrl: null,
    pin: null,
    wrongPins: [],
    receivedBy: null,
    movedIn: null,
  };
}

/** Gives an order these stops. One that stays keeps its row, and its PIN while a contact stays. */
export function layRoute(
  file: OrderFile,
  { stops, legs }: { stops: WantedStop[]; legs: Leg[] },
): void {
  const { order } = file;
  file.stops = stops.map(({ id, ...details }, seq) => {
    const kept = file.stops.find((stop) => stop.id === id);
    const stop = kept ?? newStop(order.id, seq, details);
    const hasMoved =
      kept?.seq !== seq ||
      kept.details.line !== details.line ||
      !isSamePoint(kept.details, details);
    if (hasMoved && order.driverId) stop.movedIn = order.revision;
    if (!keepsAContact(stop.details, details)) stop.pin = null;
    stop.seq = seq;
    stop.details = details;
    stop.leg = legs[seq - 1] ?? stop.leg;
    stop.pin = details.needsPin ? (stop.pin ?? newPin()) : null;
    return stop;
  });
}

/** An order as the rules for changing it take it. */
export function planOf({ order, stops }: OrderFile): StandingPlan {
  return { ...order, stops: stops.map(({ id, status, details }) => ({ ...details, id, status })) };
}
