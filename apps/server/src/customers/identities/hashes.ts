import { mailboxOf } from '@hantar/core';
import { and, eq, gt, inArray, isNotNull, isNull, or, type SQLWrapper } from 'drizzle-orm';
import { users, type UserRow } from '../accounts/tables.ts';
import type { Work } from '../../platform/work.ts';
import { keyedHashOf } from '../accounts/keyed-hash.ts';
import { identityHashes } from './tables.ts';

const KEPT_MONTHS = 24;

async function hashesOf(work: Work, { email, phone }: UserRow): Promise<string[]> {
  const hash = await keyedHashOf(work);
  return [email && mailboxOf(email), phone].flatMap((identity) => (identity ? hash(identity) : []));
}

export async function recordHashes(work: Work, user: UserRow): Promise<void> {
  const hashes = await hashesOf(work, user);
  if (hashes.length === 0) return;
  await work.db
    .insert(identityHashes)
    .values(hashes.map((hash) => ({ userId: user.id, hash })))
    .onConflictDoUpdate({
      target: [identityHashes.userId, identityHashes.hash],
      set: { keptUntil: null },
    });
}

/** An address that was given up unproved may be a stranger's, who must not be taken for this person. */
export async function disownMailbox(work: Work, user: UserRow): Promise<void> {
  const hashes = await hashesOf(work, { ...user, phone: null });
  await work.db
    .delete(identityHashes)
    .where(and(eq(identityHashes.userId, user.id), inArray(identityHashes.hash, hashes)));
}

/** Starts the 24 months after which the account's hashes are forgotten. */
export async function retireHashes({ db, now }: Work, userId: string): Promise<void> {
  const keptUntil = new Date(now);
  keptUntil.setUTCMonth(now.getUTCMonth() + KEPT_MONTHS);
  await db
    .update(identityHashes)
    .set({ keptUntil })
    .where(and(eq(identityHashes.userId, userId), isNull(identityHashes.keptUntil)));
}

function isKept(now: Date): SQLWrapper | undefined {
  return or(isNull(identityHashes.keptUntil), gt(identityHashes.keptUntil, now));
}

function matchesAccount({ db, now }: Work, userId: string): SQLWrapper {
  const own = db
    .select({ hash: identityHashes.hash })
    .from(identityHashes)
    .where(and(eq(identityHashes.userId, userId), isKept(now)));
  return inArray(identityHashes.hash, own);
}

/** Whether the account's owner also holds, or held, one of the `others`. */
export async function isSamePerson(
  work: Work,
  userId: string,
  others: string[] | SQLWrapper,
): Promise<boolean> {
  const matches = await work.db
    .select({ userId: identityHashes.userId })
    .from(identityHashes)
    .where(
      and(inArray(identityHashes.userId, others), matchesAccount(work, userId), isKept(work.now)),
    )
    .limit(1);
  return matches.length > 0;
}

/** The ids of the accounts that the same person deleted in the last 24 months. */
export async function deletedAccountsOf(work: Work, userId: string): Promise<string[]> {
  const rows = await work.db
    .selectDistinct({ id: users.id })
    .from(identityHashes)
    .innerJoin(users, eq(users.id, identityHashes.userId))
    .where(
      and(
        matchesAccount(work, userId),
        gt(identityHashes.keptUntil, work.now),
        isNotNull(users.deletedAt),
      ),
    );
  return rows.map(({ id }) => id);
}
