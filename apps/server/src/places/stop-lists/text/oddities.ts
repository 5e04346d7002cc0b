import { isKind } from '../words/piece.ts';
import type { Candidate } from './candidates.ts';
import type { Line } from './lines.ts';

type Trait = (entry: Candidate, lines: Line[]) => boolean;

const standsAlone: Trait = ({ name }, lines) =>
  lines.some(({ pieces }) => pieces.length === 1 && pieces[0] === name);

/** Signs that an entry which looks whole has borrowed its name. */
const TRAITS: Trait[] = [
  // One entry that lacks its end and the next its start look like one, with a stray name inside.
  ({ name, isFramed }, lines) =>
    !isFramed &&
    lines
      .slice(1, -1)
      .some(({ pieces: [first] }) => first !== name && isKind(first, 'name', 'words')),
  // "eggless" may be the note of the entry above.
  (entry, lines) =>
    !entry.isFramed && standsAlone(entry, lines) && /^\p{Ll}/u.test(entry.name?.text ?? ''),
];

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
  return [...rare.flat(), ...titled];
}
