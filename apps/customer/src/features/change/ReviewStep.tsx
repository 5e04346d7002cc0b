import { api, isRefusal, type Order, type Quote } from '@hantar/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import type { ChangeStepProps } from '../../app/routes.ts';
import { QueryState } from '../../components/QueryState.tsx';
import { setCached } from '../../services/data/cache.ts';
import { useApi } from '../../services/data/queries.ts';
import { serverNow } from '../../services/server/clock.ts';
import { EmptyState, haptic, Loading, showToast } from '../../ui/index.ts';
import { BookingPage } from '../booking/BookingPage.tsx';
import { stopsProblem } from '../booking/draft/checks.ts';
import { parcelsOf } from '../booking/draft/draft.ts';
import { useDraftWhileFocused } from '../booking/draft/store.ts';
import { parcelsProblem } from '../booking/parcel/parcel.ts';
import { UnfinishedStops } from '../booking/UnfinishedStops.tsx';
import { isSamePlan } from './differences.ts';
import { changeRequestOf, draftOf } from './plan.ts';
import { Settlement } from './Settlement.tsx';
import { awaitedChangeId, noteSent } from './store.ts';
import { useChangeQuote } from './use-change-quote.ts';

interface ReviewStepProps extends ChangeStepProps<'Review'> {
  order: Order;
  onLeave: () => void;
}

/**
 * Quotes the draft until the customer sends it. From then on the route names that change, so a second
 * try or a reload repeats it, and only the order says what became of it.
 */
export function ReviewStep({ navigation, route, order, onLeave }: ReviewStepProps): ReactElement {
  const draft = useDraftWhileFocused();
  const changeId = route.params?.changeId ?? awaitedChangeId(order);
  useEffect(() => navigation.setParams({ changeId }), [navigation, changeId]);
  const change = order.changes.find(({ id }) => id === changeId);

  const unfinished = stopsProblem(draft);
  const unreadLoad = parcelsProblem(parcelsOf(draft));
  const isQuotable = !changeId && !unfinished && !unreadLoad;
  const request = useMemo(
    () => (isQuotable ? changeRequestOf(order, draft, serverNow()) : null),
    [isQuotable, order, draft],
  );
  const fresh = useChangeQuote(order, request);
  const sent = useApi(api.quotes.get, changeId ? { params: { id: changeId } } : null);
  const query = changeId ? sent : fresh;
  const { data: quote, error } = query;

  const leave = useEffectEvent(() => {
    haptic('success');
    onLeave();
    showToast({ message: 'Your order is changed' });
  });
  useEffect(() => {
    if (change?.status === 'applied') leave();
  }, [change?.status]);

  function hold(chosen: Quote): void {
    if (changeId) return;
    setCached(api.quotes.get, { params: { id: chosen.id } }, chosen);
    noteSent(order, chosen.id);
    navigation.setParams({ changeId: chosen.id });
  }

  const requote = (): void => navigation.replace('Review');
  const open = (step: 'Stops' | 'Vehicle') => (): void => navigation.popTo(step);

  function obstacle(): ReactElement | null {
    if (change?.status === 'applied') return <Loading />;
    if (change?.status === 'lapsed') {
      return (
        <EmptyState
          icon={TimerOff}
          title="This change has lapsed"
          message="It was not paid within 15 minutes, or another replaced it. Any money sent for it is refunded."
          action={{ label: 'Review it again', onPress: requote }}
        />
      );
    }
    if (change?.status === 'withdrawn') {
      return (
        <EmptyState
          icon={Undo2}
          title="This change was withdrawn"
          message="Any money sent for it is refunded."
          action={{ label: 'Back to the order', onPress: onLeave }}
        />
      );
    }
    if (changeId) return null;
    if (unfinished) return <UnfinishedStops problem={unfinished} />;
    const refusal = isRefusal(error) && error.field ? error : undefined;
    if (unreadLoad || refusal) {
      const step = refusal?.field?.startsWith('stops') ? 'Stops' : 'Vehicle';
      return (
        <EmptyState
          icon={CircleAlert}
          title="This change cannot be made"
          message={unreadLoad ?? refusal?.message}
          action={{ label: 'Edit it', onPress: open(step) }}
        />
      );
    }
    return quote && isSamePlan(draftOf(order), draftOf(quote)) ? (
      <EmptyState
        icon={Pencil}
        title="Nothing is changed yet"
        action={{ label: 'Go to stops', onPress: open('Stops') }}
      />
    ) : null;
  }

  const shown = obstacle();
  if (shown || !quote) {
    return (
      <BookingPage title="Your change">
        {shown ?? <QueryState query={query}>{() => null}</QueryState>}
      </BookingPage>
    );
  }
  return (
    <Settlement
      key={quote.id}
      order={order}
      quote={quote}
      change={change}
      onSend={() => hold(quote)}
      onRequote={requote}
      onLeave={onLeave}
    />
  );
}
