import { parsedField, plainText } from './text.ts';

/** "238801", "238 801" or "S(238801)", as six digits. */
export const postalCodeField = parsedField((text) => {
  const bare = plainText(text).replace(/^(?:singapore|sg|s)|[ ()]/gi, '');
  return /^\d{6}$/.test(bare) ? bare : null;
}, 'A postal code has six digits.');
