import { hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '@hantar/core';

/** 256 unguessable bits that are safe in a URL. */
export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** How a token is stored. A fast hash is enough, since a token cannot be guessed. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function isSameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(given)), Buffer.from(hashToken(expected)));
}

/** A short code for people to read: an order's reference or a referral code. */
export function newCode(): string {
  const pick = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_LENGTH }, pick).join('');
}
