import { DAY, epochOf, slotProblem, suggestedSlot, timesOf, type Order } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import { continueAfterSignIn, defineErrand } from '../../services/session/after-sign-in.ts';
import { serverNow } from '../../services/server/clock.ts';
import { useSignedIn } from '../../services/session/session.ts';
import {
  draftFields,
  draftStopSchema,
  EMPTY_DRAFT,
  isReturnAt,
  stopsOf,
  withParcelList,
  withType,
  type Draft,
} from './draft/draft.ts';
import { newDrop, newPickup, type StopSeed } from './draft/new-stop.ts';
import { changeDraftWithUndo, useDraft } from './draft/store.ts';
import { typedParcelOf } from './parcel/parcel.ts';
import { useHeldQuote } from './quote/held-quote.ts';

/** What a booking starts with. Whatever is left out stays as the draft has it. */
export interface BookingStart extends Partial<Omit<Draft, 'pickup' | 'drops' | 'redemption'>> {
  /** Replaces the draft's stops. */
  route?: { pickup: StopSeed | null; drops: readonly StopSeed[] };
}

const seedSchema = draftStopSchema.partial().required({ line: true, lat: true, lng: true });
const startSchema: z.ZodType<BookingStart> = draftFields
  .omit({ pickup: true, drops: true, redemption: true })
  .extend({
    // Without their defaults, which would overwrite what the draft has.
    parcels: draftFields.shape.parcels.unwrap(),
    plannedDrops: draftFields.shape.plannedDrops.unwrap(),
    route: z.object({ pickup: seedSchema.nullable(), drops: z.array(seedSchema) }),
  })
  .partial();
const fillDraftLater = defineErrand(
  'booking',
  z.preprocess(withParcelList, startSchema),
  fillDraft,
);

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

const STEPS = ['Stops', 'Vehicle', 'Quote'] as const;

/** Returns the function that opens a later step, with the earlier ones behind it for Back. */
export function useSkipToStep(): (step: (typeof STEPS)[number], start: BookingStart) => void {
  const navigation = useNavigation();
  return (step, start) => {
    fillDraft(start);
    for (const name of STEPS.slice(0, STEPS.indexOf(step) + 1)) navigation.navigate(name);
  };
}

const WEEK = 7 * DAY;

/** The same time in the next week that is still to come, unless that is too far ahead to book. */
function weekAfter(slot: number, now: number): number {
  const next = slot + Math.max(1, Math.ceil((suggestedSlot(now) - slot) / WEEK)) * WEEK;
  return slotProblem(next, now) ? slot : next;
}

/** The start for "Book again". */
export function rebookingOf(order: Order): BookingStart {
  const { type, vehicle, optimised, scheduledAt, parcels, stops } = order;
  const [pickup = null, ...drops] = stops.map((stop, seq) => ({
    ...stop,
    window: timesOf(stop.window),
    isReturn: isReturnAt(stops, seq),
  }));
  const { voucherId, plannedDrops } = EMPTY_DRAFT;
  return {
    type,
    scheduledAt: scheduledAt ? weekAfter(epochOf(scheduledAt), serverNow()) : null,
    vehicle,
    parcels: parcels.map(typedParcelOf),
    optimise: optimised,
    route: { pickup, drops },
    voucherId,
    plannedDrops,
  };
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
    changeDraftWithUndo(useDraft, 'Your earlier stops were replaced', fill);
  } else {
    useDraft.setState(fill);
  }
}
