import { STREET_TYPE_WORDS } from './abbreviations.ts';

const FILLERS = new Set(['and', 'at', 'of', 'the']);

/** Blocks ("123A", "46-1", "25/27") and names such as "E1" stay whole, while "Ave6" is two words. */
export const WORD =
  /\d+(?:st|nd|rd|th|[a-z]?(?:[-/](?:\d+[a-z]?|[a-z]))?)(?![\p{L}\d])|\d+|\p{L}\d+|\p{L}[\p{L}\p{M}'’`]*/giu;

/** In lower case, without accents or apostrophes. */
export function plainWord(word: string): string {
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’`]/gu, '');
}

export function wordsOf(text: string): string[] {
  return (plainWord(text).match(WORD) ?? []).filter((word) => !isFiller(word));
}

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

/** A word that people add or leave out without meaning another place. */
export function isFiller(word: string): boolean {
  return FILLERS.has(word);
}

/** How much a word says about which place is meant, from 0 to 1. */
export function weightOf(word: string): number {
  return STREET_TYPE_WORDS.has(word) ? 0.5 : 1;
}
