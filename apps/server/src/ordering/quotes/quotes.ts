import {
  expectedPickup,
  inOrder,
  misfitOf,
  priceTrip,
  QUOTE_LIFE,
  Refusal,
  vehicleNoun,
  withArrivals,
  type api,
  type ParsedInputOf,
  type Quote,
} from '@hantar/core';
import { and, eq } from 'drizzle-orm';
import { getUser } from '../../customers/accounts/users.ts';
import { after } from '../../platform/clock.ts';
import type { Db } from '../../platform/database/database.ts';
import { inserter, prepared } from '../../platform/database/prepared.ts';
import type { Services } from '../../platform/services.ts';
import { getUsableVoucher } from '../../money/vouchers/vouchers.ts';
import { mayReorder, planRoute } from './route-plan.ts';
import { quotes, type QuoteRow } from './tables.ts';
import { presentTerms, requireBookableTime } from './terms.ts';

type QuoteRequest = ParsedInputOf<typeof api.quotes.create>['body'];

const insertQuote = inserter(quotes);

const selectQuote = prepared((db, { id, userId }: Pick<QuoteRow, 'id' | 'userId'>) =>
  db
    .select()
    .from(quotes)
    .where(and(eq(quotes.id, id), eq(quotes.userId, userId))),
);

export function presentQuote(row: QuoteRow): Quote {
  const { id, legs, expiresAt } = row;
  const pickupAt = expectedPickup(row.scheduledAt, after(expiresAt, -QUOTE_LIFE));
  const stops = withArrivals(pickupAt, row.stops, legs);
  return { ...presentTerms(row), id, stops, legs, expiresAt: expiresAt.toISOString() };
}

export async function createQuote(
  { db, clock, config, geo, transact }: Services,
  userId: string,
  request: QuoteRequest,
): Promise<QuoteRow> {
  const { type, vehicle, stops, parcels, optimise, voucherId } = request;
  const now = clock.now();
  const scheduledAt = request.scheduledAt ? new Date(request.scheduledAt) : null;
  requireBookableTime({ type, scheduledAt }, now);
  const voucher = voucherId ? await getUsableVoucher(db, { userId, voucherId }, now) : undefined;

  const misfit = misfitOf(parcels, config.rateCard.vehicles[vehicle]);
  if (misfit) {
    const message = `This ${vehicleNoun(vehicle)} cannot take what is being sent. ${misfit}.`;
    throw new Refusal('invalid', message, 'vehicle');
  }

  const wanted = { stops, optimise, pickupAt: expectedPickup(scheduledAt, now) };
  const route = await planRoute(geo, wanted);
  const price = priceTrip(config.rateCard, {
    type,
    vehicle,
    distanceKm: route.distanceKm,
    drops: stops.length - 1,
    voucherValueCents: voucher?.valueCents,
  });

  return transact(async (work) => {
    // Planning takes a while, and a quote saved after the account's deletion would outlive it.
    await getUser(work.db, userId, 'lock');
    return insertQuote(work.db, {
      userId,
      type,
      vehicle,
      scheduledAt,
      voucherId,
      parcels,
      optimised: mayReorder(wanted),
      durationSeconds: route.durationSeconds,
      price,
      stops: inOrder(stops, route.order),
      legs: route.legs,
      expiresAt: after(now, QUOTE_LIFE),
    });
  });
}

export async function getQuote(db: Db, userId: string, id: string): Promise<QuoteRow> {
  const [quote] = await selectQuote(db, { id, userId });
  if (!quote) throw new Refusal('not_found', 'There is no such quote. Get a new one.');
  return quote;
}
