import { getRandomBytes } from 'expo-crypto';

/** A version 4 UUID. Browsers withhold `randomUUID` from a page on plain HTTP at a LAN address. */
export function newId(): string {
  const bytes = getRandomBytes(16);
  bytes[6] = 0x40 | ((bytes[6] ?? 0) & 0x0f);
  bytes[8] = 0x80 | ((bytes[8] ?? 0) & 0x3f);
  const hex = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
