import {
  columnChoicesSchema,
  stopListInputSchema,
  stopListSchema,
  type StopList,
  type StopListInput,
} from '@hantar/core';
import { z } from 'zod';
import { newId } from '../../../services/device/ids.ts';
import { createStoredStore } from '../../../services/session/stored-store.ts';
import { addDrops, inserted, roomIn } from '../draft/draft.ts';
import { mergePair } from '../draft/merge.ts';
import { offerUndo, useDraft } from '../draft/store.ts';
import { reviewRowOf, reviewRowSchema, stopOf, withCorrections, type ReviewRow } from './review.ts';

const NO_LIST = { text: '', rows: [], headings: [], setAside: [], removed: [] };
const NO_SOURCE = { input: {}, tables: [], workbook: undefined, openings: [] };

/** A pasted list that is not yet part of a booking. It outlasts the draft, as its rows may not fit. */
export const usePastedList = createStoredStore({
  name: 'booking-pasted-list',
  scope: 'user',
  schema: z.object({
    /** What is in the text box, until it has been read into rows. */
    text: z.string(),
    rows: z.array(reviewRowSchema),
    headings: z.array(z.string()),
    setAside: z.array(z.object({ heading: z.string(), row: reviewRowSchema })).default([]),
    /** The sources of the rows that the customer took out. */
    removed: z.array(z.string()).default([]),
  }),
  initial: NO_LIST,
});

/** What the list was read from, and how. It may be large, so it is not saved with every keystroke. */
export const useListSource = createStoredStore({
  name: 'booking-list-source',
  scope: 'user',
  schema: stopListSchema
    .pick({ tables: true, workbook: true, openings: true })
    .extend({ input: stopListInputSchema }),
  initial: NO_SOURCE,
});

export const useColumnChoices = createStoredStore({
  name: 'booking-column-choices',
  scope: 'user',
  schema: z.object({ columns: columnChoicesSchema }),
  initial: { columns: {} },
});

export function isUnderReview({
  rows,
  setAside,
}: ReturnType<typeof usePastedList.getState>): boolean {
  return rows.length + setAside.length > 0;
}

function changeRows(change: (rows: ReviewRow[]) => ReviewRow[]): void {
  usePastedList.setState(({ rows }) => ({ rows: change(rows) }));
}

function changeListWithUndo(message: string, change: () => void): void {
  const [list, source] = [usePastedList.getState(), useListSource.getState()];
  change();
  offerUndo(message, () => {
    usePastedList.setState(list);
    useListSource.setState(source);
  });
}

/** Reviews a list. When it is the one under review, read again, corrections and removals hold. */
export function startReview(list: StopList, input: StopListInput): void {
  const [earlier, origin] = [usePastedList.getState(), useListSource.getState()];
  const isAgain = isUnderReview(earlier) && origin.workbook?.sheet === list.workbook?.sheet;
  const removed = isAgain ? earlier.removed : [];
  const earlierOf = ({ source }: Pick<ReviewRow, 'source'>): ReviewRow | undefined =>
    earlier.rows.find((row) => row.source === source);
  const open = list.rows.map((row, index) => reviewRowOf(row, index + 1, newId()));
  const closed = list.setAside.map(({ heading, row }, index) => ({
    heading,
    row: reviewRowOf(row, open.length + index + 1, newId()),
  }));
  const included = closed.map(({ row }) => row).filter(earlierOf);
  const rows = [...open, ...included].flatMap((row) => {
    const before = earlierOf(row);
    if (before) return withCorrections(row, before);
    return removed.includes(row.source) ? [] : row;
  });
  const setAside = closed.filter(({ row }) => !included.includes(row));
  const isShown = (line: string): boolean =>
    closed.some(({ heading }) => heading === line) ||
    list.tables.some(
      ({ key, columns }) => key && columns.every(({ heading }) => line.includes(heading)),
    );
  const headings = list.headings.filter((line) => !isShown(line));
  usePastedList.setState({ text: '', rows, headings, setAside, removed });

  const { tables, workbook } = list;
  // The question stays once it is answered, so that the answer can be changed.
  const openings = input.opensWith ? origin.openings : list.openings;
  useListSource.setState({ input, tables, workbook, openings });
  // The empty key stands for every table without headings, so a choice for it is not kept.
  const { '': _, ...columns } = input.columns ?? {};
  useColumnChoices.setState({ columns });
}

export function changeRow(id: string, change: (row: ReviewRow) => ReviewRow): void {
  changeRows((rows) => rows.map((row) => (row.id === id ? change(row) : row)));
}

export function removeRow(row: ReviewRow): void {
  const { rows, removed } = usePastedList.getState();
  const at = rows.indexOf(row);
  usePastedList.setState({
    rows: rows.filter(({ id }) => id !== row.id),
    removed: [...removed, row.source],
  });
  offerUndo(`Row ${row.number} removed`, () => changeRows((left) => inserted(left, at, [row])));
}

export function mergeRows(first: ReviewRow, second: ReviewRow): void {
  changeListWithUndo('Rows merged', () => changeRows((rows) => mergePair(rows, [first, second])));
}

export function includeRow(row: ReviewRow): void {
  usePastedList.setState(({ rows, setAside }) => ({
    rows: [...rows, row],
    setAside: setAside.filter((aside) => aside.row.id !== row.id),
  }));
}

function keepOnly(rows: ReviewRow[]): void {
  usePastedList.setState({ ...NO_LIST, rows });
  useListSource.setState(NO_SOURCE);
}

export function discardList(): void {
  changeListWithUndo('List discarded', () => keepOnly([]));
}

/** Moves the rows that fit into the booking. The rest wait for another. */
export function addRowsToDraft(): void {
  const room = roomIn(useDraft.getState());
  const { rows } = usePastedList.getState();
  useDraft.setState((draft) => addDrops(draft, rows.slice(0, room).map(stopOf)));
  keepOnly(rows.slice(room));
}
