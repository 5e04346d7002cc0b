import { BLOCK_MARKERS, INITIALS } from '../address/abbreviations.ts';
import { liftPostalCode, liftUnit } from './address-parts.ts';
import { isNumber, wordsOf } from '../address/words.ts';

/** No address is longer, and the work grows with each word. */
const MAX_WORDS = 24;

export interface Token {
  word: string;
  /** It follows "blk" or "no", so it is not the number in a road's name. */
  isBlock: boolean;
}

export interface Query {
  /** The text as typed, less its unit. */
  line: string;
  unit: string | undefined;
  /** Five or six digits, as typed. */
  postalDigits: string | undefined;
  words: string[];
}

export function parseQuery(text: string): Query {
  const unit = liftUnit(text.normalize('NFKC').replace(/\s+/g, ' '));
  const postal = liftPostalCode(unit.rest);
  const spaced = postal.rest
    // A unit that is still being typed must not read as a block.
    .replace(/#[\w-]*/g, ' ')
    .replace(/([a-z]{2})(\d)/gi, '$1 $2')
    .replace(/(\d)(?!(?:st|nd|rd|th)\b)([a-z]{2})/gi, '$1 $2');
  return {
    line: unit.rest
      .replace(/\s+/g, ' ')
      .replace(/(?: ?,)+/g, ',')
      .replace(/^[ ,]+|[ ,]+$/g, ''),
    unit: unit.value,
    postalDigits: postal.value,
    words: wordsOf(spaced).slice(0, MAX_WORDS),
  };
}

/**
 * The ways to read the words: as typed, with initials spelled out, and with a space taken out or
 * put in ("vivo city", "toapayoh") where that gives words the map knows.
 */
export function readingsOf(words: string[], isKnown: (word: string) => boolean): Token[][] {
  const spelledOut = words.flatMap((word) => INITIALS.get(word) ?? word);
  const split = spelledOut.flatMap(
    (word) => (word.length >= 6 && splitWord(word, isKnown, 3)) || word,
  );
  const joined = spelledOut.slice(1).flatMap((word, index) => {
    const whole = `${spelledOut[index]}${word}`;
    const joins = isNumber(whole) ? /^\d+[a-z]$/.test(whole) : isKnown(whole);
    return joins ? [spelledOut.toSpliced(index, 2, whole)] : [];
  });
  const readings = [words, spelledOut, split, ...joined.slice(0, 2)];
  return [...new Map(readings.map((reading) => [reading.join(), reading])).values()].map(tokensOf);
}

function splitWord(
  word: string,
  isKnown: (word: string) => boolean,
  maxParts: number,
): string[] | undefined {
  if (isKnown(word)) return [word];
  if (maxParts === 1 || isNumber(word)) return undefined;
  for (let cut = word.length - 2; cut >= 2; cut--) {
    const head = word.slice(0, cut);
    const tail = isKnown(head) && splitWord(word.slice(cut), isKnown, maxParts - 1);
    if (tail) return [head, ...tail];
  }
  return undefined;
}

function tokensOf(words: string[]): Token[] {
  const marksBlock = (index: number): boolean =>
    BLOCK_MARKERS.has(words[index] ?? '') && isNumber(words[index + 1] ?? '');
  return words.flatMap((word, index) =>
    marksBlock(index) ? [] : [{ word, isBlock: marksBlock(index - 1) }],
  );
}
