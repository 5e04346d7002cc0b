import { parsePhone } from '@hantar/core';
import { liftPostalCode, liftUnit, looksLikeStreet } from '@hantar/geo';
import { fieldNamed, type Field } from './labels.ts';

/** A stretch of a line. `text` is words that could be a name, a place or a note. */
export interface Piece {
  kind: Field | 'text';
  value: string;
}

/** Whether the map knows these words as one exact place. */
export type IsPlace = (text: string) => boolean;

// Anything longer is prose, and is kept as the note without being searched.
const MAX_CELLS = 30;
const MAX_FRAGMENT_LENGTH = 250;

const SEPARATOR = /[\t,;|]|\s[-–—/]+\s/;
const LIST_MARKER =
  /^\s*(?:\(?\d{1,3}(?:\)|[.:](?!\d))|[-•]\s|\*\s|(?:stop|drop) ?\d{1,3} ?[.:)-])\s*/i;
const PHONE_LABEL = String.raw`\b(?:h/?p|tel|phone|mobile|contact|whatsapp|call)\b(?: no| number)?[.: ]*`;
/** "65" and a space is a country code only with a plus or brackets, as streets end in 65 too. */
const PHONE = new RegExp(
  String.raw`(?:${PHONE_LABEL})?\(?(?<![\d#]|\d-)` +
    String.raw`((?:\+65\)?[ -]?|\(65\) ?|65-?)?[3689]\d{3}[ .-]?\d{4}|\+\d[\d -]{6,16}\d)(?!\d)\)?`,
  'i',
);
/** Nothing but a number too long for a postal code, which was meant as a phone even if it is wrong. */
const ONLY_PHONE = new RegExp(
  String.raw`^(?:${PHONE_LABEL})?([+(]*(?:\d[ ().-]{0,2}){7,15})$`,
  'i',
);
const NOTE_WORDS =
  /\b(after|before|box(es)?|call|careful|deliver|do not|don'?t|door|fragile|gate|if|invoice|keep|knock|leave|order|parcels?|please|pls|ref|ring|thanks|urgent)\b/i;

export function looksLikeNote(text: string): boolean {
  return NOTE_WORDS.test(text) || text.split(' ').length > 8;
}

export function hasListMarker(line: string): boolean {
  return LIST_MARKER.test(line);
}

/** Sorts a typed line into pieces, by its labels ("HP: …") where it has them and else by shape. */
export function piecesOfLine(line: string, isPlace: IsPlace): Piece[] {
  const plain = line
    .replace(LIST_MARKER, '')
    // WhatsApp's bold, around a label.
    .replace(/\*([^*:]{1,30}:?)\*/g, '$1')
    .replace(/(#\s?\w{1,4}) ?[-–—] ?(?=\d)/g, '$1-');
  return labelledStretches(plain).flatMap(({ field, text }) => {
    if (field === 'note') return [{ kind: field, value: text.trim() }];
    const pieces = piecesOfCells(text.split(SEPARATOR), isPlace);
    const [first] = pieces;
    if (!field || !first) return pieces;
    if (field === 'address') {
      return pieces.map((piece) => (piece.kind === 'text' ? { ...piece, kind: field } : piece));
    }
    const isUnsorted = first.kind === 'text' || first.kind === 'block';
    const isFoundLater = pieces.some((piece) => piece.kind === field);
    return isUnsorted && !isFoundLater ? pieces.with(0, { ...first, kind: field }) : pieces;
  });
}

/** Sorts cells that have no headings into pieces, by their shape. */
export function piecesOfCells(cells: string[], isPlace: IsPlace): Piece[] {
  const filled = cells.map((cell) => cell.replace(/\s+/g, ' ').trim()).filter(Boolean);
  const surplus = filled.splice(MAX_CELLS).join(', ');
  const pieces = filled.flatMap((cell) => piecesOfFragment(cell, isPlace));
  return surplus ? [...pieces, { kind: 'note', value: surplus }] : pieces;
}

function labelledStretches(line: string): { field?: Field; text: string }[] {
  // A label opens the line or follows a separator; elsewhere only its last word is taken for it.
  const labels = /(?:^|[\t,;|]) {0,8}([a-z][a-z ./#]{0,30}?) ?(?::| [-–=] )|\s([a-z/]{2,12}) ?:/gi;
  const stretches: { field?: Field; text: string }[] = [];
  let field: Field | undefined;
  let start = 0;
  for (const match of line.matchAll(labels)) {
    const label = match[1] ?? match[2] ?? '';
    // Before a dash, "Recipient Two" is a name. Only a lone word is a label there.
    const isLabel = match[0].endsWith(':') || !label.includes(' ');
    const named = isLabel ? fieldNamed(label) : undefined;
    if (!named) continue;
    stretches.push({ field, text: line.slice(start, match.index) });
    field = named;
    start = match.index + match[0].length;
  }
  return [...stretches, { field, text: line.slice(start) }];
}

function piecesOfFragment(text: string, isPlace: IsPlace): Piece[] {
  if (!/[\p{L}\d]/u.test(text)) return [];
  if (text.length > MAX_FRAGMENT_LENGTH) return [{ kind: 'note', value: text }];
  if (!/\d/.test(text)) return /^singapore\.?$/i.test(text) ? [] : [{ kind: 'text', value: text }];
  if (/^\d{1,4}[a-z]?$/i.test(text)) return [{ kind: 'block', value: text }];

  const unit = liftUnit(text);
  const postalCode = liftPostalCode(text);
  const onlyPhone = ONLY_PHONE.exec(text)?.[1];
  if (onlyPhone && (parsePhone(onlyPhone) || !(unit.value || postalCode.value))) {
    return [{ kind: 'phone', value: onlyPhone }];
  }
  const around = (piece: Piece, rest: string): Piece[] => {
    const [before = '', after = ''] = rest.split('\t');
    return [...piecesOfCells([before], isPlace), piece, ...piecesOfCells([after], isPlace)];
  };

  // The numbers in "leave at #05-67" and "gate code 123456" belong to the note.
  const phone = PHONE.exec(text);
  const marked = text.replace(PHONE, '\t');
  const [opening = ''] = marked.split(/[\d\t]/);
  const [, destination] = /^(?:pl\w* )?(?:deliver|send) to (.+)/i.exec(text) ?? [];
  if (destination) return piecesOfFragment(destination, isPlace);
  if (looksLikeNote(opening)) return [{ kind: 'text', value: text }];
  if (phone?.[1]) return around({ kind: 'phone', value: phone[1] }, marked);
  if (unit.value) return around({ kind: 'unit', value: unit.value }, unit.rest);
  if (postalCode.value) {
    return around({ kind: 'postalCode', value: postalCode.value }, postalCode.rest);
  }
  return piecesOfStreet(text, isPlace);
}

/** "Mary Tan 2 Orchard Turn" has nothing between the name and the address but the block. */
function piecesOfStreet(text: string, isPlace: IsPlace): Piece[] {
  const isStreet = (words: string): boolean =>
    (looksLikeStreet(words) && !looksLikeNote(words)) || isPlace(words);
  const [, lead, street] =
    /^(\D+?) ((?:(?:blk|block|no)\.? ?)?\d+[a-z]? (?!blk|block)\D.*)$/i.exec(text) ?? [];
  if (lead && street && !/^no\.?$/i.test(lead) && !looksLikeStreet(lead) && isStreet(street)) {
    return [
      { kind: 'text', value: lead },
      { kind: 'address', value: street },
    ];
  }
  return [{ kind: isStreet(text) ? 'address' : 'text', value: text }];
}
