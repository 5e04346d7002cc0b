import { firstNameOf } from '@hantar/core';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { users, type UserRow } from '../../customers/accounts/tables.ts';
import type { Db } from '../../platform/database/database.ts';
import type { Work } from '../../platform/work.ts';

/**
 * A customer's row, held to the end of the transaction; undefined once they have left. That lock
 * guards all of their points, vouchers, cards and bonuses.
 */
export async function lockMember(work: Work, id: string): Promise<UserRow | undefined> {
  const [user] = await work.db.select().from(users).where(eq(users.id, id)).for('no key update');
  return user?.deletedAt === null ? user : undefined;
}

type MaybeId = string | null | undefined;

/** Looks customers up together. Whoever has left has no name. */
export async function firstNamesOf(
  db: Db,
  ids: readonly MaybeId[],
): Promise<(id: MaybeId) => string | null> {
  const wanted = ids.filter((id) => typeof id === 'string');
  if (wanted.length === 0) return () => null;
  const rows = await db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(and(inArray(users.id, wanted), isNull(users.deletedAt)));
  const names = new Map<MaybeId, string>(rows.map(({ id, name }) => [id, firstNameOf(name)]));
  return (id) => names.get(id) ?? null;
}
