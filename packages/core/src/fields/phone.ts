import { parsePhoneNumberFromString, type MetadataJson } from 'libphonenumber-js/core';
// Singapore's entry from the library's own metadata, which covers the world and is 150 KB.
import metadata from './phone-metadata.json' with { type: 'json' };
import { parsedField, plainText } from './text.ts';

/** What a contacts app or a signature puts beside a number: "Tel:", "(Office)". */
const LABEL =
  /(?<![a-z])(?:cell|h\/?p|(?:hand|tele)?phone|home|main|mob(?:ile)?|no|office|tel|wa|whatsapp|work|[hmotw])(?![a-z])/gi;

/** A Singapore number, however it is spaced, prefixed or labelled, in E.164; or null. */
export function parsePhone(text: string): string | null {
  const digits = plainText(text)
    .replace(LABEL, '')
    .replace(/[-\s()[\].:'’]/g, '')
    .replace(/^00(?=65)/, '+');
  const phone = parsePhoneNumberFromString(
    digits,
    { defaultCountry: 'SG', extract: false },
    metadata as MetadataJson,
  );
  const isLocal = phone?.country === 'SG' && phone.nationalNumber.length === 8;
  return isLocal && phone.isValid() ? phone.number : null;
}

export function parseMobile(text: string): string | null {
  const phone = parsePhone(text);
  return phone !== null && /^\+65[89]/.test(phone) ? phone : null;
}

/** "+6581234501" as "8123 4501". */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+65(\d{4})(\d{4})$/, '$1 $2');
}

export const phoneField = parsedField(
  parsePhone,
  'Enter a Singapore phone number with 8 digits, such as 8123 4567.',
);

export const mobileField = parsedField(
  parseMobile,
  'Enter a Singapore mobile number: 8 digits that start with 8 or 9.',
);
