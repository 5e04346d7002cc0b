import type { Celebration } from '@hantar/core';
import { and, eq, isNull, or } from 'drizzle-orm';
import type { Db } from '../../platform/database/database.ts';
import type { Work } from '../../platform/work.ts';
import { firstNamesOf } from './members.ts';
import { celebrations } from './tables.ts';

type Occasion = Omit<Celebration, 'id' | 'friendName'> & { friendId?: string };

/** Keeps a celebration for the first of the customer's devices that is open, now or later. */
export async function celebrate(work: Work, userId: string, occasion: Occasion): Promise<void> {
  await work.db.insert(celebrations).values({ ...occasion, userId });
}

/** For a referral reward that was taken back before anyone saw it. */
export async function withdrawCelebration(
  work: Work,
  userId: string,
  friendId: string,
): Promise<void> {
  await work.db
    .delete(celebrations)
    .where(and(eq(celebrations.userId, userId), eq(celebrations.friendId, friendId)));
}

export async function nextCelebration(db: Db, userId: string): Promise<Celebration | null> {
  const [row] = await db
    .select()
    .from(celebrations)
    .where(and(eq(celebrations.userId, userId), isNull(celebrations.claim)))
    .orderBy(celebrations.position)
    .limit(1);
  if (!row) return null;
  const { id, kind, points, dueOn, friendId } = row;
  const nameOf = await firstNamesOf(db, [friendId]);
  return { id, kind, points, dueOn, friendName: nameOf(friendId) };
}

/** True for one key only, however many devices ask at once. */
export async function claimCelebration(
  db: Db,
  { userId, id, key }: { userId: string; id: string; key: string },
): Promise<boolean> {
  const isFree = or(isNull(celebrations.claim), eq(celebrations.claim, key));
  const claimed = await db
    .update(celebrations)
    .set({ claim: key })
    .where(and(eq(celebrations.id, id), eq(celebrations.userId, userId), isFree))
    .returning({ id: celebrations.id });
  return claimed.length > 0;
}
