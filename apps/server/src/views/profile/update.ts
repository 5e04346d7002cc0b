import { Refusal, type Newcomer } from '@hantar/core';
import { eq } from 'drizzle-orm';
import { users, type UserRow } from '../../customers/accounts/tables.ts';
import { getUser } from '../../customers/accounts/users.ts';
import type { Work } from '../../platform/work.ts';

export async function updateUser(
  work: Work,
  id: string,
  changes: Partial<Newcomer>,
): Promise<UserRow> {
  const before = await getUser(work.db, id, 'lock');
  const { name = before.name, birthday = before.birthday, referralCode } = changes;
  if (before.birthday !== null && birthday !== before.birthday) {
    const message = 'A birthday can be set only once. Support can correct it.';
    throw new Refusal('birthday_locked', message, 'birthday');
  }
  await work.db.update(users).set({ name, birthday }).where(eq(users.id, id));
  await work.raise('account.changed', {
    user: { ...before, name, birthday },
    before,
    referralCode,
  });
  work.markStale(id, 'me');
  return getUser(work.db, id);
}
