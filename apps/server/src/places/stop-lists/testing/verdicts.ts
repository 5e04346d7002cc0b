import { parsePhone, type StopListRow } from '@hantar/core';
import { wordsIn } from '../words/plain.ts';
import type { KnownStop } from './styles.ts';

export type Verdict = 'asked' | 'right' | 'wrong' | 'door lost';

export function isSound({ name, phone, address }: KnownStop): boolean {
  return Boolean(name && phone && address);
}

/** "#9-112" and "unit 09-112" are one door. */
function doorWords(text: string): string[] {
  return wordsIn(text).flatMap((word) => (word === 'unit' ? [] : word.replace(/^0/, '')));
}

/** How a row compares with the stop that has its phone. */
export function verdictOn(row: StopListRow, stops: KnownStop[]): Verdict {
  if (row.problems.length > 0) return 'asked';
  const stop = stops.filter(isSound).find(({ phone }) => parsePhone(phone) === row.contactPhone);
  if (stop?.name !== row.contactName || stop.building.code !== row.place?.postalCode)
    return 'wrong';
  const told = doorWords([row.place.line, row.unit, row.note].join(' '));
  const meant = doorWords(`${stop.building.block} ${stop.door}`);
  return meant.every((word) => told.includes(word)) ? 'right' : 'door lost';
}
