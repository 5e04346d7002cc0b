import { timesOf, type Order } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import { continueAfterSignIn, defineErrand } from '../../services/session/after-sign-in.ts';
import { serverNow } from '../../services/server/clock.ts';
import { useSignedIn } from '../../services/session/session.ts';
import {
  draftSchema,
  draftStopSchema,
  EMPTY_DRAFT,
  stopsOf,
  withType,
  type Draft,
} from './draft/draft.ts';
import { newDrop, newPickup, type StopSeed } from './draft/new-stop.ts';
import { changeDraftWithUndo, useDraft } from './draft/store.ts';
import { useHeldQuote } from './quote/held-quote.ts';

/** What a booking starts with. Whatever is left out stays as the draft has it. */
export interface BookingStart extends Partial<Omit<Draft, 'pickup' | 'drops' | 'scheduledAt'>> {
  /** Replaces the draft's stops. */
  route?: { pickup: StopSeed | null; drops: readonly StopSeed[] };
}

const seedSchema = draftStopSchema.partial().required({ line: true, lat: true, lng: true });
const startSchema: z.ZodType<BookingStart> = draftSchema
  .omit({ pickup: true, drops: true, scheduledAt: true })
  .extend({
    // Without their defaults, which would overwrite what the draft has.
    parcel: draftSchema.shape.parcel.unwrap(),
    plannedDrops: draftSchema.shape.plannedDrops.unwrap(),
    route: z.object({ pickup: seedSchema.nullable(), drops: z.array(seedSchema) }),
  })
  .partial();
const fillDraftLater = defineErrand('booking', startSchema, fillDraft);

/** Returns the function that opens Stops. A visitor signs up on the way. */
export function useStartBooking(): (start: BookingStart) => void {
  const navigation = useNavigation();
  const signedIn = useSignedIn();
  return (start) => {
    if (signedIn) {
      fillDraft(start);
      navigation.navigate('Stops');
    } else {
      continueAfterSignIn('/book', fillDraftLater(start));
      navigation.navigate('SignUp');
    }
  };
}

/** The start for "Book again". */
export function rebookingOf({ type, vehicle, optimised, stops }: Order): BookingStart {
  const [pickup = null, ...drops] = stops.map((stop) => ({
    ...stop,
    window: timesOf(stop.window),
  }));
  const { voucherId, parcel, plannedDrops } = EMPTY_DRAFT;
  const route = { pickup, drops };
  return { type, vehicle, optimise: optimised, route, voucherId, parcel, plannedDrops };
}

export function fillDraft({ route, ...choices }: BookingStart): void {
  const stops = route && {
    pickup: route.pickup && newPickup(route.pickup),
    drops: route.drops.map(newDrop),
  };
  const fill = (draft: Draft): Draft =>
    withType({ ...draft, ...choices, ...stops }, choices.type ?? draft.type, serverNow());

  if (route) useHeldQuote.setState({ held: null });
  if (route && stopsOf(useDraft.getState()).length > 0) {
    changeDraftWithUndo('Your earlier stops were replaced', fill);
  } else {
    useDraft.setState(fill);
  }
}
