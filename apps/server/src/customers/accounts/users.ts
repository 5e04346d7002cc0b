import { Refusal, tierOf, type Newcomer, type User } from '@hantar/core';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../../platform/database/database.ts';
import { prepared } from '../../platform/database/prepared.ts';
import { newCode } from '../../platform/secrets.ts';
import type { Work } from '../../platform/work.ts';
import { users, type UserRow } from './tables.ts';

declare module '../../platform/work.ts' {
  interface Events {
    'account.created': { user: UserRow; referralCode: string | undefined };
    /** A detail changed, or the customer gave a referral code. */
    'account.changed': { user: UserRow; before: UserRow; referralCode?: string };
    /** Each subject erases what it holds of the person. `user` is still whole. */
    'account.deleting': { user: UserRow };
  }
}

export function presentUser(row: UserRow): User {
  return {
    id: row.id,
    name: row.name,
    email: row.email,
    isEmailProved: row.isEmailProved,
    pendingEmail: row.pendingEmail,
    hasPassword: row.passwordHash !== null,
    wantsRewardMail: row.wantsRewardMail,
    phone: row.phone,
    birthday: row.birthday,
    tier: tierOf(row.lifetimePoints),
    pointsBalance: row.pointsBalance,
    lifetimePoints: row.lifetimePoints,
    referralCode: row.referralCode,
    referredBy: row.referredBy,
    createdAt: row.createdAt.toISOString(),
  };
}

const selectUser = prepared((db, { id, lock }: { id: string; lock?: 'lock' }) => {
  const query = db
    .select()
    .from(users)
    .where(and(eq(users.id, id), isNull(users.deletedAt)));
  return lock ? query.for('no key update') : query;
});

export function accountDeleted(): Refusal {
  return new Refusal('signed_out', 'This account has been deleted.');
}

/** `lock` holds the row to the end of the transaction, against changes and against deletion. */
export async function getUser(db: Db, id: string, lock?: 'lock'): Promise<UserRow> {
  const [user] = await selectUser(db, { id, lock });
  if (!user) throw accountDeleted();
  return user;
}

/** The account with this id, email address or phone number, held to the end of the transaction. */
export async function lockUserBy(
  { db }: Work,
  column: 'id' | 'email' | 'phone',
  identity: string,
): Promise<UserRow | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(eq(users[column], identity))
    .for('no key update');
  return user;
}

/** Changes an account whose lock the caller holds, and tells the other subjects and its apps. */
export async function saveUser(
  work: Work,
  before: UserRow,
  changes: Partial<UserRow>,
  referralCode?: string,
): Promise<UserRow> {
  await work.db.update(users).set(changes).where(eq(users.id, before.id));
  await work.raise('account.changed', { user: { ...before, ...changes }, before, referralCode });
  work.markStale(before.id, 'me');
  return getUser(work.db, before.id);
}

type Identity = { email: string; passwordHash: string } | { phone: string };

/** Null if the email address or phone number already has an account. */
export async function createUser(
  work: Work,
  { name, birthday, referralCode }: Newcomer,
  identity: Identity,
): Promise<UserRow | null> {
  const [user] = await work.db
    .insert(users)
    .values({ name, birthday, ...identity, referralCode: newCode(), createdAt: work.now })
    .onConflictDoNothing({ target: 'email' in identity ? users.email : users.phone })
    .returning();
  if (!user) return null;
  await work.raise('account.created', { user, referralCode });
  return getUser(work.db, user.id);
}
