import { formatMoney, isRefusal } from '@hantar/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useMemo, type ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { QueryState } from '../../components/QueryState.tsx';
import { serverNow } from '../../services/server/clock.ts';
import { EmptyState } from '../../ui/index.ts';
import { EarlierOrderNotice } from '../payment/EarlierOrderNotice.tsx';
import { ReferralPromise } from '../referral/ReferralPromise.tsx';
import { BookingPage } from './BookingPage.tsx';
import { quoteRequestOf, stopsProblem, type QuoteRequest } from './draft/checks.ts';
import { useDraft } from './draft/store.ts';
import { PointsPreview } from './quote/PointsPreview.tsx';
import { PriceChangeDialog } from './quote/PriceChangeDialog.tsx';
import { QuoteCard } from './quote/QuoteCard.tsx';
import { useQuote } from './quote/use-quote.ts';
import { VoucherCard } from './quote/VoucherCard.tsx';
import { StepFooter } from './StepFooter.tsx';
import { UnfinishedStops } from './UnfinishedStops.tsx';

const PAGE = { title: 'Your quote', step: 3 };

export function QuoteScreen({ navigation }: ScreenProps<'Quote'>): ReactElement {
  const draft = useDraft();
  const request = useMemo(() => quoteRequestOf(draft, serverNow()), [draft]);
  if (request) return <QuotePage request={request} navigation={navigation} />;
  return (
    <BookingPage {...PAGE}>
      <UnfinishedStops problem={stopsProblem(draft)} />
    </BookingPage>
  );
}

interface QuotePageProps extends Pick<ScreenProps<'Quote'>, 'navigation'> {
  request: QuoteRequest;
}

function QuotePage({ request, navigation }: QuotePageProps): ReactElement {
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

  if (isRefusal(error, 'voucher_unusable')) {
    return (
      <BookingPage {...PAGE}>
        <EmptyState
          icon={TicketX}
          title="That voucher cannot be used"
          message={error.message}
          action={{
            label: 'Quote without it',
            onPress: () => useDraft.setState({ voucherId: null }),
          }}
        />
      </BookingPage>
    );
  }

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
            <QuoteCard quote={quote} leftMs={leftMs} />
            <VoucherCard quote={quote} />
            <EarlierOrderNotice quoteId={quote.id} />
            <PointsPreview totalCents={quote.totalCents} />
            <ReferralPromise />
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
