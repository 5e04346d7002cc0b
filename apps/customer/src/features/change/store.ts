import { hasEnded, type Order } from '@hantar/core';
import { useMemo } from 'react';
import { z } from 'zod';
import { watchOrders } from '../../services/data/orders.ts';
import { createStoredStore } from '../../services/session/stored-store.ts';
import { showToast } from '../../ui/index.ts';
import { draftFields, type Draft } from '../booking/draft/draft.ts';
import { offerUndo, type DraftStore } from '../booking/draft/store.ts';
import { oncePer } from '../booking/once-per.ts';
import { isSamePlan } from './differences.ts';
import { draftOf } from './plan.ts';
import { rebased } from './rebase.ts';

const editsSchema = z.object({
  /** The order's revision when it was last edited here, and the order as it then stood. */
  revision: z.int(),
  base: draftFields,
  draft: draftFields,
  /** The drafts that were sent for that revision, by the id of their change. */
  sent: z.record(z.string(), draftFields),
});
type Edits = z.infer<typeof editsSchema>;

/** By order id, and apart from the draft of a new booking. */
const useEdits = createStoredStore({
  name: 'order-edits',
  scope: 'user',
  schema: z.record(z.string(), editsSchema),
  initial: {},
});

function untouched(order: Order): Edits {
  return { revision: order.revision, base: draftOf(order), draft: draftOf(order), sent: {} };
}

function caughtUp(edits: Edits, order: Order): Edits {
  if (edits.revision >= order.revision) return edits;
  // What was sent from here and applied is part of the order, and no longer an edit.
  const [base = edits.base] = order.changes.flatMap(({ id, status }) =>
    status === 'applied' ? (edits.sent[id] ?? []) : [],
  );
  return { ...untouched(order), draft: rebased(base, edits.draft, draftOf(order)) };
}

function editsOf(order: Order): Edits {
  return caughtUp(useEdits.getState()[order.id] ?? untouched(order), order);
}

/** The order as it stands, with whatever has been edited on this device. */
export function useChangeDraft(order: Order): DraftStore {
  return useMemo(() => {
    const draftIn = oncePer((edits: Edits) => caughtUp(edits, order).draft);
    function getState(): Draft {
      const edits = useEdits.getState()[order.id];
      return edits ? draftIn(edits) : draftOf(order);
    }
    return {
      getState,
      subscribe: useEdits.subscribe,
      setState(change) {
        const was = getState();
        const draft = { ...was, ...(typeof change === 'function' ? change(was) : change) };
        useEdits.setState({ [order.id]: { ...editsOf(order), draft } });
      },
    };
  }, [order]);
}

export function noteSent(order: Order, changeId: string): void {
  const edits = editsOf(order);
  useEdits.setState({ [order.id]: { ...edits, sent: { [changeId]: edits.draft, ...edits.sent } } });
}

/** The unpaid change that already asks for this draft. Sending another would void its PayNow code. */
export function awaitedChangeId(order: Order): string | undefined {
  const { sent, draft } = editsOf(order);
  const last = order.changes.at(-1);
  const asked = last?.status === 'pending' && sent[last.id];
  return asked && isSamePlan(asked, draft) ? last.id : undefined;
}

function discardEdits(orderId: string): void {
  const { [orderId]: discarded, ...others } = useEdits.getState();
  if (discarded) useEdits.setState(others, true);
}

export function discardEditsWithUndo(orderId: string, message: string): void {
  const edits = useEdits.getState()[orderId];
  discardEdits(orderId);
  if (edits) offerUndo(message, () => useEdits.setState({ [orderId]: edits }));
  else showToast({ message });
}

/** Forgets the edits of each order that ends, until the returned function is called. */
export function discardEndedEdits(): () => void {
  return watchOrders((orders) => {
    for (const { id, status } of orders) if (hasEnded(status)) discardEdits(id);
  });
}
