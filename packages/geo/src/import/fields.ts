import type { NamedPlace } from '../pack/source.ts';

/** Spreadsheets drop a leading zero, and may add ".0". People add "S" or "Singapore". */
export function readPostalCode(text = ''): string | undefined {
  return /^(?:s|singapore)?[ (']*(\d{5,6})(?:[.,]0+)?\)?$/i.exec(text)?.[1]?.padStart(6, '0');
}

/** The parts of "Blk 7A Some Road, Singapore 570007". Those that it lacks are empty. */
export function splitAddress(text: string): { block: string; road: string; postalCode: string } {
  const [, block = '', road = '', postalCode = ''] =
    /^(?:(?:blk |block )?(\d+[a-z]?),? )?(.*?)(?:,? (?:singapore |s)?\(?(\d{6})\)?)?$/i.exec(
      text,
    ) ?? [];
  return { block, road, postalCode };
}

/** Decimal degrees, with a point or a comma. No position needs a thousands separator. */
export function readDegrees(text: string): number | undefined {
  const digits = /^([+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?) ?°? ?[NE]?$/i.exec(text)?.[1];
  return digits === undefined ? undefined : Number(digits.replace(',', '.'));
}

/** OpenStreetMap's tag values, which place lists use for their categories too. */
const KINDS = new Map<string, NamedPlace['kind']>([
  ['town', 'town'],
  ['suburb', 'town'],
  ['neighbourhood', 'neighbourhood'],
  ['quarter', 'neighbourhood'],
  ['village', 'neighbourhood'],
  ['station', 'station'],
  ['mall', 'mall'],
  ['hospital', 'hospital'],
  ['campus', 'campus'],
  ['university', 'campus'],
  ['college', 'campus'],
]);

export function placeKind(category: string): NamedPlace['kind'] {
  return KINDS.get(category.toLowerCase()) ?? 'other';
}
