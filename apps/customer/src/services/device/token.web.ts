import type { Slot } from './token.ts';

// A browser has no keychain, so tokens sit in the origin's local storage.

function keyOf(slot: Slot): string {
  return `hantar.${slot}`;
}

export const TOKEN_KEY = keyOf('token');

export async function readToken(slot: Slot = 'token'): Promise<string | null> {
  return localStorage.getItem(keyOf(slot));
}

export async function keepToken(token: string, slot: Slot = 'token'): Promise<void> {
  localStorage.setItem(keyOf(slot), token);
}

export async function deleteToken(slot: Slot = 'token'): Promise<void> {
  localStorage.removeItem(keyOf(slot));
}
