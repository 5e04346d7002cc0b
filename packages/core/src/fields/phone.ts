import { parsedField, plainText } from './text.ts';

/** What a contacts app or a signature puts beside a number: "Tel:", "(Office)". */
const LABEL =
  /(?<![a-z])(?:cell|h\/?p|(?:hand|tele)?phone|home|main|mob(?:ile)?|no|office|tel|wa|whatsapp|work|[hmotw])(?![a-z])/gi;

const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** Eight digits, perhaps between the country's code and an extension too short to be a second number. */
const NUMBER = /^(?:(?:\+|00|0[0-3]\d)?65)?(\d{8})(?:(?:[,;#x=]|ext(?:n|ension)?)+\d{1,6})?$/i;
/** How numbers in use begin. A test holds it to libphonenumber, which is too large to load. */
const IN_USE = /^(?:3[12]|6(?!623|94)|8(?!00)|9[0-8])/;

/** A Singapore number, however it is spaced, prefixed or labelled, in E.164; or null. */
export function parsePhone(text: string): string | null {
  const digits = plainText(text)
    .replace(LABEL, '')
    .replace(/[-\s()[\].:'’/~]/g, '')
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
  const local = NUMBER.exec(digits)?.[1];
  return local && IN_USE.test(local) ? `+65${local}` : null;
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
  'Enter one Singapore phone number with 8 digits, such as 8123 4567.',
);

export const mobileField = parsedField(
  parseMobile,
  'Enter one Singapore mobile number: 8 digits that start with 8 or 9.',
);
