import { api, isRefusal, type Reward, type Voucher } from '@hantar/core';
import { useEffect, useSyncExternalStore } from 'react';
import { useApiMutation } from '../../../services/data/queries.ts';
import { newId } from '../../../services/device/ids.ts';
import { useSpending } from '../../rewards/use-spending.ts';
import { useDraftStore } from '../draft/store.ts';

interface PointSpending {
  /** The largest voucher that the points buy and that the price would use in full. */
  reward: Reward | undefined;
  spend: () => void;
  isPending: boolean;
  error: Error | null;
}

/**
 * Redeems a voucher and puts it on the draft. The draft keeps the call's key, so that another tap
 * spends nothing more, and a voucher whose reply was lost is applied as soon as it is listed.
 */
export function useSpendPoints(priceCents: number, vouchers: readonly Voucher[]): PointSpending {
  const store = useDraftStore();
  const redemption = useSyncExternalStore(store.subscribe, () => store.getState().redemption);
  const redeemable = useSpending()?.redeemable ?? [];
  const { mutate, isPending, error } = useApiMutation(api.rewards.redeem, {
    refreshes: [api.me.get, api.rewards.standing, api.vouchers.list],
    onSuccess: ({ id }) =>
      store.setState((draft) => (draft.redemption ? { voucherId: id, redemption: null } : draft)),
    onError(failure) {
      if (isRefusal(failure, 'not_enough_points')) store.setState({ redemption: null });
    },
  });

  const boughtId = vouchers.find(
    ({ id, rewardId }) =>
      rewardId === redemption?.rewardId && !redemption.earlierVoucherIds.includes(id),
  )?.id;
  useEffect(() => {
    if (boughtId) store.setState({ voucherId: boughtId, redemption: null });
  }, [boughtId, store]);

  const [largest] = redeemable
    .filter(({ valueCents }) => valueCents !== null && valueCents <= priceCents)
    .sort((a, b) => b.costPoints - a.costPoints);
  const reward = redeemable.find(({ id }) => id === redemption?.rewardId) ?? largest;

  function spend(): void {
    if (!reward) return;
    const earlierVoucherIds = vouchers.map(({ id }) => id);
    const attempt = store.getState().redemption ?? {
      key: newId(),
      rewardId: reward.id,
      earlierVoucherIds,
    };
    store.setState({ redemption: attempt });
    mutate({ params: { id: attempt.rewardId }, body: { key: attempt.key } });
  }

  return { reward, spend, isPending, error };
}
