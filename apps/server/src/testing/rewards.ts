import { randomUUID } from 'node:crypto';
import type { Voucher } from '@hantar/core';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { getUser } from '../accounts/users.ts';
import type { Services } from '../platform/services.ts';
import { postPoints } from '../rewards/ledger.ts';
import { issueVoucher, presentVoucher } from '../rewards/vouchers.ts';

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

/** Deletion as the loyalty subjects see it: the event, and then a row emptied of the person. */
export function eraseMember(services: Services, userId: string): Promise<void> {
  return services.transact(async (work) => {
    await work.raise('account.deleting', { user: await getUser(work.db, userId, 'lock') });
    const nobody = { name: '', email: null, phone: null, birthday: null, deletedAt: work.now };
    await work.db.update(users).set(nobody).where(eq(users.id, userId));
  });
}
