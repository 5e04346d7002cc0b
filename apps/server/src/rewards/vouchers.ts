import { Refusal } from '@hantar/core';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../platform/database/database.ts';
import { vouchers, type VoucherRow } from './tables.ts';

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
