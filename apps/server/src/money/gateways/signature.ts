import { createHmac } from 'node:crypto';
import { Refusal, SECOND } from '@hantar/core';
import { isSameSecret } from '../../platform/secrets.ts';

export const SIGNATURE_HEADER = 'x-signature';
const TOLERANCE = 300 * SECOND;

/** "t=<epoch seconds>,v1=<HMAC-SHA256 of those seconds, a full stop and the body>" */
export function signNotice(secret: string, body: string, at: Date): string {
  const seconds = Math.floor(at.getTime() / SECOND);
  return `t=${seconds},v1=${createHmac('sha256', secret).update(`${seconds}.${body}`).digest('hex')}`;
}

export function requireSignature(secret: string, body: string, signature: string, now: Date): void {
  const signedAt = new Date(Number(/^t=(\d+),/.exec(signature)?.[1]) * SECOND);
  const isFresh = Math.abs(now.getTime() - signedAt.getTime()) <= TOLERANCE;
  if (!isFresh || !isSameSecret(signature, signNotice(secret, body, signedAt))) {
    throw new Refusal('bad_signature', 'The notice’s signature is wrong or over 5 minutes old.');
  }
}
