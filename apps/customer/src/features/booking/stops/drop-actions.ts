import { stopName } from '@hantar/core';
import { isOptimised } from '../draft/checks.ts';
import { addDrops, moveDrop, removeDrop, type Draft, type DraftStop } from '../draft/draft.ts';
import { changeDraftWithUndo, offerUndo, type DraftStore } from '../draft/store.ts';

/** `shownIds` is the drop-offs in the order on screen, which is the optimiser's while that is on. */
export function reorderDrop(store: DraftStore, shownIds: string[], from: number, to: number): void {
  if (from === to) return;
  const move = (draft: Draft): Draft => moveDrop(draft, shownIds, from, to);
  if (isOptimised(store.getState())) changeDraftWithUndo(store, 'Optimise route is now off', move);
  else store.setState(move);
}

/** Undoing puts back this stop alone, so that edits made meanwhile are kept. */
export function removeDropWithUndo(store: DraftStore, stop: DraftStop, seq: number): void {
  const at = store.getState().drops.findIndex(({ id }) => id === stop.id);
  store.setState((draft) => removeDrop(draft, stop.id));
  offerUndo(`${stopName(seq)} removed`, () =>
    store.setState((draft) => addDrops(draft, [stop], at)),
  );
}
