import fc from 'fast-check';
import Papa from 'papaparse';

/** A building as the address register has it. */
export interface Building {
  block: string;
  road: string;
  name: string;
  code: string;
}

const FIELDS = ['name', 'phone', 'address', 'item', 'time', 'note'] as const;
type Field = (typeof FIELDS)[number];

/** What was meant, and how each field was typed. A slip leaves a field empty. */
export type KnownStop = Record<Field, string> & { building: Building; door: string };

export interface KnownList {
  text: string;
  stops: KnownStop[];
}

const oneOf = (options: string): fc.Arbitrary<string> => fc.constantFrom(...options.split('¦'));

const NAMES = oneOf(
  'Gwendolyn Chiam¦Hazwani¦Thiru¦Bartholomew Oei¦Puspa Dewi¦Kyaw Zin Htet¦Marites Dela Cruz¦Tan Bee Leng¦Mr Yeow¦Syafiq Roslan¦Anjali Venkatesan¦Jolene¦Hyun-woo Park¦黄伟强¦Dawn Teo¦Nurul Izzah Bte Jamal¦Pierre Lefèvre¦K. Saravanan¦Zhi Hao¦Auntie Rose¦Faith Lim¦Shermaine Goh¦Wilfred¦Ong Ah Kow',
);
const DOORS = oneOf(
  '¦#14-233¦#03-08¦#9-112¦unit 06-41¦#B2-07¦Level 7¦#21-03 Tower B¦#02-15/16¦3rd floor¦Lvl 4 Room 12¦#08-1190',
);
const ITEMS = oneOf(
  '3 jars kaya¦Ondeh ondeh¦Bak kwa 500g¦Peony bouquet¦2x otah¦Yusheng (large)¦Phone case',
);
const TIMES = oneOf('¦9am-11am¦1-3pm¦after 6pm¦before 12pm¦14:00-17:00');
const NOTES = oneOf(
  '¦¦¦Hang on the gate¦baby sleeping pls dont ring¦Pass to security¦Beware of dog¦Surprise gift',
);

const LABELS: Record<Field, string>[] = [
  {
    name: 'Recipient',
    phone: 'Contact',
    address: 'Addr',
    item: 'Order',
    time: 'Slot',
    note: 'Remarks',
  },
  { name: 'Nama', phone: 'Tel', address: 'Alamat', item: 'Pesanan', time: 'Masa', note: 'Catatan' },
  {
    name: 'Full name',
    phone: 'Mobile no.',
    address: 'Delivery address',
    item: 'Items',
    time: 'Timing',
    note: 'Special instructions',
  },
];

const titleCase = (text: string): string =>
  text.toLowerCase().replace(/(?<![\w'])[a-z]/g, (letter) => letter.toUpperCase());
const shortened = (road: string): string =>
  titleCase(road)
    .replace('Avenue', 'Ave')
    .replace('Street', 'St')
    .replace('Road', 'Rd')
    .replace('Drive', 'Dr');

const ADDRESSES: ((building: Building, door: string) => [glue: string, ...parts: string[]])[] = [
  ({ block, road, code }, door) => [', ', `${block} ${titleCase(road)}`, door, `Singapore ${code}`],
  ({ block, road, code }, door) => [
    ' ',
    `blk ${block}`,
    shortened(road).toLowerCase(),
    door,
    `s${code}`,
  ],
  ({ block, road, code }, door) => [' ', block, road, door, code],
  ({ block, road, code }, door) => [', ', door, `${block} ${shortened(road)}`, `S(${code})`],
  ({ block, road, name, code }, door) => [
    ', ',
    `${block} ${titleCase(road)}`,
    titleCase(name),
    door,
    code,
  ],
  ({ block, road, name, code }, door) => [
    ', ',
    titleCase(name),
    `${block} ${shortened(road)} ${door}`.trim(),
    `SG ${code}`,
  ],
];
const PHONES = oneOf('$1$2¦$1 $2¦$1-$2¦+65$1$2¦+65 $1 $2¦(65) $1 $2');

const joined = (glue: string, ...parts: string[]): string => parts.filter(Boolean).join(glue);

function stopsAt(buildings: Building[]): fc.Arbitrary<KnownStop[]> {
  const stop = fc.record({
    at: fc.nat(buildings.length - 1),
    write: fc.constantFrom(...ADDRESSES),
    dialling: PHONES,
    name: NAMES,
    door: DOORS,
    item: ITEMS,
    time: TIMES,
    note: NOTES,
  });
  const slips = fc.dictionary(fc.nat(17).map(String), oneOf('name¦phone¦address'), { maxKeys: 2 });
  return fc.tuple(fc.array(stop, { minLength: 6, maxLength: 18 }), slips).map(([stops, missing]) =>
    stops.map(({ at, write, dialling, ...typed }, n) => {
      const building = buildings[at]!;
      const phone = String(92_345_017 + 1013 * n).replace(/(\d{4})(\d{4})/, dialling);
      const address = joined(...write(building, typed.door));
      const slip = missing[n];
      return { ...typed, building, phone, address, ...(slip && { [slip]: '' }) };
    }),
  );
}

/** A writer's habits, each drawn apart from the others. */
const styles = fc.record({
  form: oneOf('lines¦lines¦lines¦labels¦chat¦table'),
  parts: fc.shuffledSubarray(FIELDS.slice(0, 3), { minLength: 3 }),
  extras: fc.shuffledSubarray(FIELDS.slice(3)),
  breaks: fc.array(fc.boolean(), { minLength: FIELDS.length, maxLength: FIELDS.length }),
  glue: oneOf(', ¦ - ¦ / ¦ | ¦ ¦\t'),
  marker: oneOf('¦¦¦N. ¦(N) ¦• '),
  gap: oneOf('\n¦\n¦\n\n¦\n-----\n'),
  labels: fc.constantFrom(...LABELS),
  delimiter: oneOf(',¦;¦\t'),
  above: oneOf('¦¦Hi, tmr deliveries below¦MOTHERS DAY BATCH 2¦Sat 9/1'),
  below: oneOf('¦¦Thank you!!¦Total 18 parcels'),
});
type Style = typeof styles extends fc.Arbitrary<infer Drawn> ? Drawn : never;

function written(stops: KnownStop[], style: Style): string {
  const fields = [...style.parts, ...style.extras];
  if (style.form === 'table') {
    const rows = [style.labels, ...stops].map((row) => fields.map((field) => row[field]));
    return Papa.unparse(rows, { delimiter: style.delimiter });
  }
  const entries = stops.map((stop, n) => {
    const lines: string[][] = [[]];
    for (const [at, field] of fields.entries()) {
      if (style.breaks[at]) lines.push([]);
      const label = style.form === 'labels' ? `${style.labels[field]}: ` : '';
      lines.at(-1)?.push(stop[field] && label + stop[field]);
    }
    const text = joined('\n', ...lines.map((line) => joined(style.glue, ...line)));
    const opening =
      style.form === 'chat'
        ? `08/01/2027, 8:${10 + n} pm - Shop: `
        : style.marker.replace('N', `${n + 1}`);
    return opening + text;
  });
  return entries.join(style.gap);
}

/** Lists of stops at these buildings, each in a style drawn at random and with up to two slips. */
export function styledLists(buildings: Building[], count: number, seed: number): KnownList[] {
  const lists = fc.tuple(stopsAt(buildings), styles).map(([stops, style]) => ({
    stops,
    text: joined('\n', style.above, written(stops, style), style.below),
  }));
  return fc.sample(lists, { numRuns: count, seed, unbiased: true });
}
