import {
  dueAt,
  epochOf,
  isSamePoint,
  liveArrivals,
  metresBetween,
  nextStop,
  silentSince,
  type DriverLocation,
  type LatLng,
  type Leg,
  type Order,
  type Stop,
} from '@hantar/core';

const CLEARANCE_METRES = 300;

export type Stage =
  'booked' | 'collected' | 'next' | 'arrived' | 'done' | 'failed' | 'called_off' | 'paused';

/** All that a link's holder may know. The page is made from this and nothing else. */
export interface RecipientView {
  stage: Stage;
  senderName: string;
  address: string;
  place: LatLng;
  finishedAt: string | null;
  dueAt: number | null;
  /** How far off the driver is, if their position is known. */
  secondsAway: number | null;
  silentSince: number | null;
  driver: LatLng | null;
  pin: string | null;
  hasProof: boolean;
  /** The sender's, once the parcel has arrived. */
  referralCode: string | null;
}

export interface Delivery {
  order: Order;
  stop: Stop;
  senderName: string;
  referralCode: string;
  /** The road to each stop, by `seq`. */
  roads: (Leg | null)[];
  fix: DriverLocation | null;
}

/** A merged stop's photo may show the other recipients' parcels and doors. */
export function mayShowProof(stop: Pick<Stop, 'proofPhotoUrl' | 'mergedContacts'>): boolean {
  return stop.proofPhotoUrl !== null && !stop.mergedContacts?.length;
}

function stageOf({ order, stop }: Delivery): Stage {
  if (stop.status === 'done' || stop.status === 'failed') return stop.status;
  if (order.endedAt) return 'called_off';
  if (order.isPaused) return 'paused';
  if (stop.status === 'arrived') return 'arrived';
  const next = nextStop(order.stops);
  if (next?.seq === 0) return 'booked';
  return next === stop ? 'next' : 'collected';
}

/** A fix near any other stop, or from before the last one was finished, would give a stop away. */
function mayShowDriver({ order: { stops }, stop }: Delivery, fix: DriverLocation): boolean {
  const freeSince = stops[stop.seq - 1]?.finishedAt;
  if (!freeSince || epochOf(fix.updatedAt) < epochOf(freeSince)) return false;
  return stops.every(
    (other) => isSamePoint(other, stop) || metresBetween(fix, other) >= CLEARANCE_METRES,
  );
}

export function recipientView(delivery: Delivery, now: Date): RecipientView {
  const { order, stop, senderName, roads } = delivery;
  const isAwaited = !stop.finishedAt && !order.endedAt && !order.isPaused;
  const fix = isAwaited ? delivery.fix : null;
  const live = liveArrivals(order, roads, fix).get(stop.seq);
  return {
    stage: stageOf(delivery),
    senderName,
    address: stop.line,
    place: { lat: stop.lat, lng: stop.lng },
    finishedAt: stop.finishedAt,
    dueAt: isAwaited ? dueAt(stop, live, now) : null,
    secondsAway: live?.seconds ?? null,
    silentSince: isAwaited ? silentSince(order, fix, now) : null,
    driver: fix && mayShowDriver(delivery, fix) ? { lat: fix.lat, lng: fix.lng } : null,
    pin: isAwaited ? stop.pin : null,
    hasProof: mayShowProof(stop),
    referralCode: stop.status === 'done' ? delivery.referralCode : null,
  };
}
