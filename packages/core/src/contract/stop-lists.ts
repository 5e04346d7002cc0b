import { z } from 'zod';
import type { Endpoints } from './endpoint.ts';
import { placeSchema } from './places.ts';

export const MAX_STOP_LIST_ROWS = 200;
/** In UTF-8. */
export const MAX_STOP_LIST_BYTES = 100_000;

export const STOP_LIST_TOO_LONG = `That list has over ${MAX_STOP_LIST_ROWS} rows. Paste a shorter one.`;
export const STOP_LIST_TOO_LARGE = `That list is over ${MAX_STOP_LIST_BYTES / 1000} KB. Paste a shorter one.`;

/** The text of a list. The app checks it before sending; only the server can count its rows. */
export const stopListTextSchema = z
  .string('Paste a list of stops.')
  .regex(/\S/, 'Paste a list of stops.')
  .refine(
    (text) => new TextEncoder().encode(text).length <= MAX_STOP_LIST_BYTES,
    STOP_LIST_TOO_LARGE,
  );

/** Why a row needs the customer's attention. */
export const stopListProblemSchema = z.object({
  code: z.enum([
    'no_name',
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
  ]),
  /** The field to fix. */
  field: z.enum(['contactName', 'contactPhone', 'unit', 'note', 'place']),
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
  /** The address as it was read, to start a search from. */
  address: z.string().nullable(),
  /** Null unless the row names exactly one place. An approximate one still needs confirming. */
  place: placeSchema.nullable(),
  /** Places to choose from when `place` is null, best first. */
  candidates: z.array(placeSchema),
  /** Empty when the row is ready to book. */
  problems: z.array(stopListProblemSchema),
});
export type StopListRow = z.infer<typeof stopListRowSchema>;

export const stopListSchema = z.object({
  /** One for each stop, in the order pasted. */
  rows: z.array(stopListRowSchema),
  /** Titles, column headings, totals and small talk, which are not stops. */
  headings: z.array(z.string()),
});
export type StopList = z.infer<typeof stopListSchema>;

export const stopListsApi = {
  read: {
    method: 'POST',
    path: '/stop-lists',
    access: 'customer',
    summary: 'Read pasted spreadsheet rows, lines or chat messages into stops to review',
    body: z.object({ text: stopListTextSchema }),
    reply: stopListSchema,
  },
} as const satisfies Endpoints;
