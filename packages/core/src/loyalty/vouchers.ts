import type { Voucher } from '../contract/vouchers.ts';
import { epochOf } from '../time.ts';

export const VOUCHER_DAYS = 90;
/** What a voucher gets, once, if it lapsed while an order held it. */
export const VOUCHER_GRACE_DAYS = 7;

/**
 * The voucher to suggest for a price: the one that saves most, then the one that wastes least, then
 * the one that expires first.
 */
export function bestVoucher(vouchers: readonly Voucher[], priceCents: number): Voucher | undefined {
  const saving = ({ valueCents }: Voucher): number => Math.min(valueCents, priceCents);
  return vouchers
    .filter(({ status }) => status === 'active')
    .sort(
      (a, b) =>
        saving(b) - saving(a) ||
        a.valueCents - b.valueCents ||
        epochOf(a.expiresAt) - epochOf(b.expiresAt),
    )[0];
}
