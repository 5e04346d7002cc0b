import {
  api,
  formatPlainDate,
  futureBirthdayProblem,
  Refusal,
  singaporeDate,
  supportBirthdayApi,
} from '@hantar/core';
import { eq } from 'drizzle-orm';
import { users, type UserRow } from '../../customers/accounts/tables.ts';
import { getUser } from '../../customers/accounts/users.ts';
import { notify } from '../../customers/notifications/notify.ts';
import type { Subject } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { BIRTHDAY_PATH } from '../rewards/causes.ts';
import { lockMember } from '../rewards/members.ts';
import { bonusesPaidTo, bonusTimer, findNextBonus, payDueBonuses, planBonus } from './bonuses.ts';
import { birthdayMail } from './mail.ts';
import { nextBonuses } from './tables.ts';

function requirePastBirthday({ birthday }: UserRow, now: Date): void {
  const problem = birthday && futureBirthdayProblem(birthday, singaporeDate(now));
  if (problem) throw new Refusal('invalid', problem, 'birthday');
}

async function correctBirthday(work: Work, userId: string, birthday: string): Promise<void> {
  const before = await lockMember(work, userId);
  if (!before) throw new Refusal('not_found', 'There is no such customer.');
  if (before.birthday === birthday) return;
  await work.db.update(users).set({ birthday }).where(eq(users.id, userId));
  notify(work, userId, {
    title: 'Birthday corrected',
    body: `Support changed your birthday to ${formatPlainDate(birthday)}.`,
    link: BIRTHDAY_PATH,
  });
  await work.raise('account.changed', { user: { ...before, birthday }, before });
}

export const birthdaysSubject: Subject = {
  mount(router, { db, transact }) {
    router.handle(api.birthday.status, async ({ userId }) => ({
      birthday: (await getUser(db, userId)).birthday,
      nextBonusOn: (await findNextBonus(db, userId)) ?? null,
      bonuses: await bonusesPaidTo(db, [userId]),
    }));

    router.handle(supportBirthdayApi.correct, async ({ params: { id }, body: { birthday } }) => {
      await transact((work) => correctBirthday(work, id, birthday));
      return { id, birthday };
    });
  },

  timers: [bonusTimer, birthdayMail],

  reactions: {
    async 'account.created'(work, { user }) {
      requirePastBirthday(user, work.now);
      await planBonus(work, user);
    },

    // A new phone number counts too: it may be that of a deleted account.
    async 'account.changed'(work, { user, before }) {
      requirePastBirthday(user, work.now);
      // What fell due while the timers were behind is owed under the old date.
      await payDueBonuses(work, before);
      await planBonus(work, user);
    },

    async 'account.deleting'(work, { user }) {
      await work.db.delete(nextBonuses).where(eq(nextBonuses.userId, user.id));
      // The timer's date gives the birthday away. Run now, it finds nobody and is removed.
      if (user.birthday) work.schedule(bonusTimer, user.id);
    },
  },
};
