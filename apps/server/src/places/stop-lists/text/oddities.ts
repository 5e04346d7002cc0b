import { hasBlock, isAddress, isFirm, isKind } from '../words/piece.ts';
import { inUsualLayout, isWhole, type Candidate } from './candidates.ts';
import { BULLET } from './lines.ts';

type Trait = (entry: Candidate) => boolean;

/** One entry that lacks its end and the next its start look like one, with a stray name inside. */
const hasStrayName: Trait = ({ name, lines }) =>
  lines.some(({ pieces }, at) => {
    if (name && pieces.includes(name)) return false;
    if (pieces.some(isFirm)) return pieces.some((piece) => isKind(piece, 'name', 'words'));
    const isInner = at > 0 && at < lines.length - 1;
    const isOddBuilding = isKind(pieces[0], 'premises') && !isAddress(lines[at + 1]?.pieces[0]);
    return isInner && (isOddBuilding || isKind(pieces[0], 'name', 'words'));
  });

/** "eggless" may be the note of the entry above. */
const hasLowerCaseName: Trait = ({ name, lines }) =>
  /^\p{Ll}/u.test(name?.text ?? '') &&
  lines.some(({ pieces }) => pieces.length === 1 && pieces[0] === name);

/** A bullet before a name most likely opens the next entry. */
const hasInnerBullet: Trait = ({ name, lines }) =>
  lines.slice(1).some(({ source, pieces }) => name && pieces[0] === name && BULLET.test(source));

/** A name straight after another phrase may be its end: "Bethel (Ang Mo Kio)". */
const hasTrailingName: Trait = ({ name, lines }) =>
  lines.some(
    ({ pieces }) => name && isKind(pieces[pieces.indexOf(name) - 1], 'words', 'item', 'note'),
  );

const hasTwoAddresses: Trait = ({ parts, pieces }) =>
  parts.filter(({ part }) => part === 'address').length > 1 && pieces.filter(hasBlock).length > 1;

/** The entries that look whole, and yet may be made of two people's parts. */
export function oddEntries(entries: Candidate[]): Candidate[] {
  const unframed = entries.filter(({ isFramed }) => !isFramed);
  const rare = [
    unframed.filter(hasStrayName),
    unframed.filter(hasLowerCaseName),
    entries.filter(hasTrailingName),
  ].filter((some) => some.length < entries.length / 4 || (some.length === 1 && !some[0]?.isFramed));
  return [
    ...rare.flat(),
    ...entries.filter(hasTwoAddresses),
    ...unframed.filter(hasInnerBullet),
    ...entries.filter(({ name }) => name?.isPlace),
    ...outOfStep(entries),
    ...underTitle(entries),
    ...readdressed(entries),
  ];
}

/** Only its layout says where an unframed entry ends, so that must be the list's usual one. */
function outOfStep(entries: Candidate[]): Candidate[] {
  const usual = new Set(inUsualLayout(entries));
  return entries
    .filter((entry) => isWhole(entry) && !usual.has(entry))
    .filter(({ isFramed, hasSpareName }) => !isFramed || (usual.size > 0 && hasSpareName));
}

/** Unknown words alone on the very first line may be a title, where other names are known. */
function underTitle(entries: Candidate[]): Candidate[] {
  const known = entries.filter(({ name }) => name?.kind === 'name');
  if (known.length <= Math.max(2, entries.length / 2)) return [];
  return entries.filter(
    ({ from, name, lines: [first] }) =>
      from === 0 &&
      name?.kind === 'words' &&
      first?.pieces.length === 1 &&
      first.pieces[0] === name,
  );
}

/** In a chat, a bare address after a sender's order may be a correction of it. */
function readdressed(entries: Candidate[]): Candidate[] {
  return entries.filter(({ lines: [first] }, at) => {
    const next = entries[at + 1];
    return first?.sender && next?.lines[0]?.sender === first.sender && !next.name && !next.phone;
  });
}
