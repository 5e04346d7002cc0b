import { inviteLink, REFERRAL_POINTS, REFERRAL_WORTH } from '@hantar/core';
import { defineMailing } from '../../customers/mail/post.ts';
import { balanceSentence, SPEND_POINTS } from '../rewards/mail.ts';
import { firstNamesOf } from '../rewards/members.ts';
import { findReferral } from './store.ts';

/** Goes to each side of a referral that has been paid. */
export const referralMail = defineMailing(
  'referral',
  'rewards',
  async (services, user, refereeId) => {
    const { db } = services;
    const referral = await findReferral(db, refereeId);
    if (referral?.status !== 'rewarded') return undefined;
    const nameOf = await firstNamesOf(db, [refereeId, referral.referrerId]);
    const isReferee = user.id === refereeId;
    const other = nameOf(isReferee ? referral.referrerId : refereeId);
    const heading = isReferee
      ? 'Your first delivery is done'
      : `${other ?? 'A friend'} sent a first parcel`;
    return {
      subject: `${heading}: you earned ${REFERRAL_WORTH}`,
      heading,
      figure: `${REFERRAL_WORTH} for you`,
      paragraphs: [
        `Thanks to ${other ?? 'your friend'}, your referral reward of ${REFERRAL_POINTS} points is in.`,
        await balanceSentence(db, user),
      ],
      action: SPEND_POINTS,
      smallPrint: `Each friend whom you invite earns you both another ${REFERRAL_WORTH}. Your link is ${inviteLink(services.publicUrl(), user.referralCode)}`,
    };
  },
);
