import { formatMoney, isRefusal } from '@hantar/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import TicketX from 'lucide-react-native/icons/ticket-x';
import Truck from 'lucide-react-native/icons/truck';
import { useMemo, type ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { PriceCover } from '../../components/PriceCover.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { serverNow } from '../../services/server/clock.ts';
import { EmptyState } from '../../ui/index.ts';
import { EarlierOrderNotice } from '../payment/EarlierOrderNotice.tsx';
import { ReferralPromise } from '../referral/ReferralPromise.tsx';
import { BookingPage } from './BookingPage.tsx';
import { quoteRequestOf, stopsProblem, type QuoteRequest } from './draft/checks.ts';
import type { Draft } from './draft/draft.ts';
import { useDraftStore, useDraftWhileFocused } from './draft/store.ts';
import { arrivalsOf } from './quote/arrivals.ts';
import { PointsPreview } from './quote/PointsPreview.tsx';
import { PriceChangeDialog } from './quote/PriceChangeDialog.tsx';
import { QuoteCard } from './quote/QuoteCard.tsx';
import { useQuote } from './quote/use-quote.ts';
import { VoucherCard } from './quote/VoucherCard.tsx';
import { StepFooter } from './StepFooter.tsx';
import { WindowAdvice } from './time/WindowAdvice.tsx';
import { UnfinishedStops } from './UnfinishedStops.tsx';

const PAGE = { title: 'Your quote', step: 3 };

export function QuoteScreen({ navigation }: ScreenProps<'Quote'>): ReactElement {
  const draft = useDraftWhileFocused();
  const request = useMemo(() => quoteRequestOf(draft, serverNow()), [draft]);
  if (request) return <QuotePage draft={draft} request={request} navigation={navigation} />;
  const problem = stopsProblem(draft);
  return (
    <BookingPage {...PAGE}>
      {problem ? (
        <UnfinishedStops problem={problem} />
      ) : (
        <NoVehicle onChoose={() => navigation.popTo('Vehicle')} />
      )}
    </BookingPage>
  );
}

function NoVehicle({ reason, onChoose }: { reason?: string; onChoose: () => void }): ReactElement {
  return (
    <EmptyState
      icon={Truck}
      title="The quote needs a vehicle that fits"
      message={reason}
      action={{ label: 'Choose a vehicle', onPress: onChoose }}
    />
  );
}

interface QuotePageProps extends Pick<ScreenProps<'Quote'>, 'navigation'> {
  draft: Draft;
  request: QuoteRequest;
}

function QuotePage({ draft, request, navigation }: QuotePageProps): ReactElement {
  const store = useDraftStore();
  const state = useQuote(request);
  const { data, error } = state;
  const goToVehicle = (): void => navigation.popTo('Vehicle');

  if (isRefusal(error, 'bad_schedule')) {
    return (
      <BookingPage {...PAGE}>
        <EmptyState
          icon={CalendarClock}
          title="That time cannot be booked"
          message={error.message}
          action={{ label: 'Change the time', onPress: goToVehicle }}
        />
      </BookingPage>
    );
  }

  if (isRefusal(error, 'invalid') && error.field === 'vehicle') {
    return (
      <BookingPage {...PAGE}>
        <NoVehicle reason={error.message} onChoose={goToVehicle} />
      </BookingPage>
    );
  }

  if (isRefusal(error, 'voucher_unusable')) {
    return (
      <BookingPage {...PAGE}>
        <EmptyState
          icon={TicketX}
          title="That voucher cannot be used"
          message={error.message}
          action={{
            label: 'Quote without it',
            onPress: () => store.setState({ voucherId: null }),
          }}
        />
      </BookingPage>
    );
  }

  const arrivals = data ? arrivalsOf(data.quote) : [];
  const agreed = data?.agreedCents === data?.quote.totalCents ? data?.quote : undefined;
  return (
    <BookingPage
      {...PAGE}
      footer={
        <StepFooter
          label={data ? `Continue · ${formatMoney(data.quote.totalCents)}` : 'Continue'}
          note="Full refund if you cancel before pickup"
          disabled={!agreed}
          onPress={() => navigation.navigate('Payment', { quoteId: agreed?.id })}
        />
      }
    >
      <QueryState query={state}>
        {({ quote, leftMs, agreedCents }) => (
          <>
            <WindowAdvice draft={draft} arrivals={arrivals} />
            <QuoteCard quote={quote} arrivals={arrivals} leftMs={leftMs} />
            <VoucherCard quote={quote} />
            <EarlierOrderNotice quoteId={quote.id} />
            <PointsPreview totalCents={quote.totalCents} />
            <ReferralPromise />
            <PriceCover />
            <PriceChangeDialog
              wasCents={agreedCents}
              nowCents={quote.totalCents}
              onDecline={goToVehicle}
            />
          </>
        )}
      </QueryState>
    </BookingPage>
  );
}
