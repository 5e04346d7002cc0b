import { z } from 'zod';
import { timeWindowSchema } from '../fields/window.ts';
import type { Endpoints } from './endpoint.ts';
import { placeSchema } from './places.ts';

export const MAX_STOP_LIST_ROWS = 200;
/** In UTF-8. */
export const MAX_STOP_LIST_BYTES = 100_000;
export const MAX_STOP_FILE_BYTES = 1_000_000;

export const STOP_LIST_TOO_LONG = `That list has over ${MAX_STOP_LIST_ROWS} rows. Use a shorter one.`;
export const STOP_LIST_TOO_LARGE = `That list is over ${MAX_STOP_LIST_BYTES / 1000} KB. Use a shorter one.`;
export const STOP_FILE_TOO_LARGE = `That file is over ${MAX_STOP_FILE_BYTES / 1e6} MB. Save only the rows to deliver, and try again.`;

/** The text of a list. The app checks it before sending; only the server can count its rows. */
export const stopListTextSchema = z
  .string('Paste a list of stops.')
  .regex(/\S/, 'Paste a list of stops.')
  .refine(
    (text) => new TextEncoder().encode(text).length <= MAX_STOP_LIST_BYTES,
    STOP_LIST_TOO_LARGE,
  );

/** What a table's column can be read as. */
export const columnRoleSchema = z.enum([
  'name',
  'phone',
  'address',
  'block',
  'floor',
  'unit',
  'postalCode',
  'building',
  'note',
  'reference',
  'item',
  'quantity',
  'window',
  'status',
  'buyerName',
  'buyerPhone',
  'unused',
]);
export type ColumnRole = z.infer<typeof columnRoleSchema>;

/** The roles that a customer chose: by a table's `key`, and then by the place in its `columns`. */
export const columnChoicesSchema = z.record(z.string(), z.record(z.string(), columnRoleSchema));
export type ColumnChoices = z.infer<typeof columnChoicesSchema>;

/** The three things that every stop has. */
export const stopPartSchema = z.enum(['name', 'phone', 'address']);
export type StopPart = z.infer<typeof stopPartSchema>;

export const stopListInputSchema = z.object({
  text: stopListTextSchema.optional(),
  /** A CSV, TSV, TXT or XLSX file, in place of `text`. */
  file: z.base64('Send the file in Base64.').optional(),
  /** The file's name, for messages. Its kind is told from its content. */
  name: z.string().max(255).optional(),
  /** The sheet of a workbook to read. The default is the first that has stops. */
  sheet: z.string().optional(),
  /** Answers a reply's `openings`. */
  opensWith: stopPartSchema.optional(),
  columns: columnChoicesSchema.optional(),
});
export type StopListInput = z.infer<typeof stopListInputSchema>;

/** Why a row needs the customer's attention. */
export const stopListProblemSchema = z.object({
  code: z.enum([
    'no_name',
    'unclear_name',
    'no_phone',
    'bad_phone',
    'several_phones',
    'bad_unit',
    'long_note',
    'no_address',
    'several_addresses',
    'address_not_found',
    'unknown_postal_code',
    'postal_code_mismatch',
    'ambiguous',
    'unserved',
    'too_long',
    'bad_window',
    'unclear_row',
    'second_thoughts',
  ]),
  /** The field to fix, or `row` when the customer must say that its fields belong together. */
  field: z.enum([
    'contactName',
    'contactPhone',
    'unit',
    'note',
    'reference',
    'item',
    'window',
    'place',
    'row',
  ]),
  /** A sentence to show beside that field. */
  message: z.string(),
  /** Likely values for the field, such as a chat message's sender, for the customer to choose from. */
  suggestions: z.array(z.string()).optional(),
});
export type StopListProblem = z.infer<typeof stopListProblemSchema>;

export const stopListRowSchema = z.object({
  /** The row or message as it was pasted. */
  source: z.string(),
  contactName: z.string().nullable(),
  /** In E.164. Null when it is missing or is not a phone number. */
  contactPhone: z.string().nullable(),
  unit: z.string().nullable(),
  note: z.string().nullable(),
  reference: z.string().nullable(),
  item: z.string().nullable(),
  window: timeWindowSchema.nullable(),
  /** The row's words that went into no field, such as a greeting. */
  unused: z.array(z.string()),
  /** The address as it was read, to start a search from. */
  address: z.string().nullable(),
  /** Null unless the row names exactly one place. */
  place: placeSchema.nullable(),
  /** Places to choose from when `place` is null, best first. */
  candidates: z.array(placeSchema),
  /** Empty when the row is ready to book. */
  problems: z.array(stopListProblemSchema),
});
export type StopListRow = z.infer<typeof stopListRowSchema>;

export const stopTableSchema = z.object({
  /** The same for every table with these headings, and empty for a table that has none. */
  key: z.string(),
  columns: z.array(z.object({ heading: z.string(), sample: z.string(), role: columnRoleSchema })),
});
export type StopTable = z.infer<typeof stopTableSchema>;

export const stopListSchema = z.object({
  /** One for each stop, in the order written. */
  rows: z.array(stopListRowSchema),
  /** All that is not a stop: titles, column headings, totals, small talk and closed orders. */
  headings: z.array(z.string()),
  /** Cancelled, refunded and fulfilled orders, each with the line of `headings` that names it. */
  setAside: z.array(z.object({ heading: z.string(), row: stopListRowSchema })),
  /** How the columns were read, if there are any. */
  tables: z.array(stopTableSchema),
  /** A workbook's sheets, and the one that was read. */
  workbook: z.object({ sheets: z.array(z.string()), sheet: z.string() }).optional(),
  /** When the list can be divided in several ways, what a stop would open with in each. */
  openings: z.array(stopPartSchema),
});
export type StopList = z.infer<typeof stopListSchema>;

export const stopListsApi = {
  read: {
    method: 'POST',
    path: '/stop-lists',
    access: 'customer',
    summary: 'Read a pasted list, a chat or a spreadsheet file into stops to review',
    body: stopListInputSchema,
    reply: stopListSchema,
  },
} as const satisfies Endpoints;
