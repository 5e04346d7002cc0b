import { api, sandboxApi, type Order, type PointsEntry } from '@hantar/core';
import { createClient, type Call } from '@hantar/server';
import type { TestCustomer } from './customer.ts';
import type { TestDemo } from './test-demo.ts';
import { trip } from './trips.ts';

/** A completed order that cost exactly `paidCents`, up to S$45: a voucher covers the rest. */
export async function deliver(
  demo: TestDemo,
  customer: TestCustomer,
  paidCents = 2000,
): Promise<Order> {
  const vehicle = 'lorry';
  const { priceCents } = await customer.call(api.quotes.create, { body: trip({ vehicle }) });
  const { id: voucherId } = await demo.giveVoucher(customer, priceCents - paidCents);
  const { id } = await customer.bookPaid({ vehicle, voucherId });
  await demo.drive(id, 'completed');
  return customer.order(id);
}

export async function refund(demo: TestDemo, { id }: Order, amountCents?: number): Promise<void> {
  await demo.call(sandboxApi.refundOrder, { params: { id }, body: { amountCents } });
}

/** The whole ledger, oldest first. */
export async function ledgerOf(customer: TestCustomer): Promise<PointsEntry[]> {
  const entries: PointsEntry[] = [];
  let cursor: string | undefined;
  do {
    const page = await customer.call(api.points.list, { query: { cursor } });
    entries.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return entries.reverse();
}

export async function balanceOf(customer: TestCustomer): Promise<number> {
  return (await customer.me()).pointsBalance;
}

/** Calls the partner API with support's key. */
export function asSupport(demo: TestDemo): Call {
  return createClient(demo.url, demo.server.services.config.partnerKeys.support);
}

export async function leave(customer: TestCustomer): Promise<void> {
  await customer.call(api.me.remove);
}
