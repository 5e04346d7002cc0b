import { Refusal } from '@hantar/core';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { findInviter } from '../../customers/accounts/referral-codes.ts';
import type { UserRow } from '../../customers/accounts/tables.ts';
import { deletedAccountsOf, isSamePerson } from '../../customers/identities/hashes.ts';
import { orders } from '../../ordering/orders/tables.ts';
import type { Db } from '../../platform/database/database.ts';
import type { Work } from '../../platform/work.ts';
import { referrals, type ReferralRow } from './tables.ts';

const REASONS = {
  unknown_code: 'We do not know that code. Check it, or leave it out.',
  own_code: 'That is your own code. Share it with a friend instead.',
  same_person: 'That code belongs to an account with your own mailbox or phone number.',
  referral_loop: 'That code belongs to someone who joined through your invitation.',
  already_referred: 'You have already used a referral code, and each person gets one.',
  too_late: 'A code can be added only until your first delivery is completed.',
} as const;

export function refusalOf(code: keyof typeof REASONS): Refusal {
  return new Refusal(code, REASONS[code], 'referralCode');
}

export async function getInviter(db: Db, text: string): Promise<UserRow> {
  const inviter = await findInviter(db, text);
  if (!inviter) throw refusalOf('unknown_code');
  return inviter;
}

export async function hasCompletedOrder(db: Db, userId: string): Promise<boolean> {
  const found = await db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.userId, userId), eq(orders.status, 'completed')))
    .limit(1);
  return found.length > 0;
}

/** Whoever invited this customer, whoever invited them, and so on. */
function invitersAbove(userId: string): SQL {
  return sql`(
    with recursive above(id) as (
      select referrer_id from ${referrals} where referee_id = ${userId}
      union
      select referrer_id from ${referrals} join above on referee_id = above.id
    )
    select id from above
  )`;
}

async function wasRewardedBefore(work: Work, userId: string): Promise<boolean> {
  const accounts = await deletedAccountsOf(work, userId);
  if (accounts.length === 0) return false;
  const rewarded = and(inArray(referrals.refereeId, accounts), eq(referrals.status, 'rewarded'));
  return (await work.db.$count(referrals, rewarded)) > 0;
}

/** Why these two people cannot share a reward, whichever accounts they use. */
export async function breachOf(
  work: Work,
  { refereeId, referrerId }: Pick<ReferralRow, 'refereeId' | 'referrerId'>,
): Promise<Refusal | undefined> {
  if (await isSamePerson(work, refereeId, [referrerId])) return refusalOf('same_person');
  if (await isSamePerson(work, refereeId, invitersAbove(referrerId))) {
    return refusalOf('referral_loop');
  }
  if (!(await wasRewardedBefore(work, refereeId))) return undefined;
  const message = 'An earlier account of yours had a referral reward, and each person gets one.';
  return new Refusal('already_referred', message, 'referralCode');
}
