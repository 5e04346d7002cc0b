import { api, REFERRAL_WORTH, type InputOf, type ReferralStatus } from '@hantar/core';
import type { UseMutationResult } from '@tanstack/react-query';
import { setCached } from '../../services/data/cache.ts';
import { useApiMutation } from '../../services/data/queries.ts';
import { haptic, showToast } from '../../ui/index.ts';
import { keepPendingCode } from './pending-code.ts';

type Input = InputOf<typeof api.referrals.addCode>;

/** Adds a friend's code to an account that signed up without one. */
export function useAddCode(): UseMutationResult<ReferralStatus, Error, Input> {
  return useApiMutation(api.referrals.addCode, {
    refreshes: [api.me.get],
    onSuccess(status) {
      setCached(api.referrals.status, {}, status);
      keepPendingCode('');
      haptic('success');
      showToast({ message: `Code added. Your first delivery earns ${REFERRAL_WORTH}.` });
    },
  });
}
