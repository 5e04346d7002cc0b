import { stripVTControlCharacters } from 'node:util';

/** A list as it looks. Unlike a field's text, it keeps its lines, tabs and emoji. */
export function plainList(typed: string): string {
  return (
    stripVTControlCharacters(typed)
      .replace(/\r\n?|[\u2028\u2029]/g, '\n')
      // Odd spaces, and the wide digits and punctuation of Chinese keyboards.
      .replace(/[^\P{Zs} ]|[\uff01-\uff5e]/gu, (character) => character.normalize('NFKC'))
      .replace(/[\p{Pd}−]/gu, '-')
      // Byte-order and direction marks, and control characters. The joiner stays, for emoji.
      .replace(/[^\P{Cf}\u200d]|[^\P{Cc}\t\n]/gu, '')
  );
}

/** Undoes what a spreadsheet does to digits: 238,801 and 238801.0, or '048583 and ="048583". */
export function plainNumber(cell: string): string {
  const bare = cell
    .replace(/^'(?=[+\d])|^="(.*)"$/, '$1')
    .replace(/^(\d{5,}|\d+(?:,\d{3})+)[.,]00?$/, '$1');
  return /^\d{1,3}([,.' ])\d{3}(?:\1\d{3})*$/.test(bare) ? bare.replace(/\D/g, '') : bare;
}

export function hasWords(text: string): boolean {
  return /[\p{L}\d]/u.test(text);
}

export function wordsIn(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\d][\p{L}\p{M}\d]*/gu) ?? [];
}

export function isTotal(text: string): boolean {
  return /^\P{L}*(?:grand |sub-?)?total\b(?! \p{L})/iu.test(text);
}

/** Nothing, or what people write for nothing. */
export function isBlank(text: string): boolean {
  return !hasWords(text) || /^(#?n[/.]a\.?|na|nil|null|none|tb[acd])$/i.test(text.trim());
}
