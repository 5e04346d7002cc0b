import { parseTimeWindow, type ColumnRole } from '@hantar/core';
import { partyNamed, roleNamed } from './labels.ts';
import { isFirm, isKind, type Piece, type PieceKind } from './piece.ts';
import { hasWords, isBlank } from './plain.ts';
import { scan } from './scan.ts';

/** No stop needs more. What follows is kept as its note, without being sorted. */
const MAX_SORTED_LENGTH = 1000;

/** A label opens the line or follows a separator; elsewhere it is one word or a set phrase. */
const LABEL =
  /(?:^|[\t,;|]| [-/] )[^\p{L}\d\t,;|]{0,8}(\p{L}[\p{L} ./#'’()]{0,30}?) ?(?::| [-=] )|\s((?:(?:full|delivery|shipping|special|recipient|customer|contact) )?(?:(?:contact|postal|unit|order|phone|mobile|hp|tel) (?:no\.?|code|number)|[\p{L}/]{2,12})) ?:/giu;

/** Sorts a line into pieces: by its labels ("HP: …") where it has them, and else by its words. */
export function piecesOf(line: string, namesRecipients = false): Piece[] {
  const cut =
    line.length > MAX_SORTED_LENGTH ? line.lastIndexOf(' ', MAX_SORTED_LENGTH) + 1 : line.length;
  // WhatsApp's bold and italics.
  const text = line.slice(0, cut).replace(/(?<!\w)([*_])(\S[^*_]{0,80})\1(?!\w)/g, '$2');

  const pieces: Piece[] = [];
  let [label, start] = ['', 0];
  for (const match of text.matchAll(LABEL)) {
    const found = match[1] ?? match[2] ?? '';
    // Before a dash, "Recipient Two" is a name. Only a lone word is a label there.
    const isLabel =
      match[0].endsWith(':') || (match.index === 0 && !/ (?!no|num|code|name|addr)/i.test(found));
    if (!isLabel || !roleNamed(found)) continue;
    pieces.push(...labelled(label, text.slice(start, match.index), namesRecipients));
    [label, start] = [found, match.index + match[0].length];
  }
  pieces.push(...labelled(label, text.slice(start), namesRecipients));
  return hasWords(line.slice(cut)) ? [...pieces, { kind: 'note', text: line.slice(cut) }] : pieces;
}

/** Labels whose value is taken at their word. */
const LITERAL: Partial<Record<ColumnRole, PieceKind>> = {
  item: 'item',
  quantity: 'item',
  reference: 'reference',
  unit: 'unit',
  postalCode: 'postalCode',
  status: 'talk',
  unused: 'talk',
};

function labelled(label: string, typed: string, namesRecipients: boolean): Piece[] {
  const role = roleNamed(label);
  if (!role) return scan(typed);
  const value = typed.trim();
  if (isBlank(value)) return [];
  const sure = (kind: PieceKind, text: string): Piece => ({ kind, text, isLabelled: true });

  const isSender =
    /^(from|sender|bill)/i.test(label) || (namesRecipients && partyNamed(label) === 'buyer');
  if (isSender) return [sure('note', `${label}: ${value}`)];
  if (role === 'note') return [sure(role, value)];
  if (role === 'window' && parseTimeWindow(value)) return [sure(role, value)];
  if (['floor', 'block', 'building'].includes(role) && !/\p{L}{3}/u.test(value))
    return scan(`${label} ${value}`);

  const pieces = scan(value);
  const literal = LITERAL[role];
  if (literal) {
    const [first = '', ...others] = value.split(/[\t,;|]| [-/] /);
    const rest = scan(others.join(','));
    const [own, after] = rest.some(isFirm) || literal !== 'item' ? [first, rest] : [value, []];
    const isMore = scan(own).some(
      ({ kind }) => kind === 'phone' || (kind === 'reference' && role === 'item'),
    );
    if (isMore && (role !== 'reference' || pieces.length > 1 + rest.length)) return pieces;
    return [
      sure(literal, literal === 'talk' || role === 'quantity' ? `${label}: ${own}` : own),
      ...after,
    ];
  }

  const isLoose = (piece: Piece): boolean => isKind(piece, 'name', 'words', 'premises', 'counted');
  const [first, ...rest] = pieces;
  if (!first) return [];
  if (role === 'address') {
    const hasStreet = pieces.some(({ kind }) => kind === 'street');
    // "Deliver to:" may be followed by a person.
    const mayName = (piece: Piece): boolean =>
      /\bto$/i.test(label) && piece === first && isKind(piece, 'name', 'words');
    return pieces.map((piece) =>
      isLoose(piece) &&
      !mayName(piece) &&
      !(piece.kind === 'name' && pieces.some(({ kind }) => kind === 'phone'))
        ? sure(hasStreet ? 'premises' : 'street', piece.text)
        : piece,
    );
  }
  if (isFirm(first)) return pieces;
  if (role === 'name')
    return first.kind === 'talk' && /^(to|for)$/i.test(label)
      ? pieces
      : [sure('name', first.text), ...rest];
  if (role === 'building') return [sure('premises', first.text), ...rest];
  const isBadPhone = role === 'phone' && /\d/.test(first.text) && !pieces.some(isFirm);
  return isBadPhone ? [sure('phone', first.text), ...rest] : pieces;
}
