import {
  api,
  redeemRefusal,
  VOUCHER_REWARDS,
  voucherOutlook,
  type Reward,
  type Spender,
  type VoucherOutlook,
} from '@hantar/core';
import { useApi } from '../../services/data/queries.ts';

/** The replies that spending points, or getting them back, puts out of date. */
export const SPENDING_CHANGES = [
  api.me.get,
  api.rewards.list,
  api.rewards.standing,
  api.rewards.shipments,
  api.vouchers.list,
];

export interface Spending extends Spender {
  /** The vouchers that the customer can redeem now. */
  redeemable: Reward[];
  outlook: VoucherOutlook | undefined;
}

/** What the customer's points buy, kept live. Undefined until it has loaded. */
export function useSpending(): Spending | undefined {
  const spender = useApi(api.rewards.standing).data;
  return (
    spender && {
      ...spender,
      redeemable: VOUCHER_REWARDS.filter((reward) => !redeemRefusal(reward, spender)),
      outlook: voucherOutlook(VOUCHER_REWARDS, spender),
    }
  );
}

/** The customer with this balance. Nothing shows as locked until the server has said that it is. */
export function useSpender(pointsBalance: number): Spender {
  return { pointsBalance, hasDelivered: useSpending()?.hasDelivered ?? true };
}
