import {
  formatPhone,
  formatTimeWindow,
  isSamePoint,
  optionalField,
  parseTimeWindow,
  placeSchema,
  stopFields,
  stopListProblemSchema,
  stopListRowSchema,
  timeWindowField,
  type Place,
  type StopListRow,
} from '@hantar/core';
import { z } from 'zod';
import { draftStopSchema, type DraftStop } from '../draft/draft.ts';
import { oncePer } from '../once-per.ts';

export const TEXT_FIELDS = [
  'contactName',
  'contactPhone',
  'unit',
  'note',
  'reference',
  'item',
  'window',
] as const;
export type TextField = (typeof TEXT_FIELDS)[number];
export type RowField = TextField | 'place' | 'row';

const RULES = { ...stopFields.shape, window: optionalField(timeWindowField) };

/** A pasted row as the customer has corrected it so far. */
export const reviewRowSchema = z.object({
  ...stopListRowSchema.pick({ source: true, address: true, candidates: true }).shape,
  ...draftStopSchema.omit({ line: true, lat: true, lng: true, postalCode: true, approximate: true })
    .shape,
  /** Its place in the list as pasted, from 1. */
  number: z.int(),
  place: placeSchema.nullable(),
  /** What the server doubted, in the fields that the customer has not touched since. */
  doubts: z.array(stopListProblemSchema),
  /** Such rows come first, and keep that place once fixed, so that none moves while it is typed in. */
  wasFaulty: z.boolean().default(false),
  unused: z.array(z.string()).default([]),
  /** What the customer has typed and chosen, which holds when the list is read again. */
  typed: z.partialRecord(z.enum(TEXT_FIELDS), z.string()).default({}),
  isPlaceChosen: z.boolean().optional(),
});
export type ReviewRow = z.infer<typeof reviewRowSchema>;

export function reviewRowOf(row: StopListRow, number: number, id: string): ReviewRow {
  const { source, address, candidates, place, unused } = row;
  return {
    id,
    number,
    source,
    address,
    candidates,
    place,
    contactName: row.contactName ?? '',
    contactPhone: formatPhone(row.contactPhone ?? ''),
    unit: row.unit ?? undefined,
    note: row.note ?? undefined,
    reference: row.reference ?? undefined,
    item: row.item ?? undefined,
    window: row.window ?? undefined,
    doubts: row.problems,
    wasFaulty: row.problems.length > 0,
    unused,
    typed: {},
  };
}

export function textOf(row: ReviewRow, field: TextField): string {
  if (field !== 'window') return row[field] ?? '';
  return row.typed.window ?? (row.window ? formatTimeWindow(row.window) : '');
}

/** One question may stand beside two fields, and an answer in either settles it. */
export function withoutDoubt(row: ReviewRow, field: RowField): ReviewRow {
  const settled = row.doubts.filter((doubt) => doubt.field === field).map(({ message }) => message);
  return { ...row, doubts: row.doubts.filter(({ message }) => !settled.includes(message)) };
}

export function withText(row: ReviewRow, field: TextField, text: string): ReviewRow {
  const value = field === 'window' ? (parseTimeWindow(text) ?? undefined) : text;
  return { ...withoutDoubt(row, field), [field]: value, typed: { ...row.typed, [field]: text } };
}

/** Finding a row's address keeps the unit that was read. Another address brings its own. */
export function withPlace(row: ReviewRow, place: Place): ReviewRow {
  const unit = row.place ? place.unit : (row.unit ?? place.unit);
  return {
    ...withoutDoubt(row, 'place'),
    place: placeSchema.parse(place),
    unit,
    typed: unit === row.unit ? row.typed : { ...row.typed, unit: unit ?? '' },
    isPlaceChosen: true,
  };
}

/** A row that was read again, with what the customer had done to it. */
export function withCorrections(row: ReviewRow, earlier: ReviewRow): ReviewRow {
  const placed =
    earlier.isPlaceChosen && earlier.place
      ? withPlace(row, { ...earlier.place, unit: row.unit })
      : row;
  return TEXT_FIELDS.reduce((corrected, field) => {
    const text = earlier.typed[field];
    return text === undefined ? corrected : withText(corrected, field, text);
  }, placed);
}

/** What is wrong with a row, by field. */
export const faultsOf = oncePer((row: ReviewRow): Partial<Record<RowField, string>> => {
  const faults: Partial<Record<RowField, string>> = {};
  for (const field of TEXT_FIELDS) {
    const [issue] = RULES[field].safeParse(textOf(row, field)).error?.issues ?? [];
    if (issue) faults[field] = issue.message;
  }
  for (const { field, message } of row.doubts) faults[field] = message;
  return faults;
});

export function hasFaults(row: ReviewRow): boolean {
  return Object.keys(faultsOf(row)).length > 0;
}

/** Whether a row is at the same place as the one before it. */
export function repeats(row: ReviewRow, previous: ReviewRow | undefined): boolean {
  return Boolean(row.place && previous?.place && isSamePoint(row.place, previous.place));
}

/** What must be fixed in these rows before they are added, or null. */
export function reviewProblem(rows: ReviewRow[]): string | null {
  const faulty = rows.find(hasFaults);
  if (faulty) return `Fix or remove row ${faulty.number}.`;
  const repeat = rows.find((row, index) => repeats(row, rows[index - 1]));
  return repeat ? `Merge or remove row ${repeat.number}.` : null;
}

/** The stop of a row that has no problem left. */
export function stopOf(row: ReviewRow): DraftStop {
  const { id, window, ...details } = row;
  return { ...stopFields.parse({ ...row.place, ...details }), id, window, approximate: false };
}

export function titleOf({ place, address }: ReviewRow): string {
  if (!place) return address ?? 'No address';
  const { line, postalCode = '' } = place;
  return line.includes(postalCode) ? line : `${line}, ${postalCode}`;
}

/** Pasted text for reading back, with a spreadsheet's cells set apart and its empty ones left out. */
export function tidySource(source: string): string {
  return source.trim().replace(/\t+|[,;]{2,}/g, ' · ');
}
