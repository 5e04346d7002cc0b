import { atTimeOfDay, formatTimeWindow, timesOf, windowOn, type TimeWindow } from '@hantar/core';
import type { Draft, DraftStop } from './draft.ts';
import { repeatsAmong } from './repeats.ts';

type Recipients = Pick<
  DraftStop,
  | 'contactName'
  | 'contactPhone'
  | 'unit'
  | 'note'
  | 'mergedContacts'
  | 'reference'
  | 'item'
  | 'window'
>;

function joined(texts: Iterable<string | undefined>, separator: string): string | undefined {
  return [...texts].filter(Boolean).join(separator) || undefined;
}

/** The times that suit both, or null if there are none. */
function overlapOf(a: TimeWindow | undefined, b: TimeWindow | undefined): TimeWindow | null {
  // Dating them puts the small hours after the evening.
  const opening = [a?.from, b?.from].filter(Boolean).sort().at(-1) ?? '12:00';
  const dated = [a, b].map((times) => windowOn(atTimeOfDay(0, opening), times));
  const from = dated
    .flatMap((window) => window?.from ?? [])
    .sort()
    .at(-1);
  const [to] = dated.flatMap((window) => window?.to ?? []).sort();
  return from && to && from >= to ? null : (timesOf({ from, to }) ?? {});
}

/** The first stop, now also holding all of the second's. A window that clashes goes into the note. */
export function merged<Stop extends Recipients>(first: Stop, second: Stop): Stop {
  const contacts = [first, second]
    .flatMap((stop) => [stop, ...(stop.mergedContacts ?? [])])
    .map(({ contactName, contactPhone, unit }) => ({ contactName, contactPhone, unit }))
    .filter((contact) => Object.values(contact).some(Boolean));
  const [lead, ...others] = contacts;
  const window = overlapOf(first.window, second.window);
  const clash = window
    ? undefined
    : joined([second.contactName, formatTimeWindow(second.window ?? {})], ': ');
  return {
    ...first,
    ...lead,
    note: joined(new Set([first.note, second.note, clash]), '\n'),
    reference: joined(new Set([first.reference, second.reference]), ', '),
    item: joined([first.item, second.item], '; '),
    window: window?.from || window?.to ? window : first.window,
    mergedContacts: others.length > 0 ? others : undefined,
  };
}

/** The first two consecutive drop-offs that are at one place, in the order entered. */
export function repeatedDrops({ drops }: Draft): [DraftStop, DraftStop] | null {
  const [index = 0] = repeatsAmong(drops);
  const [first, second] = [drops[index - 1], drops[index]];
  return first && second ? [first, second] : null;
}

/** Replaces two items of a list with their merger, in the place of the first. */
export function mergePair<Stop extends Recipients>(list: Stop[], [a, b]: [Stop, Stop]): Stop[] {
  return list.filter((stop) => stop !== b).map((stop) => (stop === a ? merged(a, b) : stop));
}
