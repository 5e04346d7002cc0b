import {
  BIRTHDAY_POINTS,
  birthdayGreeting,
  bonusDatesUntil,
  countOf,
  nextBonusDate,
  singaporeDate,
  startOfDate,
  type BirthdayStatus,
} from '@hantar/core';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { UserRow } from '../../customers/accounts/tables.ts';
import { deletedAccountsOf } from '../../customers/identities/hashes.ts';
import { post } from '../../customers/mail/post.ts';
import { notify } from '../../customers/notifications/notify.ts';
import type { Db } from '../../platform/database/database.ts';
import type { Timer } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { BIRTHDAY_PATH } from '../rewards/causes.ts';
import { celebrate } from '../rewards/celebrations.ts';
import { postPoints, type Posting } from '../rewards/ledger.ts';
import { lockMember } from '../rewards/members.ts';
import { pointsEntries } from '../rewards/tables.ts';
import { birthdayMail } from './mail.ts';
import { nextBonuses } from './tables.ts';

/** Each customer has their own, so a day's work follows that day's birthdays and not the membership. */
export const bonusTimer: Timer = {
  kind: 'birthday_bonus',
  run: ({ transact }, userId) =>
    transact(async (work) => {
      const user = await lockMember(work, userId);
      if (user) await payDueBonuses(work, user);
    }),
};

export async function findNextBonus(db: Db, userId: string): Promise<string | undefined> {
  const [next] = await db.select().from(nextBonuses).where(eq(nextBonuses.userId, userId));
  return next?.dueOn;
}

/** Newest first. */
export async function bonusesPaidTo(db: Db, userIds: string[]): Promise<BirthdayStatus['bonuses']> {
  if (userIds.length === 0) return [];
  return db
    .select({ dueOn: pointsEntries.refId, points: pointsEntries.delta })
    .from(pointsEntries)
    .where(and(inArray(pointsEntries.userId, userIds), eq(pointsEntries.reason, 'birthday')))
    .orderBy(desc(pointsEntries.refId));
}

async function setNextBonus(work: Work, userId: string, dueOn: string): Promise<void> {
  await work.db
    .insert(nextBonuses)
    .values({ userId, dueOn })
    .onConflictDoUpdate({ target: nextBonuses.userId, set: { dueOn } });
  work.schedule(bonusTimer, userId, startOfDate(dueOn));
  work.markStale(userId, 'rewards');
}

function bonusOn(dueOn: string): Posting {
  return { delta: BIRTHDAY_POINTS, cause: { kind: 'birthday', dueOn } };
}

/** Pays `first` and every later bonus that has fallen due, with one greeting for them all. */
async function payFrom(work: Work, user: UserRow, birthday: string, first: string): Promise<void> {
  const userId = user.id;
  const today = singaporeDate(work.now);
  const dates = bonusDatesUntil(birthday, first, today);
  const latest = dates.at(-1);
  if (!latest) return setNextBonus(work, userId, first);
  await setNextBonus(work, userId, nextBonusDate(birthday, today, { onThisAccount: latest }));

  const points = await postPoints(work, userId, ...dates.map(bonusOn));
  await celebrate(work, userId, { kind: 'birthday', points, dueOn: latest });
  notify(work, userId, {
    title: `${birthdayGreeting(latest, today)}!`,
    body: `We have added ${countOf(points, 'point')} to your balance.`,
    link: BIRTHDAY_PATH,
  });
  post(work, user, birthdayMail, latest);
}

/** The caller holds the customer's lock. */
export async function payDueBonuses(work: Work, user: UserRow): Promise<void> {
  const { id, birthday } = user;
  const dueOn = await findNextBonus(work.db, id);
  if (birthday && dueOn) await payFrom(work, user, birthday, dueOn);
}

/**
 * Works out the next bonus from today, and pays it if that is today. The caller holds the
 * customer's lock.
 */
export async function planBonus(work: Work, user: UserRow): Promise<void> {
  const { id, birthday } = user;
  if (!birthday) return;
  const [own] = await bonusesPaidTo(work.db, [id]);
  const [earlier] = await bonusesPaidTo(work.db, await deletedAccountsOf(work, id));
  const last = { onThisAccount: own?.dueOn, onDeletedAccounts: earlier?.dueOn };
  await payFrom(work, user, birthday, nextBonusDate(birthday, singaporeDate(work.now), last));
}
