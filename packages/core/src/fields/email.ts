import { z } from 'zod';

const MESSAGE = 'Enter an email address, such as name@example.com.';

/** Drops what comes along when an address is copied from a contact, a link or a sentence. */
function tidy(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/[.,;]$/, '')
    .replace(/^[^<>@]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/i, '')
    .replaceAll('’', "'")
    .trim()
    .toLowerCase();
}

export const emailField = z
  .string(MESSAGE)
  .overwrite(tidy)
  .max(254, { error: MESSAGE, abort: true })
  .regex(z.regexes.email, MESSAGE);
