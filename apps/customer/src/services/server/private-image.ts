import { useMemo } from 'react';
import { serverAddress } from './server-address';
import { useSession } from '../session/session.ts';

/** The source of an image that the server shows only to the signed-in customer. */
export function usePrivateImage(path: string): { uri: string; headers: Record<string, string> } {
  const token = useSession((session) => session.token);
  return useMemo(
    () => ({ uri: serverAddress() + path, headers: { Authorization: `Bearer ${token}` } }),
    [path, token],
  );
}
