import { formatCode, parseReferralCode } from '@hantar/core';
import { z } from 'zod';
import { createStoredStore } from '../../services/session/stored-store.ts';

/**
 * The referral code that a visitor brought or typed, kept through restarts. It is the visitor's, so
 * it is erased once anyone signs up or signs in.
 */
export const usePendingCode = createStoredStore({
  name: 'referral-code',
  scope: 'user',
  schema: z.object({ text: z.string() }),
  initial: { text: '' },
});

export function keepPendingCode(text: string): void {
  usePendingCode.setState({ text });
}

/**
 * Takes the code of a link. Until the server has checked it, it fills only an empty place: a poor
 * connection cannot lose it, and a dead link cannot push a good code out.
 */
export function offerCode(code: string, verdict: 'good' | 'dead' | 'unchecked'): void {
  const held = parseReferralCode(usePendingCode.getState().text);
  if (verdict === 'good' || (verdict === 'unchecked' && held === null)) {
    keepPendingCode(formatCode(code));
  } else if (verdict === 'dead' && held === code) {
    keepPendingCode('');
  }
}
