import { Refusal, type Newcomer } from '@hantar/core';
import type { UserRow } from '../../customers/accounts/tables.ts';
import { getUser, saveUser } from '../../customers/accounts/users.ts';
import type { Work } from '../../platform/work.ts';

export async function updateUser(
  work: Work,
  id: string,
  changes: Partial<Newcomer & Pick<UserRow, 'wantsRewardMail'>>,
): Promise<UserRow> {
  const before = await getUser(work.db, id, 'lock');
  const {
    name = before.name,
    birthday = before.birthday,
    wantsRewardMail = before.wantsRewardMail,
    referralCode,
  } = changes;
  if (before.birthday !== null && birthday !== before.birthday) {
    const message = 'A birthday can be set only once. Support can correct it.';
    throw new Refusal('birthday_locked', message, 'birthday');
  }
  return saveUser(work, before, { name, birthday, wantsRewardMail }, referralCode);
}
