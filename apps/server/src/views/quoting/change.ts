import {
  changedPrice,
  changeProblem,
  changeScope,
  driverPickupAt,
  isSameRound,
  liveArrivals,
  Refusal,
  stopName,
  type StandingPlan,
  type WantedStop,
} from '@hantar/core';
import { positionsOf } from '../../delivery/tracking/positions.ts';
import type { OrderFile } from '../../ordering/orders/file.ts';
import { presentOrder } from '../../ordering/orders/present.ts';
import { planOf } from '../../ordering/orders/route.ts';
import { draftQuote, type QuoteDraft, type QuoteRequest } from '../../ordering/quotes/quotes.ts';
import type { Services } from '../../platform/services.ts';

/** Checks that each id names one of the order's drop-offs, once. The pickup is always the same stop. */
function identify({ stops: [pickup, ...drops] }: StandingPlan, wanted: WantedStop[]): WantedStop[] {
  const unclaimed = new Set(drops.map(({ id }) => id));
  return wanted.map((stop, seq) => {
    if (seq === 0) return { ...stop, id: pickup?.id };
    if (stop.id === undefined || unclaimed.delete(stop.id)) return stop;
    const message = `${stopName(seq)} is not one of this order’s drop-offs, or is there twice.`;
    throw new Refusal('invalid', message, `stops.${seq}.id`);
  });
}

async function pickupByDriver(services: Services, file: OrderFile): Promise<number | undefined> {
  const fix = await positionsOf(services).lastOf(file.order);
  const [order, roads] = [presentOrder(file), file.stops.map(({ leg }) => leg)];
  return driverPickupAt(order, liveArrivals(order, roads, fix), services.clock.now());
}

/** Prices what a paid order would become, as a booking of it would be priced. */
export async function draftChange(
  services: Services,
  file: OrderFile,
  request: QuoteRequest,
): Promise<QuoteDraft> {
  const { order } = file;
  const { fleet } = services.config;
  const standing = planOf(file);
  if (request.voucherId && request.voucherId !== order.voucherId) {
    throw new Refusal(
      'voucher_unusable',
      'A voucher cannot be added to a paid order.',
      'voucherId',
    );
  }

  const stops = identify(standing, request.stops);
  const wanted = { ...request, stops, parcels: request.parcels ?? order.parcels };
  const problem = changeProblem(standing, wanted, fleet);
  if (problem) throw new Refusal('not_changeable', problem.message, problem.field);

  // Optimising a route again could reorder it, and so put a price on a change that should be free.
  const isSettled =
    changeScope(order.status, fleet) === 'contacts' ||
    (order.optimised && isSameRound(standing, wanted));
  const draft = await draftQuote(
    services,
    { ...wanted, optimise: request.optimise && !isSettled },
    {
      voucherId: order.voucherId,
      voucherValueCents: order.price.voucherCents + order.price.voucherLostCents,
      slot: order.scheduledAt,
      stops: standing.stops,
      driverPickupAt: await pickupByDriver(services, file),
    },
  );
  const price = changedPrice({ ...standing, price: order.price }, draft);
  return {
    ...draft,
    optimised: isSettled ? order.optimised : draft.optimised,
    price,
    orderId: order.id,
    orderRevision: order.revision,
    differenceCents: price.totalCents - order.price.totalCents,
  };
}
