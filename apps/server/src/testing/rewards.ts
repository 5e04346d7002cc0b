import { randomUUID } from 'node:crypto';
import type { Voucher } from '@hantar/core';
import type { Services } from '../platform/services.ts';
import { postPoints } from '../loyalty/rewards/ledger.ts';
import { issueVoucher, presentVoucher } from '../money/vouchers/vouchers.ts';

/** Credits points through the ledger, as a scratch card's prize. They count towards the tier. */
export async function givePoints(services: Services, userId: string, delta: number): Promise<void> {
  const cause = { kind: 'scratch', cardId: randomUUID() } as const;
  await services.transact((work) => postPoints(work, userId, { delta, cause }));
}

export function giveVoucher(
  services: Services,
  userId: string,
  valueCents: number,
): Promise<Voucher> {
  return services.transact(async (work) =>
    presentVoucher(await issueVoucher(work, { userId, valueCents, rewardId: null }), work.now),
  );
}
