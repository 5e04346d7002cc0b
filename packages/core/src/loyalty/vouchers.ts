import type { Reward } from '../contract/rewards.ts';
import type { Voucher } from '../contract/vouchers.ts';
import { countOf } from '../money.ts';
import { Refusal } from '../refusal.ts';
import { epochOf } from '../time.ts';
import { BIRTHDAY_POINTS } from './birthday.ts';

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

/** What decides which rewards a customer can have. */
export interface Spender {
  pointsBalance: number;
  /** They have a completed order that was not refunded in full. */
  hasDelivered: boolean;
}

/** What one birthday pays for needs a delivery first, or every new mailbox would earn it. */
export function awaitsDelivery({ costPoints }: Reward, { hasDelivered }: Spender): boolean {
  return costPoints <= BIRTHDAY_POINTS && !hasDelivered;
}

/** Why a customer cannot redeem a reward, if they cannot. */
export function redeemRefusal(reward: Reward, spender: Spender): Refusal | undefined {
  const { title, costPoints } = reward;
  if (spender.pointsBalance < costPoints) {
    const shortfall = countOf(costPoints - spender.pointsBalance, 'more point');
    return new Refusal(
      'not_enough_points',
      `Not enough points. This costs ${countOf(costPoints, 'point')}, so you need ${shortfall}.`,
    );
  }
  return awaitsDelivery(reward, spender)
    ? new Refusal('delivery_needed', `${title} unlocks once you have completed a delivery.`)
    : undefined;
}

export interface VoucherOutlook {
  /** `now` can be redeemed, `after_delivery` is paid for but locked, and `saving` needs more points. */
  when: 'now' | 'after_delivery' | 'saving';
  reward: Reward;
}

/** The largest voucher that a customer can have, or else the one that is nearest. */
export function voucherOutlook(
  catalogue: readonly Reward[],
  spender: Spender,
): VoucherOutlook | undefined {
  const cheapestFirst = catalogue
    .filter(({ kind }) => kind === 'discount')
    .sort((a, b) => a.costPoints - b.costPoints);
  const best = cheapestFirst.filter((reward) => !redeemRefusal(reward, spender)).at(-1);
  if (best) return { when: 'now', reward: best };
  const [reward] = cheapestFirst;
  return (
    reward && {
      when: reward.costPoints <= spender.pointsBalance ? 'after_delivery' : 'saving',
      reward,
    }
  );
}

/** "enough for S$5 off a delivery", or "100 more points to S$2 off". */
export function whatPointsBuy({ when, reward }: VoucherOutlook, balance: number): string {
  return {
    now: `enough for ${reward.title} a delivery`,
    after_delivery: `enough for ${reward.title} after your first delivery`,
    saving: `${countOf(reward.costPoints - balance, 'more point')} to ${reward.title}`,
  }[when];
}

/** "You now have 320 points: enough for S$3 off a delivery." */
export function balanceInWords(balance: number, outlook: VoucherOutlook | undefined): string {
  const buys = outlook ? `: ${whatPointsBuy(outlook, balance)}` : '';
  return `You now have ${countOf(balance, 'point')}${buys}.`;
}
