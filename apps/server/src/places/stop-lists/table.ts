import { parsePhone, parseUnit } from '@hantar/core';
import Papa from 'papaparse';
import type { Draft } from './draft.ts';
import { fieldNamed, type Field } from './labels.ts';

const DELIMITERS = ['\t', ';', ',', '|'];
const FLOOR = /^(floor|level|storey)( no\.?)?$/i;
const RECIPIENT = /recipient|receiver|consignee|shipping|delivery/i;

export interface Row {
  source: string;
  cells: string[];
}

/** What each column holds, where its heading says. */
export type Columns = Column[];
type Column = Field | 'floor' | undefined;

/** The rows that are not blank, if the text came from a spreadsheet. */
export function rowsOf(text: string): Row[] | undefined {
  const tables = DELIMITERS.filter((delimiter) => text.includes(delimiter)).map((delimiter) => ({
    delimiter,
    rows: parseRows(text, delimiter),
  }));
  const headed = tables.find(({ rows }) => rows.some((row) => columnsOf(row)));
  if (headed) return headed.rows;
  // Without headings, commas alone may be punctuation. Tabs and quoted cells are a sheet's marks.
  return tables.find(({ delimiter, rows }) => {
    const isMarked =
      delimiter === '\t' || text.includes(`${delimiter}"`) || text.includes(`"${delimiter}`);
    const wide = rows.filter(({ cells }) => cells.filter(Boolean).length > 2);
    return isMarked && wide.length >= rows.length / 2;
  })?.rows;
}

/** The columns that a row of headings names, or undefined for any other row. */
export function columnsOf({ cells }: Row): Columns | undefined {
  if (cells.some((cell) => /\d{3}/.test(cell))) return undefined;
  const columns = withoutBuyer(
    cells.map((cell) => (FLOOR.test(cell) ? 'floor' : fieldNamed(cell))),
    cells,
  );
  const named = columns.filter(Boolean);
  const hasPlace = named.includes('address') || named.includes('postalCode');
  return hasPlace && new Set(named).size >= 2 && !/:./.test(cells[0] ?? '') ? columns : undefined;
}

/** A shop's sheet may name both who ordered and who receives. The driver meets the second. */
function withoutBuyer(columns: Columns, headings: string[]): Columns {
  const isRecipients = (at: number): boolean => RECIPIENT.test(headings[at] ?? '');
  return columns.map((column, at) => {
    const isContact = column === 'name' || column === 'phone';
    // A column headed "Contact" may hold the only phone numbers.
    if (/^contact$/i.test(headings[at] ?? '')) return column;
    const hasRival = columns.some((other, index) => other === column && isRecipients(index));
    return isContact && hasRival && !isRecipients(at) ? undefined : column;
  });
}

export function draftOfRow({ source, cells }: Row, columns: Columns): Draft {
  // A column headed "Contact" holds names in some sheets and numbers in others.
  const fieldOf = (cell: string, at: number): Column => {
    if (columns.includes('phone')) return columns[at];
    const isPhone = columns[at]
      ? columns[at] === 'name' && /^\P{L}*\d\P{L}*$/u.test(cell)
      : parsePhone(plainNumber(cell)) !== null;
    return isPhone ? 'phone' : columns[at];
  };
  const valuesOf = (field: Column): string[] =>
    cells.filter((cell, at) => fieldOf(cell, at) === field && !/^(-*|n\/?a|nil|null)$/i.test(cell));
  const [floor] = valuesOf('floor');
  return {
    source,
    name: valuesOf('name').join(' '),
    phones: valuesOf('phone').flatMap((cell) => plainNumber(cell).split(/[/,;\n]| or /)),
    address: [...valuesOf('block'), valuesOf('address').join(', ')].join(' ').trim(),
    units: valuesOf('unit').map((unit) => (floor && !parseUnit(unit) ? `${floor}-${unit}` : unit)),
    postalCodes: valuesOf('postalCode').map(plainNumber),
    note: valuesOf('note').join(', '),
  };
}

/** Undoes what a spreadsheet does to digits: 238,801 and 238801.0, or '048583 and ="048583". */
export function plainNumber(cell: string): string {
  const bare = cell
    .replace(/^'(?=[+\d])|^="(.*)"$/, '$1')
    .replace(/^(\d{5,}|\d+(?:,\d{3})+)\.00?$/, '$1');
  return /^\d{1,3}([,.' ])\d{3}(?:\1\d{3})*$/.test(bare) ? bare.replace(/\D/g, '') : bare;
}

function parseRows(text: string, delimiter: string, quoteChar = '"'): Row[] {
  const rows: Row[] = [];
  let start = 0;
  let hasStrayQuote = false;
  Papa.parse<string[]>(text, {
    delimiter,
    quoteChar,
    newline: '\n',
    step({ data, errors, meta }) {
      hasStrayQuote ||= errors.length > 0;
      const source = text.slice(start, meta.cursor).replace(/\n$/, '');
      start = meta.cursor;
      if (/[\p{L}\d]/u.test(source)) rows.push({ source, cells: data.map((cell) => cell.trim()) });
    },
  });
  // A quote that never closes would swallow the rows after it, so then quotes are only text.
  return hasStrayQuote && quoteChar === '"' ? parseRows(text, delimiter, '\0') : rows;
}
