import { contactCaption, joinParts } from '../../components/captions.ts';
import { stopsOf, type Draft, type DraftStop } from '../booking/draft/draft.ts';
import { changedFacets, STOP_FACETS, TRIP_FACETS, type Facet } from './facets.ts';

export interface Edit {
  name: string;
  /** Either is empty where there was, or will be, nothing. */
  was: string;
  is: string;
}

export interface Difference {
  subject: string;
  /** For a stop that the changed order has. */
  seq?: number;
  edits: Edit[];
}

export function stopIn(draft: Draft, id: string): DraftStop | undefined {
  return stopsOf(draft).find((stop) => stop.id === id);
}

/** Whether the drop-offs that both have come in another order. */
export function isReordered(a: Draft, b: Draft): boolean {
  const shared = (one: Draft, other: Draft): string =>
    one.drops.flatMap(({ id }) => (stopIn(other, id) ? id : [])).join();
  return shared(a, b) !== shared(b, a);
}

function editsOf<Whole>(facets: Facet<Whole>[], before: Whole, after: Whole): Edit[] {
  return changedFacets(facets, before, after).map(({ name, word }) => {
    const [was, is] = [word(before), word(after)];
    return was === is ? { name: `${name}, adjusted`, was: '', is } : { name, was, is };
  });
}

function summaryOf(stop: DraftStop): string {
  return joinParts(stop.line, contactCaption({ ...stop, contactName: undefined }));
}

/** All that is not the same in two versions of an order. */
export function differencesOf(before: Draft, after: Draft): Difference[] {
  const kept = stopsOf(after).map((stop, seq): Difference => {
    const old = stopIn(before, stop.id);
    const added = { name: 'New drop-off', was: '', is: summaryOf(stop) };
    return {
      subject: stop.contactName,
      seq,
      edits: old ? editsOf(STOP_FACETS, old, stop) : [added],
    };
  });
  const removed = before.drops
    .filter(({ id }) => !stopIn(after, id))
    .map((stop) => ({
      subject: stop.contactName,
      edits: [{ name: 'Drop-off', was: summaryOf(stop), is: '' }],
    }));
  const names = after.drops.map(({ contactName }) => contactName).join(', ');
  const order = isReordered(before, after) ? [{ name: 'Driving order', was: '', is: names }] : [];
  const trip = { subject: 'The trip', edits: [...editsOf(TRIP_FACETS, before, after), ...order] };
  return [...kept, ...removed, trip].filter(({ edits }) => edits.length > 0);
}

export function isSamePlan(a: Draft, b: Draft): boolean {
  return differencesOf(a, b).length === 0;
}
