import { MAX_DISTANCE_KM } from '../contract/estimates.ts';
import { formatCount } from '../money.ts';
import { MAX_SIDE_CM, MAX_WEIGHT_KG, type SizeCm } from '../pricing/parcel.ts';

/** What typed text means, or why it cannot be read. Blank text has neither. */
export type Reading<Value> =
  { value: Value; problem?: undefined } | { value?: undefined; problem?: string };

export const MAX_MEASURE_LENGTH = 60;

interface Measure {
  name: string;
  example: string;
  /** Each unit's spellings, and its size in the unit that a bare number has. */
  units: [spellings: RegExp, size: number][];
  unitNames: string;
}

const DISTANCE: Measure = {
  name: 'distance',
  example: '12.5',
  units: [
    [/^(k|kms?|kilomet(re|er)s?)$/, 1],
    [/^(m|met(re|er)s?)$/, 0.001],
  ],
  unitNames: 'km or m',
};

const WEIGHT: Measure = {
  name: 'weight',
  example: '12 kg or 800 g',
  units: [
    [/^(k|kgs?|kilo(gram)?s?)$/, 1],
    [/^(g|gms?|grams?)$/, 0.001],
    [/^(t|tonnes?)$/, 1000],
    [/^(lbs?|pounds?)$/, 0.45359237],
  ],
  unitNames: 'kg, g or lb',
};

const SIZE: Measure = {
  name: 'size',
  example: '40 x 25 x 25',
  units: [
    [/^(cms?|centimet(re|er)s?)$/, 1],
    [/^(mm|millimet(re|er)s?)$/, 0.1],
    [/^(m|met(re|er)s?)$/, 100],
    [/^(in|inch(es)?|"|”)$/, 2.54],
    [/^(ft|foot|feet)$/, 30.48],
  ],
  unitNames: 'cm, mm, m, in or ft',
};

/** Nobody sends a parcel whose longest side is this few centimetres, but many are as many metres. */
const DOUBTFUL_SIDE = 3;

interface Quantity {
  number: number;
  /** The size of the unit that was typed, if one was. */
  unit?: number;
}

/** A comma before three digits groups thousands, as in "1,200". Before fewer, it is a point. */
function numberOf(digits: string): number {
  if (/^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(digits)) return Number(digits.replace(/,/g, ''));
  return Number(digits.replace(/^(\d*),(\d{0,2})$|^(0),(\d+)$/, '$1$3.$2$4'));
}

function readQuantity(text: string, measure: Measure): Reading<Quantity> {
  const { name, example, units, unitNames } = measure;
  const [, sign, digits = '', spelling] = /^([-−]?)([\d.,]+) ?([a-z"”]*)\.?$/.exec(text) ?? [];
  if (!digits) return { problem: `Type one ${name}, such as ${example}.` };
  const number = numberOf(digits);
  if (Number.isNaN(number)) {
    return { problem: `“${digits}” is not a clear number. Use one point for decimals, as in 1.5.` };
  }
  if (sign || number === 0) return { problem: `The ${name} must be more than 0.` };
  if (!spelling) return { value: { number } };
  const unit = units.find(([spellings]) => spellings.test(spelling))?.[1];
  if (!unit) return { problem: `Give the ${name} in ${unitNames}, not “${spelling}”.` };
  return { value: { number, unit } };
}

/** Drops the noise of binary fractions, so that 1.1 m is exactly 110 cm. */
function amountOf({ number, unit = 1 }: Quantity): number {
  return Number((number * unit).toPrecision(12));
}

function tidy(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

function readAmount(text: string, measure: Measure, most: number, unit: string): Reading<number> {
  const typed = tidy(text);
  if (!typed) return {};
  const { value, problem } = readQuantity(typed, measure);
  if (!value) return { problem };
  const amount = amountOf(value);
  if (amount <= most) return { value: amount };
  return { problem: `The ${measure.name} can be at most ${formatCount(most)} ${unit}.` };
}

/** "12.5", "12,5 km" or "800 m", in kilometres. */
export function readDistance(text: string): Reading<number> {
  return readAmount(text, DISTANCE, MAX_DISTANCE_KM, 'km');
}

/** "12kg", "1.5", "800 g" or "1,200 kg", in kilograms. */
export function readWeight(text: string): Reading<number> {
  return readAmount(text, WEIGHT, MAX_WEIGHT_KG, 'kg');
}

/** A unit on the last side alone covers all three. Any other gap is safe only among centimetres. */
function sidesInCm(sides: Quantity[]): Reading<number[]> {
  const units = sides.flatMap(({ unit }) => unit ?? []);
  const shared = units.length === 1 ? sides.at(-1)?.unit : undefined;
  const lengths = sides.map(({ number, unit = shared }) => amountOf({ number, unit }));
  const longest = Math.max(...lengths);

  if (units.length === 0 && longest <= DOUBTFUL_SIDE) {
    return { problem: 'Is that in metres or centimetres? Add m or cm.' };
  }
  if (units.length < sides.length && !shared && units.some((unit) => unit !== 1)) {
    return { problem: 'Give each side its unit, or one unit at the end for all three.' };
  }
  if (longest > MAX_SIDE_CM) {
    return { problem: `That makes a side over ${MAX_SIDE_CM / 100} m. Give each side its unit.` };
  }
  return { value: lengths };
}

/** "40x25x25", "40 × 25 × 25 cm" or "0.4m x 25cm x 250mm", in centimetres. */
export function readSize(text: string): Reading<SizeCm> {
  const typed = tidy(text);
  if (!typed) return {};
  const parts = typed.split(/ ?(?:[x×*]|by) ?|,? (?=\d)/);
  if (parts.length !== 3 || parts.includes('')) {
    return { problem: `Give three sides, such as ${SIZE.example}.` };
  }

  const sides: Quantity[] = [];
  for (const part of parts) {
    const { value, problem } = readQuantity(part, SIZE);
    if (!value) return { problem };
    sides.push(value);
  }
  const { value: [length, width, height] = [], problem } = sidesInCm(sides);
  return length && width && height ? { value: [length, width, height] } : { problem };
}
