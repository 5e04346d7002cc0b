import { setImmediate } from 'node:timers/promises';
import type { StopPart } from '@hantar/core';
import { hasBlock, isAddress, isFirm, isKind, type Piece, type PieceKind } from '../words/piece.ts';
import { COST, TIE_BREAK } from './costs.ts';
import type { Line } from './lines.ts';
import type { Placed } from './shape.ts';

const MAX_ENTRY_LINES = 14;
const MAX_PHONE_LINES = 3;
/** Of the phrases in an entry that could be its name. */
const MAX_NAMES = 4;

/** One way to read the lines from `from` up to `to` as an entry. */
export interface Candidate {
  from: number;
  to: number;
  lines: Line[];
  pieces: Piece[];
  name?: Piece;
  phone?: Piece;
  /** The first piece of its address. */
  address?: Piece;
  parts: Placed[];
  /** The same for entries that have the same parts in the same places. */
  layout: string;
  /** The writer marked where it starts and ends, so the order inside says little. */
  isFramed: boolean;
  /** Another of its lines has words that could be a name. */
  hasSpareName: boolean;
  cost: number;
}

export function isWhole({ name, phone, address }: Candidate): boolean {
  return Boolean(name && phone && address);
}

/** The whole entries that are laid out as most are, or none if the list has no such habit. */
export function inUsualLayout(entries: Candidate[]): Candidate[] {
  const whole = entries.filter(isWhole);
  // A layout that over half of them have must be the middle one.
  const middle = whole.map(({ layout }) => layout).sort()[Math.floor(whole.length / 2)];
  const alike = whole.filter(({ layout }) => layout === middle);
  return alike.length > whole.length / 2 ? alike : [];
}

type Reading = Omit<Candidate, 'from' | 'to' | 'isFramed'>;
type PartOf = (piece: Piece) => StopPart | undefined;

const mayName = (piece: Piece): boolean => isKind(piece, 'name', 'words');
const hasPart = ({ pieces }: Line): boolean =>
  pieces.some((piece) => isFirm(piece) || piece.kind === 'name');
const isTalk = ({ pieces }: Line): boolean =>
  pieces.length > 0 && pieces.every(({ kind }) => kind === 'talk');
const linesWith = (run: Line[], test: (piece: Piece) => boolean): number =>
  run.filter(({ pieces }) => pieces.some(test)).length;

/** What it costs to leave each line out of every entry. A name, phone or address is never left out. */
export function skipCosts(lines: Line[]): number[] {
  const first = lines.findIndex(hasPart);
  return lines.map((line, at) => {
    // With no phone or street anywhere, this is a list of places.
    if (hasPart(line) || (first < 0 && line.pieces.some(({ isPlace }) => isPlace))) return Infinity;
    const isAside = ({ kind, isLabelled }: Piece): boolean =>
      kind === 'talk' || (at < first && kind !== 'premises' && !isLabelled);
    return line.pieces.every(isAside) ? TIE_BREAK.smallTalk : TIE_BREAK.unusedLine;
  });
}

/** Every run of lines that could be an entry, with each of the names that it could have. */
export async function candidatesIn(lines: Line[]): Promise<Candidate[]> {
  const leading = leadingKinds(lines);
  const found: Candidate[] = [];
  for (const [from, first] of lines.entries()) {
    // Small talk is an entry's edge only where it is a paragraph's.
    if (isTalk(first) && !first.opensParagraph) continue;
    const cut = continuesAddress(first, lines[from - 1]) ? COST.brokenAddress : 0;
    for (const [count, last] of lines.slice(from, from + MAX_ENTRY_LINES).entries()) {
      const to = from + count + 1;
      const run = lines.slice(from, to);
      if (last.sender !== first.sender || isTooMuch(run)) break;
      const endsParagraph = lines[to]?.opensParagraph ?? true;
      if (isTalk(last) && !endsParagraph) continue;
      for (const reading of readingsOf(run, leading)) {
        const { isFramed, cost } = framingOf(reading, first.opensParagraph && endsParagraph);
        found.push(Object.assign(reading, { from, to, isFramed, cost: reading.cost + cost + cut }));
      }
    }
    await setImmediate();
  }
  return found;
}

/** How an entry lies among the gaps that its writer left. */
function framingOf(
  { lines, parts, hasSpareName }: Reading,
  fillsParagraphs: boolean,
): Pick<Candidate, 'isFramed' | 'cost'> {
  const gaps = lines.slice(1).filter((line) => line.opensParagraph).length;
  const morePhones = Math.max(0, linesWith(lines, ({ kind }) => kind === 'phone') - 1);
  const isOneLine = parts.every(({ line }) => line === 0);
  // In a chat, people send one stop as several messages.
  const isOneOrder = gaps === 0 || (lines[0]?.sender !== undefined && !hasSpareName);
  return {
    isFramed: isOneLine || (fillsParagraphs && isOneOrder),
    cost:
      gaps * (fillsParagraphs ? TIE_BREAK.gap : COST.brokenParagraph) +
      morePhones * COST.secondPhone +
      (morePhones > 0 && hasSpareName && !fillsParagraphs ? COST.secondContact : 0),
  };
}

/** Outside an entry's parts, unknown words are most likely what it ordered. */
function kindOutside({ kind }: Piece): PieceKind {
  return kind === 'words' ? 'item' : kind;
}

/** What this list puts above each entry, as the lines over its first and under its last show. */
function leadingKinds(lines: Line[]): Set<PieceKind> {
  const kindsIn = (some: Line[]): PieceKind[] =>
    some.flatMap(({ pieces }) => pieces.map(kindOutside));
  const count = (wanted: PieceKind): number =>
    linesWith(lines, (piece) => kindOutside(piece) === wanted);
  const above = new Set(kindsIn(lines.slice(0, Math.max(0, lines.findIndex(hasPart)))));
  const below = new Set(kindsIn(lines.slice(lines.findLastIndex(hasPart) + 1)));
  // One such line at the top may be a title. It is a habit only if most entries have one.
  const habits = [...above].filter((kind) => count(kind) > count('phone') / 2);
  return new Set([...habits, 'reference' as const].filter((kind) => !below.has(kind)));
}

function continuesAddress({ pieces, opensParagraph }: Line, above: Line | undefined): boolean {
  const isRest =
    !opensParagraph && pieces.every((piece) => !isKind(piece, 'street', 'phone', 'name'));
  const isOpen =
    above?.pieces.some(isAddress) && !above.pieces.some(({ kind }) => kind === 'postalCode');
  return isRest && Boolean(isOpen) && pieces.some(isAddress);
}

/** Whether lines hold more than one entry could. What one line holds cannot be divided. */
function isTooMuch(run: Line[]): boolean {
  return (
    linesWith(run, ({ kind }) => kind === 'postalCode') > 1 ||
    linesWith(run, hasBlock) > 1 ||
    linesWith(run, ({ kind }) => kind === 'phone') > MAX_PHONE_LINES ||
    linesWith(run, mayName) > MAX_NAMES
  );
}

function readingsOf(run: Line[], leading: Set<PieceKind>): Reading[] {
  const pieces = run.flatMap((line) => line.pieces);
  const phone = pieces.find(({ kind }) => kind === 'phone');
  const street = pieces.find((piece) => isKind(piece, 'street', 'postalCode'));
  const labelled = pieces.find(({ kind, isLabelled }) => kind === 'name' && isLabelled);
  // Unknown words in a paragraph of their own are a title or small talk, for all we can tell.
  const isAlone = (line: Line, at: number): boolean =>
    line.opensParagraph && (run[at + 1]?.opensParagraph ?? true);
  const loose = run.flatMap((line, at) =>
    hasPart(line) || !isAlone(line, at) ? line.pieces.filter(mayName) : [],
  );

  return (labelled ? [labelled] : [...loose.slice(0, MAX_NAMES), undefined]).flatMap((name) => {
    const others = pieces.filter((piece) => piece !== name);
    const address =
      street ??
      others.find(({ isPlace }) => isPlace) ??
      (pieces.some(isFirm) ? others.find(({ kind }) => kind === 'premises') : undefined);
    const isLone = !address && !pieces.some(isFirm);
    if (isLone && name?.kind !== 'name') return [];
    const partOf: PartOf = (piece) => {
      if (piece === name) return 'name';
      if (piece.kind === 'phone') return 'phone';
      return piece === address || (isAddress(piece) && piece.kind !== 'detail')
        ? 'address'
        : undefined;
    };
    const isLate =
      name?.kind === 'words'
        ? name !== loose[0]
        : run.some(
            (line) => name && line.pieces.includes(name) && line.pieces.find(mayName) !== name,
          );
    const missing = [name, phone, address].filter((part) => !part).length;
    const cost =
      (isLone ? COST.loneName : missing * COST.missingPart) +
      (address && !street ? COST.placeName : 0) +
      (name?.kind === 'words' ? COST.unknownName : 0) +
      (isLate ? COST.lateName : 0) +
      costOfTheRest(run, partOf, leading);
    const elsewhere = run.filter((line) => name && !line.pieces.includes(name));
    const hasSpareName = linesWith(elsewhere, (piece) => mayName(piece) && !partOf(piece)) > 0;
    const parts = partsOf(run, partOf);
    const layout = parts.map(({ part, line }) => `${part} ${line}`).join();
    return { lines: run, pieces, name, phone, address, parts, layout, hasSpareName, cost };
  });
}

/** A part that runs over several lines counts once, and lines with no part do not count. */
function partsOf(run: Line[], partOf: PartOf): Placed[] {
  const parts: Placed[] = [];
  let previous: Line | undefined;
  for (const line of run) {
    for (const part of line.pieces.flatMap((piece) => partOf(piece) ?? [])) {
      const last = parts.at(-1);
      if (last?.part !== part)
        parts.push({ part, line: last ? last.line + Number(line !== previous) : 0 });
      previous = line;
    }
  }
  return parts;
}

function costOfTheRest(run: Line[], partOf: PartOf, leading: Set<PieceKind>): number {
  const holdsPart = run.map(({ pieces }) => pieces.some(partOf));
  const [first, last] = [holdsPart.indexOf(true), holdsPart.lastIndexOf(true)];
  const opensWithAddress = run[first]?.pieces.map(partOf).find(Boolean) === 'address';
  const leads = (piece: Piece): boolean =>
    leading.has(kindOutside(piece)) || (opensWithAddress && isKind(piece, 'premises', 'detail'));
  const nameOpensDetails = run.some(
    ({ pieces }) => pieces.map(partOf)[0] === 'name' && pieces.some(isFirm),
  );
  const openings = run.flatMap(({ pieces }) =>
    pieces.some(isFirm) ? pieces.slice(0, 1).filter(mayName) : [],
  );
  const hasSpareOpening =
    openings.length > 1 && openings.some((piece) => piece.kind === 'words' && !partOf(piece));
  let cost = hasSpareOpening ? COST.spareOpening : 0;
  for (const [at, line] of run.entries()) {
    const { pieces } = line;
    const isOutside = at < first || at > last;
    for (const spare of pieces.filter((piece) => piece.kind === 'name' && !partOf(piece))) {
      // Where a name opens a line of details, another such line is another person's.
      const isBeside = holdsPart[at] && !(spare === pieces[0] && nameOpensDetails);
      cost += COST.spareName[isOutside ? 'outside' : isBeside ? 'beside' : 'between'];
    }
    if (!isOutside || pieces.length === 0) continue;
    if (isTalk(line) || pieces.some(leads) !== at < first) cost += TIE_BREAK.wrongSide;
  }
  return cost;
}
