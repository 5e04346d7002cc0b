import { api, type Meta } from '@hantar/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from './queries.ts';

/** It changes only when the server restarts, and every new socket fetches it again. */
const FRESH_MS = 10 * 60_000;

export function useMeta(): UseQueryResult<Meta> {
  return useApi(api.meta.get, {}, { staleTime: FRESH_MS });
}

/** True until the server has said otherwise, since it refuses clearly what is not set up. */
export function useIsOffered(gateway: 'cards' | 'sms'): boolean {
  return useMeta().data?.features[gateway] ?? true;
}

export function useIsDemo(): boolean {
  return useMeta().data?.mode === 'demo';
}
