import { spellingsOfAll, STREET_TYPE_WORDS } from '../address/abbreviations.ts';
import { isInside } from '../address/read.ts';
import { isNumber, wordsOf } from '../address/words.ts';
import { addressesAt, impliedBy, indexBy, isArea, isMinor, type Entry } from './entries.ts';
import { isOptional, isStreet, likenessIn, type Fit, type Match } from './match.ts';
import type { Surroundings } from './surroundings.ts';
import { LIKENESS, likenessOf, type TypedWord } from './vocabulary.ts';

/** Beside a road's name, these make it another road's: "Upper Thomson Road", "Tampines Central 9". */
const BEFORE_A_ROAD = spellingsOfAll(
  'upper lower old new north south east west jalan lorong bukit',
);
const AFTER_A_ROAD = new Set([
  ...spellingsOfAll('north south east west central'),
  ...STREET_TYPE_WORDS,
]);
const BESIDE = /^(?:behind|beside|near|next to|opp|opposite)$/;
/** Each costs a look at the map, and a chain has a branch on every corner. */
const MAX_PLACES = 200;
/** More words than this say something other than where a place is. */
const MAX_CONTEXT_WORDS = 5;

/** An entry's whole name, typed from the word at `from` up to the one at `to`. */
interface Mention {
  entry: Entry;
  fits: Fit[];
  from: number;
  to: number;
}

/** Finds the names that are written out in full anywhere among other words. */
export function createMentionFinder(
  entries: Entry[],
  around: Surroundings,
): (typed: TypedWord[]) => Match[] {
  const byFirstWord = indexBy(entries, ({ words }) => words.slice(0, 1));

  function mentionsIn(typed: TypedWord[]): Mention[] {
    const mentions: Mention[] = [];
    typed.forEach(({ meanings }, from) => {
      for (const word of meanings.keys()) {
        for (const entry of byFirstWord.get(word) ?? []) {
          const fits = fitsFrom(from, entry, typed);
          if (fits) mentions.push({ entry, fits, from, to: from + fits.length });
        }
      }
    });
    return mentions;
  }

  return (typed) => {
    const mentions = mentionsIn(typed);
    const roads = mentions.filter(({ entry }) => entry.kind === 'road');
    const onRoads = withoutShorter(roads.flatMap((road) => matchesOnRoad(road, typed)));
    const streets = onRoads.filter(isStreet);
    if (streets.some(({ address }) => address)) return streets;

    const others = mentions.filter(
      (mention) => mention.entry.kind !== 'road' && likenessIn(mention) >= LIKENESS.typo,
    );
    const places = others.filter(({ entry }) => !isArea(entry)).slice(0, MAX_PLACES);
    const loose = withoutShorter([
      ...onRoads,
      ...others
        .filter(({ entry }) => isArea(entry))
        .flatMap((area) => matchOfArea(area, typed) ?? []),
      ...places.flatMap((place) => matchOfPlace(place, typed, around) ?? []),
    ]);
    return [...new Set([...streets, ...loose])];
  };
}

type Placed = Match & Mention;

/** How surely a typed word is the one at this position in a name. */
function likenessAt({ words }: Entry, at: number, token: TypedWord | undefined): number {
  if (!token || token.isBlock) return 0;
  const likeness = likenessOf(token, words[at] ?? '');
  return likeness > 0 && at > 0 && token.opensPhrase && isNumber(token.word) ? 0 : likeness;
}

function fitsFrom(from: number, entry: Entry, typed: TypedWord[]): Fit[] | undefined {
  // Backwards, since the first word is the one that the entry was found by.
  for (let at = entry.words.length - 1; at >= 0; at--) {
    if (likenessAt(entry, at, typed[from + at]) === 0) return undefined;
  }
  const tokens = typed.slice(from, from + entry.words.length);
  if (tokens.every(isOptional) && tokens.length < typed.length) return undefined;
  const fits = tokens.map((token, at) => ({ token, likeness: likenessAt(entry, at, token) }));
  for (const token of typed.slice(from + fits.length)) {
    const isImplied = impliedBy(entry).some((word) => token.meanings.get(word) === LIKENESS.same);
    if (token.opensPhrase || !isImplied) break;
    fits.push({ token, likeness: LIKENESS.unfinished });
  }
  return fits;
}

function wholeMatch({ entry, fits, from, to }: Mention): Placed {
  return { entry, fits, from, to, named: 1, ordered: fits.length > 1 ? 1 : 0.5 };
}

/**
 * "Holland Grove" is no match within "Holland Grove Drive". Only a known address stands against a
 * longer name that is a stretch, as in "10 Commonwealth Avenue, West Coast Trading".
 */
function withoutShorter(matches: Placed[]): Placed[] {
  const isStretch = (match: Placed): boolean =>
    !match.address &&
    (likenessIn(match) < LIKENESS.same ||
      match.fits.slice(1, match.to - match.from).some(({ token }) => token.opensPhrase));
  const hides = (long: Placed, short: Placed): boolean =>
    long.from <= short.from &&
    long.to >= short.to &&
    long.to - long.from > short.to - short.from &&
    !(short.address && isStretch(long));
  return matches.filter((match) => !matches.some((other) => hides(other, match)));
}

function matchesOnRoad(road: Mention, typed: TypedWord[]): Placed[] {
  const blocks = blocksBeside(road, typed);
  const token = blocks.find(({ word }) => addressesAt(road.entry, word).length > 0) ?? blocks[0];
  if (isCutShort(road, typed, token)) return [{ ...wholeMatch(road), isNearby: true }];
  if (!token) return [wholeMatch(road)];

  const fits = [...road.fits, { token, likeness: LIKENESS.same }];
  const street = {
    ...wholeMatch(road),
    fits,
    block: token.word.toUpperCase(),
    blockLeads: token === typed[road.from - 1] && !endsPhrase(typed, road.from),
  };
  const addresses = addressesAt(road.entry, token.word);
  if (addresses.length === 0) return [street];
  // A building's name tells apart the postal codes that share a block.
  return addresses.map((address) => ({
    ...street,
    address,
    context: addresses.length > 1 ? fitsAmong([address.building], spareWords(street, typed)) : [],
  }));
}

/** The numbers that may be the block: just before the road or marked as one, or else just after. */
function blocksBeside({ entry, from, to }: Mention, typed: TypedWord[]): TypedWord[] {
  const isPlainNumber = (token: TypedWord): boolean =>
    isNumber(token.word) && !isInside(token.part);
  const likely = [typed[from - 1] ?? [], typed.filter(({ isBlock }) => isBlock)].flat();
  if (likely.some(isPlainNumber)) return likely.filter(isPlainNumber);

  const after = typed[to];
  if (!after || !isNumber(after.word)) return [];
  return endsPhrase(typed, to + 1) || addressesAt(entry, after.word).length > 0 ? [after] : [];
}

/** Whether the road's name is only part of the name typed, which is of a road that the map lacks. */
function isCutShort({ from, to }: Mention, typed: TypedWord[], block?: TypedWord): boolean {
  const [before, after] = [typed[from - 1], typed[to]];
  if (before && !endsPhrase(typed, from) && BEFORE_A_ROAD.has(before.word)) return true;
  if (
    !after ||
    after === block ||
    after.opensPhrase ||
    (after.word.length === 1 && after.isUnfinished)
  )
    return false;
  if (isNumber(typed[to - 1]?.word ?? '')) return false;
  const isRoadNumber = /^\d{1,2}[a-z]?$/.test(after.word) && !after.isBlock;
  return (isRoadNumber || AFTER_A_ROAD.has(after.word)) && endsPhrase(typed, to + 1);
}

/** In "Orchard Dental, 5 Fern Road", the area is part of a firm's name and places nothing. */
function matchOfArea(area: Mention, typed: TypedWord[]): Placed | undefined {
  const match = wholeMatch(area);
  const spare = spareWords(match, typed);
  const followsBlock = isNumber(typed[area.from - 1]?.word ?? '') && !endsPhrase(typed, area.from);
  const isAside =
    namesStreet(spare) && !isInStreet(area) && !followsBlock && !isPhrase(area, typed);
  return isAside ? undefined : { ...match, isNearby: spare.length > 0 };
}

/**
 * Among other words, a name must stand out as one, or the words must be true of its surroundings:
 * "Paragon Engineering" is not the mall, and no name outweighs an address that the map lacks.
 */
function matchOfPlace(
  place: Mention,
  typed: TypedWord[],
  around: Surroundings,
): Placed | undefined {
  const { entry, fits } = place;
  const match = wholeMatch(place);
  const spare = spareWords(match, typed);
  if (spare.length === 0) return match;
  if (likenessIn(match) < LIKENESS.same && fits.length === 1) return undefined;

  const context =
    spare.length > MAX_CONTEXT_WORDS ? [] : fitsAmong(around.namesAround(entry), spare);
  if (context.length === spare.length) return { ...match, context };
  const nearby = { ...match, isNearby: true };
  if (namesStreet(spare)) return isPhrase(place, typed) && !isInStreet(place) ? nearby : undefined;
  if (fits.length === 1 && !isPhrase(place, typed)) return isMinor(entry) ? undefined : nearby;
  return isLandmarkFor(place, typed) ? nearby : { ...match, context };
}

function namesStreet(words: TypedWord[]): boolean {
  return words.some(
    ({ part, word, opensPhrase }, at) =>
      part.road ?? (opensPhrase && isNumber(word) && !endsPhrase(words, at + 1)),
  );
}

function isInStreet({ fits }: Mention): boolean {
  return fits.some(({ token }) => token.part.road);
}

function isPhrase({ from, to }: Mention, typed: TypedWord[]): boolean {
  return endsPhrase(typed, from) && endsPhrase(typed, to);
}

/** "opposite Tampines Mall" */
function isLandmarkFor({ from }: Mention, typed: TypedWord[]): boolean {
  const [last = '', first] = [typed[from - 1]?.word, typed[from - 2]?.word];
  return BESIDE.test(last) || BESIDE.test(`${first} ${last}`);
}

function endsPhrase(typed: TypedWord[], next: number): boolean {
  return typed[next]?.opensPhrase ?? true;
}

function spareWords({ fits }: Match, typed: TypedWord[]): TypedWord[] {
  return typed.filter((word) => !isOptional(word) && !fits.some(({ token }) => token === word));
}

function fitsAmong(names: (string | undefined)[], spare: TypedWord[]): Fit[] {
  const words = wordsOf(names.join(' '));
  return spare
    .filter((token) => words.some((word) => likenessOf(token, word) >= LIKENESS.typo))
    .map((token) => ({ token, likeness: LIKENESS.typo }));
}
