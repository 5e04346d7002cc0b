import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** Browsers withhold `randomUUID` from a page on plain HTTP at a LAN address. */
export function newId(): string {
  return v4({ random: getRandomBytes(16) });
}
