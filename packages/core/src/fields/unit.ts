import { lineField, plainText } from './text.ts';

const FLOOR_AND_DOOR =
  /^(?:UNIT(?: NO\.?)?:?)? ?#? ?(?:L(?=\d))?([A-Z]?\d{1,2}[A-Z]?) ?[- ] ?([A-Z]{0,2}\d[A-Z\d/-]{0,60})$/;

/** "5-67", "unit b2 - 15" and "#05-67" as "#05-67" or "#B2-15"; null if there is no floor and door. */
export function parseUnit(text: string): string | null {
  const [, floor, door] = FLOOR_AND_DOOR.exec(plainText(text).toUpperCase()) ?? [];
  return floor && door ? `#${floor.padStart(2, '0')}-${door}` : null;
}

/** Where in the building. A floor and door are tidied; "Level 3" or "Ward 82 Bed 3" stays as typed. */
export const unitField = lineField('the unit', 100).overwrite((text) => parseUnit(text) ?? text);
