import { REFERRAL_POINTS, singaporeDate } from '@hantar/core';
import { post } from '../../customers/mail/post.ts';
import { notify } from '../../customers/notifications/notify.ts';
import type { OrderRow } from '../../ordering/orders/tables.ts';
import type { Work } from '../../platform/work.ts';
import { causeKey, HISTORY_PATH, INVITE_PATH } from '../rewards/causes.ts';
import { celebrate, withdrawCelebration } from '../rewards/celebrations.ts';
import { findEntry, postPoints } from '../rewards/ledger.ts';
import { lockMember } from '../rewards/members.ts';
import { hasDelivered } from '../rewards/standing.ts';
import { referralMail } from './mail.ts';
import { tellReferrer } from './news.ts';
import { findReferral, saveReferral } from './store.ts';
import type { ReferralRow } from './tables.ts';
import { breachOf } from './terms.ts';

// The referee is always locked before the referrer. Referrals have no loops, so that cannot deadlock.

/**
 * The customer's referral, if it is still to be paid. A phone number proved since the code was
 * added may show a breach of the terms, which voids it.
 */
export async function reviewReferral(work: Work, userId: string): Promise<ReferralRow | undefined> {
  const referral = await findReferral(work.db, userId);
  if (referral?.status !== 'waiting') return undefined;
  const breach = await breachOf(work, referral);
  if (!breach) return referral;
  await saveReferral(work, referral, { status: 'void' });
  notify(work, userId, {
    title: 'Your referral code no longer applies',
    body: breach.message,
    link: INVITE_PATH,
  });
  return undefined;
}

export async function payReward(work: Work, { id: orderId, userId }: OrderRow): Promise<void> {
  const referee = await lockMember(work, userId);
  const referral = await reviewReferral(work, userId);
  if (!referee || !referral) return;
  const { id: referralId, referrerId } = referral;
  const cause = { kind: 'referral', referralId, orderId } as const;
  const bonus = { points: REFERRAL_POINTS, dueOn: singaporeDate(work.now) };
  await saveReferral(work, referral, { status: 'rewarded', orderId, rewardedAt: work.now });

  await postPoints(work, userId, { delta: REFERRAL_POINTS, cause });
  await celebrate(work, userId, { ...bonus, kind: 'welcome', friendId: referrerId });
  notify(work, userId, {
    title: `You earned ${REFERRAL_POINTS} points`,
    body: 'That is your referral reward for completing your first delivery.',
    link: HISTORY_PATH,
  });
  post(work, referee, referralMail, userId);

  const referrer = await lockMember(work, referrerId);
  if (!referrer) return;
  const friendId = userId;
  await postPoints(work, referrerId, { delta: REFERRAL_POINTS, cause: { ...cause, friendId } });
  await celebrate(work, referrerId, { ...bonus, kind: 'friend', friendId });
  await tellReferrer(work, referral, 'rewarded');
  post(work, referrer, referralMail, userId);
}

/**
 * Takes both rewards back once every one of the friend's deliveries has been refunded in full. The
 * next completed order earns them again.
 */
export async function reverseReward(work: Work, { userId }: OrderRow): Promise<void> {
  const referee = await lockMember(work, userId);
  const referral = await findReferral(work.db, userId);
  if (!referral?.orderId || (await hasDelivered(work.db, userId))) return;
  const { id: referralId, referrerId, orderId } = referral;
  const cause = { kind: 'referral_reversed', referralId, orderId } as const;
  const status = referee ? 'waiting' : 'void';
  await saveReferral(work, referral, { status, orderId: null, rewardedAt: null });

  await postPoints(work, userId, { delta: -REFERRAL_POINTS, cause });
  await withdrawCelebration(work, userId, referrerId);
  if (referee) {
    notify(work, userId, {
      title: 'Referral reward taken back',
      body: `Your delivery was refunded. Your next one earns the ${REFERRAL_POINTS} points again.`,
      link: HISTORY_PATH,
    });
  }

  await lockMember(work, referrerId);
  if (!(await findEntry(work.db, referrerId, causeKey('referral', orderId)))) return;
  const friendId = userId;
  await postPoints(work, referrerId, { delta: -REFERRAL_POINTS, cause: { ...cause, friendId } });
  await withdrawCelebration(work, referrerId, friendId);
  await tellReferrer(work, referral, 'reversed');
}
