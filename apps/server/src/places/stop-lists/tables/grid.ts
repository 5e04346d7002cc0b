import Papa from 'papaparse';
import { requireFewLines } from '../words/entry.ts';
import { hasWords } from '../words/plain.ts';

export interface Row {
  source: string;
  /** The cells that hold anything, by their column, so that padding costs nothing further on. */
  cells: Map<number, string>;
}

/** The rows that are not blank. */
export function rowsOf(text: string, delimiter: string, quoteChar = '"'): Row[] {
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
      if (!hasWords(source)) return;
      const cells = new Map<number, string>();
      data.forEach((cell, column) => {
        if (cell && hasWords(cell)) cells.set(column, cell.trim().replace(/^"(.*)"$/, '$1'));
      });
      requireFewLines(rows.push({ source, cells }));
    },
  });
  // A quote that never closes would swallow the rows after it, so then quotes are only text.
  return hasStrayQuote && quoteChar === '"' ? rowsOf(text, delimiter, '\0') : rows;
}
