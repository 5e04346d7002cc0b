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
