import { parseTimeWindow, type StopListProblem } from '@hantar/core';
import type { Entry } from '../words/entry.ts';
import { isAddress, isKind, textsOf, type Piece } from '../words/piece.ts';
import type { DividedEntry } from './divide.ts';
import type { Line } from './lines.ts';
import { nameWithin } from './names.ts';

export const UNCLEAR_ROW: StopListProblem = {
  code: 'unclear_row',
  field: 'row',
  message:
    'This can be read in more than one way. Do this name, phone and address belong together?',
};

/** What the list as a whole does, which settles what one entry cannot. */
interface Habits {
  /** Its contacts are companies, not people. */
  namesCompanies: boolean;
  /** It writes units with no "#", and not straight after the street. */
  writesBareUnits: boolean;
}

export function habitsOf(lines: Line[], entries: DividedEntry[]): Habits {
  const pieces = lines.flatMap((line) => line.pieces);
  return {
    namesCompanies: entries.filter(({ name }) => name?.kind === 'name').length < entries.length / 4,
    writesBareUnits: pieces.some(
      ({ kind, text }, at) =>
        kind === 'unit' &&
        /^\d/.test(text) &&
        !isKind(pieces[at - 1], 'street', 'premises', 'detail'),
    ),
  };
}

/** Puts each piece of an entry into a field, or among the words not used. */
export function assemble(divided: DividedEntry, habits: Habits): Entry {
  const { lines, pieces: all } = divided;
  const company = all.find(
    (piece) =>
      piece !== divided.address &&
      piece.kind === 'premises' &&
      /\b(pte|ltd|llp|inc|clinic|school)\b/i.test(piece.text),
  );
  const name = divided.name ?? (habits.namesCompanies ? company : undefined);
  const pieces = all.filter((piece) => piece !== name);

  const isApart = (piece: Piece): boolean =>
    piece.kind === 'unit'
      ? Boolean(piece.isLabelled) || /^\d\d-\d\d$/.test(piece.text)
      : piece.kind === 'postalCode';
  const touchesAddress = (piece: Piece): boolean => {
    const at = all.indexOf(piece);
    return isAddress(all[at - 1]) || isAddress(all[at + 1]);
  };
  const isInAddress = (piece: Piece): boolean =>
    isAddress(piece) ||
    piece === divided.address ||
    (piece.kind === 'premises' && touchesAddress(piece));
  const apart = pieces.filter(isApart);
  const rest = pieces.filter((piece) => !isInAddress(piece));

  const times = rest.filter((piece) => isKind(piece, 'window', 'pair'));
  const time = times.find(({ text }) => /\d/.test(text)) ?? times.find((piece) => piece !== all[0]);
  const lacksUnit = textsOf(pieces, 'unit').length === 0;
  const unitOrHours = times.find((piece) => {
    const followsStreet = all[all.indexOf(piece) - 1]?.kind === 'street';
    return (
      piece.kind === 'pair' &&
      lacksUnit &&
      (followsStreet || (habits.writesBareUnits && touchesAddress(piece)))
    );
  });
  const notes = rest
    .filter((piece) => piece !== time && !isKind(piece, 'reference', 'item', 'talk', 'phone'))
    .map((piece) => piece.phrase ?? piece.text);
  const sender = lines[0]?.sender ?? '';
  return {
    source: lines.map((line) => line.source).join('\n'),
    name: name?.text.replace(/^[^\p{L}\d]+/u, '') ?? '',
    phones: textsOf(pieces, 'phone'),
    address: joined(pieces.filter((piece) => isInAddress(piece) && !isApart(piece))),
    postalCodes: textsOf(apart, 'postalCode'),
    units: textsOf(apart, 'unit'),
    notes,
    reference: textsOf(rest, 'reference')
      .map((text) => text.replace(/^(order|ref)( no| number| id)?[ .]+/i, ''))
      .join(' '),
    items: textsOf(rest, 'item'),
    window: (time !== unitOrHours && parseTimeWindow(time?.text ?? '')) || undefined,
    unused: textsOf(rest, 'talk'),
    likelyNames: [
      sender,
      ...textsOf(rest, 'name', 'words', 'premises'),
      company?.text ?? '',
      ...[...textsOf(rest, 'item'), ...notes].map(nameWithin),
    ],
    likelyPhones: [...notes.flatMap((note) => note.match(/\d{4} ?\d{4}/g) ?? []), sender],
    doubts: [
      ...(divided.isUnclear && (name || divided.phone) ? [UNCLEAR_ROW] : []),
      ...(divided.isNameUnclear && name ? [askedAboutName(name, sender)] : []),
      ...(unitOrHours ? askedAboutPair(unitOrHours) : []),
    ],
  };
}

function joined(pieces: Piece[]): string {
  return pieces
    .map(({ text, runsOn }, at) => (at === 0 ? text : `${runsOn ? '' : ','} ${text}`))
    .join('');
}

function askedAboutName({ text }: Piece, sender: string): StopListProblem {
  const names = [nameWithin(text), text, sender].filter((name) => /\p{L}/u.test(name));
  const message = `Is “${text}” the contact’s name? It may hold an item or a building.`;
  return { code: 'unclear_name', field: 'contactName', message, suggestions: [...new Set(names)] };
}

function askedAboutPair({ text }: Piece): StopListProblem[] {
  const message = `“${text}” could be a unit or a delivery window.`;
  return [
    { code: 'bad_unit', field: 'unit', message, suggestions: [`#${text}`] },
    { code: 'bad_window', field: 'window', message, suggestions: [text] },
  ];
}
