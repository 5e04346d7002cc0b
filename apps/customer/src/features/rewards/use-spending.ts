import {
  api,
  redeemRefusal,
  voucherOutlook,
  type Reward,
  type Spender,
  type VoucherOutlook,
} from '@hantar/core';
import { useApi } from '../../services/data/queries.ts';

export interface Spending extends Spender {
  /** The vouchers that the customer can redeem now. */
  redeemable: Reward[];
  outlook: VoucherOutlook | undefined;
}

/** What the customer's points buy, kept live. Undefined until it has loaded. */
export function useSpending(): Spending | undefined {
  const catalogue = useApi(api.rewards.list).data?.items;
  const spender = useApi(api.rewards.standing).data;
  if (!catalogue || !spender) return undefined;
  return {
    ...spender,
    redeemable: catalogue.filter(
      (reward) => reward.kind === 'discount' && !redeemRefusal(reward, spender),
    ),
    outlook: voucherOutlook(catalogue, spender),
  };
}
