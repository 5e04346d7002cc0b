import type { StopList } from '@hantar/core';
import { z } from 'zod';
import { newId } from '../../../services/device/ids.ts';
import { createStoredStore } from '../../../services/session/stored-store.ts';
import { addDrops, inserted, roomIn } from '../draft/draft.ts';
import { mergePair } from '../draft/merge.ts';
import { offerUndo, useDraft } from '../draft/store.ts';
import {
  reviewRowOf,
  reviewRowSchema,
  stopOf,
  withPinConfirmed,
  type ReviewRow,
} from './review.ts';

const NO_LIST = { text: '', rows: [], headings: [] };

/** A pasted list that is not yet part of a booking. It outlasts the draft, as its rows may not fit. */
export const usePastedList = createStoredStore({
  name: 'booking-pasted-list',
  scope: 'user',
  schema: z.object({
    /** What is in the text box, until it has been read into rows. */
    text: z.string(),
    rows: z.array(reviewRowSchema),
    headings: z.array(z.string()),
  }),
  initial: NO_LIST,
});

function changeRows(change: (rows: ReviewRow[]) => ReviewRow[]): void {
  usePastedList.setState(({ rows }) => ({ rows: change(rows) }));
}

function changeListWithUndo(message: string, change: () => void): void {
  const before = usePastedList.getState();
  change();
  offerUndo(message, () => usePastedList.setState(before));
}

export function startReview({ rows, headings }: StopList): void {
  const reviewed = rows.map((row, index) => reviewRowOf(row, index + 1, newId()));
  usePastedList.setState({ text: '', rows: reviewed, headings });
}

export function changeRow(id: string, change: (row: ReviewRow) => ReviewRow): void {
  changeRows((rows) => rows.map((row) => (row.id === id ? change(row) : row)));
}

export function removeRow(row: ReviewRow): void {
  const at = usePastedList.getState().rows.indexOf(row);
  changeRows((rows) => rows.filter(({ id }) => id !== row.id));
  offerUndo(`Row ${row.number} removed`, () => changeRows((rows) => inserted(rows, at, [row])));
}

export function mergeRows(first: ReviewRow, second: ReviewRow): void {
  changeListWithUndo('Rows merged', () => changeRows((rows) => mergePair(rows, [first, second])));
}

export function confirmPins(shown: ReviewRow[]): void {
  changeRows((rows) => rows.map((row) => (shown.includes(row) ? withPinConfirmed(row) : row)));
}

export function discardList(): void {
  changeListWithUndo('List discarded', () => usePastedList.setState(NO_LIST));
}

/** Moves the rows that fit into the booking. The rest wait for another. */
export function addRowsToDraft(): void {
  const room = roomIn(useDraft.getState());
  const { rows } = usePastedList.getState();
  useDraft.setState((draft) => addDrops(draft, rows.slice(0, room).map(stopOf)));
  usePastedList.setState({ rows: rows.slice(room), headings: [] });
}
