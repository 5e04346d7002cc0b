import { parseUnit } from '@hantar/core';
import { STREET_TYPE_WORDS } from '../address/abbreviations.ts';
import { wordsOf } from '../address/words.ts';

/** A part lifted out of an address. */
export interface Lifted {
  value: string | undefined;
  /** The text, with a tab where the part was. */
  rest: string;
}

const FLOOR_AND_DOOR = String.raw`[bl]?\d{1,3}[a-z]?\s?[-–—]\s?[a-z]?\d{1,5}[a-z]?(?:/\d{1,4})*`;
const MARKED_UNIT = new RegExp(
  String.raw`(?:\bunit(?: no\.?)?:?\s?#?|#)\s?(${FLOOR_AND_DOOR})\b`,
  'i',
);
/** Unmarked, the door needs two digits, since "46-1" is a block. */
const BARE_UNIT = /(?<![\w/-])((?:b\d|\d{2})-\d{2,4}[a-z]?)(?![\w/-])/i;

const POSTAL_CODE = new RegExp(
  String.raw`(?:\b(?:singapore|s['’]?pore|sg|s|post(?:al)? ?code|postal)[\s:.,]{0,3})?` +
    String.raw`\(?(?<![\d#]|\d-)(\d{5,6})(?!\d)\)?`,
  'gi',
);
/** Two groups of three are a postal code only alone or after a marker; elsewhere they may be blocks. */
const SPACED_POSTAL_CODE = /(^|\b(?:singapore|sg|s) ?\(?)(\d{3}) (\d{3})(?=\)?$)/i;

function without(text: string, match: RegExpExecArray): string {
  return `${text.slice(0, match.index)}\t${text.slice(match.index + match[0].length)}`;
}

/** Finds a unit anywhere in an address, and gives it as "#05-67". */
export function liftUnit(text: string): Lifted {
  const match = MARKED_UNIT.exec(text) ?? BARE_UNIT.exec(text);
  const value = match?.[1] && parseUnit(match[1]);
  return match && value ? { value, rest: without(text, match) } : { value: undefined, rest: text };
}

/** Finds a postal code, as typed: six digits, or five where a leading zero may have been dropped. */
export function liftPostalCode(text: string): Lifted {
  const joined = text.trim().replace(SPACED_POSTAL_CODE, '$1$2$3');
  const matches = [...joined.matchAll(POSTAL_CODE)];
  const match = matches.findLast((found) => found[1]?.length === 6) ?? matches.at(-1);
  return { value: match?.[1], rest: match ? without(joined, match) : text };
}

/** Whether the text has a word such as "Road", "Ave" or "Blk". An opening "Dr" is a doctor. */
export function looksLikeStreet(text: string): boolean {
  const words = wordsOf(text.replace(/^dr\b|\d/gi, ' '));
  return words.some((word) => STREET_TYPE_WORDS.has(word) || word === 'blk' || word === 'block');
}
