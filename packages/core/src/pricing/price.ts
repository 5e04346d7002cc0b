import { z } from 'zod';
import { divideHalfUp } from '../money.ts';
import type { OrderType } from '../orders/schedule.ts';
import { billableKm } from './distance.ts';
import type { RateCard } from './rate-card.ts';
import type { Vehicle } from './vehicles.ts';

/** Card processors refuse a smaller charge, so a smaller remainder is waived. */
export const MINIMUM_CHARGE_CENTS = 50;

/** A price with its arithmetic. Quotes and orders keep it, whatever the rate card does later. */
export const priceSchema = z.object({
  rateCardVersion: z.string(),
  distanceKm: z.number(),
  perKmCents: z.int(),
  extraStops: z.int(),
  extraStopCents: z.int(),
  emergencyPercent: z.int(),

  baseCents: z.int(),
  distanceCents: z.int(),
  stopsCents: z.int(),
  emergencyCents: z.int(),
  slotCents: z.int(),
  /** The sum of the five charges above. */
  priceCents: z.int(),

  /** The part of the voucher that this price can use. */
  voucherCents: z.int(),
  /** The rest of the voucher, which is lost. */
  voucherLostCents: z.int(),
  waivedCents: z.int(),
  discountCents: z.int(),
  totalCents: z.int(),
});
export type Price = z.infer<typeof priceSchema>;

export interface PricedTrip {
  type: OrderType;
  vehicle: Vehicle;
  distanceKm: number;
  drops: number;
  voucherValueCents?: number;
}

export function priceTrip(card: RateCard, trip: PricedTrip): Price {
  const { baseCents, perKmCents } = card.vehicles[trip.vehicle];
  const distanceKm = billableKm(trip.distanceKm);
  const extraStops = trip.drops - 1;
  const emergencyPercent = trip.type === 'emergency' ? card.emergencyPercent : 0;

  const distanceCents = divideHalfUp(Math.round(distanceKm * 10) * perKmCents, 10);
  const stopsCents = extraStops * card.extraStopCents;
  const standardCents = baseCents + distanceCents + stopsCents;
  const emergencyCents = divideHalfUp(standardCents * emergencyPercent, 100);
  const slotCents = trip.type === 'scheduled' ? card.scheduledSlotCents : 0;
  const priceCents = standardCents + emergencyCents + slotCents;

  const voucherValueCents = trip.voucherValueCents ?? 0;
  const voucherCents = Math.min(voucherValueCents, priceCents);
  const remainder = priceCents - voucherCents;
  const waivedCents = remainder < MINIMUM_CHARGE_CENTS ? remainder : 0;

  return {
    rateCardVersion: card.version,
    distanceKm,
    perKmCents,
    extraStops,
    extraStopCents: card.extraStopCents,
    emergencyPercent,
    baseCents,
    distanceCents,
    stopsCents,
    emergencyCents,
    slotCents,
    priceCents,
    voucherCents,
    voucherLostCents: voucherValueCents - voucherCents,
    waivedCents,
    discountCents: voucherCents + waivedCents,
    totalCents: remainder - waivedCents,
  };
}
