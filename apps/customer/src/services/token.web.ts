// A browser has no keychain, so the token sits in the origin's local storage.
const KEY = 'hantar.token';

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function saveToken(token: string): Promise<void> {
  localStorage.setItem(KEY, token);
}

export async function deleteToken(): Promise<void> {
  localStorage.removeItem(KEY);
}
