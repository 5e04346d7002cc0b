import { Refusal, type Newcomer, type Session, type User } from '@hantar/core';
import { eq } from 'drizzle-orm';
import type { Services } from '../../platform/services.ts';
import { limitCodeGuesses } from './referral-codes.ts';
import { rememberAddress } from './attempts.ts';
import { withProvenPhone, type PhoneProof } from './phone-codes.ts';
import { startSession } from './sessions.ts';
import { users } from './tables.ts';
import { createUser, getUser, lockUserBy, presentUser, saveUser } from './users.ts';

function phoneTaken(): Refusal {
  return new Refusal('phone_taken', 'This number belongs to another account.', 'phone');
}

/** Signs in to the number's account, or makes one from the newcomer's details if it has none. */
export async function signInByPhone(
  services: Services,
  { phone, code, name, ...details }: PhoneProof & Partial<Newcomer>,
  address: string,
): Promise<Session & { isNewAccount: boolean }> {
  await limitCodeGuesses(services, details.referralCode, address);
  return withProvenPhone(services, { phone, code }, address, async (work) => {
    const owner = await lockUserBy(work, 'phone', phone);
    if (owner) return { ...(await startSession(work, owner, address)), isNewAccount: false };
    if (name === undefined) {
      throw new Refusal('name_needed', 'This number has no account yet. Give a name.', 'name');
    }
    const user = await createUser(work, { name, ...details }, { phone });
    if (!user) throw phoneTaken();
    return { ...(await startSession(work, user, address)), isNewAccount: true };
  });
}

export function changePhone(
  services: Services,
  userId: string,
  proof: PhoneProof,
  address: string,
): Promise<User> {
  const { phone } = proof;
  // The code's lock keeps anyone else from claiming the number meanwhile.
  return withProvenPhone(services, proof, address, async (work) => {
    const before = await getUser(work.db, userId, 'lock');
    if (before.phone === phone) return presentUser(before);
    if ((await work.db.$count(users, eq(users.phone, phone))) > 0) throw phoneTaken();

    const user = await saveUser(work, before, { phone });
    await rememberAddress(work, user, address);
    return presentUser(user);
  });
}
