import type { ChangeScope, Order } from '@hantar/core';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { useSession } from '../../../services/session/session.ts';
import { createStoredStore } from '../../../services/session/stored-store.ts';
import { showToast } from '../../../ui/index.ts';
import { addDrops, draftSchema, EMPTY_DRAFT, type Draft, type DraftStop } from './draft.ts';

export interface DraftStore {
  getState: () => Draft;
  setState: (change: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;
  subscribe: (listener: () => void) => () => void;
}

/** The draft of a new booking. The booking's screens reach theirs through `useDraftStore`. */
export const useDraft = createStoredStore({
  name: 'booking-draft',
  scope: 'user',
  schema: draftSchema,
  initial: EMPTY_DRAFT,
});

/** Provide another store to have the booking's screens edit something other than a new booking. */
export const DraftContext = createContext<DraftStore>(useDraft);

export function useDraftStore(): DraftStore {
  return useContext(DraftContext);
}

/** The paid order that a draft would change, and how much of it may still change. */
export interface Amending {
  order: Order;
  scope: ChangeScope;
  /** When its driver reaches the pickup, if it has one. */
  pickupAt?: number;
}

export const AmendingContext = createContext<Amending | null>(null);

/** A new booking has no order, and nothing about it is fixed. */
export function useAmending(): Partial<Amending> & Pick<Amending, 'scope'> {
  return useContext(AmendingContext) ?? { scope: 'everything' };
}

const ignoreChanges = (): (() => void) => () => {};

/** The draft, for a screen that need not render while the customer types on another above it. */
export function useDraftWhileFocused(): Draft {
  const store = useDraftStore();
  const subscribe = useIsFocused() ? store.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, store.getState);
}

/** Says what happened, with a way to take it back that only the same user can use. */
export function offerUndo(message: string, undo: () => void): void {
  const { userId } = useSession.getState();
  const onPress = (): void => {
    if (useSession.getState().userId === userId) undo();
  };
  showToast({ message, action: { label: 'Undo', onPress } });
}

/** Undoing keeps any drop-off that has been added since, in this tab or another. */
export function changeDraftWithUndo(
  store: DraftStore,
  message: string,
  change: (draft: Draft) => Draft,
): void {
  const before = store.getState();
  const after = change(before);
  store.setState(after);
  const isNew = ({ id }: DraftStop): boolean =>
    ![...before.drops, ...after.drops].some((drop) => drop.id === id);
  offerUndo(message, () => store.setState(({ drops }) => addDrops(before, drops.filter(isNew))));
}
