import { isLoose } from './assemble.ts';
import { hasListMarker, piecesOfLine, type IsPlace, type Piece } from './pieces.ts';

const MAX_LINES = 15;
const DETAILS = ['phone', 'address', 'unit', 'postalCode'] as const;

/** The lines that make up one stop. */
export interface Passage {
  source: string;
  pieces: Piece[];
}

/** Divides lines into stops: one on each line, or one running over several. */
export function passagesOf(text: string, isPlace: IsPlace): Passage[] {
  const lines = text
    .split('\n')
    .filter((line) => /[\p{L}\d]/u.test(line))
    .map((source) => ({ source, pieces: piecesOfLine(source, isPlace) }));
  const wholeLines = lines.filter((line) => has(line, 'phone') && hasAddress(line));
  const isPlaceList =
    lines.length > 2 &&
    lines.every((line) => !has(line, 'phone') && (hasAddress(line) || isPlace(line.source)));
  if (wholeLines.length > lines.length / 2 || isPlaceList) return lines;

  const groups: Passage[][] = [];
  for (const line of lines) {
    const group = groups.at(-1);
    if (group && group.length < MAX_LINES && !startsAnother(line, joined(group))) {
      group.push(line);
      continue;
    }
    // Where stops open with a name on a line of its own, such a line belongs to the stop below.
    const opensWithName = group && group.length > 2 && [group[0], group.at(-1)].every(isBareName);
    const needsName = !has(line, 'name') && !line.pieces.some(isLoose);
    groups.push([...(opensWithName && needsName ? group.splice(-1) : []), line]);
  }
  return groups.map(joined);
}

/** Whether a later message gives what an earlier one lacks, and nothing that could be another stop's. */
export function completes(later: Passage, earlier: Passage): boolean {
  const both = (test: (passage: Passage) => boolean): boolean => test(later) && test(earlier);
  const mayName = (passage: Passage): boolean =>
    has(passage, 'name') || passage.pieces.some(isLoose);
  return (
    both((passage) => DETAILS.some((kind) => has(passage, kind))) &&
    !DETAILS.some((kind) => both((passage) => has(passage, kind))) &&
    !both(mayName) &&
    // Beside a whole stop, a lone street or postal code may be another one.
    !(both(hasAddress) && [later, earlier].some((passage) => has(passage, 'phone')))
  );
}

function hasAddress(passage: Passage): boolean {
  return has(passage, 'address') || has(passage, 'postalCode');
}

function has({ pieces }: Passage, kind: Piece['kind']): boolean {
  return pieces.some((piece) => piece.kind === kind);
}

function startsAnother(line: Passage, stop: Passage): boolean {
  const repeats = (kind: Piece['kind']): boolean => has(line, kind) && has(stop, kind);
  if (repeats('name') || repeats('postalCode') || repeats('unit')) return true;
  if (hasListMarker(line.source) && /^\W*\d/.test(line.source)) return true;
  // A line of nothing but a second phone is another number for the same stop.
  const isSecondPhone = stop.pieces.at(-1)?.kind === 'phone' && line.pieces.length === 1;
  if (repeats('phone') && !isSecondPhone) return true;
  // A street may run over two lines ("Blk 123", "Ang Mo Kio Ave 6"), but has one block.
  const hasBlock = ({ pieces }: Passage): boolean =>
    pieces.some(({ kind, value }) => kind === 'address' && /^(\d|blk|block)/i.test(value));
  if (hasBlock(line) && hasBlock(stop)) return true;
  const namesContact = (passage: Passage): boolean =>
    passage.pieces.slice(0, 1).some(isLoose) && (has(passage, 'phone') || has(passage, 'address'));
  return namesContact(line) && namesContact(stop) && !stop.source.includes('\n');
}

function isBareName(line: Passage | undefined): boolean {
  return line?.pieces.length === 1 && line.pieces.every(isLoose);
}

export function joined(lines: Passage[]): Passage {
  return {
    source: lines.map((line) => line.source).join('\n'),
    pieces: lines.flatMap((line) => line.pieces),
  };
}
