import Papa from 'papaparse';

/** A stop as someone would write it. A slip leaves a field empty. */
export type WrittenStop = Record<
  'name' | 'phone' | 'street' | 'door' | 'code' | 'item' | 'note',
  string
>;

const NAMES = [
  'Mary Tan',
  'Nur Aisyah Binte Rahman',
  'Ravi s/o Kumar',
  '陈美玲',
  'Zephyr',
  'Oluwaseun Adeyemi',
  'Mdm Koh',
  'கவிதா',
  'Dr. Ong',
  'Siobhan O’Neill',
  'May',
];
/** Public-housing streets, where a postal code ends in the block's number. */
const STREETS = [
  ['Ang Mo Kio Ave 10', 560, 400],
  ['Tampines Street 42', 520, 440],
  ['Yishun Ring Road', 760, 600],
  ['Jalan Bukit Merah', 160, 100],
  ['Edgefield Plains', 820, 100],
  ['Lorong 1 Toa Payoh', 310, 100],
  ['Bedok North St 3', 460, 520],
] as const;
const DOORS = [
  '#05-67',
  'Level 12',
  '#B1-02',
  '',
  '#11-12 Tower 2',
  '07-837',
  'Ward 82 Bed 3',
  '#10-12',
];
const ITEMS = ['2 pandan cakes', 'Pineapple tarts', '1 x Orchid box'];
const NOTES = ['', 'Call first', '', 'Leave at the door if nobody is home', ''];

const nth = <Item>(items: readonly Item[], n: number): Item => items[n % items.length]!;

/** Stops with different numbers have different phones. */
export function stopNumbered(n: number): WrittenStop {
  const [road, sector, firstBlock] = nth(STREETS, n);
  const block = firstBlock + (n % 40);
  const digits = String(81230000 + n);
  return {
    name: nth(NAMES, n),
    phone: nth([digits, `${digits.slice(0, 4)} ${digits.slice(4)}`, `+65 ${digits}`], n),
    street: `${n % 2 ? 'Blk ' : ''}${block} ${road}`,
    door: nth(DOORS, n),
    code: `${sector}${block}`,
    item: nth(ITEMS, n),
    note: nth(NOTES, n),
  };
}

const join = (glue: string, ...parts: string[]): string => parts.filter(Boolean).join(glue);
const lines = (...parts: string[]): string => join('\n', ...parts);
const address = ({ street, door, code }: WrittenStop): string =>
  join(' ', street, door, code && `S${code}`);
const labelled = (label: string, value: string): string => value && `${label}: ${value}`;

type Layout = (stops: WrittenStop[]) => string;
const each =
  (write: (stop: WrittenStop, at: number) => string, glue = '\n'): Layout =>
  (stops) =>
    stops.map(write).join(glue);

/** Ways of writing a list. */
export const LAYOUTS = {
  'one line each': each((s) => join(', ', s.name, s.phone, address(s), s.note)),
  'numbered lines with no commas': each((s, at) =>
    join(' ', `${at + 1})`, s.name, address(s), s.phone),
  ),
  'contact, then address': each((s) => lines(join(' ', s.name, s.phone), address(s))),
  'address, then contact': each((s) => lines(address(s), join(' - ', s.name, s.phone), s.note)),
  'name, phone, address': each((s) => lines(s.name, s.phone, address(s), s.note)),
  'name, address, phone': each((s) => lines(s.name, address(s), s.phone, s.item)),
  'phone, name, address': each((s) => lines(s.phone, s.name, address(s))),
  'item first': each((s) => lines(s.item, s.name, s.phone, address(s))),
  envelopes: each(
    (s) => lines(s.name, s.street, s.door, s.code && `Singapore ${s.code}`, s.phone),
    '\n\n',
  ),
  labels: each((s) =>
    lines(labelled('Name', s.name), labelled('HP', s.phone), labelled('Address', address(s))),
  ),
  chat: each(
    (s, at) =>
      `[5/1/27, 9:14:02 PM] Buyer ${at}: ${lines('Hi there!', address(s), s.name, s.phone)}`,
  ),
  spreadsheet: (stops) =>
    Papa.unparse([
      ['Recipient', 'Mobile', 'Street', 'Unit', 'Postcode', 'Order', 'Remarks'],
      ...stops.map((s) => [s.name, s.phone, s.street, s.door, s.code, s.item, s.note]),
    ]),
  'cells with no headings': each((s) => [s.item, s.name, address(s), s.phone].join('\t')),
} satisfies Record<string, Layout>;
