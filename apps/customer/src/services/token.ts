import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'hantar.token';

export function readToken(): Promise<string | null> {
  return getItemAsync(KEY);
}

export function saveToken(token: string): Promise<void> {
  return setItemAsync(KEY, token);
}

export function deleteToken(): Promise<void> {
  return deleteItemAsync(KEY);
}
