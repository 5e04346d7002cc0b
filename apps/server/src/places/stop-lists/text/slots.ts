import { isAddress, isFirm, isKind, type Piece, type PieceKind } from '../words/piece.ts';
import type { Line } from './lines.ts';

const KNOWN: PieceKind[] = ['name', 'item', 'note', 'premises'];
/** How many known phrases a slot needs, and what share of them must agree on whether it holds names. */
const QUORUM = 2;
const MAJORITY = 0.75;

/**
 * Reads unknown words as what the list has in the same slot elsewhere. If the second of two lines
 * between an address and a phone is "2 cakes" in one entry and "Tarts" in another, then "Ondeh
 * ondeh" in that place is an item, and so it is wherever else it stands.
 */
export function learnFromSlots(lines: Line[]): void {
  const slots = slotsIn(lines);
  const learnt = new Map<string, PieceKind>();
  for (const slot of slots) {
    const others = slot.filter((piece) => isKind(piece, ...KNOWN) && piece.kind !== 'name');
    if (!prevails(others, slot)) continue;
    const isItem = others.filter(({ kind }) => kind === 'item').length >= others.length / 2;
    for (const { kind, text } of slot)
      if (kind === 'words') learnt.set(text, isItem ? 'item' : 'note');
  }
  const all = lines.flatMap(({ pieces }) => pieces);
  for (const piece of all) {
    if (piece.kind === 'words') piece.kind = learnt.get(piece.text) ?? 'words';
  }
  // Some people are named like buildings, but a building's name leads on to its address.
  const possibleNames = new Set(
    all.filter(
      ({ kind, isPlace, isLabelled }, at) =>
        kind === 'words' ||
        (kind === 'premises' && !isPlace && !isLabelled && !isAddress(all[at + 1])),
    ),
  );
  for (const slot of slots) {
    if (
      !prevails(
        slot.filter(({ kind }) => kind === 'name'),
        slot,
      )
    )
      continue;
    for (const piece of slot.filter((one) => possibleNames.has(one))) {
      piece.kind = 'name';
      piece.isInferred = true;
    }
  }
}

function prevails(some: Piece[], slot: Piece[]): boolean {
  const known = slot.filter((piece) => isKind(piece, ...KNOWN));
  return some.length >= Math.max(QUORUM, MAJORITY * known.length);
}

/** Groups phrases by where they stand between the phones, addresses and gaps around them. */
function slotsIn(lines: Line[]): Piece[][] {
  const slots = new Map<string, Piece[]>();
  let [opening, layout] = ['start', ''];
  let run: Piece[] = [];
  function close(closing: string): void {
    for (const [at, piece] of run.entries()) {
      const key = [opening, layout.slice(-20), closing, run.length, at].join();
      if (!slots.has(key)) slots.set(key, []);
      slots.get(key)?.push(piece);
    }
    [opening, layout, run] = [closing, '', []];
  }

  for (const { pieces, opensParagraph, at } of lines) {
    if (opensParagraph && at > 0) close('gap');
    layout += '\n';
    for (const piece of pieces) {
      if (isFirm(piece)) close(piece.kind === 'phone' ? 'phone' : 'address');
      else if (isKind(piece, 'words', ...KNOWN)) layout += run.push(piece);
    }
  }
  close('gap');
  return [...slots.values()];
}
