import type { LatLng, Place } from '@hantar/core';
import { SPELLINGS } from '../address/abbreviations.ts';
import { blockOfCode, shareNumber } from '../address/blocks.ts';
import { isNumber, weightOf, wordsOf } from '../address/words.ts';
import type { StreetAddress } from '../pack/source.ts';
import type { Atlas } from './atlas.ts';
import {
  areaOf,
  asTyped,
  describeAddress,
  describeMatch,
  nearArea,
  streetLine,
  withRest,
} from './describe.ts';
import { blockOf, isArea, isMinor, metresFrom } from './entries.ts';
import { isSpelledOut, isStreet, tokensIn } from './match.ts';
import type { Query } from './query.ts';
import type { Ranked } from './rank.ts';
import { titleCase } from './title-case.ts';

/** How far from a named building its postal code may lie. */
const BUILDING_METRES = 1000;
/** The same where one of the two is only the middle of a town, a street or a postal sector. */
const DISTRICT_METRES = 3500;

/** Where a postal code puts the address typed with it. */
export interface Coded {
  place: Place;
  /** How the words contradict the code, as a sentence. */
  conflict?: string;
}

/** For a code that the map has. */
export function checkKnownCode(
  address: StreetAddress,
  query: Query,
  matches: Ranked[],
  { around }: Atlas,
): Coded {
  const road = wordsOf(address.road).join();
  const isOnRoad = ({ entry, isNearby }: Ranked): boolean =>
    entry.kind === 'road' && !isNearby && entry.words.join() === road;
  const streets = matches.filter(isStreet);
  const agreeing = (streets.length > 0 ? streets : matches).find(
    (match) => isOnRoad(match) && blockAgrees(match.block ?? query.block, address, match.address),
  );

  // The map may add a letter to a block, and never takes one away.
  const typedBlock = agreeing?.block ?? '';
  const block = typedBlock.length > address.block.length ? typedBlock : address.block;
  const named = describeAddress({ ...address, block }, around);
  const blockTokens = query.tokens.filter(
    ({ isBlock, word }) => isBlock && word.toUpperCase() === block,
  );
  const place = withRest(named, query, agreeing ? tokensIn(agreeing) : blockTokens);
  if (agreeing || (streets.length === 0 && wordsAgree(address, query, matches))) return { place };

  const [street] = streets;
  const disputed = street
    ? tokensIn(street)
    : query.tokens.filter(({ part }) => part.kind === 'street');
  const known = streetLine({ ...address, block: blockOf(address) ?? '' });
  return {
    place: withRest({ ...named, line: known }, query, disputed),
    conflict: `Postal code ${address.postalCode} is for ${known}.`,
  };
}

/** For a code of which the map knows only the sector, whose middle is near `point`. */
export function checkUnknownCode(
  postalCode: string,
  point: LatLng,
  query: Query,
  matches: Ranked[],
  atlas: Atlas,
): Coded {
  const area = areaOf(point, atlas.around);
  const typed = asTyped(query, { ...point, postalCode, detail: nearArea(point, atlas.around) });
  if (!query.line) {
    const line = `Singapore ${postalCode}${area ? `, near ${area}` : ''}`;
    return { place: { ...typed, line, detail: undefined, partial: true } };
  }

  const street = matches.find((match) => isStreet(match) && isSpelledOut(match));
  const { line, unit } = street ? describeMatch(street, query, atlas) : typed;
  const place = { ...typed, line, unit };
  const conflicting = (reason: string): Coded => ({ place, conflict: reason });

  if (street?.address?.postalCode) {
    return conflicting(
      `${streetLine(street.address)} has postal code ${street.address.postalCode}.`,
    );
  }
  const far = farFrom([point, ...atlas.outskirtsOf(postalCode)], matches, () => DISTRICT_METRES);
  if (far && area) {
    return conflicting(
      `Postal code ${postalCode} is near ${area}, far from ${titleCase(far.entry.name)}.`,
    );
  }
  const [block, spelled] = [street?.block ?? query.block, blockOfCode(postalCode)];
  if (block && spelled && !shareNumber(block, spelled)) {
    return conflicting(
      `Postal code ${postalCode} is for block ${parseInt(spelled)}, not ${block}.`,
    );
  }
  return { place };
}

/** "12A" may be upstairs at 12, unless the map has `own` address for it. */
function blockAgrees(
  typed: string | undefined,
  address: StreetAddress,
  own?: StreetAddress,
): boolean {
  const block = blockOf(address);
  if (!typed || !block) return true;
  if (own?.block && address.block) return own.block === address.block.toUpperCase();
  return shareNumber(typed, block);
}

/** Whether words that hold no block on a known road can be about this address. */
function wordsAgree(address: StreetAddress, query: Query, matches: Ranked[]): boolean {
  if (!blockAgrees(query.block, address)) return false;
  if (query.block && query.road && !sharesName(query.road, address)) return false;

  const isHere = ({ entry }: Ranked): boolean =>
    !isArea(entry) && metresFrom(entry, address) <= BUILDING_METRES;
  if (matches.some(isHere)) return true;
  if (
    matches.some((match) => match.entry.kind === 'road' && isSpelledOut(match) && !match.isNearby)
  )
    return false;
  return !farFrom([address], matches, ({ entry }) =>
    isArea(entry) ? DISTRICT_METRES : BUILDING_METRES,
  );
}

function sharesName(road: string, address: StreetAddress): boolean {
  const known = wordsOf(`${address.road} ${address.building ?? ''}`);
  return wordsOf(road)
    .flatMap((word) => SPELLINGS.get(word) ?? word)
    .some((word) => weightOf(word) === 1 && !isNumber(word) && known.includes(word));
}

/** The leading name typed, if the text names places and none is within its reach of any point. */
function farFrom(
  points: LatLng[],
  matches: Ranked[],
  reachOf: (match: Ranked) => number,
): Ranked | undefined {
  // A part of an unknown name that only resembles a known one says nothing of where it is.
  const whole = matches.filter((match) =>
    match.isNearby ? isSpelledOut(match) : match.named === 1,
  );
  const isNear = (match: Ranked): boolean =>
    points.some((point) => metresFrom(match.entry, point) <= reachOf(match));
  if (whole.some(isNear)) return undefined;
  const [best, second] = whole;
  // A chain's name fits branches that the map lacks, so it contradicts no postal code.
  const isChain =
    best &&
    isMinor(best.entry) &&
    second?.entry.words.join() === best.entry.words.join() &&
    metresFrom(best.entry, second.entry) > BUILDING_METRES;
  return isChain ? undefined : best;
}
