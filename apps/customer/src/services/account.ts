import { api, type Session, type User } from '@hantar/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { call } from './api.ts';
import { setCached } from './cache.ts';
import { useApi } from './queries.ts';
import { beginSession, endSession } from './session.ts';

/** Takes the reply of any sign-in or sign-up call. The navigator moves on by itself. */
export function signIn({ token, user }: Session): void {
  beginSession(user.id, token);
  setCached(api.me.get, {}, user);
}

export function signOut(): void {
  // The device forgets the user whether or not the server can be told to revoke the token.
  call(api.auth.signOut).catch(() => undefined);
  endSession();
}

export function useMe(): UseQueryResult<User> {
  return useApi(api.me.get);
}
