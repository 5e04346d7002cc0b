import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** The session's token, or those that the server has yet to revoke. */
export type Slot = 'token' | 'to-revoke';

export function readToken(slot: Slot = 'token'): Promise<string | null> {
  return getItemAsync(`hantar.${slot}`);
}

export function keepToken(token: string, slot: Slot = 'token'): Promise<void> {
  return setItemAsync(`hantar.${slot}`, token);
}

export function deleteToken(slot: Slot = 'token'): Promise<void> {
  return deleteItemAsync(`hantar.${slot}`);
}
