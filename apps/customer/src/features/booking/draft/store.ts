import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useSession } from '../../../services/session/session.ts';
import { createStoredStore } from '../../../services/session/stored-store.ts';
import { showToast } from '../../../ui/index.ts';
import { draftSchema, EMPTY_DRAFT, type Draft } from './draft.ts';

export const useDraft = createStoredStore({
  name: 'booking-draft',
  scope: 'user',
  schema: draftSchema,
  initial: EMPTY_DRAFT,
});

const ignoreChanges = (): (() => void) => () => {};

/** The draft, for a screen that need not render while the customer types on another above it. */
export function useDraftWhileFocused(): Draft {
  const subscribe = useIsFocused() ? useDraft.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, useDraft.getState);
}

/** Says what happened, with a way to take it back that only the same user can use. */
export function offerUndo(message: string, undo: () => void): void {
  const { userId } = useSession.getState();
  const onPress = (): void => {
    if (useSession.getState().userId === userId) undo();
  };
  showToast({ message, action: { label: 'Undo', onPress } });
}

export function changeDraftWithUndo(message: string, change: (draft: Draft) => Draft): void {
  const before = useDraft.getState();
  useDraft.setState(change);
  offerUndo(message, () => useDraft.setState(before));
}
