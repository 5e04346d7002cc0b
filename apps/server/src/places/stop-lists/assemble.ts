import { looksLikeStreet } from '@hantar/geo';
import type { Draft } from './draft.ts';
import { looksLikeNote, type IsPlace, type Piece } from './pieces.ts';

/** Makes one stop of the pieces of a row or a message, deciding what its loose words are. */
export function draftOf(source: string, found: Piece[], isPlace: IsPlace): Draft {
  const pieces = withName(withAddress(withBlocks(found, isPlace), isPlace));
  const valuesOf = (...kinds: Piece['kind'][]): string[] =>
    pieces.filter(({ kind }) => kinds.includes(kind)).map(({ value }) => value);
  return {
    source,
    name: valuesOf('name').join(' '),
    phones: valuesOf('phone'),
    address: valuesOf('address').join(', '),
    units: valuesOf('unit'),
    postalCodes: valuesOf('postalCode'),
    note: valuesOf('note', 'text').filter(Boolean).join(', '),
  };
}

/** A lone number is the block of the road after it ("2, Orchard Turn"), or else a row number. */
function withBlocks(pieces: Piece[], isPlace: IsPlace): Piece[] {
  const [first, road, ...rest] = pieces.slice(pieces.findIndex(({ kind }) => kind === 'block'));
  if (first?.kind !== 'block') return pieces;
  const before = pieces.slice(0, pieces.indexOf(first));
  const street = `${first.value} ${road?.value}`;
  const isRoad = road?.kind === 'address' || road?.kind === 'text';
  if (
    isRoad &&
    !/^(\d|blk|block)/i.test(road.value) &&
    (looksLikeStreet(street) || isPlace(street))
  ) {
    return [...before, { kind: 'address', value: street }, ...withBlocks(rest, isPlace)];
  }
  const kept: Piece[] = before.length > 0 ? [{ kind: 'note', value: first.value }] : [];
  return [...before, ...kept, ...withBlocks(pieces.slice(before.length + 1), isPlace)];
}

/** Loose words are the address, or part of it, when they stand where one would. */
function withAddress(pieces: Piece[], isPlace: IsPlace): Piece[] {
  const loose = pieces.filter(isLoose);
  const hasName = pieces.some(({ kind }) => kind === 'name');
  // Many shops are called what people are, so the first words are a place only on good evidence.
  const candidates = loose.filter(
    ({ value }, at) =>
      at > 0 || hasName || /^\d/.test(value) || (/ /.test(value) && isPlace(value)),
  );
  const hasStreet = pieces.some(({ kind }) => kind === 'address');
  const hasCode = pieces.some(({ kind }) => kind === 'postalCode');
  const leadsIntoAddress = (piece: Piece): boolean => {
    const at = pieces.indexOf(piece);
    const next = pieces[at + 1]?.kind;
    const isInside = !hasStreet || ['address', 'unit'].includes(pieces[at - 1]?.kind ?? '');
    return isInside && (next === 'unit' || next === 'postalCode');
  };
  const chosen =
    hasStreet || hasCode
      ? candidates.filter(leadsIntoAddress)
      : [candidates.find(({ value }) => isPlace(value)) ?? candidates[0]];
  return pieces.map((piece) => (chosen.includes(piece) ? { ...piece, kind: 'address' } : piece));
}

function withName(pieces: Piece[]): Piece[] {
  if (pieces.some(({ kind }) => kind === 'name')) return pieces;
  const name = pieces.find((piece) => isLoose(piece) && !/^\d/.test(piece.value));
  return pieces.map((piece) => (piece === name ? { ...piece, kind: 'name' } : piece));
}

/** Words that may be a name or a place. */
export function isLoose(piece: Piece): boolean {
  return piece.kind === 'text' && !looksLikeNote(piece.value);
}
