import { randomUUID } from 'node:crypto';
import {
  expectedPickup,
  inOrder,
  misfitOf,
  priceTrip,
  QUOTE_LIFE,
  Refusal,
  repeatedStopMessage,
  repeatedStops,
  vehicleNoun,
  withArrivals,
  type api,
  type ParsedInputOf,
  type Quote,
  type WantedStop,
} from '@hantar/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { users } from '../../customers/accounts/tables.ts';
import { accountDeleted } from '../../customers/accounts/users.ts';
import { after } from '../../platform/clock.ts';
import type { Db } from '../../platform/database/database.ts';
import { prepared } from '../../platform/database/prepared.ts';
import { violates } from '../../platform/database/violation.ts';
import type { Services } from '../../platform/services.ts';
import { getUsableVoucher } from '../../money/vouchers/vouchers.ts';
import { mayReorder, planRoute } from './route-plan.ts';
import { quotes, type QuoteRow } from './tables.ts';
import { presentTerms, requireBookableTime } from './terms.ts';

export type QuoteRequest = ParsedInputOf<typeof api.quotes.create>['body'];

export type QuoteDraft = Omit<QuoteRow, 'id' | 'userId'>;

/** What the customer already has, and so is not judged again. */
interface Held {
  voucherId: string | null;
  voucherValueCents: number;
  slot?: Date | null;
  stops?: readonly WantedStop[];
  driverPickupAt?: number;
}

/** Planning takes a while, and without the lock a quote could outlive its customer's account. */
const insertQuote = prepared((db, { userId, ...quote }: QuoteRow) => {
  const owner = db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('share');
  return db.insert(quotes).values({ ...quote, userId: sql`${owner}` });
});

const selectQuote = prepared((db, { id, userId }: Pick<QuoteRow, 'id' | 'userId'>) =>
  db
    .select()
    .from(quotes)
    .where(and(eq(quotes.id, id), eq(quotes.userId, userId))),
);

export function presentQuote(row: QuoteRow): Quote {
  const { id, legs, expiresAt } = row;
  const pickupAt =
    row.driverPickupAt ?? expectedPickup(row.scheduledAt, after(expiresAt, -QUOTE_LIFE));
  const stops = withArrivals(pickupAt, row.stops, legs);
  return {
    id,
    ...presentTerms(row),
    stops,
    legs,
    expiresAt: expiresAt.toISOString(),
    orderId: row.orderId ?? undefined,
    differenceCents: row.differenceCents ?? undefined,
  };
}

function requirePinsOffered({ config }: Services, stops: QuoteRequest['stops'], held: Held): void {
  const refuse = (message: string, seq: number): Refusal =>
    new Refusal('invalid', message, `stops.${seq}.needsPin`);
  if (stops[0]?.needsPin) throw refuse('Only a drop-off can have a PIN.', 0);
  const seq = stops.findIndex(
    ({ id, needsPin }) => needsPin && !held.stops?.some((old) => old.id === id && old.needsPin),
  );
  if (seq > 0 && !config.fleet.pins) throw refuse('Our drivers cannot check a PIN.', seq);
}

/** Plans and prices a trip at today's rates. */
export async function draftQuote(
  services: Services,
  request: QuoteRequest,
  held: Held,
): Promise<QuoteDraft> {
  const { clock, config, geo } = services;
  const { type, vehicle, stops, parcels = [], optimise } = request;
  const [repeated] = repeatedStops(stops, held.stops);
  if (repeated) throw new Refusal('invalid', repeatedStopMessage(repeated), `stops.${repeated}`);
  const now = clock.now();
  const scheduledAt = request.scheduledAt ? new Date(request.scheduledAt) : null;
  requireBookableTime({ type, scheduledAt }, now, held.slot);
  requirePinsOffered(services, stops, held);

  const misfit = misfitOf(parcels, config.rateCard.vehicles[vehicle]);
  if (misfit) {
    const message = `This ${vehicleNoun(vehicle)} cannot take what is being sent. ${misfit}.`;
    throw new Refusal('invalid', message, 'vehicle');
  }

  const { driverPickupAt } = held;
  const wanted = { stops, optimise, pickupAt: driverPickupAt ?? expectedPickup(scheduledAt, now) };
  const route = await planRoute(geo, wanted);
  const price = priceTrip(config.rateCard, {
    type,
    vehicle,
    distanceKm: route.distanceKm,
    drops: stops.length - 1,
    voucherValueCents: held.voucherValueCents,
  });

  return {
    type,
    vehicle,
    scheduledAt,
    voucherId: held.voucherId,
    parcels,
    optimised: mayReorder(wanted),
    durationSeconds: route.durationSeconds,
    price,
    stops: inOrder(stops, route.order),
    legs: route.legs,
    expiresAt: after(now, QUOTE_LIFE),
    orderId: null,
    orderRevision: null,
    differenceCents: null,
    driverPickupAt: driverPickupAt ? new Date(driverPickupAt) : null,
  };
}

export async function draftBooking(
  services: Services,
  userId: string,
  request: QuoteRequest,
): Promise<QuoteDraft> {
  const { db, clock } = services;
  const voucherId = request.voucherId ?? null;
  const voucher = voucherId ? await getUsableVoucher(db, { userId, voucherId }, clock.now()) : null;
  const stops = request.stops.map(({ id, ...details }) => details);
  return draftQuote(
    services,
    { ...request, stops },
    { voucherId, voucherValueCents: voucher?.valueCents ?? 0 },
  );
}

export async function saveQuote(db: Db, userId: string, draft: QuoteDraft): Promise<QuoteRow> {
  const quote = { id: randomUUID(), userId, ...draft };
  await insertQuote(db, quote).catch((error: unknown) => {
    throw violates(error, 'not_null') ? accountDeleted() : error;
  });
  return quote;
}

export function noSuchQuote(): Refusal {
  return new Refusal('not_found', 'There is no such quote. Get a new one.');
}

export async function getQuote(db: Db, userId: string, id: string): Promise<QuoteRow> {
  const [quote] = await selectQuote(db, { id, userId });
  if (!quote) throw noSuchQuote();
  return quote;
}
