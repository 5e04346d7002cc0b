import type { Draft, DraftStop } from '../booking/draft/draft.ts';
import { isReordered, stopIn } from './differences.ts';
import { changedFacets, STOP_FACETS, TRIP_FACETS, type Facet } from './facets.ts';

function withEdits<Whole>(facets: Facet<Whole>[], base: Whole, mine: Whole, theirs: Whole): Whole {
  const fields = changedFacets(facets, base, mine).flatMap((facet) => facet.fields);
  return { ...theirs, ...Object.fromEntries(fields.map((field) => [field, mine[field]])) };
}

/**
 * Makes the edits that led from `base` to `mine` again, on an order that has meanwhile become
 * `theirs`. A drop-off that either side removed stays removed.
 */
export function rebased(base: Draft, mine: Draft, theirs: Draft): Draft {
  function merged({ id }: DraftStop): DraftStop | undefined {
    const [was, my, their] = [base, mine, theirs].map((draft) => stopIn(draft, id));
    return was ? my && their && withEdits(STOP_FACETS, was, my, their) : (my ?? their);
  }

  const [leading, other] = isReordered(base, mine) ? [mine, theirs] : [theirs, mine];
  const drops = [...leading.drops, ...other.drops.filter(({ id }) => !stopIn(leading, id))]
    .flatMap((drop) => merged(drop) ?? [])
    .sort((a, b) => Number(a.isReturn ?? false) - Number(b.isReturn ?? false));
  return {
    ...withEdits(TRIP_FACETS, base, mine, theirs),
    optimise: mine.optimise === base.optimise ? theirs.optimise : mine.optimise,
    pickup: (theirs.pickup && merged(theirs.pickup)) ?? theirs.pickup,
    drops,
  };
}
