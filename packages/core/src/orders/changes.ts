/** What may change about a paid order, and what a change costs. */
import { isSamePoint, type LatLng } from '../geometry.ts';
import type { Parcel } from '../pricing/parcel.ts';
import { MINIMUM_CHARGE_CENTS, type Price } from '../pricing/price.ts';
import type { Vehicle } from '../pricing/vehicles.ts';
import { epochOf, type Instant } from '../time.ts';
import type { OrderType } from './schedule.ts';
import { hasEnded, type OrderStatus } from './status.ts';
import { stopName, type StopDetails } from './stops.ts';

/**
 * - `everything`: the drop-offs, the pickup, the time and the vehicle.
 * - `drops`: the drop-offs and what is being sent, and the pickup's contact, unit and note.
 * - `contacts`: the contact, unit and note of a stop that has not been reached.
 */
export type ChangeScope = 'everything' | 'drops' | 'contacts' | 'nothing';

/** A stop of a changed order. One that stays carries its id. */
export type WantedStop = StopDetails & { id?: string };

interface Plan<Stop> {
  type: OrderType;
  vehicle: Vehicle;
  scheduledAt?: Instant | null;
  parcels: readonly Parcel[];
  /** In driving order, from the pickup. */
  stops: readonly Stop[];
}

export type WantedPlan = Plan<WantedStop>;

/** An order as it stands. `Order` is one. */
export interface StandingPlan extends Plan<StopDetails & { id: string; status: string }> {
  status: OrderStatus;
}

/** Whether the operator's fleet plays its part in a change to a job that a driver holds. */
interface Fleet {
  changesUnderWay: boolean;
}

export interface ChangeProblem {
  message: string;
  field?: string;
}

const SCOPES: Partial<Record<OrderStatus, ChangeScope>> = {
  searching: 'everything',
  assigned: 'drops',
  picked_up: 'contacts',
  in_transit: 'contacts',
};

export function changeScope(status: OrderStatus, { changesUnderWay }: Fleet): ChangeScope {
  const scope = SCOPES[status] ?? 'nothing';
  return scope === 'everything' || changesUnderWay ? scope : 'nothing';
}

export function isSameInstant(
  a: Instant | null | undefined,
  b: Instant | null | undefined,
): boolean {
  return epochOf(a ?? 0) === epochOf(b ?? 0);
}

/** Equality of JSON values, whatever the order of their fields. A blank field counts as left out. */
function isAlike(a: unknown, b: unknown): boolean {
  if (typeof (a ?? b) !== 'object') return (a || null) === (b || null);
  const first = new Map(Object.entries(a ?? {}));
  const second = new Map(Object.entries(b ?? {}));
  return [...first.keys(), ...second.keys()].every((name) =>
    isAlike(first.get(name), second.get(name)),
  );
}

/** Whom to meet at a stop, and how. */
function contactOf({ contactName, contactPhone, unit, note, mergedContacts }: StopDetails): object {
  return { contactName, contactPhone, unit, note, mergedContacts };
}

/** All else about a stop: where, when and what. */
function errandOf(stop: StopDetails): object {
  const { lat, lng, line, postalCode, reference, item, needsPin, window } = stop;
  const [from, to] = [window?.from, window?.to].map((limit) => epochOf(limit ?? 0));
  return { lat, lng, line, postalCode, reference, item, needsPin, from, to };
}

/** Why `wanted` is more than a new contact for the stop that stands at `seq`, or null. */
function fixedStopProblem(
  order: StandingPlan,
  wanted: WantedPlan,
  seq: number,
  message: string,
): ChangeProblem | null {
  const [was, is] = [order.stops[seq], wanted.stops[seq]];
  const field = is ? `stops.${seq}` : 'stops';
  if (!was || !is || was.id !== is.id || !isAlike(errandOf(was), errandOf(is))) {
    return { message, field };
  }
  if (was.status === 'pending' || isAlike(contactOf(was), contactOf(is))) return null;
  return { message: `${stopName(seq)} cannot be changed, as the driver has reached it.`, field };
}

function whyFixed(status: OrderStatus): string {
  if (status === 'pending_payment') return 'An order can be changed once it is paid.';
  if (hasEnded(status)) return 'This order has ended, so it cannot be changed.';
  return 'This order has a driver, so it cannot be changed. Tell them in the chat.';
}

/** Why an order cannot now become `wanted`, or null. */
export function changeProblem(
  order: StandingPlan,
  wanted: WantedPlan,
  fleet: Fleet,
): ChangeProblem | null {
  const scope = changeScope(order.status, fleet);
  if (scope === 'everything') return null;
  if (scope === 'nothing') return { message: whyFixed(order.status) };

  const fixed = (what: string): string => `The ${what} cannot change once a driver is assigned.`;
  if (wanted.vehicle !== order.vehicle) return { message: fixed('vehicle'), field: 'vehicle' };
  if (wanted.type !== order.type || !isSameInstant(wanted.scheduledAt, order.scheduledAt)) {
    return { message: fixed('time'), field: 'scheduledAt' };
  }
  if (scope === 'drops') return fixedStopProblem(order, wanted, 0, fixed('pickup'));

  const message = 'After pickup, only a stop’s contact, unit and note can change.';
  if (!isAlike(wanted.parcels, order.parcels)) return { message, field: 'parcels' };
  for (let seq = 0; seq < Math.max(order.stops.length, wanted.stops.length); seq++) {
    const problem = fixedStopProblem(order, wanted, seq, message);
    if (problem) return problem;
  }
  return null;
}

export function isSameRoute(a: readonly LatLng[], b: readonly LatLng[]): boolean {
  return a.length === b.length && a.every((stop, seq) => isSamePoint(stop, b[seq] ?? stop));
}

/** Whether two plans give the optimiser the same task: the places, and how soon each is wanted. */
export function isSameRound(a: WantedPlan, b: WantedPlan): boolean {
  const limitsOf = ({ stops, scheduledAt }: WantedPlan): unknown[] =>
    stops
      .flatMap(({ window }) => [window?.from, window?.to])
      .map((limit) => limit && epochOf(limit) - epochOf(scheduledAt ?? 0));
  return isSameRoute(a.stops, b.stops) && isAlike(limitsOf(a), limitsOf(b));
}

interface PricedPlan {
  type: OrderType;
  vehicle: Vehicle;
  stops: readonly LatLng[];
  price: Price;
}

/**
 * What an order costs once changed, given the price of `wanted` at today's rates. A difference that
 * is too small to charge is waived on the price itself, so a total is always what has been paid, net.
 */
export function changedPrice(order: PricedPlan, wanted: PricedPlan): Price {
  const isSameService = order.type === wanted.type && order.vehicle === wanted.vehicle;
  if (isSameService && isSameRoute(order.stops, wanted.stops)) return order.price;

  const { price } = wanted;
  const differenceCents = price.totalCents - order.price.totalCents;
  if (differenceCents <= 0 || differenceCents >= MINIMUM_CHARGE_CENTS) return price;
  return {
    ...price,
    waivedCents: price.waivedCents + differenceCents,
    discountCents: price.discountCents + differenceCents,
    totalCents: order.price.totalCents,
  };
}

/** Divides a refund among payments, which are given oldest first. The newest goes back first. */
export function refundShares<T extends { leftCents: number }>(
  payments: readonly T[],
  amountCents: number,
): (T & { shareCents: number })[] {
  let owedCents = amountCents;
  return [...payments].reverse().flatMap((payment) => {
    const shareCents = Math.min(payment.leftCents, owedCents);
    owedCents -= shareCents;
    return shareCents > 0 ? { ...payment, shareCents } : [];
  });
}
