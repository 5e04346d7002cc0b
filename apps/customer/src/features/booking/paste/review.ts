import {
  formatPhone,
  isSamePoint,
  placeSchema,
  stopFields,
  stopListProblemSchema,
  stopListRowSchema,
  type Place,
  type StopListRow,
} from '@hantar/core';
import { z } from 'zod';
import { draftStopSchema, type DraftStop } from '../draft/draft.ts';
import { oncePer } from '../once-per.ts';

export const TEXT_FIELDS = ['contactName', 'contactPhone', 'unit', 'note'] as const;
export type TextField = (typeof TEXT_FIELDS)[number];
export type RowField = TextField | 'place';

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
});
export type ReviewRow = z.infer<typeof reviewRowSchema>;

export function reviewRowOf(row: StopListRow, number: number, id: string): ReviewRow {
  const { source, address, candidates, place } = row;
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
    doubts: row.problems,
  };
}

export function withText(row: ReviewRow, field: TextField, text: string): ReviewRow {
  return { ...row, [field]: text, doubts: row.doubts.filter((doubt) => doubt.field !== field) };
}

export function withPlace(row: ReviewRow, place: Place): ReviewRow {
  const doubts = row.doubts.filter(({ field }) => field !== 'place');
  return { ...row, place: placeSchema.parse(place), unit: row.unit ?? place.unit, doubts };
}

export function withPinConfirmed(row: ReviewRow): ReviewRow {
  return row.place?.approximate ? withPlace(row, { ...row.place, approximate: false }) : row;
}

/** What is wrong with a row, by field. An approximate pin is not a fault, but awaits confirming. */
export const faultsOf = oncePer((row: ReviewRow): Partial<Record<RowField, string>> => {
  const faults: Partial<Record<RowField, string>> = {};
  for (const field of TEXT_FIELDS) {
    const [issue] = stopFields.shape[field].safeParse(row[field]).error?.issues ?? [];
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

/** What must be fixed in these rows before their pins are confirmed and they are added, or null. */
export function reviewProblem(rows: ReviewRow[]): string | null {
  const faulty = rows.find(hasFaults);
  if (faulty) return `Fix or remove row ${faulty.number}.`;
  const repeat = rows.find((row, index) => repeats(row, rows[index - 1]));
  return repeat ? `Merge or remove row ${repeat.number}.` : null;
}

/** The stop of a row that has no problem left. */
export function stopOf(row: ReviewRow): DraftStop {
  return { ...stopFields.parse({ ...row.place, ...row }), id: row.id, approximate: false };
}

export function titleOf({ place, address }: ReviewRow): string {
  return place?.line ?? address ?? 'No address';
}

/** Pasted text for reading back, with a spreadsheet's cells set apart and its empty ones left out. */
export function tidySource(source: string): string {
  return source.trim().replace(/\t+/g, ' · ');
}
