import type { Ending } from '@hantar/core';
import { and, eq, isNotNull } from 'drizzle-orm';
import { after } from '../../platform/clock.ts';
import type { Db } from '../../platform/database/database.ts';
import { hashToken } from '../../platform/secrets.ts';
import type { Work } from '../../platform/work.ts';
import { spentTokens, users } from './tables.ts';

type Outcome = typeof spentTokens.$inferSelect.outcome;

export function markSpent(work: Work, tokenHash: string, outcome: Outcome, keptFor: number): void {
  work.writes.insert(spentTokens, { tokenHash, outcome, expiresAt: after(work.now, keptFor) });
}

export async function wasSpentOn(db: Db, token: string, outcome: Outcome): Promise<boolean> {
  const isIt = and(eq(spentTokens.tokenHash, hashToken(token)), eq(spentTokens.outcome, outcome));
  return (await db.$count(spentTokens, isIt)) > 0;
}

/** A deletion is told by the id alone, to a device that was signed out before it happened. */
export async function endingOf(
  db: Db,
  { userId, token }: { userId: string; token?: string },
): Promise<Ending> {
  const isGone = and(eq(users.id, userId), isNotNull(users.deletedAt));
  if ((await db.$count(users, isGone)) > 0) return 'deleted';
  return token && (await wasSpentOn(db, token, 'password_reset')) ? 'password_reset' : 'expired';
}
