import { stripVTControlCharacters } from 'node:util';
import { MAX_STOP_LIST_ROWS, Refusal, STOP_LIST_TOO_LONG } from '@hantar/core';
import { draftOf } from './assemble.ts';
import { messagesOf, type Message } from './chat.ts';
import type { Draft, Reading } from './draft.ts';
import { passagesOf } from './lines.ts';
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
      reading.drafts.push(draftOfRow(row, columns));
    } else {
      // No headings, or cells that do not line up with them, as when a comma went unquoted.
      const pieces =
        filled.length > 1
          ? piecesOfCells(filled.map(plainNumber), isPlace)
          : piecesOfLine(filled.join(), isPlace);
      const draft = draftOf(row.source, pieces, isPlace);
      const mayBeTitle = at < firstHeadings || (reading.drafts.length === 0 && filled.length === 1);
      if (mayBeTitle && !hasStopDetails(draft)) reading.headings.push(row.source);
      else reading.drafts.push(draft);
    }
  }
  return reading;
}

function readMessages(messages: Message[], isPlace: IsPlace): Reading {
  const headings = messages.filter(({ isNotice }) => isNotice).map(({ text }) => text);
  const drafts = messages
    .filter(({ isNotice }) => !isNotice)
    .flatMap(({ text }) => passagesOf(text, isPlace))
    .map(({ source, pieces }) => draftOf(source, pieces, isPlace));
  const firstStop = drafts.findIndex((draft) => hasStopDetails(draft) || draft.address);
  const titles = drafts.splice(0, Math.max(0, firstStop)).map(({ source }) => source);
  return { drafts, headings: [...titles, ...headings] };
}

function hasStopDetails({ phones, postalCodes, units, address }: Draft): boolean {
  return (
    [phones, postalCodes, units].some((values) => values.length > 0) || /^(\d|blk)/i.test(address)
  );
}
