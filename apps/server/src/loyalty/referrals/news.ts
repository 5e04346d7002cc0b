import { REFERRAL_POINTS, REFERRAL_WORTH } from '@hantar/core';
import { eq } from 'drizzle-orm';
import { notify, type News } from '../../customers/notifications/notify.ts';
import { notifications } from '../../customers/notifications/tables.ts';
import type { Work } from '../../platform/work.ts';
import { INVITE_PATH } from '../rewards/causes.ts';
import { firstNamesOf } from '../rewards/members.ts';
import { saveReferral } from './store.ts';
import type { Mention, ReferralRow } from './tables.ts';

const NAMELESS = 'A friend';

function wordingOf(event: Mention['event'], name: string): Pick<News, 'title' | 'body'> {
  return {
    joined: {
      title: `${name} joined with your code`,
      body: `You each get ${REFERRAL_WORTH} after their first delivery.`,
    },
    rewarded: {
      title: `You earned ${REFERRAL_POINTS} points`,
      body: `${name} completed their first delivery. Thanks for spreading the word.`,
    },
    reversed: {
      title: 'Referral reward taken back',
      body: `${name}’s delivery was refunded. Their next one earns the ${REFERRAL_POINTS} points again.`,
    },
  }[event];
}

/** Tells the referrer, unless they have left, and notes where the referee's name has gone. */
export async function tellReferrer(
  work: Work,
  referral: ReferralRow,
  event: Mention['event'],
): Promise<void> {
  const { refereeId, referrerId, mentions } = referral;
  const nameOf = await firstNamesOf(work.db, [refereeId, referrerId]);
  if (nameOf(referrerId) === null) return;
  const news = { ...wordingOf(event, nameOf(refereeId) ?? NAMELESS), link: INVITE_PATH };
  const { id: notificationId } = notify(work, referrerId, news);
  await saveReferral(work, referral, { mentions: [...mentions, { notificationId, event }] });
}

export async function eraseMentions(work: Work, referral: ReferralRow): Promise<void> {
  for (const { notificationId, event } of referral.mentions) {
    await work.db
      .update(notifications)
      .set(wordingOf(event, NAMELESS))
      .where(eq(notifications.id, notificationId));
  }
  work.markStale(referral.referrerId, 'notifications', 'rewards');
}
