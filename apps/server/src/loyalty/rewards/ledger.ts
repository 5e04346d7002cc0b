import {
  formatMultiplier,
  tierOf,
  type Page,
  type PageQuery,
  type PointsEntry,
} from '@hantar/core';
import { and, eq, sql } from 'drizzle-orm';
import { users } from '../../customers/accounts/tables.ts';
import { notify } from '../../customers/notifications/notify.ts';
import { onlyRow, type Db } from '../../platform/database/database.ts';
import { newestFirst } from '../../platform/database/paging.ts';
import type { Work } from '../../platform/work.ts';
import { columnsOf, describeCause, friendIn, type Cause } from './causes.ts';
import { firstNamesOf } from './members.ts';
import { pointsEntries, type PointsEntryRow } from './tables.ts';

export interface Posting {
  delta: number;
  cause: Cause;
}

function sumOf(entries: readonly { delta: number }[]): number {
  return entries.reduce((sum, { delta }) => sum + delta, 0);
}

/**
 * The only way that points move. It skips any cause that the ledger already holds, keeps the
 * customer's totals in step, and returns the change in the balance.
 */
export async function postPoints(
  work: Work,
  userId: string,
  ...postings: Posting[]
): Promise<number> {
  const rows = postings
    .filter(({ delta }) => delta !== 0)
    .map(({ delta, cause }) => ({ userId, delta, ...columnsOf(cause), createdAt: work.now }));
  if (rows.length === 0) return 0;
  const entries = await work.db
    .insert(pointsEntries)
    .values(rows)
    .onConflictDoNothing()
    .returning({ delta: pointsEntries.delta, reason: pointsEntries.reason });

  const change = sumOf(entries);
  const earned = sumOf(entries.filter(({ reason }) => reason !== 'redeem'));
  const { lifetimePoints, deletedAt } = onlyRow(
    await work.db
      .update(users)
      .set({
        pointsBalance: sql`${users.pointsBalance} + ${change}`,
        lifetimePoints: sql`${users.lifetimePoints} + ${earned}`,
      })
      .where(eq(users.id, userId))
      .returning(),
  );
  work.markStale(userId, 'rewards');

  const tier = tierOf(lifetimePoints);
  if (tier !== tierOf(lifetimePoints - earned) && !deletedAt) {
    notify(work, userId, {
      title: earned > 0 ? `Welcome to ${tier}` : `You are back at ${tier}`,
      body: `Deliveries now earn points ${formatMultiplier(tier)}.`,
      link: '/rewards',
    });
  }
  return change;
}

export async function findEntry(
  db: Db,
  userId: string,
  causeKey: string,
): Promise<PointsEntryRow | undefined> {
  const [entry] = await db
    .select()
    .from(pointsEntries)
    .where(and(eq(pointsEntries.userId, userId), eq(pointsEntries.causeKey, causeKey)));
  return entry;
}

export async function listEntries(
  db: Db,
  userId: string,
  page: PageQuery,
): Promise<Page<PointsEntry>> {
  const where = eq(pointsEntries.userId, userId);
  const { items, nextCursor } = await newestFirst(db, pointsEntries, where, page);
  const nameOf = await firstNamesOf(
    db,
    items.map(({ cause }) => friendIn(cause)),
  );
  return {
    nextCursor,
    items: items.map(({ id, delta, reason, refId, cause, createdAt }) => ({
      id,
      userId,
      delta,
      reason,
      refId,
      ...describeCause(cause, nameOf(friendIn(cause)) ?? undefined),
      createdAt: createdAt.toISOString(),
    })),
  };
}
