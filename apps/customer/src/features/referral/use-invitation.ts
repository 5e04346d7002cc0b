import { api, parseReferralCode, type ReplyOf } from '@hantar/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../services/data/queries.ts';

/** Whose code is in `text`. Checks are rate-limited, so it asks once, and only about a whole code. */
export function useInvitation(text: string): UseQueryResult<ReplyOf<typeof api.referrals.check>> {
  const referralCode = parseReferralCode(text);
  return useApi(api.referrals.check, referralCode ? { query: { referralCode } } : null, {
    staleTime: 'static',
  });
}

/** Whether that code would earn the signed-in customer anything. It asks nothing for a visitor. */
export function useCodeTrial(text: string): UseQueryResult<ReplyOf<typeof api.referrals.tryCode>> {
  const referralCode = useInvitation(text).data?.code;
  return useApi(api.referrals.tryCode, referralCode ? { query: { referralCode } } : null, {
    gcTime: 0,
  });
}
