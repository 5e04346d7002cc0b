import { api, type Page, type Voucher } from '@hantar/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../services/data/queries.ts';

/** The vouchers that can be spent now, kept live. */
export function useVouchers(): UseQueryResult<Page<Voucher>> {
  return useApi(api.vouchers.list, { query: { status: 'active', limit: 100 } });
}
