import { isInside } from '../address/read.ts';
import { weightOf } from '../address/words.ts';
import type { StreetAddress } from '../pack/source.ts';
import { prominenceOf, type Entry } from './entries.ts';
import type { Token } from './query.ts';
import { LIKENESS } from './vocabulary.ts';

/** What each quality adds to a score, beside the share of the query that a match explains. */
const POINTS = {
  knownAddress: 2,
  unknownAddress: 1,
  blockLeads: 0.5,
  name: 0.3,
  order: 0.15,
  prominence: 0.27,
  onRoad: 0.35,
  inBuilding: 0.29,
};

/** A typed word that a match accounts for, and how surely. */
export interface Fit {
  token: Token;
  likeness: number;
}

/** One way in which an entry may be what was typed. */
export interface Match {
  entry: Entry;
  /** The words that its name and block account for. */
  fits: Fit[];
  /** The share of the name that was typed. */
  named: number;
  /** The share of the name's neighbouring words that were typed in that order. */
  ordered: number;
  /** The block as typed, in capitals. */
  block?: string;
  /** The block comes just before the road, so "Fern Park 7 Fern Drive" is on the second. */
  blockLeads?: boolean;
  /** The map's address for that block. */
  address?: StreetAddress;
  /** The text names something that the map lacks, at or near this entry: "Tampines Foo Street". */
  isNearby?: boolean;
  /** Other typed words that are true of its surroundings, as in "starbucks orchard". */
  context?: Fit[];
}

/** A whole road's name with a block, which outranks every other word. */
export function isStreet({ entry, named, block, isNearby }: Match): boolean {
  return entry.kind === 'road' && named === 1 && block !== undefined && !isNearby;
}

/** The likeness of its least sure word. */
export function likenessIn({ fits }: Pick<Match, 'fits'>): number {
  return fits.reduce<number>((least, { likeness }) => Math.min(least, likeness), LIKENESS.same);
}

/** The whole name was typed, with no word corrected or completed. */
export function isSpelledOut(match: Match): boolean {
  return match.named === 1 && likenessIn(match) === LIKENESS.same;
}

export function tokensIn({ fits }: Match): Token[] {
  return fits.map(({ token }) => token);
}

/** A word that a name may hold, and need not. */
export function isOptional({ word, part }: Token): boolean {
  return isInside(part) || word === 'singapore';
}

export function weightOfAll(tokens: Token[]): number {
  return tokens.reduce((sum, token) => sum + weightOfToken(token), 0);
}

/** `typedWeight` is the weight of all the words typed. */
export function scoreOf(match: Match, typedWeight: number): number {
  const { entry, fits, context = [], named, ordered, address } = match;
  const explained = (weightOfFits(fits) + weightOfFits(context)) / typedWeight;
  const asAddress = entry.kind === 'road' ? POINTS.onRoad : POINTS.inBuilding;
  const standing = address ? asAddress * named ** 2 : POINTS.prominence * prominenceOf(entry);
  // Being well known must not lift a match over one that explains more of the query.
  const earned = standing * explained;
  return streetPoints(match) + explained + POINTS.name * named + POINTS.order * ordered + earned;
}

function streetPoints(match: Match): number {
  if (!isStreet(match)) return 0;
  const order = match.blockLeads ? POINTS.blockLeads : 0;
  if (match.address) return POINTS.knownAddress + order;
  return likenessIn(match) === LIKENESS.same ? POINTS.unknownAddress + order : 0;
}

function weightOfFits(fits: Fit[]): number {
  return fits.reduce((sum, { token, likeness }) => sum + weightOfToken(token) * likeness, 0);
}

function weightOfToken(token: Token): number {
  return isOptional(token) ? 0.2 : weightOf(token.word);
}
