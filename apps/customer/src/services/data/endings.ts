import { api, type Ending } from '@hantar/core';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { call } from '../server/api.ts';
import { onOnlineChange } from '../server/connection.ts';
import { eraseUser, keptUserId, useSession } from '../session/session.ts';

/** Why the last session ended, for the signed-out screens to say. */
export const useEnding = create<Ending | null>(() => null);

/** Gives nothing if the server cannot say. */
export function askEnding(userId: string, token?: string): Promise<Ending | undefined> {
  return call(api.auth.ending, { body: { userId, token } }).then(
    ({ ending }) => ending,
    () => undefined,
  );
}

function accept(userId: string, ending: Ending): void {
  if (ending === 'deleted') eraseUser(userId);
  if (useSession.getState().userId === null) useEnding.setState(ending);
}

async function explainRefusal(userId: string, token: string): Promise<void> {
  accept(userId, (await askEnding(userId, token)) ?? 'expired');
}

/** A draft waits on a signed-out device for its user, who may since have deleted the account. */
async function checkKeptUser(): Promise<void> {
  const userId = useSession.getState().userId === null && keptUserId();
  if (userId && (await askEnding(userId)) === 'deleted') accept(userId, 'deleted');
}

/** Finds out why sessions end, and erases what a deleted account left on this device. */
export function followEndings(): () => void {
  const stopFollowing = useSession.subscribe((session, { userId, token, restored }) => {
    if (session.userId !== null) useEnding.setState(null);
    else if (session.expired && userId && token) void explainRefusal(userId, token);
    else if (session.restored && !restored) void checkKeptUser();
  });
  const stopWaiting = onOnlineChange((online) => online && void checkKeptUser());
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') void checkKeptUser();
  });
  return () => {
    stopFollowing();
    stopWaiting();
    foreground.remove();
  };
}
