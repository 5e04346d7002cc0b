import { hash, verify } from '@node-rs/argon2';
import { newToken } from '../platform/secrets.ts';

/** OWASP's parameters for Argon2id, which is this library's default algorithm. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), COST);
}

let decoy: Promise<string> | undefined;

/** Takes as long without a hash as with one, so that timing does not reveal who has an account. */
export async function isPassword(password: string, passwordHash: string | null): Promise<boolean> {
  decoy ??= hashPassword(newToken());
  return verify(passwordHash ?? (await decoy), password.normalize('NFKC'));
}
