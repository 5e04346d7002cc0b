import { parsePhone, parseTimeWindow, type ColumnRole } from '@hantar/core';
import type { Entry } from '../words/entry.ts';
import { piecesOf } from '../words/line.ts';
import { textsOf } from '../words/piece.ts';
import { isBlank, plainNumber, wordsIn } from '../words/plain.ts';
import type { Column } from './columns.ts';
import type { Row } from './grid.ts';

interface Cell {
  heading: string;
  text: string;
}
type CellsOf = (role: ColumnRole) => Cell[];

const CALLED_OFF = /^(?:wc-|order )?(cancell?ed|refunded|void(?:ed)?|failed|returned)\b/i;
const FINISHED = /^(?:wc-|order )?(fulfill?ed|completed?|delivered|shipped|collected|done)\b/i;

const textOf = ({ text }: Cell): string => text;
const numberOf = ({ text }: Cell): string => plainNumber(text);

/** The stop in a row whose cells line up with its table's columns. */
export function entryOfRow({ source, cells }: Row, columns: Column[]): Entry {
  const cellsOf: CellsOf = (wanted) =>
    columns
      .filter(({ role }) => role === wanted)
      .map(({ at, heading }) => ({ heading, text: cells.get(at) ?? '' }))
      .filter(({ text }) => !isBlank(text));

  // In a column of addresses, "10-12" can only be a unit.
  const lines = cellsOf('address').map(({ text }) =>
    text.replace(/(?<=^|[a-z\d,] )(?=\d\d-\d\d(?:$|,| s?\d{6}))/i, '#').replaceAll('\n', ', '),
  );
  const street = [...cellsOf('block').map(textOf), withoutRepeats(lines).join(', ')]
    .join(' ')
    .trim();
  const postalCodes = cellsOf('postalCode').map(numberOf);
  const building = cellsOf('building').map(withHeading);
  const isOnlyBuilding =
    !street && postalCodes.length === 0 && !columns.some(({ role }) => role === 'address');
  const { asides, ...contact } = contactOf(cellsOf);
  const { remarks, ...timing } = timingOf(cellsOf('window'));
  return {
    source,
    ...contact,
    ...timing,
    address: isOnlyBuilding ? building.join(', ') : street,
    postalCodes,
    units: unitsOf(cellsOf('floor')[0]?.text, cellsOf('unit').map(textOf)),
    notes: [
      ...(isOnlyBuilding ? [] : building),
      ...cellsOf('note').map(withHeading),
      ...asides,
      ...remarks,
    ],
    reference: cellsOf('reference').map(numberOf).join(' '),
    items: itemsOf(cellsOf('item'), cellsOf('quantity')),
    unused: [],
    closedAs: cellsOf('status').map(closedAs).findLast(Boolean),
  };
}

/** A shop may give the street whole, and again line by line. */
function withoutRepeats(parts: string[]): string[] {
  const keys = parts.map((part) => ` ${wordsIn(part).join(' ')} `);
  const isRepeat = (key: string, at: number): boolean =>
    keys.some((other, index) => (other === key ? index < at : other.includes(key)));
  return parts.filter((_, at) => !isRepeat(keys[at] ?? '', at));
}

/** "2" under "Tower" says nothing without its heading. */
function withHeading({ heading, text }: Cell): string {
  return /\p{L}{2}/u.test(text) ? text : `${heading} ${text}`.trim();
}

function unitsOf(floor: string | undefined, units: string[]): string[] {
  if (!floor) return units;
  const level = floor.replace(/^(level|lvl|floor|l|#) ?/i, '');
  if (units.length === 0) return [`Level ${level}`];
  return units.map((unit) => (unit.includes('-') ? unit : `#${level}-${unit.replace('#', '')}`));
}

function itemsOf(items: Cell[], quantities: Cell[]): string[] {
  if (items.length === 0) return quantities.map(withHeading);
  return items.map((item, at) => {
    const count = quantities[at]?.text.replace(/[.,]00?$/, '');
    return count && count !== '1' ? `${count} x ${item.text}` : withHeading(item);
  });
}

/** Either column may hold both a name and a phone. A buyer's phone serves only the buyer. */
function contactOf(
  cellsOf: CellsOf,
): Pick<Entry, 'name' | 'phones' | 'likelyNames' | 'likelyPhones'> & { asides: string[] } {
  const [names, phones, asides]: [string[], string[], string[]] = [[], [], []];
  const nameCells = cellsOf('name');
  for (const [at, text] of [...nameCells, ...cellsOf('phone')].map(numberOf).entries()) {
    const pieces = /\d{4}/.test(text) ? piecesOf(text) : [];
    const found = parsePhone(text) ? [text] : textsOf(pieces, 'phone');
    if (found.length === 0) (at < nameCells.length ? names : phones).push(text);
    for (const { kind, text: words } of found.length > 0 ? pieces : []) {
      const isName = names.length === 0 && (kind === 'name' || kind === 'words');
      if (kind !== 'phone') (isName ? names : asides).push(words);
    }
    phones.push(...found);
  }

  // Two columns of names are two people, unless their headings say that they are halves of one.
  const areHalves = nameCells.some(({ heading }) =>
    /first|last|given|family|surname/i.test(heading),
  );
  const people = areHalves ? [names.join(' ')] : withoutRepeats(names);
  const name = people.length === 1 ? people.join() : '';
  const buyer = cellsOf('buyerName').map(textOf).join(' ');
  const keyOf = (person: string): string => [...new Set(wordsIn(person))].sort().join();
  const likelyPhones = cellsOf('buyerPhone').map(numberOf);
  return {
    name,
    phones: phones.length === 0 && keyOf(buyer) === keyOf(name) ? likelyPhones.slice(0, 1) : phones,
    likelyNames: [...people, buyer],
    likelyPhones,
    asides,
  };
}

/** A window may fill two columns, lean on its heading ("Deliver by") or share a cell with a day. */
function timingOf(cells: Cell[]): Pick<Entry, 'window' | 'doubts'> & { remarks: string[] } {
  const typed = cells.map(textOf).join(' - ');
  const heading = cells.map((cell) => cell.heading).join(' ');
  const bound = /\b(by|before|until|latest|end|to$)\b/i.test(heading)
    ? 'before'
    : /\b(from|after|earliest|start)\b/i.test(heading) && 'after';
  const whole = (bound && parseTimeWindow(`${bound} ${typed}`)) || parseTimeWindow(typed);
  if (whole) return { window: whole, doubts: [], remarks: [] };

  const within = textsOf(piecesOf(typed), 'window', 'pair').filter((text) => /\d/.test(text));
  const window = (within.length === 1 && parseTimeWindow(within.join())) || undefined;
  if (window || !/\d/.test(typed)) return { window, doubts: [], remarks: [typed] };
  const message = `“${typed}” is not a window, such as 10-12 or before 3pm.`;
  return { doubts: [{ code: 'bad_window', field: 'window', message }], remarks: [] };
}

/** A status says so in its cell ("Refunded"), or by being filled in ("Cancelled at"). */
function closedAs({ heading, text }: Cell): string | undefined {
  const isTicked =
    /^(y|yes|true|x|done)$|^\d/i.test(text) && !/status/i.test(heading) && text !== '0';
  const status = isTicked ? heading : text;
  // A completed payment is the reason to deliver.
  const match =
    CALLED_OFF.exec(status) ?? (/pay|financ/i.test(heading) ? null : FINISHED.exec(status));
  return match?.[1]?.toLowerCase();
}
