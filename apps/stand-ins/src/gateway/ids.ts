import { createHash, randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@hantar/core';

export function newId(prefix: string): string {
  return `${prefix}_${randomUUID()}`;
}

/** The id of whatever an idempotency key makes, so that a repeated call finds it. */
export function idForKey(prefix: string, key: string): string {
  return `${prefix}_${createHash('sha256').update(key).digest('hex').slice(0, 32)}`;
}

export function requireSameRequest(first: object, repeat: object): void {
  if (isDeepStrictEqual(first, repeat)) return;
  throw new Refusal('invalid', 'That key has been used with other parameters.');
}

export function found<T>(record: T | undefined): T {
  if (record === undefined) throw new Refusal('not_found', 'There is no such record.');
  return record;
}
