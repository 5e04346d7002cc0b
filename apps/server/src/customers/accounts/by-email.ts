import { Refusal, type Newcomer, type Session } from '@hantar/core';
import { eq } from 'drizzle-orm';
import type { Services } from '../../platform/services.ts';
import { limitCodeGuesses } from './referral-codes.ts';
import { guess } from './guarded.ts';
import { TAKEN_EMAILS, WRONG_PASSWORDS } from './limits.ts';
import { hashNewPassword, isPassword } from './passwords.ts';
import { startSession } from './sessions.ts';
import { users } from './tables.ts';
import { createUser, lockUserBy } from './users.ts';

interface Credentials {
  email: string;
  password: string;
}

export async function signUpByEmail(
  services: Services,
  { email, password, ...newcomer }: Newcomer & Credentials,
  address: string,
): Promise<Session> {
  await limitCodeGuesses(services, newcomer.referralCode, address);
  const passwordHash = await hashNewPassword(password);
  return guess(services, TAKEN_EMAILS, { identity: email, address }, async (work) => {
    const user = await createUser(work, newcomer, { email, passwordHash });
    return user
      ? startSession(work, user, address)
      : new Refusal(
          'email_taken',
          'This email already has an account. Sign in, or choose “Forgot your password?” if you never made one.',
          'email',
        );
  });
}

export async function signInByEmail(
  services: Services,
  { email, password }: Credentials,
  address: string,
): Promise<Session> {
  const [seen] = await services.db.select().from(users).where(eq(users.email, email));
  const isRight = await services.turns.take(address, () =>
    isPassword(password, seen?.passwordHash ?? null),
  );
  return guess(services, WRONG_PASSWORDS, { identity: email, address }, async (work) => {
    const user = isRight ? await lockUserBy(work, 'email', email) : undefined;
    // The password may have been reset while it was being checked.
    return user && user.passwordHash === seen?.passwordHash
      ? startSession(work, user, address)
      : new Refusal('wrong_credentials', 'That email and password do not match.');
  });
}
