import Papa from 'papaparse';
import { MapError } from '../map-error.ts';
import type { Input } from './input.ts';
import type { Skipped } from './skipped.ts';

export interface Layout<Column extends string> {
  /** Each column's usual titles in lower-case letters and digits, the preferred one first. */
  titles: Record<Column, string[]>;
  /** The file must have one column out of each list. */
  required: NoInfer<Column>[][];
  /** The header to assume for a file that opens in a known way without one. */
  untitled?: { opening: RegExp; delimiter: string; cells: string[] };
}

export interface Row<Column extends string> {
  /** As a spreadsheet counts it. */
  number: number;
  /** The tidied text of a cell. It is empty when the file lacks the column or the value. */
  cell(column: Column): string;
}

interface Header<Column> {
  delimiter: string;
  row: number;
  cells: string[];
  positions: Map<Column, number>;
  missing: Column[][];
}

const DELIMITERS = [',', ';', '\t', '|'];
/** Exports often put a title or notes above the header. */
const ROWS_SEARCHED_FOR_HEADER = 20;
const NO_VALUE = /^(nil|null|n\/a|-)$/i;

/** The rows of a delimited file, with its columns found by their titles. */
export function readTable<Column extends string>(
  input: Input,
  layout: Layout<Column>,
  skipped: Skipped,
): Row<Column>[] {
  const text = decode(input).replace(/\r\n?/g, '\n');
  const header = findHeader(input.name, text, layout);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: header.delimiter });
  const [error] = errors;
  if (error) {
    const row = (error.row ?? 0) + 1;
    throw new MapError(`${input.name} is truncated or damaged at row ${row}: ${error.message}.`);
  }
  const lastRow = data.at(-1) ?? [];
  if (lastRow.length < header.cells.length && !isBlank(lastRow)) {
    throw new MapError(`${input.name} is truncated: it ends partway through row ${data.length}.`);
  }

  return data.flatMap((cells, index) => {
    if (index <= header.row || isBlank(cells)) return [];
    const number = index + 1;
    if (!isBlank(cells.slice(header.cells.length))) {
      skipped.add('with more cells than the header', `row ${number}`);
      return [];
    }
    return { number, cell: (column) => tidy(cells[header.positions.get(column) ?? -1] ?? '') };
  });
}

function decode({ name, bytes }: Input): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new MapError(`${name} is not UTF-8 text. Save it as "CSV UTF-8".`, { cause });
  }
}

function findHeader<Column extends string>(
  name: string,
  text: string,
  layout: Layout<Column>,
): Header<Column> {
  const { untitled } = layout;
  if (untitled?.opening.test(text)) {
    return { ...untitled, row: -1, ...matchTitles(untitled.cells, layout) };
  }
  const [best] = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: ROWS_SEARCHED_FOR_HEADER }).data.map(
      (cells, row) => ({ delimiter, row, cells, ...matchTitles(cells, layout) }),
    ),
  ).sort((a, b) => a.missing.length - b.missing.length);
  if (!best) throw new MapError(`${name} is empty.`);
  if (best.missing.length === 0) return best;

  const wanted = best.missing.map((columns) =>
    columns.map((column) => `"${layout.titles[column][0]}"`).join(' or '),
  );
  const seen = JSON.stringify(best.cells.join(best.delimiter).slice(0, 120));
  throw new MapError(`${name} has no column titled ${wanted.join(', nor ')}. Its header: ${seen}`);
}

function matchTitles<Column extends string>(
  cells: string[],
  { titles, required }: Layout<Column>,
): Pick<Header<Column>, 'positions' | 'missing'> {
  const found = cells.map((cell) => cell.toLowerCase().replace(/\(.*\)|[^a-z0-9]/g, ''));
  const positions = new Map<Column, number>();
  for (const column in titles) {
    const title = titles[column].find((usual) => found.includes(usual));
    if (title !== undefined) positions.set(column, found.indexOf(title));
  }
  const missing = required.filter((columns) => !columns.some((column) => positions.has(column)));
  return { positions, missing };
}

function isBlank(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

function tidy(cell: string): string {
  const text = cell.normalize('NFKC').replace(/\s+/g, ' ').trim();
  return NO_VALUE.test(text) ? '' : text;
}
