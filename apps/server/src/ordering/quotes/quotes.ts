import {
  priceTrip,
  QUOTE_LIFE,
  Refusal,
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
import { getUsableVoucher } from '../../loyalty/rewards/vouchers.ts';
import { planRoute } from './route-plan.ts';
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
  const { id, stops, legs, expiresAt } = row;
  return { ...presentTerms(row), id, stops, legs, expiresAt: expiresAt.toISOString() };
}

export async function createQuote(
  { db, clock, config, geo, transact }: Services,
  userId: string,
  request: QuoteRequest,
): Promise<QuoteRow> {
  const { type, vehicle, stops, optimise, voucherId } = request;
  const now = clock.now();
  const scheduledAt = request.scheduledAt ? new Date(request.scheduledAt) : null;
  requireBookableTime({ type, scheduledAt }, now);
  const voucher = voucherId ? await getUsableVoucher(db, { userId, voucherId }, now) : undefined;

  const route = await planRoute(geo, stops, optimise);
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
      optimised: optimise,
      durationSeconds: route.durationSeconds,
      price,
      stops: route.order.flatMap((index) => stops[index] ?? []),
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
