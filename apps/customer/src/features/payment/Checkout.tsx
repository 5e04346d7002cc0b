import {
  api,
  DECLINE_ADVICE,
  formatCountdown,
  formatMoney,
  isRefusal,
  type Order,
  type Payment,
  type RefusalCode,
} from '@hantar/core';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { DemoLabel } from '../../components/DemoLabel.tsx';
import { Page } from '../../components/Page.tsx';
import { retryFailed } from '../../services/data/cache.ts';
import { useMeta } from '../../services/data/meta.ts';
import { useApi } from '../../services/data/queries.ts';
import { usePaymentSheet } from '../../services/payments/index.ts';
import { useOnline } from '../../services/server/connection.ts';
import { messageOf } from '../../services/server/failures.ts';
import { Banner, Button, EmptyState, Footer, Pill, Row } from '../../ui/index.ts';
import { CheckingPayment } from './CheckingPayment.tsx';
import { rememberMethod, useLastMethod } from './last-method.ts';
import { cardOptions, MethodChoices, optionKeyOf, PAYNOW_OPTION } from './MethodChoices.tsx';
import { PayNowCard, SaveQrButton } from './PayNowCard.tsx';
import { useCheckout, type Bill } from './use-checkout.ts';

const CURED_BY_REQUOTING: RefusalCode[] = ['quote_expired', 'bad_schedule', 'voucher_unusable'];

interface CheckoutProps extends Pick<Bill, 'place'>, Pick<ComponentProps<typeof Page>, 'step'> {
  amountCents: number;
  /** Undefined until `place` has made the money due. */
  order: Order | undefined;
  leftMs: number;
  /** An earlier payment for the order, whose method is the first choice. */
  paidWith?: Payment;
  onRequote: () => void;
  /** What is being paid for. A PayNow code takes its place. */
  summary: ReactNode;
  /** Goes under the ways to pay. */
  children?: ReactNode;
}

/** Takes an amount by any method. Its caller watches the order, and moves on once that is paid. */
export function Checkout(props: CheckoutProps): ReactElement {
  const { amountCents, order, place, leftMs, paidWith, step, onRequote, summary, children } = props;
  const online = useOnline();
  const sheet = usePaymentSheet();
  const meta = useMeta();
  const offered = meta.data?.features;
  const cards = useApi(api.cards.list, offered?.cards ? {} : null);
  const checkout = useCheckout({ orderId: order?.id, place }, sheet);
  const { attempt, isBusy, error } = checkout;
  const [chosenKey, setChosenKey] = useState<string>();
  const lastKey = useLastMethod().key;

  const saved = cards.data?.items ?? [];
  const options = [
    ...(offered?.cards ? cardOptions(saved, sheet.wallets) : []),
    ...(offered?.paynow ? [PAYNOW_OPTION] : []),
  ];
  const keys = [
    chosenKey,
    attempt?.qr && 'paynow',
    paidWith && optionKeyOf(paidWith, saved),
    lastKey,
  ];
  const [chosen = options[0]] = keys.flatMap((key) =>
    options.filter((option) => option.key === key),
  );
  const qr = chosen?.key === 'paynow' ? attempt?.qr : undefined;
  const amount = formatMoney(amountCents);
  const isFree = amountCents === 0;

  if (checkout.isChecking) return <CheckingPayment onGiveUp={checkout.stopChecking} />;

  function pay(): void {
    if (!chosen) return;
    setChosenKey(chosen.key);
    rememberMethod(chosen.key);
    checkout.pay(chosen.choice);
  }

  function problem(): string | undefined {
    if (error) return messageOf(error);
    return attempt?.decline ? DECLINE_ADVICE[attempt.decline] : undefined;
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
        <Footer>
          {order && qr ? (
            <SaveQrButton order={order} />
          ) : (
            <Button
              label={payLabel()}
              busy={isBusy}
              disabled={!online || !chosen || cards.isLoading}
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
      {qr ? <PayNowCard qr={qr} amountCents={amountCents} leftMs={leftMs} /> : summary}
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
      {(cards.isError || meta.isLoadingError) && online && (
        <Banner
          kind="warning"
          message="Some ways to pay did not load."
          action={{ label: 'Reload', onPress: retryFailed }}
        />
      )}
      <Row wrap gap="sm" justify="center">
        {order && !qr && <Pill dot tone="amber" label={`Pay within ${formatCountdown(leftMs)}`} />}
        <DemoLabel />
      </Row>
      {children}
      {sheet.element}
    </Page>
  );
}
