import { api, type Session, type User } from '@hantar/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { call } from '../server/api.ts';
import { setCached } from './cache.ts';
import { askEnding, useEnding } from './endings.ts';
import { useApi } from './queries.ts';
import { revoke } from '../server/revocations.ts';
import { beginSession, endSession, useSession } from '../session/session.ts';

/** Takes the reply of any sign-in or sign-up call. The navigator moves on by itself. */
export function signIn({ token, user }: Session): void {
  beginSession(user.id, token);
  setCached(api.me.get, {}, user);
}

export function signOut(): void {
  const { token } = useSession.getState();
  if (token) void revoke(token);
  endSession();
}

export async function deleteAccount(): Promise<void> {
  const { userId } = useSession.getState();
  try {
    await call(api.me.remove);
  } catch (error) {
    // It may be only the reply that was lost, this time or the last.
    if (!userId || (await askEnding(userId)) !== 'deleted') throw error;
  }
  endSession();
  useEnding.setState('deleted');
}

export function useMe(): UseQueryResult<User> {
  return useApi(api.me.get);
}
