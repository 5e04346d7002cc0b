import { emailField, lineField, optionalField, paragraphField } from '@hantar/core';
import { z } from 'zod';

/** The file's every value arrives as text, so that a phone number keeps its plus sign. */
function wholeNumber(least: number, most: number): z.ZodCoercedNumber {
  const message = `Give a whole number from ${least} to ${most}.`;
  return z.coerce.number(message).int(message).min(least, message).max(most, message);
}

function markdown(label: string): z.ZodString {
  return paragraphField(label, 200_000).min(1, `Enter ${label}.`);
}

const phrases = z.array(lineField('a phrase', 120)).max(12).default([]);

const days = wholeNumber(1, 36_500).optional();

const merchandiseSchema = z.strictObject({
  /** Redemptions and stock are counted under it, so it never changes. */
  id: z
    .string('Enter an id.')
    .regex(/^[a-z\d-]{1,40}$/, 'An id has up to 40 small letters, digits and hyphens.')
    .refine((id) => !id.startsWith('voucher'), 'Ids that begin with "voucher" are taken.'),
  title: lineField('a title', 60),
  costPoints: wholeNumber(1, 1_000_000),
  /** The opening stock. The server counts from there, and support can set it again. */
  stock: wholeNumber(0, 1_000_000),
});

/** What the firm that runs the service says of itself. */
export const operatorSchema = z.strictObject({
  legalName: lineField('the legal name', 100).regex(
    /^[ -~]*$/,
    'A PayNow code takes only a name in ASCII, with no curly quotes or accents.',
  ),
  contacts: z.strictObject({
    email: emailField,
    phone: optionalField(lineField('a phone number', 30)),
    address: optionalField(lineField('an address', 200)),
  }),
  /** What a delivery's price covers, and what it does not. */
  includes: phrases,
  excludes: phrases,
  /** What points buy besides vouchers. */
  merchandise: z
    .array(merchandiseSchema)
    .refine(
      (goods) => new Set(goods.map(({ id }) => id)).size === goods.length,
      'Give each item an id of its own.',
    )
    .default([]),
  /** What has no period is kept for as long as its account. */
  retentionDays: z.strictObject({ photos: days, notifications: days, chats: days }).default({}),
  terms: markdown('the terms'),
  privacy: markdown('the privacy notice'),
});
export type Operator = z.infer<typeof operatorSchema>;
