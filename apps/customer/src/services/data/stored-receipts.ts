import { api, idParams, receiptSchema, type IssuedReceipt, type Order } from '@hantar/core';
import { z } from 'zod';
import { getCached, isKeyOf, setCached } from './cache.ts';

const inputSchema = z.object({ params: idParams });

function tripOf({ type, vehicle, price, stops }: Order): IssuedReceipt['trip'] {
  const route = stops.map(({ line, unit }) => (unit ? `${line}, ${unit}` : line));
  return { type, vehicle, price, route };
}

/** Release 0.2.0 stored a receipt's number, date and tax, and took the rest from its order. */
export function restoreBareReceipt(key: readonly unknown[], stored: unknown): void {
  const input = isKeyOf(api.payments.receipt, key) && inputSchema.safeParse(key.at(-1)).data;
  const order = input && getCached(api.orders.get, input);
  const bare = order && receiptSchema.safeParse(stored).data;
  if (!bare) return;

  const receipt: IssuedReceipt = {
    ...bare,
    kind: 'payment',
    reason: 'booking',
    orderId: order.id,
    orderReference: order.reference,
    refundId: null,
    amountCents: order.totalCents,
    customerName: getCached(api.me.get, {})?.name ?? '',
    billing: {},
    paidWith: order.payment,
    trip: tripOf(order),
  };
  setCached(api.payments.receipts, input, { items: [receipt], nextCursor: null });
}
