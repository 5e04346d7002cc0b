import { createHash } from 'node:crypto';
import type { ColumnChoices, ColumnRole, StopTable } from '@hantar/core';
import { roleNamed } from '../words/labels.ts';
import { piecesOf } from '../words/line.ts';
import type { PieceKind } from '../words/piece.ts';
import { isBlank, plainNumber } from '../words/plain.ts';
import type { Row } from './grid.ts';
import { withParties } from './parties.ts';

const SAMPLES = 12;
const SAMPLE_LENGTH = 120;
/** The share of a column's cells that must look alike. Many names and products are in no vocabulary. */
const ALIKE = 0.4;

export type Column = StopTable['columns'][number] & { at: number };

export interface Table {
  key: string;
  columns: Column[];
}

/** The role of a cell with such a piece. The first that it has decides. */
const ROLE_OF_PIECE: [PieceKind, ColumnRole][] = [
  ['street', 'address'],
  ['phone', 'phone'],
  ['postalCode', 'postalCode'],
  ['unit', 'unit'],
  ['reference', 'reference'],
  ['note', 'note'],
  ['window', 'window'],
  ['pair', 'window'],
  ['item', 'item'],
  ['counted', 'item'],
  ['detail', 'building'],
  ['premises', 'building'],
  ['name', 'name'],
];

/** "Name" and "Order" head order numbers in some sheets, "Contact" phones, and "Ship to" people. */
const MAY_ALSO_HEAD: Partial<Record<ColumnRole, ColumnRole[]>> = {
  name: ['reference', 'phone', 'address', 'window'],
  item: ['reference'],
  address: ['name'],
};

/** What a cell looks like, whatever its heading. */
export function roleOfCell(cell: string): ColumnRole | undefined {
  const kinds = piecesOf(plainNumber(cell.slice(0, SAMPLE_LENGTH)))
    // A count, a price or a date is no note.
    .filter(({ kind, text }) => kind !== 'note' || /\p{L}/u.test(text))
    .map(({ kind }) => kind);
  return ROLE_OF_PIECE.find(([kind]) => kinds.includes(kind))?.[1];
}

/** Whether a row names columns, and is not a stop or a line of labelled values. */
export function isHeadingRow({ cells }: Row): boolean {
  const texts = [...cells.values()];
  if (texts.some((text) => /^\+?\d{6,}$/.test(text))) return false;
  const isValue = (text: string): boolean => /^[^(]*(\d{3}|: ?\S)/.test(text);
  if (texts.length < 2 || texts.filter(isValue).length > texts.length / 10) return false;
  const roles = new Set(texts.map(roleNamed));
  return (
    (['name', 'phone', 'address', 'postalCode'] as const).filter((role) => roles.has(role)).length >
    1
  );
}

/** What each column holds: by the customer's choice, else by its heading, else by its cells. */
export function tableOf(headings: Row | undefined, rows: Row[], choices: ColumnChoices): Table {
  const samples = new Map([...(headings?.cells.keys() ?? [])].map((at) => [at, [] as string[]]));
  for (const { cells } of rows) {
    cells.forEach((cell, at) => {
      const seen = samples.get(at) ?? [];
      if (seen.length < SAMPLES && !isBlank(cell)) samples.set(at, [...seen, cell]);
    });
  }
  const columns = [...samples]
    .sort(([a], [b]) => a - b)
    .map(([at, cells]) => {
      const heading = headings?.cells.get(at) ?? '';
      const [named, seeming] = [roleNamed(heading), commonRole(cells)];
      const role = (named && MAY_ALSO_HEAD[named]?.find((other) => other === seeming)) ?? named;
      return { at, heading, cells, seeming, role };
    });

  const headed = new Set(columns.map(({ role }) => role));
  for (const column of columns) {
    const isForDriver = column.seeming === 'note' || column.seeming === 'building';
    if (isForDriver || !headed.has(column.seeming)) column.role ??= column.seeming;
  }
  const guessed = columns.map(({ at, heading, cells, role }, index): Column => {
    const next = columns[index + 1];
    const isNumber = cells.length > 0 && cells.every((cell) => /^\d{1,4}[a-z]?$/i.test(cell));
    const precedesRoad =
      next?.role === 'address' && !next.cells.some((cell) => /^(\d|blk|block)/i.test(cell));
    const otherwise = index > 0 && isNumber && precedesRoad ? 'block' : 'unused';
    return {
      at,
      heading,
      sample: cells[0]?.slice(0, SAMPLE_LENGTH) ?? '',
      role: role ?? otherwise,
    };
  });

  const key = headings ? keyOf(guessed) : '';
  const chosen = (column: Column, index: number): Column => ({
    ...column,
    role: choices[key]?.[index] ?? column.role,
  });
  return { key, columns: withParties(guessed).map(chosen) };
}

function keyOf(columns: Column[]): string {
  const headings = columns.map(({ heading }) => heading.toLowerCase()).join('\t');
  return createHash('sha256').update(headings.trimEnd()).digest('hex').slice(0, 16);
}

function commonRole(cells: string[]): ColumnRole | undefined {
  const roles = cells.flatMap((cell) => roleOfCell(cell) ?? []);
  const count = (role: ColumnRole): number => roles.filter((other) => other === role).length;
  return roles
    .toSorted((a, b) => count(b) - count(a))
    .find((role) => count(role) >= ALIKE * cells.length);
}
