import { isSamePoint, type ChangeScope } from '@hantar/core';
import { changeStop, type Draft, type DraftStop } from '../booking/draft/draft.ts';
import { stopIn } from './differences.ts';

/** As much of `draft` as can still be made of `standing`, whose driver has reached `reachedIds`. */
export function stillAllowed(
  standing: Draft,
  draft: Draft,
  scope: ChangeScope,
  reachedIds: string[],
): Draft {
  function withNewContact(stop: DraftStop): DraftStop {
    const wanted = stopIn(draft, stop.id);
    // A unit or a contact that was meant for another address would be wrong at this one.
    const isSameDoor = wanted?.line === stop.line && isSamePoint(wanted, stop);
    const { contactName, contactPhone, unit, note, mergedContacts } =
      isSameDoor && !reachedIds.includes(stop.id) ? wanted : stop;
    return { ...stop, contactName, contactPhone, unit, note, mergedContacts };
  }

  if (scope === 'everything') return draft;
  if (scope === 'nothing' || !standing.pickup) return standing;
  const pickup = withNewContact(standing.pickup);
  if (scope === 'contacts')
    return { ...standing, pickup, drops: standing.drops.map(withNewContact) };
  const { type, scheduledAt, vehicle } = standing;
  return { ...changeStop(draft, pickup.id, pickup), pickup, type, scheduledAt, vehicle };
}
