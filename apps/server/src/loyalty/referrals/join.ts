import { eq, sql } from 'drizzle-orm';
import { users } from '../../customers/accounts/tables.ts';
import { getUser } from '../../customers/accounts/users.ts';
import { onlyRow } from '../../platform/database/database.ts';
import type { Work } from '../../platform/work.ts';
import { tellReferrer } from './news.ts';
import { findReferral } from './store.ts';
import { referrals } from './tables.ts';
import { breachOf, getInviter, hasCompletedOrder, refusalOf } from './terms.ts';

/** Records who invited a customer, or refuses with the reason. */
export async function joinThrough(
  work: Work,
  pair: { refereeId: string; referrerId: string },
): Promise<void> {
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

/** Adds a code after sign-up. Adding the same one twice is the same as adding it once. */
export async function addCode(work: Work, refereeId: string, text: string): Promise<void> {
  const { db } = work;
  await getUser(db, refereeId, 'lock');
  const { id: referrerId } = await getInviter(db, text);
  if (referrerId === refereeId) throw refusalOf('own_code');
  const existing = await findReferral(db, refereeId);
  if (existing?.referrerId === referrerId) return;
  if (existing) throw refusalOf('already_referred');
  if (await hasCompletedOrder(db, refereeId)) throw refusalOf('too_late');

  // One at a time, or two friends could each add the other's code and neither would see the loop.
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('referral_loops'))`);
  await joinThrough(work, { refereeId, referrerId });
}
