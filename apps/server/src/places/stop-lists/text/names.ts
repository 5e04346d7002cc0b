import { isKind, textsOf, type Piece } from '../words/piece.ts';
import { wordsIn } from '../words/plain.ts';
import { INSTRUCTIONS, isGoodsWord, isNameWord } from '../words/vocabulary.ts';
import { inUsualLayout, isWhole, type Candidate } from './candidates.ts';

/** A name of more words than this, two of them unknown at one end, may be a name and something else. */
const USUAL_NAME_WORDS = 3;
/** Where this share of the entries have an item, one that has none may have it for a name. */
const USUAL_ITEMS = 1 / 3;

/**
 * The entries whose name may be, or hold, a product or a building. No vocabulary has every name, so
 * unknown words pass for one, but only while the list suggests nothing else that they could be.
 */
export function doubtfulNames(entries: Candidate[]): Candidate[] {
  const nameless = entries.filter(({ name }) => !name).length;
  const areItemsUsual = entries.filter(hasItem).length >= USUAL_ITEMS * entries.length;
  const doItemsRunOn = nameless > 0 && entries.some(hasNameInItem);
  const recurring = recurringEnds(entries);
  const usual = inUsualLayout(entries);
  const lacksItem = (entry?: Candidate): boolean => areItemsUsual && !!entry && !hasItem(entry);

  return entries.filter((entry, at) => {
    const words = nameWordsOf(entry);
    const sender = wordsIn(entry.lines[0]?.sender ?? '');
    const isUnknown = (word: string): boolean => !isNameWord(word) && !sender.includes(word);
    const unknown = words.filter(isUnknown);
    if (entry.name?.isLabelled || unknown.length === 0) return false;

    const mayRunOn = (end: string[]): boolean =>
      end.every(isUnknown) &&
      (doItemsRunOn ||
        recurring.has(end.join()) ||
        (end.length > 1 && words.length > USUAL_NAME_WORDS) ||
        (end.at(-1) === words.at(-1) && runsIntoHouseNumber(entry)));
    const isNoName = (word: string): boolean => isGoodsWord(word) || isInRoad(word, entry);
    if (unknown.some(isNoName) || lacksItem(entry) || endsOf(words).some(mayRunOn)) return true;

    const isUnfamiliar = unknown.length > words.length / 2;
    const mayBeNeighbours = !entry.isFramed && [entries[at - 1], entries[at + 1]].some(lacksItem);
    const isOutOfPlace = nameless > entries.length / 2 || !standsAsNamesDo(entry, usual);
    return isUnfamiliar && isWhole(entry) && (mayBeNeighbours || isOutOfPlace);
  });
}

/** From a phrase's first familiar name to its last: "Mary Tan", of "Yuzu tarts Mary Tan". */
export function nameWithin(phrase: string): string {
  const words = phrase.split(' ');
  const isFamiliar = (word: string): boolean => wordsIn(word).some(isNameWord);
  return words.slice(words.findIndex(isFamiliar), words.findLastIndex(isFamiliar) + 1).join(' ');
}

/** Initials are left out, as they say nothing either way. */
function nameWordsOf({ name }: Candidate): string[] {
  return wordsIn(name?.text ?? '').filter((word) => !/^[a-z]$/.test(word));
}

/** The one or two words at either end of a name that has others. */
function endsOf(words: string[]): string[][] {
  return [1, 2]
    .filter((count) => count < words.length)
    .flatMap((count) => [words.slice(0, count), words.slice(-count)]);
}

/** Words that recur beside different familiar names may be something that they ordered. */
function recurringEnds(entries: Candidate[]): Set<string> {
  const names = new Map(entries.map((entry) => [entry.name?.text, nameWordsOf(entry)]));
  const familiar = [...names.values()].filter((words) => words.some(isNameWord));
  const ends = familiar.flatMap(endsOf).map(String).sort();
  return new Set(ends.filter((end, at) => end === ends[at + 1]));
}

function hasItem({ name, pieces }: Candidate): boolean {
  return pieces.some((piece) => piece !== name && mayBeItem(piece));
}

function mayBeItem(piece: Piece): boolean {
  if (piece.kind !== 'note') return isKind(piece, 'item', 'words');
  const words = wordsIn(piece.text);
  return words.length > 1 && !words.some((word) => INSTRUCTIONS.has(word) || /\d/.test(word));
}

function hasNameInItem({ pieces }: Candidate): boolean {
  return pieces.some(({ kind, text }) => kind === 'item' && wordsIn(text).some(isNameWord));
}

/** A private building's name often stands there, and spaces alone do not set it off: "Ivy Fernlea 8 Fern Road". */
function runsIntoHouseNumber({ name, phone, lines }: Candidate): boolean {
  const pieces = lines.find((line) => name && line.pieces.includes(name))?.pieces ?? [];
  const next = pieces[pieces.findIndex((piece) => piece === name) + 1];
  const isSpaced = [name, phone, next].some((piece) => piece?.runsOn);
  return isSpaced && next?.kind === 'street' && /^\d/.test(next.text);
}

/** "Fern Hills, 8 Fern Road". */
function isInRoad(word: string, { pieces }: Candidate): boolean {
  return wordsIn(textsOf(pieces, 'street').join()).includes(word);
}

/** Where the list's other names stand or, if it has no habit, anywhere but in an item's place. */
function standsAsNamesDo(entry: Candidate, [usual, second]: Candidate[]): boolean {
  const opensWithName = ({ parts }: Candidate): boolean => parts[0]?.part === 'name';
  if (usual && second) return entry.layout === usual.layout || [entry, usual].every(opensWithName);
  return entry.parts.at(-1)?.part !== 'name' || hasItem(entry);
}
