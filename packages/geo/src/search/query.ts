import { BLOCK_MARKERS, INITIALS } from '../address/abbreviations.ts';
import {
  isInside,
  joinInside,
  readAddress,
  textWithout,
  type AddressPart,
  type Span,
  type WrittenAddress,
} from '../address/read.ts';
import { isFiller, isNumber, plainWord, WORD } from '../address/words.ts';

/** Later words are kept, but not searched for. */
const MAX_WORDS = 48;
const PHRASE_BREAK = /[,;|()!?@]| [-/] /;

/** A typed word. Its span takes in any "the" or "blk" before it. */
export interface Token extends Span {
  word: string;
  part: AddressPart;
  /** It follows "blk" or "no", so it is not the number in a road's name. */
  isBlock: boolean;
  /** It is the first word, or follows a comma, a unit or the like. */
  opensPhrase: boolean;
}

export interface Query extends WrittenAddress {
  /** Every word but those of units and postal codes. Details stay, as "Tower 2" may be in a name. */
  tokens: Token[];
  /** The last token may be the start of a longer word. */
  isUnfinished: boolean;
}

export function parseQuery(typed: string, { isTyping }: { isTyping: boolean }): Query {
  const written = readAddress(typed);
  const tokens = withoutFillers(tokensOf(written));
  const isUnfinished = isTyping && tokens.at(-1)?.end === written.text.length;
  return { ...written, tokens, isUnfinished };
}

/** What was typed beyond the tokens that a place's own name accounts for. */
export function restOf(query: Query, used: Token[]): { words: string; unit: string | undefined } {
  const isUsed = ({ start }: Span): boolean =>
    used.some((token) => token.start <= start && start < token.end);
  const isInName = (part: AddressPart): boolean => {
    const own = query.tokens.filter((token) => token.part === part);
    return own.length > 0 && own.every(isUsed);
  };
  const lifted = query.parts.filter((part) => isInside(part) || part.kind === 'postalCode');
  return {
    words: textWithout(query.text, [...used, ...lifted]),
    unit: joinInside(lifted.filter((part) => isInside(part) && !isInName(part))),
  };
}

/**
 * The ways to read the words: as typed, with initials spelled out, and with a space taken out or
 * put in ("vivo city", "toapayoh") where that gives words the map knows.
 */
export function readingsOf(tokens: Token[], isKnown: (word: string) => boolean): Token[][] {
  const spelledOut = tokens.flatMap((token) => respelled(token, INITIALS.get(token.word)));
  const split = spelledOut.flatMap((token) => respelled(token, splitLongWord(token.word, isKnown)));
  const joined = spelledOut.flatMap((token, at) => {
    const next = spelledOut[at + 1];
    if (!next || next.opensPhrase) return [];
    const word = token.word + next.word;
    const joins = isNumber(word) ? /^\d+[a-z]$/.test(word) : isKnown(word);
    return joins ? [spelledOut.toSpliced(at, 2, { ...token, word, end: next.end })] : [];
  });
  const readings = [tokens, spelledOut, split, ...joined.slice(0, 2)];
  const keyOf = (reading: Token[]): string => reading.map(({ word }) => word).join();
  return [...new Map(readings.map((reading) => [keyOf(reading), reading])).values()];
}

function tokensOf({ text, parts }: WrittenAddress): Token[] {
  const tokens: Token[] = [];
  for (const part of parts) {
    if (part.kind === 'unit' || part.kind === 'postalCode') continue;
    for (const { 0: typed, index } of text.slice(part.start, part.end).matchAll(WORD)) {
      if (tokens.length === MAX_WORDS) return tokens;
      const start = part.start + index;
      const before = tokens.at(-1);
      const gap = text.slice(before?.end, start);
      const opensPhrase =
        !before ||
        PHRASE_BREAK.test(gap) ||
        /\d/.test(gap) ||
        isInside(before.part) !== isInside(part);
      const word = plainWord(typed);
      tokens.push({ word, start, end: start + typed.length, part, isBlock: false, opensPhrase });
    }
  }
  return tokens;
}

/** Folds each "the" and "blk" into the word after it. */
function withoutFillers(tokens: Token[]): Token[] {
  const kept: Token[] = [];
  for (const token of tokens) {
    const before = kept.at(-1);
    const isBlock = BLOCK_MARKERS.has(before?.word ?? '') && isNumber(token.word);
    const isSecondMarker = BLOCK_MARKERS.has(before?.word ?? '') && BLOCK_MARKERS.has(token.word);
    if (before && (isBlock || isSecondMarker || (isFiller(before.word) && !token.opensPhrase))) {
      kept.splice(-1, 1, {
        ...token,
        start: before.start,
        opensPhrase: before.opensPhrase,
        isBlock,
      });
    } else {
      kept.push(token);
    }
  }
  return kept;
}

function respelled(token: Token, words = [token.word]): Token[] {
  return words.map((word, at) => ({ ...token, word, opensPhrase: token.opensPhrase && at === 0 }));
}

function splitLongWord(long: string, isKnown: (word: string) => boolean): string[] | undefined {
  function split(word: string, maxParts: number): string[] | undefined {
    if (isKnown(word)) return [word];
    if (maxParts === 1 || isNumber(word)) return undefined;
    for (let cut = word.length - 2; cut >= 2; cut--) {
      const head = word.slice(0, cut);
      const tail = isKnown(head) && split(word.slice(cut), maxParts - 1);
      if (tail) return [head, ...tail];
    }
    return undefined;
  }
  return long.length >= 5 && long.length <= 30 ? split(long, 3) : undefined;
}
