import { api, type Reward, type Shipping } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { messageOf } from '../../../services/server/failures.ts';
import { newId } from '../../../services/device/ids.ts';
import { refresh } from '../../../services/data/cache.ts';
import { useApiMutation } from '../../../services/data/queries.ts';
import { haptic, showToast } from '../../../ui/index.ts';
import { SPENDING_CHANGES } from '../use-spending.ts';

interface Redeeming {
  redeem: (address?: Shipping) => void;
  isPending: boolean;
  error: string | undefined;
}

/** Every try from one dialog carries one key, so a double tap or a lost reply spends once. */
export function useRedeem(reward: Reward, onDone: () => void): Redeeming {
  const navigation = useNavigation();
  const [key] = useState(newId);
  const { mutate, isPending, error } = useApiMutation(api.rewards.redeem, {
    refreshes: SPENDING_CHANGES,
    onError: () => refresh(...SPENDING_CHANGES),
    onSuccess() {
      haptic('success');
      onDone();
      showToast({
        message:
          reward.kind === 'discount'
            ? `${reward.title} is ready for your next quote.`
            : `${reward.title} is being packed.`,
        action: { label: 'View', onPress: () => navigation.navigate('Redeemed') },
      });
    },
  });
  return {
    redeem: (address) => mutate({ params: { id: reward.id }, body: { key, address } }),
    isPending,
    error: error ? messageOf(error) : undefined,
  };
}
