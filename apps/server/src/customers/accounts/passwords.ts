import { Refusal, SHORTEST_PASSWORD } from '@hantar/core';
import { hash, verify } from '@node-rs/argon2';
import { newToken } from '../../platform/secrets.ts';

/** OWASP's parameters for Argon2id, which is this library's default algorithm. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

const COMMONEST = 3000;

let commonPasswords: Promise<Set<string>> | undefined;

/** The list is zxcvbn's, in lower case and commonest first. */
async function loadCommonPasswords(): Promise<Set<string>> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const longEnough = dictionary['passwords-common'].filter(
    ({ length }) => length >= SHORTEST_PASSWORD,
  );
  return new Set(longEnough.slice(0, COMMONEST));
}

/** Refuses a password that anyone guessing would try early. */
export async function hashNewPassword(typed: string): Promise<string> {
  const password = typed.normalize('NFKC');
  commonPasswords ??= loadCommonPasswords();
  if ((await commonPasswords).has(password.trim().toLowerCase()) || /^(.)\1+$/su.test(password)) {
    const message = 'That password is too easy to guess. Try a few unrelated words.';
    throw new Refusal('common_password', message, 'password');
  }
  return hash(password, COST);
}

let decoy: Promise<string> | undefined;

/** Takes as long without a hash as with one, so that timing does not reveal who has an account. */
export async function isPassword(password: string, passwordHash: string | null): Promise<boolean> {
  decoy ??= hash(newToken(), COST);
  return verify(passwordHash ?? (await decoy), password.normalize('NFKC'));
}
