import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/database.ts';
import { prepared } from '../../platform/database/prepared.ts';
import type { Work } from '../../platform/work.ts';
import { referrals, type ReferralRow } from './tables.ts';

const selectReferral = prepared((db, { refereeId }: { refereeId: string }) =>
  db.select().from(referrals).where(eq(referrals.refereeId, refereeId)),
);

export async function findReferral(db: Db, refereeId: string): Promise<ReferralRow | undefined> {
  const [referral] = await selectReferral(db, { refereeId });
  return referral;
}

/** Saves a change, and has both sides' apps show it. */
export async function saveReferral(
  work: Work,
  { id, refereeId, referrerId }: ReferralRow,
  changes: Partial<ReferralRow>,
): Promise<void> {
  await work.db.update(referrals).set(changes).where(eq(referrals.id, id));
  work.markStale(refereeId, 'rewards');
  work.markStale(referrerId, 'rewards');
}
