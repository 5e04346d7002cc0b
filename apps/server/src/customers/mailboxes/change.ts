import { newPasswordField, Refusal } from '@hantar/core';
import type { Services } from '../../platform/services.ts';
import { spend } from '../accounts/attempts.ts';
import { guess } from '../accounts/guarded.ts';
import { PROOFS_SENT, WRONG_PASSWORDS } from '../accounts/limits.ts';
import { hashNewPassword, isPassword } from '../accounts/passwords.ts';
import type { UserRow } from '../accounts/tables.ts';
import { getUser, saveUser } from '../accounts/users.ts';
import { defineMailing, post } from '../mail/post.ts';
import { countProofTo, moveMailbox, proofMail, requireFreeEmail } from './proof.ts';

/** Goes to the proved address that is being replaced. */
export const changeWarning = defineMailing('email_change', 'account', (_, { pendingEmail }) =>
  pendingEmail === null
    ? undefined
    : {
        subject: 'Your Hantar email is being changed',
        heading: 'Did you change your email?',
        paragraphs: [
          `Someone who knows your password asked to move your account to ${pendingEmail}.`,
          'If that was you, there is nothing to do here. If not, reset your password now, which stops the change.',
        ],
        action: { label: 'Reset my password', path: '/forgot-password' },
      },
);

function wrongPassword(): Refusal {
  return new Refusal('wrong_credentials', 'That is not your password.', 'password');
}

/** The account's hash, if this is its password. An account made by phone gets its first. */
async function admitPassword(
  services: Services,
  { id, passwordHash }: UserRow,
  password: string,
  address: string,
): Promise<string> {
  if (passwordHash === null) {
    const problem = newPasswordField.safeParse(password).error?.issues[0];
    if (problem) throw new Refusal('invalid', problem.message, 'password');
    return services.turns.take(address, () => hashNewPassword(password));
  }
  const isRight = await services.turns.take(address, () => isPassword(password, passwordHash));
  return guess(services, WRONG_PASSWORDS, { identity: id, address }, () =>
    Promise.resolve(isRight ? passwordHash : wrongPassword()),
  );
}

/**
 * An address that was never proved is replaced at once. A proved one stays until the new one is
 * proved, so that a slip of the finger loses nothing.
 */
export async function changeEmail(
  services: Services,
  userId: string,
  { email, password }: { email: string; password: string },
  address: string,
): Promise<UserRow> {
  const seen = await getUser(services.db, userId);
  const passwordHash = await admitPassword(services, seen, password, address);
  // Committed by itself, so that asking which addresses are taken counts too.
  await services.transact((work) => spend(work, PROOFS_SENT, { identity: userId, address }));

  return services.transact(async (work) => {
    await countProofTo(work, email);
    const user = await getUser(work.db, userId, 'lock');
    // The password may have been reset while it was being checked.
    if (user.passwordHash !== seen.passwordHash) throw wrongPassword();
    await requireFreeEmail(work.db, userId, email);
    work.schedule(proofMail, userId);
    if (!user.isEmailProved) {
      return moveMailbox(work, user, { email, isEmailProved: false, passwordHash });
    }
    post(work, user, changeWarning);
    return saveUser(work, user, { pendingEmail: email === user.email ? null : email });
  });
}
