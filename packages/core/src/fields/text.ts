import { z } from 'zod';

/** Control characters and halves of surrogate pairs: nobody types them, and PostgreSQL refuses some. */
const UNPRINTABLE = /[^\P{Cc}\s]|\p{Cs}/gu;

/** Any text, less what cannot be stored. */
export const printableText = z.string().overwrite((text) => text.replace(UNPRINTABLE, ''));

/** Text as it looks: without unseen characters, and with ordinary digits, dashes and single spaces. */
export function plainText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(UNPRINTABLE, '')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** An id or idempotency key of another system's choosing, which is kept exactly or refused. */
export function opaqueId(max: number): z.ZodString {
  return z
    .string()
    .min(1)
    .max(max)
    .refine((text) => text.search(UNPRINTABLE) < 0, 'An id cannot hold control characters.');
}

/** Spaces, joiners, direction marks and the blanks of Hangul and Braille, which draw nothing. */
const ONLY_UNSEEN = /^[\s\p{Default_Ignorable_Code_Point}\u2800]+$/u;

function limited(label: string, max: number, tidy: (text: string) => string): z.ZodString {
  return z
    .string(`Enter ${label}.`)
    .overwrite((text) => tidy(text.replace(UNPRINTABLE, '').replace(ONLY_UNSEEN, '')).trim())
    .max(max, `Keep ${label} to ${max} characters.`);
}

/** Text that may be empty and may hold line breaks. `label` reads as in "Enter a note." */
export function paragraphField(label: string, max: number): z.ZodString {
  return limited(label, max, (text) => text);
}

/** One line of text that must be filled in. */
export function lineField(label: string, max: number): z.ZodString {
  return limited(label, max, (text) => text.replace(/\s+/g, ' ')).min(1, `Enter ${label}.`);
}

/** A field that `parse` normalises, or refuses with `message` by returning null. */
export function parsedField<T>(
  parse: (text: string) => T | null,
  message: string,
): z.ZodType<T, string> {
  return z
    .string(message)
    .max(300, message)
    .transform((text, context) => {
      const value = parse(text);
      if (value !== null) return value;
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    });
}

/** Lets a field be left out, null or blank, all of which give `undefined`. */
export function optionalField<T>(
  field: z.ZodType<T, string>,
): z.ZodOptional<z.ZodType<T | undefined, string | null>> {
  return z
    .string()
    .nullable()
    .transform((text) => (text?.trim() ? text : undefined))
    .pipe(field.optional())
    .optional();
}

/** What a greeting uses, and all of a name that other customers may see. */
export function firstNameOf(name: string): string {
  return name.replace(/[\s,].*/s, '') || name;
}
