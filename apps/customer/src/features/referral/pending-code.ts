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
