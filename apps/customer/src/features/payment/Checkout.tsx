import {
  api,
  DECLINE_ADVICE,
  formatCountdown,
  formatMoney,
  isRefusal,
  type Order,
  type Quote,
  type RefusalCode,
} from '@hantar/core';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import { useState, type ReactElement } from 'react';
import { DemoLabel } from '../../components/DemoLabel.tsx';
import { orderTitle } from '../../components/OrderCard.tsx';
import { Page } from '../../components/Page.tsx';
import { TripLine } from '../../components/TripLine.tsx';
import { VEHICLE_ICONS } from '../../components/vehicle-icons.ts';
import { useOnline } from '../../services/server/connection.ts';
import { messageOf } from '../../services/server/failures.ts';
import { usePaymentSheet } from '../../services/payments/index.ts';
import { useApi } from '../../services/data/queries.ts';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Footer,
  IconBadge,
  Loading,
  Pill,
  Row,
  Stack,
  Text,
} from '../../ui/index.ts';
import { CancelOrderButton } from './CancelOrderButton.tsx';
import { EarlierOrderNotice } from './EarlierOrderNotice.tsx';
import { rememberMethod, useLastMethod } from './last-method.ts';
import { MethodChoices, optionsFor } from './MethodChoices.tsx';
import { PayNowCard, SaveQrButton } from './PayNowCard.tsx';
import { useCheckout } from './use-checkout.ts';

const LAST_STEP = { current: 4, total: 4 };
const CURED_BY_REQUOTING: RefusalCode[] = ['quote_expired', 'bad_schedule', 'voucher_unusable'];
const INTERRUPTED = 'The payment did not reach your bank, and nothing was charged. Try again.';

interface CheckoutProps {
  quoteId: string;
  /** Undefined until Pay is first pressed. */
  order: Order | undefined;
  trip: Order | Quote;
  leftMs: number;
  isBookingStep: boolean;
  onOrdered: (order: Order) => void;
  onRequote: () => void;
}

export function Checkout(props: CheckoutProps): ReactElement {
  const { quoteId, order, trip, leftMs, isBookingStep, onOrdered, onRequote } = props;
  const { totalCents, stops } = trip;
  const online = useOnline();
  const sheet = usePaymentSheet();
  const cards = useApi(api.cards.list);
  const checkout = useCheckout({ quoteId, order, sheet, onOrdered });
  const { attempt, isBusy, error } = checkout;
  const [chosenKey, setChosenKey] = useState<string>();
  const lastKey = useLastMethod().key;

  const options = optionsFor(cards.data?.items ?? [], sheet.wallets);
  const key = chosenKey ?? (attempt?.qr ? 'paynow' : lastKey);
  const chosen = options.find((option) => option.key === key) ?? options[0];
  const qr = chosen?.key === 'paynow' ? attempt?.qr : undefined;
  const amount = formatMoney(totalCents);
  const isFree = totalCents === 0;
  const step = isBookingStep ? LAST_STEP : undefined;

  if (checkout.isChecking) {
    return (
      <Page title="Checking payment" step={step} offlineNote="We will check once you are back.">
        <Loading label="We are asking your bank. You will not be charged twice." />
      </Page>
    );
  }

  function pay(): void {
    if (!chosen) return;
    setChosenKey(chosen.key);
    rememberMethod(chosen.key);
    checkout.pay(chosen.choice);
  }

  function problem(): string | undefined {
    if (error) return messageOf(error);
    if (attempt?.decline) return DECLINE_ADVICE[attempt.decline];
    return checkout.wasInterrupted ? INTERRUPTED : undefined;
  }

  function payLabel(): string {
    if (isFree) return 'Confirm booking';
    if (chosen?.key === 'paynow') return 'Show PayNow QR';
    return problem() ? `Try again · ${amount}` : `Pay ${amount}`;
  }

  const message = isBusy ? undefined : problem();
  const needsQuote = isRefusal(error) && CURED_BY_REQUOTING.includes(error.code);
  return (
    <Page
      title={isFree ? 'Nothing to pay' : `Pay ${amount}`}
      step={step}
      gap="md"
      offlineNote="Paying needs a connection."
      topKey={message ?? qr?.payload}
      footer={
        <Footer note="You will never be charged twice">
          {order && qr ? (
            <SaveQrButton order={order} />
          ) : (
            <Button
              label={payLabel()}
              busy={isBusy}
              disabled={!online || cards.isLoading}
              onPress={pay}
              testID="pay"
            />
          )}
        </Footer>
      }
    >
      {message ? (
        <Banner
          kind="error"
          title={attempt?.decline && !error ? 'Payment failed' : undefined}
          message={message}
          action={needsQuote ? { label: 'New quote', onPress: onRequote } : undefined}
        />
      ) : null}
      <EarlierOrderNotice quoteId={quoteId} />
      {qr ? <PayNowCard qr={qr} amountCents={totalCents} leftMs={leftMs} /> : null}
      {!qr && (
        <Card variant="inset">
          <Row>
            <IconBadge icon={VEHICLE_ICONS[trip.vehicle]} tone="red" />
            <Stack grow gap="none">
              <Text variant="control">{orderTitle(trip)}</Text>
              <TripLine stops={stops} />
            </Stack>
          </Row>
        </Card>
      )}
      {isFree ? (
        <EmptyState icon={TicketCheck} tone="green" title="Your voucher covers this delivery" />
      ) : (
        <MethodChoices
          title={qr ? 'Or pay another way' : 'Pay with'}
          options={options}
          chosenKey={chosen?.key}
          disabled={isBusy}
          onChoose={setChosenKey}
        />
      )}
      {cards.isError && online && (
        <Banner
          kind="warning"
          message="Your saved cards did not load."
          action={{ label: 'Reload', onPress: () => void cards.refetch() }}
        />
      )}
      <Row wrap gap="sm" justify="center">
        {order && !qr && <Pill dot tone="amber" label={`Pay within ${formatCountdown(leftMs)}`} />}
        <DemoLabel />
      </Row>
      {order && <CancelOrderButton order={order} />}
      {sheet.element}
    </Page>
  );
}
