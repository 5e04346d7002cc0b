import { Refusal } from '@hantar/core';
import type { UserRow } from '../../customers/accounts/tables.ts';
import { lockUserBy } from '../../customers/accounts/users.ts';
import { moveMailbox, requireFreeEmail } from '../../customers/mailboxes/proof.ts';
import { notify } from '../../customers/notifications/notify.ts';
import type { Work } from '../../platform/work.ts';

/**
 * Takes support's word that a mailbox is the customer's, so that a reset asks nothing more. It is the
 * way in for one who has no answer to give, no tries left or no address. It is safe to repeat.
 */
export async function vouchForEmail(work: Work, userId: string, email: string): Promise<UserRow> {
  const user = await lockUserBy(work, 'id', userId);
  if (!user || user.deletedAt) throw new Refusal('not_found', 'There is no such customer.');
  if (user.isEmailProved) {
    if (user.email === email) return user;
    throw new Refusal('wrong_status', 'Only the customer can change a confirmed email.');
  }
  await requireFreeEmail(work.db, userId, email);
  notify(work, userId, {
    title: 'Support confirmed your email',
    body: `${email} can now reset your password. Tell us at once if you did not ask for this.`,
    link: '/profile',
  });
  return moveMailbox(work, user, { email, isEmailProved: true });
}
