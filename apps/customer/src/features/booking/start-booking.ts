import type { Order, OrderType, Vehicle } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import { continueAfterSignIn } from '../../services/after-sign-in.ts';
import { serverNow } from '../../services/clock.ts';
import { useSignedIn } from '../../services/session.ts';
import { EMPTY_DRAFT, stopsOf, withType, type Draft } from './draft/draft.ts';
import { newDrop, newPickup, type StopSeed } from './draft/new-stop.ts';
import { changeDraftWithUndo, useDraft } from './draft/store.ts';
import { useHeldQuote } from './quote/held-quote.ts';

/** What a booking starts with. Whatever is left out stays as the draft has it. */
export interface BookingStart {
  type?: OrderType;
  vehicle?: Vehicle;
  optimise?: boolean;
  /** The pickup, then the drop-offs. They replace the draft's stops. */
  stops?: readonly StopSeed[];
}

/** Returns the function that opens Stops. A visitor signs up on the way. */
export function useStartBooking(): (start: BookingStart) => void {
  const navigation = useNavigation();
  const signedIn = useSignedIn();
  return (start) => {
    if (signedIn) {
      fillDraft(start);
      navigation.navigate('Stops');
    } else {
      continueAfterSignIn('/book', () => fillDraft(start));
      navigation.navigate('SignUp');
    }
  };
}

/** The start for "Book again". */
export function rebookingOf({ type, vehicle, optimised, stops }: Order): BookingStart {
  return { type, vehicle, optimise: optimised, stops };
}

/** Call it when an order is paid. A draft that has since become another booking is kept. */
export function clearPaidDraft({ quoteId }: Pick<Order, 'quoteId'>): void {
  if (useHeldQuote.getState().held?.quote.id !== quoteId) return;
  useDraft.setState(EMPTY_DRAFT);
  useHeldQuote.setState({ held: null });
}

export function fillDraft({ type, vehicle, optimise, stops = [] }: BookingStart): void {
  const [pickup, ...drops] = stops;
  const fill = (draft: Draft): Draft => ({
    ...withType(draft, type ?? draft.type, serverNow()),
    vehicle: vehicle ?? draft.vehicle,
    optimise: optimise ?? draft.optimise,
    ...(pickup && { pickup: newPickup(pickup), drops: drops.map(newDrop), voucherId: null }),
  });

  if (pickup) useHeldQuote.setState({ held: null });
  if (pickup && stopsOf(useDraft.getState()).length > 0) {
    changeDraftWithUndo('Your earlier stops were replaced', fill);
  } else {
    useDraft.setState(fill);
  }
}
