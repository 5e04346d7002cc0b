import type { Slot } from './token.ts';

// A browser has no keychain, so tokens sit in the origin's local storage.

export async function readToken(slot: Slot = 'token'): Promise<string | null> {
  return localStorage.getItem(`hantar.${slot}`);
}

export async function saveToken(token: string, slot: Slot = 'token'): Promise<void> {
  localStorage.setItem(`hantar.${slot}`, token);
}

export async function deleteToken(slot: Slot = 'token'): Promise<void> {
  localStorage.removeItem(`hantar.${slot}`);
}
