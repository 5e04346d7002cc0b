import { STREET_TYPE_WORDS } from './abbreviations.ts';

const FILLERS = new Set(['and', 'at', 'of', 'the', 'singapore', 'spore', 'sg']);

/** Lower-case words without accents or apostrophes. A block such as "46-1" stays whole. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’`]/gu, '');
  return plain.match(/\d+-\d+[a-z]?|[\p{L}\d]+/gu) ?? [];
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
  if (isFiller(word)) return 0.1;
  return STREET_TYPE_WORDS.has(word) ? 0.5 : 1;
}
