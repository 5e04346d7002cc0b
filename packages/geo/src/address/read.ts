import { parseUnit, plainText } from '@hantar/core';
import {
  BLOCK_AND_ROAD,
  BLOCK_OR_ROAD,
  COUNTRY,
  DETAIL,
  GAP,
  POSTAL_CODE,
  PREMISES,
  UNIT,
} from './shapes.ts';

/** A stretch of a text. */
export interface Span {
  start: number;
  end: number;
}

export interface AddressPart extends Span {
  /**
   * A `street` is a block, a road or both. A `unit` is a floor and door, and a `detail` any other
   * place inside a building. `premises` name a company or a building, and `words` are the rest.
   */
  kind: 'street' | 'unit' | 'detail' | 'postalCode' | 'premises' | 'words';
  /** As typed, but for a unit ("#05-67") and a postal code (six digits), which are tidied. */
  value: string;
  block?: string;
  road?: string;
}

/** An address as its shape alone tells it. Every word is in `line`, `unit` or `postalCodes`. */
export interface WrittenAddress {
  /** The text on one plain line, which the parts' spans refer to. */
  text: string;
  parts: AddressPart[];
  /** The street, building, company and any other words, in the order typed. */
  line: string;
  /** Everything inside the building: "#22-04, Tower 2", "Ward 82 Bed 3". */
  unit: string | undefined;
  postalCodes: string[];
  block: string | undefined;
  road: string | undefined;
}

/** Surest first. Each shape is looked for in what the earlier ones left. */
const SHAPES: [AddressPart['kind'], RegExp, tidy?: (typed: string) => string][] = [
  ['unit', UNIT, (typed) => parseUnit(typed) ?? typed],
  ['detail', DETAIL],
  ['postalCode', POSTAL_CODE, (typed) => typed.replace(/\D/g, '').padStart(6, '0')],
  ['street', BLOCK_AND_ROAD],
  ['street', BLOCK_OR_ROAD],
];

const LOOSE_ENDS = /^[ ,;:.|/)-]+|(?<![ ,;:|/(-])[ ,;:|/(-]+$/g;
const ONLY_COUNTRY = new RegExp(String.raw`^${COUNTRY}\.?$`, 'i');

export function readAddress(typed: string): WrittenAddress {
  const text = plainText(typed.replace(/[\t\r\n]+/g, ', '));
  const parts = partsOf(text);
  const codes = parts.filter(({ kind }) => kind === 'postalCode');
  const inside = parts.filter(isInside);
  return {
    text,
    parts,
    line: textWithout(text, [...codes, ...inside]),
    unit: joinInside(inside),
    postalCodes: [...new Set(codes.map(({ value }) => value))],
    block: parts.find(({ block }) => block)?.block,
    road: parts.find(({ road }) => road)?.road,
  };
}

/** The parts of a text in the order typed, with no word left out but the country's name. */
export function splitAddress(typed: string): AddressPart[] {
  return readAddress(typed).parts;
}

export function isInside({ kind }: AddressPart): boolean {
  return kind === 'unit' || kind === 'detail';
}

/** Details that were typed side by side stay so: "Ward 82 Bed 3". */
export function joinInside(parts: AddressPart[]): string | undefined {
  const joined = parts.map((part, at) => {
    const before = parts[at - 1];
    if (!before) return part.value;
    const areDetails = before.kind === 'detail' && part.kind === 'detail';
    const runsOn = areDetails && before.end + 1 === part.start;
    return `${runsOn ? '' : ','} ${part.value}`;
  });
  return joined.join('') || undefined;
}

/** What is left of a text without some spans, with a comma wherever it was cut. */
export function textWithout(text: string, spans: Span[]): string {
  return between(text, spans)
    .flatMap(({ start, end }) => phrasesOf(text.slice(start, end)))
    .join(', ');
}

function partsOf(text: string): AddressPart[] {
  const parts: AddressPart[] = [];
  let rest = text;
  for (const [kind, shape, tidy] of SHAPES) {
    for (const { 0: typed, index: start, groups } of rest.matchAll(shape)) {
      const value = tidy?.(typed) ?? typed;
      parts.push({ kind, value, start, end: start + typed.length, ...groups });
    }
    rest = rest.replace(shape, (typed) => GAP.repeat(typed.length));
  }
  for (const span of between(text, parts)) {
    const value = phrasesOf(text.slice(span.start, span.end)).join(', ');
    if (value) parts.push({ kind: PREMISES.test(value) ? 'premises' : 'words', value, ...span });
  }
  return parts.sort((a, b) => a.start - b.start);
}

function between(text: string, spans: Span[]): Span[] {
  const gaps: Span[] = [];
  let start = 0;
  for (const span of spans.toSorted((a, b) => a.start - b.start)) {
    if (span.start > start) gaps.push({ start, end: span.start });
    start = Math.max(start, span.end);
  }
  return start < text.length ? [...gaps, { start, end: text.length }] : gaps;
}

function phrasesOf(text: string): string[] {
  return text
    .split(/,(?!\d{3}\b)/)
    .map((phrase) => phrase.replace(LOOSE_ENDS, ''))
    .filter((phrase) => /[\p{L}\d]/u.test(phrase) && !ONLY_COUNTRY.test(phrase));
}
