import { parseTimeWindow } from '@hantar/core';
import { readAddress } from '@hantar/geo';
import { piecesOfPhrase } from './phrases.ts';
import { isKind, type Piece, type PieceKind } from './piece.ts';

const { raw } = String;

const PHONE_LABEL = raw`\b(?:h/?p|tel|phone|ph|mobile|mob|contact|whatsapp|wa)\b(?: no| number)?[.: ]{0,3}`;
/** Streets end in 65 too, and postal codes start with it: "Street 65 9111 0001", "658422 9111 0001". */
const COUNTRY_CODE = raw`(?:\+ ?65\)?[ -]?|\(65\) ?|(?:00)?65-?(?!\d{4}\D{1,3}\d{4}\D?\d{4})|(?<!\w )65 )`;
const LOCAL_NUMBER = raw`[3689]\d{3}(?:[ .-]| - )?\d{4}|[689]\d(?: \d\d){3}|[689]\d\d \d{3} \d\d`;
/** With a digit too few or too many, it was still meant as a phone. */
const WRONG_NUMBER = raw`\+\d[\d -]{6,16}\d|[689]\d{3} ?(?:\d{3}|\d{5})`;

const CLOCK = raw`(?:(?:\d{1,2}(?:[:.]?\d\d)? ?(?:[ap]\.?m\b|hrs?\b|noon|nn)|noon|\d{1,2}[:.][0-5]\d))`;
const HOUR = raw`(?:${CLOCK}|\d{1,2})`;
const MILITARY = raw`(?:0[6-9]|1\d|2[0-3])[0-5]\d`;
const TO = ' ?(?:-|~|to|till?|until|and) ?';
const WINDOWS = [
  raw`(?:between|btwn?|from) ${HOUR}${TO}${HOUR}`,
  raw`(?:${CLOCK}${TO}${HOUR}|(?<!\b(?:ave|avenue|st|street|dr|drive|level|tower) )\d{1,2}${TO}${CLOCK})`,
  raw`\d{1,2}-${CLOCK}|${MILITARY}h?${TO}${MILITARY}(?: ?h(?:rs?)?)?`,
  raw`(?:not before|before|bef|by|after|aft|until|latest(?: by)?) ${HOUR}`,
  raw`(?:(?:at|around|from|b4) )?${CLOCK}(?<!\d)(?: onwards| latest)?`,
];

/** Shapes that are told before the address, whose numbers they could be taken for. */
const MARKS: [PieceKind, RegExp][] = [
  ['talk', /(?<![\w.+-])[\w.+-]{1,64}@[\w-]{1,64}\.[\w.]{2,30}|\bhttps?:\S+/g],
  [
    'reference',
    /\b(?:order|ord|inv|invoice|ref|po)\b(?: no| number| id)?[ .#-]{0,3}[a-z]{0,4}-?\d{3,}(?:[-/]\d+)*\b/gi,
  ],
  [
    'phone',
    new RegExp(
      raw`(?:${PHONE_LABEL})?\(?(?<![\d#$]|\d-)(${COUNTRY_CODE}?(?:${LOCAL_NUMBER})|${WRONG_NUMBER})(?!\d)\)?`,
      'gi',
    ),
  ],
  [
    'reference',
    /(?<![\w#-])(?:#[A-Z]{0,4}\d{4,}|(?!(?:SG?|BLK|RM|LOT|APT|NO)-?\d)(?:[A-Z]{1,4}-|[A-Z]{2,3})\d{3,}(?:-\d+)*)(?![\w-])/g,
  ],
  ['window', new RegExp(raw`(?<![\w#$:./-])(?:${WINDOWS.join('|')})(?![\w/]|-\d)`, 'gi')],
];

/** Kept by `split`. A full stop ends a sentence unless it ends an initial or a title. */
const SEPARATOR =
  /([\t\n;|()[\]!。、•]|,(?!\d{3}\b)|(?<!\d):|(?<!\S)[-/=>→~]+(?!\S)|(?<=\?)|(?<!\b(?:\p{L}|mrs?|ms|dr|mdm|prof|no|st|md|mohd|pte|co))\.(?!\S))/iu;
const PAIR = /((?<!\S)\d{1,2}-\d{1,2}$|^\d{1,2}-\d{1,2}(?!\S))/;

/** The end of a note that makes the next thing a part of it, as in "leave it at #05-67". */
const NOTE_TAKES: Partial<Record<PieceKind, RegExp>> = {
  phone: /\b(if|else|otherwise|alt|neighbou?r|helper|maid|guard|security|from)\b/i,
  street: /\b(opp|opposite|near|beside|behind|next to|via|from|(?:park|if|else)\b.*)$/i,
  unit: /\b(?<!\bmy \w+ )(at|with|to|outside|neighbou?r|press|dial|intercom)$/i,
  detail: /\b(?<!\bmy \w+ )(at|to|via|by|from|use|take|the|in|on|near)$/i,
  window: /^(?!my )/i,
  pair: /./,
  reference: /\b(code|pin|press|dial)$/i,
};

/** A piece, or the separator between two. */
type Token = Piece | string;

/** Sorts text that has no labels into pieces, by their shapes and their words. */
export function scan(text: string): Piece[] {
  const pieces: Piece[] = [];
  let separator: string | undefined;
  for (const token of marked(text)) {
    if (typeof token === 'string') {
      separator = token;
      continue;
    }
    const last = pieces.at(-1);
    const runsOn = last !== undefined && separator === undefined;
    const isNextSentence =
      last?.kind === 'note' && token.kind === 'note' && /[.!:]/.test(separator ?? '');
    const goesOn = isNextSentence || (separator === ',' && isGivenName(token, last));
    if (last && (runsOn ? belongsTo(last, token) : goesOn)) {
      last.text += `${separator ?? ''} ${token.phrase ?? token.text}`;
    } else {
      // Unknown words in brackets are a remark on what precedes them.
      const isRemark =
        separator === '(' && token.kind === 'words' && isKind(last, 'name', 'words', 'item');
      pieces.push({ ...token, runsOn, ...(isRemark && { kind: 'note' }) });
    }
    separator = undefined;
  }
  return pieces;
}

/** As an identity card has it: "Lee Kah Wai, Desmond". */
function isGivenName({ kind, text, phrase }: Piece, last: Piece | undefined): boolean {
  const followsFullName = last?.kind === 'name' && last.text.includes(' ');
  return followsFullName && kind === 'name' && !(phrase ?? text).includes(' ');
}

function belongsTo(last: Piece, piece: Piece): boolean {
  if (last.kind === 'note') {
    return NOTE_TAKES[piece.kind]?.test(last.text) ?? isKind(piece, 'note', 'talk', 'words');
  }
  // Only the map knows where "Jalan Pari Burong" ends, so none of it may pass for a name.
  const isOpenEnded = /\b(jalan|jln|lorong|lor|lengkok|lengkong)\b\D*$/i.test(last.text);
  return last.kind === 'street' && isOpenEnded && isKind(piece, 'name', 'words');
}

function marked(text: string, marks = MARKS): Token[] {
  const [mark, ...others] = marks;
  if (!mark) return addressed(text);
  const [kind, pattern] = mark;
  const found: Token[] = [];
  let start = 0;
  for (const { 0: whole, 1: value = whole, index } of text.matchAll(pattern)) {
    if (kind === 'window' && !parseTimeWindow(value)) continue;
    found.push(...marked(text.slice(start, index), others), { kind, text: value });
    start = index + whole.length;
  }
  return [...found, ...marked(text.slice(start), others)];
}

function addressed(typed: string): Token[] {
  const { text, parts } = readAddress(typed);
  const found: Token[] = [];
  let from = 0;
  for (const { kind, start, end } of parts) {
    if (kind === 'words' || kind === 'premises') continue;
    found.push(...phrased(text.slice(from, start)), { kind, text: text.slice(start, end) });
    from = end;
  }
  return [...found, ...phrased(from === 0 ? typed : text.slice(from))];
}

function phrased(text: string): Token[] {
  return text.split(SEPARATOR).flatMap((part, at): Token[] => {
    if (at % 2 === 1) return [part];
    const phrase = part.trim().replace(/^["“/-]{1,3} ?| ?["”/-]{1,3}$/g, '');
    return phrase.split(PAIR).flatMap(piecesOfPhrase);
  });
}
