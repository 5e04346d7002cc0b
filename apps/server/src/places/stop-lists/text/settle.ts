import { setImmediate } from 'node:timers/promises';
import { MAX_STOP_LIST_ROWS } from '@hantar/core';
import type { Geo } from '@hantar/geo';
import { hasBlock, isAddress, isFirm, isKind, type Piece } from '../words/piece.ts';
import { wordsIn } from '../words/plain.ts';
import { SMALL_TALK, TITLES } from '../words/vocabulary.ts';
import type { Line } from './lines.ts';

const MAX_SEARCHES = 3 * MAX_STOP_LIST_ROWS;
/** How many phrases may stand inside an address. */
const MAX_PHRASES = 4;
const NUMBERED_NAME = /^\d\w*(?: \p{Lu}\S*){2}/u;
const ONLY_BLOCK = /^(blk|block|blok)\W*\d\S*$/i;

/** Marks the doubtful words that the map knows as one exact place. It yields between searches. */
export async function markPlaces(lines: Line[], atlas: Pick<Geo, 'locate'>): Promise<void> {
  const answers = new Map<string, boolean>();
  for (const piece of lines.flatMap(({ pieces }) => pieces)) {
    if (!isKind(piece, 'words', 'premises', 'counted')) continue;
    if (!answers.has(piece.text) && answers.size < MAX_SEARCHES) {
      const located = atlas.locate(piece.text);
      answers.set(piece.text, located.outcome === 'found' && !located.place.approximate);
      await setImmediate();
    }
    piece.isPlace = answers.get(piece.text);
  }
}

/** Decides doubtful pieces by their neighbours: what stands inside an address is a part of it. */
export function settle(lines: Line[]): void {
  const placed = lines.flatMap((line) => line.pieces.map((piece) => ({ piece, line })));
  for (const [at, { piece, line }] of placed.entries()) {
    const before = placed
      .slice(Math.max(0, at - MAX_PHRASES), at)
      .findLast((last) => last.piece.kind !== 'premises');
    const isAddressOpen = isKind(before?.piece, 'street', 'unit', 'detail');
    const ahead = placed.slice(at + 1, at + 1 + MAX_PHRASES);
    // A postal code further along the line shows that the address is not over.
    const code = ahead.find((next) => next.line === line && isFirm(next.piece));
    const pastBuilding = ahead.find(
      (next) => next.line !== line || !isKind(next.piece, 'premises', 'words'),
    );
    const mayBeStreet = piece.kind === 'counted' && NUMBERED_NAME.test(piece.text);
    const following = mayBeStreet ? pastBuilding : ahead[0];
    const after = code?.piece.kind === 'postalCode' && isAddressOpen ? code : following;
    const isOneLine = after?.line === line && (before?.line === line || piece.kind !== 'name');
    const isCut = after && after.line !== line && after.line.opensParagraph;
    piece.kind = kindBetween(before?.piece, piece, isCut ? undefined : after?.piece, isOneLine);
  }
}

/** "Seletar Aerospace Area" has the word of a title, and others that a driver may need. */
function saysMore({ text }: Piece): boolean {
  return wordsIn(text).some((word) => !SMALL_TALK.has(word) && !TITLES.has(word));
}

function kindBetween(
  before: Piece | undefined,
  piece: Piece,
  after: Piece | undefined,
  isOneLine: boolean,
): Piece['kind'] {
  const isOpen = isKind(before, 'street', 'unit', 'detail');
  const goesOn = isKind(after, 'unit', 'detail', 'postalCode');
  const lacksRoad = ONLY_BLOCK.test(before?.text ?? '') && after?.kind !== 'street';
  const runsIntoRoad = after?.kind === 'street' && after.runsOn && !hasBlock(after);
  switch (piece.kind) {
    case 'counted':
      return piece.isPlace || goesOn || runsIntoRoad ? 'street' : 'item';
    case 'pair':
      return before?.kind !== 'unit' &&
        (isOpen ? isAddress(after) && (goesOn || isOneLine) : after?.kind === 'postalCode')
        ? 'unit'
        : 'pair';
    case 'words':
      if (lacksRoad) return 'street';
      return (isOpen && goesOn) || (piece.isPlace && piece.text.includes(' '))
        ? 'premises'
        : 'words';
    case 'name':
    case 'item':
    case 'talk':
      if (piece.isLabelled || /^(at|in|and|is)\b/i.test(piece.text)) return piece.kind;
      if (lacksRoad && piece.runsOn) return 'street';
      if (isOpen && goesOn && isOneLine) return 'premises';
      return piece.kind === 'talk' && (isOneLine || before) && isAddress(after) && saysMore(piece)
        ? 'note'
        : piece.kind;
    default:
      return piece.kind;
  }
}
