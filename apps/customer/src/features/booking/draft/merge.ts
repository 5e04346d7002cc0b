import { isSamePoint, type StopDetails } from '@hantar/core';
import type { Draft, DraftStop } from './draft.ts';

type Recipients = Pick<
  StopDetails,
  'contactName' | 'contactPhone' | 'unit' | 'note' | 'mergedContacts'
>;

/** The first stop, now also holding the second's contacts, units and note. */
export function merged<Stop extends Recipients>(first: Stop, second: Stop): Stop {
  const contacts = [first, second]
    .flatMap((stop) => [stop, ...(stop.mergedContacts ?? [])])
    .map(({ contactName, contactPhone, unit }) => ({ contactName, contactPhone, unit }))
    .filter((contact) => Object.values(contact).some(Boolean));
  const [lead, ...others] = contacts;
  const notes = new Set([first.note, second.note].filter(Boolean));
  return {
    ...first,
    ...lead,
    note: [...notes].join('\n') || undefined,
    mergedContacts: others.length > 0 ? others : undefined,
  };
}

/** The first two consecutive drop-offs that are at one place, in the order entered. */
export function repeatedDrops({ drops }: Draft): [DraftStop, DraftStop] | null {
  for (const [index, drop] of drops.entries()) {
    const next = drops[index + 1];
    if (next && isSamePoint(drop, next)) return [drop, next];
  }
  return null;
}

/** Replaces two items of a list with their merger, in the place of the first. */
export function mergePair<Stop extends Recipients>(list: Stop[], [a, b]: [Stop, Stop]): Stop[] {
  return list.filter((stop) => stop !== b).map((stop) => (stop === a ? merged(a, b) : stop));
}
