import { DAY, Refusal, VOUCHER_DAYS, VOUCHER_GRACE_DAYS, type Voucher } from '@hantar/core';
import { and, eq } from 'drizzle-orm';
import { after } from '../../platform/clock.ts';
import { onlyRow, type Db } from '../../platform/database/database.ts';
import type { Work } from '../../platform/work.ts';
import { vouchers, type VoucherRow } from './tables.ts';

/** All that a voucher needs to know of an order. */
interface Holder {
  id: string;
  userId: string;
  voucherId: string | null;
}

export function presentVoucher(row: VoucherRow, now: Date): Voucher {
  const { id, userId, rewardId, valueCents, orderId, expiresAt } = row;
  const unspent = expiresAt > now ? 'active' : 'expired';
  const status = orderId === null ? unspent : 'used';
  return { id, userId, rewardId, valueCents, status, expiresAt: expiresAt.toISOString() };
}

export async function issueVoucher(
  work: Work,
  voucher: Pick<VoucherRow, 'userId' | 'valueCents' | 'rewardId'>,
): Promise<VoucherRow> {
  const expiresAt = after(work.now, VOUCHER_DAYS * DAY);
  work.markStale(voucher.userId, 'rewards');
  return onlyRow(
    await work.db
      .insert(vouchers)
      .values({ ...voucher, expiresAt })
      .returning(),
  );
}

/** A voucher of the customer's that can be spent at `now`. */
export async function getUsableVoucher(
  db: Db,
  { userId, voucherId }: { userId: string; voucherId: string },
  now: Date,
): Promise<VoucherRow> {
  const refuse = (message: string): Refusal =>
    new Refusal('voucher_unusable', message, 'voucherId');
  const [voucher] = await db
    .select()
    .from(vouchers)
    .where(and(eq(vouchers.id, voucherId), eq(vouchers.userId, userId)));
  if (!voucher) throw refuse('You have no such voucher.');
  if (voucher.orderId !== null) throw refuse('That voucher has been used on another order.');
  if (voucher.expiresAt <= now) throw refuse('That voucher has expired.');
  return voucher;
}

/** The caller holds the customer's lock, so two orders cannot both find the voucher free. */
export async function takeVoucher(work: Work, { id, userId, voucherId }: Holder): Promise<void> {
  if (voucherId === null) return;
  await getUsableVoucher(work.db, { userId, voucherId }, work.now);
  await work.db.update(vouchers).set({ orderId: id }).where(eq(vouchers.id, voucherId));
  work.markStale(userId, 'rewards');
}

/** Does nothing if the order has given its voucher back already. */
export async function returnVoucher(work: Work, order: Holder): Promise<void> {
  if (order.voucherId === null) return;
  const [voucher] = await work.db
    .update(vouchers)
    .set({ orderId: null })
    .where(and(eq(vouchers.id, order.voucherId), eq(vouchers.orderId, order.id)))
    .returning();
  if (!voucher) return;
  if (voucher.expiresAt <= work.now && !voucher.wasExtended) {
    await work.db
      .update(vouchers)
      .set({ expiresAt: after(work.now, VOUCHER_GRACE_DAYS * DAY), wasExtended: true })
      .where(eq(vouchers.id, voucher.id));
  }
  work.markStale(order.userId, 'rewards');
}
