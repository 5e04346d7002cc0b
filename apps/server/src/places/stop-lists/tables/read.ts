import { setImmediate } from 'node:timers/promises';
import { Refusal, type ColumnChoices, type ColumnRole } from '@hantar/core';
import { UNCLEAR_ROW } from '../text/assemble.ts';
import { isTypedEntry } from '../text/lines.ts';
import { entryOfLine } from '../text/read.ts';
import { hasPlace, requireFewStops, type Entry, type Reading } from '../words/entry.ts';
import { isTotal, plainNumber } from '../words/plain.ts';
import { isHeadingRow, roleOfCell, tableOf, type Table } from './columns.ts';
import { rowsOf, type Row } from './grid.ts';
import { byOrder } from './orders.ts';
import { entryOfRow } from './row.ts';

const DELIMITERS = ['\t', ';', ',', '|'];
const MAX_COLUMNS = 200;
/** As in Excel. */
const MAX_CELL_LENGTH = 32_767;

/** For each sort of cell that cannot be mistaken, the columns in which it is out of place. */
const MISPLACED_IN: Partial<Record<ColumnRole, ColumnRole[]>> = {
  name: ['phone', 'postalCode'],
  phone: ['address', 'unit', 'item', 'window'],
  address: ['phone', 'postalCode', 'block', 'window'],
  unit: ['name', 'phone', 'postalCode', 'note', 'item'],
  postalCode: ['name', 'unit', 'item', 'window'],
};

/** The rows under one row of headings, or above the first. */
interface Section {
  headings?: Row;
  rows: Row[];
}

/** Reads text that came from a spreadsheet, and gives undefined for any other. */
export async function readTables(
  text: string,
  choices: ColumnChoices = {},
): Promise<Reading | undefined> {
  const grids = DELIMITERS.filter((delimiter) => text.includes(delimiter)).map((delimiter) => {
    const rows = rowsOf(text, delimiter);
    return { delimiter, rows, width: headedWidth(rows) };
  });
  const [widest] = grids.toSorted((a, b) => b.width - a.width);
  if (widest?.width) return readSections(sectionsOf(requireNarrow(widest.rows)), choices);

  // Without headings, commas alone may be punctuation. Quoted cells are a sheet's mark.
  const bare = grids.find(
    ({ delimiter, rows }) => (delimiter !== ',' || /,"|",/.test(text)) && hasColumns(rows),
  );
  return bare && readSections([{ rows: bare.rows }], choices);
}

/** How many headings there are. "Send me your name, phone, address" in a chat heads no rows of cells. */
function headedWidth(rows: Row[]): number {
  const at = rows.findIndex(isHeadingRow);
  const below = rows.slice(at + 1);
  const wide = below.filter(({ cells }) => cells.size > 1);
  return wide.length < below.length / 3 ? 0 : (rows[at]?.cells.size ?? 0);
}

function requireNarrow(rows: Row[]): Row[] {
  if (rows.some(({ cells }) => [...cells.values()].some((cell) => cell.length > MAX_CELL_LENGTH))) {
    throw new Refusal(
      'too_large',
      'That list has a cell longer than a spreadsheet allows.',
      'text',
    );
  }
  if (new Set(rows.flatMap(({ cells }) => [...cells.keys()])).size <= MAX_COLUMNS) return rows;
  const message = `That list has over ${MAX_COLUMNS} columns. Remove those that a driver does not need.`;
  throw new Refusal('too_large', message, 'text');
}

/** Whether rows that have no headings keep their names, phones and addresses in columns. */
function hasColumns(rows: Row[]): boolean {
  const wide = rows.filter(({ cells }) => cells.size > 2);
  if (wide.length < 2 || wide.length < rows.length / 2) return false;
  const typed = wide.filter(({ cells: [first] }) => first && isTypedEntry(first[1]));
  if (typed.length > wide.length / 2) return false;
  const table = tableOf(undefined, requireNarrow(wide), {});
  const count = (wanted: ColumnRole): number =>
    table.columns.filter(({ role }) => role === wanted).length;
  const hasParts =
    count('name') === 1 && count('phone') > 0 && count('address') + count('postalCode') > 0;
  // With no heading to say that a column is of no use, its words could be a part of the address.
  const hasStrayWords = table.columns.some(
    ({ role, sample }) => role === 'unused' && /\p{L}/u.test(sample),
  );
  return hasParts && !hasStrayWords;
}

function sectionsOf(rows: Row[]): Section[] {
  const sections: Section[] = [{ rows: [] }];
  for (const row of rows) {
    if (isHeadingRow(row)) sections.push({ headings: row, rows: [] });
    else sections.at(-1)?.rows.push(row);
  }
  return sections;
}

async function readSections(sections: Section[], choices: ColumnChoices): Promise<Reading> {
  const [entries, headings]: [Entry[], string[]] = [[], []];
  const tables = new Map<string, Table>();
  const recipients = new Set<string>();
  for (const section of sections) {
    const isPreface = !section.headings && sections.length > 1;
    const body = section.rows.filter(({ cells }) => cells.size > 1);
    const table = isPreface ? undefined : tableOf(section.headings, body, choices);
    if (table && !tables.has(table.key)) tables.set(table.key, table);
    if (section.headings) headings.push(section.headings.source);

    const found: Entry[] = [];
    for (const row of section.rows) {
      const entry =
        table && fits(row, table, choices)
          ? entryOfRow(row, table.columns)
          : await strayEntry(row, table);
      const mayBeAside = isPreface || isTotal(row.source);
      if (entry && (!mayBeAside || (hasPlace(entry) && hasPhone(entry)))) found.push(entry);
      else headings.push(row.source);
      if (entry && !mayBeAside && hasPlace(entry) && !entry.closedAs) {
        requireFewStops(
          recipients.add(entry.reference || [entry.phones, entry.address].join()).size,
        );
      }
      await setImmediate();
    }
    for (const entry of byOrder(found)) {
      const isOrder = entry.name !== '' && (entry.reference !== '' || entry.items.length > 0);
      if (isOrder || hasPlace(entry) || hasPhone(entry) || roleOfCell(entry.name) === 'name')
        entries.push(entry);
      else headings.push(entry.source);
    }
  }
  return { entries, headings, tables: [...tables.values()], openings: [] };
}

function hasPhone({ phones }: Entry): boolean {
  return phones.some((phone) => /\d{4}/.test(phone));
}

/** A row is out of line when a comma went unquoted, or a cell was skipped or put in the wrong column. */
function fits({ cells }: Row, { key, columns }: Table, choices: ColumnChoices): boolean {
  const lastHeaded = columns.findLastIndex(({ heading }) => heading);
  return columns.every(({ at, role }, index) => {
    const cell = cells.get(at);
    // With no headings, a row without its item may have closed up over a missing name.
    const isGuessedItem = !key && !choices[key] && role === 'item';
    if (isGuessedItem && (!cell || roleOfCell(cell) === 'window')) return false;
    if (!cell || choices[key]?.[index]) return true;
    if (key && index > lastHeaded) return !/\p{L}|\d\d-\d|\d{5}/u.test(cell) || columns.length > 8;
    const seeming = role === 'unused' && key ? undefined : roleOfCell(cell);
    if (seeming && role === 'unused') return false;
    if (seeming === 'address' && role === 'name') return !/\d/.test(cell);
    return !(seeming && MISPLACED_IN[seeming]?.includes(role));
  });
}

/** Reads a row by its words alone, which cannot tell a buyer from a recipient, or a letterhead from a stop. */
async function strayEntry(
  { source, cells }: Row,
  table: Table | undefined,
): Promise<Entry | undefined> {
  const entry = await entryOfLine([...cells.values()].map(plainNumber).join('\t'));
  const isUnclear = table?.columns.some(({ role }) => /^(buyer|status)/.test(role)) ?? true;
  return (
    entry && { ...entry, source, doubts: isUnclear ? [...entry.doubts, UNCLEAR_ROW] : entry.doubts }
  );
}
