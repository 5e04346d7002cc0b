import { PROOF_LINK_LIFE, Refusal } from '@hantar/core';
import { markSpent, wasSpentOn } from '../../customers/accounts/endings.ts';
import { saveUser } from '../../customers/accounts/users.ts';
import { findProofLink, moveMailbox, statusOf } from '../../customers/mailboxes/proof.ts';
import { notify } from '../../customers/notifications/notify.ts';
import { hashToken } from '../../platform/secrets.ts';
import type { Work } from '../../platform/work.ts';
import { getResetLink, lockLink, type GetLink } from './links.ts';

const getEitherLink: GetLink = async (db, now, token) =>
  (await findProofLink(db, now, token)) ?? getResetLink(db, now, token);

/**
 * Frees an address for its mailbox's owner, who learns nothing of the account. That keeps its
 * sessions and its password, so its user can give the right address. It is safe to repeat.
 */
export async function releaseEmail(work: Work, token: string): Promise<void> {
  if (await wasSpentOn(work.db, token, 'email_released')) return;
  const link = await lockLink(work, getEitherLink, token);
  const { user, email } = link;
  const status = statusOf(link);
  if (status === 'proved') {
    throw new Refusal('forbidden', 'This email has been confirmed. Reset the password to get in.');
  }

  markSpent(work, hashToken(token), 'email_released', PROOF_LINK_LIFE);
  await (status === 'pending'
    ? saveUser(work, user, { pendingEmail: null })
    : moveMailbox(work, user, { email: null, isEmailProved: false }));
  notify(work, user.id, {
    title: 'Check your email address',
    body: `The owner of ${email} says that it is not yours, so we took it off your account. Give the right one in Profile.`,
    link: '/profile',
  });
}
