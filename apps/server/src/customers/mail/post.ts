import { isRefusal } from '@hantar/core';
import { eq } from 'drizzle-orm';
import type { Services, Timer } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { users, type UserRow } from '../accounts/tables.ts';
import { sendLetter, type Letter } from './letter.ts';
import { unsubscribeUrlFor } from './unsubscribe.ts';

/** Only mail about rewards can be switched off. */
type Topic = 'rewards' | 'orders' | 'account';

/** Reads the state as it is when the mail goes out, and gives nothing if nothing is left to say. */
type Compose = (
  services: Services,
  user: UserRow,
  about: string,
) => Promise<Letter | undefined> | Letter | undefined;

function mailboxFor(user: UserRow, topic: Topic): string | null {
  return user.isEmailProved && (topic !== 'rewards' || user.wantsRewardMail) ? user.email : null;
}

/** An address that the mail server has refused for good is not worth retrying. */
export function ignoreBadAddress(error: unknown): void {
  if (!isRefusal(error, 'invalid')) throw error;
}

/**
 * A kind of mail. Each one waiting is a timer, so it commits with its cause, goes out afterwards, is
 * retried through an outage, and stores nothing personal. List it among its subject's timers.
 */
export function defineMailing(name: string, topic: Topic, compose: Compose): Timer {
  return {
    kind: `mail.${name}`,
    async run(services, key) {
      const [userId = '', about = ''] = key.split('/');
      const [user] = await services.db.select().from(users).where(eq(users.id, userId));
      const to = user && mailboxFor(user, topic);
      const letter = to && (await compose(services, user, about));
      if (!letter) return;
      const unsubscribeUrl =
        topic === 'rewards' ? await unsubscribeUrlFor(services, userId) : undefined;
      await sendLetter(services, to, letter, unsubscribeUrl).catch(ignoreBadAddress);
    },
  };
}

/** Sends a mail after the commit, if the customer's mailbox is proved. `about` holds ids or a date. */
export function post(
  work: Work,
  user: Pick<UserRow, 'id' | 'isEmailProved'>,
  mailing: Timer,
  about = '',
): void {
  if (user.isEmailProved) work.schedule(mailing, `${user.id}/${about}`);
}
