import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { onUserChange, userKey } from './session.ts';
import { onOutsideChange, readStored, writeStored } from '../device/storage.ts';

interface StoredStoreOptions<State> {
  name: string;
  /** A `user` store follows whoever is signed in; a `device` store outlasts signing in and out. */
  scope: 'user' | 'device';
  /** Stored state that does not fit is dropped, so it must accept every half-filled state. */
  schema: z.ZodType<State>;
  initial: NoInfer<State>;
}

/**
 * A zustand store that survives a restart, and that a browser's tabs share. It holds JSON data only:
 * write its actions as plain functions that call `setState`. It is filled before the first render.
 */
export function createStoredStore<State extends object>({
  name,
  scope,
  schema,
  initial,
}: StoredStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const key = (): string => (scope === 'user' ? userKey(name) : `device/${name}`);
  const read = (): State => readStored(key(), schema) ?? initial;

  const store = create<State>(() => initial);
  let isLoading = false;
  function load(): void {
    isLoading = true;
    store.setState(read(), true);
    isLoading = false;
  }

  load();
  store.subscribe((state) => {
    // Writing back what was only read could undo what another tab has stored meanwhile.
    if (!isLoading) writeStored(key(), state);
  });
  onUserChange(load);
  onOutsideChange((changed) => {
    if (changed === key()) load();
  });
  return store;
}
