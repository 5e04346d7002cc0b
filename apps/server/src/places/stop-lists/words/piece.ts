/**
 * What a stretch of a line is. Three kinds are settled only by what stands around them: `words` may
 * be a name, `counted` ("2 Lentor Vista") a street or an item, and a `pair` ("10-12") hours or a unit.
 */
export type PieceKind =
  | 'name'
  | 'phone'
  | 'street'
  | 'unit'
  | 'detail'
  | 'postalCode'
  | 'premises'
  | 'reference'
  | 'item'
  | 'window'
  | 'note'
  | 'talk'
  | 'words'
  | 'counted'
  | 'pair';

export interface Piece {
  kind: PieceKind;
  text: string;
  /** The phrase that a name was taken from: "ask for Mary". */
  phrase?: string;
  /** The writer said what it is, as in "Name: Mary". */
  isLabelled?: boolean;
  /** Nothing but a space parts it from the piece before. */
  runsOn?: boolean;
  /** It is a name only because the list has names in its place. */
  isInferred?: boolean;
  /** The map knows these words as one exact place. */
  isPlace?: boolean;
}

export function isKind(piece: Piece | undefined, ...kinds: PieceKind[]): boolean {
  return piece !== undefined && kinds.includes(piece.kind);
}

export function isAddress(piece: Piece | undefined): boolean {
  return isKind(piece, 'street', 'unit', 'detail', 'postalCode');
}

export function hasBlock({ kind, text }: Piece): boolean {
  return kind === 'street' && /^(\d|blk|block|no\b)/i.test(text);
}

/** A phone or part of an address, which no title or greeting has. */
export function isFirm(piece: Piece): boolean {
  return piece.kind === 'phone' || isAddress(piece);
}

export function textsOf(pieces: Piece[], ...kinds: PieceKind[]): string[] {
  return pieces.filter(({ kind }) => kinds.includes(kind)).map(({ text }) => text);
}
