import { stripVTControlCharacters } from 'node:util';
import { MAX_STOP_LIST_ROWS, Refusal, STOP_LIST_TOO_LONG } from '@hantar/core';
import { draftOf } from './assemble.ts';
import { messagesOf, type Message } from './chat.ts';
import type { Draft, Reading } from './draft.ts';
import { completes, joined, passagesOf, type Passage } from './lines.ts';
import { piecesOfCells, piecesOfLine, type IsPlace } from './pieces.ts';
import { columnsOf, draftOfRow, plainNumber, rowsOf, type Columns, type Row } from './table.ts';

/** Sorts pasted spreadsheet rows, lines or chat messages into stops. Refuses none or too many. */
export function readList(pasted: string, isPlace: IsPlace): Reading {
  const text = plainText(pasted);
  const messages = messagesOf(text);
  const rows = messages ? undefined : rowsOf(text);
  const { drafts, headings } = rows
    ? readRows(rows, isPlace)
    : readMessages(messages ?? paragraphsOf(text), isPlace);
  if (drafts.length > MAX_STOP_LIST_ROWS)
    throw new Refusal('too_large', STOP_LIST_TOO_LONG, 'text');
  if (drafts.length === 0) throw new Refusal('invalid', 'There are no stops in that text.', 'text');
  return { drafts, headings };
}

function plainText(pasted: string): string {
  return (
    stripVTControlCharacters(pasted)
      .replace(/\r\n?|[\u2028\u2029]/g, '\n')
      // Odd spaces, and the wide digits and punctuation of Chinese keyboards.
      .replace(/[\p{Zs}\uff01-\uff5e]/gu, (character) => character.normalize('NFKC'))
      // Byte-order and direction marks, and control characters. The joiner stays, for emoji.
      .replace(/[^\P{Cf}\u200d]|[^\P{Cc}\t\n]/gu, '')
  );
}

function paragraphsOf(text: string): Message[] {
  // A blank line or a rule ("-----") ends a paragraph.
  return text.split(/\n[^\p{L}\d\n]*(?=\n)/u).map((part) => ({ text: part, isNotice: false }));
}

function readRows(rows: Row[], isPlace: IsPlace): Reading {
  const reading: Reading = { drafts: [], headings: [] };
  const firstHeadings = rows.findIndex((row) => columnsOf(row));
  let columns: Columns | undefined;
  for (const [at, row] of rows.entries()) {
    const named = columnsOf(row);
    const filled = row.cells.filter(Boolean);
    if (named) {
      columns = named;
      reading.headings.push(row.source);
    } else if (columns && filled.length > 1 && !row.cells.slice(columns.length).some(Boolean)) {
      const draft = draftOfRow(row, columns);
      if (isTotal(draft)) reading.headings.push(row.source);
      else reading.drafts.push(draft);
    } else {
      // No headings, or cells that do not line up with them, as when a comma went unquoted.
      const pieces =
        filled.length > 1
          ? piecesOfCells(filled.map(plainNumber), isPlace)
          : piecesOfLine(filled.join(), isPlace);
      const draft = draftOf(row.source, pieces, isPlace);
      const mayBeTitle = at < firstHeadings || (reading.drafts.length === 0 && filled.length === 1);
      if ((mayBeTitle && !hasStopDetails(draft)) || isTotal(draft))
        reading.headings.push(row.source);
      else reading.drafts.push(draft);
    }
  }
  return reading;
}

function readMessages(messages: Message[], isPlace: IsPlace): Reading {
  const passages: (Passage & Pick<Message, 'sender'>)[] = [];
  for (const { text, sender } of messages.filter(({ isNotice }) => !isNotice)) {
    const found = passagesOf(text, isPlace);
    const [only] = found.length === 1 ? found : [];
    const last = passages.at(-1);
    if (only && sender && last?.sender === sender && completes(only, last)) {
      Object.assign(last, joined([last, only]));
    } else {
      passages.push(...found.map((passage) => ({ ...passage, sender })));
    }
  }

  const drafts = passages.map(({ source, pieces, sender }) => ({
    ...draftOf(source, pieces, isPlace),
    sender,
  }));
  const mayBeStop = (draft: Draft): boolean => hasStopDetails(draft) || draft.address !== '';
  const firstStop = drafts.findIndex(mayBeStop);
  const isAside = (draft: Draft, at: number): boolean =>
    at < firstStop || isTotal(draft) || (draft.sender !== undefined && !mayBeStop(draft));
  return {
    drafts: drafts.filter((draft, at) => !isAside(draft, at)),
    headings: [
      ...drafts.filter(isAside).map(({ source }) => source),
      ...messages.filter(({ isNotice }) => isNotice).map(({ text }) => text),
    ],
  };
}

/** The sum under a list, as in "Total: 18 cakes". */
function isTotal(draft: Draft): boolean {
  return /^\W*(?:grand |sub-?)?total\P{L}*?\d/iu.test(draft.source) && !hasStopDetails(draft);
}

function hasStopDetails({ phones, postalCodes, units, address }: Draft): boolean {
  return (
    [phones, postalCodes, units].some((values) => values.length > 0) || /^(\d|blk)/i.test(address)
  );
}
