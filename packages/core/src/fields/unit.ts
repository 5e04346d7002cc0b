import { parsedField } from './text.ts';

const UNIT =
  /^(?:UNIT(?: NO\.?)?)? ?#? ?(?:L(?=\d))?(B?\d{1,2}[A-Z]?) ?[\p{Pd} ] ?([A-Z\d][A-Z\d/-]{0,14})$/u;

/** "5-67", "unit b2 - 15" and "#05-67" as "#05-67" or "#B2-15"; null if there is no floor and unit. */
export function parseUnit(text: string): string | null {
  const tidy = text.normalize('NFKC').trim().replace(/\s+/g, ' ').toUpperCase();
  const [, floor, unit] = UNIT.exec(tidy) ?? [];
  return floor && unit && /\d/.test(unit) ? `#${floor.padStart(2, '0')}-${unit}` : null;
}

export const unitField = parsedField(parseUnit, 'Enter the floor and unit, such as #12-345.');
