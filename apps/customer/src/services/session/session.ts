import { z } from 'zod';
import { create } from 'zustand';
import {
  loadStorage,
  readStored,
  removeStored,
  storedKeys,
  warnOfStorageFailure,
  writeStored,
} from '../device/storage.ts';
import { deleteToken, readToken, keepToken } from '../device/token';

interface SessionState {
  /** False until what the device remembers has been read. */
  restored: boolean;
  userId: string | null;
  token: string | null;
  /** The server ended the last session, so the app should offer to sign in again. */
  expired: boolean;
}

const USER_ID_KEY = 'user-id';
const USER_PREFIX = 'user/';
const VISITOR = 'visitor';

export const useSession = create<SessionState>(() => ({
  restored: false,
  userId: null,
  token: null,
  expired: false,
}));

export function useSignedIn(): boolean {
  return useSession((session) => session.userId !== null);
}

/** The storage key of something that belongs to one user, or to the visitor when signed out. */
export function userKey(name: string, userId = useSession.getState().userId): string {
  return `${USER_PREFIX}${userId ?? VISITOR}/${name}`;
}

/** Runs once the session is restored and whenever the user changes, before React hears of it. */
export function onUserChange(listener: (previousUserId: string | null) => void): () => void {
  return useSession.subscribe((session, previous) => {
    if (!session.restored) return;
    if (session.userId !== previous.userId || !previous.restored) listener(previous.userId);
  });
}

/**
 * Asks the server nothing, so that a start without a network stays signed in. A token that an
 * earlier installation left behind is erased, and given to `onAbandoned`.
 */
export async function restoreSession(onAbandoned?: (token: string) => unknown): Promise<void> {
  useSession.setState(useSession.getInitialState());
  try {
    await loadStorage();
    // The iOS keychain outlives a reinstall and the user id does not, so both are needed.
    const userId = readStored(USER_ID_KEY, z.string());
    const token = await readToken();
    if (userId && token) {
      useSession.setState({ userId, token });
    } else if (token) {
      onAbandoned?.(token);
      await deleteToken();
    }
  } catch (error) {
    warnOfStorageFailure(error);
  }
  useSession.setState({ restored: true });
}

/** Whatever other users left on this device is erased. */
export function beginSession(userId: string, token: string): void {
  removeStored((key) => key.startsWith(USER_PREFIX) && !key.startsWith(userKey('', userId)));
  writeStored(USER_ID_KEY, userId);
  keepToken(token).catch(warnOfStorageFailure);
  useSession.setState({ userId, token, expired: false });
}

/** Leaving on purpose erases all that the user had on this device. */
export function endSession(): void {
  removeStored((key) => key.startsWith(USER_PREFIX));
  forgetToken({ expired: false });
}

/** The server refused this token. The user's stores are kept for their return. */
export function expireSession(refusedToken: string): void {
  if (refusedToken === useSession.getState().token) forgetToken({ expired: true });
}

/** Whose stores are on this device, whether or not they are signed in. */
export function keptUserId(): string | undefined {
  return storedKeys(USER_PREFIX)
    .map((key) => key.split('/')[1])
    .find((id) => id !== VISITOR);
}

export function eraseUser(userId: string): void {
  removeStored((key) => key.startsWith(userKey('', userId)));
}

/** Follows another tab, which has stored or erased all that goes with its token. */
export function adoptSession(token: string | null): void {
  const userId = readStored(USER_ID_KEY, z.string());
  useSession.setState(
    token && userId ? { userId, token, expired: false } : { userId: null, token: null },
  );
}

function forgetToken({ expired }: Pick<SessionState, 'expired'>): void {
  removeStored((key) => key === USER_ID_KEY);
  deleteToken().catch(warnOfStorageFailure);
  useSession.setState({ userId: null, token: null, expired });
}
