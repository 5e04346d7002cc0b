import { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { onUserChange, userKey } from './session.ts';
import {
  onOutsideChange,
  readAllStored,
  readStored,
  removeStored,
  writeStored,
} from '../device/storage.ts';

interface StoredQueue<Item> {
  /** Oldest first. */
  useItems: UseBoundStore<StoreApi<Item[]>>;
  /** Puts an item at the end, in place of any with the same id. */
  push: (id: string, item: Item) => void;
  /** Changes an item where it stands, if it is still there. */
  change: (id: string, changes: Partial<Item>) => void;
  remove: (id: string) => void;
}

/**
 * The signed-in user's queue, which survives a restart and which a browser's tabs share. Each item
 * has a storage key of its own, so that no tab writes over what another has added.
 */
export function createStoredQueue<Item extends object>(
  name: string,
  schema: z.ZodType<Item>,
): StoredQueue<Item> {
  const entrySchema = z.object({ id: z.string(), place: z.int(), item: schema });
  const keyOf = (id: string): string => userKey(`${name}/${id}`);
  const entries = (): z.infer<typeof entrySchema>[] =>
    readAllStored(keyOf(''), entrySchema).sort(
      // Two tabs can take the same place at once, and must still agree on the order.
      (a, b) => a.place - b.place || a.id.localeCompare(b.id),
    );
  const items = (): Item[] => entries().map(({ item }) => item);

  const useItems = create(items);
  const load = (): void => useItems.setState(items(), true);
  onUserChange(load);
  onOutsideChange((key) => {
    if (key.startsWith(keyOf(''))) load();
  });

  return {
    useItems,
    push(id, item) {
      writeStored(keyOf(id), { id, place: (entries().at(-1)?.place ?? 0) + 1, item });
      load();
    },
    change(id, changes) {
      const entry = readStored(keyOf(id), entrySchema);
      if (entry) writeStored(keyOf(id), { ...entry, item: { ...entry.item, ...changes } });
      load();
    },
    remove(id) {
      removeStored((key) => key === keyOf(id));
      load();
    },
  };
}
