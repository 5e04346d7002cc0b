import { countOf, DAY, formatDuration, MINUTE, Refusal, SECOND } from '@hantar/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { keyedHashOf, type KeyedHash } from './keyed-hash.ts';
import type { Work } from '../../platform/work.ts';
import type { Limit, Limits } from './limits.ts';
import { familiarAddresses, limitCounts, type UserRow } from './tables.ts';

/** Who is being tried, and from where. The identity need not have an account. */
export interface Attempt {
  /** An email address or a phone number. */
  identity: string;
  /** The caller's network address. */
  address: string;
}

/** The counts that an attempt added to. */
export type Spent = string[];

const FAMILIAR_FOR = 90 * DAY;

function pairKey(hash: KeyedHash, { identity, address }: Attempt): string {
  return hash(JSON.stringify([identity, address]));
}

function countKey(hash: KeyedHash, name: string, { per, window }: Limit, attempt: Attempt): string {
  const whom = per === 'pair' ? pairKey(hash, attempt) : attempt[per];
  return hash(JSON.stringify([name, per, window, whom]));
}

function formatWait(milliseconds: number): string {
  if (milliseconds > DAY) return countOf(Math.ceil(milliseconds / DAY), 'day');
  return milliseconds < MINUTE
    ? `${Math.ceil(milliseconds / SECOND)} s`
    : formatDuration(Math.ceil(milliseconds / MINUTE) * 60);
}

/**
 * Counts an attempt, or refuses it, which undoes the count with its transaction. The counts stay
 * locked until the commit, so simultaneous guesses are judged one by one. Take them before any
 * other lock.
 */
export async function spend(work: Work, limits: Limits, attempt: Attempt): Promise<Spent> {
  const { db, now, config } = work;
  const hash = await keyedHashOf(work);
  const familiar = await db.$count(
    familiarAddresses,
    and(eq(familiarAddresses.key, pairKey(hash, attempt)), gt(familiarAddresses.expiresAt, now)),
  );
  const applying = new Map(
    limits.each
      .filter(({ per }) => per === 'pair' || familiar === 0)
      .map((limit) => [countKey(hash, limits.name, limit, attempt), limit]),
  );
  if (applying.size === 0) return [];

  const isOpen = gt(limitCounts.expiresAt, now);
  const counts = await db
    .insert(limitCounts)
    .values(
      [...applying].map(([key, { window }]) => ({
        key,
        count: 1,
        expiresAt: new Date(now.getTime() + window),
      })),
    )
    .onConflictDoUpdate({
      target: limitCounts.key,
      set: {
        count: sql`case when ${isOpen} then ${limitCounts.count} + 1 else 1 end`,
        expiresAt: sql`case when ${isOpen} and ${limitCounts.count} > 0
          then ${limitCounts.expiresAt} else excluded.expires_at end`,
      },
    })
    .returning();

  const longestFirst = counts.sort((a, b) => b.expiresAt.getTime() - a.expiresAt.getTime());
  for (const { key, count, expiresAt } of longestFirst) {
    const limit = applying.get(key);
    if (
      limit &&
      count > Math.ceil(limit.max * (limit.per === 'address' ? config.rateLimitScale : 1))
    ) {
      const wait = formatWait(expiresAt.getTime() - now.getTime());
      throw new Refusal(limit.refusal ?? 'rate_limited', `${limits.reason} ${wait}.`);
    }
  }
  return [...applying.keys()];
}

/** Takes back the count of a guess that was right, or of a message that could not be sent. */
export async function refund({ db }: Work, spent: Spent): Promise<void> {
  // One by one, in the order in which `spend` locks them.
  for (const key of spent) {
    await db
      .update(limitCounts)
      .set({ count: sql`greatest(${limitCounts.count} - 1, 0)` })
      .where(eq(limitCounts.key, key));
  }
}

/** Clears what has been counted against an identity, here and overall. */
export async function forgive(work: Work, limits: Limits, attempt: Attempt): Promise<void> {
  const hash = await keyedHashOf(work);
  for (const limit of limits.each.filter(({ per }) => per !== 'address')) {
    const key = countKey(hash, limits.name, limit, attempt);
    await work.db.delete(limitCounts).where(eq(limitCounts.key, key));
  }
}

/** Notes that the owner has proved themselves at this network address. */
export async function rememberAddress(work: Work, user: UserRow, address: string): Promise<void> {
  const hash = await keyedHashOf(work);
  const row = { userId: user.id, expiresAt: new Date(work.now.getTime() + FAMILIAR_FOR) };
  const keys = [user.email, user.phone].flatMap((identity) =>
    identity ? pairKey(hash, { identity, address }) : [],
  );
  await work.db
    .insert(familiarAddresses)
    .values(keys.map((key) => ({ key, ...row })))
    .onConflictDoUpdate({ target: familiarAddresses.key, set: row });
}

export async function forgetAddresses({ db }: Work, userId: string): Promise<void> {
  await db.delete(familiarAddresses).where(eq(familiarAddresses.userId, userId));
}
