import {
  BIRTHDAY_POINTS,
  birthdayGreeting,
  firstNameOf,
  singaporeDate,
  worthOf,
} from '@hantar/core';
import { defineMailing } from '../../customers/mail/post.ts';
import { balanceSentence, SPEND_POINTS } from '../rewards/mail.ts';

export const birthdayMail = defineMailing(
  'birthday',
  'rewards',
  async ({ db, clock }, user, dueOn) => {
    const greeting = `${birthdayGreeting(dueOn, singaporeDate(clock.now()))}, ${firstNameOf(user.name)}!`;
    const worth = worthOf(BIRTHDAY_POINTS);
    return {
      subject: `${greeting} Here is ${worth} from us`,
      heading: greeting,
      figure: `${worth} for you`,
      paragraphs: [
        `Your gift of ${BIRTHDAY_POINTS} points is in your balance, and there is no hurry to spend it.`,
        await balanceSentence(db, user),
      ],
      action: SPEND_POINTS,
    };
  },
);
