import type { Refusal } from '@hantar/core';
import { eq, sql } from 'drizzle-orm';
import { users } from '../../customers/accounts/tables.ts';
import { getUser } from '../../customers/accounts/users.ts';
import { onlyRow, type Db } from '../../platform/database/database.ts';
import type { Work } from '../../platform/work.ts';
import { tellReferrer } from './news.ts';
import { findReferral } from './store.ts';
import { referrals } from './tables.ts';
import { breachOf, getInviter, hasCompletedOrder, refusalOf } from './terms.ts';

interface Pair {
  refereeId: string;
  referrerId: string;
}

/** Records who invited a customer, or refuses with the reason. */
export async function joinThrough(work: Work, pair: Pair): Promise<void> {
  const breach = await breachOf(work, pair);
  if (breach) throw breach;
  const { refereeId, referrerId } = pair;
  await work.db.update(users).set({ referredBy: referrerId }).where(eq(users.id, refereeId));
  const rows = await work.db
    .insert(referrals)
    .values({ ...pair, status: 'waiting', joinedAt: work.now })
    .returning();
  await tellReferrer(work, onlyRow(rows), 'joined');
}

/** Why an existing account cannot take this inviter's code. */
async function accountObstacle(
  db: Db,
  { refereeId, referrerId }: Pair,
): Promise<Refusal | undefined> {
  if (referrerId === refereeId) return refusalOf('own_code');
  if (await findReferral(db, refereeId)) return refusalOf('already_referred');
  return (await hasCompletedOrder(db, refereeId)) ? refusalOf('too_late') : undefined;
}

/** Why a code would earn a customer nothing new, so that no screen promises that it will. */
export async function tryCode(
  work: Work,
  refereeId: string,
  text: string,
): Promise<Refusal | undefined> {
  const pair = { refereeId, referrerId: (await getInviter(work.db, text)).id };
  return (await accountObstacle(work.db, pair)) ?? breachOf(work, pair);
}

/** Adds a code after sign-up. Adding the same one twice is the same as adding it once. */
export async function addCode(work: Work, refereeId: string, text: string): Promise<void> {
  const { db } = work;
  const { referredBy } = await getUser(db, refereeId, 'lock');
  const { id: referrerId } = await getInviter(db, text);
  if (referredBy === referrerId) return;
  const obstacle = await accountObstacle(db, { refereeId, referrerId });
  if (obstacle) throw obstacle;

  // One at a time, or two friends could each add the other's code and neither would see the loop.
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('referral_loops'))`);
  await joinThrough(work, { refereeId, referrerId });
}
