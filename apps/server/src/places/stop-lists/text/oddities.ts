import { isAddress, isFirm, isKind, type Piece } from '../words/piece.ts';
import { wordsIn } from '../words/plain.ts';
import { INSTRUCTIONS, NAME_WORDS } from '../words/vocabulary.ts';
import type { Candidate } from './candidates.ts';
import { BULLET, type Line } from './lines.ts';

/** The share of a list's entries that makes a habit. */
const USUAL = 0.55;

type Trait = (entry: Candidate, lines: Line[]) => boolean;

const standsAlone: Trait = ({ name }, lines) =>
  lines.some(({ pieces }) => pieces.length === 1 && pieces[0] === name);

/** One entry that lacks its end and the next its start look like one, with a stray name inside. */
const hasStrayName: Trait = ({ name, isFramed }, lines) =>
  !isFramed &&
  lines.some(({ pieces }, at) => {
    if (name && pieces.includes(name)) return false;
    if (pieces.some(isFirm)) return pieces.some((piece) => isKind(piece, 'name', 'words'));
    const isInner = at > 0 && at < lines.length - 1;
    const isOddBuilding = isKind(pieces[0], 'premises') && !isAddress(lines[at + 1]?.pieces[0]);
    return isInner && (isOddBuilding || isKind(pieces[0], 'name', 'words'));
  });

/** Signs that an entry which looks whole has borrowed its name. */
const TRAITS: Trait[] = [
  hasStrayName,
  // "eggless" may be the note of the entry above.
  (entry, lines) =>
    !entry.isFramed && standsAlone(entry, lines) && /^\p{Ll}/u.test(entry.name?.text ?? ''),
];

/** What most entries of a list may have in common. One that lacks its name differs in one of them. */
const HABITS: ((entry: Candidate, lines: Line[]) => string | boolean)[] = [
  ({ parts }) => parts.map(({ part, line }) => `${part} ${line}`).join(),
  // Where each entry has an item, a lone unknown phrase is more likely the item than the name.
  ({ name }, lines) =>
    lines.some(({ pieces }) => pieces.some((piece) => piece !== name && mayBeItem(piece))),
];

function mayBeItem(piece: Piece): boolean {
  if (piece.kind !== 'note') return isKind(piece, 'item', 'words', 'name');
  const words = wordsIn(piece.text);
  return words.length > 1 && !words.some((word) => INSTRUCTIONS.has(word));
}

/** Its end counts, as an item may run on from a familiar name. */
function hasUnfamiliarName({ name }: Candidate): boolean {
  if (!name || name.isLabelled) return false;
  const end = wordsIn(name.text).slice(-2);
  return name.kind === 'words' || name.isInferred || !end.some((word) => NAME_WORDS.has(word));
}

/** The entries that break a habit of their list, and whose name is unfamiliar or has a rival. */
function outOfHabit(entries: Candidate[], lines: Line[]): Candidate[] {
  const whole = entries.filter(({ name, phone, address }) => name && phone && address);
  return HABITS.flatMap((habit) => {
    const ways = whole.map((entry) => habit(entry, lines.slice(entry.from, entry.to)));
    const usual = [...new Set(ways)].find(
      (way) => ways.filter((other) => other === way).length > Math.max(2, ways.length * USUAL),
    );
    return usual
      ? whole.filter(
          (entry, at) => ways[at] !== usual && (hasUnfamiliarName(entry) || entry.hasSpareName),
        )
      : [];
  });
}

/** The entries with a suspect trait that is rare in their list. */
export function oddEntries(entries: Candidate[], lines: Line[]): Candidate[] {
  const having = (trait: Trait): Candidate[] =>
    entries.filter((entry) => trait(entry, lines.slice(entry.from, entry.to)));
  const rare = TRAITS.map(having).filter((some) => some.length < entries.length / 4);
  // Unknown words on the very first line may be a title.
  const areNamesKnown =
    having(({ name }) => name?.kind === 'name').length > Math.max(2, entries.length / 2);
  const titled = having(
    (entry, own) =>
      areNamesKnown &&
      entry.from === 0 &&
      entry.name?.kind === 'words' &&
      standsAlone(entry, own.slice(0, 1)),
  );
  const places = having(({ name }) => name?.isPlace === true);
  // A bullet before a name most likely opens the next entry.
  const bulleted = having(
    ({ name, isFramed }, own) =>
      !isFramed &&
      own.slice(1).some(({ source, pieces }) => name && pieces[0] === name && BULLET.test(source)),
  );
  // An address on both sides of a contact may be two addresses.
  const parted = having(
    ({ parts, isFramed }) => !isFramed && parts.filter(({ part }) => part === 'address').length > 1,
  );
  const strays = parted.length <= entries.length / 2 ? parted : [];
  return [
    ...rare.flat(),
    ...titled,
    ...places,
    ...bulleted,
    ...strays,
    ...outOfHabit(entries, lines),
  ];
}
