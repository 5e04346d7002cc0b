import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

const NAMESPACE = 'hantar/';

/** A copy of everything stored, so that reads are synchronous and no screen renders half restored. */
const texts = new Map<string, string>();
const outsideListeners = new Set<(key: string) => void>();

/** A full or unavailable disk must not stop the app: it carries on from memory. */
export function warnOfStorageFailure(error: unknown): void {
  console.warn('The device storage could not be used.', error);
}

export async function loadStorage(): Promise<void> {
  texts.clear();
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(NAMESPACE));
  for (const [key, text] of await AsyncStorage.multiGet(keys)) {
    if (text !== null) texts.set(key.slice(NAMESPACE.length), text);
  }
}

/** The stored value, or undefined if there is none or it no longer fits the schema. */
export function readStored<T>(key: string, schema: z.ZodType<T>): T | undefined {
  const text = texts.get(key);
  if (text === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function storedKeys(prefix: string): string[] {
  return [...texts.keys()].filter((key) => key.startsWith(prefix));
}

/** Every value under a prefix that fits the schema, in no particular order. */
export function readAllStored<T>(prefix: string, schema: z.ZodType<T>): T[] {
  return storedKeys(prefix).flatMap((key) => readStored(key, schema) ?? []);
}

export function writeStored(key: string, value: unknown): void {
  const text = JSON.stringify(value);
  if (text === texts.get(key)) return;
  texts.set(key, text);
  AsyncStorage.setItem(NAMESPACE + key, text).catch(warnOfStorageFailure);
}

export function removeStored(matches: (key: string) => boolean): void {
  for (const key of [...texts.keys()].filter(matches)) {
    texts.delete(key);
    AsyncStorage.removeItem(NAMESPACE + key).catch(warnOfStorageFailure);
  }
}

/** Takes in what another tab has stored or, with no text, removed. */
export function noteOutsideChange(storageKey: string, text: string | null): void {
  if (!storageKey.startsWith(NAMESPACE)) return;
  const key = storageKey.slice(NAMESPACE.length);
  if (text === null) texts.delete(key);
  else texts.set(key, text);
  outsideListeners.forEach((listener) => listener(key));
}

export function onOutsideChange(listener: (key: string) => void): void {
  outsideListeners.add(listener);
}
