import { api, firstNameOf, hasEnded } from '@hantar/core';
import { addressOf } from '../../platform/http/rate-limit.ts';
import type { Subject } from '../../platform/services.ts';
import { limitCodeGuesses } from '../../customers/accounts/referral-codes.ts';
import { addCode, joinThrough, tryCode } from './join.ts';
import { referralMail } from './mail.ts';
import { eraseMentions } from './news.ts';
import { payReward, reverseReward, reviewReferral } from './payout.ts';
import { listFriends, referralStatus } from './present.ts';
import { findReferral, saveReferral } from './store.ts';
import { getInviter } from './terms.ts';

/** Keeps a flood away from the count of guesses, which is in the database. */
const GUESSABLE = { perMinute: 20 };

export const referralsSubject: Subject = {
  mount(router, services) {
    const { db, transact } = services;

    router.handle(
      api.referrals.check,
      async ({ query, request }) => {
        await limitCodeGuesses(services, query.referralCode, addressOf(request));
        const inviter = await getInviter(db, query.referralCode);
        return { code: inviter.referralCode, inviterName: firstNameOf(inviter.name) };
      },
      GUESSABLE,
    );

    router.handle(
      api.referrals.tryCode,
      async ({ userId, query, request }) => {
        await limitCodeGuesses(services, query.referralCode, addressOf(request));
        const obstacle = await transact((work) => tryCode(work, userId, query.referralCode));
        return { obstacle: obstacle?.toJSON() ?? null };
      },
      GUESSABLE,
    );

    router.handle(
      api.referrals.addCode,
      async ({ userId, body, request }) => {
        await limitCodeGuesses(services, body.referralCode, addressOf(request));
        await transact((work) => addCode(work, userId, body.referralCode));
        return referralStatus(db, userId);
      },
      GUESSABLE,
    );

    router.handle(api.referrals.status, ({ userId }) => referralStatus(db, userId));
    router.handle(api.referrals.friends, ({ userId, query }) => listFriends(db, userId, query));
  },

  timers: [referralMail],

  reactions: {
    async 'account.created'(work, { user, referralCode }) {
      if (referralCode === undefined) return;
      const inviter = await getInviter(work.db, referralCode);
      await joinThrough(work, { refereeId: user.id, referrerId: inviter.id });
    },

    async 'account.changed'(work, { user, referralCode }) {
      await reviewReferral(work, user.id);
      if (referralCode !== undefined) await addCode(work, user.id, referralCode);
    },

    async 'order.moved'(work, { order, customer, move }) {
      if (!customer.referredBy) return;
      if (move === 'complete') return payReward(work, order);
      if (move !== 'pay' && !hasEnded(order.status)) return;
      // The friend's progress has moved to or from `booked`.
      const referral = await findReferral(work.db, order.userId);
      if (referral?.status === 'waiting') work.markStale(referral.referrerId, 'rewards');
    },

    async 'order.refunded'(work, { order, refundedCents }) {
      if (refundedCents >= order.price.totalCents) await reverseReward(work, order);
    },

    async 'account.deleting'(work, { user }) {
      const referral = await findReferral(work.db, user.id);
      if (!referral) return;
      await eraseMentions(work, referral);
      if (referral.status === 'waiting') await saveReferral(work, referral, { status: 'void' });
    },
  },
};
