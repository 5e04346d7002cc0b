import { randomInt } from 'node:crypto';
import { MINUTE, PHONE_CODE, Refusal } from '@hantar/core';
import { and, eq, gt } from 'drizzle-orm';
import { keyedHashOf } from './keyed-hash.ts';
import { isSameSecret } from '../../platform/secrets.ts';
import type { Services } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { guess, sendWithin } from './guarded.ts';
import { CODES_SENT, WRONG_CODES } from './limits.ts';
import { phoneCodes } from './tables.ts';

export interface PhoneProof {
  phone: string;
  code: string;
}

const TRIES = 5;

/** Does the same whether or not the number has an account. */
export async function sendCode(services: Services, phone: string, address: string): Promise<void> {
  const code = String(randomInt(10 ** PHONE_CODE.digits)).padStart(PHONE_CODE.digits, '0');
  const minutes = PHONE_CODE.life / MINUTE;
  const text = `${code} is your Hantar code. It lasts ${minutes} minutes. Never share it, even with a driver.`;
  await sendWithin(services, CODES_SENT, { identity: phone, address }, () =>
    services.senders.sendSms({ to: phone, text }),
  );

  // Stored only once sent, so that a failed resend leaves the earlier code working.
  await services.transact(async (work) => {
    const hash = await keyedHashOf(work);
    const row = {
      codeHash: hash(phone + code),
      triesLeft: TRIES,
      expiresAt: new Date(work.now.getTime() + PHONE_CODE.life),
    };
    await work.db
      .insert(phoneCodes)
      .values({ phoneHash: hash(phone), ...row })
      .onConflictDoUpdate({ target: phoneCodes.phoneHash, set: row });
  });
}

/** Uses the code up if it is right, or gives the refusal. */
async function takeCode(work: Work, { phone, code }: PhoneProof): Promise<Refusal | undefined> {
  const hash = await keyedHashOf(work);
  const ofPhone = eq(phoneCodes.phoneHash, hash(phone));
  const [live] = await work.db
    .select()
    .from(phoneCodes)
    .where(and(ofPhone, gt(phoneCodes.expiresAt, work.now), gt(phoneCodes.triesLeft, 0)))
    .for('update');
  if (!live) {
    return new Refusal('code_expired', 'That code no longer works. Ask for a new one.', 'code');
  }
  if (isSameSecret(hash(phone + code), live.codeHash)) {
    await work.db.delete(phoneCodes).where(ofPhone);
    return undefined;
  }

  const triesLeft = live.triesLeft - 1;
  await work.db.update(phoneCodes).set({ triesLeft }).where(ofPhone);
  const advice =
    triesLeft === 0
      ? 'Ask for a new one.'
      : `You have ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left.`;
  return new Refusal('wrong_code', `That code is not right. ${advice}`, 'code');
}

/** Runs `act` if the code is the number's. The code is used up only if `act` succeeds. */
export function withProvenPhone<T>(
  services: Services,
  proof: PhoneProof,
  address: string,
  act: (work: Work) => Promise<T>,
): Promise<T> {
  const attempt = { identity: proof.phone, address };
  return guess(
    services,
    WRONG_CODES,
    attempt,
    async (work) => (await takeCode(work, proof)) ?? act(work),
  );
}
